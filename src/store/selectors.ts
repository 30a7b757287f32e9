import {
  type AlarmLocation,
  findAlarmLocation,
  type LocationSources,
  type PlanningContext,
} from '@/domain/alarms';
import { memoize } from '@/domain/memoize';
import { CURRENT_PLACE_ID, type CurrentFix, findSamePlace, type Place } from '@/domain/places';
import { translate } from '@/locales';
import type { NotificationPermission } from '@/services';

import type { AppState } from './state';

/** Until this holds, the state contains defaults that must not replace the stored data. */
export function isStorageLoaded({ storageStatus }: AppState): boolean {
  return storageStatus === 'ready' || storageStatus === 'writeFailed';
}

export function canNotify({ notificationPermission }: AppState): boolean {
  return notificationPermission === 'granted' || notificationPermission === 'channelBlocked';
}

export function isLocationRefused({ locationPermissions: { foreground } }: AppState): boolean {
  return foreground === 'denied' || foreground === 'blocked';
}

// A selector must return the same object for the same state.
const toCurrentPlace = memoize(
  ({ latitude, longitude, timeZoneId, fixedAt }: CurrentFix): Place => ({
    id: CURRENT_PLACE_ID,
    name: translate('common.currentLocation'),
    latitude,
    longitude,
    timeZoneId,
    isCurrent: true,
    createdAt: fixedAt,
  }),
  2,
);

export function selectCurrentPlace(state: AppState): Place | null {
  return state.fix && !isLocationRefused(state) ? toCurrentPlace(state.fix) : null;
}

export function selectPlace({ places }: AppState, placeId: string | null): Place | null {
  return places.find(({ id }) => id === placeId) ?? null;
}

export function selectDefaultPlace(state: AppState): Place | null {
  return selectPlace(state, state.settings.defaultPlaceId) ?? state.places.at(0) ?? null;
}

/** The place that Today, Golden hour and Almanac show. */
export function selectActivePlace(state: AppState): Place | null {
  return (
    selectPlace(state, state.settings.lastSelectedPlaceId) ??
    selectCurrentPlace(state) ??
    selectDefaultPlace(state)
  );
}

function getLocationSources(state: AppState): LocationSources {
  return {
    places: state.places,
    fix: state.fix,
    defaultPlaceId: selectDefaultPlace(state)?.id ?? null,
  };
}

/** Where an alarm with `placeId` is computed. `CURRENT_PLACE_ID` resolves as it does on saving. */
export function selectAlarmLocation(state: AppState, placeId: string | null): AlarmLocation | null {
  if (placeId !== CURRENT_PLACE_ID) return findAlarmLocation(placeId, getLocationSources(state));
  return state.fix && (findSamePlace(state.places, state.fix) ?? state.fix);
}

export function getPlanningContext(state: AppState, now: Date): PlanningContext {
  return {
    ...getLocationSources(state),
    hasBackgroundPermission: state.locationPermissions.background === 'granted',
    now,
  };
}

export type DeliveryIssue =
  Exclude<NotificationPermission, 'granted'> | 'schedulingRefused' | 'locationRefused';

/** The most severe reason why an enabled alarm may not ring as set. */
export function selectDeliveryIssue(state: AppState): DeliveryIssue | null {
  const { alarms, notificationPermission: permission } = state;
  if (!alarms.some(({ enabled }) => enabled)) return null;
  if (permission === 'denied' || permission === 'undetermined') return permission;
  if (state.isSchedulingRefused) return 'schedulingRefused';
  if (permission === 'channelBlocked') return permission;
  return state.isBackgroundLocationRefused ? 'locationRefused' : null;
}

export function selectStorageIssue({
  storageStatus,
  settings,
}: AppState): 'unreadable' | 'writeFailed' | 'recovered' | null {
  if (storageStatus === 'unreadable' || storageStatus === 'writeFailed') return storageStatus;
  return settings.hasRecoveryNotice ? 'recovered' : null;
}
