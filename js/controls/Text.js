import {Text as NativeText} from 'react-native';
import {maxTextScales, themedStyles} from '../Theme';

// A name longer than this does not fit a title bar or a headline on a small phone.
export const isLongName = (name) => name.length > 16;

// `kind` is a step of the type scale, and `tone` is the name of a theme color.
export function Text({kind = 'body', tone = 'text', centered, style, ...rest}) {
  const styles = useStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={maxTextScales[kind]}
      style={[styles.shrinkable, styles[kind], styles[tone], centered && styles.centered, style]}
      {...rest}
    />
  );
}

const useStyles = themedStyles(({type, colors}) => ({
  ...type,
  ...Object.fromEntries(Object.entries(colors).map(([tone, color]) => [tone, {color}])),
  // Lets a long word break in a browser, as it does on a phone.
  shrinkable: {minWidth: 0},
  centered: {textAlign: 'center'},
}));
