import {aPair, aProduct, aWear, inDays, today} from '../../../test/fakes/Records';
import {shelfWith} from '../../../test/fakes/Shelf';
import {brandsByUse, suggestBrands} from '../Brands';
import {deleteProduct, editProduct, productOfBox, setPutAway} from '../Products';

const open = aPair({openedAt: inDays(-20), discardBy: inDays(10)});
const untouched = [aPair({id: 'old', discardedAt: today}), aPair({id: 'theirs', productId: 'other'})];

test.each([
  [{replaceAfterDays: 14}, -6, 'expired'],
  [{cycle: 'daily'}, -20, 'expired'],
  [{boxExpiry: inDays(3)}, 3, 'active'],
  [{boxExpiry: inDays(300)}, 10, 'active'],
  [{brand: 'Olens', sealedBoxes: 9}, 10, 'active'],
])('the edit %j leaves the open pair %i days, without asking', (fields, days, status) => {
  const shelf = shelfWith({}, {pairs: [open, ...untouched]});
  shelf.run(editProduct, {fields});
  expect(shelf.product()).toEqual(aProduct(fields));
  expect(shelf.pairs).toEqual([{...open, discardBy: inDays(days), status}, ...untouched]);
});

describe.each([
  [{}, {cycle: 'yearly'}],
  [{cycle: 'yearly', boxExpiry: inDays(10)}, {boxExpiry: null}],
])('on %j, the lengthening edit %j', (product, fields) => {
  test.each([
    [true, 345],
    [false, 10],
  ])('asks first, and the answer %s leaves %i days', (lengthen, days) => {
    const shelf = shelfWith(product, {pairs: [open]});
    expect(shelf.run(editProduct, {fields})).toEqual({longerUntil: {from: inDays(10), to: inDays(345)}});
    shelf.run(editProduct, {fields, lengthen});
    expect(shelf).toMatchObject({products: [fields], pairs: [{discardBy: inDays(days)}]});
  });
});

test("deleting takes the product's pairs and wear, and nobody else's", () => {
  const theirs = {products: [aProduct({id: 'other'})], pairs: [untouched[1]], wear: [aWear({productId: 'other'})]};
  const shelf = shelfWith(
    {},
    {products: [aProduct(), ...theirs.products], pairs: [open, ...untouched], wear: [aWear(), ...theirs.wear]},
  );
  expect(shelf.run(deleteProduct).changes).toEqual(theirs);
});

test.each([
  [{sealedBoxes: 0}, true, []],
  [{sealedBoxes: 0, looseLenses: 1}, true, []],
  [{sealedBoxes: 0, looseLenses: 2}, false, []],
  [{sealedBoxes: 1}, false, []],
  [{sealedBoxes: 0}, false, [open]],
])('%j can be put away: %s', (fields, putAway, pairs) => {
  const shelf = shelfWith(fields, {pairs, wear: [aWear()]});
  shelf.run(setPutAway, {putAway: true});
  expect(shelf).toMatchObject({products: [{putAway}], wear: [aWear()]});
});

test.each([
  [{}, true],
  [{brand: 'ＢＲＡＮＤa', colorName: 'házel  glow'}, true],
  [{cycle: 'monthly', lensesPerBox: 2, power: -2}, true],
  [{colorName: undefined}, false],
  [{cycle: 'monthly', replaceAfterDays: 14}, false],
  [{lensesPerBox: 6}, false],
  [{power: -3}, false],
])('a scanned box with %j is the product on the shelf: %s', (read, same) => {
  const product = aProduct({powerRight: -1, powerLeft: -2});
  expect(productOfBox([product], {brand: 'Brand A', colorName: 'Hazel Glow', ...read}) === product).toBe(same);
});

test.each([
  ['', ['Olens', 'Solótica']],
  ['SOLO', ['Solótica']],
  ['ｏｌｅ', ['Olens']],
  ['Olens', []],
])('typing "%s" suggests %j', (typed, names) => {
  const brands = brandsByUse(['Solótica', 'Olens', 'O LENS'].map((brand) => aProduct({brand})));
  expect(suggestBrands(brands, typed)).toEqual(names);
});
