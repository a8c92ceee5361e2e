import {trigger} from 'react-native-haptic-feedback';
import {haptics} from '..';

jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));

test.each([
  ['success', 'notificationSuccess'],
  ['undo', 'impactLight'],
  ['discard', 'impactMedium'],
  ['warning', 'notificationWarning'],
])('plays %s as %s', (kind, effect) => {
  haptics.play(kind);
  expect(trigger).toHaveBeenLastCalledWith(effect);
});
