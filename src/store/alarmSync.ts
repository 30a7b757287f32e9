import { type Alarm, getNotificationId, isFollowingUser, planNotifications } from '@/domain/alarms';
import { getDistanceKm } from '@/domain/places';

import { createNotificationReconciler } from './notificationReconciler';
import { createPlanRequests, TEST_NOTIFICATION_ID } from './notificationRequests';
import { readLocationPermissions, readNotificationPermission } from './permissions';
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
 * After a refusal, the system may still hold the requests for an alarm's previous location. Keeping
 * that plan makes the next run infer their delivery, and retry the move. Edited alarms stay.
 */
function revertMoves(alarms: Alarm[], previousAlarms: Alarm[], plannedAlarms: Alarm[]): Alarm[] {
  return alarms.map((alarm) => {
    const previousAlarm: Alarm | undefined = previousAlarms[plannedAlarms.indexOf(alarm)];
    const from = previousAlarm?.plannedLocation;
    const to = alarm.plannedLocation;
    return from && to && getDistanceKm(from, to) > 0 ? previousAlarm : alarm;
  });
}

/**
 * Returns the one function that applies the alarms to the device. Its runs never overlap, and it
 * reports a refusal in the state instead of rejecting.
 */
export function createAlarmSync(context: StoreContext): () => Promise<void> {
  const { services, getState, setState, hydrateState, commitChanges } = context;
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
    if (plan.alarms.length > 0) await commitChanges({ alarms: plan.alarms });

    try {
      await reconcileNotifications({
        requests: canNotify(state) ? createPlanRequests(plan, state.settings.use24h, now) : [],
        pendingIds,
        retainedIds: [...plan.dueIds, TEST_NOTIFICATION_ID],
        storedFireTimes: getNextFireTimes(state.alarms),
      });
    } catch (error) {
      await commitChanges({ alarms: revertMoves(getState().alarms, state.alarms, plan.alarms) });
      throw error;
    }
    setState({ scheduleExpiresAt: plan.expiry?.expiresAt ?? null });
  }

  async function syncBackgroundLocation(): Promise<void> {
    const { alarms, locationPermissions } = getState();
    const isNeeded = locationPermissions.background === 'granted' && alarms.some(isFollowingUser);
    if (isNeeded) await services.location.startBackgroundUpdates();
    else await services.location.stopBackgroundUpdates();
  }

  return serializeTask(async () => {
    const notificationPermissionRead = readNotificationPermission(context);
    const locationPermissionRead = readLocationPermissions(context);
    await Promise.allSettled([hydrateState(), notificationPermissionRead, locationPermissionRead]);
    if (!isStorageLoaded(getState())) return;

    // A rejected read skips its step, because an unknown permission must not cancel anything.
    // Notifications come first, because planning can disable the last alarm that follows the user.
    const [notifications] = await Promise.allSettled([
      notificationPermissionRead.then(syncNotifications),
    ]);
    const [location] = await Promise.allSettled([
      locationPermissionRead.then(syncBackgroundLocation),
    ]);
    setState({
      isSchedulingRefused: notifications.status === 'rejected',
      isBackgroundLocationRefused:
        location.status === 'rejected' && getState().alarms.some(isFollowingUser),
    });
  });
}
