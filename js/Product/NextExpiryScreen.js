import {joiResolver} from '@hookform/resolvers/joi';
import {useForm} from 'react-hook-form';
import {Button} from '../controls/Button';
import {Sheet} from '../controls/Sheet';
import {expirySchema} from '../rules/Forms';
import {useActions} from '../state/Hooks';
import {wording} from '../Wording';
import {ExpiryField} from './ExpiryField';
import {useLeaveGuard} from './LeaveGuard';

const resolver = joiResolver(expirySchema(wording.errors));

export function NextExpiryScreen({navigation, route}) {
  const {setNextExpiry} = useActions();
  const {control, handleSubmit, formState} = useForm({resolver, defaultValues: {boxExpiry: ''}});
  const leaveIfSaved = useLeaveGuard(formState.isDirty);
  const save = handleSubmit(async (fields) => leaveIfSaved(await setNextExpiry({...route.params, ...fields})));
  return (
    <Sheet title={wording.restock.nextTitle} onClose={navigation.goBack}>
      <ExpiryField control={control} />
      <Button title={wording.form.save} busy={formState.isSubmitting} onPress={save} />
    </Sheet>
  );
}
