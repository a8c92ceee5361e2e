import {isDaily} from './Countdown';
import {groupBy, sortBy} from './Lists';
import {canLogOn} from './Wear';

// The products worn on each day, each once.
export function productsByDay(products, wear) {
  const byId = new Map(products.map((product) => [product.id, product]));
  const days = groupBy(
    wear.filter((entry) => byId.has(entry.productId)),
    (entry) => entry.wornOn,
  );
  days.forEach((entries, day) =>
    days.set(
      day,
      entries.map((entry) => byId.get(entry.productId)).filter((product, at, all) => all.indexOf(product) === at),
    ),
  );
  return days;
}

// The products that can be ticked for a day: those in `first`, then those with a pair open, then dailies.
export function choicesOn({products, pairs}, {day, first, worn}, today) {
  const pairsOf = groupBy(pairs, (pair) => pair.productId);
  const among = (list, {id}) => list.some((product) => product.id === id);
  const offered = (product) =>
    !(product.putAway && isDaily(product)) && canLogOn(pairsOf.get(product.id) ?? [], product, day, today);
  return sortBy(
    products.filter((product) => among(first, product) || among(worn, product) || offered(product)),
    (product) => !among(first, product),
    isDaily,
    (product) => product.colorName.toLowerCase(),
  ).map((product) => ({key: product.id, product, day, worn: among(worn, product)}));
}
