import {Button} from '../controls/Button';
import {Tile} from '../controls/Tile';
import {isDaily} from '../rules/Countdown';
import {canTakePair, hasOpenBox} from '../rules/Stock';
import {useActions} from '../state/Hooks';
import {wording} from '../Wording';
import {OpenButton} from './OpenButton';
import {Standing} from './Standing';

const words = wording.detail;

export function NoPairTile({product, wornToday}) {
  const {wearToday, setPutAway} = useActions();
  const {id: productId, putAway} = product;

  if (!canTakePair(product)) {
    return (
      <Tile>
        <Standing
          leading
          product={product}
          title={wording.shelf[putAway ? 'putAway' : 'usedUp']}
          detail={words.usedUpHint}
        />
        <Button
          kind="outlined"
          title={putAway ? words.bringBack : words.notBuying}
          onPress={() => setPutAway({productId, putAway: !putAway})}
        />
      </Tile>
    );
  }

  const offerFresh = isDaily(product) && !wornToday;
  return (
    <Tile>
      <Standing leading product={product} title={wording.shelf.noPair} detail={words.startHint} />
      {offerFresh && <Button title={words.wearFresh} onPress={() => wearToday({productId})} />}
      <OpenButton product={product} fromOpenBox={hasOpenBox(product)} kind={offerFresh ? 'outlined' : 'filled'} />
    </Tile>
  );
}
