import {limits} from '../tables/Limits';
import {openPairsByProduct, soonDays} from './Countdown';
import {addDays, dayOf, daysBetween, instantOf, laterDay} from './Days';
import {groupBy, sortBy} from './Lists';
import {caseDueOn} from './Settings';

function duesOf(product, pair) {
  const soonOn = laterDay(addDays(pair.discardBy, -soonDays(product)), pair.openedAt);
  const days = soonOn < pair.discardBy ? [soonOn, pair.discardBy] : [pair.discardBy];
  return days.map((day) => ({day, product, daysLeft: daysBetween(day, pair.discardBy)}));
}

// One reminder a day, nearest first: {day, at, lenses: [{product, daysLeft}], lensCase}.
export function planReminders({products, pairs, settings}, now) {
  if (!settings.notificationsOn) {
    return [];
  }
  const open = openPairsByProduct(pairs);
  const lensesByDay = groupBy(
    products.flatMap((product) => (open.get(product.id) ?? []).flatMap((pair) => duesOf(product, pair))),
    (due) => due.day,
  );
  const [today, caseDay] = [dayOf(now), caseDueOn(settings)];
  const isAhead = (day) => day > today || (day === today && instantOf(day, settings.reminderTime) > now);

  return [...new Set([...lensesByDay.keys(), ...(caseDay ? [caseDay] : [])])]
    .filter(isAhead)
    .sort()
    .slice(0, limits.reminders)
    .map((day) => ({
      day,
      at: instantOf(day, settings.reminderTime),
      lenses: sortBy(lensesByDay.get(day) ?? [], (due) => due.daysLeft),
      lensCase: day === caseDay,
    }));
}
