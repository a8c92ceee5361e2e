import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {Heading} from '../controls/Heading';
import {Icon} from '../controls/Icon';
import {Notice} from '../controls/Notice';
import {Row} from '../controls/Row';
import {Screen} from '../controls/Screen';
import {Text} from '../controls/Text';
import {Tile} from '../controls/Tile';
import {TileList} from '../controls/TileList';
import {useAppState, useDates} from '../state/Hooks';
import {selectBalance, selectLedger} from '../state/Selectors';
import {coinCosts} from '../tables/Coins';
import {wording} from '../Wording';
import {PacksTile} from './PacksTile';

const words = wording.store;

function LedgerRow({row: {reason, delta, createdAt}}) {
  const {formats} = useDates();
  const amount = (
    <Text kind="heading" tone={delta > 0 ? 'primary' : 'text'}>
      {words.delta(delta)}
    </Text>
  );
  return <Row title={words.reasons[reason]} detail={formats.dateOfInstant(createdAt)} trailing={amount} />;
}

function historyOf(ledger) {
  const rows = ledger.map((line) => ({...line, key: line.id})).reverse();
  const foot = rows.length === 0 && <Text tone="muted">{words.noHistory}</Text>;
  return [{key: 'history', head: <Heading>{words.history}</Heading>, rows, Row: LedgerRow, foot}];
}

// `neededFor` is what the wearer was short of coins for.
export function CoinStoreScreen({navigation, route}) {
  const neededFor = route.params?.neededFor;
  const balance = useAppState(selectBalance);
  const ledger = useAppState(selectLedger);
  const sections = useMemo(() => historyOf(ledger), [ledger]);
  const header = (
    <>
      {balance < coinCosts[neededFor] && <Notice kind="warning" text={words.needed[neededFor]} />}
      <Tile style={styles.balance}>
        <Icon name="circle-multiple" size={44} tone="soonRing" />
        <Text kind="small" tone="muted">
          {words.balance}
        </Text>
        <Text testID="balance" kind="display">
          {wording.coins(balance)}
        </Text>
        <Text kind="small" tone="muted" centered>
          {words.costs(coinCosts)}
        </Text>
      </Tile>
      <PacksTile />
      <Notice text={words.note} />
    </>
  );
  return (
    <Screen title={words.title} onBack={navigation.goBack}>
      <TileList header={header} sections={sections} />
    </Screen>
  );
}

const styles = StyleSheet.create({balance: {alignItems: 'center', gap: 2}});
