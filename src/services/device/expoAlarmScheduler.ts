import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { MS_PER_SECOND } from '@/domain/time';

import type {
  AlarmScheduler,
  NotificationPermission,
  NotificationRequest,
} from '../AlarmScheduler';
import {
  ALARM_CHANNEL_ID,
  ALARM_SOUND_FILE,
  ensureChannels,
  REMINDER_CHANNEL_ID,
} from './notificationChannels';

/** iOS rejects a past date and Android drops it silently, so triggers keep this margin. */
const MIN_LEAD_MS = 5000;

function toExpoRequest(request: NotificationRequest): Notifications.NotificationRequestInput {
  const { id, title, body, hasSound, target, fireAt } = request;
  const triggerMs = Math.max(fireAt.getTime(), Date.now() + MIN_LEAD_MS);

  return {
    identifier: id,
    content: {
      title,
      body,
      sound: hasSound ? ALARM_SOUND_FILE : false,
      interruptionLevel: 'timeSensitive',
      priority: Notifications.AndroidNotificationPriority.HIGH,
      // iOS stores `data` as a property list, which has no null.
      data: {
        fireAt: fireAt.toISOString(),
        ...(target && { date: target.date }),
        ...(target?.placeId && { placeId: target.placeId }),
      },
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: Math.ceil(triggerMs / MS_PER_SECOND) * MS_PER_SECOND,
      channelId: hasSound ? ALARM_CHANNEL_ID : REMINDER_CHANNEL_ID,
    },
  };
}

async function getPermissionState(): Promise<NotificationPermission> {
  const { status, granted, canAskAgain, ios } = await Notifications.getPermissionsAsync();
  // Android 13 reports "denied" before the first prompt, so the status alone is not enough.
  if (!granted) return canAskAgain ? 'undetermined' : 'denied';
  if (status !== Notifications.PermissionStatus.GRANTED) return 'denied';

  const channels = await ensureChannels();
  const isChannelBlocked = channels.some(
    (channel) => channel?.importance === Notifications.AndroidImportance.NONE,
  );
  return isChannelBlocked || ios?.allowsSound === false ? 'channelBlocked' : 'granted';
}

export const expoAlarmScheduler: AlarmScheduler = {
  // iOS keeps 64 pending requests, and Android throws at 500.
  notificationBudget: Platform.OS === 'ios' ? 60 : 400,
  getPermissionState,

  async schedule(notifications) {
    await ensureChannels();
    for (const notification of notifications) {
      await Notifications.scheduleNotificationAsync(toExpoRequest(notification));
    }
  },

  async cancel(notificationIds) {
    await Promise.all(
      notificationIds.map((id) => Notifications.cancelScheduledNotificationAsync(id)),
    );
  },

  async getPendingIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier }) => identifier);
  },

  async requestPermission() {
    // Android 13 shows its prompt only after a channel exists.
    await ensureChannels();
    await Notifications.requestPermissionsAsync({
      android: {},
      ios: { allowAlert: true, allowSound: true, allowBadge: false },
    });
    return getPermissionState();
  },
};
