import { type Alarm, isFollowingUser } from '@/domain/alarms';
import { chooseFixTimeZone, getDistanceKm, type Position } from '@/domain/places';
import { SIGNIFICANT_MOVE_KM } from '@/services';

import { promptForPermission } from './permissions';
import type { FixStatus } from './state';
import type { ActionContext } from './storeContext';

const FIX_TIMEOUT_MS = 15_000;

export interface LocationActions {
  /** Requests a position if permitted. One that arrives after the timeout is still used. */
  refreshFix(): Promise<void>;
  /** Shows the system prompt if it is still available, else opens the system settings. */
  allowLocation(): Promise<void>;
  /** Like `allowLocation`, followed by the background permission. */
  allowBackgroundLocation(): Promise<void>;
  /** Entry point of the background location task. */
  handleBackgroundPosition(position: Position): Promise<void>;
}

function hasMovedFromPlan({ plannedLocation }: Alarm, position: Position): boolean {
  return !plannedLocation || getDistanceKm(plannedLocation, position) >= SIGNIFICANT_MOVE_KM;
}

export function createLocationActions(context: ActionContext): LocationActions {
  const { services, getState, setState, hydrateState, commitChanges, syncAlarms } = context;
  const { clock, location, systemSettings } = services;
  let latestRequestId = 0;

  async function storeFix(position: Position): Promise<void> {
    const { fix } = getState();
    // A stored time in the future comes from a wrong clock and must not block later positions.
    const isOutdated = fix && position.fixedAt < fix.fixedAt && fix.fixedAt <= clock.getNow();
    if (isOutdated) return;

    const timeZoneId = chooseFixTimeZone(position, clock.getTimeZoneId());
    await commitChanges({ fix: { ...position, timeZoneId } });
  }

  async function refreshFix(): Promise<void> {
    const { locationPermissions, fixStatus } = getState();
    if (locationPermissions.foreground !== 'granted' || fixStatus === 'locating') return;

    latestRequestId += 1;
    const requestId = latestRequestId;
    function reportStatus(status: FixStatus): void {
      if (requestId === latestRequestId) setState({ fixStatus: status });
    }

    reportStatus('locating');
    const timeout = setTimeout(() => reportStatus('timedOut'), FIX_TIMEOUT_MS);
    const position = await location.getCurrentPosition().catch(() => null);
    clearTimeout(timeout);
    if (!position) return reportStatus('failed');

    await storeFix(position);
    reportStatus('idle');
    await syncAlarms();
  }

  async function allowLocation(): Promise<void> {
    if (getState().locationPermissions.foreground === 'blocked')
      return systemSettings.openAppSettings();
    await promptForPermission(context, () => location.requestForegroundPermission());
    void refreshFix();
  }

  return {
    refreshFix,
    allowLocation,

    async allowBackgroundLocation() {
      if (getState().locationPermissions.foreground !== 'granted') await allowLocation();

      const { foreground, background } = getState().locationPermissions;
      if (foreground !== 'granted' || background === 'granted') return;
      if (background === 'blocked') return systemSettings.openAppSettings();
      await promptForPermission(context, () => location.requestBackgroundPermission());
      await syncAlarms();
    },

    async handleBackgroundPosition(position) {
      await hydrateState();
      await storeFix(position);

      const followingAlarms = getState().alarms.filter(isFollowingUser);
      // Without such an alarm, the synchronization retries the storage or stops the updates.
      const needsSync =
        followingAlarms.length === 0 ||
        followingAlarms.some((alarm) => hasMovedFromPlan(alarm, position));
      if (needsSync) await syncAlarms();
    },
  };
}
