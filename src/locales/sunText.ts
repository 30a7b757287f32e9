import type { ZonedLocation } from '@/domain/places';
import {
  type DaySolar,
  type EventType,
  findCurrentGoldenWindow,
  findThreshold,
  GOLDEN_BOUNDARIES,
  type GoldenWindow,
  isUpcoming,
  lastsOverADay,
  PHASE_RANGES,
} from '@/domain/solar';
import { getDurationMin, getMinutesUntil, type Interval, type LocalDate } from '@/domain/time';

import { formatUpcomingDate, getDisplayedDate } from './dateText';
import { joinDetails } from './joinDetails';
import { type ClockFormat, formatCountdown, formatTime, formatTimeRange } from './timeText';
import { translate } from './translate';

/** "Evening" for a golden-hour event, whose name does not say which one it is. */
export function formatEventPeriod(eventType: EventType): string | undefined {
  const period = GOLDEN_BOUNDARIES[eventType]?.period;
  return period && translate(`periods.${period}`);
}

export function formatPolarState({ polar }: DaySolar): string | undefined {
  return polar === 'none' ? undefined : translate(`polar.${polar}`);
}

/** "+6°" or "−18°". */
export function formatThreshold(elevationDeg: number): string {
  return `${elevationDeg < 0 ? '−' : '+'}${Math.abs(elevationDeg)}°`;
}

/** Why `eventType` does not occur on `day`. */
export function formatMissingReason(day: DaySolar, eventType: EventType): string {
  if (eventType === 'sunrise' || eventType === 'sunset') {
    if (day.polar === 'polarNight') return translate('missingEvent.staysDown');
    return translate(day.events.sunset ? 'missingEvent.alreadyUp' : 'missingEvent.staysUp');
  }
  const threshold = findThreshold(eventType);
  const elevationDeg = threshold?.elevationDeg ?? 0;
  const angle = formatThreshold(elevationDeg);
  if (day.elevationRange.maxDeg < elevationDeg)
    return translate('missingEvent.staysBelow', { angle });
  const sinksLater = threshold && day.events[threshold.setting];
  return translate(sinksLater ? 'missingEvent.alreadyAbove' : 'missingEvent.staysAbove', { angle });
}

/** A time range, or for an interval of more than a day, the part of it that concerns `day`. */
export function formatLightInterval(
  interval: Interval | null,
  day: DaySolar,
  format: ClockFormat,
): string {
  if (!interval) return translate('time.missing');
  if (!lastsOverADay(interval)) return formatTimeRange(interval, format);

  const { start, end } = interval;
  if (start > day.start) return translate('time.from', { time: formatTime(start, format) });
  if (end < day.end) return translate('time.until', { time: formatTime(end, format) });
  return translate('time.allDay');
}

export function formatGoldenDuration(goldenWindow: GoldenWindow | null): string {
  return goldenWindow ? formatCountdown(getDurationMin(goldenWindow)) : '';
}

export function formatGoldenStatus({ start, end }: Interval, now: Date): string {
  if (!isUpcoming(end, now)) return translate('golden.over');
  if (isUpcoming(start, now)) {
    return translate('golden.beginsIn', { duration: formatCountdown(getMinutesUntil(start, now)) });
  }
  const duration = formatCountdown(getMinutesUntil(end, now));
  return joinDetails(translate('golden.now'), translate('golden.timeLeft', { duration }));
}

/** Why `day` has no golden hour. */
export function formatNoGoldenReason(day: DaySolar): string {
  return translate(
    day.elevationRange.maxDeg > PHASE_RANGES.golden.maxDeg ? 'golden.tooHigh' : 'golden.tooLow',
  );
}

/** The displayed date of the first golden hour after `day`. */
export function findGoldenReturnDate(location: ZonedLocation, day: DaySolar): LocalDate {
  return getDisplayedDate(location.timeZoneId, findCurrentGoldenWindow(location, day.end).start);
}

/** "Returns 6 Feb". */
export function formatGoldenReturn(location: ZonedLocation, day: DaySolar): string {
  const date = formatUpcomingDate(findGoldenReturnDate(location, day), day.date);
  return translate('golden.returns', { date });
}

/** "Sunrise 06:53 · Sunset 19:04", or the polar state. */
export function formatSunTimes(day: DaySolar, format: ClockFormat): string {
  const { sunrise, sunset } = day.events;
  return (
    formatPolarState(day) ??
    translate('places.sunTimes', {
      sunrise: formatTime(sunrise, format),
      sunset: formatTime(sunset, format),
    })
  );
}
