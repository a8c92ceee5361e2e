import {StyleSheet, View} from 'react-native';
import {Text} from './Text';

// Weeks of seven days under their weekday letters. It reaches to its tile's edges, to keep each day a thumb wide.
export function DayGrid({weeks, formats, renderDay}) {
  const letters = weeks.find((week) => week.every(Boolean)).map(formats.weekdayLetter);
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {letters.map((letter, index) => (
          <Text key={index} kind="fitted" tone="muted" centered style={styles.day}>
            {letter}
          </Text>
        ))}
      </View>
      {weeks.map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((day, column) => (
            <View key={column} style={styles.day}>
              {day && renderDay(day)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {alignSelf: 'center', width: '104%', minWidth: 308, gap: 2},
  week: {flexDirection: 'row'},
  day: {flex: 1},
});
