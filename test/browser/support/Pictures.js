import path from 'node:path';

export const boxPicture = path.join(__dirname, '../../../dev/browser/box.png');
export const blankPicture = path.join(__dirname, '../../pictures/blank.png');

// The size and top-left color of each photo that the app has stored.
export const storedPhotos = (page) =>
  page.evaluate(async () => {
    const resultOf = (request) =>
      new Promise((resolve, reject) =>
        Object.assign(request, {onsuccess: () => resolve(request.result), onerror: reject}),
      );
    const database = await resultOf(indexedDB.open('limbal-photos'));
    const blobs = await resultOf(database.transaction('photos').objectStore('photos').getAll());
    database.close();
    return (await Promise.all(blobs.map((blob) => createImageBitmap(blob)))).map((picture) => {
      const canvas = new OffscreenCanvas(4, 4).getContext('2d');
      canvas.drawImage(picture, 0, 0);
      const [red, green, blue] = canvas.getImageData(3, 3, 1, 1).data;
      return {width: picture.width, height: picture.height, corner: {red, green, blue}};
    });
  });

// The width in pixels of each picture that has loaded inside an element.
export const shownPhotos = (locator) =>
  locator.locator('img').evaluateAll((images) => images.map((image) => image.naturalWidth));
