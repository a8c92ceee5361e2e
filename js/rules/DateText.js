import {dateFillers, monthNames} from '../tables/boxText/Months';
import {limits} from '../tables/Limits';
import {fold, tidy} from './boxText/Fold';
import {monthLength} from './Days';

const SEPARATORS = /[\s\-/.,'年月日号년월일]+/;
const YEAR_FIRST = /^\d+ ?[年년]/;
const YEAR_MISSING = /^\d\d? ?[月월]/;
const ORDERS = ['ymd', 'dmy', 'mdy', 'ym', 'my'];
// Layouts for digits without separators. A full year wins, so 202903 is March 2029 and nothing else.
const FULL_YEAR_LAYOUTS = ['yyyymmdd', 'ddmmyyyy', 'mmddyyyy', 'yyyymm', 'mmyyyy'];
const SHORT_YEAR_LAYOUTS = ['yymmdd', 'ddmmyy', 'mmddyy'];

const twoDigits = (number) => String(number).padStart(2, '0');
const smallNumber = (part) => (/^\d\d?$/.test(part) ? Number(part) : 0);
const namedMonth = (part) => monthNames.findIndex((names) => names.includes(part)) + 1;

function dateOf({y, m, d}) {
  const year = /^(\d\d){1,2}$/.test(y) ? Number(y.padStart(4, '20')) : 0;
  const month = smallNumber(m) || namedMonth(m);
  if (year < limits.year.min || year > limits.year.max || month < 1 || month > 12) {
    return null;
  }
  const yearMonth = `${year}-${twoDigits(month)}`;
  const lastDay = monthLength(yearMonth);
  const day = d ? smallNumber(d) : lastDay;
  return day >= 1 && day <= lastDay ? {day: `${yearMonth}-${twoDigits(day)}`, monthOnly: !d} : null;
}

// Each layout has one letter per piece, and a piece is either a whole part of the date or a single digit.
function readingsOf(pieces, layouts) {
  return layouts
    .filter((layout) => layout.length === pieces.length)
    .map((layout) => {
      const partOf = (unit) => pieces.filter((_, index) => layout[index] === unit).join('');
      return dateOf({y: partOf('y'), m: partOf('m'), d: partOf('d')});
    })
    .filter(Boolean);
}

function digitRunReadings(digits) {
  const readings = readingsOf([...digits], FULL_YEAR_LAYOUTS);
  return readings.length > 0 ? readings : readingsOf([...digits], SHORT_YEAR_LAYOUTS);
}

// Reads one typed or printed date as `{day, monthOnly}`, or says why it cannot as `{problem}`.
export function readDateText(text) {
  const folded = fold(tidy(text));
  const parts = folded
    .replace(/\d+/g, ' $& ')
    .split(SEPARATORS)
    .filter((part) => part && !dateFillers.includes(part));
  const readings =
    parts.length === 1
      ? digitRunReadings(parts[0])
      : readingsOf(parts, YEAR_FIRST.test(folded) ? ['ymd', 'ym'] : ORDERS);
  if (readings.length === 0 || YEAR_MISSING.test(folded)) {
    return {problem: 'invalid'};
  }
  // "Mar 31" may be a day of this year, and reading it as 2031 would add years to a box's life.
  const yearMayBeDay = parts.length === 2 && parts.some(namedMonth) && parts.some((part) => Number(part) <= 31);
  const differ = readings.some(({day}) => day !== readings[0].day);
  return differ || yearMayBeDay ? {problem: 'ambiguous'} : readings[0];
}
