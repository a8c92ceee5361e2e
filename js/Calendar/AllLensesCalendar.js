import {useMemo, useState} from 'react';
import {DayDisc} from '../controls/DayDisc';
import {DayGrid} from '../controls/DayGrid';
import {Heading} from '../controls/Heading';
import {Icon} from '../controls/Icon';
import {Lens} from '../controls/Lens';
import {LensName} from '../controls/LensName';
import {Row} from '../controls/Row';
import {Screen} from '../controls/Screen';
import {Text} from '../controls/Text';
import {TileList} from '../controls/TileList';
import {choicesOn, productsByDay} from '../rules/Calendar';
import {tintOf} from '../rules/Tint';
import {useActions, useAppState, useDates, useLensLook} from '../state/Hooks';
import {selectPairs, selectProducts, selectWear} from '../state/Selectors';
import {wording} from '../Wording';
import {MonthTile} from './MonthTile';

const words = wording.calendar;

function ChoiceRow({row: {product, day, worn, expired}}) {
  const {wearOnDay, removeWear} = useActions();
  const look = useLensLook(product);
  return (
    <Row
      role="checkbox"
      aria-checked={worn}
      leading={<Lens size={36} {...look} />}
      title={<LensName {...product} />}
      detail={expired && wording.badges.expired}
      detailTone="danger"
      trailing={<Icon name={worn ? 'check-circle' : 'circle-outline'} size={26} tone={worn ? 'primary' : 'outline'} />}
      onPress={() => (worn ? removeWear : wearOnDay)({productId: product.id, day})}
    />
  );
}

export function AllLensesCalendar({onBack}) {
  const {today, formats} = useDates();
  const [products, pairs, wear] = [useAppState(selectProducts), useAppState(selectPairs), useAppState(selectWear)];
  const worn = useMemo(() => productsByDay(products, wear), [products, wear]);
  const wornOn = (day) => worn.get(day) ?? [];
  // What was worn when the day was picked stays on top, so that rows do not move as they are ticked.
  const [picked, setPicked] = useState({day: today, first: wornOn(today)});

  const sections = useMemo(() => {
    if (!picked) {
      return [{key: 'hint', head: <Text tone="muted">{words.pickDay}</Text>, rows: []}];
    }
    const rows = choicesOn({products, pairs}, {...picked, worn: worn.get(picked.day) ?? []}, today);
    const head = (
      <>
        <Heading>{formats.spokenDate(picked.day)}</Heading>
        <Text kind="small" tone="muted">
          {rows.length > 0 ? words.pickHint : words.noLenses}
        </Text>
      </>
    );
    return [{key: 'day', head, rows, Row: ChoiceRow}];
  }, [products, pairs, worn, picked, today, formats]);

  const renderDay = (day) => (
    <DayDisc
      role="button"
      day={day}
      label={words.dayWith(formats.spokenDate(day), wornOn(day))}
      tints={wornOn(day).map((product) => tintOf(product).body)}
      isToday={day === today}
      picked={day === picked?.day}
      disabled={day > today && !worn.has(day)}
      onPress={() => setPicked({day, first: wornOn(day)})}
    />
  );
  const month = (
    <MonthTile worn={worn} onTurn={() => setPicked(null)}>
      {(weeks) => <DayGrid weeks={weeks} formats={formats} renderDay={renderDay} />}
    </MonthTile>
  );
  return (
    <Screen title={words.title} onBack={onBack}>
      <TileList header={month} sections={sections} />
    </Screen>
  );
}
