import fs from 'node:fs/promises';
import {expect, test} from './support/Fixture';
import {boxPicture, shownPhotos, storedPhotos} from './support/Pictures';
import {coins, daily, fog, wornInMay} from './support/Records';

const fileOf = (text) => ({name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text)});

test('a backup moves everything but the coins to another phone', async ({app, page}) => {
  const records = () => Promise.all(['pairs', 'wear', 'reviews'].map(app.stored));
  await app.launch({...wornInMay(), settings: {reminderTime: '07:30'}, ledger: coins(9)});
  await app.tap(app.tab('Reviews'), /for May 2026$/, 'Back', app.tab('Shelf'), app.card('Fog'), 'Edit');
  await app.chooseFile('Choose photo', boxPicture);
  await app.tap('Use photo', 'Save');
  await expect(app.heading('Fog')).toBeVisible();
  await app.tap('Back', 'Settings');
  await expect(app.text(/Coins are never exported or restored/)).toBeVisible();
  const [download] = await Promise.all([page.waitForEvent('download'), app.tap('Export backup')]);
  const backup = await fs.readFile(await download.path(), 'utf8');
  expect(backup).not.toMatch(/"(ledger|delta)"/);
  const [before, photos] = [await records(), await storedPhotos(page)];

  await app.dev('eraseEverything');
  await app.launch({products: [daily], ledger: coins(1)});
  await app.tap('Settings');
  await app.chooseFile('Restore backup', fileOf(backup));
  await expect(app.dialog()).toContainText('holds 4 products, 4 pairs, 7 wear entries, 1 review, 1 photo');
  await expect(app.dialog()).toContainText('replaces your settings and 1 product,');
  await app.answer('Restore');
  await expect(app.toast).toContainText('Backup restored');
  await expect(app.button(/^Reminder time 7:30\sAM/)).toBeVisible();
  await expect(app.button('Restore backup')).toBeEnabled();
  await app.tap('Back');
  await app.expectShelf(['Fern', 'Fog', 'Hazel Glow', 'Dusk']);
  await expect(app.balance).toHaveAccessibleName(/^1 coin\./);
  await expect.poll(() => shownPhotos(app.card('Fog'))).toEqual([photos[0].width]);
  expect(await storedPhotos(page)).toEqual(photos);
  expect(await records()).toEqual(before);
  await expect.poll(() => app.dev('reminders')).not.toEqual([]);
});

test('a bad file, a declined restore and a failed one all leave the shelf whole', async ({app}, testInfo) => {
  const sound = {format: 'limbal-backup', version: 1, products: [fog]};
  const huge = testInfo.outputPath('huge.json');
  await fs.writeFile(huge, '');
  await fs.truncate(huge, 65_000_000);
  const faults = [
    [fileOf(''), 'is empty'],
    [fileOf(JSON.stringify(sound).slice(0, -20)), 'cut off'],
    [fileOf('{"name":"something else"}'), "isn't a Limbal backup"],
    [fileOf(JSON.stringify({...sound, version: 99})), 'newer version'],
    [fileOf(JSON.stringify({...sound, wear: [{id: 1}]})), "its wear log can't be read"],
    [huge, 'MB limit'],
  ];
  await app.launch({products: [daily]});
  await app.tap('Settings');
  for (const [file, cause] of faults) {
    await app.chooseFile('Restore backup', file);
    await expect(app.alert(cause)).toBeVisible();
  }
  await fs.rm(huge);

  await app.chooseFile('Restore backup', fileOf(JSON.stringify(sound)));
  await app.answer('Cancel');
  await app.chooseFile('Restore backup', fileOf(JSON.stringify(sound)));
  await app.dev('setFailWrites', true);
  await app.answer('Restore');
  await expect(app.alert("Couldn't save")).toBeVisible();
  await expect(app.button('Restore backup')).toBeEnabled();
  await app.tap('Back');
  await app.expectShelf(['Lagoon']);
  expect(await app.stored('products')).toEqual([daily]);
});
