import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Heading} from '../controls/Heading';
import {IconButton} from '../controls/IconButton';
import {Text} from '../controls/Text';
import {Tile} from '../controls/Tile';
import {addMonths, monthOf, weeksOf} from '../rules/Days';
import {useDates} from '../state/Hooks';
import {wording} from '../Wording';

const words = wording.calendar;

// Pages through the months. `worn` has the days with wear as its keys, and `children` draws a month's weeks.
export function MonthTile({worn, onTurn, children}) {
  const {today, formats} = useDates();
  const [month, setMonth] = useState(monthOf(today));
  const weeks = weeksOf(month, formats.region.firstWeekday);
  // Wear logged while the clock was ahead must stay within reach, so that it can be removed.
  const hasLater = month < monthOf(today) || [...worn.keys()].some((day) => monthOf(day) > month);
  const turn = (by) => () => {
    setMonth((shown) => addMonths(shown, by));
    onTurn?.();
  };
  return (
    <Tile>
      <View style={styles.bar}>
        <IconButton repeatable icon="chevron-left" label={words.previous} onPress={turn(-1)} />
        <View style={styles.titles}>
          <Heading centered aria-live="polite">
            {formats.month(month)}
          </Heading>
          <Text kind="small" tone="muted" centered>
            {words.wornDays(weeks.flat().filter((day) => worn.has(day)).length)}
          </Text>
        </View>
        <IconButton repeatable icon="chevron-right" label={words.next} disabled={!hasLater} onPress={turn(1)} />
      </View>
      {children(weeks)}
    </Tile>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center', marginHorizontal: -8},
  titles: {flex: 1},
});
