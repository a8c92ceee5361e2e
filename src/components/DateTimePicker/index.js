import NativePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {dateOf, lastInstantOf, valueOf} from './Values';

const pickerProps = ({mode, value, max}) => ({
  mode,
  value: dateOf(mode, value),
  maximumDate: mode === 'date' && max ? lastInstantOf(max) : undefined,
});

// Opened once by hand, because the library's component resets the dialog whenever a handler changes.
function DialogPicker(props) {
  const {mode, region, onChange, onClose} = props;
  const close = useEffectEvent(() => onClose());
  const choose = useEffectEvent((event, date) => {
    onChange(valueOf(mode, date));
    onClose();
  });
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...pickerProps(props),
      is24Hour: region.uses24HourClock,
      firstDayOfWeek: region.firstWeekday,
      onValueChange: choose,
      onDismiss: close,
      onError: close,
    }),
  );

  useEffect(() => {
    open();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

// iOS takes the clock format and first weekday from the device, unless it is given a locale.
function InlinePicker(props) {
  const {mode, label, dark, onChange} = props;
  return (
    <NativePicker
      {...pickerProps(props)}
      display={mode === 'date' ? 'inline' : 'spinner'}
      themeVariant={dark ? 'dark' : 'light'}
      accessibilityLabel={label}
      style={styles.inline}
      onValueChange={(event, date) => onChange(valueOf(mode, date))}
    />
  );
}

export function DateTimePicker(props) {
  return Platform.OS === 'android' ? <DialogPicker {...props} /> : <InlinePicker {...props} />;
}

const styles = StyleSheet.create({
  inline: {alignSelf: 'center'},
});
