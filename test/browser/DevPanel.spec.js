import {expect, test} from './support/Fixture';

test.use({viewport: {width: 1280, height: 900}});

test('a wide window frames the app beside a panel that steers it', async ({app, page}) => {
  const panel = page.getByRole('complementary', {name: 'Dev panel'});
  await app.launch();
  const frame = await page.getByRole('tablist').boundingBox();
  expect(frame.width).toBeLessThanOrEqual(430);
  expect((await panel.boundingBox()).x).toBeGreaterThanOrEqual(frame.x + frame.width);

  await app.tap('Load sample shelf');
  await app.card('Hazel Glow').waitFor();
  await expect(app.card('Hazel Glow')).toContainText('22 days left');
  await app.tap('+7 days');
  await expect(app.card('Hazel Glow')).toContainText('15 days left');
  await app.tap(panel.getByText('Allowed'));
  await app.tap(panel.getByRole('button', {name: /Hazel Glow: discard today/}));
  await expect(app.heading('Hazel Glow')).toBeVisible();

  await app.tap('Delete');
  const question = await app.heading('Delete Hazel Glow?').boundingBox();
  expect(question.x).toBeGreaterThan(frame.x);
  expect(question.x + question.width).toBeLessThan(frame.x + frame.width);
  await app.answer('Cancel');

  await app.tap('Back', app.balance, panel.getByText('Refuse'), /^Buy 5 coins/);
  await expect(app.alert('Store unavailable')).toBeVisible();
  await page.setViewportSize({width: 390, height: 844});
  await expect(panel).toBeHidden();
});
