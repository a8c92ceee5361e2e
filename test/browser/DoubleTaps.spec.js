import {expect, test} from './support/Fixture';
import {daily} from './support/Records';

test('a double tap saves one product, opens one pair and logs one day', async ({app}) => {
  await app.launch();
  await app.tap('Add manually', app.radio('Monthly'));
  await app.fill({Brand: 'Brand A', 'Color name': 'Hazel Glow', 'Sealed boxes': 3});
  await app.doubleTap('Save');
  await expect(app.heading('3 sealed boxes')).toBeVisible();
  await app.doubleTap('Open new pair', app.text('30 days left'));
  await expect(app.dialog()).toBeHidden();
  await app.doubleTap('Log wear today', app.button('Worn today'));
  await app.tap('Back');
  await expect(app.card('Hazel Glow')).toHaveText(/30 days left.*2 sealed boxes/);
  for (const collection of ['products', 'pairs', 'wear']) {
    expect(await app.stored(collection), collection).toHaveLength(1);
  }
});

test('a double tap takes one daily pair, toggles a day once and buys one pack', async ({app, page}) => {
  await app.launch({products: [daily]});
  await app.doubleTap('Wear Lagoon today');
  await expect(app.card('Lagoon')).toContainText('2 sealed boxes + 14 pairs');
  await app.tap(app.card('Lagoon'));
  await app.doubleTap(app.checkbox(/June 14/), app.heading('2 sealed boxes + 13 pairs'));
  await app.tap('Back', app.balance);
  await app.doubleTap(/^Buy 5 coins/);
  await expect(app.text('+5')).toBeVisible();
  await page.clock.fastForward(20_000);
  await app.relaunch();
  await expect(app.balance).toHaveAccessibleName(/^5 coins/);
  await expect(app.card('Lagoon')).toContainText('2 sealed boxes + 13 pairs');
  expect(await app.stored('wear')).toHaveLength(2);
});
