import type { ZonedLocation } from '../places';
import {
  computeDaySolar,
  computeDaySolarByIndex,
  type DaySolar,
  findDayIndexAt,
  iterateDaysInRange,
} from '../solar';
import { addMinutes, getWeekday, type LocalDate, roundToMinute } from '../time';
import type { AlarmRule } from './alarm';
import { getAlarmEventTime, getRequiredElevations } from './eventTime';
import { hasWeekday, ONCE } from './repeatDays';

export interface Occurrence {
  /** The solar day; `fireAt` can fall on the adjacent date. */
  date: LocalDate;
  fireAt: Date;
}

export interface DayOccurrence extends Occurrence {
  day: DaySolar;
}

export interface OccurrenceQuery {
  location: ZonedLocation;
  now: Date;
}

/** The fire time on `day`, whether or not the rule selects that day. */
export function getFireTime(
  { eventType, offsetMin }: Pick<AlarmRule, 'eventType' | 'offsetMin'>,
  day: DaySolar,
): Date | null {
  const eventTime = getAlarmEventTime(day, eventType);
  return eventTime && addMinutes(roundToMinute(eventTime), offsetMin);
}

function getTargetDate(rule: AlarmRule): LocalDate | null {
  return rule.repeatDays === ONCE ? rule.targetDate : null;
}

function isEligibleDate(rule: AlarmRule, date: LocalDate): boolean {
  if (rule.lastFiredDate && date <= rule.lastFiredDate) return false;
  return rule.repeatDays === ONCE || hasWeekday(rule.repeatDays, getWeekday(date));
}

/** Yields the occurrences after `now` in order, at most one per date. */
export function* iterateOccurrences(
  rule: AlarmRule,
  { location, now }: OccurrenceQuery,
): Generator<DayOccurrence, undefined> {
  const targetDate = getTargetDate(rule);
  // A positive offset can move the previous solar day's fire time past `now`.
  const startIndex = targetDate
    ? computeDaySolar(location, targetDate).index
    : findDayIndexAt(location.longitude, now) - 1;

  let previousDate: LocalDate | null = null;
  for (const day of iterateDaysInRange(
    location,
    startIndex,
    getRequiredElevations(rule.eventType),
  )) {
    const fireAt = getFireTime(rule, day);
    if (!fireAt || day.date === previousDate || !isEligibleDate(rule, day.date)) continue;

    previousDate = day.date;
    const isAhead = fireAt > now;
    if (isAhead) yield { date: day.date, fireAt, day };
    if (targetDate || (isAhead && rule.repeatDays === ONCE)) return;
  }
}

export function findNextOccurrence(
  rule: AlarmRule,
  query: OccurrenceQuery,
): DayOccurrence | undefined {
  return iterateOccurrences(rule, query).next().value;
}

export function computeOccurrences(
  rule: AlarmRule,
  { occurrenceCount, ...query }: OccurrenceQuery & { occurrenceCount: number },
): Occurrence[] {
  const iterator = iterateOccurrences(rule, query);
  const occurrences: Occurrence[] = [];
  while (occurrences.length < occurrenceCount) {
    const { value } = iterator.next();
    if (!value) break;
    occurrences.push({ date: value.date, fireAt: value.fireAt });
  }
  return occurrences;
}

/** True when the rule selects a day before `nextDate` on which its event does not occur. */
export function skipsMissingEvent(
  rule: AlarmRule,
  { location, now }: OccurrenceQuery,
  nextDate: LocalDate,
): boolean {
  const targetDate = getTargetDate(rule);
  if (targetDate) return nextDate > targetDate;

  let day = computeDaySolarByIndex(location, findDayIndexAt(location.longitude, now));
  while (day.date < nextDate) {
    if (isEligibleDate(rule, day.date) && !getFireTime(rule, day)) return true;
    day = computeDaySolarByIndex(location, day.index + 1);
  }
  return false;
}
