import {discardDate, isDaily, isPastDate, openPairsOf, usablePair, withStatus} from './Countdown';
import {daysBetween, earlierDay} from './Days';
import {removeById} from './Lists';
import {makeMove, onOpenPair, onProduct} from './Moves';
import {
  boxesPerPair,
  hasOpenBox,
  isBoxExpired,
  lensesHeld,
  nextPairDraw,
  noDraw,
  sealedPairDraw,
  singleLensDraw,
} from './Stock';

export const newPair = (product, openedAt, {today, newId}) =>
  withStatus(
    {id: newId(), productId: product.id, openedAt, discardBy: discardDate(product, openedAt), discardedAt: null},
    today,
  );

export const expiredBoxWarnings = (product, day) =>
  isBoxExpired(product, day) ? [{kind: 'expiredBox', day: product.boxExpiry}] : [];

export const expiredPairIds = (pairs, productId, today) =>
  openPairsOf(pairs, productId)
    .filter((pair) => isPastDate(pair, today))
    .map((pair) => pair.id);

export const isShortOfBoxes = (product, took) => took.boxes > 0 && took.boxes < boxesPerPair(product);

const draws = {sealedBox: sealedPairDraw, nextInStock: nextPairDraw, alreadyOpen: () => noDraw};

// `source` is a key of `draws`. `replacing` is the id of a pair to discard in the same move.
export const openPair = onProduct((data, {product, source, openedAt, replacing, confirmed}, context) => {
  const {today} = context;
  const day = openedAt ?? today;
  if (day > today) {
    return {refused: 'futureDay'};
  }
  const needsBox = source === 'sealedBox' || (source === 'nextInStock' && !hasOpenBox(product));
  if (needsBox && product.sealedBoxes === 0) {
    return {refused: 'noSealedBoxes'};
  }

  const inUse = !isDaily(product) && usablePair(removeById(openPairsOf(data.pairs, product.id), replacing), today);
  const warnings = [
    ...(inUse ? [{kind: 'secondPair', daysLeft: daysBetween(today, inUse.discardBy)}] : []),
    ...(source === 'alreadyOpen' ? [] : expiredBoxWarnings(product, day)),
    ...(source === 'sealedBox' && hasOpenBox(product) ? [{kind: 'boxOpen', lenses: product.looseLenses}] : []),
  ];
  if (warnings.length > 0 && !confirmed) {
    return {warnings};
  }

  const took = draws[source](product);
  const pair = newPair(product, day, context);
  return {
    ...makeMove(data, {productId: product.id, took, pair, discarded: replacing ? [replacing] : []}, context),
    shortOfBoxes: isShortOfBoxes(product, took),
  };
});

export const replacePair = onOpenPair((data, {pair, productId, confirmed}, context) =>
  openPair(data, {productId, source: 'nextInStock', replacing: pair.id, confirmed}, context),
);

export const discardPair = onOpenPair((data, {pair, productId}, context) =>
  makeMove(data, {productId, discarded: [pair.id]}, context),
);

export const discardExpired = onProduct((data, {productId}, context) => {
  const discarded = expiredPairIds(data.pairs, productId, context.today);
  return discarded.length > 0 ? makeMove(data, {productId, discarded}, context) : {refused: 'gone'};
});

// The other lens is no younger, so the pair keeps its date unless the new lens's box expires first.
export const replaceLens = onOpenPair((data, {pair, product, confirmed}, context) => {
  if (lensesHeld(product) === 0) {
    return {refused: 'noLenses'};
  }
  const warnings = expiredBoxWarnings(product, context.today);
  if (warnings.length > 0 && !confirmed) {
    return {warnings};
  }
  const dates = ['discardBy', 'ownExpiry'].filter(
    (key) => pair[key] !== undefined && earlierDay(pair[key], product.boxExpiry) !== pair[key],
  );
  const datesAs = (dayOf) => Object.fromEntries(dates.map((key) => [key, dayOf(key)]));
  const shortened =
    dates.length > 0 ? {id: pair.id, from: datesAs((key) => pair[key]), to: datesAs(() => product.boxExpiry)} : null;
  return makeMove(data, {productId: product.id, took: singleLensDraw(product), shortened}, context);
});
