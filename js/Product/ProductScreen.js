import {useMemo} from 'react';
import {IconButton} from '../controls/IconButton';
import {Screen} from '../controls/Screen';
import {TileList} from '../controls/TileList';
import {needsNextExpiry} from '../rules/Restock';
import {timelineOf} from '../rules/Timeline';
import {useActions, useHistory, useProduct} from '../state/Hooks';
import {wording} from '../Wording';
import {NextExpiryTile} from './NextExpiryTile';
import {OpenPairs} from './OpenPairs';
import {StockTile} from './StockTile';
import {TimelineHead, TimelineRow} from './Timeline';

export function ProductScreen({navigation, route}) {
  const {productId} = route.params;
  const {deleteProduct} = useActions();
  const product = useProduct(productId);
  const {pairs, wear, days} = useHistory(product);

  const sections = useMemo(() => {
    const rows = timelineOf(pairs, wear);
    const head = <TimelineHead productId={productId} days={days} empty={rows.length === 0} />;
    return [{key: 'timeline', head, rows, Row: TimelineRow}];
  }, [productId, pairs, wear, days]);

  async function onDelete() {
    if ((await deleteProduct(product)).changes) {
      navigation.goBack();
    }
  }

  const actions = (
    <>
      <IconButton
        icon="pencil-outline"
        label={wording.detail.edit}
        onPress={() => navigation.navigate('ProductForm', {productId})}
      />
      <IconButton icon="trash-can-outline" label={wording.detail.delete} onPress={onDelete} />
    </>
  );
  const header = (
    <>
      <OpenPairs product={product} pairs={pairs} wear={wear} />
      {needsNextExpiry(product) && <NextExpiryTile product={product} />}
      <StockTile product={product} pairs={pairs} />
    </>
  );
  return (
    <Screen title={product.colorName} subtitle={product.brand} onBack={navigation.goBack} actions={actions}>
      <TileList header={header} sections={sections} />
    </Screen>
  );
}
