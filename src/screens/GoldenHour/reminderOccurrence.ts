import {
  type AlarmRule,
  findNextOccurrence,
  type Occurrence,
  type OccurrenceQuery,
  ONCE,
} from '@/domain/alarms';
import type { LocalDate } from '@/domain/time';

/** The occurrence on `date`, or the next one when that has passed or does not exist. */
export function findReminderOccurrence(
  { eventType, offsetMin }: Pick<AlarmRule, 'eventType' | 'offsetMin'>,
  date: LocalDate,
  query: OccurrenceQuery,
): Occurrence | undefined {
  function findOccurrence(targetDate: LocalDate | null): Occurrence | undefined {
    const rule = { eventType, offsetMin, repeatDays: ONCE, targetDate, lastFiredDate: null };
    return findNextOccurrence(rule, query);
  }

  return findOccurrence(date) ?? findOccurrence(null);
}
