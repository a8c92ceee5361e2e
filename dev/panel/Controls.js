import {storage} from '../../src/components/Storage';
import {clock, moveDays, resetDay, resume, setDay, today} from '../browser/Clock';
import {erasePhotos} from '../browser/PhotoFiles';
import {records} from '../browser/Records';
import {coinStore, notifier} from '../browser/Services';
import {switches} from '../browser/Switches';
import {loadSampleShelf} from '../sample/SampleShelf';

// Used by the panel, and by browser tests as `window.limbalDev`. Nothing here reloads the page. The app sees
// replaced data, the text zoom, a cold tap, and a service set to or from 'none' at its next launch.
export const controls = {
  storage,
  loadSampleShelf: () => loadSampleShelf(storage, clock.now()),
  async eraseEverything() {
    await storage.removeMany(await storage.getAllKeys());
    await erasePhotos();
    [switches, coinStore.state, notifier.state].forEach((state) => state.setState(state.getInitialState()));
  },

  today,
  moveDays,
  setDay,
  resetDay,
  resume,

  setStoreOutcome(outcome) {
    switches.setState({hasCoinStore: outcome !== 'none'});
    if (outcome !== 'none') {
      coinStore.setOutcome(outcome);
    }
  },
  // Purchases are approved and permissions are changed outside the app, so both end in a resume.
  approvePending() {
    coinStore.approvePending();
    resume();
  },
  setNotificationPermission(permission) {
    notifier.setPermission(permission);
    resume();
  },
  reminders: notifier.scheduled,
  tapReminder: notifier.tap,

  setTextEngine: (textEngine) => switches.setState({textEngine}),
  setCamera: (camera) => switches.setState({camera}),
  setFailWrites: (failWrites) => switches.setState({failWrites}),
  setTextZoom: (textZoom) => switches.setState({textZoom}),

  recorded: records.getState,
};
