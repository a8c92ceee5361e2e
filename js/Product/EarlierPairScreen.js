import {joiResolver} from '@hookform/resolvers/joi';
import {useMemo} from 'react';
import {useWatch} from 'react-hook-form';
import {Button} from '../controls/Button';
import {ChoiceField} from '../controls/ChoiceField';
import {DayField} from '../controls/DayField';
import {Sheet} from '../controls/Sheet';
import {addDays} from '../rules/Days';
import {openingSchema} from '../rules/Forms';
import {useActions, useDates} from '../state/Hooks';
import {wording} from '../Wording';
import {useSheetForm} from './SheetForm';

const words = wording.earlierPair;

export function EarlierPairScreen({navigation, route}) {
  const {openPair} = useActions();
  const dates = useDates();
  const {today} = dates;
  const resolver = useMemo(() => joiResolver(openingSchema(wording.errors, today)), [today]);
  const {control, submit} = useSheetForm(resolver, {openedAt: addDays(today, -1), source: 'alreadyOpen'}, (fields) =>
    openPair({...route.params, ...fields}),
  );
  const source = useWatch({control, name: 'source'});
  return (
    <Sheet title={words.title} onClose={navigation.goBack}>
      <DayField
        control={control}
        name="openedAt"
        label={words.openedAt}
        placeholder={words.dayExample}
        max={today}
        {...dates}
      />
      <ChoiceField
        control={control}
        name="source"
        label={words.source}
        choices={words.sources}
        hint={words.sourceHints[source]}
      />
      <Button title={words.add} {...submit} />
    </Sheet>
  );
}
