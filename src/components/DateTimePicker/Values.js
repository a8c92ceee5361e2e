import moment from 'moment';

const formats = {date: 'YYYY-MM-DD', time: 'HH:mm'};

// A day is held at noon and a time on January 15, away from the hours that a clock change skips.
export function dateOf(mode, value) {
  const given = value ? moment(value, formats[mode], 'en') : moment();
  return given.set(mode === 'date' ? {hour: 12} : {month: 0, date: 15}).toDate();
}

export const lastInstantOf = (day) => moment(day, formats.date, 'en').endOf('day').toDate();

export const valueOf = (mode, date) => moment(date).locale('en').format(formats[mode]);
