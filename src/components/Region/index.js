import {getCalendars, getLocales} from 'expo-localization';

export const region = {
  read() {
    const [{languageTag}] = getLocales();
    const [{uses24hourClock, firstWeekday}] = getCalendars();
    // The library counts weekdays from 1.
    return {locale: languageTag, uses24HourClock: uses24hourClock, firstWeekday: firstWeekday - 1};
  },
};
