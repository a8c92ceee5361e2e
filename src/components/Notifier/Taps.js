import notifee, {EventType} from '@notifee/react-native';
import {reminderOf} from './Notifications';

const listeners = new Set();
const seenTapIds = new Set();
const unheard = [];

function tellListeners() {
  if (listeners.size > 0) {
    unheard.splice(0).forEach((tap) => listeners.forEach((listener) => listener(tap)));
  }
}

// One tap can arrive as an event and again as the initial notification.
function receive(notification) {
  const {tapId} = notification.data;
  if (!seenTapIds.has(tapId)) {
    seenTapIds.add(tapId);
    unheard.push({productId: reminderOf(notification).productId});
    tellListeners();
  }
}

async function handleEvent({type, detail}) {
  if (type === EventType.PRESS) {
    receive(detail.notification);
  }
}

// Reopening the app from Android's recent apps replays an old notification, but without its press action.
async function receiveLaunchTap() {
  const initial = await notifee.getInitialNotification().catch(() => null);
  if (initial?.pressAction) {
    receive(initial.notification);
  }
}

// Must run as the bundle loads, because a tap can arrive before any screen is mounted.
export function listenForTaps() {
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
}

export function onPress(listener) {
  listeners.add(listener);
  receiveLaunchTap().then(tellListeners);
  return () => {
    listeners.delete(listener);
  };
}
