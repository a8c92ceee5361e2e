import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../controls/Button';
import {Lens} from '../controls/Lens';
import {Message} from '../controls/Message';
import {Page} from '../controls/Page';
import {Row} from '../controls/Row';
import {Screen} from '../controls/Screen';
import {TileList} from '../controls/TileList';
import {monthOf} from '../rules/Days';
import {sortBy} from '../rules/Lists';
import {useActions, useAppState, useDates, useStateInFront} from '../state/Hooks';
import {selectBalance, selectReviewableMonths} from '../state/Selectors';
import {coinCosts} from '../tables/Coins';
import {wording} from '../Wording';

const words = wording.reviews;

function SavedRow({
  row: {
    month,
    rows: [top],
  },
}) {
  const navigation = useNavigation();
  const {formats} = useDates();
  return (
    <Row
      leading={<Lens size={40} colorFamily={top.colorFamily} colorName={top.colorName} />}
      title={formats.month(month)}
      detail={words.mostWornIs(top.colorName)}
      onPress={() => navigation.navigate('Review', {month})}
    />
  );
}

function ReadyRow({row: {month, daysWorn, latest}}) {
  const navigation = useNavigation();
  const {generateReview} = useActions();
  const {formats} = useDates();
  const balance = useAppState(selectBalance);

  async function generate() {
    if (balance < coinCosts.review) {
      navigation.navigate('CoinStore', {neededFor: 'review'});
    } else if ((await generateReview({month})).changes) {
      navigation.navigate('Review', {month});
    }
  }

  return (
    <View style={styles.ready}>
      <Row title={formats.month(month)} detail={wording.calendar.wornDays(daysWorn)} />
      <Button
        kind={latest ? 'filled' : 'outlined'}
        title={words.generate(coinCosts.review)}
        label={words.generateFor(coinCosts.review, formats.month(month))}
        onPress={generate}
      />
    </View>
  );
}

// The latest month comes first, and saved reviews before the older months, of which there may be a hundred.
function sectionsOf(months, reviews) {
  const ready = months
    .map((month, index) => ({...month, key: month.month, latest: index === 0}))
    .filter(({month}) => !reviews.some((review) => review.month === month));
  const saved = sortBy(reviews, (review) => review.month).map((review) => ({...review, key: review.id}));
  return [
    {key: 'latest', title: words.ready, rows: ready.filter(({latest}) => latest), Row: ReadyRow},
    {key: 'saved', title: words.saved, rows: saved.reverse(), Row: SavedRow},
    {key: 'earlier', title: words.earlier, rows: ready.filter(({latest}) => !latest), Row: ReadyRow},
  ];
}

export function ReviewsScreen() {
  const {today, formats} = useDates();
  const months = useStateInFront(selectReviewableMonths);
  const reviews = useAppState((state) => state.reviews);
  const hasWear = useAppState((state) => state.wear.length > 0);
  const sections = useMemo(() => sectionsOf(months, reviews), [months, reviews]);
  return (
    <Screen title={words.title}>
      {months.length + reviews.length > 0 ? (
        <TileList sections={sections} />
      ) : (
        <Page centered>
          <Message
            icon="chart-bar"
            title={words.empty}
            hint={hasWear ? words.notYet(formats.monthName(monthOf(today))) : words.emptyHint}
          />
        </Page>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ready: {paddingBottom: 4}});
