import {ImageManipulator} from 'expo-image-manipulator';
import fc from 'fast-check';
import {imageEditor} from '..';
import {cropInPixels} from '../Geometry';

jest.mock('expo-image-manipulator', () => ({ImageManipulator: {manipulate: jest.fn()}, SaveFormat: {JPEG: 'jpeg'}}));

// A `size` of null stands for a file that is not a picture.
function givenPicture(size) {
  const [steps, held] = [[], new Set()];
  const hold = (object) => {
    held.add(object);
    return {...object, release: () => held.delete(object)};
  };
  const step = (name, sizeAfter) => (option) => {
    steps.push([name, option]);
    size = sizeAfter(option);
  };
  const saveAsync = async (options) => {
    steps.push(['save', options]);
    return {uri: 'file:///cache/out.jpg', ...size, base64: null};
  };
  ImageManipulator.manipulate.mockReturnValue(
    hold({
      rotate: step('rotate', (degrees) => (degrees % 180 ? {width: size.height, height: size.width} : size)),
      crop: step('crop', ({width, height}) => ({width, height})),
      resize: step('resize', (wanted) => wanted),
      renderAsync: async () => (size ? hold({...size, saveAsync}) : Promise.reject(new Error('Could not load'))),
    }),
  );
  return {steps, held};
}

const save = ['save', {format: 'jpeg', compress: 0.75}];

test('rotates, crops the rotated picture, shrinks it and releases every bitmap', async () => {
  const {steps, held} = givenPicture({width: 4000, height: 3000});
  const crop = {left: 0.5, top: 0.25, right: 1, bottom: 1};
  const result = await imageEditor.render('file:///a.heic', {rotate: 90, crop, maxSide: 720});
  expect(steps).toEqual([
    ['rotate', 90],
    ['crop', {originX: 1500, originY: 1000, width: 1500, height: 3000}],
    ['resize', {width: 360, height: 720}],
    save,
  ]);
  expect(result).toStrictEqual({uri: 'file:///cache/out.jpg', width: 360, height: 720});
  expect(held.size).toBe(0);
});

test.each([undefined, {maxSide: 720}])('only re-encodes a small picture, given %p', async (options) => {
  const {steps} = givenPicture({width: 300, height: 200});
  expect(await imageEditor.render('file:///a.png', options)).toMatchObject({width: 300, height: 200});
  expect(steps).toEqual([save]);
});

test('shrinks a sliver to no less than a pixel', async () => {
  givenPicture({width: 9000, height: 2});
  expect(await imageEditor.render('file:///a.png', {maxSide: 720})).toMatchObject({width: 720, height: 1});
});

test('rejects a file that is not a picture', async () => {
  const {held} = givenPicture(null);
  await expect(imageEditor.render('file:///a.txt')).rejects.toThrow('Could not load');
  expect(held.size).toBe(0);
});

test('any crop is whole pixels inside the picture, and never empty', () => {
  const [edge, side] = [fc.double({min: -0.1, max: 1.1, noNaN: true}), fc.integer({min: 1, max: 9000})];
  const crops = fc.record({left: edge, top: edge, right: edge, bottom: edge});
  fc.assert(
    fc.property(crops, fc.record({width: side, height: side}), (crop, size) => {
      const {originX, originY, width, height} = cropInPixels(crop, size);
      expect([originX, originY, width - 1, height - 1].every((n) => Number.isInteger(n) && n >= 0)).toBe(true);
      expect(originX + width).toBeLessThanOrEqual(size.width);
      expect(originY + height).toBeLessThanOrEqual(size.height);
    }),
    {seed: 1},
  );
});
