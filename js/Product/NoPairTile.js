import {Button} from '../controls/Button';
import {Tile} from '../controls/Tile';
import {isDaily} from '../rules/Countdown';
import {canTakePair} from '../rules/Stock';
import {useActions} from '../state/Hooks';
import {wording} from '../Wording';
import {Standing} from './Standing';
import {StockButton} from './StockButton';

const words = wording.detail;

// `step` is the stock action that leads the screen.
export function NoPairTile({product, step, wornToday}) {
  const {wearToday, setPutAway} = useActions();
  const {id: productId, putAway} = product;
  const inStock = canTakePair(product);
  const offerFresh = inStock && isDaily(product) && !wornToday;
  const title = wording.shelf[inStock ? 'noPair' : putAway ? 'putAway' : 'usedUp'];
  return (
    <Tile>
      <Standing leading product={product} title={title} detail={words.stepHints[step] ?? words.startHint} />
      {offerFresh && <Button title={words.wearFresh} onPress={() => wearToday({productId})} />}
      <StockButton productId={productId} step={step} kind={offerFresh ? 'plain' : 'filled'} />
      {!inStock && (
        <Button
          kind="outlined"
          title={putAway ? words.bringBack : words.notBuying}
          onPress={() => setPutAway({productId, putAway: !putAway})}
        />
      )}
    </Tile>
  );
}
