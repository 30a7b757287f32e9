import type { AlarmScheduler, NotificationPermission, NotificationRequest } from '@/services';

const MAX_PENDING_COUNT = 64;

/** Behaves like iOS, which silently drops the requests beyond 64. */
export class FakeAlarmScheduler implements AlarmScheduler {
  readonly notificationBudget = 60;
  readonly requests = new Map<string, NotificationRequest>();
  permission: NotificationPermission = 'granted';
  /** The user's answer to the prompt. */
  promptResult: NotificationPermission = 'granted';
  /** `schedule` rejects once it has accepted this many more requests. */
  remainingAcceptCount = Infinity;
  scheduleDelayMs = 0;

  async schedule(notifications: readonly NotificationRequest[]): Promise<void> {
    if (this.scheduleDelayMs > 0 && notifications.length > 0) {
      await new Promise((resolve) => setTimeout(resolve, this.scheduleDelayMs));
    }
    for (const notification of notifications) {
      if (this.remainingAcceptCount <= 0) throw new Error(`Refused id=${notification.id}.`);
      this.remainingAcceptCount -= 1;
      this.requests.set(notification.id, notification);

      const [oldestId] = this.requests.keys();
      if (this.requests.size > MAX_PENDING_COUNT) this.requests.delete(oldestId);
    }
  }

  async cancel(notificationIds: readonly string[]): Promise<void> {
    notificationIds.forEach((id) => this.requests.delete(id));
  }

  async getPendingIds(): Promise<string[]> {
    return [...this.requests.keys()];
  }

  async getPermissionState(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined') this.permission = this.promptResult;
    return this.permission;
  }

  /** Soonest first. */
  listPending(): NotificationRequest[] {
    return [...this.requests.values()].sort(
      (first, second) => first.fireAt.getTime() - second.fireAt.getTime(),
    );
  }

  /** Removes and returns the requests that the system has delivered by `now`. */
  deliverDue(now: Date): NotificationRequest[] {
    const dueRequests = this.listPending().filter(({ fireAt }) => fireAt <= now);
    dueRequests.forEach(({ id }) => this.requests.delete(id));
    return dueRequests;
  }
}
