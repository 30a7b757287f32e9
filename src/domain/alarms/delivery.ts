// The system delivers notifications without running JavaScript, so deliveries are inferred.
import type { ZonedLocation } from '../places';
import { computeDaySolar } from '../solar';
import {
  addDays,
  addMinutes,
  getLocalDate,
  getZoneDifferenceMinutes,
  type LocalDate,
  MINUTES_PER_DAY,
} from '../time';
import type { Alarm } from './alarm';
import { type DayOccurrence, getFireTime, iterateOccurrences } from './occurrences';
import { ONCE } from './repeatDays';

const MAX_LATE_DELIVERY_MIN = 60;
/** No move brings back a solar day that is further than this from now. */
const TRAVEL_RANGE_MIN = 3 * MINUTES_PER_DAY;
/** A clock that goes back this far (Hong Kong to San Francisco) has crossed the date line. */
const DATE_LINE_SHIFT_MIN = 15 * 60;

export function markFired(alarm: Alarm, date: LocalDate): Alarm {
  return {
    ...alarm,
    enabled: alarm.repeatDays !== ONCE,
    lastFiredDate: date,
    nextFireAt: null,
    nextOccurrenceDate: null,
  };
}

/** A clock that was set ahead leaves a `lastFiredDate` that would silence the alarm until then. */
function clearFutureFiredDate(alarm: Alarm, now: Date): Alarm {
  const latestDate = getLocalDate('Etc/UTC', addMinutes(now, TRAVEL_RANGE_MIN));
  const isFuture = alarm.lastFiredDate !== null && alarm.lastFiredDate > latestDate;
  return isFuture ? { ...alarm, lastFiredDate: null } : alarm;
}

/** Records the occurrences of the previous plan that have fired, and finds the pending one. */
export function advanceAlarm(alarm: Alarm, now: Date): Alarm {
  const { plannedLocation, nextFireAt, nextOccurrenceDate } = alarm;
  if (!plannedLocation || !nextFireAt || !nextOccurrenceDate || nextFireAt > now) {
    return clearFutureFiredDate(alarm, now);
  }

  let firedAlarm = markFired(alarm, nextOccurrenceDate);
  if (!firedAlarm.enabled) return firedAlarm;

  const query = { location: plannedLocation, now: addMinutes(now, -TRAVEL_RANGE_MIN) };
  for (const { date, fireAt } of iterateOccurrences(firedAlarm, query)) {
    if (fireAt > now) return { ...firedAlarm, nextFireAt: fireAt, nextOccurrenceDate: date };
    firedAlarm = markFired(firedAlarm, date);
  }
  return firedAlarm;
}

/** After a move east across the date line, `lastFiredDate` recurs as a new solar day. */
export function applyDateLineCrossing(alarm: Alarm, location: ZonedLocation, now: Date): Alarm {
  const { plannedLocation, lastFiredDate } = alarm;
  if (!plannedLocation || !lastFiredDate) return alarm;

  const shiftMin = getZoneDifferenceMinutes(plannedLocation.timeZoneId, location.timeZoneId, now);
  return shiftMin < DATE_LINE_SHIFT_MIN
    ? alarm
    : { ...alarm, lastFiredDate: addDays(lastFiredDate, -1) };
}

/** The pending occurrence, if a move to `location` has put it less than an hour in the past. */
export function findLateOccurrence(
  alarm: Alarm,
  location: ZonedLocation,
  now: Date,
): DayOccurrence | null {
  if (!alarm.nextOccurrenceDate) return null;

  const day = computeDaySolar(location, alarm.nextOccurrenceDate);
  const fireAt = getFireTime(alarm, day);
  const isLate = fireAt && fireAt <= now && addMinutes(fireAt, MAX_LATE_DELIVERY_MIN) > now;
  return isLate ? { date: day.date, fireAt, day } : null;
}
