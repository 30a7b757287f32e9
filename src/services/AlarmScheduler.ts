import type { LocalDate } from '@/domain/time';

/**
 * `undetermined`: a request shows the system prompt. `denied`: only the system settings can grant
 * it. `channelBlocked`: granted, but an Android channel or the iOS sound is switched off.
 */
export type NotificationPermission = 'undetermined' | 'granted' | 'channelBlocked' | 'denied';

/** What a tap on a notification opens. A null `placeId` is the current location. */
export interface NotificationTarget {
  placeId: string | null;
  date: LocalDate;
}

export interface NotificationRequest {
  id: string;
  fireAt: Date;
  title: string;
  body: string;
  hasSound: boolean;
  target: NotificationTarget | null;
}

export interface AlarmScheduler {
  /** Number of alarm occurrences that may be pending at once, across all alarms. */
  readonly notificationBudget: number;
  /**
   * Submits in array order and rejects at the first refusal. A repeated id replaces the pending
   * request. A `fireAt` that is not in the future is delivered as soon as the system allows.
   */
  schedule(notifications: readonly NotificationRequest[]): Promise<void>;
  cancel(notificationIds: readonly string[]): Promise<void>;
  getPendingIds(): Promise<string[]>;
  getPermissionState(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
}
