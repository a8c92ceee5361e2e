import {aPair, collectionsOf, inDays} from '../../../test/fakes/Records';
import {shelfWith} from '../../../test/fakes/Shelf';
import {discardExpired, discardPair, openPair, replaceLens, replacePair} from '../Pairs';
import {deleteProduct, editProduct} from '../Products';
import {restock} from '../Restock';
import {wearOnDay, wearPair, wearToday} from '../Wear';

const spent = aPair({openedAt: inDays(-1), discardBy: inDays(-1), status: 'expired'});

test.each([
  ['discarding', discardPair, {}, aPair()],
  ['Discard all', discardExpired, {cycle: 'daily'}, spent],
  ['replacing a pair', replacePair, {}, spent],
  ['replacing a lens', replaceLens, {boxExpiry: inDays(4)}, aPair()],
  ['logging wear', wearPair, {}, aPair()],
  ['a fresh daily', wearToday, {cycle: 'daily', lensesPerBox: 30}, spent],
  ['a forgotten daily', wearOnDay, {cycle: 'daily'}, spent],
])('undo reverses all of %s', (_, rule, fields, pair) => {
  const shelf = shelfWith(fields, {pairs: [pair]});
  const before = collectionsOf(shelf);
  const outcome = shelf.run(rule, {day: inDays(-3)});
  expect(collectionsOf(shelf)).not.toEqual(before);
  shelf.undo(outcome);
  expect(collectionsOf(shelf)).toEqual(before);
});

describe('undoing an opening', () => {
  let shelf, opening;
  beforeEach(() => {
    shelf = shelfWith({lensesPerBox: 6});
    opening = shelf.run(openPair, {source: 'sealedBox'});
  });

  test('keeps what happened since, except wear on that pair', () => {
    shelf.run(editProduct, {fields: {notes: 'For parties'}});
    shelf.run(restock, {boxes: 3, boxExpiry: null});
    shelf.run(wearToday);
    shelf.undo(opening);
    expect(shelf).toMatchObject({products: [{notes: 'For parties', sealedBoxes: 5}], pairs: [], wear: []});
  });

  test('does not reseal a box that another pair came from', () => {
    shelf.run(openPair, {source: 'nextInStock', confirmed: true});
    shelf.undo(opening);
    expect([shelf.stock(), shelf.statuses()]).toEqual([[1, 4], ['active']]);
  });

  test('works once', () => {
    shelf.undo(opening);
    expect([shelf.undo(opening), shelf.stock()]).toEqual([{refused: 'gone'}, [2, 0]]);
  });

  test('does not bring back a deleted product', () => {
    shelf.run(deleteProduct);
    expect(shelf.undo(opening)).toEqual({refused: 'gone'});
  });
});

test('a discard undone after midnight comes back expired', () => {
  const shelf = shelfWith({}, {pairs: [aPair({discardBy: inDays(0)})]});
  const discard = shelf.run(discardPair);
  shelf.today = inDays(1);
  shelf.undo(discard);
  expect(shelf.statuses()).toEqual(['expired']);
});
