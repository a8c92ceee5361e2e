import {getCalendars, getLocales} from 'expo-localization';
import {region} from '..';

jest.mock('expo-localization', () => ({getCalendars: jest.fn(), getLocales: jest.fn()}));

test.each([
  ['en-US', false, 1, 0],
  ['de-DE', true, 2, 1],
  ['ar-EG', false, 7, 6],
])('reads %s and counts weekdays from Sunday as 0', (locale, uses24HourClock, nativeWeekday, firstWeekday) => {
  getLocales.mockReturnValue([{languageTag: locale}, {languageTag: 'fr-FR'}]);
  getCalendars.mockReturnValue([{uses24hourClock: uses24HourClock, firstWeekday: nativeWeekday}]);
  expect(region.read()).toEqual({locale, uses24HourClock, firstWeekday});
});
