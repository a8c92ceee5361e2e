import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useActions} from '../state/Hooks';
import {wording} from '../Wording';

// Asks before a form's edits, or the scan that filled it, are dropped.
// Gives a function that leaves without asking, for when nothing would be lost.
export function useLeaveGuard(edited, scanId) {
  const navigation = useNavigation();
  const {ask, dropScan} = useActions();
  const free = useRef(false);

  usePreventRemove(edited || Boolean(scanId), async ({data}) => {
    if (free.current) {
      navigation.dispatch(data.action);
    } else if (await ask(wording.form.discardQuestion(Boolean(scanId)))) {
      navigation.dispatch(data.action);
      dropScan({scanId});
    }
  });

  return (leave = navigation.goBack) => {
    free.current = true;
    leave();
  };
}
