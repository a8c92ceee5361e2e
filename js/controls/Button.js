import {ActivityIndicator} from 'react-native-paper';
import {themedStyles, touchSize, useTheme} from '../Theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touch} from './Touch';

const tones = {
  filled: 'onPrimary',
  outlined: 'primary',
  plain: 'primary',
  tinted: 'onTint',
  danger: 'onDanger',
  dangerOutlined: 'danger',
};

// A pill whose title wraps, so that large text is never cut off.
export function Button({title, label, icon, kind = 'filled', busy, disabled, onPress, style}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const tone = tones[kind];
  return (
    <Touch
      label={label ?? title}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.pill, styles[kind], disabled && kind !== 'tinted' && styles.faded, style]}>
      {busy && <ActivityIndicator aria-hidden size={18} color={colors[tone]} />}
      {icon && !busy && <Icon name={icon} size={20} tone={tone} />}
      <Text kind="strong" tone={tone} centered style={styles.title}>
        {title}
      </Text>
    </Touch>
  );
}

const useStyles = themedStyles(({colors}) => ({
  pill: {
    minHeight: 48,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: 24,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  title: {flexShrink: 1},
  filled: {backgroundColor: colors.primary},
  outlined: {borderWidth: 1, borderColor: colors.primary},
  plain: {minHeight: touchSize, paddingHorizontal: 8},
  tinted: {backgroundColor: colors.tint},
  danger: {backgroundColor: colors.danger},
  dangerOutlined: {borderWidth: 1, borderColor: colors.danger},
  faded: {opacity: 0.45},
}));
