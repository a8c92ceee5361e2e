import {Page} from '../controls/Page';
import {Screen} from '../controls/Screen';
import {Text} from '../controls/Text';
import {WearDays} from '../controls/WearDays';
import {isDaily} from '../rules/Countdown';
import {useHistory, useProduct} from '../state/Hooks';
import {wording} from '../Wording';
import {MonthTile} from './MonthTile';

const words = wording.calendar;

export function ProductCalendar({productId, onBack}) {
  const product = useProduct(productId);
  const {days} = useHistory(product);
  return (
    <Screen title={words.title} subtitle={wording.dotted(product.colorName, product.brand)} onBack={onBack}>
      <Page>
        <MonthTile worn={days.worn}>{(weeks) => <WearDays weeks={weeks} {...days} />}</MonthTile>
        <Text kind="small" tone="muted" centered>
          {words.tapHint} {isDaily(product) ? words.dailyHint : words.pairHint}
        </Text>
      </Page>
    </Screen>
  );
}
