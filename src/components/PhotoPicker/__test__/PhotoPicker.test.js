import {launchImageLibrary} from 'react-native-image-picker';
import {photoPicker} from '..';

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

test('gives the URI of one photo, without the options that need a permission', async () => {
  launchImageLibrary.mockResolvedValue({assets: [{uri: 'file:///tmp/a.jpg'}]});
  expect(await photoPicker.pick()).toBe('file:///tmp/a.jpg');
  expect(launchImageLibrary).toHaveBeenCalledWith({mediaType: 'photo', selectionLimit: 1});
});

test('gives null when the wearer cancels', async () => {
  launchImageLibrary.mockResolvedValue({didCancel: true});
  expect(await photoPicker.pick()).toBeNull();
});

test.each([
  [{errorCode: 'permission'}, 'permission'],
  [{errorCode: 'others', errorMessage: 'Unsupported file type'}, 'Unsupported file type'],
  [{assets: []}, 'no photo'],
  [{assets: [{}]}, 'no photo'],
])('rejects the answer %j', async (answer, message) => {
  launchImageLibrary.mockResolvedValue(answer);
  await expect(photoPicker.pick()).rejects.toThrow(message);
});
