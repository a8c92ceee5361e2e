import {storedText} from '../../../test/fakes/Disk';
import {createPhone, launchPhone, settle} from '../../../test/fakes/Phone';
import {collectionsOf, dataWith} from '../../../test/fakes/Records';
import {everything} from '../../../test/fixtures/Everything';
import {selectBalance} from '../../state/Selectors';

const {data} = everything;
const [monthly, daily] = data.products.map(({id}) => ({productId: id}));
const ocrEngine = {recognize: async () => ['Brand A', 'Hazel Glow', 'Monthly']};

const setAsideOn = ({disk}) => [...disk.values].filter(([key]) => key.startsWith('setAside/')).map(([, text]) => text);
const noticesOn = ({questions}) => questions.filter(({decline}) => !decline).map(({lines}) => lines.join());

function phoneWith(key, text) {
  const phone = createPhone({...everything, ocrEngine});
  phone.disk.values.set(key, text);
  return phone;
}

// Between them, these write every collection.
async function useEverything(phone) {
  await phone.add();
  await phone.actions.openPair({...monthly, source: 'nextInStock'});
  await phone.actions.wearToday(daily);
  await phone.actions.generateReview({month: '2026-12'});
  await phone.actions.scanBox('box', new AbortController().signal);
  await phone.actions.changeSettings({reminderTime: '07:00'});
  await settle();
}

test('a fresh install opens empty, with no notice and no write', async () => {
  const phone = await launchPhone();
  expect([phone.state().ready, collectionsOf(phone.state())]).toEqual([true, dataWith()]);
  expect([phone.questions, phone.disk.writes]).toEqual([[], []]);
});

describe.each(Object.keys(data))('%s', (key) => {
  const sound = storedText(data[key]);
  const withoutIt = {...data, [key]: dataWith()[key]};
  const badRecords = key === 'settings' ? [] : [null, {...data[key][0], id: 7}];

  test.each([
    ['cut off', sound.slice(0, -9), withoutIt],
    ['empty', '', withoutIt],
    ['null', 'null', withoutIt],
    ['null inside', storedText(null), withoutIt],
    ['of the wrong shape', storedText(key === 'settings' ? [] : {}), withoutIt],
    ['without a version', JSON.stringify(data[key]), withoutIt],
    ...badRecords.map((bad) => ['with one bad record', storedText([bad, ...data[key]]), data]),
  ])('%s: the rest opens, the text is set aside, and the notice shows once', async (_, text, opened) => {
    const phone = await phoneWith(key, text).launch();
    await phone.resume();
    await phone.launch();
    expect([collectionsOf(phone.state()), Object.fromEntries(phone.disk.photos)]).toEqual([opened, everything.photos]);
    await useEverything(phone);
    expect([setAsideOn(phone), noticesOn(phone)]).toEqual([[text], [expect.stringContaining('set aside')]]);
  });

  test('from a newer version: it is left untouched, and the notice shows once', async () => {
    const text = storedText({unknown: true}, 2);
    const phone = await phoneWith(key, text).launch();
    await phone.launch();
    expect([collectionsOf(phone.state()), phone.disk.photos.size]).toEqual([withoutIt, 2]);
    await useEverything(phone);
    expect([phone.disk.values.get(key), noticesOn(phone)]).toEqual([text, [expect.stringContaining('newer version')]]);
  });

  test('after a failed read: writes wait for a good one, and the notice shows once', async () => {
    const phone = phoneWith(key, sound);
    phone.disk.unreadable.add(key);
    await phone.launch();
    expect([phone.state().ready, collectionsOf(phone.state()), phone.disk.photos.size]).toEqual([true, withoutIt, 2]);
    await useEverything(phone);
    expect(phone.disk.values.get(key)).toBe(sound);
    phone.disk.recover();
    await phone.resume();
    expect(phone.state()[key]).toEqual(data[key]);
    await useEverything(phone);
    expect(phone.disk.writes.flatMap(({names}) => names)).toContain(key);
    expect(noticesOn(phone)).toEqual([expect.stringContaining('could not be read')]);
  });

  test('damaged on a full disk: it stays until it can be set aside, and the wearer then hears of it', async () => {
    const phone = phoneWith(key, 'cut off');
    phone.disk.failWrites();
    await phone.launch();
    expect(phone.disk.values.get(key)).toBe('cut off');
    phone.disk.recover();
    await phone.resume();
    expect([setAsideOn(phone), noticesOn(phone).at(-1)]).toEqual([['cut off'], expect.stringContaining('set aside')]);
  });
});

test.each([
  ['products', {sealedBoxes: -1}],
  ['products', {sealedBoxes: '2'}],
  ['products', {lensesPerBox: 0}],
  ['products', {replaceAfterDays: 90}],
  ['products', {photoUri: '../limbal.db'}],
  ['pairs', {discardBy: '2027-02-30'}],
  ['pairs', {status: 'lost'}],
  ['wear', {wornOn: null}],
  ['ledger', {delta: 0.5}],
  ['reviews', {rows: []}],
])('a record among the %s with %j is bad', async (key, fields) => {
  const [first, ...rest] = data[key];
  const phone = await phoneWith(key, storedText([{...first, ...fields}, ...rest])).launch();
  expect(phone.state()[key]).toEqual(rest);
  expect(selectBalance(phone.state())).toBe(key === 'ledger' ? 0 : 1);
});

test('one bad setting does not cost the others', async () => {
  const phone = await phoneWith('settings', storedText({...data.settings, reminderTime: '25:00'})).launch();
  expect([phone.state().settings, setAsideOn(phone).length]).toEqual([{...data.settings, reminderTime: '09:00'}, 1]);
});

test.each([
  ['removeWear', {...daily, day: '2026-12-31'}],
  ['wearToday', monthly],
])('%s does not act on pairs that could not be read', async (name, input) => {
  const phone = createPhone(everything);
  phone.disk.unreadable.add('pairs');
  await phone.launch();
  expect([await phone.actions[name](input), phone.disk.writes]).toEqual([{refused: 'unreadable'}, []]);
});
