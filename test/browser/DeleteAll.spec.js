import {expect, test} from './support/Fixture';
import {boxPicture, storedPhotos} from './support/Pictures';
import {coins, wornInMay} from './support/Records';

test('Delete all data clears photos, reminders and set-aside data too, and keeps the coins', async ({app, page}) => {
  await app.launch({...wornInMay(), reviews: '{"garbled', ledger: coins(4)}, {setNotificationPermission: 'allowed'});
  await app.answer('OK');
  await app.tap(app.card('Fog'), 'Edit');
  await app.chooseFile('Choose photo', boxPicture);
  await app.tap('Use photo', 'Save');
  await expect(app.heading('Fog')).toBeVisible();

  await app.tap('Back', 'Settings');
  await expect(app.text(/^Limbal \d+\.\d+/)).toBeVisible();
  await app.tap('Delete all data');
  await expect(app.dialog()).toContainText(/coins.*kept/);
  await app.answer('Cancel');
  expect(await app.everythingStored()).toContain('garbled');
  expect(await storedPhotos(page)).toHaveLength(1);
  expect(await app.dev('reminders')).not.toEqual([]);

  await app.tap('Delete all data');
  await app.answer('Delete everything');
  await expect(app.toast).toContainText('All data deleted');
  expect(await app.everythingStored()).not.toMatch(/garbled|colorName|productId/);
  expect(await storedPhotos(page)).toEqual([]);
  await expect.poll(() => app.dev('reminders')).toEqual([]);
  await app.tap('Back');
  await expect(app.heading('Your shelf is empty')).toBeVisible();
  await expect(app.balance).toHaveAccessibleName(/^4 coins/);
});
