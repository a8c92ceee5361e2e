import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useActions} from '../state/Hooks';
import {wording} from '../Wording';

// Asks before a form's edits, or the scan that filled it, are dropped.
// Gives a function that takes an action's outcome, and leaves unasked if it was saved.
export function useLeaveGuard(edited, scanId) {
  const navigation = useNavigation();
  const {ask, dropScan} = useActions();
  const saved = useRef(false);

  usePreventRemove(edited || Boolean(scanId), async ({data}) => {
    if (saved.current) {
      navigation.dispatch(data.action);
    } else if (await ask(wording.form.discardQuestion(Boolean(scanId)))) {
      navigation.dispatch(data.action);
      dropScan({scanId});
    }
  });

  return ({changes}, leave = navigation.goBack) => {
    if (changes) {
      saved.current = true;
      leave();
    }
  };
}
