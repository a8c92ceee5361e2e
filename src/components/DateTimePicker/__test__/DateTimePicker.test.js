import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {DateTimePicker} from '..';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));
jest.useFakeTimers({now: new Date(2027, 2, 28, 23, 30)});

const [onChange, onClose] = [jest.fn(), jest.fn()];
const region = {locale: 'de-DE', uses24HourClock: true, firstWeekday: 1};
const picker = (props) => (
  <DateTimePicker {...{mode: 'date', value: '2027-01-07', region, onChange, onClose, ...props}} />
);

function show(platform, props) {
  jest.replaceProperty(Platform, 'OS', platform);
  render(picker(props));
  return platform === 'android' ? DateTimePickerAndroid.open.mock.lastCall[0] : screen.toJSON().props;
}

beforeEach(() => {
  jest.clearAllMocks();
});

describe.each(['ios', 'android'])('on %s', (platform) => {
  test('takes and gives local days, and allows all of the last one', () => {
    const native = show(platform, {value: '2028-02-29', max: '2028-02-29'});
    expect(native.value).toEqual(new Date(2028, 1, 29, 12));
    expect(native.maximumDate).toEqual(new Date(2028, 1, 29, 23, 59, 59, 999));
    native.onValueChange({}, new Date(2027, 11, 31, 23, 59));
    expect(onChange.mock.calls).toEqual([['2027-12-31']]);
    expect(onClose).toHaveBeenCalledTimes(platform === 'android' ? 1 : 0);
  });

  test('takes and gives 24-hour times', () => {
    const native = show(platform, {mode: 'time', value: '02:30'});
    expect([native.value.getHours(), native.value.getMinutes()]).toEqual([2, 30]);
    native.onValueChange({}, new Date(2027, 0, 15, 21, 5));
    expect(onChange).toHaveBeenCalledWith('21:05');
  });

  test('starts an empty field at today', () => {
    expect(show(platform, {value: null}).value.toDateString()).toBe('Sun Mar 28 2027');
  });
});

test('the inline picker is labeled and follows the theme', () => {
  const native = show('ios', {label: 'Opened on', dark: true});
  expect(native).toMatchObject({accessibilityLabel: 'Opened on', themeVariant: 'dark', display: 'inline'});
});

test('the dialog follows the region, and closes unchanged when dismissed', () => {
  const native = show('android');
  expect(native).toMatchObject({is24Hour: true, firstDayOfWeek: 1});
  native.onDismiss();
  expect(onClose).toHaveBeenCalledTimes(1);
  expect(onChange).not.toHaveBeenCalled();
});

test('the dialog opens once, answers the latest handler and goes with its field', () => {
  const native = show('android');
  const latest = jest.fn();
  screen.rerender(picker({onChange: latest}));
  native.onValueChange({}, new Date(2027, 0, 5));
  screen.unmount();
  expect(latest).toHaveBeenCalledWith('2027-01-05');
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
