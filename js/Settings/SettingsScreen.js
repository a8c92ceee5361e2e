import app from '../../app.json';
import {Button} from '../controls/Button';
import {Page} from '../controls/Page';
import {Screen} from '../controls/Screen';
import {Text} from '../controls/Text';
import {useActions} from '../state/Hooks';
import {wording} from '../Wording';
import {BackupTile} from './BackupTile';
import {RemindersTile} from './RemindersTile';

const words = wording.settings;

export function SettingsScreen({navigation}) {
  const {deleteAllData} = useActions();
  return (
    <Screen title={words.title} onBack={navigation.goBack}>
      <Page>
        <RemindersTile />
        <BackupTile />
        <Button kind="dangerOutlined" icon="trash-can-outline" title={words.deleteAll} onPress={deleteAllData} />
        <Text kind="small" tone="muted" centered>
          {wording.dotted(words.version(app.version), words.privacy)}
        </Text>
      </Page>
    </Screen>
  );
}
