import {createState} from './State';

// The permission is 'unasked' (granted when requested), 'allowed' or 'denied'.
export function createStandInNotifier({permission = 'unasked', now = () => Date.now(), memory} = {}) {
  const state = createState('notifier', {permission, reminders: [], launchTap: null}, memory);
  const listeners = new Set();

  const isAllowed = async () => state.getState().permission === 'allowed';
  // A reminder whose time has come counts as shown.
  const isWaiting = (reminder) => reminder.at > now();
  const remindersThat = (test) => state.getState().reminders.filter(test);

  return {
    isAllowed,
    async requestPermission() {
      if (state.getState().permission === 'unasked') {
        state.setState({permission: 'allowed'});
      }
      return isAllowed();
    },
    async schedule(reminder) {
      if (!isWaiting(reminder)) {
        throw new Error('A reminder must be in the future.');
      }
      state.setState({reminders: [...remindersThat(({id}) => id !== reminder.id), reminder]});
    },
    scheduled: async () => remindersThat(isWaiting),
    async cancel(ids) {
      state.setState({reminders: remindersThat((reminder) => !(isWaiting(reminder) && ids.includes(reminder.id)))});
    },
    async clearShown() {
      state.setState({reminders: remindersThat(isWaiting)});
    },
    onPress(listener) {
      listeners.add(listener);
      const {launchTap} = state.getState();
      if (launchTap) {
        state.setState({launchTap: null});
        Promise.resolve(launchTap).then(listener);
      }
      return () => {
        listeners.delete(listener);
      };
    },

    // The rest steers the stand-in and is not part of the interface.
    state,
    setPermission: (next) => state.setState({permission: next}),
    // A cold tap waits for the next listener, as the tap that launches the app does.
    tap(reminderId, {cold = false} = {}) {
      const [{productId}] = remindersThat(({id}) => id === reminderId);
      state.setState({reminders: remindersThat((reminder) => isWaiting(reminder) || reminder.id !== reminderId)});
      if (cold) {
        state.setState({launchTap: {productId}});
      } else {
        listeners.forEach((listener) => listener({productId}));
      }
    },
  };
}
