import {aPair, aProduct, aPurchase, aWear} from '../../../test/fakes/Records';
import {shelfWith} from '../../../test/fakes/Shelf';
import {deleteProduct} from '../Products';
import {generateReview, reviewableMonths} from '../Reviews';

const month = '2026-12';

// Each row is [color name, brand, family, the dates worn in December].
function shelfOf(rows, coins = 3) {
  const products = rows.map(([id, brand, colorFamily]) => aProduct({id, colorName: id, brand, colorFamily}));
  const wear = rows.flatMap(([productId, , , dates]) =>
    dates.map((date, index) => aWear({productId, pairId: `${productId}${index}`, wornOn: `${month}-${date}`})),
  );
  return shelfWith({}, {products, wear, ledger: [aPurchase(coins)]});
}
const december = (coins) =>
  shelfOf(
    [
      ['Mist', 'Olens', 'grey', [10, 31]],
      ['Honey', 'Bella', 'hazel', [10, 11, 12, 12]],
      ['Ash', 'OLENS', 'grey', [20, 21]],
      ['Fern', 'Bella', 'green', []],
    ],
    coins,
  );
const barsOf = ({reviews: [{rows}]}) => rows.map((row) => `${row.colorName} ${row.days}`);

test('counts distinct days, ignores case in brands, and costs 3 coins in the same change', () => {
  const shelf = december();
  shelf.wear.push(...['2026-11-30', '2027-01-01'].map((wornOn) => aWear({productId: 'Ash', wornOn})));
  const {changes} = shelf.run(generateReview, {month});
  expect(barsOf(changes)).toEqual(['Honey 3', 'Ash 2', 'Mist 2']);
  expect(changes).toMatchObject({
    reviews: [
      {month, topBrand: expect.stringMatching(/^olens$/i), topColorFamily: 'grey', daysWorn: 6, daysWornBefore: 1},
    ],
    ledger: [{delta: 3}, {delta: -3, reason: 'review'}],
  });
});

test('breaks ties by name', () => {
  const shelf = shelfOf([
    ['Sky', 'acuvue', 'blue', [10]],
    ['ash', 'Olens', 'grey', [11]],
  ]);
  shelf.run(generateReview, {month});
  expect(barsOf(shelf)).toEqual(['ash 1', 'Sky 1']);
  expect(shelf.reviews).toMatchObject([{topBrand: 'acuvue', topColorFamily: 'blue'}]);
});

test.each([
  [{openedAt: '2026-12-31', discardBy: '2027-01-30'}, 1],
  [{openedAt: '2026-11-01', discardBy: '2026-12-01'}, 1],
  [{openedAt: '2026-10-31', discardBy: '2026-11-30'}, 0],
  [{openedAt: '2026-11-20', discardBy: '2026-12-20', discardedAt: '2026-11-30'}, 0],
  [{openedAt: '2027-01-01', discardBy: '2027-01-31'}, 0],
])('the pair %j makes %i open and unworn', (dates, pairs) => {
  const shelf = december();
  shelf.pairs = [aPair({productId: 'Fern', ...dates}), aPair({id: 'Ash0', productId: 'Ash', openedAt: '2026-12-20'})];
  shelf.run(generateReview, {month});
  expect(shelf.reviews[0].unworn).toMatchObject(pairs ? [{colorName: 'Fern', pairs}] : []);
});

test.each([
  ['2027-01', 3, 'monthNotOver'],
  ['2026-11', 3, 'noWearThatMonth'],
  ['2026-12', 2, 'tooFewCoins'],
])('%s with %i coins is refused as %s', (asked, coins, refused) => {
  expect(december(coins).run(generateReview, {month: asked})).toEqual({refused});
});

test('keeps a deleted product until a refresh, which is free at balance 0 and never empties it', () => {
  const shelf = december();
  shelf.run(generateReview, {month});
  shelf.run(deleteProduct, {productId: 'Honey'});
  expect(barsOf(shelf)).toContain('Honey 3');
  shelf.run(generateReview, {month});
  expect([barsOf(shelf), shelf.reviews.length, shelf.ledger.length]).toEqual([['Ash 2', 'Mist 2'], 1, 2]);
  ['Ash', 'Mist'].forEach((productId) => shelf.run(deleteProduct, {productId}));
  expect(shelf.run(generateReview, {month})).toEqual({refused: 'reviewWouldEmpty'});
});

test('offers past months with wear, newest first', () => {
  const wear = ['2026-09-30', '2026-12-01', '2026-12-31', '2027-01-01'].map((wornOn) => aWear({wornOn}));
  const ownerless = aWear({productId: 'lost', wornOn: '2026-10-05'});
  expect(reviewableMonths([aProduct()], [...wear, ownerless], '2027-01-01')).toEqual([
    {month: '2026-12', daysWorn: 2},
    {month: '2026-09', daysWorn: 1},
  ]);
});
