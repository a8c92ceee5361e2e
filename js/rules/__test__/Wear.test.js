import {aPair, aWear, inDays, today} from '../../../test/fakes/Records';
import {shelfWith} from '../../../test/fakes/Shelf';
import {restock} from '../Restock';
import {canLogOn, removeWear, wearOnDay, wearPair, wearToday} from '../Wear';

const expired = aPair({openedAt: inDays(-32), discardBy: inDays(-2), status: 'expired'});
const dailies = {cycle: 'daily', lensesPerBox: 30};
const dailyOf = (day) => aPair({openedAt: inDays(day), discardBy: inDays(day)});

describe('Log wear today', () => {
  test.each([
    ['an active pair', aPair(), false],
    ['its last day', aPair({discardBy: today}), false],
    ['an expired pair', expired, true],
    ['a pair opened "tomorrow", before the clock went back', aPair({openedAt: inDays(1)}), false],
  ])('records once on %s', (_, pair, pastDate) => {
    const shelf = shelfWith({}, {pairs: [pair]});
    expect(shelf.run(wearPair).pastDate).toBe(pastDate);
    expect(shelf.run(wearPair)).toEqual({refused: 'alreadyLogged'});
    expect(shelf.wear).toEqual([aWear({id: expect.any(String)})]);
  });

  test('needs a pair that is not discarded', () => {
    expect(shelfWith({}, {pairs: [aPair({discardedAt: today})]}).run(wearPair)).toEqual({refused: 'gone'});
  });
});

describe('the one tap', () => {
  test('logs on the most urgent pair that is still good', () => {
    const shelf = shelfWith({}, {pairs: [aPair({id: 'new'}), expired, aPair({id: 'old', discardBy: inDays(2)})]});
    shelf.run(wearToday);
    expect(shelf.wear).toMatchObject([{pairId: 'old'}]);
  });

  test.each([
    [{}, {refused: 'noUsablePair'}],
    [{...dailies, sealedBoxes: 0, looseLenses: 1}, {refused: 'noUsablePair'}],
    [{...dailies, boxExpiry: inDays(-1)}, {warnings: [{kind: 'expiredBox', day: inDays(-1)}]}],
  ])('never logs on an expired pair of %j', (fields, outcome) => {
    expect(shelfWith(fields, {pairs: [expired]}).run(wearToday)).toEqual(outcome);
  });

  test.each([
    [4, [2, 2]],
    [0, [1, 28]],
  ])('with %i loose dailies takes one fresh pair and discards the spent one', (looseLenses, stock) => {
    const shelf = shelfWith({...dailies, looseLenses}, {pairs: [dailyOf(-1)]});
    shelf.run(wearToday);
    expect(shelf.run(wearToday)).toEqual({refused: 'alreadyLogged'});
    expect([shelf.stock(), shelf.statuses()]).toEqual([stock, ['discarded', 'active']]);
    expect(shelf.wear).toMatchObject([{pairId: shelf.pairs[1].id, wornOn: today}]);
  });

  test('uses a daily that was opened today', () => {
    const shelf = shelfWith(dailies, {pairs: [dailyOf(0)]});
    shelf.run(wearToday);
    expect([shelf.stock(), shelf.wear[0].pairId]).toEqual([[2, 0], 'pair']);
  });
});

describe('a day in the calendar', () => {
  const discarded = {...expired, status: 'discarded', discardedAt: inDays(-5)};

  test.each([
    [-33, {refused: 'noPairThatDay'}, expired],
    [-32, {pastDate: false}, expired],
    [-2, {pastDate: false}, expired],
    [-1, {pastDate: true}, expired],
    [1, {refused: 'futureDay'}, expired],
    [-5, {pastDate: false}, discarded],
    [-4, {refused: 'noPairThatDay'}, discarded],
  ])('day %i gives %j', (offset, outcome, pair) => {
    const [shelf, day] = [shelfWith({}, {pairs: [pair]}), inDays(offset)];
    expect(canLogOn([pair], shelf.product(), day, today)).toBe(!outcome.refused);
    expect(shelf.run(wearOnDay, {day})).toMatchObject(outcome);
    expect(shelf.wear.map((entry) => entry.wornOn)).toEqual(outcome.refused ? [] : [day]);
  });

  test('prefers the pair that was in date, and cannot be logged twice', () => {
    const shelf = shelfWith({}, {pairs: [expired, aPair({id: 'good', openedAt: inDays(-3)})]});
    shelf.run(wearOnDay, {day: inDays(-1)});
    expect(shelf.run(wearOnDay, {day: inDays(-1)})).toEqual({refused: 'alreadyLogged'});
    expect(shelf.wear).toMatchObject([{pairId: 'good'}]);
  });

  test('a daily worn yesterday takes a pair, and removing the day gives it back', () => {
    const [shelf, day] = [shelfWith(dailies), inDays(-1)];
    expect(shelf.run(wearOnDay, {day}).pastDate).toBe(false);
    expect([shelf.stock(), shelf.statuses()]).toEqual([[1, 28], ['discarded']]);
    expect(shelf.run(removeWear, {day}).restocked).toBe(true);
    expect([shelf.stock(), shelf.pairs, shelf.wear]).toEqual([[2, 0], [], []]);
  });

  test('a daily that was opened by hand is neither taken nor given back', () => {
    const [shelf, day] = [shelfWith(dailies, {pairs: [dailyOf(-1)]}), inDays(-1)];
    shelf.run(wearOnDay, {day});
    expect(shelf.wear).toMatchObject([{pairId: 'pair'}]);
    shelf.run(removeWear, {day});
    expect([shelf.stock(), shelf.pairs, shelf.wear]).toEqual([[2, 0], [dailyOf(-1)], []]);
  });

  test('a daily logged with no stock asks first, and removing it makes no lenses', () => {
    const [shelf, day] = [shelfWith({...dailies, sealedBoxes: 0}), inDays(-1)];
    expect(shelf.run(wearOnDay, {day})).toEqual({warnings: [{kind: 'noStock'}]});
    shelf.run(wearOnDay, {day, confirmed: true});
    shelf.run(restock, {boxes: 1, boxExpiry: null});
    expect([shelf.run(removeWear, {day}).restocked, shelf.stock()]).toEqual([false, [1, 0]]);
  });

  test("removing it clears all of the product's entries that day, and no others", () => {
    const others = [aWear({id: 'c', wornOn: inDays(-1)}), aWear({id: 'd', productId: 'other', pairId: 'theirs'})];
    const wear = [aWear(), aWear({id: 'b', pairId: 'second'}), ...others];
    const shelf = shelfWith({}, {pairs: [expired, aPair({id: 'second'})], wear});
    shelf.run(removeWear, {day: today});
    expect([shelf.wear, shelf.pairs.length]).toEqual([others, 2]);
  });
});
