import {setZone} from '../../../test/fakes/Zone';
import {createFormats} from '../Region';

const american = () => createFormats({locale: 'en-US', uses24HourClock: false});

test.each([
  ['Pacific/Kiritimati', 'Mar 1, 2027'],
  ['Pacific/Pago_Pago', 'Feb 28, 2027'],
])('in %s a day or time never shifts, and an instant falls on %s', (zone, localDay) => {
  setZone(zone);
  const {date, month, time, dateOfInstant} = american();
  expect([date('2027-03-01'), month('2027-03')]).toEqual(['Mar 1, 2027', 'March 2027']);
  expect(time('00:05')).toMatch(/^12:05\sAM$/);
  expect(dateOfInstant('2027-03-01T05:00:00Z')).toBe(localDay);
});

test.each([
  ['de-DE', '1. März 2027'],
  ['ja-JP', '2027年3月1日'],
  ['th-TH', '1 มี.ค. 2027'],
])('%s writes %s, in the calendar printed on boxes', (locale, text) => {
  const {date, time} = createFormats({locale, uses24HourClock: true});
  expect([date('2027-03-01'), time('00:05')]).toEqual([text, '00:05']);
});

test('the year is left out only when it is this one', () => {
  const dates = ['2027-12-31', '2028-01-01'].map((day) => american().nearDate(day, '2027-01-10'));
  expect(dates).toEqual(['Dec 31', 'Jan 1, 2028']);
});
