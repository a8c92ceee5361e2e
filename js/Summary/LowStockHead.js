import {TileHead} from '../controls/TileHead';
import {lifeOf} from '../rules/Countdown';
import {useActions, useServices} from '../state/Hooks';
import {wording} from '../Wording';

const words = wording.summary;

export function LowStockHead({rows}) {
  const {sharing} = useServices();
  const {notify} = useActions();
  const share = () =>
    sharing
      .shareText(words.shoppingList(rows.map(({product}) => ({product, life: lifeOf(product)}))))
      .catch(() => notify(words.notShared, {tone: 'danger'}));
  return (
    <TileHead title={wording.badges.lowStock} icon="share-variant-outline" action={words.shareList} onPress={share} />
  );
}
