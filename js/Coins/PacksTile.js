import {useCallback, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {Button} from '../controls/Button';
import {Icon} from '../controls/Icon';
import {Notice} from '../controls/Notice';
import {Row} from '../controls/Row';
import {Tile} from '../controls/Tile';
import {useActions, useAppState} from '../state/Hooks';
import {selectLedger} from '../state/Selectors';
import {wording} from '../Wording';

const words = wording.store;

export function PacksTile() {
  const {getPacks, buyPack} = useActions();
  const ledger = useAppState(selectLedger);
  // Undefined while loading, and null if the store did not answer.
  const [packs, setPacks] = useState();
  const [buying, setBuying] = useState(null);
  const [answer, setAnswer] = useState(null);

  const load = useCallback(() => {
    setPacks(undefined);
    getPacks().then(setPacks);
  }, [getPacks]);
  useEffect(load, [load]);

  // A purchase confirmed late makes the message about it untrue.
  useEffect(() => setAnswer(null), [ledger]);

  async function buy(packId) {
    setAnswer(null);
    setBuying(packId);
    setAnswer({packId, ...(await buyPack(packId))});
    setBuying(null);
  }

  return (
    <Tile title={words.packs}>
      {packs === undefined && <ActivityIndicator aria-label={wording.loading} style={styles.loading} />}
      {(packs === null || packs?.length === 0) && (
        <>
          <Notice kind="danger" text={words.outcomes.failed} />
          <Button kind="outlined" title={wording.tryAgain} onPress={load} />
        </>
      )}
      {packs?.length > 0 && (
        <View style={styles.packs}>
          {packs.map((pack) => (
            <View key={pack.id}>
              <Row
                leading={<Icon name="circle-multiple" tone="soonRing" />}
                title={pack.title}
                trailing={
                  <Button
                    title={pack.price}
                    label={words.buy(pack)}
                    busy={buying === pack.id}
                    disabled={buying !== null && buying !== pack.id}
                    onPress={() => buy(pack.id)}
                    style={styles.price}
                  />
                }
              />
              {answer?.packId === pack.id && words.outcomes[answer.status] && (
                <Notice kind={answer.status === 'pending' ? 'info' : 'danger'} text={words.outcomes[answer.status]} />
              )}
            </View>
          ))}
        </View>
      )}
    </Tile>
  );
}

const styles = StyleSheet.create({loading: {height: 176}, packs: {marginTop: -8}, price: {minWidth: 104}});
