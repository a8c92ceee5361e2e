import {useNavigation} from '@react-navigation/native';
import {Button} from '../controls/Button';
import {isOpen} from '../rules/Countdown';
import {canTakePair, hasOpenBox} from '../rules/Stock';
import {useActions} from '../state/Hooks';
import {wording} from '../Wording';

// With no pair open, one stock action moves up to lead the screen. `pairs` are the product's own.
export function leadingStep(product, pairs) {
  if (pairs.some(isOpen)) {
    return null;
  }
  if (canTakePair(product)) {
    return hasOpenBox(product) ? 'openNext' : 'openNew';
  }
  // A product entered with no stock is most likely a pair that is already being worn.
  return pairs.length === 0 ? 'openedEarlier' : 'restock';
}

export function StockButton({productId, step, ...button}) {
  const navigation = useNavigation();
  const {openPair} = useActions();
  const steps = {
    openNew: () => openPair({productId, source: 'sealedBox'}),
    openNext: () => openPair({productId, source: 'nextInStock'}),
    openedEarlier: () => navigation.navigate('EarlierPair', {productId}),
    restock: () => navigation.navigate('Restock', {productId}),
  };
  return <Button title={wording.detail[step]} onPress={steps[step]} {...button} />;
}
