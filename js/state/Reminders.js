import pLimit from 'p-limit';
import {shallow} from 'zustand/vanilla/shallow';
import {findById} from '../rules/Lists';
import {planReminders} from '../rules/Reminders';
import {changeSettings} from '../rules/Settings';
import {wording} from '../Wording';

const sources = ['products', 'pairs', 'settings'];

function notificationOf({day, at, lenses, lensCase}) {
  const productIds = [...new Set(lenses.map(({product}) => product.id))];
  const productId = productIds.length === 1 && !lensCase ? productIds[0] : null;
  return {id: `reminder-${day}`, at, ...wording.reminder(lenses, lensCase), productId};
}

// Keeps the device's scheduled notifications in line with the plan.
export function createReminders({store, services: {notifier, clock}, collections, queue}) {
  const inTurn = pLimit(1);
  // Android drops a force-stopped app's alarms and Notifee still lists them, so only those set since launch are trusted.
  const setSinceLaunch = new Set();

  async function align() {
    const notificationsAllowed = await notifier.isAllowed();
    if (notificationsAllowed !== store.getState().notificationsAllowed) {
      store.setState({notificationsAllowed});
    }
    // A plan made from half the data would cancel reminders that still hold.
    if (collections.lockOn(sources)) {
      return;
    }
    const waiting = await notifier.scheduled();
    const planned = notificationsAllowed ? planReminders(store.getState(), clock.now()).map(notificationOf) : [];
    const stale = waiting.filter(({id}) => !findById(planned, id)).map(({id}) => id);
    if (stale.length > 0) {
      await notifier.cancel(stale).catch(() => {});
    }
    const isSet = (reminder) => setSinceLaunch.has(reminder.id) && shallow(reminder, findById(waiting, reminder.id));
    for (const reminder of planned.filter((each) => !isSet(each))) {
      await notifier
        .schedule(reminder)
        .then(() => setSinceLaunch.add(reminder.id))
        .catch(() => {});
    }
  }

  // The scheduler never fails the wearer's action. The next change or resume tries again.
  const sync = () => inTurn(align).catch(() => {});

  store.subscribe((state, before) => {
    if (sources.some((source) => state[source] !== before[source]) && inTurn.pendingCount === 0) {
      sync();
    }
  });

  // The system's dialog covers the toast, so its undo waits until the dialog is gone.
  async function requestPermission() {
    store.setState({toastHeld: true});
    await notifier.requestPermission().catch(() => {});
    store.setState({toastHeld: false});
    await queue.run(changeSettings, {askedToNotify: true});
    await sync();
  }

  return {
    sync,
    requestPermission,
    async requestPermissionOnce() {
      const {settings, toastHeld} = store.getState();
      if (settings.notificationsOn && !settings.askedToNotify && !toastHeld) {
        await requestPermission();
      }
    },
  };
}
