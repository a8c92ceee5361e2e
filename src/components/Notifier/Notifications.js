import {AndroidImportance, AndroidStyle} from '@notifee/react-native';
import {Platform} from 'react-native';
import uuid from 'react-native-uuid';

export const channel = {id: 'reminders', name: 'Reminders', importance: AndroidImportance.DEFAULT, sound: 'default'};

const htmlOf = {'&': '&amp;', '<': '&lt;', '>': '&gt;', '\n': '<br>'};

// Android reads a notification's text as HTML, and iOS shows it as it is.
const shown = (text) => (Platform.OS === 'android' ? text.replace(/[&<>\n]/g, (sign) => htmlOf[sign]) : text);

export function notificationOf(reminder) {
  const body = shown(reminder.body);
  return {
    id: reminder.id,
    title: shown(reminder.title),
    body,
    // As JSON the reminder comes back unchanged, although Notifee refuses null in `data`.
    data: {reminder: JSON.stringify(reminder), tapId: uuid.v4()},
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      color: '#0f7b7b',
      pressAction: {id: 'default'},
      style: {type: AndroidStyle.BIGTEXT, text: body},
    },
    ios: {sound: 'default'},
  };
}

export const reminderOf = (notification) => JSON.parse(notification.data.reminder);
