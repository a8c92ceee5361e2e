import {aPair, aProduct, inDays, today} from '../../../test/fakes/Records';
import {shelfWith} from '../../../test/fakes/Shelf';
import {forecastOf} from '../Forecast';
import {restock} from '../Restock';

const dailies = {cycle: 'daily', lensesPerBox: 30};
const every = (gap, count) => Array.from({length: count}, (_, index) => -gap * index);
const forecast = (fields, openings) =>
  forecastOf(
    aProduct(fields),
    openings.map((day) => aPair({openedAt: inDays(day)})),
    today,
  );

// Stock runs out on the first day that a pair is wanted and none is left.
test.each([
  ['dailies every day', dailies, every(1, 20), 30, inDays(31)],
  ['dailies once a week', dailies, every(7, 6), 30, inDays(217)],
  ['monthlies back to back', {}, every(30, 3), 2, inDays(90)],
  ['monthlies every other month', {}, [-130, -70, -10], 2, inDays(170)],
  ['no history', {}, [], 2, null],
  ['a single pair', {}, [-100], 2, null],
  ['a few days of dailies', dailies, every(1, 5), 30, null],
  ['two pairs opened together', {}, [-20, -20], 2, null],
  ['no stock', {sealedBoxes: 0, looseLenses: 1}, every(30, 3), 0, null],
])('the run-out day for %s', (_, fields, openings, pairsLeft, runsOutOn) => {
  expect(forecast(fields, openings)).toMatchObject({pairsLeft, runsOutOn});
});

test.each([
  ['30 dailies with ten days to go', {...dailies, boxExpiry: inDays(10)}, every(1, 20), 20],
  ['30 dailies with 30 days to go', {...dailies, boxExpiry: inDays(30)}, every(1, 20), 0],
  ['five monthlies with 70 days to go', {sealedBoxes: 5, boxExpiry: inDays(70)}, every(30, 3), 3],
  ['three new yearlies with 400 days to go', {cycle: 'yearly', sealedBoxes: 3, boxExpiry: inDays(400)}, [], 1],
  ['undated boxes', {sealedBoxes: 99}, every(30, 3), 0],
])('the pairs that will expire unused among %s', (_, fields, openings, pairs) => {
  expect(forecast(fields, openings).expiringUnused).toBe(pairs);
});

test('fresh boxes are not counted against the date of old ones', () => {
  const shelf = shelfWith({boxExpiry: inDays(40)});
  shelf.run(restock, {boxes: 10, boxExpiry: inDays(900)});
  expect(forecast(shelf.product(), every(30, 3)).expiringUnused).toBe(1);
});
