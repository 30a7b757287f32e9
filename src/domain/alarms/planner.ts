import { floorToMinute, type LocalDate, MS_PER_DAY } from '../time';
import type { Alarm } from './alarm';
import { type AlarmLocation, computeAlarmSchedule, type PlanningContext } from './alarmSchedule';
import { type DayOccurrence, iterateOccurrences } from './occurrences';
import { ONCE } from './repeatDays';

const PREFERRED_OCCURRENCE_COUNT = 14;
const MAX_OCCURRENCE_COUNT = 60;
const EXPIRY_NOTICE_LEAD_MS = 2 * MS_PER_DAY;

export interface PlanInput extends PlanningContext {
  alarms: readonly Alarm[];
  notificationBudget: number;
  pendingIds: ReadonlySet<string>;
}

/** A `fireAt` that is not after the plan's `now` is a late delivery. */
export interface PlannedNotification extends DayOccurrence {
  id: string;
  alarm: Alarm;
  location: AlarmLocation;
}

export interface PlanExpiry {
  /** Fire time of the first occurrence that did not fit. */
  expiresAt: Date;
  /** When to ask the user to open the app. */
  noticeAt: Date;
}

export interface Plan {
  alarms: Alarm[];
  /** Soonest first. */
  notifications: PlannedNotification[];
  /** Pending requests that are due but not yet delivered. Cancelling one would lose the alarm. */
  dueIds: string[];
  expiry: PlanExpiry | null;
}

interface Cursor {
  alarm: Alarm;
  location: AlarmLocation;
  iterator: Iterator<DayOccurrence, undefined>;
  next: DayOccurrence | undefined;
  plannedCount: number;
}

export function getNotificationId(alarmId: string, date: LocalDate): string {
  return `${alarmId}_${date}`;
}

function createNotification(
  alarm: Alarm,
  location: AlarmLocation,
  occurrence: DayOccurrence,
): PlannedNotification {
  return { ...occurrence, id: getNotificationId(alarm.id, occurrence.date), alarm, location };
}

function createCursor(alarm: Alarm, location: AlarmLocation, now: Date): Cursor {
  const iterator = iterateOccurrences(alarm, { location, now });
  return { alarm, location, iterator, next: iterator.next().value, plannedCount: 0 };
}

function findSoonestCursor(cursors: Cursor[], occurrenceLimit: number): Cursor | undefined {
  let soonestCursor: Cursor | undefined;
  let soonestMs = Infinity;
  cursors.forEach((cursor) => {
    const fireAtMs = cursor.next?.fireAt.getTime() ?? Infinity;
    if (cursor.plannedCount < occurrenceLimit && fireAtMs < soonestMs) {
      soonestCursor = cursor;
      soonestMs = fireAtMs;
    }
  });
  return soonestCursor;
}

/** Every alarm is filled to one limit before any exceeds it. */
function getOccurrenceLimits(cursors: Cursor[], budget: number): number[] {
  const preferredTotal = cursors.reduce(
    (total, { alarm }) => total + (alarm.repeatDays === ONCE ? 1 : PREFERRED_OCCURRENCE_COUNT),
    0,
  );
  return [preferredTotal <= budget ? PREFERRED_OCCURRENCE_COUNT : 1, MAX_OCCURRENCE_COUNT];
}

/** Advances `cursors` past the occurrences that it returns. */
function allocateBudget(cursors: Cursor[], budget: number): PlannedNotification[] {
  const notifications: PlannedNotification[] = [];
  for (const occurrenceLimit of getOccurrenceLimits(cursors, budget)) {
    while (notifications.length < budget) {
      const cursor = findSoonestCursor(cursors, occurrenceLimit);
      if (!cursor?.next) break;

      notifications.push(createNotification(cursor.alarm, cursor.location, cursor.next));
      cursor.plannedCount += 1;
      cursor.next = cursor.iterator.next().value;
    }
  }
  return notifications;
}

function findExpiry(cursors: Cursor[], now: Date): PlanExpiry | null {
  const expiresAt = findSoonestCursor(cursors, Infinity)?.next?.fireAt;
  if (!expiresAt) return null;

  const leadMs = Math.min(EXPIRY_NOTICE_LEAD_MS, (expiresAt.getTime() - now.getTime()) / 2);
  return { expiresAt, noticeAt: floorToMinute(new Date(expiresAt.getTime() - leadMs)) };
}

export function planNotifications(input: PlanInput): Plan {
  const schedules = input.alarms.map((alarm) => computeAlarmSchedule(alarm, input));
  const alarms = schedules.map(({ alarm }) => alarm);
  // A late occurrence that is no longer pending was delivered under a plan that was not stored.
  const lateNotifications = schedules
    .flatMap(({ alarm, location, lateOccurrence }) =>
      location && lateOccurrence ? createNotification(alarm, location, lateOccurrence) : [],
    )
    .filter(({ id }) => input.pendingIds.has(id));
  const dueIds = alarms
    .flatMap(({ id, lastFiredDate }) => (lastFiredDate ? getNotificationId(id, lastFiredDate) : []))
    .filter((id) => input.pendingIds.has(id));

  const cursors = schedules.flatMap(({ alarm, location }) =>
    location && alarm.enabled ? createCursor(alarm, location, input.now) : [],
  );
  const budget = Math.max(cursors.length, input.notificationBudget - dueIds.length);
  const notifications = [...lateNotifications, ...allocateBudget(cursors, budget)].sort(
    (first, second) => first.fireAt.getTime() - second.fireAt.getTime(),
  );

  return { alarms, notifications, dueIds, expiry: findExpiry(cursors, input.now) };
}
