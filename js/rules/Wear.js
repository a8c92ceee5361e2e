import {isDaily, isOpen, isPastDate, openPairsOf, usablePair} from './Countdown';
import {findById, sortBy} from './Lists';
import {makeMove, onOpenPair, onProduct, undoMove} from './Moves';
import {expiredBoxWarnings, expiredPairIds, isShortOfBoxes, newPair} from './Pairs';
import {canTakePair, nextPairDraw, noDraw} from './Stock';

const entriesOn = (wear, productId, day) =>
  wear.filter((entry) => entry.wornOn === day && entry.productId === productId);

function logOn(data, pair, day, context, rest) {
  const entry = {id: context.newId(), pairId: pair.id, productId: pair.productId, wornOn: day};
  return {...makeMove(data, {productId: pair.productId, entry, ...rest}, context), pastDate: isPastDate(pair, day)};
}

// The pair remembers its draw, so that removing a mistaken day puts the lenses back.
function logOnFreshDaily(data, {product, day, confirmed}, context) {
  const warnings = canTakePair(product) ? expiredBoxWarnings(product, day) : [{kind: 'noStock'}];
  if (warnings.length > 0 && !confirmed) {
    return {warnings};
  }
  const took = canTakePair(product) ? nextPairDraw(product) : noDraw;
  const pair = {...newPair(product, day, context), took};
  const rest =
    day === context.today
      ? {took, pair, discarded: expiredPairIds(data.pairs, product.id, day)}
      : {took, pair: {...pair, status: 'discarded', discardedAt: day}};
  return {...logOn(data, pair, day, context, rest), shortOfBoxes: isShortOfBoxes(product, took)};
}

// Today counts for any open pair, since a flight west can put today before the opening day.
export function pairWornOn(pairs, product, day, today) {
  const couldBeWorn = (pair) => {
    if (isDaily(product)) {
      return day === today ? isOpen(pair) && !isPastDate(pair, day) : pair.openedAt === day;
    }
    return isOpen(pair) ? pair.openedAt <= day || day === today : pair.openedAt <= day && day <= pair.discardedAt;
  };
  return sortBy(
    pairs.filter((pair) => pair.productId === product.id && couldBeWorn(pair)),
    (pair) => isPastDate(pair, day),
    (pair) => !isOpen(pair),
    (pair) => pair.discardBy,
  )[0];
}

// A daily can always take a fresh pair. Other lenses need a pair that was open that day.
export const canLogOn = (pairs, product, day, today) =>
  day <= today && (isDaily(product) || pairWornOn(pairs, product, day, today) !== undefined);

// "Log wear today" on a chosen pair, which may be expired.
export const wearPair = onOpenPair((data, {pair}, context) =>
  entriesOn(data.wear, pair.productId, context.today).some((entry) => entry.pairId === pair.id)
    ? {refused: 'alreadyLogged'}
    : logOn(data, pair, context.today, context),
);

// The one tap on a card, which never picks an expired pair.
export const wearToday = onProduct((data, {product, confirmed}, context) => {
  const {today} = context;
  if (entriesOn(data.wear, product.id, today).length > 0) {
    return {refused: 'alreadyLogged'};
  }
  const pair = usablePair(openPairsOf(data.pairs, product.id), today);
  if (pair) {
    return logOn(
      data,
      pair,
      today,
      context,
      isDaily(product) && {discarded: expiredPairIds(data.pairs, product.id, today)},
    );
  }
  return isDaily(product) && canTakePair(product)
    ? logOnFreshDaily(data, {product, day: today, confirmed}, context)
    : {refused: 'noUsablePair'};
});

// A day ticked in a calendar.
export const wearOnDay = onProduct((data, {product, day, confirmed}, context) => {
  if (day > context.today) {
    return {refused: 'futureDay'};
  }
  if (entriesOn(data.wear, product.id, day).length > 0) {
    return {refused: 'alreadyLogged'};
  }
  const pair = pairWornOn(data.pairs, product, day, context.today);
  if (pair) {
    return logOn(data, pair, day, context);
  }
  return isDaily(product) ? logOnFreshDaily(data, {product, day, confirmed}, context) : {refused: 'noPairThatDay'};
});

export const removeWear = onProduct((data, {productId, day}, context) => {
  const entries = entriesOn(data.wear, productId, day);
  if (entries.length === 0) {
    return {refused: 'gone'};
  }
  const moves = entries.map((entry) => {
    const pair = findById(data.pairs, entry.pairId);
    const openedForThisDay =
      pair?.took && pair.openedAt === day && !data.wear.some((other) => other !== entry && other.pairId === pair.id);
    return openedForThisDay ? {productId, entry, pair, took: pair.took} : {productId, entry};
  });
  const undoNext = (changes, move) => ({...changes, ...undoMove({...data, ...changes}, move, context).changes});
  return {changes: moves.reduce(undoNext, {}), restocked: moves.some((move) => move.took?.lenses > 0)};
});
