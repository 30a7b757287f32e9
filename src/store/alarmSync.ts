import { type Alarm, getNotificationId, isFollowingUser, planNotifications } from '@/domain/alarms';

import { createNotificationReconciler } from './notificationReconciler';
import { createPlanRequests, TEST_NOTIFICATION_ID } from './notificationRequests';
import { readPermissions } from './permissions';
import { canNotify, getPlanningContext, isStorageLoaded } from './selectors';
import { serializeTask } from './serializeTask';
import type { StoreContext } from './storeContext';

function getNextFireTimes(alarms: readonly Alarm[]): Map<string, Date> {
  return new Map(
    alarms.flatMap(({ id, nextOccurrenceDate, nextFireAt }) =>
      nextOccurrenceDate && nextFireAt
        ? [[getNotificationId(id, nextOccurrenceDate), nextFireAt]]
        : [],
    ),
  );
}

/**
 * Returns the one function that applies the alarms to the device. Its runs never overlap, and it
 * reports a refusal in the state instead of rejecting.
 */
export function createAlarmSync(context: StoreContext): () => Promise<void> {
  const { services, getState, setState, hydrate, commit } = context;
  const reconcileNotifications = createNotificationReconciler(services);

  async function syncNotifications(): Promise<void> {
    const pendingIds = new Set(await services.scheduler.getPendingIds());

    // Nothing is awaited between reading the state and committing it, so no edit is overwritten.
    const state = getState();
    const now = services.clock.getNow();
    const plan = planNotifications({
      ...getPlanningContext(state, now),
      alarms: state.alarms,
      notificationBudget: services.scheduler.notificationBudget,
      pendingIds,
    });
    if (plan.alarms.length > 0) await commit({ alarms: plan.alarms });

    await reconcileNotifications({
      requests: canNotify(state) ? createPlanRequests(plan, state.settings.use24h, now) : [],
      pendingIds,
      retainedIds: [...plan.dueIds, TEST_NOTIFICATION_ID],
      storedFireTimes: getNextFireTimes(state.alarms),
    });
    setState({ scheduleExpiresAt: plan.expiry?.expiresAt ?? null });
  }

  async function syncBackgroundLocation(): Promise<void> {
    const { alarms, locationPermissions } = getState();
    const isNeeded = locationPermissions.background === 'granted' && alarms.some(isFollowingUser);
    try {
      if (isNeeded) await services.location.startBackgroundUpdates();
      else await services.location.stopBackgroundUpdates();
      setState({ isBackgroundLocationRefused: false });
    } catch {
      setState({ isBackgroundLocationRefused: isNeeded });
    }
  }

  return serializeTask(async () => {
    await hydrate();
    try {
      await readPermissions(context);
      if (!isStorageLoaded(getState())) return;

      await syncNotifications().finally(syncBackgroundLocation);
      setState({ isSchedulingRefused: false });
    } catch {
      setState({ isSchedulingRefused: true });
    }
  });
}
