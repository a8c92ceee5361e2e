import {useState} from 'react';
import {FAB} from 'react-native-paper';
import {IconButton} from '../controls/IconButton';
import {Screen} from '../controls/Screen';
import {singleTap} from '../controls/Touch';
import {useStateInFront} from '../state/Hooks';
import {themedStyles, useTheme} from '../Theme';
import {wording} from '../Wording';
import {Balance} from './Balance';
import {EmptyShelf} from './EmptyShelf';
import {FilledShelf} from './FilledShelf';

const words = wording.shelf;

export function ShelfScreen({navigation}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const filled = useStateInFront((state) => state.products.length > 0);
  const [searching, setSearching] = useState(false);

  const actions = (
    <>
      <Balance />
      {filled && (
        <IconButton
          icon={searching ? 'magnify-close' : 'magnify'}
          label={searching ? words.closeSearch : words.search}
          onPress={() => setSearching(!searching)}
        />
      )}
      <IconButton icon="cog-outline" label={wording.settings.title} onPress={() => navigation.navigate('Settings')} />
    </>
  );

  return (
    <Screen title={words.title} actions={actions}>
      {filled ? <FilledShelf searching={searching} /> : <EmptyShelf />}
      <FAB
        icon="plus"
        animated={false}
        accessibilityLabel={words.add}
        color={colors.onAdd}
        onPress={singleTap(() => navigation.navigate('AddChoice'))}
        style={styles.add}
      />
    </Screen>
  );
}

const useStyles = themedStyles(({colors}) => ({
  add: {position: 'absolute', right: 16, bottom: 16, borderRadius: 28, backgroundColor: colors.add},
}));
