import {expect, test} from './support/Fixture';
import {coins, pair, product, worn, wornInMay} from './support/Records';

const generate = (month) => `Generate review (3 coins) for ${month} 2026`;

test('a review ranks a past month, refreshes for free, and the next one needs coins', async ({app, page}) => {
  const data = wornInMay();
  await app.launch({...data, wear: [...data.wear, ...worn(data.pairs[0], -1)], ledger: coins(3)});
  await app.tap(app.tab('Reviews'));
  await expect(app.text(/^\w+ 2026$/)).toHaveText(['May 2026', 'April 2026']);
  await app.tap(generate('May'));
  await expect(app.text('Most worn').locator('..')).toContainText('Fog');
  await expect(app.text(/6 of 31 days/)).toBeVisible();
  await expect(app.text('5 more days than in April')).toBeVisible();
  await expect(app.figure('Top brand: Mistral')).toBeVisible();
  await expect(app.figure('Top color family: Grey')).toBeVisible();
  await expect(app.text('Dusk Nuvia')).toBeVisible();

  await app.tap('Back', generate('April'));
  await expect(app.heading('Coin store')).toBeVisible();
  await expect(app.text('−3')).toBeVisible();

  await app.tap('Back', app.tab('Shelf'), app.card('Fog'), 'Delete');
  await app.answer('Delete');
  await app.tap(app.tab('Reviews'), /^May 2026/);
  await expect(page.getByRole('img')).toHaveText([/^Fog/, /^Hazel Glow/, /^Fern/]);
  await app.tap('Refresh review for free');
  await expect(app.figure('Top brand: Brand A')).toBeVisible();
  await expect(page.getByRole('img')).toHaveCount(2);
  expect(await app.stored('ledger')).toMatchObject([{delta: 3}, {delta: -3}]);
});

test('the chart holds 40 products, each with a spoken label', async ({app, page}) => {
  const products = Array.from({length: 40}, (_, index) => product(`Shade ${index + 10}`));
  const pairs = products.map((each) => pair(each, -40, -20));
  await app.launch({products, pairs, wear: pairs.flatMap((each) => worn(each, -30, -29)), ledger: coins(3)});
  await app.tap(app.tab('Reviews'), generate('May'));
  for (const {colorName} of products) {
    const bar = page.getByRole('img', {name: `${colorName} by Brand A: 2 days`});
    await bar.evaluate((row) => row.scrollIntoView({block: 'nearest'}));
    await expect(bar).toBeInViewport();
  }
});
