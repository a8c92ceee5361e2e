import {memo} from 'react';
import {View} from 'react-native';
import {Badge} from '../controls/Badge';
import {Lens} from '../controls/Lens';
import {Ring} from '../controls/Ring';
import {Text} from '../controls/Text';
import {Touch} from '../controls/Touch';
import {lifeOf} from '../rules/Countdown';
import {useLensLook} from '../state/Hooks';
import {themedStyles, useTheme} from '../Theme';
import {wording} from '../Wording';
import {WearButton} from './WearButton';

function statusOf({standing, daysLeft, usedUp}) {
  if (standing) {
    return wording.countdown(daysLeft);
  }
  return usedUp ? wording.shelf.usedUp : wording.shelf.noPair;
}

export const ProductCard = memo(function Card({card, onOpen, onWear}) {
  const styles = useStyles();
  const {standings} = useTheme();
  const {product, standing, alert} = card;
  const look = useLensLook(product);
  const [life, status, stock] = [wording.lives[lifeOf(product)], statusOf(card), wording.stock(product)];
  const badges = [alert, card.lowStock && !card.putAway && 'lowStock', card.needsDate && 'needsDate'].filter(Boolean);
  const label = [product.colorName, product.brand, life, status, stock, ...badges.map((kind) => wording.badges[kind])];

  return (
    <>
      <Touch
        testID="product-card"
        label={label.join(', ')}
        onPress={() => onOpen(product.id)}
        style={[styles.card, styles[alert ?? standing]]}>
        <Badge title={life} style={styles.life} />
        <Ring size={92} standing={standing} share={card.share}>
          <Lens size={72} {...look} />
        </Ring>
        <Text kind="small" tone="muted" numberOfLines={1}>
          {product.brand}
        </Text>
        <Text kind="heading" numberOfLines={2}>
          {product.colorName}
        </Text>
        <Text kind="label" tone={standings[standing]?.tone ?? 'muted'}>
          {status}
        </Text>
        <Text kind="small" tone="muted">
          {stock}
        </Text>
        <View style={styles.badges}>
          {badges.map((kind, index) => (
            <Badge key={index} kind={kind} />
          ))}
        </View>
      </Touch>
      <WearButton product={product} wearable={card.wearable} onWear={onWear} />
    </>
  );
});

const useStyles = themedStyles(({tile, standings, textScale, isNarrow}) => ({
  card: {...tile, flexGrow: 1, borderRadius: 14, paddingLeft: 11, paddingRight: 6, paddingVertical: 10},
  ...Object.fromEntries(
    Object.entries(standings).map(([standing, {ring}]) => [standing, {boxShadow: `0 0 9px ${ring}59`}]),
  ),
  life: {alignSelf: 'flex-start', marginBottom: isNarrow ? 10 : 0},
  // A line is kept free, so that a new badge does not push the shelf down.
  badges: {flexDirection: 'row', flexWrap: 'wrap', gap: 3, marginTop: 4, minHeight: 15 * textScale + 6},
}));
