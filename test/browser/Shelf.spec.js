import {expect, test} from './support/Fixture';
import {day, fog, hazel, pair, product, wornInMay} from './support/Records';

test('open pairs come first by urgency, used-up products last, and Summary agrees', async ({app}) => {
  const {products, pairs} = wornInMay();
  const others = [product('Amber', {sealedBoxes: 0}), product('Cocoa', {boxExpiry: day(60)})];
  await app.launch({products: [...others, ...products], pairs});
  await app.expectShelf(['Fern', 'Fog', 'Hazel Glow', 'Dusk', 'Cocoa', 'Amber']);
  await expect(app.card('Fern')).toHaveText(/Expired 2 days ago.*Expired$/);
  await expect(app.card('Fog')).toHaveText(/3 days left.*Expiring soon$/);
  await expect(app.card('Hazel Glow')).toHaveText(/10 days left.*3 sealed boxes$/);
  await expect(app.card('Cocoa')).toHaveText(/No pair open.*Expiring soon$/);
  await expect(app.card('Amber')).toHaveText(/Used up.*Low stock$/);

  await app.tap(app.tab('Summary'));
  await expect(app.figure('Sealed boxes: 15')).toBeVisible();
  await expect(app.figure('Active pairs: 3')).toBeVisible();
  await expect(app.heading(/^(Expired|Expiring soon|Low stock)$/)).toHaveCount(3);
  for (const row of [/^Fern.*Expired 2 days ago/, /^Fog.*3 days left/, /^Cocoa.*in 60 days/, /^Amber.*0 sealed/]) {
    await expect(app.button(row)).toBeVisible();
  }
  await app.tap(/^Cocoa/);
  await expect(app.heading('Cocoa')).toBeVisible();
});

test('chips combine, spellings of a brand share one, and no match offers a way back', async ({app}) => {
  const others = [product('Ash', {brand: 'brand  a', colorFamily: 'grey'}), product('Honey', {brand: 'BRAND A'})];
  await app.launch({products: [hazel, fog, ...others], pairs: [pair(hazel, -9), pair(others[0], -2)]});
  await expect(app.checkbox(/brand\s*a/i)).toHaveCount(1);
  await app.tap(app.checkbox(/brand\s*a/i));
  await app.expectShelf(['Hazel Glow', 'Ash', 'Honey']);
  await app.tap(app.checkbox('Open now'));
  await app.expectShelf(['Hazel Glow', 'Ash']);
  await app.tap(app.checkbox('Grey'));
  await app.expectShelf(['Ash']);
  await app.tap('Clear', app.checkbox('Mistral'), app.checkbox('Hazel'));
  await expect(app.heading('No lenses match')).toBeVisible();
  await app.tap('Show all lenses');
  await expect(app.card('(Hazel Glow|Honey|Ash|Fog)')).toHaveCount(4);
  await expect(app.checkbox('Mistral')).not.toBeChecked();
});

test('search covers brand, color and notes, and ignores case, accents and width', async ({app}) => {
  await app.launch({products: [fog, product('Crème Brûlée'), product('モカ', {notes: 'For the wedding'})]});
  await app.tap('Search');
  const finds = {MISTRAL: 'Fog', 'creme brulee': 'Crème Brûlée', wedding: 'モカ', ｆｏｇ: 'Fog', ﾓｶ: 'モカ'};
  for (const [query, colorName] of Object.entries(finds)) {
    await app.fill({Search: query});
    await app.expectShelf([colorName]);
  }
  await app.fill({Search: '.*('});
  await expect(app.heading('No lenses match')).toBeVisible();
  await app.tap('Close search');
  await expect(app.card('(Fog|Crème Brûlée|モカ)')).toHaveCount(3);
});

test('a chosen chip is forgotten with its last product', async ({app}) => {
  await app.launch({products: [hazel, fog]});
  await app.tap(app.checkbox('Mistral'));
  await app.expectShelf(['Fog']);
  await app.tap(app.card('Fog'), 'Delete');
  await app.answer('Delete');
  await app.expectShelf(['Hazel Glow']);
  await app.addProduct('Monthly', {Brand: 'Mistral', 'Color name': 'Slate'});
  await app.tap('Back');
  await app.expectShelf(['Hazel Glow', 'Slate']);
});
