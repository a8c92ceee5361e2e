import {usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {ProgressBar} from 'react-native-paper';
import {Button} from '../controls/Button';
import {Columns} from '../controls/Columns';
import {Notice} from '../controls/Notice';
import {Text} from '../controls/Text';
import {Tile} from '../controls/Tile';
import {useActions} from '../state/Hooks';
import {wording} from '../Wording';

const words = wording.settings;
const progressSteps = 20;

export function BackupTile() {
  const {exportBackup, restoreBackup, notify} = useActions();
  const [job, setJob] = useState(null);
  const [share, setShare] = useState(0);
  const [error, setError] = useState(null);

  // Anything logged on another screen while a restore runs would be replaced by it.
  usePreventRemove(job === 'restore', () => notify(words.working.restore));

  const buttonOf = (name, action) => {
    async function run() {
      setError(null);
      setShare(0);
      setJob(name);
      const outcome = await action((done) => setShare(Math.floor(done * progressSteps) / progressSteps));
      setJob(null);
      setError(outcome.error);
    }
    return <Button kind="outlined" title={words[name]} disabled={job !== null} onPress={run} />;
  };

  return (
    <Tile title={words.backup}>
      <Text kind="small" tone="muted">
        {words.backupHint}
      </Text>
      <Columns>
        {buttonOf('export', exportBackup)}
        {buttonOf('restore', restoreBackup)}
      </Columns>
      {job && (
        <>
          <Text kind="label">{words.working[job]}</Text>
          <View style={styles.progress}>
            <ProgressBar aria-label={words.working[job]} animatedValue={share} />
          </View>
        </>
      )}
      {error && <Notice kind="danger" text={error} />}
    </Tile>
  );
}

const styles = StyleSheet.create({progress: {height: 4}});
