import type { NotificationRequest, Services } from '@/services';

/** A request this close to its time may be delivered before a replacement reaches the system. */
const IMMINENT_MS = 10_000;

export interface Reconciliation {
  requests: readonly NotificationRequest[];
  pendingIds: ReadonlySet<string>;
  /** Pending requests to keep although they are not in `requests`. */
  retainedIds: readonly string[];
  /** Fire times by request id from the stored plan, which an earlier process submitted. */
  storedFireTimes: ReadonlyMap<string, Date>;
}

/**
 * Returns a function that makes the system's pending requests equal `requests`. Its first call
 * resubmits them all, because Android still lists requests that a force-stop has disarmed. Later
 * calls submit only the differences.
 */
export function createNotificationReconciler({
  scheduler,
  clock,
}: Services): (reconciliation: Reconciliation) => Promise<void> {
  let submittedRequests: Map<string, NotificationRequest> | null = null;

  return async ({ requests, pendingIds, retainedIds, storedFireTimes }) => {
    function getSubmittedFireTime(id: string): Date | undefined {
      if (submittedRequests) return submittedRequests.get(id)?.fireAt;
      return pendingIds.has(id) ? storedFireTimes.get(id) : undefined;
    }

    function needsSubmission(request: NotificationRequest): boolean {
      const fireAtMs = request.fireAt.getTime();
      if (fireAtMs - clock.getNow().getTime() < IMMINENT_MS) {
        return getSubmittedFireTime(request.id)?.getTime() !== fireAtMs;
      }
      const isChanged =
        JSON.stringify(submittedRequests?.get(request.id)) !== JSON.stringify(request);
      return isChanged || !pendingIds.has(request.id);
    }

    // Cancelling first keeps the number of pending requests under the system's limit.
    const keptIds = new Set([...retainedIds, ...requests.map(({ id }) => id)]);
    await scheduler.cancel([...pendingIds].filter((id) => !keptIds.has(id)));

    const changedRequests = requests.filter(needsSubmission);
    // If `schedule` rejects midway, the next call resubmits everything.
    submittedRequests = new Map();
    await scheduler.schedule(changedRequests);
    submittedRequests = new Map(requests.map((request) => [request.id, request]));
  };
}
