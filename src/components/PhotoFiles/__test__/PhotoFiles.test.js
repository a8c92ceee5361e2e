import {photoFiles} from '..';
import {disk, home} from '../../Files/__test__/FakeDisk';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../Files/__test__/FakeDisk').reactNativeFs);

const uriOf = (path) => encodeURI(`file://${path}`);
const photos = `${home}/Documents/photos`;

beforeEach(disk.erase);

test('starts with no photos', async () => {
  expect(await photoFiles.list()).toEqual([]);
  expect(await photoFiles.read('a.jpg')).toBeNull();
  await expect(photoFiles.remove('a.jpg')).resolves.toBeUndefined();
});

test('writes, lists, reads and removes a photo', async () => {
  await photoFiles.write('a.jpg', '/9j/4A==');
  expect([...disk.entryAt(`${photos}/a.jpg`).bytes]).toEqual([0xff, 0xd8, 0xff, 0xe0]);
  expect(await photoFiles.list()).toEqual(['a.jpg']);
  expect(await photoFiles.read('a.jpg')).toBe('/9j/4A==');
  expect(photoFiles.uriOf('a.jpg')).toBe('file:///var/mobile/My%20App/Documents/photos/a.jpg');
  await photoFiles.remove('a.jpg');
  expect(disk.files()).toEqual([]);
});

test('copies in from an escaped URI, to a folder that iCloud leaves out', async () => {
  disk.put(`${home}/tmp/箱 1.jpg`, 'pixels');
  await photoFiles.copyIn(uriOf(`${home}/tmp/箱 1.jpg`), 'a.jpg');
  expect(disk.files()).toEqual([`${home}/tmp/箱 1.jpg`, `${photos}/a.jpg`]);
  expect(disk.entryAt(photos).options).toEqual({NSURLIsExcludedFromBackupKey: true});
});

test.each(['', '.', '..', '../photos', 'a/b.jpg', null, undefined])('refuses the name %p', async (name) => {
  await photoFiles.write('a.jpg', 'AAAA');
  await expect(photoFiles.remove(name)).rejects.toThrow('Not a photo name');
  await expect(photoFiles.write(name, 'AAAA')).rejects.toThrow('Not a photo name');
  expect(disk.files()).toEqual([`${photos}/a.jpg`]);
});

test.each([
  ['camera', `/private${home}/tmp/a.jpg`],
  ['picker', `${home}/tmp/a.jpg`],
  ['editor', `${home}/Caches/ImageManipulator/a.jpg`],
])("drops the %s's file, and does not mind if it is gone", async (maker, path) => {
  disk.put(path.replace('/private', ''), 'pixels');
  await photoFiles.dropTemporary(uriOf(path));
  await photoFiles.dropTemporary(uriOf(path));
  expect(disk.files()).toEqual([]);
});

test.each([
  uriOf(`${photos}/a.jpg`),
  uriOf(`${home}/tmp/../Documents/photos/a.jpg`),
  uriOf(`${home}/tmp-other/a.jpg`),
  uriOf(`${home}/tmp/`),
  'content://media/external/images/1',
])('never drops %s', async (uri) => {
  const files = [`${photos}/a.jpg`, `${home}/tmp-other/a.jpg`, `${home}/tmp/a.jpg`];
  files.forEach((path) => disk.put(path, 'pixels'));
  await photoFiles.dropTemporary(uri);
  expect(disk.files()).toEqual(files);
});
