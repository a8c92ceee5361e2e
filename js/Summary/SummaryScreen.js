import {useMemo} from 'react';
import {Button} from '../controls/Button';
import {Columns} from '../controls/Columns';
import {Figure} from '../controls/Figure';
import {IconButton} from '../controls/IconButton';
import {Message} from '../controls/Message';
import {Screen} from '../controls/Screen';
import {Tile} from '../controls/Tile';
import {TileList} from '../controls/TileList';
import {useStateInFront} from '../state/Hooks';
import {selectSummary} from '../state/Selectors';
import {useTheme} from '../Theme';
import {wording} from '../Wording';
import {LensCaseTile} from './LensCaseTile';
import {LowStockHead} from './LowStockHead';
import {SummaryRow} from './SummaryRow';

const words = wording.summary;

const sectionsOf = (lists) =>
  Object.entries(lists)
    .filter(([, rows]) => rows.length > 0)
    .map(([key, rows]) => ({
      key,
      title: wording.badges[key],
      head: key === 'lowStock' ? <LowStockHead rows={rows} /> : null,
      rows,
      Row: SummaryRow,
    }));

export function SummaryScreen({navigation}) {
  const {sealedBoxes, activePairs, lists} = useStateInFront(selectSummary);
  const sections = useMemo(() => sectionsOf(lists), [lists]);
  const calendar = {
    icon: 'calendar-month-outline',
    label: wording.calendar.open,
    onPress: () => navigation.navigate('Calendar'),
  };
  const actions = useTheme().isLargeText ? (
    <IconButton {...calendar} />
  ) : (
    <Button kind="plain" title={calendar.label} {...calendar} />
  );
  const header = (
    <>
      <Columns gap={12}>
        <Figure label={words.sealedBoxes} value={sealedBoxes} />
        <Figure label={words.activePairs} value={activePairs} />
      </Columns>
      <LensCaseTile />
      {sections.length === 0 && (
        <Tile>
          <Message icon="check" title={words.allWell} hint={words.allWellHint} />
        </Tile>
      )}
    </>
  );
  return (
    <Screen title={words.title} actions={actions}>
      <TileList header={header} sections={sections} />
    </Screen>
  );
}
