import {aPair, inDays} from '../../../test/fakes/Records';
import {shelfWith} from '../../../test/fakes/Shelf';
import {countdownOf, refreshStatuses} from '../Countdown';
import {openPair} from '../Pairs';

test.each([
  [{cycle: 'daily'}, '2027-01-10', 0, 0],
  [{cycle: 'monthly', replaceAfterDays: 14}, '2027-01-24', 14, 3],
  [{cycle: 'monthly'}, '2027-02-09', 30, 5],
  [{cycle: 'yearly', replaceAfterDays: 90}, '2027-04-10', 90, 15],
  [{cycle: 'yearly', replaceAfterDays: 180}, '2027-07-09', 180, 30],
  [{cycle: 'yearly'}, '2028-01-10', 365, 30],
  [{cycle: 'monthly', boxExpiry: '2027-01-20'}, '2027-01-20', 10, 5],
  [{cycle: 'monthly', boxExpiry: '2027-02-10'}, '2027-02-09', 30, 5],
  [{cycle: 'yearly', boxExpiry: '2027-03-01'}, '2027-03-01', 50, 30],
])('%j ends on %s, after %i days, and is expiring soon from %i left', (fields, discardBy, life, soon) => {
  const shelf = shelfWith(fields);
  shelf.run(openPair, {source: 'sealedBox'});
  const [pair] = shelf.pairs;
  expect(pair).toMatchObject({openedAt: '2027-01-10', discardBy, status: 'active'});
  expect([soon + 1, soon, 0, -1].map((left) => countdownOf(shelf.product(), pair, inDays(life - left)))).toMatchObject([
    {daysLeft: soon + 1, standing: 'fine'},
    {daysLeft: soon, standing: 'soon'},
    {daysLeft: 0, standing: 'soon'},
    {daysLeft: -1, standing: 'expired'},
  ]);
});

test('the ring is full at opening, never more than full, and not empty on the last day', () => {
  const shares = [-3, 0, 30].map((days) => countdownOf(shelfWith().product(), aPair(), inDays(days)).share);
  expect(shares).toEqual([1, 1, 1 / 31]);
});

test('status follows the clock both ways, and never revives a discarded pair', () => {
  const shelf = shelfWith({}, {pairs: [aPair(), aPair({id: 'gone', discardedAt: inDays(5)})]});
  const statusesAfter = (days) => {
    shelf.today = inDays(days);
    shelf.run(refreshStatuses);
    return shelf.statuses().join();
  };
  expect([30, 31, 1].map(statusesAfter)).toEqual(['active,discarded', 'expired,discarded', 'active,discarded']);
  expect(shelf.run(refreshStatuses)).toEqual({});
});
