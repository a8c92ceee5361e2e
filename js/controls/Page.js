import {ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {themedStyles} from '../Theme';
import {toastRoom} from './Toast';

// A scrolling column of tiles, at a readable width.
export function Page({centered, children}) {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.page, centered && styles.centered, {paddingBottom: bottom + toastRoom}]}>
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles(({column}) => ({
  page: {...column, gap: 12, paddingTop: 4},
  centered: {flexGrow: 1, justifyContent: 'center', maxWidth: 400, paddingHorizontal: 24},
}));
