import {expect, test} from './support/Fixture';
import {day, fog, hazel, pair, product} from './support/Records';

const allowed = {setNotificationPermission: 'allowed'};
const scheduled = async (app) => (await app.dev('reminders')).sort((a, b) => a.at - b.at);
const expectReminders = (app, days, time = '09:00') =>
  expect
    .poll(async () => (await scheduled(app)).map(({at}) => new Date(at)))
    .toEqual(days.map((each) => new Date(`${day(each)}T${time}:00-04:00`)));

test('the first pair asks for permission, and reminders follow the pair and the settings', async ({app, page}) => {
  await app.launch({products: [hazel]});
  await app.tap(app.card('Hazel Glow'), 'Open new pair');
  await expectReminders(app, [25, 30]);
  await app.tap('Back', 'Settings', /^Reminder time 9:00\sAM/);
  await page.getByLabel('Reminder time').fill('19:45');
  await expect(app.button(/^Reminder time 7:45\sPM/)).toBeVisible();
  await expectReminders(app, [25, 30], '19:45');
  await app.tap(app.toggle('Notifications'));
  await expectReminders(app, []);

  await app.relaunch();
  await app.tap('Settings');
  await expect(app.toggle('Notifications')).not.toBeChecked();
  await app.tap(app.toggle('Notifications'));
  await expectReminders(app, [25, 30], '19:45');
  await app.tap('Back', app.card('Hazel Glow'), 'Discard pair');
  await expectReminders(app, []);
});

test('a tapped reminder opens its product, or Summary for several, from a cold start too', async ({app}) => {
  const fern = product('Fern');
  await app.launch({products: [hazel, fog, fern], pairs: [pair(fern, -20), pair(hazel, -1), pair(fog, -1)]}, allowed);
  await expectReminders(app, [5, 10, 24, 29]);
  const [single, , merged] = await scheduled(app);
  expect(single.body).toContain('Fern');
  expect(merged.body).toContain('Hazel Glow');
  expect(merged.body).toContain('Fog');

  for (const cold of [false, true]) {
    for (const [title, {id}] of Object.entries({Fern: single, Summary: merged})) {
      await app.dev('tapReminder', id, {cold});
      if (cold) {
        await app.relaunch();
      }
      await expect(app.heading(title)).toBeVisible();
    }
  }
});

test('with permission denied, badges remain and Settings links to the system', async ({app}) => {
  await app.launch({products: [hazel]}, {setNotificationPermission: 'denied'});
  await app.tap(app.card('Hazel Glow'), 'Open new pair');
  await expect(app.text('30 days left')).toBeVisible();
  await app.dev('moveDays', 26);
  await app.tap('Back');
  await expect(app.card('Hazel Glow')).toContainText('Expiring soon');
  await app.tap('Settings', 'Open Settings');
  await expect(app.text(/Notifications are turned off/)).toBeVisible();
  expect(await app.dev('recorded')).toMatchObject({settingsOpens: 1});
  await expectReminders(app, []);

  await app.dev('setNotificationPermission', 'allowed');
  await expect(app.text(/Notifications are turned off/)).toBeHidden();
  await expectReminders(app, [30]);
});

test('the lens case is due every 90 days, and Replaced today starts them again', async ({app}) => {
  await app.launch();
  await app.tap('Settings', app.toggle('Lens case reminder'));
  await expect(app.text('Replace it in 90 days')).toBeVisible();
  await expectReminders(app, [90]);
  await app.dev('moveDays', 10);
  await app.tap('Back', app.tab('Summary'));
  await expect(app.text('Replace it in 80 days')).toBeVisible();
  await app.tap('Replaced today');
  await expect(app.text('Replace it in 90 days')).toBeVisible();
  await expectReminders(app, [100]);
  await app.dev('moveDays', 92);
  await expect(app.text('2 days overdue')).toBeVisible();
});

test('Settings offers to ask for a permission that was never asked for', async ({app}) => {
  await app.launch({products: [hazel], pairs: [pair(hazel, -5)]});
  await app.tap('Settings', 'Allow notifications');
  await expect(app.button('Allow notifications')).toHaveCount(0);
  await expect.poll(() => app.dev('reminders')).toHaveLength(2);
});
