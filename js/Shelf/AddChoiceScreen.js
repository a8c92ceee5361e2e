import {CoinTag} from '../controls/CoinTag';
import {Icon} from '../controls/Icon';
import {Row} from '../controls/Row';
import {Sheet} from '../controls/Sheet';
import {Text} from '../controls/Text';
import {coinCosts} from '../tables/Coins';
import {wording} from '../Wording';
import {useScanRoute} from './ScanRoute';
import {UnsavedScans} from './UnsavedScans';

const words = wording.shelf;

export function AddChoiceScreen({navigation}) {
  const scanRoute = useScanRoute();
  return (
    <Sheet title={words.add} onClose={navigation.goBack}>
      <UnsavedScans onOpen={navigation.replace} />
      <Row
        leading={<Icon name="pencil-outline" size={28} tone="primary" />}
        title={words.manual}
        detail={words.manualHint}
        trailing={
          <Text kind="strong" tone="muted">
            {words.free}
          </Text>
        }
        onPress={() => navigation.replace('ProductForm')}
      />
      <Row
        leading={<Icon name="line-scan" size={28} tone="primary" />}
        title={words.scanBox}
        detail={words.scanHint}
        trailing={<CoinTag text={wording.coins(coinCosts.smart_parse)} />}
        onPress={() => navigation.replace(...scanRoute)}
      />
    </Sheet>
  );
}
