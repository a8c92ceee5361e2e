import {FlashList} from '@shopify/flash-list';
import {useCallback, useMemo} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {themedStyles} from '../Theme';
import {Heading} from './Heading';
import {toastRoom} from './Toast';

export const unanchored = {disabled: true};

const keyOf = (item) => item.key;
const typeOf = (item) => item.type;

function itemsOf(sections) {
  return sections
    .filter(({rows, head}) => rows.length > 0 || head)
    .flatMap(({key, title, head, rows, Row, foot}) => [
      {type: `top/${key}`, key: `top/${key}`, part: 'top', content: head ?? <Heading>{title}</Heading>},
      ...rows.map((row) => ({type: key, key: `${key}/${row.key}`, part: 'row', Row, row})),
      {type: `end/${key}`, key: `end/${key}`, part: 'end', content: foot},
    ]);
}

// A scrolling page of tiles whose rows are virtualized, so that a tile may hold thousands.
// A section is {key, title or head, rows, Row, foot}, and each row has a `key`.
export function TileList({header, sections}) {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  const items = useMemo(() => itemsOf(sections), [sections]);
  const renderItem = useCallback(
    ({item: {part, content, Row, row}}) => (
      <View style={styles.column}>
        <View style={[styles.slice, styles[part]]}>{Row ? <Row row={row} /> : content}</View>
      </View>
    ),
    [styles],
  );
  return (
    <FlashList
      tabIndex={0}
      data={items}
      renderItem={renderItem}
      keyExtractor={keyOf}
      getItemType={typeOf}
      maintainVisibleContentPosition={unanchored}
      ListHeaderComponent={header && <View style={[styles.column, styles.header]}>{header}</View>}
      contentContainerStyle={{paddingBottom: bottom + toastRoom}}
    />
  );
}

const useStyles = themedStyles(({column, tile: {backgroundColor, borderRadius}}) => ({
  column,
  header: {gap: 12, paddingTop: 4, paddingBottom: 12},
  slice: {backgroundColor, paddingHorizontal: 16},
  top: {borderTopLeftRadius: borderRadius, borderTopRightRadius: borderRadius, paddingTop: 16, paddingBottom: 4},
  end: {
    borderBottomLeftRadius: borderRadius,
    borderBottomRightRadius: borderRadius,
    minHeight: borderRadius,
    paddingBottom: 16,
    marginBottom: 12,
  },
}));
