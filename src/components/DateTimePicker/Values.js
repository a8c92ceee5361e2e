import moment from 'moment';

const formats = {date: 'YYYY-MM-DD', time: 'HH:mm'};

// A day is held at noon and a time on January 15, away from the hours that a clock change skips.
export function dateOf(mode, value) {
  if (!value) {
    return new Date();
  }
  return moment(mode === 'date' ? `${value}T12:00` : `${moment().year()}-01-15T${value}`).toDate();
}

export const lastInstantOf = (day) => moment(day).endOf('day').toDate();

export const valueOf = (mode, date) => moment(date).locale('en').format(formats[mode]);
