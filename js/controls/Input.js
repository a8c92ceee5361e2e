import {useState} from 'react';
import {TextInput, View} from 'react-native';
import {themedStyles, useTheme} from '../Theme';

export function Input({label, leading, trailing, invalid, highlighted, centered, multiline, onBlur, ...rest}) {
  const styles = useStyles();
  const {colors, isDark} = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, highlighted && styles.highlighted, focused && styles.focused, invalid && styles.invalid]}>
      {leading}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        autoComplete="off"
        autoCorrect={Boolean(multiline)}
        multiline={multiline}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.muted}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        style={[styles.input, centered && styles.centered, multiline && styles.multiline]}
        {...rest}
      />
      {trailing}
    </View>
  );
}

const useStyles = themedStyles(({colors, type: {body}}) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: 12,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  highlighted: {backgroundColor: colors.tint, borderColor: colors.primary},
  focused: {borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}`},
  invalid: {borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}`},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 12,
    paddingVertical: 10,
    color: colors.text,
    fontFamily: body.fontFamily,
    fontSize: body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  centered: {textAlign: 'center', paddingHorizontal: 0},
  multiline: {minHeight: 4 * body.lineHeight, textAlignVertical: 'top'},
}));
