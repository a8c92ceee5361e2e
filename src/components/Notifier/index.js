import notifee, {AlarmType, AuthorizationStatus, TriggerType} from '@notifee/react-native';
import {channel, notificationOf, reminderOf} from './Notifications';
import {onPress} from './Taps';

export {listenForTaps} from './Taps';

// On Android the wearer can block the channel while the app itself stays allowed.
const allows = async ({authorizationStatus}) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED && !(await notifee.isChannelBlocked(channel.id));

export const notifier = {
  isAllowed: async () => allows(await notifee.getNotificationSettings()),

  requestPermission: async () => allows(await notifee.requestPermission()),

  async schedule(reminder) {
    await notifee.createChannel(channel);
    await notifee.createTriggerNotification(notificationOf(reminder), {
      type: TriggerType.TIMESTAMP,
      timestamp: reminder.at,
      // An inexact alarm needs no special permission, and still fires while the phone dozes.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    });
  },

  scheduled: async () => (await notifee.getTriggerNotifications()).map(({notification}) => reminderOf(notification)),

  cancel: (ids) => notifee.cancelTriggerNotifications(ids),

  clearShown: () => notifee.cancelDisplayedNotifications(),

  onPress,
};
