import {isDaily, isPastDate} from './Countdown';
import {groupBy, sortBy} from './Lists';
import {pairWornOn} from './Wear';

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

// The products that can be ticked for a day: those in `first`, those with a good pair, dailies, then expired pairs.
export function choicesOn({products, pairs}, {day, first, worn}, today) {
  const pairsOf = groupBy(pairs, (pair) => pair.productId);
  const among = (list, {id}) => list.some((product) => product.id === id);
  const choices = products.flatMap((product) => {
    const pair = pairWornOn(pairsOf.get(product.id) ?? [], product, day, today);
    const loggable = day <= today && (pair !== undefined || (isDaily(product) && !product.putAway));
    const expired = pair !== undefined && isPastDate(pair, day);
    const choice = {key: product.id, product, day, worn: among(worn, product), expired};
    return loggable || choice.worn || among(first, product) ? [choice] : [];
  });
  return sortBy(
    choices,
    ({product}) => !among(first, product),
    ({expired}) => expired,
    ({product}) => isDaily(product),
    ({product}) => product.colorName.toLowerCase(),
  );
}
