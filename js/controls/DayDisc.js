import {View} from 'react-native';
import {themedStyles, touchSize} from '../Theme';
import {Text} from './Text';
import {Touch} from './Touch';

// One day of a DayGrid. `tints` paints a ring in the colors worn that day.
export function DayDisc({day, role = 'checkbox', label, checked, isToday, picked, tints = [], disabled, onPress}) {
  const styles = useStyles();
  return (
    <Touch
      role={role}
      label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      style={[styles.target, picked && styles.picked]}>
      <View style={styles.disc}>
        {tints.map((backgroundColor, index) => (
          <View key={index} style={[styles.stripe, {backgroundColor}]} />
        ))}
      </View>
      <View
        style={[
          styles.disc,
          !disabled && styles.open,
          isToday && styles.today,
          tints.length > 0 && styles.pupil,
          checked && styles.checked,
        ]}
      />
      <Text kind="fitted" tone={checked ? 'onPrimary' : disabled ? 'muted' : 'text'}>
        {Number(day.slice(8))}
      </Text>
    </Touch>
  );
}

const useStyles = themedStyles(({colors, isLargeText}) => {
  const pupil = isLargeText ? 31 : 26;
  return {
    target: {height: touchSize, alignItems: 'center', justifyContent: 'center'},
    disc: {position: 'absolute', width: 40, height: 40, borderRadius: 20, overflow: 'hidden', flexDirection: 'row'},
    picked: {borderRadius: 12, backgroundColor: colors.tint, boxShadow: `0 0 0 1.5px ${colors.primary}`},
    stripe: {flex: 1},
    open: {backgroundColor: colors.quiet},
    today: {backgroundColor: colors.surface, borderWidth: 2, borderColor: colors.accent},
    pupil: {width: pupil, height: pupil, borderWidth: 0, backgroundColor: colors.surface},
    checked: {backgroundColor: colors.primary, borderWidth: 0},
  };
});
