import type { CurrentFix, Place, ZonedLocation } from '../places';
import type { Alarm, AlarmState } from './alarm';
import { advanceAlarm, applyDateLineCrossing, findLateOccurrence, markFired } from './delivery';
import { type DayOccurrence, findNextOccurrence, skipsMissingEvent } from './occurrences';

export type AlarmLocation = Place | CurrentFix;

export interface LocationSources {
  places: readonly Place[];
  fix: CurrentFix | null;
  defaultPlaceId: string | null;
}

export interface PlanningContext extends LocationSources {
  hasBackgroundPermission: boolean;
  now: Date;
}

export interface AlarmSchedule {
  /** The alarm with its state and next occurrence recomputed. */
  alarm: Alarm;
  location: AlarmLocation | null;
  /** An occurrence to deliver at once; see `findLateOccurrence`. */
  lateOccurrence: DayOccurrence | null;
}

/** An alarm that follows the user takes the last fix, else the default place. */
export function findAlarmLocation(
  placeId: string | null,
  { places, fix, defaultPlaceId }: LocationSources,
): AlarmLocation | null {
  if (placeId === null && fix) return fix;
  return places.find(({ id }) => id === (placeId ?? defaultPlaceId)) ?? null;
}

function clearPlan(alarm: Alarm, state: AlarmState, now: Date): Alarm {
  return {
    ...alarm,
    enabled: state !== 'paused',
    state,
    nextFireAt: null,
    nextOccurrenceDate: null,
    plannedLocation: null,
    lastComputedAt: now,
  };
}

function planNextOccurrence(
  alarm: Alarm,
  location: ZonedLocation | null,
  { hasBackgroundPermission, now }: PlanningContext,
): Alarm {
  if (!alarm.enabled) return clearPlan(alarm, 'paused', now);

  const isBlocked = alarm.placeId === null && !hasBackgroundPermission;
  if (!location) return clearPlan(alarm, isBlocked ? 'permissionBlocked' : 'noEvent', now);

  const next = findNextOccurrence(alarm, { location, now });
  if (!next && alarm.targetDate) return clearPlan(alarm, 'paused', now);

  const isEventMissing = !next || skipsMissingEvent(alarm, { location, now }, next.date);
  const eventState = isEventMissing ? 'noEvent' : 'scheduled';
  const { latitude, longitude, timeZoneId } = location;
  return {
    ...alarm,
    state: isBlocked ? 'permissionBlocked' : eventState,
    nextFireAt: next?.fireAt ?? null,
    nextOccurrenceDate: next?.date ?? null,
    plannedLocation: { latitude, longitude, timeZoneId },
    lastComputedAt: now,
  };
}

export function computeAlarmSchedule(storedAlarm: Alarm, context: PlanningContext): AlarmSchedule {
  const location = findAlarmLocation(storedAlarm.placeId, context);
  const advancedAlarm = advanceAlarm(storedAlarm, context.now);
  if (!location || !advancedAlarm.enabled) {
    return {
      alarm: planNextOccurrence(advancedAlarm, location, context),
      location,
      lateOccurrence: null,
    };
  }

  const movedAlarm = applyDateLineCrossing(advancedAlarm, location, context.now);
  const lateOccurrence = findLateOccurrence(movedAlarm, location, context.now);
  const alarm = lateOccurrence ? markFired(movedAlarm, lateOccurrence.date) : movedAlarm;
  return { alarm: planNextOccurrence(alarm, location, context), location, lateOccurrence };
}
