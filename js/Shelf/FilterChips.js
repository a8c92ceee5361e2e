import {FlatList, View} from 'react-native';
import {Button} from '../controls/Button';
import {Chip} from '../controls/Chip';
import {Lens} from '../controls/Lens';
import {isFiltered} from '../rules/Shelf';
import {themedStyles} from '../Theme';
import {wording} from '../Wording';

const renderChip = ({item: {title, family, selected, onPress}}) => (
  <Chip
    title={title}
    leading={family && <Lens size={18} colorFamily={family} />}
    selected={selected}
    onPress={onPress}
  />
);

// Virtualized, because a large shelf can have a hundred brands.
function ChipRow({chips}) {
  const styles = useStyles();
  return (
    <FlatList
      horizontal
      data={chips}
      renderItem={renderChip}
      initialNumToRender={6}
      maxToRenderPerBatch={4}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    />
  );
}

export function FilterChips({chips: {filters, families, brands, anyPutAway}, onChange, onClear}) {
  const styles = useStyles();
  const flag = (key) => ({
    key,
    title: wording.shelf[key],
    selected: filters[key],
    onPress: () => onChange({[key]: !filters[key]}),
  });
  const member = (list, key) => {
    const selected = filters[list].includes(key);
    const toggled = () => (selected ? filters[list].filter((each) => each !== key) : [...filters[list], key]);
    return {key, selected, onPress: () => onChange({[list]: toggled()})};
  };

  return (
    <View style={styles.filters}>
      <View style={styles.row}>
        <ChipRow
          chips={[
            flag('openNow'),
            ...(anyPutAway ? [flag('putAway')] : []),
            ...families.map((family) => ({...member('families', family), title: wording.families[family], family})),
          ]}
        />
      </View>
      <View style={styles.row}>
        <ChipRow chips={brands.map(({key, name}) => ({...member('brands', key), title: name}))} />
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
