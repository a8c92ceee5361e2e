import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Divider} from 'react-native-paper';
import {Button} from '../controls/Button';
import {CaseRow} from '../controls/CaseRow';
import {Notice} from '../controls/Notice';
import {Row} from '../controls/Row';
import {Text} from '../controls/Text';
import {Tile} from '../controls/Tile';
import {Toggle} from '../controls/Toggle';
import {useActions, useAppState, useDates, useServices} from '../state/Hooks';
import {selectCaseDaysLeft, selectSettings} from '../state/Selectors';
import {useTheme} from '../Theme';
import {wording} from '../Wording';

const words = wording.settings;

export function RemindersTile() {
  const {changeSettings, replaceCase} = useActions();
  const {systemSettings} = useServices();
  const {formats, Picker} = useDates();
  const {isDark} = useTheme();
  const {notificationsOn, askedToNotify, reminderTime, caseReminderOn} = useAppState(selectSettings);
  const denied = useAppState((state) => state.notificationsAllowed === false);
  const caseDaysLeft = useAppState(selectCaseDaysLeft);
  const [picking, setPicking] = useState(false);

  const time = (
    <Text kind="heading" tone="primary">
      {formats.time(reminderTime)}
    </Text>
  );
  return (
    <Tile title={words.reminders} style={styles.tile}>
      <Toggle
        title={words.notifications}
        detail={words.notificationsHint}
        value={notificationsOn}
        onChange={(on) => changeSettings({notificationsOn: on})}
      />
      {notificationsOn && !askedToNotify && denied && (
        <Button kind="outlined" title={words.allow} onPress={() => changeSettings({notificationsOn})} />
      )}
      {notificationsOn && askedToNotify && denied && (
        <>
          <Notice kind="warning" text={words.denied} />
          <Button kind="plain" title={wording.openSettings} onPress={systemSettings.open} />
        </>
      )}
      <Divider />
      <Row title={words.time} trailing={time} aria-expanded={picking} onPress={() => setPicking(!picking)} />
      {picking && (
        <Picker
          mode="time"
          value={reminderTime}
          label={words.time}
          dark={isDark}
          region={formats.region}
          onChange={(picked) => changeSettings({reminderTime: picked})}
          onClose={() => setPicking(false)}
        />
      )}
      <Divider />
      <Toggle
        title={words.caseReminder}
        detail={words.caseHint}
        value={caseReminderOn}
        onChange={(on) => changeSettings({caseReminderOn: on})}
      />
      {caseDaysLeft !== null && <CaseRow daysLeft={caseDaysLeft} onReplace={replaceCase} />}
    </Tile>
  );
}

const styles = StyleSheet.create({tile: {gap: 8}});
