import fc from 'fast-check';
import {launchPhone, settle} from '../../../test/fakes/Phone';
import {
  aPair,
  aProduct,
  aReview,
  aWear,
  collectionsOf,
  inDays,
  jpegOf,
  someSettings,
} from '../../../test/fakes/Records';
import backup from '../../../test/fixtures/backup-v1.json';
import {belongingsOf} from '../../../test/fixtures/Everything';
import {productsByDay} from '../../rules/Calendar';
import {forecastOf} from '../../rules/Forecast';
import {formValuesOf} from '../../rules/Forms';
import {planReminders} from '../../rules/Reminders';
import {filterCards, noFilters} from '../../rules/Shelf';
import {timelineOf} from '../../rules/Timeline';
import {tintOf} from '../../rules/Tint';
import {selectCards, selectCaseDaysLeft, selectReviewableMonths, selectSummary} from '../../state/Selectors';
import {wording} from '../../Wording';
import {decodeBackup} from '../Backup';

const check = (numRuns, ...property) =>
  fc.assert(fc.asyncProperty(...property), {seed: 1, numRuns, includeErrorInReport: true});

const anyText = fc.string({unit: 'binary', minLength: 1, maxLength: 60});
const anyDay = fc.integer({min: -900, max: 900}).map(inDays);
const anyProduct = fc.record({
  fields: fc.record({
    brand: anyText,
    colorName: anyText,
    notes: fc.option(anyText),
    cycle: fc.constantFrom('daily', 'monthly', 'yearly'),
    lensesPerBox: fc.integer({min: 1, max: 90}),
    sealedBoxes: fc.nat(99),
    looseLenses: fc.nat(200),
    boxExpiry: fc.option(anyDay),
    powerLeft: fc.option(fc.integer({min: -120, max: 120}).map((quarters) => quarters / 4)),
  }),
  photo: fc.option(anyText.map(jpegOf)),
  discardedAt: fc.option(anyDay),
  daysWorn: fc.uniqueArray(anyDay),
});

test('any shelf comes back the same on a new phone', () =>
  check(60, fc.array(anyProduct), fc.option(anyDay), async (shelf, caseReplacedOn) => {
    const settings = someSettings({caseReplacedOn, caseReminderOn: caseReplacedOn !== null});
    const [data, photos] = [{products: [], pairs: [], wear: [], reviews: [aReview()], settings}, {}];
    shelf.forEach(({fields, photo, discardedAt, daysWorn}, index) => {
      const id = `${index}`;
      Object.assign(photos, photo && {[`${id}.jpg`]: photo});
      data.products.push(aProduct({id, ...fields, photoUri: photo && `${id}.jpg`}));
      data.pairs.push(aPair({id, productId: id, discardedAt}));
      data.wear.push(...daysWorn.map((wornOn) => aWear({id: id + wornOn, pairId: id, productId: id, wornOn})));
    });
    const oldPhone = await launchPhone({data, photos});
    const file = await oldPhone.exportText();
    const newPhone = await launchPhone();
    await newPhone.restore(file);
    expect([oldPhone.questions, belongingsOf(newPhone)]).toEqual([[], belongingsOf(oldPhone)]);
  }));

test('a backup cut off at any point is named as such', () => {
  const text = JSON.stringify(backup);
  const problems = Array.from({length: text.length - 1}, (_, index) => decodeBackup(text.slice(0, index + 1)).problem);
  expect(new Set(problems)).toEqual(new Set(['cutOff']));
});

const pathsIn = (value) =>
  Object.entries(value && typeof value === 'object' ? value : {}).flatMap(([key, inner]) => [
    [key],
    ...pathsIn(inner).map((path) => [key, ...path]),
  ]);

const oddDays = ['0000-01-01', '1901-01-01', '2999-12-31', '9999-12-31', '2027-02-30', '+275760-09-13T00:00:00Z'];
const oddValues = [
  undefined,
  null,
  true,
  0,
  -1,
  0.5,
  2 ** 53 - 1,
  1e308,
  '',
  ' ',
  'daily',
  'constructor',
  [],
  [null],
  {},
];
const anyEdit = fc.tuple(
  fc.noBias(fc.constantFrom(...pathsIn(backup))),
  fc.oneof(fc.constantFrom(...oddValues), fc.constantFrom(...oddDays), fc.jsonValue({maxDepth: 1})),
);

function edited(edits) {
  const file = JSON.parse(JSON.stringify(backup));
  const places = edits.map(([path]) => path.slice(0, -1).reduce((outer, key) => outer[key], file));
  edits.forEach(([path, value], index) => (places[index][path.at(-1)] = value));
  return JSON.stringify(file);
}

// Works out what the screens would show.
function everythingShown(state) {
  const {products, pairs, wear, reviews, today, formats} = state;
  return [
    [selectSummary, selectReviewableMonths, selectCaseDaysLeft].map((select) => select(state)),
    filterCards(selectCards(state), {...noFilters, query: 'e'}),
    planReminders(state, Date.now()),
    [...productsByDay(products, wear).keys()].map(formats.spokenDate),
    timelineOf(pairs, wear).map(({day}) => formats.date(day)),
    reviews.map(({month, rows}) => [formats.month(month), rows.map(tintOf)]),
    products.map((product) => [forecastOf(product, pairs, today), formValuesOf(product, wording.diopters)]),
  ];
}

async function expectRefusedOrWhole(file) {
  const phone = await launchPhone();
  const {error} = await phone.restore(file);
  await settle();
  if (error) {
    expect([error, phone.disk.writes]).toEqual([expect.stringMatching(/damaged: its|isn't a|newer/), []]);
    return 'refused';
  }
  const restored = JSON.parse(JSON.stringify(collectionsOf(phone.state())));
  await phone.launch();
  expect([collectionsOf(phone.state()), phone.questions.length]).toEqual([restored, 1]);
  const shown = JSON.stringify(everythingShown(phone.state()), (_, value) => (Number.isNaN(value) ? '<NaN>' : value));
  expect(shown).not.toContain('<NaN>');
  return 'whole';
}

test('whatever the reader accepts loads back whole and can be shown', async () => {
  const outcomes = new Set();
  await check(1500, fc.array(anyEdit, {minLength: 1, maxLength: 2}), async (edits) => {
    outcomes.add(await expectRefusedOrWhole(edited(edits)));
  });
  expect(outcomes).toEqual(new Set(['refused', 'whole']));
}, 60_000);

test.each([...oddDays, 7])('the export date %s does not stand in the way', async (exportedAt) => {
  expect(await expectRefusedOrWhole(edited([[['exportedAt'], exportedAt]]))).toBe('whole');
});
