import {expect, test} from './support/Fixture';
import {boxPicture, shownPhotos, storedPhotos} from './support/Pictures';
import {hazel} from './support/Records';

async function saveWithPhoto(app) {
  await app.tap('Use photo');
  await expect(app.button('Remove photo')).toBeVisible();
  await app.tap('Save');
  await expect(app.heading('Hazel Glow')).toBeVisible();
  await expect.poll(async () => (await app.dev('recorded')).temporaries).toEqual([]);
}

// The distances are shares of the picture.
async function dragTopLeftCorner(page, across, down) {
  const corner = (name) => page.getByRole('slider', {name});
  await corner('Top left corner').hover();
  const [from, far] = [
    await corner('Top left corner').boundingBox(),
    await corner('Bottom right corner').boundingBox(),
  ];
  await page.mouse.down();
  await page.mouse.move(
    from.x + from.width / 2 + (far.x - from.x) * across,
    from.y + from.height / 2 + (far.y - from.y) * down,
    {steps: 4},
  );
  await page.mouse.up();
}

// The drawn iris is the only olive patch on the box. Everything around it has far more blue.
const isIris = ({corner}) => corner.blue < 120;

test.beforeEach(async ({app}) => {
  await app.launch({products: [hazel]}, {setCamera: 'canned'});
  await app.tap(app.card('Hazel Glow'), 'Edit');
});

test('a library photo survives a reload and is deleted with its product', async ({app, page}) => {
  await app.chooseFile('Choose photo', boxPicture);
  await saveWithPhoto(app);
  await app.relaunch();
  const [photo] = await storedPhotos(page);
  expect(photo.width / photo.height).toBeCloseTo(1.5, 1);
  expect(isIris(photo)).toBe(false);
  await expect.poll(() => shownPhotos(app.card('Hazel Glow'))).toEqual([photo.width]);

  await app.tap(app.card('Hazel Glow'), 'Delete');
  await app.answer('Delete');
  await expect(app.heading('Your shelf is empty')).toBeVisible();
  await expect.poll(() => storedPhotos(page)).toEqual([]);
});

test('dragging a corner crops the saved picture', async ({app, page}) => {
  await app.tap('Take photo');
  await expect(app.heading('Photo')).toBeVisible();
  await app.tap('Take photo');
  await dragTopLeftCorner(page, 0.625, 0.4);
  await saveWithPhoto(app);
  const [photo] = await storedPhotos(page);
  expect(photo.width / photo.height).toBeCloseTo(360 / 384, 1);
  expect(isIris(photo)).toBe(true);
});

test('Rotate turns the saved picture clockwise, and the crop follows it', async ({app, page}) => {
  await app.chooseFile('Choose photo', boxPicture);
  const corner = page.getByRole('slider', {name: 'Top left corner'});
  const before = await corner.boundingBox();
  await app.tap('Rotate');
  await expect.poll(async () => (await corner.boundingBox())?.y).toBeLessThan(before.y);
  await dragTopLeftCorner(page, 0.575, 0.625);
  await saveWithPhoto(app);
  const [photo] = await storedPhotos(page);
  expect(photo.width / photo.height).toBeCloseTo(272 / 360, 1);
  expect(isIris(photo)).toBe(true);
});
