export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 3_600_000;
export const MS_PER_DAY = 86_400_000;
export const MINUTES_PER_DAY = 1440;

export interface Interval {
  start: Date;
  end: Date;
}

/** The only rounding of event times: screens, notifications and alarms all use this minute. */
export function roundToMinute(instant: Date): Date {
  return new Date(Math.round(instant.getTime() / MS_PER_MINUTE) * MS_PER_MINUTE);
}

/** Returns the minute that a clock shows at `instant`. */
export function floorToMinute(instant: Date): Date {
  return new Date(Math.floor(instant.getTime() / MS_PER_MINUTE) * MS_PER_MINUTE);
}

export function addMinutes(instant: Date, minuteCount: number): Date {
  return new Date(instant.getTime() + minuteCount * MS_PER_MINUTE);
}

/** Difference of the rounded endpoints, so that it agrees with the displayed times. */
export function getDurationMin({ start, end }: Interval): number {
  return (roundToMinute(end).getTime() - roundToMinute(start).getTime()) / MS_PER_MINUTE;
}

export function sumDurationsMin(intervals: readonly Interval[]): number {
  return intervals.reduce((totalMin, interval) => totalMin + getDurationMin(interval), 0);
}

/** Minutes from the clock's minute to the displayed minute of `instant`; 0 or less once reached. */
export function getMinutesUntil(instant: Date, now: Date): number {
  return getDurationMin({ start: floorToMinute(now), end: instant });
}

/** Position of `instant` in the interval: 0 at `start`, 1 at `end`, not clamped. */
export function getIntervalFraction({ start, end }: Interval, instant: Date): number {
  return (instant.getTime() - start.getTime()) / (end.getTime() - start.getTime());
}

/** Inverse of `getIntervalFraction`. */
export function getInstantAtFraction({ start, end }: Interval, fraction: number): Date {
  return new Date(start.getTime() + fraction * (end.getTime() - start.getTime()));
}

export function isSameInstant(first: Date, second: Date): boolean {
  return first.getTime() === second.getTime();
}
