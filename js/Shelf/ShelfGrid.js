import {useFrameSize} from '@react-navigation/elements';
import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {memo, useCallback, useEffect, useMemo, useRef} from 'react';
import {View} from 'react-native';
import {listSettings} from '../controls/TileList';
import {useActions} from '../state/Hooks';
import {themedStyles, useTheme} from '../Theme';
import {Ledge} from './Ledge';
import {ProductCard} from './ProductCard';
import {useSteadyOrder} from './SteadyOrder';

function columnsFor(width, textScale) {
  const cardWidth = (width < 600 ? 160 : 190) * Math.max(1, textScale * 0.85);
  return Math.max(1, Math.floor(width / cardWidth));
}

// Each list item is a whole ledge, with null where no card stands on it.
const ledgesOf = (cards, columns) =>
  Array.from({length: Math.ceil(cards.length / columns)}, (_, ledge) =>
    [...Array(columns).keys()].map((column) => cards[ledge * columns + column] ?? null),
  );

// `view` names the current filters. A new view starts at the top.
export const ShelfGrid = memo(function Grid({cards, view}) {
  const styles = useStyles();
  const {textScale} = useTheme();
  const navigation = useNavigation();
  const {wearToday} = useActions();
  const list = useRef();
  const columns = useFrameSize(({width}) => columnsFor(width, textScale));
  const [ordered, holdOrder] = useSteadyOrder(cards, view);
  const ledges = useMemo(() => ledgesOf(ordered, columns), [ordered, columns]);

  useEffect(() => {
    list.current.scrollToOffset({offset: 0, animated: false});
  }, [view]);

  const onOpen = useCallback((productId) => navigation.navigate('Product', {productId}), [navigation]);
  const onWear = useCallback(
    (productId) => {
      holdOrder();
      wearToday({productId});
    },
    [holdOrder, wearToday],
  );
  const renderLedge = useCallback(
    ({item}) => (
      <View style={styles.level}>
        <View style={styles.cards}>
          {item.map((card, column) => (
            <View key={column} style={styles.slot}>
              {card && <ProductCard card={card} onOpen={onOpen} onWear={onWear} />}
            </View>
          ))}
        </View>
        <Ledge />
      </View>
    ),
    [styles, onOpen, onWear],
  );

  return (
    <FlashList
      ref={list}
      testID="shelf"
      data={ledges}
      renderItem={renderLedge}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...listSettings}
      contentContainerStyle={styles.list}
    />
  );
});

const useStyles = themedStyles(({gutter}) => ({
  list: {paddingBottom: 88},
  level: {paddingTop: 8, paddingBottom: 8},
  cards: {flexDirection: 'row', gap: 12, paddingHorizontal: Math.max(gutter, 10)},
  slot: {flex: 1},
}));
