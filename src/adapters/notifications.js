import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { subscribeToPresses } from './notificationPresses';

/**
 * @typedef {object} LocalNotification
 * @property {string} id Replaces an earlier notification with the same id.
 * @property {string} title
 * @property {string} body
 * @property {object} [data] JSON that `onPress` listeners receive.
 */

const ANDROID_CHANNEL = {
  id: 'activity',
  name: 'Replies, leads and follow-ups',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

export const notifications = {
  /** @returns {Promise<boolean>} Whether the app may show notifications. */
  async requestPermission() {
    const { authorizationStatus } = await notifee.requestPermission();
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  },

  /** @param {LocalNotification} notification */
  async showNotification(notification) {
    await notifee.createChannel(ANDROID_CHANNEL);
    await notifee.displayNotification(buildNotification(notification));
  },

  /** @param {LocalNotification & {date: Date}} notification `date` must be in the future. */
  async scheduleNotification({ date, ...notification }) {
    await notifee.createChannel(ANDROID_CHANNEL);
    await notifee.createTriggerNotification(buildNotification(notification), {
      type: TriggerType.TIMESTAMP,
      timestamp: date.getTime(),
      // An inexact alarm fires in Doze mode and needs no SCHEDULE_EXACT_ALARM.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  },

  /** @param {string} id A shown or scheduled notification. */
  async cancelNotification(id) {
    await notifee.cancelNotification(id);
  },

  async cancelAllNotifications() {
    await notifee.cancelAllNotifications();
  },

  /** @returns {Promise<string[]>} */
  getScheduledNotificationIds() {
    return notifee.getTriggerNotificationIds();
  },

  onPress: subscribeToPresses,
};

function buildNotification({ id, title, body, data = {} }) {
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    // notifee rejects null and boolean values in data.
    data: { json: JSON.stringify(data) },
    android: {
      channelId: ANDROID_CHANNEL.id,
      smallIcon: 'ic_notification',
      // Without pressAction, a press does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

// notifee parses title and body as HTML on Android.
function escapeText(text) {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}
