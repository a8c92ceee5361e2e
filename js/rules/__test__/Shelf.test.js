import {aPair, aProduct, inDays, today} from '../../../test/fakes/Records';
import {openPairsOf} from '../Countdown';
import {cardOf, chipsFor, filterCards, inShelfOrder, isFiltered, noFilters} from '../Shelf';
import {tintOf} from '../Tint';

function card(fields, ...daysLeft) {
  const pairs = [
    aPair({discardBy: inDays(-99), discardedAt: today}),
    ...daysLeft.map((days) => aPair({discardBy: inDays(days)})),
  ];
  return cardOf(aProduct(fields), openPairsOf(pairs, 'product'), today);
}
const namesOf = (cards) => cards.map(({product}) => product.colorName);

const cards = [
  card({colorName: 'Ash', brand: 'Acuvue', colorFamily: 'grey', sealedBoxes: 0}),
  card({colorName: 'Mel', brand: 'Solótica', notes: 'For the Café'}),
  card({colorName: 'Mist', brand: 'O Lens', colorFamily: 'grey'}, 12),
  card({colorName: 'ブラウン', brand: 'OLENS', colorFamily: 'brown'}, 20, 2),
  card({colorName: 'Sky', brand: 'ＢＥＬＬＡ', colorFamily: 'blue'}, -1),
  card({colorName: 'Fern', brand: 'Desio', colorFamily: 'green', sealedBoxes: 0, putAway: true}),
];

test('open pairs come first, most urgent first, and used-up products last', () => {
  expect(namesOf(inShelfOrder(cards))).toEqual(['Sky', 'ブラウン', 'Mist', 'Mel', 'Ash', 'Fern']);
});

test.each([
  [{}, [], {alert: undefined, lowStock: false, wearable: false}],
  [{sealedBoxes: 1}, [30], {daysLeft: 30, alert: undefined, lowStock: true, wearable: true}],
  [{}, [20, 5], {daysLeft: 5, alert: 'soon'}],
  [{}, [-1], {alert: 'expired', wearable: false}],
  [{}, [20, -1], {daysLeft: -1, alert: 'expired', wearable: true}],
  [{boxExpiry: inDays(60)}, [], {alert: 'soon'}],
  [{boxExpiry: inDays(-1)}, [3], {alert: 'expired'}],
  [{cycle: 'daily'}, [-1], {wearable: true}],
  [{cycle: 'daily', sealedBoxes: 0}, [-1], {wearable: false}],
  [{sealedBoxes: 0, putAway: true}, [-1], {putAway: false}],
])('the card of %j with pairs at %j days shows %j', (fields, daysLeft, shown) => {
  expect(card(fields, ...daysLeft)).toMatchObject(shown);
});

test.each([
  [{}, ['Ash', 'Mel', 'Mist', 'ブラウン', 'Sky']],
  [{families: ['grey']}, ['Ash', 'Mist']],
  [{families: ['hazel', 'blue']}, ['Mel', 'Sky']],
  [{brands: ['olens']}, ['Mist', 'ブラウン']],
  [{brands: ['olens'], families: ['grey']}, ['Mist']],
  [{openNow: true}, ['Mist', 'ブラウン']],
  [{putAway: true}, ['Fern']],
  [{query: 'SOLOTICA'}, ['Mel']],
  [{query: ' cafe  mel '}, ['Mel']],
  [{query: 'ＭÍＳＴ'}, ['Mist']],
  [{query: 'bella'}, ['Sky']],
  [{query: 'ﾌﾞﾗｳﾝ'}, ['ブラウン']],
  [{query: 'olens', families: ['brown']}, ['ブラウン']],
  [{query: '.*'}, []],
])('the filter %j shows %j', (chosen, names) => {
  const filters = {...noFilters, ...chosen};
  expect(namesOf(filterCards(cards, filters))).toEqual(names);
  expect(isFiltered(filters)).toBe(names.length < 5);
});

test('brands that differ in case or spacing share a chip, and a choice whose chip is gone is dropped', () => {
  const chips = chipsFor(cards, {...noFilters, brands: ['desio', 'olens'], families: ['green']});
  expect(chips.brands.map(({name}) => name)).toEqual(['Acuvue', 'ＢＥＬＬＡ', 'O Lens', 'Solótica']);
  expect(chips).toMatchObject({
    families: ['brown', 'hazel', 'grey', 'blue'],
    filters: {brands: ['olens'], families: []},
  });
});

test('two hazels are drawn in different shades', () => {
  expect(tintOf(aProduct())).not.toEqual(tintOf(aProduct({colorName: 'Honey'})));
});
