import {AppState} from 'react-native';
import {clock} from '..';

test('follows the system clock', () => {
  jest.useFakeTimers({now: 1800000000000});
  expect(clock.now()).toBe(1800000000000);
});

test('wakes only when the app becomes active, and unsubscribes', () => {
  const [listener, remove] = [jest.fn(), jest.fn()];
  AppState.addEventListener.mockReturnValue({remove});
  const unsubscribe = clock.onWake(listener);
  const [event, report] = AppState.addEventListener.mock.lastCall;
  ['inactive', 'background', 'active'].forEach(report);
  expect(event).toBe('change');
  expect(listener).toHaveBeenCalledTimes(1);
  unsubscribe();
  expect(remove).toHaveBeenCalled();
});
