import {Button} from '../controls/Button';
import {Columns} from '../controls/Columns';
import {Links} from '../controls/Links';
import {Notice} from '../controls/Notice';
import {Tile} from '../controls/Tile';
import {countdownOf, isDaily} from '../rules/Countdown';
import {canTakePair, lensesHeld} from '../rules/Stock';
import {useActions, useDates} from '../state/Hooks';
import {wording} from '../Wording';
import {Standing} from './Standing';

const words = wording.detail;

// One open pair or, when `count` is above 1, the latest of that many expired dailies.
export function PairTile({product, pair, count, leading, worn, needsFresh}) {
  const actions = useActions();
  const {today, formats} = useDates();
  const {daysLeft, standing, share} = countdownOf(product, pair, today);
  const expired = standing === 'expired';
  const [thePair, theProduct] = [{pairId: pair.id}, {productId: product.id}];
  const replace = !isDaily(product) && canTakePair(product) && (
    <Button kind={expired ? 'filled' : 'plain'} title={words.replace} onPress={() => actions.replacePair(thePair)} />
  );

  return (
    <Tile>
      <Standing
        product={product}
        leading={leading}
        standing={standing}
        share={share}
        title={count > 1 ? words.spentDailies(count) : wording.countdown(daysLeft)}
        detail={words.dates(formats.nearDate(pair.openedAt, today), formats.nearDate(pair.discardBy, today))}
      />
      {expired && worn && <Notice kind="danger" text={words.expiredWarning} />}
      {expired && replace}
      {needsFresh && isDaily(product) && canTakePair(product) && (
        <Button title={words.wearFresh} onPress={() => actions.wearToday(theProduct)} />
      )}
      <Columns>
        {worn ? (
          <Button disabled kind="tinted" icon="check" title={words.wornToday} />
        ) : (
          <Button
            kind={expired ? 'dangerOutlined' : 'filled'}
            title={words.logWear}
            onPress={() => actions.wearPair(thePair)}
          />
        )}
        {count > 1 ? (
          <Button kind="outlined" title={words.discardAll} onPress={() => actions.discardExpired(theProduct)} />
        ) : (
          <Button kind="outlined" title={words.discard} onPress={() => actions.discardPair(thePair)} />
        )}
      </Columns>
      {!expired && lensesHeld(product) > 0 && (
        <Links>
          {replace}
          <Button kind="plain" title={words.lostLens} onPress={() => actions.replaceLens(thePair)} />
        </Links>
      )}
    </Tile>
  );
}
