import {aPair, aWear} from '../../../test/fakes/Records';
import {shelfWith} from '../../../test/fakes/Shelf';
import {timelineOf} from '../Timeline';
import {wearOnDay} from '../Wear';

const linesOf = ({pairs, wear}) =>
  timelineOf(pairs, wear).map(({day, kind, pastDate, fresh}) =>
    [day, kind, pastDate && 'late', fresh && 'fresh'].filter(Boolean).join(' '),
  );

test('runs newest first, also within the day that a pair is replaced', () => {
  const pairs = [aPair({openedAt: '2026-12-09', discardBy: '2027-01-08', discardedAt: '2027-01-10'}), aPair({id: 'b'})];
  const wear = [aWear({pairId: 'b'}), aWear({wornOn: '2027-01-08'}), aWear({wornOn: '2027-01-09'})];
  expect(linesOf({pairs, wear})).toEqual([
    '2027-01-10 worn',
    '2027-01-10 opened',
    '2027-01-10 discarded',
    '2027-01-09 worn late',
    '2027-01-08 worn',
    '2026-12-09 opened',
  ]);
});

test('a daily taken just to be worn is one line', () => {
  const shelf = shelfWith({cycle: 'daily'});
  ['2027-01-10', '2027-01-07'].forEach((day) => shelf.run(wearOnDay, {day}));
  expect(linesOf(shelf)).toEqual(['2027-01-10 worn fresh', '2027-01-07 worn fresh']);
});

test('wear still shows when its pair was lost to damage', () => {
  expect(linesOf({pairs: [], wear: [aWear()]})).toEqual(['2027-01-10 worn']);
});
