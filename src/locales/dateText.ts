import { UTCDateMini } from '@date-fns/utc/date/mini';
import { format } from 'date-fns/format';

import {
  addDays,
  getDaysBetween,
  getLocalDate,
  getYear,
  type LocalDate,
  roundToMinute,
} from '@/domain/time';

import type { en } from './en';
import { type ClockFormat, formatTime } from './timeText';
import { translate } from './translate';

const ANY_SUNDAY: LocalDate = '2023-01-01';

export type DateStyle = keyof typeof en.datePatterns;

export function formatDate(date: LocalDate, style: DateStyle): string {
  return format(new UTCDateMini(date), translate(`datePatterns.${style}`));
}

/** `weekday` 0 is Sunday. */
export function formatWeekday(
  weekday: number,
  style: 'weekday' | 'shortWeekday' | 'narrowWeekday',
): string {
  return formatDate(addDays(ANY_SUNDAY, weekday), style);
}

/** "Thu 20 Mar" in the year of `today`, else "20 Mar 1969". */
export function formatDay(date: LocalDate, today: LocalDate): string {
  return formatDate(date, getYear(date) === getYear(today) ? 'weekdayDayMonth' : 'dayMonthYear');
}

/** "15 Feb" within the eleven months after `today`, else with the year. */
export function formatUpcomingDate(date: LocalDate, today: LocalDate): string {
  const dayCount = getDaysBetween(today, date);
  return formatDate(date, dayCount >= 0 && dayCount < 335 ? 'dayMonth' : 'dayMonthYear');
}

export function formatRelativeDay(date: LocalDate, today: LocalDate): string {
  if (date === today) return translate('time.today');
  return date === addDays(today, 1) ? translate('time.tomorrow') : formatDay(date, today);
}

/** The date of the minute that `formatTime` shows for `instant`. */
export function getDisplayedDate(timeZoneId: string, instant: Date): LocalDate {
  return getLocalDate(timeZoneId, roundToMinute(instant));
}

/** The weekday of an event that falls outside `date`, else undefined. */
export function formatAdjacentWeekday(
  timeZoneId: string,
  instant: Date | null,
  date: LocalDate,
  style: 'weekday' | 'shortWeekday' = 'weekday',
): string | undefined {
  const eventDate = instant ? getDisplayedDate(timeZoneId, instant) : date;
  return eventDate === date ? undefined : formatDate(eventDate, style);
}

/** "Tomorrow at 17:53". */
export function formatDayAndTime(
  instant: Date,
  today: LocalDate,
  clockFormat: ClockFormat,
): string {
  return translate('time.dayAtTime', {
    day: formatRelativeDay(getDisplayedDate(clockFormat.timeZoneId, instant), today),
    time: formatTime(instant, clockFormat),
  });
}
