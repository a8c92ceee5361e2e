import {DayDisc} from './DayDisc';
import {DayGrid} from './DayGrid';

// Days that toggle one product's wear.
export function WearDays({weeks, today, formats, worn, canLog, onToggle}) {
  const renderDay = (day) => (
    <DayDisc
      day={day}
      label={formats.spokenDate(day)}
      checked={worn.has(day)}
      isToday={day === today}
      disabled={!worn.has(day) && !canLog(day)}
      onPress={() => onToggle(day)}
    />
  );
  return <DayGrid weeks={weeks} formats={formats} renderDay={renderDay} />;
}
