import {joiResolver} from '@hookform/resolvers/joi';
import {Button} from '../controls/Button';
import {Sheet} from '../controls/Sheet';
import {expirySchema} from '../rules/Forms';
import {useActions} from '../state/Hooks';
import {wording} from '../Wording';
import {ExpiryField} from './ExpiryField';
import {useSheetForm} from './SheetForm';

const resolver = joiResolver(expirySchema(wording.errors));

export function NextExpiryScreen({navigation, route}) {
  const {setNextExpiry} = useActions();
  const {control, submit} = useSheetForm(resolver, {boxExpiry: ''}, (fields) =>
    setNextExpiry({...route.params, ...fields}),
  );
  return (
    <Sheet title={wording.restock.nextTitle} onClose={navigation.goBack}>
      <ExpiryField control={control} />
      <Button title={wording.form.save} {...submit} />
    </Sheet>
  );
}
