import {useCallback, useDeferredValue, useMemo, useState} from 'react';
import {Button} from '../controls/Button';
import {Message} from '../controls/Message';
import {Page} from '../controls/Page';
import {chipsFor, filterCards, isFiltered, noFilters, toggleFilter} from '../rules/Shelf';
import {useStateInFront} from '../state/Hooks';
import {selectCards} from '../state/Selectors';
import {wording} from '../Wording';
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

// The search, the chips and the cards that they leave.
export function FilledShelf({searching}) {
  const cards = useStateInFront(selectCards);
  const [chosen, setChosen] = useState(noFilters);
  const chips = useMemo(() => chipsFor(cards, searching ? chosen : {...chosen, query: ''}), [cards, chosen, searching]);
  // A choice whose control is gone is forgotten, or it would hide cards when the control came back.
  if (JSON.stringify(chips.filters) !== JSON.stringify(chosen)) {
    setChosen(chips.filters);
  }
  // A chip or a letter shows at once, and the grid follows.
  const filters = useDeferredValue(chosen);
  const shown = useMemo(() => filterCards(cards, filters), [cards, filters]);
  const toggle = useCallback((filter, value) => setChosen((current) => toggleFilter(current, filter, value)), []);
  const clear = () => setChosen(noFilters);

  return (
    <>
      {searching && <SearchBar query={chosen.query} onChange={(query) => setChosen({...chosen, query})} />}
      <FilterChips chips={chips} onToggle={toggle} onClear={clear} />
      {shown.length > 0 ? (
        <ShelfGrid cards={shown} view={JSON.stringify(filters)} />
      ) : (
        <NothingShown filtered={isFiltered(filters)} onClear={clear} />
      )}
    </>
  );
}
