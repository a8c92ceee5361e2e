import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {CoinTag} from '../controls/CoinTag';
import {Touch} from '../controls/Touch';
import {useAppState} from '../state/Hooks';
import {selectBalance} from '../state/Selectors';
import {touchSize} from '../Theme';
import {wording} from '../Wording';

export function Balance() {
  const navigation = useNavigation();
  const balance = useAppState(selectBalance);
  return (
    <Touch
      label={wording.shelf.balance(balance)}
      onPress={() => navigation.navigate('CoinStore')}
      style={styles.target}>
      <CoinTag text={balance} />
    </Touch>
  );
}

const styles = StyleSheet.create({target: {minHeight: touchSize, justifyContent: 'center'}});
