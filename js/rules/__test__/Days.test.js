import {setZone} from '../../../test/fakes/Zone';
import {addDays, addMonths, dayOf, daysBetween, instantOf, isDay, msUntilTomorrow, weeksOf} from '../Days';

describe.each(['UTC', 'America/Santiago', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'])('in %s', (zone) => {
  beforeEach(() => setZone(zone));

  test.each([
    ['2026-09-05', 1, '2026-09-06'],
    ['2026-09-06', 1, '2026-09-07'],
    ['2028-02-28', 1, '2028-02-29'],
    ['2028-02-29', 365, '2029-02-28'],
    ['2027-01-01', -1, '2026-12-31'],
  ])('%s plus %i days is %s', (from, count, to) => {
    expect([addDays(from, count), daysBetween(from, to)]).toEqual([to, count]);
  });

  test('months step across the year, and weeks start on the first weekday', () => {
    expect([addMonths('2027-01', -1), addMonths('2027-01', 1)]).toEqual(['2026-12', '2027-02']);
    const shapeOf = (weeks) => `${weeks.length} weeks from column ${weeks[0].indexOf('2027-02-01')}`;
    const grids = [0, 1, 6].map((firstWeekday) => weeksOf('2027-02', firstWeekday));
    expect(grids.map(shapeOf)).toEqual(['5 weeks from column 1', '4 weeks from column 0', '5 weeks from column 2']);
    expect(grids.map((weeks) => weeks.flat().filter(Boolean).length)).toEqual([28, 28, 28]);
  });
});

test.each([
  ['America/New_York', '2027-01-11T04:30Z', '2027-01-10', 0.5],
  ['Asia/Tokyo', '2027-01-10T15:00Z', '2027-01-11', 24],
  ['America/Santiago', '2026-09-05T04:30Z', '2026-09-05', 23.5],
  ['America/Santiago', '2026-09-06T04:00Z', '2026-09-06', 23],
  ['America/Santiago', '2026-04-05T02:30Z', '2026-04-04', 1.5],
])('in %s, %s falls on %s with %d hours to go', (zone, instant, day, hours) => {
  setZone(zone);
  expect([dayOf(Date.parse(instant)), msUntilTomorrow(Date.parse(instant))]).toEqual([day, hours * 3_600_000]);
});

test.each([
  ['09:00', '2026-09-06T12:00Z'],
  ['00:30', '2026-09-06T04:30Z'],
])('%s on the day that Santiago skips midnight is %s', (time, instant) => {
  setZone('America/Santiago');
  expect(instantOf('2026-09-06', time)).toBe(Date.parse(instant));
});

test('only real days are days', () => {
  const texts = [
    '2028-02-29',
    '2027-02-29',
    '2100-02-29',
    '2027-04-31',
    '2027-1-5',
    '2027-01-10T00:00',
    20270110,
    null,
  ];
  expect(texts.filter(isDay)).toEqual(['2028-02-29']);
});
