import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {themedStyles} from '../Theme';
import {wording} from '../Wording';
import {IconButton} from './IconButton';
import {Text} from './Text';

// A title bar, a body and an optional footer, clear of the system bars and the keyboard.
export function Screen({title, subtitle, onBack, actions, footer, children}) {
  const styles = useStyles();
  const {top, bottom, left, right} = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, {paddingTop: top, paddingLeft: left, paddingRight: right}]}>
      <View style={[styles.bar, !onBack && styles.tabBar]}>
        {onBack && <IconButton icon="arrow-left" label={wording.back} onPress={onBack} />}
        <View style={styles.fill}>
          <Text role="heading" kind={onBack ? 'title' : 'display'} numberOfLines={2}>
            {title}
          </Text>
          {subtitle && (
            <Text kind="small" tone="muted" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
      <View style={styles.fill}>{children}</View>
      {footer && (
        <View style={[styles.footer, {paddingBottom: bottom + 12}]}>
          <View style={styles.column}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({colors, column}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  bar: {minHeight: 64, padding: 6, flexDirection: 'row', alignItems: 'center', gap: 2},
  tabBar: {paddingLeft: 16},
  fill: {flex: 1},
  footer: {paddingTop: 12, backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.line},
  column: {...column, gap: 8},
}));
