import {Linking} from 'react-native';
import {systemSettings} from '..';

test("opens the app's settings page, and rejects if the system refuses", async () => {
  Linking.openSettings.mockResolvedValueOnce().mockRejectedValueOnce(new Error('Unable to open'));
  await expect(systemSettings.open()).resolves.toBeUndefined();
  await expect(systemSettings.open()).rejects.toThrow('Unable to open');
});
