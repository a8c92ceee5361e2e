import moment from 'moment';

// A day is 'YYYY-MM-DD' on the device's calendar, so days compare as text and never shift with the time zone.
// Arithmetic runs in UTC, where no day is 23 hours long, and without moment, which is too slow per record on Hermes.
const dayMs = 86_400_000;
const dayPattern = /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])$/;

export const dayOf = (instant) => moment(instant).locale('en').format('YYYY-MM-DD');

export const msUntilTomorrow = (instant) => moment(instant).add(1, 'day').startOf('day').diff(instant);

// A time that a clock change skips lands just after the gap.
export const instantOf = (day, time) => moment(`${day}T${time}`).valueOf();

export const addDays = (day, count) => new Date(Date.parse(day) + count * dayMs).toISOString().slice(0, 10);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / dayMs;

const weekdayOf = (day) => new Date(day).getUTCDay();

export const dayRange = (first, count) => Array.from({length: count}, (_, index) => addDays(first, index));

// A missing day sets no bound.
export const earlierDay = (a, b) => (!a || (b && b < a) ? b : a);

export const laterDay = (a, b) => (b > a ? b : a);

export const monthOf = (day) => day.slice(0, 7);

const lastDateOf = (month, ahead = 0) => new Date(Date.UTC(+month.slice(0, 4), +month.slice(5, 7) + ahead, 0));

export const addMonths = (month, count) => lastDateOf(month, count).toISOString().slice(0, 7);

export const monthLength = (month) => lastDateOf(month).getUTCDate();

export function isDay(value) {
  if (typeof value !== 'string' || !dayPattern.test(value)) {
    return false;
  }
  const date = +value.slice(8);
  return date <= 28 || date <= monthLength(value);
}

// The month as rows of seven, with null where a day belongs to another month.
export function weeksOf(month, firstWeekday) {
  const lead = (weekdayOf(`${month}-01`) - firstWeekday + 7) % 7;
  return Array.from({length: Math.ceil((lead + monthLength(month)) / 7)}, (_, week) =>
    dayRange(addDays(`${month}-01`, week * 7 - lead), 7).map((day) => (monthOf(day) === month ? day : null)),
  );
}
