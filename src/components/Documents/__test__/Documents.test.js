import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {documents} from '..';
import {sweepTransfers} from '../../Files';
import {disk, home} from '../../Files/__test__/FakeDisk';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../Files/__test__/FakeDisk').reactNativeFs);
jest.mock('expo-file-system', () => require('../../Files/__test__/FakeDisk').expoFileSystem);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  types: {json: 'public.json'},
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));
jest.useFakeTimers();

const coded = (code) => Object.assign(new Error(code), {code});

beforeEach(() => {
  disk.erase();
  pick.mockResolvedValue([{uri: 'content://drive/1', name: '../a.json', size: null}]);
  keepLocalCopy.mockImplementation(async ({files: [{fileName}]}) => {
    const path = `${home}/Caches/5f0c/${fileName}`;
    disk.put(path, '"瞳"');
    return [{status: 'success', localUri: encodeURI(`file://${path}`)}];
  });
});

test('knows the size in bytes when the provider does not, and reads the text', async () => {
  const file = await documents.pick();
  expect(file.size).toBe(5);
  expect(await file.readText()).toBe('"瞳"');
});

test('copies nothing until it is read, when the provider states the size', async () => {
  pick.mockResolvedValue([{uri: 'content://drive/1', size: 2e9}]);
  const file = await documents.pick();
  expect(file.size).toBe(2e9);
  expect(disk.files()).toEqual([]);
  expect(await file.readText()).toBe('"瞳"');
});

test('leaves no file or folder once released', async () => {
  await (await documents.pick()).release();
  expect(disk.childrenOf(`${home}/Caches`)).toEqual([`${home}/Caches/transfers`]);
  expect(disk.childrenOf(`${home}/Caches/transfers`)).toEqual([]);
});

test('a copy that was never released is swept up later', async () => {
  await documents.pick();
  jest.advanceTimersByTime(25 * 60 * 60 * 1000);
  await sweepTransfers();
  expect(disk.files()).toEqual([]);
});

test('gives null when the wearer cancels', async () => {
  pick.mockRejectedValue(coded('OPERATION_CANCELED'));
  expect(await documents.pick()).toBeNull();
});

test('rejects when the picker or the copy fails', async () => {
  pick.mockRejectedValueOnce(coded('NULL_PRESENTER'));
  await expect(documents.pick()).rejects.toThrow('NULL_PRESENTER');
  keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'Disk full'}]);
  await expect(documents.pick()).rejects.toThrow('Disk full');
});
