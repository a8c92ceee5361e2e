import {useSyncExternalStore} from 'react';
import {createPortal} from 'react-dom';
import {useWindowDimensions} from 'react-native';
import frameCss from './Frame.css';
import {Panel} from './Panel';
import panelCss from './Panel.css';

const wideWindow = 900;

function onHashChange(listener) {
  window.addEventListener('hashchange', listener);
  return () => window.removeEventListener('hashchange', listener);
}

// A wide window frames the app beside the panel. A narrow one shows the panel only at #dev.
export function Workbench() {
  const wide = useWindowDimensions().width >= wideWindow;
  const asked = useSyncExternalStore(onHashChange, () => location.hash === '#dev');
  if (!wide && !asked) {
    return null;
  }
  return createPortal(
    <>
      <style>{panelCss}</style>
      {wide && <style>{frameCss}</style>}
      <Panel coversApp={!wide} />
    </>,
    document.body,
  );
}
