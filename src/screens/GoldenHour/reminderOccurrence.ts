import {
  type AlarmRule,
  computeOccurrences,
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
    return computeOccurrences(rule, { ...query, occurrenceCount: 1 }).at(0);
  }

  return findOccurrence(date) ?? findOccurrence(null);
}
