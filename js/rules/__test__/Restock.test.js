import {inDays} from '../../../test/fakes/Records';
import {shelfWith} from '../../../test/fakes/Shelf';
import {openPair, replaceLens} from '../Pairs';
import {editProduct} from '../Products';
import {needsNextExpiry, restock, setNextExpiry} from '../Restock';

const [early, middle, late] = [inDays(20), inDays(400), inDays(800)];
const openNext = (shelf) => shelf.run(openPair, {source: 'nextInStock', confirmed: true});
const asks = (shelf) => needsNextExpiry(shelf.product());

test.each([
  [{sealedBoxes: 1, boxExpiry: early}, late, early],
  [{sealedBoxes: 0, looseLenses: 1, boxExpiry: early}, late, early],
  [{sealedBoxes: 0, boxExpiry: early, putAway: true}, late, late],
  [{sealedBoxes: 0, boxExpiry: early}, null, null],
  [{sealedBoxes: 1, boxExpiry: late}, early, early],
  [{sealedBoxes: 1, boxExpiry: early}, null, early],
  [{sealedBoxes: 96, boxExpiry: null}, late, late],
])('%j plus three boxes dated %s has the date %s', (fields, boxExpiry, earliest) => {
  const shelf = shelfWith(fields);
  shelf.run(restock, {boxes: 3, boxExpiry});
  expect(shelf.product()).toMatchObject({sealedBoxes: fields.sealedBoxes + 3, boxExpiry: earliest, putAway: false});
  expect(asks(shelf)).toBe(false);
});

test('a product holds at most 99 boxes', () => {
  expect(shelfWith({sealedBoxes: 97}).run(restock, {boxes: 3, boxExpiry: null})).toEqual({refused: 'tooManyBoxes'});
});

describe('the next date', () => {
  function restocked(boxExpiry) {
    const shelf = shelfWith({lensesPerBox: 4, sealedBoxes: 1, boxExpiry: early});
    shelf.run(restock, {boxes: 2, boxExpiry});
    return shelf;
  }
  const asksAfterEach = (shelf, pairs) => Array.from({length: pairs}, () => openNext(shelf) && asks(shelf));

  test('is asked for once, when the older box runs out', () => {
    const shelf = restocked(late);
    expect(asksAfterEach(shelf, 2)).toEqual([false, true]);
    shelf.run(setNextExpiry, {boxExpiry: late});
    expect(asksAfterEach(shelf, 2)).toEqual([false, false]);
    expect(shelf.pairs.map((pair) => pair.discardBy)).toEqual([early, early, inDays(30), inDays(30)]);
  });

  test('is not asked for when the dates were the same', () => {
    expect(asksAfterEach(restocked(early), 3)).toEqual([false, false, false]);
  });

  test('is asked for again if the older box is still there', () => {
    const shelf = restocked(late);
    asksAfterEach(shelf, 2);
    shelf.run(setNextExpiry, {boxExpiry: early});
    expect(asksAfterEach(shelf, 2)).toEqual([false, true]);
  });

  test('is not asked for after an undo', () => {
    const shelf = restocked(late);
    openNext(shelf);
    shelf.undo(openNext(shelf));
    expect(asks(shelf)).toBe(false);
  });

  test.each([
    ['a later restock', true, restock, {boxes: 2, boxExpiry: late}],
    ['an edit that adds boxes', true, editProduct, {fields: {sealedBoxes: 6}}],
    ['a restock that has the earliest date', false, restock, {boxes: 2, boxExpiry: early}],
    ['an edit that gives the date', false, editProduct, {fields: {boxExpiry: middle}, lengthen: false}],
  ])('is still wanted after %s: %s', (_, wanted, rule, input) => {
    const shelf = restocked(middle);
    asksAfterEach(shelf, 2);
    shelf.run(rule, input);
    expect(asks(shelf)).toBe(wanted);
  });
});

describe('an open pair', () => {
  const makeYearly = (shelf) => shelf.run(editProduct, {fields: {cycle: 'yearly'}, lengthen: true});

  test('never outlives its own box, through a restock and a later edit', () => {
    const shelf = shelfWith({sealedBoxes: 1, boxExpiry: early});
    openNext(shelf);
    shelf.run(restock, {boxes: 1, boxExpiry: late});
    expect(shelf.pairs[0].discardBy).toBe(early);
    makeYearly(shelf);
    expect(shelf.pairs[0].discardBy).toBe(early);
  });

  test('takes the date of a new box only with a lens from it, and then for good', () => {
    const shelf = shelfWith({boxExpiry: late});
    const pairId = openNext(shelf).move.pair.id;
    shelf.run(restock, {boxes: 1, boxExpiry: early});
    expect(shelf.pairs[0].discardBy).toBe(inDays(30));
    shelf.run(replaceLens, {pairId});
    makeYearly(shelf);
    expect(shelf.pairs[0].discardBy).toBe(early);
  });

  test('is not extended past the box of a lens that was replaced, unless that is undone', () => {
    const shelves = [false, true].map((undone) => {
      const shelf = shelfWith({boxExpiry: late});
      const pairId = openNext(shelf).move.pair.id;
      shelf.run(restock, {boxes: 1, boxExpiry: inDays(100)});
      const replacement = shelf.run(replaceLens, {pairId});
      if (undone) {
        shelf.undo(replacement);
      }
      makeYearly(shelf);
      return shelf;
    });
    expect(shelves.map((shelf) => shelf.pairs[0].discardBy)).toEqual([inDays(100), inDays(365)]);
  });
});
