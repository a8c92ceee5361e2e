import {Button} from '../controls/Button';
import {useActions} from '../state/Hooks';
import {wording} from '../Wording';

export function OpenButton({product, fromOpenBox, kind}) {
  const {openPair} = useActions();
  return (
    <Button
      kind={kind}
      title={fromOpenBox ? wording.detail.openNext : wording.detail.openNew}
      onPress={() => openPair({productId: product.id, source: fromOpenBox ? 'nextInStock' : 'sealedBox'})}
    />
  );
}
