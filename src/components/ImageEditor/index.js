import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';
import {cropInPixels, shrunkTo} from './Geometry';

const JPEG_QUALITY = 0.75;

// Decoded bitmaps are large and live outside the JavaScript heap, so each is released at once.
async function withImage(context, read) {
  const image = await context.renderAsync();
  try {
    return await read(image);
  } finally {
    image.release();
  }
}

export const imageEditor = {
  async render(uri, {rotate, crop, maxSide = Infinity} = {}) {
    const context = ImageManipulator.manipulate(uri);
    try {
      if (rotate) {
        context.rotate(rotate);
      }
      // The size is known only after decoding, because orientation lives in EXIF.
      let size = await withImage(context, ({width, height}) => ({width, height}));
      if (crop) {
        size = cropInPixels(crop, size);
        context.crop(size);
      }
      if (Math.max(size.width, size.height) > maxSide) {
        context.resize(shrunkTo(maxSide, size));
      }
      const saved = await withImage(context, (image) =>
        image.saveAsync({format: SaveFormat.JPEG, compress: JPEG_QUALITY}),
      );
      return {uri: saved.uri, width: saved.width, height: saved.height};
    } finally {
      context.release();
    }
  },
};
