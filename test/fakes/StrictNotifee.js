/* eslint-env jest */

// Stands in for Notifee's native half only. The library's JavaScript, validators included, runs for real on top.
// The validators read `Date.now()`, so a test with a clock of its own also calls `jest.setSystemTime`.

const EVENT = 'app.notifee.notification-event';
const IOS_BACKGROUND_EVENT = 'app.notifee.notification-event-background';
const eventTypes = {dismissed: 0, press: 1, delivered: 3};
const inexactAlarmTypes = [0, 1];
const TRIGGERS_ONLY = 2;
const caps = {android: 50, ios: 64};

const overBridge = (value) => (value === undefined ? null : JSON.parse(JSON.stringify(value)));

function insist(condition, message) {
  if (!condition) {
    throw new Error(message);
  }
}

// Notifee reads the platform as it loads, and a new process starts with fresh modules.
function loadAdapterOn(reactNative) {
  let adapter;
  jest.isolateModules(() => {
    jest.doMock('react-native', () => reactNative);
    adapter = require('../../src/components/Notifier');
    jest.dontMock('react-native');
  });
  return adapter;
}

// `permission` is 'unasked', 'granted' or 'denied'. `answer` is what the wearer says to the system's prompt.
export function createStrictNotifee({platform = 'ios', permission = 'granted', answer = 'granted'} = {}) {
  const android = platform === 'android';
  const waiting = new Map();
  const shown = new Map();
  const channels = new Map();
  const failures = new Map();
  const calls = [];
  const refusals = [];
  let receivers = new Map();
  let unreadTap = null;
  let launchIntent = null;

  function settings() {
    // Android has no status for "not asked yet".
    return {authorizationStatus: {granted: 1, denied: 0, unasked: android ? 0 : -1}[permission]};
  }

  const methods = {
    getNotificationSettings: settings,
    requestPermission() {
      permission = permission === 'unasked' ? answer : permission;
      return settings();
    },
    createChannel({id}) {
      channels.set(id, channels.get(id) ?? {blocked: false});
    },
    isChannelBlocked: (id) => channels.get(id)?.blocked ?? false,
    // A phone lets each of these mistakes pass in silence, and the reminder is lost.
    createTriggerNotification(notification, trigger) {
      insist(waiting.has(notification.id) || waiting.size < caps[platform], `Over the cap of ${caps[platform]}`);
      if (android) {
        insist(channels.has(notification.android.channelId), 'The channel does not exist');
        insist(notification.android.pressAction?.id === 'default', 'A tap would not open the app');
        insist(inexactAlarmTypes.includes(trigger.alarmManager?.type), 'Only an inexact alarm is sure to be set');
      }
      waiting.set(notification.id, {notification, trigger, armed: true});
    },
    getTriggerNotifications: () => [...waiting.values()].map(({notification, trigger}) => ({notification, trigger})),
    cancelTriggerNotificationsWithIds: (ids) => ids.forEach((id) => waiting.delete(id)),
    cancelDisplayedNotifications: () => shown.clear(),
    // Android reports the last tap once, and after that whatever its activity was launched with.
    getInitialNotification() {
      const initial = unreadTap ?? launchIntent;
      unreadTap = null;
      return android ? initial : null;
    },
  };

  async function call(method, args) {
    calls.push({method, args});
    if (failures.get(method) > 0) {
      failures.set(method, failures.get(method) - 1);
      throw new Error(`${method} failed`);
    }
    try {
      return overBridge(methods[method](...overBridge(args)));
    } catch (error) {
      refusals.push(error.message);
      throw error;
    }
  }

  const nativeModule = {
    ...Object.fromEntries(Object.keys(methods).map((method) => [method, (...args) => call(method, args)])),
    ANDROID_API_LEVEL: 36,
    // Android's name for the same call, so that tests use one name for both platforms.
    async cancelAllNotificationsWithIds(ids, type) {
      insist(type === TRIGGERS_ONLY, 'Only waiting notifications are canceled by id');
      return call('cancelTriggerNotificationsWithIds', [ids]);
    },
  };

  function emit(type, detail, appState = 'foreground') {
    return receivers.get(appState)?.(overBridge({type: eventTypes[type], detail}));
  }

  function takeShown(id) {
    const notification = shown.get(id);
    insist(shown.delete(id), `No notification "${id}" is showing`);
    return notification;
  }

  function tap(id, appState) {
    unreadTap = {notification: takeShown(id), pressAction: {id: 'default'}};
    return emit('press', unreadTap, appState);
  }

  function launch() {
    receivers = new Map();
    unreadTap = null;
    const appStates = {[EVENT]: 'foreground', [IOS_BACKGROUND_EVENT]: 'background'};
    const {listenForTaps, notifier} = loadAdapterOn({
      Platform: {OS: platform},
      NativeModules: {NotifeeApiModule: nativeModule},
      NativeEventEmitter: class {
        addListener = (name, receiver) => receivers.set(appStates[name], receiver);
      },
      AppRegistry: {registerHeadlessTask: (name, provide) => name === EVENT && receivers.set('background', provide())},
    });
    listenForTaps();
    return notifier;
  }

  return {
    // Starts a new app process, as an entry does, and gives its real `notifier`.
    launch,
    // The same, started by a tap on a showing notification.
    launchByTap(id) {
      const notifier = launch();
      launchIntent = {notification: shown.get(id)};
      tap(id, android ? 'background' : 'foreground');
      return notifier;
    },
    // Taps a showing notification while the app runs in the 'foreground' or the 'background'.
    tap,
    dismiss: (id) => emit('dismissed', {notification: takeShown(id)}),

    // Fires what is due by the given time.
    deliver(until = Date.now()) {
      for (const [id, {notification, trigger, armed}] of waiting) {
        if (armed && trigger.timestamp <= until) {
          waiting.delete(id);
          if (permission === 'granted' && !channels.get(notification.android?.channelId)?.blocked) {
            shown.set(id, notification);
            emit('delivered', {notification});
          }
        }
      }
    },

    setPermission(next) {
      permission = next;
    },
    blockChannels: () => channels.forEach((channel) => (channel.blocked = true)),
    fail(method, times = Infinity) {
      insist(method in methods, `Notifee has no native method "${method}"`);
      failures.set(method, times);
    },
    recover: () => failures.clear(),
    empty: () => waiting.clear(),
    // Android drops a stopped app's alarms, while Notifee goes on listing them.
    forceStop: () => waiting.forEach((entry) => (entry.armed = !android)),

    // What the system holds, nearest first, as `{notification, trigger, armed}`.
    waiting: () => [...waiting.values()].sort((a, b) => a.trigger.timestamp - b.trigger.timestamp),
    shown: () => [...shown.values()],
    // The arguments of each call to a native method.
    callsTo: (name) => calls.filter(({method}) => method === name).map(({args}) => args),
    // Why the native half refused calls, since the app swallows a scheduler's errors.
    refusals: () => [...refusals],
  };
}
