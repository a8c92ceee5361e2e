import {dayOf} from '../rules/Days';

const patterns = {
  dayAndMonth: {month: 'short', day: 'numeric'},
  date: {year: 'numeric', month: 'short', day: 'numeric'},
  spokenDate: {weekday: 'long', year: 'numeric', month: 'long', day: 'numeric'},
  weekdayLetter: {weekday: 'narrow'},
  month: {year: 'numeric', month: 'long'},
  monthName: {month: 'long'},
  time12: {hour: 'numeric', minute: '2-digit', hourCycle: 'h12'},
  time24: {hour: '2-digit', minute: '2-digit', hourCycle: 'h23'},
};

// Writes days, months and times as the device's region does. A day has no zone, so all of it runs in UTC.
export function createFormats(region) {
  const formatters = {};
  const write = (pattern, iso) => {
    formatters[pattern] ??= new Intl.DateTimeFormat(region.locale, {
      ...patterns[pattern],
      calendar: 'gregory',
      timeZone: 'UTC',
    });
    return formatters[pattern].format(new Date(iso));
  };
  return {
    region,
    date: (day) => write('date', day),
    // Leaves out the year when it is today's.
    nearDate: (day, today) => write(day.slice(0, 4) === today.slice(0, 4) ? 'dayAndMonth' : 'date', day),
    dateOfInstant: (instant) => write('date', dayOf(new Date(instant))),
    spokenDate: (day) => write('spokenDate', day),
    weekdayLetter: (day) => write('weekdayLetter', day),
    month: (month) => write('month', `${month}-01`),
    monthName: (month) => write('monthName', `${month}-01`),
    time: (time) => write(region.uses24HourClock ? 'time24' : 'time12', `2000-01-01T${time}:00Z`),
  };
}
