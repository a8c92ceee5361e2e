import {expect, isLocal, test} from './support/Fixture';
import {blankPicture, boxPicture, storedPhotos} from './support/Pictures';
import {coins, hazel} from './support/Records';

const read = 'Read box (1 coin)';
const unread = "Couldn't read this box";

const launch = (app, setTextEngine, data) =>
  app.launch({ledger: coins(2), ...data}, {setCamera: 'canned', setTextEngine});
const expectNoTemporaries = (app) => expect.poll(async () => (await app.dev('recorded')).temporaries).toEqual([]);

async function expectNothingKept({app, page}) {
  await expect(app.balance).toHaveAccessibleName(/^2 coins/);
  await expectNoTemporaries(app);
  expect(await app.stored('ledger')).toHaveLength(1);
  expect(await storedPhotos(page)).toEqual([]);
}

test('PaddleOCR reads the drawn box from local files, and a blank picture is free', async ({app, page, baseURL}) => {
  test.slow();
  await launch(app, 'paddle');
  await app.tap('Scan box');
  await app.chooseFile('Choose from library', blankPicture);
  // On a slow machine, loading the engine would use up the 20 seconds.
  await app.pauseClock();
  await app.tap(read, 'Try again');
  expect(await app.stored('ledger')).toHaveLength(1);
  await app.chooseFile('Choose from library', boxPicture);
  await app.tap(read);
  await app.heading('Add lenses').or(app.heading(unread)).waitFor();
  await page.clock.resume();

  await app.expectFields({Brand: 'Aurelle', 'Color name': 'Hazel Glow', 'Lenses per box': '6'});
  await app.expectFields({'Box expiry date': '2029-03-31', 'Base curve': '8.6', Diameter: '14.2'});
  await app.expectFields({'Right eye power': '-2.50', 'Left eye power': '-2.50'});
  await expect(app.radio('Monthly')).toBeChecked();
  await expect(app.radio('Hazel')).toBeChecked();
  await expect(app.field('Brand').locator('../..')).toContainText('From the box');
  await expect(app.field('Sealed boxes').locator('../..')).not.toContainText('From the box');
  await app.tap('Save');
  await expect(app.heading('Hazel Glow')).toBeVisible();
  await expectNoTemporaries(app);
  expect(await storedPhotos(page)).toHaveLength(1);
  expect(await app.stored('ledger')).toMatchObject([{delta: 2}, {delta: -1, reason: 'smart_parse'}]);
  const models = app.requests.filter((url) => url.endsWith('.onnx'));
  expect(models.map((url) => isLocal(url, baseURL))).toEqual([true, true]);
});

test('without a camera it offers Settings and the library, which refuses a non-picture', async ({app, page}) => {
  await app.launch({ledger: coins(2)}, {setCamera: 'missing'});
  await app.tap('Scan box');
  await expect(app.heading('No camera found')).toBeVisible();
  await app.dev('setCamera', 'denied');
  await expect(app.text(/uses the camera only to photograph your lens boxes/)).toBeVisible();
  await app.tap('Open Settings');
  expect(await app.dev('recorded')).toMatchObject({settingsOpens: 1});

  await app.chooseFile('Choose from library', {name: 'box.png', mimeType: 'image/png', buffer: Buffer.from('words')});
  await expect(app.alert("isn't a picture")).toBeVisible();
  await app.chooseFile('Choose from library', boxPicture);
  await expect(app.button(read)).toBeVisible();
  expect((await app.dev('recorded')).temporaries).not.toEqual([]);
  await app.tap('Back');
  await expectNothingKept({app, page});
});

test('a reading ends at 20 seconds, and its late result is dropped', async ({app, page}) => {
  await launch(app, 'slow');
  await app.tap('Scan box', 'Take photo');
  await app.pauseClock();
  await app.tap(read);
  await app.button('Cancel').hover();
  await page.clock.fastForward(19_900);
  await expect(app.heading('Reading the box')).toBeVisible();
  await page.clock.fastForward(100);
  await expect(app.heading(unread)).toBeVisible();
  await page.clock.fastForward(10_000);
  await page.clock.resume();
  await app.tap('Enter manually');
  await app.expectFields({Brand: ''});
  await app.tap('Back');
  await expectNothingKept({app, page});
});

test('Cancel and leaving are free, though the engine then answers', async ({app, page}) => {
  await launch(app, 'clear');
  await app.tap('Scan box');
  await app.pauseClock();
  for (const wayOut of ['Cancel', 'Back']) {
    await app.tap('Take photo', read);
    await expect(app.heading('Reading the box')).toBeVisible();
    await app.tap(wayOut);
    await expect(app.heading('Reading the box')).toBeHidden();
    await page.clock.fastForward(5000);
  }
  await page.clock.resume();
  await expectNothingKept({app, page});
});

for (const [engine, title] of Object.entries({failing: 'a failing engine', none: 'a build with no engine'})) {
  test(`${title} charges nothing`, async ({app, page}) => {
    await launch(app, engine);
    await app.tap('Scan box', 'Take photo', read);
    await expect(app.heading(unread)).toBeVisible();
    await expect(app.button(/^(Try again|Enter manually)$/)).toHaveCount(2);
    await app.tap('Back');
    await expectNothingKept({app, page});
  });
}

test('a known box is added to its product instead of making a twin', async ({app, page}) => {
  await launch(app, 'clear', {products: [{...hazel, brand: 'brand a'}]});
  await app.tap('Add lenses', /^Scan box/, 'Take photo', read, 'Add a box to it', 'Add to stock');
  await expect(app.heading('4 sealed boxes')).toBeVisible();
  await app.tap('Back');
  await app.expectShelf(['Hazel Glow']);
  await expect(app.balance).toHaveAccessibleName(/^1 coin\./);
  await app.tap('Add lenses');
  await expect(app.dialog('Add lenses')).not.toContainText('Finish your scan');
  await expectNoTemporaries(app);
  const withPhoto = (await app.stored('products')).filter(({photoUri}) => photoUri);
  await expect.poll(() => storedPhotos(page)).toHaveLength(withPhoto.length);
});

test('a paid scan survives a reload with its photo, and is not charged again', async ({app, page}) => {
  await launch(app, 'clear');
  await app.tap('Scan box', 'Take photo', read);
  await app.expectFields({Brand: 'Brand A'});
  await app.relaunch();
  await app.tap(/^Finish your scan/);
  await app.expectFields({Brand: 'Brand A', 'Color name': 'Hazel Glow'});
  await app.tap('Save');
  await expect(app.heading('Hazel Glow')).toBeVisible();
  await app.tap('Back');
  await expect(app.balance).toHaveAccessibleName(/^1 coin\./);
  expect(await storedPhotos(page)).toHaveLength(1);
});
