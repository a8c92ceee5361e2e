import {limits} from '../tables/Limits';
import {isOpen} from './Countdown';
import {groupBy, removeById, replaceById, sortBy, sumOf} from './Lists';
import {onProduct} from './Moves';
import {boxesHeld} from './Stock';

// `boxExpiry` is the earliest date among a product's boxes. While dates differ, `mixedExpiry` holds the `later`
// batches, as {day, boxes}, and how many `boxes` were held when the wearer last gave a date.

const rankOf = (day) => day ?? 'undated';

// What is left of each batch, earliest first, if the wearer uses the oldest boxes first.
export function batchesOf(product) {
  let unplaced = boxesHeld(product);
  const later = [...(product.mixedExpiry?.later ?? [])].reverse().map(({day, boxes}) => {
    const left = Math.min(boxes, unplaced);
    unplaced -= left;
    return {day, boxes: left};
  });
  return [{day: product.boxExpiry, boxes: unplaced}, ...later.reverse()];
}

export function withEarliestExpiry(product, boxExpiry, batches = product.mixedExpiry?.later ?? []) {
  const later = batches.filter(({day}) => rankOf(day) > rankOf(boxExpiry));
  return {...product, boxExpiry, mixedExpiry: later.length > 0 ? {later, boxes: boxesHeld(product)} : null};
}

// The app cannot know which box was used up, so it asks.
export const needsNextExpiry = (product) => boxesHeld(product) > 0 && boxesHeld(product) < product.mixedExpiry?.boxes;

// More boxes do not answer that question, so it stays open.
export const stillAsking = (before, after) =>
  needsNextExpiry(before) && after.mixedExpiry
    ? {...after, mixedExpiry: {...after.mixedExpiry, boxes: boxesHeld(after) + 1}}
    : after;

// Open pairs came from the old boxes, so they keep that date as their own.
function redate({products, pairs}, before, after, now) {
  const changes = {products: replaceById(products, {...after, updatedAt: now})};
  const needsOwn = (pair) => pair.productId === before.id && isOpen(pair) && pair.ownExpiry === undefined;
  if (after.boxExpiry !== before.boxExpiry) {
    changes.pairs = pairs.map((pair) => (needsOwn(pair) ? {...pair, ownExpiry: before.boxExpiry} : pair));
  }
  return changes;
}

export const restock = onProduct((data, {product, boxes, boxExpiry, scanId}, {now}) => {
  const sealedBoxes = product.sealedBoxes + boxes;
  if (sealedBoxes > limits.sealedBoxes.max) {
    return {refused: 'tooManyBoxes'};
  }
  const all = [...(boxesHeld(product) > 0 ? batchesOf(product) : []), {day: boxExpiry, boxes}];
  const batches = sortBy(
    [...groupBy(all, ({day}) => day)].map(([day, same]) => ({day, boxes: sumOf(same, (batch) => batch.boxes)})),
    ({day}) => rankOf(day),
  );
  const dated = withEarliestExpiry({...product, sealedBoxes, putAway: false}, batches[0].day, batches);
  const restocked = dated.boxExpiry === boxExpiry ? dated : stillAsking(product, dated);
  return {changes: {...redate(data, product, restocked, now), ...(scanId && {scans: removeById(data.scans, scanId)})}};
});

export const setNextExpiry = onProduct((data, {product, boxExpiry}, {now}) => ({
  changes: redate(data, product, withEarliestExpiry(product, boxExpiry), now),
}));
