import {expect, test} from './support/Fixture';
import {daily, fog, hazel, pair, worn, wornInMay} from './support/Records';

test('the last seven days toggle, from the opening day on', async ({app}) => {
  const opened = pair(hazel, -4);
  await app.launch({products: [hazel], pairs: [opened], wear: worn(opened, -3)});
  await app.tap(app.card('Hazel Glow'));
  await expect(app.checkbox()).toHaveText(['9', '10', '11', '12', '13', '14', '15']);
  await expect(app.checkbox(/June 10/)).toBeDisabled();
  await expect(app.checkbox(/June 12/)).toBeChecked();
  await app.tap(app.checkbox(/June 11/), app.checkbox(/June 12/), app.checkbox(/June 15/));
  await expect(app.checkbox(/June 11/)).toBeChecked();
  await expect(app.checkbox(/June 12/)).not.toBeChecked();
  await expect(app.button('Worn today')).toBeVisible();
});

test("a product's month view adds a forgotten daily, and gives a mistaken one back", async ({app}) => {
  await app.launch({products: [daily]});
  await app.tap(app.card('Lagoon'), 'Calendar');
  await expect(app.checkbox(/June 16/)).toBeDisabled();
  await expect(app.button('Next month')).toBeDisabled();
  await app.tap(app.checkbox(/June 14/));
  await expect(app.text('Worn on 1 day')).toBeVisible();
  await app.tap('Previous month', app.checkbox(/May 20/));
  await expect(app.checkbox(/May 20/)).toBeChecked();
  await app.tap(app.checkbox(/May 20/));
  await expect(app.text('Worn on 0 days')).toBeVisible();
  await app.tap('Back');
  await expect(app.heading('2 sealed boxes + 14 pairs')).toBeVisible();
  await expect(app.checkbox(/June 14/)).toBeChecked();
  await expect(app.text(/after expiry/)).toHaveCount(0);
});

test("Summary's calendar shows each day in the color worn, and fixes a day", async ({app}) => {
  const colorsOf = (name) =>
    app
      .button(name)
      .evaluate((disc) => [...disc.querySelectorAll('div')].map((part) => getComputedStyle(part).backgroundColor));
  await app.launch(wornInMay());
  await app.tap(app.tab('Summary'), 'Calendar', 'Previous month');
  await expect(app.text('Worn on 6 days')).toBeVisible();
  expect(await colorsOf(/May 21, 2026: Fog$/)).toEqual(await colorsOf(/May 22, 2026: Fog$/));
  expect(await colorsOf(/May 21, 2026: Fog$/)).not.toEqual(await colorsOf(/May 27, 2026: Hazel Glow$/));

  await app.tap(/May 21/);
  await expect(app.checkbox(/^Fog/)).toBeChecked();
  await expect(app.checkbox(/^Hazel Glow/)).toHaveCount(0);
  await app.tap(app.checkbox(/^Dusk/), app.checkbox(/^Fog/));
  await expect(app.button(/May 21, 2026: Dusk$/)).toBeVisible();
});

test("Summary's calendar marks an expired pair, and edits no day of a month that is out of sight", async ({app}) => {
  await app.launch({products: [hazel, fog], pairs: [pair(hazel, -35), pair(fog, -5)]});
  await app.tap(app.tab('Summary'), 'Calendar');
  await expect(app.checkbox(/^Hazel Glow/)).toContainText('Expired');
  await expect(app.checkbox(/^Fog/)).not.toContainText('Expired');
  await app.tap('Previous month');
  await expect(app.text('Tap a day to see or change what you wore.')).toBeVisible();
  await expect(app.checkbox()).toHaveCount(0);
});
