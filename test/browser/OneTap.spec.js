import {expect, test} from './support/Fixture';
import {daily, day, fog, hazel, pair, product} from './support/Records';

test('one tap logs today and shows a tick, with undo, and only on a usable pair', async ({app}) => {
  await app.launch({products: [hazel, fog, product('Sealed')], pairs: [pair(hazel, -3), pair(fog, -31)]});
  await expect(app.button(/^Wear .* today$/)).toHaveAccessibleName('Wear Hazel Glow today');
  await app.pauseClock();
  await app.tap('Wear Hazel Glow today');
  await expect(app.button('Hazel Glow worn today')).toBeDisabled();
  expect(await app.stored('wear')).toMatchObject([{productId: hazel.id, wornOn: day(0)}]);
  await app.tap('Undo');
  await expect(app.button('Wear Hazel Glow today')).toBeVisible();
  expect(await app.stored('wear')).toEqual([]);
});

test('a daily takes a fresh pair and discards the spent one, as one undoable action', async ({app}) => {
  await app.launch({products: [daily]});
  await app.tap('Wear Lagoon today');
  await expect(app.card('Lagoon')).toHaveText(/Discard today.*2 sealed boxes \+ 14 pairs/);
  await app.dev('moveDays', 1);
  await app.pauseClock();
  await app.tap('Wear Lagoon today');
  await expect(app.card('Lagoon')).toHaveText(/Discard today.*2 sealed boxes \+ 13 pairs/);
  const pairs = await app.stored('pairs');
  expect(pairs).toMatchObject([{status: 'discarded'}, {status: 'active', openedAt: day(1)}]);
  expect(await app.stored('wear')).toMatchObject(pairs.map(({id, openedAt}) => ({pairId: id, wornOn: openedAt})));
  await app.tap('Undo');
  await expect(app.card('Lagoon')).toHaveText(/Expired yesterday.*2 sealed boxes \+ 14 pairs/);
  expect(await app.stored('wear')).toHaveLength(1);
});

test('cards stay where they are, and an expired box of dailies asks first', async ({app}) => {
  const old = {...daily, id: 'old', colorName: 'Tide', boxExpiry: day(-1)};
  await app.launch({products: [hazel, fog, daily, old], pairs: [pair(hazel, -3), pair(fog, -9)]});
  const places = () => Promise.all(['Hazel Glow', 'Fog', 'Lagoon', 'Tide'].map((name) => app.card(name).boundingBox()));
  await app.button('Wear Lagoon today').hover();
  const before = (await places()).map(({x, y}) => ({x, y}));
  await app.tap('Wear Lagoon today');
  await expect(app.card('Lagoon')).toContainText('Discard today');
  expect(await places()).toMatchObject(before);

  await app.tap('Wear Tide today');
  await expect(app.dialog('This box has expired')).toBeVisible();
  await app.answer('Cancel');
  await expect(app.card('Tide')).toHaveText(/No pair open.*3 sealed boxes/);
});
