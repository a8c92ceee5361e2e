import {expect, test} from './support/Fixture';
import {hazel, pair} from './support/Records';

const halfUsed = {products: [hazel], pairs: [pair(hazel, -15)]};

async function brightness(locator, property) {
  const color = await locator.evaluate((element, name) => getComputedStyle(element)[name], property);
  return Math.max(...color.match(/\d+/g).slice(0, 3));
}

async function startsWeek(app, date) {
  const topOf = async (number) => (await app.checkbox().getByText(String(number), {exact: true}).boundingBox()).y;
  return (await topOf(date)) > (await topOf(date - 1));
}

test('the theme follows the system while the app is open', async ({app, page}) => {
  await app.launch(halfUsed);
  expect(await brightness(app.card('Hazel Glow'), 'backgroundColor')).toBeGreaterThan(220);
  await page.emulateMedia({colorScheme: 'dark'});
  await expect.poll(() => brightness(app.card('Hazel Glow'), 'backgroundColor')).toBeLessThan(64);
  expect(await brightness(app.heading('Shelf'), 'color')).toBeGreaterThan(200);
});

const regions = [
  {locale: 'en-US', dates: 'Opened May 31 · Discard by Jun 30', month: 'June 2026', firstDate: 14, time: /9:00\sAM$/},
  {locale: 'de-DE', dates: 'Opened 31. Mai · Discard by 30. Juni', month: 'Juni 2026', firstDate: 15, time: /09:00$/},
];

for (const {locale, dates, month, firstDate, time} of regions) {
  test.describe(locale, () => {
    test.use({locale});

    test('dates, times and the first day of the week follow the region', async ({app}) => {
      await app.launch(halfUsed);
      await app.tap('Settings');
      await expect(app.button(/^Reminder time/)).toHaveText(time);
      await app.tap('Back', app.card('Hazel Glow'));
      await expect(app.text(dates)).toBeVisible();
      await app.tap('Calendar');
      await expect(app.heading(month)).toBeVisible();
      expect(await startsWeek(app, firstDate)).toBe(true);
    });
  });
}

test("Escape, the web's back button, closes a dialog without acting", async ({app, page}) => {
  await app.launch(halfUsed);
  await app.tap(app.card('Hazel Glow'), 'Delete');
  await expect(app.dialog('Delete Hazel Glow?')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(app.dialog()).toBeHidden();
  await app.tap('Back');
  await app.expectShelf(['Hazel Glow']);
});

for (const [reducedMotion, sweeps] of Object.entries({'no-preference': true, reduce: false})) {
  test(`the ring ${sweeps ? 'sweeps to its place' : 'is in place at once with reduced motion'}`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({reducedMotion});
    await app.launch(halfUsed);
    await app.card('Hazel Glow').hover();
    await app.pauseClock();
    await app.tap(app.card('Hazel Glow'));
    const arc = app.text('15 days left').locator('..').locator('circle[stroke-dasharray]');
    const drawn = async () =>
      1 - (await arc.getAttribute('stroke-dashoffset')) / parseFloat(await arc.getAttribute('stroke-dasharray'));
    await app.text('15 days left').hover();
    await page.clock.runFor(100);
    const early = await drawn();
    await page.clock.runFor(1000);
    expect(await drawn()).toBeCloseTo(0.5, 1);
    expect(early < (await drawn())).toBe(sweeps);
  });
}
