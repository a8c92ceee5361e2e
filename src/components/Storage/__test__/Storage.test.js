import {storage} from '..';

jest.mock('@react-native-async-storage/async-storage', () => ({createAsyncStorage: (name) => ({name})}));

test('opens the database under the name that holds the data of earlier versions', () => {
  expect(storage.name).toBe('limbal');
});
