import {isDaily, isPastDate, openPairsOf} from '../rules/Countdown';
import {useDates} from '../state/Hooks';
import {NoPairTile} from './NoPairTile';
import {PairTile} from './PairTile';
import {leadingStep} from './StockButton';

// Every pair not yet discarded. Usable ones come first, and a daily's expired pairs share one tile.
export function OpenPairs({product, pairs, wear}) {
  const {today} = useDates();
  const open = openPairsOf(pairs, product.id);
  const wornPairs = new Set(wear.filter((entry) => entry.wornOn === today).map((entry) => entry.pairId));
  if (open.length === 0) {
    return <NoPairTile product={product} step={leadingStep(product, pairs)} wornToday={wornPairs.size > 0} />;
  }

  const alone = (pair) => ({pair, count: 1});
  const usable = open.filter((pair) => !isPastDate(pair, today));
  const expired = open.filter((pair) => isPastDate(pair, today));
  const grouped = isDaily(product) && expired.length > 1;
  const tiles = [
    ...usable.map(alone),
    ...(grouped ? [{pair: expired[expired.length - 1], count: expired.length}] : expired.map(alone)),
  ];
  return tiles.map(({pair, count}, index) => (
    <PairTile
      key={pair.id}
      product={product}
      pair={pair}
      count={count}
      leading={index === 0}
      worn={wornPairs.has(pair.id)}
      needsFresh={usable.length === 0 && wornPairs.size === 0}
    />
  ));
}
