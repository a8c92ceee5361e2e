import {aProduct, inDays, today} from '../../../test/fakes/Records';
import {shelfWith} from '../../../test/fakes/Shelf';
import {openPair} from '../Pairs';
import {boxStanding, isLowStock, pairsLeft} from '../Stock';

const twoPowers = {powerRight: -1, powerLeft: -2};

test.each([
  [30, 30, {}],
  [6, 6, {}],
  [1, 1, {}],
  [2, 2, {}],
  [3, 3, {}],
  [6, 6, twoPowers],
  [1, 1, twoPowers],
])('two boxes of %i give %i pairs, with powers %j', (lensesPerBox, pairs, powers) => {
  const shelf = shelfWith({lensesPerBox, ...powers});
  expect(pairsLeft(shelf.product())).toBe(pairs);
  const outcomes = Array.from({length: pairs + 1}, () => shelf.run(openPair, {source: 'nextInStock', confirmed: true}));
  expect(outcomes.at(-1)).toEqual({refused: 'noSealedBoxes'});
  expect(shelf.pairs).toHaveLength(pairs);
  expect(shelf.stock()).toEqual([0, 0]);
});

test.each([
  ['the rest of the box becomes loose', 'sealedBox', {lensesPerBox: 30}, [1, 28]],
  ['an open box spares the sealed ones', 'nextInStock', {lensesPerBox: 6, looseLenses: 2}, [2, 0]],
  ['a sealed box can join an open one', 'sealedBox', {lensesPerBox: 6, looseLenses: 4}, [1, 8]],
  ['vials open two at a time', 'sealedBox', {lensesPerBox: 1}, [0, 0]],
  ['different powers open a box for each eye', 'sealedBox', {lensesPerBox: 6, ...twoPowers}, [0, 10]],
  ['plano differs from a power', 'sealedBox', {lensesPerBox: 6, powerRight: 0, powerLeft: -1}, [0, 10]],
  ['equal powers share a box', 'sealedBox', {lensesPerBox: 6, powerRight: -1, powerLeft: -1}, [1, 4]],
  ['one stated power shares a box', 'sealedBox', {lensesPerBox: 6, powerRight: -1}, [1, 4]],
  ['an odd lens saves a vial', 'nextInStock', {lensesPerBox: 1, looseLenses: 1}, [1, 0]],
  ['an odd lens is used first', 'nextInStock', {lensesPerBox: 3, looseLenses: 1}, [1, 2]],
])('%s, and undo puts it all back', (_, source, fields, stock) => {
  const shelf = shelfWith(fields);
  const outcome = shelf.run(openPair, {source, confirmed: true});
  expect([shelf.stock(), outcome.shortOfBoxes]).toEqual([stock, false]);
  shelf.undo(outcome);
  expect([shelf.product(), shelf.pairs]).toEqual([aProduct(fields), []]);
});

test.each([
  [{lensesPerBox: 1}, [0, 0]],
  [{lensesPerBox: 6, ...twoPowers}, [0, 4]],
])('a last single box of %j still opens, with a note', (fields, stock) => {
  const shelf = shelfWith({sealedBoxes: 1, ...fields});
  expect(shelf.run(openPair, {source: 'sealedBox'}).shortOfBoxes).toBe(true);
  expect([shelf.stock(), shelf.statuses()]).toEqual([stock, ['active']]);
});

test.each([
  [2, 1, false],
  [1, 1, true],
  [1, 0, false],
  [0, 0, true],
])('%i boxes at threshold %i are low: %s', (sealedBoxes, lowStockThreshold, low) => {
  expect(isLowStock(aProduct({sealedBoxes, lowStockThreshold, looseLenses: 20}))).toBe(low);
});

test.each([
  [61, 1, 0, 'fine'],
  [60, 1, 0, 'soon'],
  [0, 1, 0, 'soon'],
  [10, 0, 4, 'fine'],
  [-1, 1, 0, 'expired'],
  [-1, 0, 4, 'expired'],
  [-1, 0, 0, 'fine'],
])('a date %i days away on %i boxes and %i loose lenses is %s', (days, sealedBoxes, looseLenses, standing) => {
  expect(boxStanding(aProduct({boxExpiry: inDays(days), sealedBoxes, looseLenses}), today)).toBe(standing);
});
