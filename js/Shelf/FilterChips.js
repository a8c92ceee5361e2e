import {memo, useCallback} from 'react';
import {FlatList, View} from 'react-native';
import {shallow} from 'zustand/vanilla/shallow';
import {Button} from '../controls/Button';
import {Chip} from '../controls/Chip';
import {Lens} from '../controls/Lens';
import {isFiltered} from '../rules/Shelf';
import {themedStyles} from '../Theme';
import {wording} from '../Wording';

// `filter` names the filter, and `value` is the chip's member of it if that filter is a list.
const FilterChip = memo(function OneChip({filter, value, title, selected, onToggle}) {
  return (
    <Chip
      title={title}
      leading={filter === 'families' && <Lens size={18} colorFamily={value} />}
      selected={selected}
      onPress={() => onToggle(filter, value)}
    />
  );
});

const keyOf = ({filter, value}) => `${filter}/${value}`;

const haveSameChips = (a, b) =>
  a.onToggle === b.onToggle &&
  a.chips.length === b.chips.length &&
  a.chips.every((chip, index) => shallow(chip, b.chips[index]));

// Virtualized, because a large shelf can have a hundred brands.
const ChipRow = memo(function Chips({chips, onToggle}) {
  const styles = useStyles();
  const renderChip = useCallback(({item}) => <FilterChip {...item} onToggle={onToggle} />, [onToggle]);
  return (
    <FlatList
      horizontal
      data={chips}
      keyExtractor={keyOf}
      renderItem={renderChip}
      initialNumToRender={5}
      maxToRenderPerBatch={4}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    />
  );
}, haveSameChips);

export function FilterChips({chips: {filters, families, brands, anyPutAway}, onToggle, onClear}) {
  const styles = useStyles();
  const flag = (filter) => ({filter, title: wording.shelf[filter], selected: filters[filter]});
  const member = (filter, value, title) => ({filter, value, title, selected: filters[filter].includes(value)});
  const firstRow = [
    flag('openNow'),
    ...(anyPutAway ? [flag('putAway')] : []),
    ...families.map((family) => member('families', family, wording.families[family])),
  ];
  return (
    <View style={styles.filters}>
      <View style={styles.row}>
        <ChipRow chips={firstRow} onToggle={onToggle} />
      </View>
      <View style={styles.row}>
        <ChipRow chips={brands.map(({key, name}) => member('brands', key, name))} onToggle={onToggle} />
        {isFiltered(filters) && (
          <Button kind="plain" title={wording.shelf.clear} onPress={onClear} style={styles.clear} />
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({gutter}) => ({
  filters: {paddingBottom: 2},
  row: {flexDirection: 'row'},
  chips: {paddingHorizontal: gutter, gap: 8},
  clear: {paddingHorizontal: 16, paddingVertical: 0},
}));
