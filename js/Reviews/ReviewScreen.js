import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../controls/Badge';
import {Columns} from '../controls/Columns';
import {Figure} from '../controls/Figure';
import {Heading} from '../controls/Heading';
import {IconButton} from '../controls/IconButton';
import {Lens} from '../controls/Lens';
import {LensName} from '../controls/LensName';
import {Row} from '../controls/Row';
import {Screen} from '../controls/Screen';
import {isLongName, Text} from '../controls/Text';
import {Tile} from '../controls/Tile';
import {TileList} from '../controls/TileList';
import {addMonths, monthLength} from '../rules/Days';
import {useActions, useAppState, useDates} from '../state/Hooks';
import {wording} from '../Wording';
import {BarRow} from './BarRow';

const words = wording.reviews;

function UnwornRow({row}) {
  return (
    <Row
      leading={<Lens size={36} colorFamily={row.colorFamily} colorName={row.colorName} />}
      title={<LensName colorName={row.colorName} brand={row.brand} />}
      detail={words.unwornPairs(row.pairs)}
    />
  );
}

function sectionsOf({rows, unworn}) {
  const keyed = (row) => ({...row, key: row.productId, mostDays: rows[0].days});
  const allWorn = unworn.length === 0 && <Text tone="muted">{words.allWorn}</Text>;
  return [
    {key: 'chart', title: words.chart, rows: rows.map(keyed), Row: BarRow},
    {key: 'unworn', head: <Heading>{words.unworn}</Heading>, rows: unworn.map(keyed), Row: UnwornRow, foot: allWorn},
  ];
}

export function ReviewScreen({navigation, route}) {
  const {month} = route.params;
  const {generateReview} = useActions();
  const {formats} = useDates();
  const review = useAppState((state) => state.reviews.find((each) => each.month === month));
  const sections = useMemo(() => sectionsOf(review), [review]);
  const [top] = review.rows;

  const header = (
    <>
      <Tile style={styles.top}>
        <Lens size={104} colorFamily={top.colorFamily} colorName={top.colorName} />
        <View accessible style={styles.texts}>
          <Text kind="small" tone="muted" centered>
            {words.mostWorn}
          </Text>
          <Text kind={isLongName(top.colorName) ? 'title' : 'display'} centered>
            {top.colorName}
          </Text>
          <Text kind="small" tone="muted" centered>
            {words.topDays(top)}
          </Text>
        </View>
        <Text kind="strong" centered>
          {words.daysOfMonth(review.daysWorn, monthLength(month))}
        </Text>
        <Badge kind="tinted" title={words.against(review, formats.monthName(addMonths(month, -1)))} />
      </Tile>
      <Columns gap={12}>
        <Figure label={words.topBrand} value={review.topBrand} />
        <Figure label={words.topFamily} value={wording.families[review.topColorFamily]} />
      </Columns>
    </>
  );
  return (
    <Screen
      title={formats.month(month)}
      onBack={navigation.goBack}
      actions={<IconButton icon="refresh" label={words.refresh} onPress={() => generateReview({month})} />}>
      <TileList header={header} sections={sections} />
    </Screen>
  );
}

const styles = StyleSheet.create({top: {alignItems: 'center', paddingTop: 24, gap: 8}, texts: {alignSelf: 'stretch'}});
