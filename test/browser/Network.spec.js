import {expect, isLocal, test} from './support/Fixture';
import {product, wornInMay} from './support/Records';

test("no request leaves the dev server's origin, and nothing is uploaded to it", async ({app, page, baseURL}) => {
  const methods = new Set();
  page.on('request', (request) => methods.add(request.method()));
  const data = wornInMay();
  await app.launch(
    {...data, products: [...data.products, product('Amber', {sealedBoxes: 1})]},
    {setCamera: 'canned', setTextEngine: 'clear'},
  );
  await app.tap('Wear Fog today', app.balance, /^Buy 5 coins/);
  await expect(app.text('+5')).toBeVisible();
  await app.tap('Back', 'Add lenses', /^Scan box/, 'Take photo', /^Read box/, 'Save', 'Open new pair', 'Back');
  await app.tap(app.tab('Summary'), 'Share shopping list', app.tab('Reviews'), /for May 2026$/, 'Back');
  await app.tap(app.tab('Shelf'), 'Settings', 'Export backup');
  await expect.poll(async () => (await app.dev('recorded')).shares).toHaveLength(2);

  expect(app.requests).toContain(`${baseURL}/`);
  expect(app.requests.filter((url) => !isLocal(url, baseURL))).toEqual([]);
  expect([...methods]).toEqual(['GET']);
});
