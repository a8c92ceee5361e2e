import {useDeferredValue, useMemo, useState} from 'react';
import {FAB} from 'react-native-paper';
import {Button} from '../controls/Button';
import {IconButton} from '../controls/IconButton';
import {Message} from '../controls/Message';
import {Page} from '../controls/Page';
import {Screen} from '../controls/Screen';
import {singleTap} from '../controls/Touch';
import {chipsFor, filterCards, isFiltered, noFilters} from '../rules/Shelf';
import {useStateInFront} from '../state/Hooks';
import {selectCards} from '../state/Selectors';
import {themedStyles, useTheme} from '../Theme';
import {wording} from '../Wording';
import {Balance} from './Balance';
import {EmptyShelf} from './EmptyShelf';
import {FilterChips} from './FilterChips';
import {SearchBar} from './SearchBar';
import {ShelfGrid} from './ShelfGrid';

const words = wording.shelf;

function NothingShown({filtered, onClear}) {
  return (
    <Page centered>
      {filtered ? (
        <Message icon="magnify" title={words.noMatch} hint={words.noMatchHint}>
          <Button kind="outlined" title={words.showAll} onPress={onClear} />
        </Message>
      ) : (
        <Message icon="archive-outline" title={words.allPutAway} hint={words.allPutAwayHint} />
      )}
    </Page>
  );
}

export function ShelfScreen({navigation}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const cards = useStateInFront(selectCards);
  const [chosen, setChosen] = useState(noFilters);
  const [searching, setSearching] = useState(false);
  const chips = useMemo(() => chipsFor(cards, chosen), [cards, chosen]);
  // A chip or a letter shows at once, and the grid follows.
  const filters = useDeferredValue(chips.filters);
  const shown = useMemo(() => filterCards(cards, filters), [cards, filters]);

  const change = (fields) => setChosen({...chips.filters, ...fields});
  const clear = () => setChosen(noFilters);

  function toggleSearch() {
    setSearching(!searching);
    change({query: ''});
  }

  const actions = (
    <>
      <Balance />
      {cards.length > 0 && (
        <IconButton
          icon={searching ? 'magnify-close' : 'magnify'}
          label={searching ? words.closeSearch : words.search}
          onPress={toggleSearch}
        />
      )}
      <IconButton icon="cog-outline" label={wording.settings.title} onPress={() => navigation.navigate('Settings')} />
    </>
  );

  return (
    <Screen title={words.title} actions={actions}>
      {cards.length === 0 ? (
        <EmptyShelf />
      ) : (
        <>
          {searching && <SearchBar query={chosen.query} onChange={(query) => change({query})} />}
          <FilterChips chips={chips} onChange={change} onClear={clear} />
          {shown.length > 0 ? (
            <ShelfGrid cards={shown} view={JSON.stringify(filters)} />
          ) : (
            <NothingShown filtered={isFiltered(filters)} onClear={clear} />
          )}
        </>
      )}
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
