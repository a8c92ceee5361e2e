import {View} from 'react-native';
import {Lens} from '../controls/Lens';
import {LensName} from '../controls/LensName';
import {Text} from '../controls/Text';
import {tintOf} from '../rules/Tint';
import {themedStyles} from '../Theme';
import {wording} from '../Wording';

// One bar of the chart. A screen reader hears it as a sentence.
export function BarRow({row}) {
  const styles = useStyles();
  const {colorName, colorFamily, brand, days, mostDays} = row;
  return (
    <View accessible role="img" aria-label={wording.reviews.bar(row)} style={styles.row}>
      <Lens size={36} colorFamily={colorFamily} colorName={colorName} />
      <View style={styles.fill}>
        <View style={styles.labels}>
          <Text kind="strong" style={styles.fill}>
            <LensName colorName={colorName} brand={brand} />
          </Text>
          <Text kind="heading">{days}</Text>
        </View>
        <View style={[styles.bar, {width: `${(100 * days) / mostDays}%`, backgroundColor: tintOf(row).body}]} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({colors, isDark}) => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10},
  fill: {flex: 1},
  labels: {flexDirection: 'row', alignItems: 'flex-end', gap: 8, marginBottom: 3},
  // A black lens's bar needs an edge to show on a dark tile.
  bar: {height: 12, minWidth: 12, borderRadius: 6, borderWidth: isDark ? 1 : 0, borderColor: colors.outline},
}));
