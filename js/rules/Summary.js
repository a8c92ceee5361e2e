import {countdownOf, isDaily} from './Countdown';
import {daysBetween} from './Days';
import {sortBy, sumOf} from './Lists';
import {boxStanding, pairsLeft} from './Stock';

// A product's expired dailies make one row, which counts them.
function pairRows(product, openPairs, today) {
  const rows = openPairs.map((pair) => ({key: pair.id, product, pairs: 1, ...countdownOf(product, pair, today)}));
  const spent = isDaily(product) ? rows.filter((row) => row.standing === 'expired') : [];
  return spent.length > 1 ? [{...spent[0], pairs: spent.length}, ...rows.slice(spent.length)] : rows;
}

function boxRows(product, today) {
  const standing = boxStanding(product, today);
  return standing === 'fine'
    ? []
    : [{key: product.id, product, pairs: 0, standing, daysLeft: daysBetween(today, product.boxExpiry)}];
}

export function summaryOf(allCards, openByProduct, today) {
  const cards = allCards.filter((card) => !card.putAway);
  const rows = sortBy(
    cards.flatMap(({product}) => [
      ...pairRows(product, openByProduct.get(product.id) ?? [], today),
      ...boxRows(product, today),
    ]),
    (row) => row.daysLeft,
  );
  const productRows = (flag) => cards.filter((card) => card[flag]).map(({product}) => ({key: product.id, product}));
  return {
    sealedBoxes: sumOf(cards, (card) => card.product.sealedBoxes),
    activePairs: sumOf(rows, (row) => (row.standing === 'expired' ? 0 : row.pairs)),
    lists: {
      expired: rows.filter((row) => row.standing === 'expired'),
      soon: rows.filter((row) => row.standing === 'soon'),
      needsDate: productRows('needsDate'),
      lowStock: sortBy(productRows('lowStock'), (row) => pairsLeft(row.product)),
    },
  };
}
