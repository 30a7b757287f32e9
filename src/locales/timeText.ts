import {
  floorToMinute,
  getFixedOffsetMinutes,
  getMinuteOfDay,
  getUtcOffsetMinutes,
  type Interval,
  MINUTES_PER_DAY,
  MS_PER_MINUTE,
  roundToMinute,
} from '@/domain/time';

import { translate } from './translate';

export interface ClockFormat {
  timeZoneId: string;
  use24h: boolean;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Includes its leading no-break space. */
function getDayPeriodSuffix(hour: number): string {
  return `\u00a0${translate(hour < 12 ? 'time.am' : 'time.pm')}`;
}

function getTimeParts(instant: Date, { timeZoneId, use24h }: ClockFormat): [string, string] {
  // Historical offsets have seconds, which the second rounding drops.
  const minuteOfDay = Math.round(getMinuteOfDay(timeZoneId, roundToMinute(instant)));
  const hour = Math.floor(minuteOfDay / 60) % 24;
  const minute = padTwoDigits(minuteOfDay % 60);
  return use24h
    ? [`${padTwoDigits(hour)}:${minute}`, '']
    : [`${hour % 12 || 12}:${minute}`, getDayPeriodSuffix(hour)];
}

/** An event time, rounded to the nearest minute. */
export function formatTime(instant: Date | null, format: ClockFormat): string {
  return instant ? getTimeParts(instant, format).join('') : translate('time.missing');
}

/** The time that a clock shows at `now`. */
export function formatClock(now: Date, format: ClockFormat): string {
  return formatTime(floorToMinute(now), format);
}

/** "18:22–19:23" or "6:22–7:23 PM". */
export function formatTimeRange({ start, end }: Interval, format: ClockFormat): string {
  const [startDigits, startSuffix] = getTimeParts(start, format);
  const [endDigits, endSuffix] = getTimeParts(end, format);
  return `${startDigits}${startSuffix === endSuffix ? '' : startSuffix}–${endDigits}${endSuffix}`;
}

/** An axis label: "06" or "6 AM". */
export function formatHour(hour: number, use24h: boolean): string {
  return use24h ? padTwoDigits(hour) : `${hour % 12 || 12}${getDayPeriodSuffix(hour)}`;
}

export function formatDuration(durationMin: number): string {
  const hours = Math.floor(durationMin / 60);
  const minutes = durationMin % 60;
  if (hours === 0) return translate('time.minutes', { minutes });
  return translate(minutes === 0 ? 'time.hours' : 'time.hoursAndMinutes', { hours, minutes });
}

/** Like `formatDuration`, but in days from two days up. */
export function formatCountdown(durationMin: number): string {
  if (durationMin < 2 * MINUTES_PER_DAY) return formatDuration(durationMin);
  return translate('time.days', { count: Math.round(durationMin / MINUTES_PER_DAY) });
}

/** "+3 min 37 s". */
export function formatDurationChange(changeSec: number): string {
  const minutes = Math.floor(Math.abs(changeSec) / 60);
  const seconds = Math.abs(changeSec) % 60;
  const sign = changeSec < 0 ? '−' : '+';
  if (minutes >= 60) return sign + formatDuration(minutes);
  return (
    sign +
    translate(minutes === 0 ? 'time.seconds' : 'time.minutesAndSeconds', { minutes, seconds })
  );
}

export function formatAge(instant: Date, now: Date): string {
  const ageMin = Math.floor((now.getTime() - instant.getTime()) / MS_PER_MINUTE);
  if (ageMin < 2) return translate('time.justNow');
  const coarseAgeMin = ageMin < 60 ? ageMin : ageMin - (ageMin % 60);
  return translate('time.ago', { duration: formatCountdown(coarseAgeMin) });
}

/** "UTC+5:45". Built from the number, because zone abbreviations are unreliable in Hermes. */
export function formatUtcOffset(timeZoneId: string, instant: Date): string {
  const offsetMin = Math.round(getUtcOffsetMinutes(timeZoneId, instant));
  if (offsetMin === 0) return 'UTC';
  const hours = Math.floor(Math.abs(offsetMin) / 60);
  const minutes = Math.abs(offsetMin) % 60;
  return `UTC${offsetMin < 0 ? '−' : '+'}${hours}${minutes ? `:${padTwoDigits(minutes)}` : ''}`;
}

/** "New York time". */
export function formatZoneName(timeZoneId: string): string {
  if (getFixedOffsetMinutes(timeZoneId) !== null) return translate('time.fixedZone');
  const city = timeZoneId.slice(timeZoneId.lastIndexOf('/') + 1).replaceAll('_', ' ');
  return translate('time.zone', { city });
}

/** "Paris time, UTC+1". */
export function formatZone(timeZoneId: string, instant: Date): string {
  return `${formatZoneName(timeZoneId)}, ${formatUtcOffset(timeZoneId, instant)}`;
}
