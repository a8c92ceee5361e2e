import {useForm} from 'react-hook-form';
import {useLeaveGuard} from './LeaveGuard';

// A sheet's form, which closes once `action` has saved its fields. `submit` is the props of its button.
export function useSheetForm(resolver, defaultValues, action) {
  const {control, handleSubmit, formState} = useForm({resolver, defaultValues});
  const leaveUnasked = useLeaveGuard(formState.isDirty);
  const save = handleSubmit(async (fields) => {
    if ((await action(fields)).changes) {
      leaveUnasked();
    }
  });
  return {control, submit: {busy: formState.isSubmitting, onPress: save}};
}
