import {View} from 'react-native';
import {themedStyles, touchSize} from '../Theme';
import {Text} from './Text';
import {Touch} from './Touch';

// A toggle when it has `selected`, and otherwise a button.
export function Chip({title, label = title, leading, selected, role = 'checkbox', onPress}) {
  const styles = useStyles();
  return (
    <Touch
      role={selected === undefined ? 'button' : role}
      label={label}
      aria-checked={selected}
      onPress={onPress}
      style={styles.target}>
      <View style={[styles.chip, selected && styles.selected]}>
        {leading}
        <Text kind="label" tone={selected ? 'onPrimary' : 'text'} numberOfLines={1} style={styles.title}>
          {title}
        </Text>
      </View>
    </Touch>
  );
}

const useStyles = themedStyles(({colors, textScale}) => ({
  target: {minHeight: touchSize, minWidth: touchSize, flexShrink: 1, justifyContent: 'center'},
  chip: {
    minHeight: 36,
    marginVertical: 4,
    paddingHorizontal: 13,
    borderRadius: 99,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  selected: {backgroundColor: colors.primary, borderColor: colors.primary},
  title: {flexShrink: 1, maxWidth: 200 * textScale},
}));
