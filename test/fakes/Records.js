// Builders for stored records. A test names only the fields that matter to it.

export const today = '2027-01-10';
export const now = '2027-01-10T10:00:00.000Z';

export const dayFrom = (day, count) => new Date(Date.parse(day) + count * 86_400_000).toISOString().slice(0, 10);

export const inDays = (count) => dayFrom(today, count);

export const jpegOf = (text) => Buffer.from([0xff, 0xd8, 0xff, ...Buffer.from(text)]).toString('base64');

// What the Product form hands over.
export const productFields = (fields) => ({
  brand: 'Brand A',
  colorName: 'Hazel Glow',
  colorFamily: 'hazel',
  cycle: 'monthly',
  replaceAfterDays: null,
  lensesPerBox: 2,
  sealedBoxes: 2,
  looseLenses: 0,
  lowStockThreshold: 1,
  boxExpiry: null,
  powerRight: null,
  powerLeft: null,
  baseCurve: null,
  diameter: null,
  notes: null,
  photoUri: null,
  ...fields,
});

export const aProduct = (fields) => ({
  id: 'product',
  mixedExpiry: null,
  putAway: false,
  createdAt: now,
  updatedAt: now,
  ...productFields(fields),
});

export const aPair = (fields) => ({
  id: 'pair',
  productId: 'product',
  openedAt: today,
  discardBy: inDays(30),
  status: fields?.discardedAt ? 'discarded' : 'active',
  discardedAt: null,
  ...fields,
});

export const aWear = (fields) => ({id: 'wear', pairId: 'pair', productId: 'product', wornOn: today, ...fields});

export const aPurchase = (delta, id = 'purchase') => ({
  id,
  delta,
  reason: 'purchase',
  storeTransactionId: id,
  createdAt: now,
});

export const aReview = (fields) => ({
  id: 'review',
  month: '2026-11',
  generatedAt: now,
  rows: [{productId: 'product', brand: 'Brand A', colorName: 'Hazel Glow', colorFamily: 'hazel', days: 1}],
  topBrand: 'Brand A',
  topColorFamily: 'hazel',
  daysWorn: 1,
  daysWornBefore: 0,
  unworn: [],
  ...fields,
});

export const someSettings = (fields) => ({
  reminderTime: '09:00',
  notificationsOn: true,
  caseReminderOn: false,
  caseReplacedOn: null,
  askedToNotify: false,
  ...fields,
});

export const dataWith = (collections) => ({
  products: [],
  pairs: [],
  wear: [],
  ledger: [],
  reviews: [],
  scans: [],
  settings: someSettings(),
  ...collections,
});

export const collectionsOf = (state) => Object.fromEntries(Object.keys(dataWith()).map((name) => [name, state[name]]));
