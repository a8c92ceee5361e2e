import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';

// `accent` is for rings only: white on it is 2.6:1, so text and buttons take the darker `primary`.
const light = {
  background: '#f4f8f8',
  surface: '#ffffff',
  text: '#14282a',
  muted: '#526567',
  primary: '#0f7b7b',
  onPrimary: '#ffffff',
  accent: '#1db3b3',
  tint: '#dcf6f6',
  onTint: '#0a5f5f',
  quiet: '#edf1f1',
  line: '#d5e0e0',
  outline: '#7d9193',
  ledge: '#a9dcdc',
  ledgeShine: '#cdeeee',
  tabBar: '#0f7b7b',
  onTabBar: '#ffffff',
  tabPill: '#c9ffff',
  onTabPill: '#0a5f5f',
  soon: '#8a4b00',
  soonFill: '#fff0d9',
  soonRing: '#f58a00',
  danger: '#b3261e',
  onDanger: '#ffffff',
  dangerFill: '#fde4e2',
  dangerRing: '#d8423a',
  toast: '#14282a',
  onToast: '#ffffff',
  shadow: '#14282a14',
};

const dark = {
  background: '#0e1717',
  surface: '#1a2728',
  text: '#e7f1f1',
  muted: '#a2b6b7',
  primary: '#5ed4d4',
  onPrimary: '#052b2b',
  accent: '#1db3b3',
  tint: '#173e3f',
  onTint: '#9cebeb',
  quiet: '#283738',
  line: '#344647',
  outline: '#71878a',
  ledge: '#235555',
  ledgeShine: '#347272',
  tabBar: '#123536',
  onTabBar: '#d9f3f3',
  tabPill: '#5ed4d4',
  onTabPill: '#052b2b',
  soon: '#ffc470',
  soonFill: '#3f2e12',
  soonRing: '#f59a23',
  danger: '#ffa39b',
  onDanger: '#400906',
  dangerFill: '#46201d',
  dangerRing: '#f0635a',
  toast: '#e7f1f1',
  onToast: '#14282a',
  shadow: '#00000040',
};

const inBoth = {add: '#ffa726', onAdd: '#14282a', scrim: '#06101099', camera: '#060d0d', onCamera: '#ffffff'};

export const fonts = {regular: 'Nunito-Medium', bold: 'Nunito-Bold', heavy: 'Nunito-ExtraBold'};

// Font, size and line height.
const typeScale = {
  display: [fonts.heavy, 28, 36],
  title: [fonts.heavy, 20, 27],
  heading: [fonts.heavy, 17, 23],
  strong: [fonts.bold, 15, 21],
  body: [fonts.regular, 16, 22],
  label: [fonts.bold, 14, 19],
  small: [fonts.regular, 13, 18],
  fitted: [fonts.bold, 13, 18],
  badge: [fonts.bold, 11, 15],
};

// Large type is already easy to read, so it grows less than the rest. So does text `fitted` to a tab or a day.
export const maxTextScales = {display: 1.4, title: 1.7, fitted: 1.6};

export const touchSize = 44;

// `fontScale` is the system's own text scaling, and `textZoom` is scaling that the app has to apply itself.
export function buildTheme({isDark, isNarrow, fontScale, textZoom}) {
  const colors = {...(isDark ? dark : light), ...inBoth};
  const type = Object.entries(typeScale).map(([kind, [fontFamily, size, line]]) => {
    const zoom = Math.min(textZoom, maxTextScales[kind] ?? textZoom);
    return [kind, {fontFamily, fontSize: size * zoom, lineHeight: line * zoom}];
  });
  // On the narrowest phones, seven days need all but 12 points to stay a thumb wide each.
  const gutter = isNarrow ? 6 : 16;
  return {
    isDark,
    colors,
    gutter,
    isNarrow,
    isLargeText: fontScale * textZoom > 1.3,
    textScale: fontScale * textZoom,
    type: Object.fromEntries(type),
    standings: {
      fine: {tone: 'primary', ring: colors.accent},
      soon: {tone: 'soon', ring: colors.soonRing},
      expired: {tone: 'danger', ring: colors.dangerRing},
    },
    column: {width: '100%', maxWidth: 640, alignSelf: 'center', paddingHorizontal: gutter},
    tile: {backgroundColor: colors.surface, borderRadius: 18, boxShadow: `0 2px 8px ${colors.shadow}`},
  };
}

export const ThemeContext = createContext(null);

export const useTheme = () => useContext(ThemeContext);

// Gives a hook whose style sheet is built once per theme.
export function themedStyles(build) {
  const sheets = new WeakMap();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme)) {
      sheets.set(theme, StyleSheet.create(build(theme)));
    }
    return sheets.get(theme);
  };
}
