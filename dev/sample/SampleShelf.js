import {creditPurchase} from '../../js/rules/Coins';
import {openPairsOf, refreshStatuses} from '../../js/rules/Countdown';
import {addDays, addMonths, dayOf, instantOf, monthOf} from '../../js/rules/Days';
import {discardExpired, openPair, replacePair} from '../../js/rules/Pairs';
import {generateReview} from '../../js/rules/Reviews';
import {wearToday} from '../../js/rules/Wear';
import {encodeCollection} from '../../js/storage/Format';
import {checkCollection, collectionNames, emptyCollections} from '../../js/storage/Schemas';
import {packSizes} from '../../js/tables/Coins';
import {lives} from '../../js/tables/Cycles';

const historyDays = 72;

// `opened` lists how many days ago each pair was opened, and `expiresIn` is in days from today.
const lenses = [
  {
    brand: 'Aurelle',
    colorName: 'Hazel Glow',
    colorFamily: 'hazel',
    sealedBoxes: 4,
    opened: [68, 38, 8],
    expiresIn: 814,
  },
  {brand: 'Mistral', colorName: 'Morning Fog', colorFamily: 'grey', sealedBoxes: 5, opened: [57, 27], expiresIn: 540},
  {brand: 'Nuvia', colorName: 'Fern', colorFamily: 'green', sealedBoxes: 3, opened: [32]},
  {brand: 'Solace', colorName: 'Lagoon', colorFamily: 'blue', life: 'daily', lensesPerBox: 30, sealedBoxes: 3},
  {brand: 'Petal & Co', colorName: 'Dusk', colorFamily: 'violet', life: 'yearly', sealedBoxes: 3, opened: [70]},
  {
    brand: 'Aurelle',
    colorName: 'Cocoa',
    colorFamily: 'brown',
    life: 'twoWeeks',
    lensesPerBox: 6,
    sealedBoxes: 2,
    expiresIn: 45,
  },
  {brand: 'Mistral', colorName: 'Onyx', colorFamily: 'black', life: 'sixMonths', sealedBoxes: 1, opened: [50]},
  {
    brand: 'Nuvia',
    colorName: 'Rose Quartz',
    colorFamily: 'other',
    sealedBoxes: 0,
    notes: 'Bought for a costume party.',
  },
].map(({life = 'monthly', opened = [], expiresIn, ...fields}, index) => ({
  fields: {id: `sample-lens-${index}`, lensesPerBox: 2, ...lives[life], ...fields},
  opened,
  expiresIn,
}));

// Which lens is worn on each day, in rotation. Null is a day in glasses.
const habit = [null, 0, 1, 0, 3, 0, 0, 2, 1, null, 0, 4, 1, 3, 2];

// Lives through the last weeks with the app's own rules, so that the sample is data the app could have written.
function sampleShelf(today) {
  const createdAt = new Date(instantOf(addDays(today, -historyDays), '08:00')).toISOString();
  const products = lenses.map(({fields, expiresIn}) => ({
    ...fields,
    ...{powerRight: -2.5, powerLeft: -2.5, baseCurve: 8.6, diameter: 14.2, createdAt, updatedAt: createdAt},
    boxExpiry: expiresIn ? addDays(today, expiresIn) : null,
  }));
  let data = {...emptyCollections(collectionNames), products: checkCollection('products', products).value};
  let ids = 0;
  const act = (ago, rule, input) => {
    const day = addDays(today, -ago);
    const context = {today: day, now: new Date(instantOf(day, '08:00')).toISOString(), newId: () => `sample-${ids++}`};
    data = {...data, ...rule(data, input, context).changes};
  };

  for (let ago = historyDays; ago > 0; ago--) {
    for (const {fields} of lenses.filter(({opened}) => opened.includes(ago))) {
      const [pair] = openPairsOf(data.pairs, fields.id);
      act(ago, pair ? replacePair : openPair, {productId: fields.id, pairId: pair?.id, source: 'nextInStock'});
    }
    act(ago, wearToday, {productId: lenses[habit[ago % habit.length]]?.fields.id});
  }
  act(0, discardExpired, {productId: products.find(({cycle}) => cycle === 'daily').id});
  act(40, creditPurchase, {transactionId: 'sample-purchase', packId: [...packSizes.keys()][1]});
  act(0, generateReview, {month: addMonths(monthOf(today), -2)});
  act(0, refreshStatuses);
  return data;
}

export function loadSampleShelf(storage, now) {
  const collections = Object.entries(sampleShelf(dayOf(now)));
  return storage.setMany(Object.fromEntries(collections.map(([name, value]) => [name, encodeCollection(value)])));
}
