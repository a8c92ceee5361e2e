import {useMemo} from 'react';
import {StatusBar, StyleSheet, useColorScheme, useWindowDimensions, View} from 'react-native';
import {MD3DarkTheme, MD3LightTheme, PaperProvider} from 'react-native-paper';
import {Icon} from '../controls/Icon';
import {buildTheme, ThemeContext} from '../Theme';

const paperSettings = {icon: (props) => <Icon {...props} />};

function paperThemeOf({isDark, colors: {primary, onPrimary, background, surface, quiet, line}}) {
  const base = isDark ? MD3DarkTheme : MD3LightTheme;
  const colors = {...base.colors, primary, onPrimary, background, surface, surfaceVariant: quiet, outlineVariant: line};
  // Without `animation`, Paper follows the system's reduced-motion setting.
  return {dark: isDark, colors};
}

export function Themed({textZoom = 1, children}) {
  const isDark = useColorScheme() === 'dark';
  const {width, fontScale} = useWindowDimensions();
  const isNarrow = width < 340;
  const theme = useMemo(
    () => buildTheme({isDark, isNarrow, fontScale, textZoom}),
    [isDark, isNarrow, fontScale, textZoom],
  );
  const paperTheme = useMemo(() => paperThemeOf(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme} settings={paperSettings}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <View style={[styles.fill, {backgroundColor: theme.colors.background}]}>{children}</View>
      </PaperProvider>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
