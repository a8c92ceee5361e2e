import {joiResolver} from '@hookform/resolvers/joi';
import {Button} from '../controls/Button';
import {CountField} from '../controls/CountField';
import {Sheet} from '../controls/Sheet';
import {Text} from '../controls/Text';
import {restockSchema} from '../rules/Forms';
import {useActions, useProduct} from '../state/Hooks';
import {limits} from '../tables/Limits';
import {wording} from '../Wording';
import {ExpiryField} from './ExpiryField';
import {useSheetForm} from './SheetForm';

const words = wording.restock;
const resolver = joiResolver(restockSchema(wording.errors));

// After a scan of a box that is already on the shelf, `scanId` and `boxExpiry` come from that scan.
export function RestockScreen({navigation, route}) {
  const {productId, scanId, boxExpiry = ''} = route.params;
  const {restock} = useActions();
  const product = useProduct(productId);
  const {control, submit} = useSheetForm(resolver, {boxes: '1', boxExpiry}, (fields) =>
    restock({productId, scanId, ...fields}),
  );
  return (
    <Sheet title={wording.detail.restock} onClose={navigation.goBack}>
      <Text tone="muted">{wording.dotted(product.colorName, wording.stock(product))}</Text>
      <CountField control={control} name="boxes" label={words.boxes} limit={limits.newBoxes} />
      <ExpiryField control={control} label={words.expiry} hint={words.expiryHint} scanned={boxExpiry !== ''} />
      <Button title={words.add} {...submit} />
    </Sheet>
  );
}
