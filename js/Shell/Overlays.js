import {useCallback, useSyncExternalStore} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Dialog} from '../controls/Dialog';
import {Toast} from '../controls/Toast';
import {useActions, useAppState} from '../state/Hooks';
import {pages, sheets, tabs} from './Routes';

const routes = {...tabs, ...pages, ...sheets};
const belowTitleBar = 64;

// The toast and the dialog, above whichever screen is showing.
export function Overlays({container}) {
  const {undo, dismissToast, answer} = useActions();
  const toast = useAppState((state) => state.toast);
  const held = useAppState((state) => state.toastHeld);
  const question = useAppState((state) => state.question);
  const {top, bottom} = useSafeAreaInsets();
  const routeName = useSyncExternalStore(
    useCallback((listener) => container.addListener('state', listener), [container]),
    () => (container.isReady() ? container.getCurrentRoute().name : 'Shelf'),
  );
  const {toastOnTop, toastLift = 0, toastInset = 0} = routes[routeName]?.options ?? {};

  return (
    <>
      {toast && (
        <View
          style={[
            styles.toast,
            toastOnTop ? {top: top + belowTitleBar} : {bottom: bottom + toastLift, right: toastInset},
          ]}>
          <Toast toast={toast} held={held} onUndo={undo} onDismiss={dismissToast} />
        </View>
      )}
      {question && <Dialog question={question} onAnswer={answer} />}
    </>
  );
}

const styles = StyleSheet.create({
  toast: {position: 'absolute', left: 0, right: 0, padding: 12, alignItems: 'center', pointerEvents: 'box-none'},
});
