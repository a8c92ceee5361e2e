import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {themedStyles} from '../Theme';
import {wording} from '../Wording';
import {Heading} from './Heading';
import {IconButton} from './IconButton';
import {Touch} from './Touch';

// The body of a see-through route, so that Android's back button closes it like any screen.
export function Sheet({title, onClose, children}) {
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.scrim, {paddingTop: top + 24}]}>
      <Touch aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <View role="dialog" aria-modal aria-label={title} onAccessibilityEscape={onClose} style={styles.sheet}>
        <View style={styles.bar}>
          <Heading kind="title" style={styles.title}>
            {title}
          </Heading>
          <IconButton icon="close" label={wording.close} onPress={onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.body, {paddingBottom: bottom + 20}]}>
          {children}
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({colors}) => ({
  scrim: {flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.scrim},
  sheet: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
  },
  bar: {flexDirection: 'row', alignItems: 'center', paddingLeft: 20, padding: 8, paddingTop: 12},
  title: {flex: 1},
  body: {paddingHorizontal: 20, gap: 12},
}));
