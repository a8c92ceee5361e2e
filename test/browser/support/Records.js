// Every test starts on Monday, June 15, 2026, at 10:00 in New York.
export const timezoneId = 'America/New_York';
export const now = new Date('2026-06-15T10:00:00-04:00');
export const day = (fromToday) => new Date(Date.UTC(2026, 5, 15 + fromToday)).toISOString().slice(0, 10);

const createdAt = '2026-01-05T15:00:00.000Z';
const lifeDays = {daily: 0, monthly: 30, yearly: 365};

export const product = (colorName, fields) => ({
  id: colorName.toLowerCase().replaceAll(' ', '-'),
  brand: 'Brand A',
  colorName,
  colorFamily: 'hazel',
  cycle: 'monthly',
  lensesPerBox: 2,
  sealedBoxes: 3,
  lowStockThreshold: 1,
  createdAt,
  updatedAt: createdAt,
  ...fields,
});

export const hazel = product('Hazel Glow');
export const fog = product('Fog', {brand: 'Mistral', colorFamily: 'grey'});
export const daily = product('Lagoon', {brand: 'Solace', colorFamily: 'blue', cycle: 'daily', lensesPerBox: 30});

// Days are counted from today, so the past is negative.
export const pair = ({id, cycle}, opened, discarded) => ({
  id: `${id}/${opened}`,
  productId: id,
  openedAt: day(opened),
  discardBy: day(opened + lifeDays[cycle]),
  status: discarded ? 'discarded' : 'active',
  discardedAt: discarded ? day(discarded) : null,
});

export const worn = ({id, productId}, ...days) =>
  days.map((each) => ({id: `${id}/${each}`, pairId: id, productId, wornOn: day(each)}));

export const coins = (delta) => [{id: 'coins', delta, reason: 'purchase', storeTransactionId: 'earlier', createdAt}];

// May has Fog on 3 days, Hazel Glow on 2 and Fern on 1, and Dusk open but unworn. April has one day.
export function wornInMay() {
  const fern = product('Fern', {brand: 'Nuvia', colorFamily: 'green'});
  const dusk = product('Dusk', {brand: 'Nuvia', colorFamily: 'violet', cycle: 'yearly'});
  const pairs = [pair(fog, -27), pair(hazel, -20), pair(fern, -32), pair(dusk, -60)];
  const wear = [worn(pairs[0], -25, -24, -23), worn(pairs[1], -19, -18), worn(pairs[2], -30), worn(pairs[3], -59)];
  return {products: [fog, hazel, fern, dusk], pairs, wear: wear.flat()};
}
