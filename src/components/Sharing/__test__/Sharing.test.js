import {File} from 'expo-file-system';
import Share from 'react-native-share';
import {sharing} from '..';
import {sweepTransfers} from '../../Files';
import {disk} from '../../Files/__test__/FakeDisk';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../Files/__test__/FakeDisk').reactNativeFs);
jest.mock('expo-file-system', () => require('../../Files/__test__/FakeDisk').expoFileSystem);
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.useFakeTimers();

const passHours = (hours) => jest.advanceTimersByTime(hours * 60 * 60 * 1000);
const textsOnDisk = () => disk.files().map((path) => disk.entryAt(path).bytes.toString());

beforeEach(() => {
  disk.erase();
  Share.open.mockReset().mockResolvedValue({success: true});
});

test('shares text', async () => {
  expect(await sharing.shareText('2 boxes')).toBe(true);
  expect(Share.open).toHaveBeenCalledWith({message: '2 boxes', failOnCancel: false});
});

test('gives false for a canceled sheet and rejects for a failed one', async () => {
  Share.open.mockResolvedValueOnce({success: false, dismissedAction: true}).mockRejectedValueOnce(new Error('No app'));
  expect(await sharing.shareFile('a.json', '{}')).toBe(false);
  await expect(sharing.shareFile('a.json', '{}')).rejects.toThrow('No app');
});

test('shares a named JSON file that is still there after the sheet closes', async () => {
  expect(await sharing.shareFile('my backup.json', '{"brand":"レヴィア"}')).toBe(true);
  const [{url, type}] = Share.open.mock.lastCall;
  expect(type).toBe('application/json');
  expect(url).toMatch(/^file:\/\/\/.*\/Caches\/.*\/my%20backup\.json$/);
  expect(await new File(url).text()).toBe('{"brand":"レヴィア"}');
});

test('keeps each shared file for a day, then sweeps it at the next share or launch', async () => {
  await sharing.shareFile('a.json', 'first');
  passHours(23);
  await sharing.shareFile('a.json', 'second');
  expect(textsOnDisk()).toEqual(['first', 'second']);
  passHours(2);
  await sharing.shareFile('a.json', 'third');
  expect(textsOnDisk()).toEqual(['second', 'third']);
  passHours(25);
  await sweepTransfers();
  expect(textsOnDisk()).toEqual([]);
});
