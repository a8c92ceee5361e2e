import {aPair, inDays, today} from '../../../test/fakes/Records';
import {shelfWith} from '../../../test/fakes/Shelf';
import {discardExpired, discardPair, openPair, replaceLens, replacePair} from '../Pairs';

const spent = (id) => aPair({id, openedAt: inDays(-31), discardBy: inDays(-1), status: 'expired'});

describe('opening', () => {
  const expiredBox = {kind: 'expiredBox', day: inDays(-1)};
  const secondPair = {kind: 'secondPair', daysLeft: 30};

  test.each([
    ['sealedBox', {}, [aPair()], [secondPair]],
    ['nextInStock', {looseLenses: 2}, [aPair()], [secondPair]],
    ['sealedBox', {looseLenses: 2}, [], [{kind: 'boxOpen', lenses: 2}]],
    ['nextInStock', {looseLenses: 2, boxExpiry: inDays(-1)}, [], [expiredBox]],
    ['sealedBox', {boxExpiry: inDays(-1)}, [aPair()], [secondPair, expiredBox]],
  ])('from %s with %j asks first, and leaves earlier pairs active', (source, fields, pairs, warnings) => {
    const shelf = shelfWith(fields, {pairs});
    expect(shelf.run(openPair, {source})).toEqual({warnings});
    shelf.run(openPair, {source, confirmed: true});
    expect(shelf.pairs).toMatchObject([...pairs, {status: fields.boxExpiry ? 'expired' : 'active'}]);
  });

  test.each([
    ['a daily is open', {cycle: 'daily'}, [aPair({discardBy: today})]],
    ['the other pair has expired', {}, [spent('pair')]],
    ['the other pair is discarded', {}, [aPair({discardedAt: today})]],
    ["the other pair is another product's", {}, [aPair({productId: 'other'})]],
    ['the box expires today', {boxExpiry: today}, []],
    ['one lens is loose', {looseLenses: 1}, []],
  ])('asks nothing when %s', (_, fields, pairs) => {
    const shelf = shelfWith(fields, {pairs});
    shelf.run(openPair, {source: 'sealedBox'});
    expect(shelf.product().sealedBoxes).toBe(1);
  });

  test.each([
    ['noSealedBoxes', {sealedBoxes: 0, looseLenses: 4}, {source: 'sealedBox'}],
    ['noSealedBoxes', {sealedBoxes: 0, looseLenses: 1}, {source: 'nextInStock'}],
    ['futureDay', {}, {source: 'alreadyOpen', openedAt: inDays(1)}],
    ['gone', {}, {source: 'sealedBox', productId: 'deleted'}],
  ])('is refused as %s with %j', (refused, fields, input) => {
    expect(shelfWith(fields).run(openPair, input)).toEqual({refused});
  });

  test.each([
    ['alreadyOpen', -10, 2, 'active'],
    ['nextInStock', -30, 1, 'active'],
    ['alreadyOpen', -31, 2, 'expired'],
  ])('as %s on day %i leaves %i boxes and an %s pair', (source, day, boxes, status) => {
    const shelf = shelfWith();
    shelf.run(openPair, {source, openedAt: inDays(day)});
    expect(shelf.pairs).toMatchObject([{openedAt: inDays(day), discardBy: inDays(day + 30), status}]);
    expect(shelf.stock()).toEqual([boxes, 0]);
  });
});

describe('discarding', () => {
  test('dates the pair once and leaves stock alone', () => {
    const shelf = shelfWith({}, {pairs: [aPair()]});
    shelf.run(discardPair);
    expect(shelf.run(discardPair)).toEqual({refused: 'gone'});
    expect([shelf.pairs, shelf.stock()]).toEqual([[aPair({discardedAt: today})], [2, 0]]);
  });

  test("Discard all takes only this product's expired pairs", () => {
    const pairs = [spent('a'), spent('b'), aPair({discardBy: today}), {...spent('c'), productId: 'other'}];
    const shelf = shelfWith({cycle: 'daily'}, {pairs});
    shelf.run(discardExpired);
    expect(shelf.statuses()).toEqual(['discarded', 'discarded', 'active', 'expired']);
  });
});

describe('Replace pair', () => {
  test('discards and opens in one step, with no second-pair warning', () => {
    const shelf = shelfWith({looseLenses: 2}, {pairs: [aPair({discardBy: today})]});
    shelf.run(replacePair);
    expect(shelf.pairs).toMatchObject([{discardedAt: today}, {status: 'active', discardBy: inDays(30)}]);
    expect(shelf.stock()).toEqual([2, 0]);
  });

  test('discards nothing when there is no stock', () => {
    expect(shelfWith({sealedBoxes: 0}, {pairs: [aPair()]}).run(replacePair)).toEqual({refused: 'noSealedBoxes'});
  });
});

describe('a lost or torn lens', () => {
  const pairs = [aPair({openedAt: inDays(-10), discardBy: inDays(20)})];

  test.each([
    [{looseLenses: 3}, [2, 2], 20],
    [{lensesPerBox: 6}, [1, 5], 20],
    [{lensesPerBox: 1}, [1, 0], 20],
    [{boxExpiry: inDays(4)}, [1, 1], 4],
  ])('with %j leaves %j in stock and %i days', (fields, stock, days) => {
    const shelf = shelfWith(fields, {pairs});
    shelf.run(replaceLens);
    expect([shelf.stock(), shelf.pairs]).toEqual([stock, [{...pairs[0], discardBy: inDays(days)}]]);
  });

  test.each([
    [{sealedBoxes: 0}, {refused: 'noLenses'}],
    [{boxExpiry: inDays(-1)}, {warnings: [{kind: 'expiredBox', day: inDays(-1)}]}],
  ])('with %j gives %j', (fields, outcome) => {
    expect(shelfWith(fields, {pairs}).run(replaceLens)).toEqual(outcome);
  });
});
