import {expect, test} from './support/Fixture';
import {hazel, pair} from './support/Records';

test('a month and a reload later, every date and count is right', async ({app, page}) => {
  await app.launch();
  await app.addProduct('Monthly', {Brand: 'Brand A', 'Color name': 'Hazel Glow', 'Lenses per box': 6});
  await app.tap('Open new pair', 'Log wear today');
  await expect(app.button('Worn today')).toBeDisabled();
  await app.dev('moveDays', 30);
  await app.relaunch();
  await expect(app.card('Hazel Glow')).toHaveText(/Discard today.*0 sealed boxes \+ 2 pairs/);
  await app.tap(app.card('Hazel Glow'));
  await expect(page.getByTestId('timeline-row')).toHaveText([/Worn.*Jun 15/, /Pair opened.*Jun 15/]);
});

test('a failed write says so, changes nothing and can be tried again', async ({app}) => {
  await app.launch({products: [hazel]}, {setFailWrites: true});
  await app.tap(app.card('Hazel Glow'), 'Open new pair');
  await expect(app.alert("Couldn't save")).toBeVisible();
  await app.tap('Dismiss');
  await expect(app.text('No pair open')).toBeVisible();
  await expect(app.heading('3 sealed boxes')).toBeVisible();

  await app.tap('Edit');
  await app.fill({'Color name': 'Honey'});
  await app.tap('Save');
  await expect(app.alert("Couldn't save")).toBeVisible();
  await app.expectFields({'Color name': 'Honey'});
  expect(await app.stored('products')).toEqual([hazel]);
  await app.dev('setFailWrites', false);
  await app.tap('Save');
  await expect(app.heading('Honey')).toBeVisible();
});

test('damaged data is set aside and told of once, and the rest opens', async ({app}) => {
  const cutOff = '{"version":1,"data":[{"id":"cut';
  await app.launch({products: [hazel, {id: 'broken'}], wear: cutOff});
  await expect(app.dialog("Some data couldn't be read")).toContainText('products, wear log');
  await app.answer('OK');
  await app.expectShelf(['Hazel Glow']);
  await app.relaunch();
  await app.tap(app.card('Hazel Glow'));
  await expect(app.dialog()).toBeHidden();
  expect(await app.everythingStored()).toContain(cutOff);
});

test('a day that ends during a write still moves the countdown', async ({app, page}) => {
  await app.launch({products: [hazel], pairs: [pair(hazel, -29)]});
  await page.evaluate(() => {
    const {storage, moveDays} = window.limbalDev;
    const {setMany} = storage;
    storage.setMany = (entries) => {
      storage.setMany = setMany;
      moveDays(1);
      return setMany(entries);
    };
  });
  await app.tap('Wear Hazel Glow today');
  await expect(app.toast).toContainText('Hazel Glow logged');
  await expect(app.card('Hazel Glow')).toContainText('Discard today');
});
