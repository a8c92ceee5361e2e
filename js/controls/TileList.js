import {FlashList} from '@shopify/flash-list';
import {memo, useMemo} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {shallow} from 'zustand/vanilla/shallow';
import {themedStyles} from '../Theme';
import {Heading} from './Heading';
import {toastRoom} from './Toast';

// Drawing less beyond the screen's edge makes every first paint and every change cheaper.
export const listSettings = {drawDistance: 120, maintainVisibleContentPosition: {disabled: true}};

// The list measures after each batch, and a screen holds about a dozen rows.
const firstDraw = {initialDrawBatchSize: 6};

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

const isSameSlice = (a, b) => a.part === b.part && a.content === b.content && a.Row === b.Row && shallow(a.row, b.row);

const Slice = memo(function TileSlice({part, content, Row, row}) {
  const styles = useStyles();
  return (
    <View style={styles.column}>
      <View style={[styles.slice, styles[part]]}>{Row ? <Row row={row} /> : content}</View>
    </View>
  );
}, isSameSlice);

const renderItem = ({item: {part, content, Row, row}}) => <Slice part={part} content={content} Row={Row} row={row} />;

// A scrolling page of tiles whose rows are virtualized, so that a tile may hold thousands.
// A section is {key, title or head, rows, Row, foot}, and each row has a `key`.
export function TileList({header, sections}) {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  const items = useMemo(() => itemsOf(sections), [sections]);
  return (
    <FlashList
      tabIndex={0}
      data={items}
      renderItem={renderItem}
      keyExtractor={keyOf}
      getItemType={typeOf}
      {...listSettings}
      overrideProps={firstDraw}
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
