import {isDaily, lifeDays} from './Countdown';
import {addDays, daysBetween} from './Days';
import {sumOf} from './Lists';
import {batchesOf} from './Restock';
import {isBoxExpired, lensesHeld, pairsLeft} from './Stock';

const enoughDays = 14;
const farthestDays = 3650;

// The average gap between recent openings. It stretches while the product sits unused.
function daysPerPair(product, openings, today) {
  const [fewest, most] = isDaily(product) ? [3, 30] : [2, 6];
  const recent = openings.slice(-most);
  if (new Set(recent).size < fewest || daysBetween(openings[0], today) < enoughDays) {
    return null;
  }
  const betweenOpenings = daysBetween(recent[0], recent[recent.length - 1]);
  if (!isDaily(product) && betweenOpenings < enoughDays) {
    return null;
  }
  return Math.max(betweenOpenings / (recent.length - 1), daysBetween(recent[0], today) / recent.length);
}

// `openedBy(day)` is how many more pairs will have been opened by that day.
function pairsExpiringUnused(product, openedBy) {
  const batches = batchesOf(product);
  let laterBoxes = sumOf(batches, ({boxes}) => boxes);
  return batches.reduce((most, {day, boxes}) => {
    laterBoxes -= boxes;
    const pairsDue = Math.floor((lensesHeld(product) - laterBoxes * product.lensesPerBox) / 2);
    return day === null ? most : Math.max(most, pairsDue - openedBy(day));
  }, 0);
}

// `pairs` are the product's own. Without enough history there is no run-out day, and waste is
// judged as if each pair were opened the day the one before it ends.
export function forecastOf(product, pairs, today) {
  const openings = pairs.map((pair) => pair.openedAt).sort();
  const ownPace = daysPerPair(product, openings, today);
  const pace = ownPace ?? Math.max(1, lifeDays(product));
  const untilNext = openings.length > 0 ? Math.max(0, pace - daysBetween(openings[openings.length - 1], today)) : 0;
  const untilEmpty = Math.round(untilNext + pairsLeft(product) * pace);
  const openedBy = (day) => Math.max(0, Math.floor((daysBetween(today, day) - untilNext) / pace) + 1);
  return {
    pairsLeft: pairsLeft(product),
    runsOutOn: ownPace && pairsLeft(product) > 0 && untilEmpty <= farthestDays ? addDays(today, untilEmpty) : null,
    expiringUnused: isBoxExpired(product, today) ? 0 : pairsExpiringUnused(product, openedBy),
  };
}
