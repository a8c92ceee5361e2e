import {isOpen, withStatus} from './Countdown';
import {findById, removeById, replaceById} from './Lists';
import {returnStock, takeStock} from './Stock';

// A move is everything one action does to one product. It is applied, and undone, as a whole:
//   took       the draw from stock       pair       the pair it opens
//   entry      the wear it logs          discarded  the ids of the pairs it throws away
//   shortened  {id, from, to}, the date fields of a pair that it brings forward

function changeStock(products, {productId, took}, change, now) {
  return took?.lenses
    ? {products: replaceById(products, {...change(findById(products, productId), took), updatedAt: now})}
    : {};
}

export function makeMove({products, pairs, wear}, move, {today, now}) {
  const {pair, entry, discarded = [], shortened} = move;
  const changes = changeStock(products, move, takeStock, now);
  if (pair || shortened || discarded.length > 0) {
    changes.pairs = pairs
      .map((each) => {
        if (discarded.includes(each.id)) {
          return {...each, status: 'discarded', discardedAt: today};
        }
        return each.id === shortened?.id ? withStatus({...each, ...shortened.to}, today) : each;
      })
      .concat(pair ?? []);
  }
  if (entry) {
    changes.wear = wear.concat(entry);
  }
  return {changes, move};
}

// Works by id on the data as it is now, so whatever else has happened since stays.
export function undoMove({products, pairs, wear}, move, {today, now}) {
  const {pair, entry, discarded = [], shortened} = move;
  if (!findById(products, move.productId) || (pair && !findById(pairs, pair.id))) {
    return {refused: 'gone'};
  }
  const changes = changeStock(products, move, returnStock, now);
  if (pair || shortened || discarded.length > 0) {
    changes.pairs = removeById(pairs, pair?.id).map((each) => {
      if (discarded.includes(each.id)) {
        return withStatus({...each, discardedAt: null}, today);
      }
      const wasShortened =
        each.id === shortened?.id &&
        isOpen(each) &&
        Object.entries(shortened.to).every(([key, day]) => each[key] === day);
      return wasShortened ? withStatus({...each, ...shortened.from}, today) : each;
    });
  }
  if (pair || entry) {
    changes.wear = wear.filter((each) => each.id !== entry?.id && each.pairId !== pair?.id);
  }
  return {changes};
}

// Hands a rule the product that its input names, or refuses if that has been deleted meanwhile.
export const onProduct = (rule) => (data, input, context) => {
  const product = findById(data.products, input.productId);
  return product ? rule(data, {...input, product}, context) : {refused: 'gone'};
};

// The same for a pair that must still be open.
export const onOpenPair = (rule) => (data, input, context) => {
  const pair = findById(data.pairs, input.pairId);
  return pair && isOpen(pair)
    ? onProduct(rule)(data, {...input, pair, productId: pair.productId}, context)
    : {refused: 'gone'};
};
