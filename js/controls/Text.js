import {Text as NativeText} from 'react-native';
import {maxTextScales, themedStyles} from '../Theme';

// `kind` is a step of the type scale, and `tone` is the name of a theme color.
export function Text({kind = 'body', tone = 'text', centered, style, ...rest}) {
  const styles = useStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={maxTextScales[kind]}
      style={[styles[kind], styles[tone], centered && styles.centered, style]}
      {...rest}
    />
  );
}

const useStyles = themedStyles(({type, colors}) => ({
  ...type,
  ...Object.fromEntries(Object.entries(colors).map(([tone, color]) => [tone, {color}])),
  centered: {textAlign: 'center'},
}));
