import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { translate } from '@/locales';

/** Bundled by the expo-notifications plugin in app.config.ts. */
export const ALARM_SOUND_FILE = 'sun_alarm.wav';

// Android fixes a channel's sound and importance at creation. Changing either needs a new id.
export const ALARM_CHANNEL_ID = 'alarms-v1';
export const REMINDER_CHANNEL_ID = 'reminders-v1';

/** Creates the Android channels if they are missing, and returns them with the user's changes. */
export async function ensureChannels(): Promise<(Notifications.NotificationChannel | null)[]> {
  if (Platform.OS !== 'android') return [];

  return Promise.all([
    Notifications.setNotificationChannelAsync(ALARM_CHANNEL_ID, {
      name: translate('notifications.channels.alarm'),
      importance: Notifications.AndroidImportance.HIGH,
      sound: ALARM_SOUND_FILE,
      audioAttributes: {
        usage: Notifications.AndroidAudioUsage.ALARM,
        contentType: Notifications.AndroidAudioContentType.SONIFICATION,
      },
      enableVibrate: true,
      vibrationPattern: [0, 500, 300, 500, 300, 500],
    }),
    Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
      name: translate('notifications.channels.reminder'),
      importance: Notifications.AndroidImportance.HIGH,
      sound: null,
      enableVibrate: false,
    }),
  ]);
}
