import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../controls/Icon';
import {Text} from '../controls/Text';
import {TileHead} from '../controls/TileHead';
import {WearDays} from '../controls/WearDays';
import {Wrap} from '../controls/Wrap';
import {addDays, dayRange, daysBetween} from '../rules/Days';
import {useDates} from '../state/Hooks';
import {wording} from '../Wording';

const words = wording.detail;
const icons = {opened: 'package-variant', worn: 'eye-outline', discarded: 'trash-can-outline'};

export function TimelineHead({productId, days, empty}) {
  const navigation = useNavigation();
  return (
    <>
      <TileHead
        title={words.timeline}
        icon="calendar-month-outline"
        action={wording.calendar.open}
        onPress={() => navigation.navigate('Calendar', {productId})}
      />
      <WearDays weeks={[dayRange(addDays(days.today, -6), 7)]} {...days} />
      {empty && (
        <Text kind="small" tone="muted" style={styles.empty}>
          {words.emptyTimeline}
        </Text>
      )}
    </>
  );
}

export function TimelineRow({row: {kind, day, fresh, pastDate}}) {
  const {today, formats} = useDates();
  const when = [wording.today, wording.yesterday][daysBetween(day, today)] ?? formats.nearDate(day, today);
  return (
    <View accessible testID="timeline-row" style={styles.row}>
      <Icon name={icons[kind]} size={20} tone={pastDate ? 'danger' : 'primary'} />
      <Wrap style={styles.texts}>
        <Text tone={pastDate ? 'danger' : 'text'}>{words.events[pastDate ? 'pastDate' : fresh ? 'fresh' : kind]}</Text>
        <Text kind="small" tone="muted">
          {when}
        </Text>
      </Wrap>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {marginTop: 8},
  row: {flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 7},
  texts: {flex: 1, justifyContent: 'space-between'},
});
