import { isSamePlace, type Place } from '../places';
import { type DayPeriod, type DaySolar, GOLDEN_BOUNDARIES, type GoldenHour } from '../solar';
import { getWeekday, type LocalDate } from '../time';
import type { Alarm } from './alarm';
import { getFireTime } from './occurrences';
import { hasWeekday, ONCE } from './repeatDays';

/** The enabled alarms of `place`. The user's position shares its alarms with a saved place there. */
export function filterAlarmsOfPlace(alarms: readonly Alarm[], place: Place): Alarm[] {
  return alarms.filter(({ placeId, plannedLocation }) => {
    if (!plannedLocation) return false;
    const isMatchedByPosition = place.isCurrent || placeId === null;
    return isMatchedByPosition ? isSamePlace(plannedLocation, place) : placeId === place.id;
  });
}

export function isDateSelected(alarm: Alarm, date: LocalDate): boolean {
  return alarm.repeatDays === ONCE
    ? alarm.nextOccurrenceDate === date
    : hasWeekday(alarm.repeatDays, getWeekday(date));
}

export function filterAlarmsOnDay(alarms: readonly Alarm[], day: DaySolar): Alarm[] {
  return alarms.filter((alarm) => isDateSelected(alarm, day.date) && getFireTime(alarm, day));
}

/** The alarms for the start of one golden window. A merged window takes those of both periods. */
export function filterGoldenReminders(
  alarms: readonly Alarm[],
  { isMerged }: GoldenHour,
  period: DayPeriod,
): Alarm[] {
  return alarms.filter(({ eventType }) => {
    const boundary = GOLDEN_BOUNDARIES[eventType];
    return boundary?.bound === 'start' && (isMerged || boundary.period === period);
  });
}
