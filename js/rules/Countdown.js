import {cycles, lives} from '../tables/Cycles';
import {addDays, daysBetween, earlierDay} from './Days';
import {groupBy, sortBy} from './Lists';

export const lifeOf = ({cycle, replaceAfterDays = null}) =>
  Object.keys(lives).find((life) => lives[life].cycle === cycle && lives[life].replaceAfterDays === replaceAfterDays);

export const isDaily = (product) => product.cycle === 'daily';

export const lifeDays = (product) => product.replaceAfterDays ?? cycles[product.cycle].days;

export const soonDays = (product) => Math.min(cycles[product.cycle].soonDays, Math.ceil(lifeDays(product) / 6));

export const discardDate = (product, openedAt, boxExpiry = product.boxExpiry) =>
  earlierDay(addDays(openedAt, lifeDays(product)), boxExpiry);

export const isOpen = (pair) => pair.status !== 'discarded';

export const isPastDate = (pair, day) => day > pair.discardBy;

export const withStatus = (pair, today) => ({...pair, status: isPastDate(pair, today) ? 'expired' : 'active'});

const mostUrgentFirst = (pairs) => sortBy(pairs.filter(isOpen), (pair) => pair.discardBy);

export const openPairsOf = (pairs, productId) => mostUrgentFirst(pairs.filter((pair) => pair.productId === productId));

export const openPairsByProduct = (pairs) => groupBy(mostUrgentFirst(pairs), (pair) => pair.productId);

export const usablePair = (openPairs, today) => openPairs.find((pair) => !isPastDate(pair, today));

// Screens read this, not the stored status, so a failed write can never make an expired pair look safe.
export function countdownOf(product, pair, today) {
  const daysLeft = daysBetween(today, pair.discardBy);
  if (daysLeft < 0) {
    return {daysLeft, standing: 'expired', share: 1};
  }
  const wholeLife = Math.max(daysLeft, daysBetween(pair.openedAt, pair.discardBy));
  return {daysLeft, standing: daysLeft <= soonDays(product) ? 'soon' : 'fine', share: (daysLeft + 1) / (wholeLife + 1)};
}

// Works in both directions, because the clock can move back.
export function refreshStatuses({pairs}, _, {today}) {
  const isStale = (pair) => isOpen(pair) && isPastDate(pair, today) !== (pair.status === 'expired');
  return pairs.some(isStale)
    ? {changes: {pairs: pairs.map((pair) => (isStale(pair) ? withStatus(pair, today) : pair))}}
    : {};
}
