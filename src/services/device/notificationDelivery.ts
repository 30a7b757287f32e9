import * as Notifications from 'expo-notifications';
import { z } from 'zod';

import type { NotificationTarget } from '../AlarmScheduler';
import type { Subscribable } from '../Subscribable';

const targetSchema = z.object({ placeId: z.string().nullable().default(null), date: z.iso.date() });

/** Without a handler, the system hides notifications while the app is open. */
export function showNotificationsInForeground(): void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // This only permits sound: a silent reminder has none in its content or its channel.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
}

export const expoNotificationTaps: Subscribable<NotificationTarget> = {
  subscribe(listener) {
    function handleResponse(response: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      const target = targetSchema.safeParse(response.notification.request.content.data);
      if (target.success) listener(target.data);
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
