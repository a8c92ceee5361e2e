import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../controls/Badge';
import {Columns} from '../controls/Columns';
import {Heading} from '../controls/Heading';
import {Links} from '../controls/Links';
import {Notice} from '../controls/Notice';
import {isLongName, Text} from '../controls/Text';
import {Tile} from '../controls/Tile';
import {Wrap} from '../controls/Wrap';
import {lifeOf} from '../rules/Countdown';
import {forecastOf} from '../rules/Forecast';
import {boxStanding, hasOpenBox, isLowStock, lensesHeld} from '../rules/Stock';
import {useDates} from '../state/Hooks';
import {wording} from '../Wording';
import {leadingStep, StockButton} from './StockButton';

const {detail: words, dotted} = wording;

function factsOf(product, box, formats) {
  const {brand, colorName, boxExpiry, colorFamily, lensesPerBox, lowStockThreshold, notes} = product;
  const expiry = boxExpiry && lensesHeld(product) > 0 && words.boxExpiry(formats.date(boxExpiry), box === 'expired');
  return [
    [brand, colorName].some(isLongName) && dotted(colorName, brand),
    dotted(wording.lives[lifeOf(product)], wording.families[colorFamily], words.perBox(lensesPerBox)),
    dotted(expiry, words.lowAt(lowStockThreshold)),
    wording.prescription(product),
    notes,
  ].filter(Boolean);
}

export const StockTile = memo(function Stock({product, pairs}) {
  const {today, formats} = useDates();
  const {pairsLeft, runsOutOn, expiringUnused} = forecastOf(product, pairs, today);
  const box = boxStanding(product, today);
  const boxOpen = hasOpenBox(product);
  const offeredAbove = leadingStep(product, pairs);
  const button = (step, kind) =>
    step !== offeredAbove && <StockButton productId={product.id} step={step} kind={kind} />;

  return (
    <Tile>
      <View style={styles.facts}>
        <Wrap>
          <Heading style={styles.title}>{wording.stock(product)}</Heading>
          {box !== 'fine' && <Badge kind={box} />}
          {isLowStock(product) && !product.putAway && <Badge kind="lowStock" />}
        </Wrap>
        <Text kind="label" tone="primary">
          {dotted(words.pairsLeft(pairsLeft), runsOutOn && words.runsOut(formats.nearDate(runsOutOn, today)))}
        </Text>
        {factsOf(product, box, formats).map((fact, index) => (
          <Text key={index} kind="small" tone="muted">
            {fact}
          </Text>
        ))}
      </View>
      {expiringUnused > 0 && <Notice kind="warning" text={words.expiringUnused(expiringUnused)} />}
      {boxOpen && button('openNext', 'outlined')}
      <Columns>
        {!boxOpen && button('openNew', 'outlined')}
        {button('restock', 'outlined')}
      </Columns>
      <Links>
        {boxOpen && button('openNew', 'plain')}
        {button('openedEarlier', 'plain')}
      </Links>
    </Tile>
  );
});

const styles = StyleSheet.create({
  facts: {gap: 3},
  title: {flexGrow: 1, flexShrink: 1},
});
