import { getLocalDate, MS_PER_MINUTE } from '@/domain/time';
import type { Unsubscribe } from '@/services';

import type { LocationActions } from './locationActions';
import { refreshPermissions } from './permissions';
import type { SettingsActions } from './settingsActions';
import type { ActionContext } from './storeContext';

export interface ForegroundActions {
  /** Launches the UI's state and keeps it current while the app is in the foreground. */
  startForegroundUpdates(): Unsubscribe;
  /** Retries storage, then rereads the permissions and the position and reschedules the alarms. */
  refreshState(): Promise<void>;
}

export function createForegroundActions(
  context: ActionContext,
  { refreshFix, setSelectedDate }: LocationActions & SettingsActions,
): ForegroundActions {
  const { services, getState, setState, hydrateState, flushWrites, syncAlarms } = context;
  const { clock, lifecycle, network } = services;
  let tickTimeout: ReturnType<typeof setTimeout> | undefined;

  function stopClock(): void {
    clearTimeout(tickTimeout);
  }

  function updateClock(): void {
    const now = clock.getNow();
    setState({ now, deviceZoneId: clock.getTimeZoneId() });
    // A selected date that has become today follows the clock from here on.
    setSelectedDate(getState().selectedDate);
    stopClock();
    tickTimeout = setTimeout(handleTick, MS_PER_MINUTE - (now.getTime() % MS_PER_MINUTE));
  }

  function handleTick(): void {
    const previousDate = getLocalDate(getState().deviceZoneId, getState().now);
    updateClock();

    const { now, deviceZoneId, alarms } = getState();
    const hasAlarmFired = alarms.some(({ nextFireAt }) => nextFireAt && nextFireAt <= now);
    if (hasAlarmFired || getLocalDate(deviceZoneId, now) !== previousDate) void syncAlarms();
  }

  async function refreshState(): Promise<void> {
    await Promise.all([hydrateState(), flushWrites(), refreshPermissions(context)]);
    void refreshFix();
    setState({ isLaunched: true });
    await syncAlarms();
  }

  function handleLifecycleChange(isInForeground: boolean): void {
    if (!isInForeground) return stopClock();
    updateClock();
    void refreshState();
  }

  return {
    refreshState,

    startForegroundUpdates() {
      const unsubscribeLifecycle = lifecycle.subscribe(handleLifecycleChange);
      const unsubscribeNetwork = network.subscribe((isOnline) => setState({ isOnline }));
      handleLifecycleChange(lifecycle.isInForeground());

      return () => {
        unsubscribeLifecycle();
        unsubscribeNetwork();
        stopClock();
      };
    },
  };
}
