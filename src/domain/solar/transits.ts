// A solar day runs from one lower transit to the next. Its index is the epoch day, in UT, of its
// mean noon.
import type { ZonedLocation } from '../places/place';
import {
  getUtcOffsetMinutes,
  type LocalDate,
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
} from '../time';
import { evaluatePolynomial, getEphemeris } from './ephemeris';

/** Covers the equation of time and a daylight-saving change. */
const ESTIMATE_MARGIN_MS = 3 * MS_PER_HOUR;

/** Converts `time`, in days from 12:00 UT of `dayIndex`. */
export function toInstant(dayIndex: number, time: number): Date {
  return new Date((dayIndex + 0.5 + time) * MS_PER_DAY);
}

/** Inverse of `toInstant`. */
export function toCurveTime(dayIndex: number, instant: Date): number {
  return instant.getTime() / MS_PER_DAY - dayIndex - 0.5;
}

function getTransit(dayIndex: number, meanTransitTime: number): Date {
  const { equationOfTimeDays } = getEphemeris(dayIndex);
  const estimate = meanTransitTime - evaluatePolynomial(equationOfTimeDays, meanTransitTime);
  return toInstant(dayIndex, meanTransitTime - evaluatePolynomial(equationOfTimeDays, estimate));
}

export function getSolarNoon(longitude: number, dayIndex: number): Date {
  return getTransit(dayIndex, -longitude / 360);
}

export function getSolarDayStart(longitude: number, dayIndex: number): Date {
  return getTransit(dayIndex, -longitude / 360 - 0.5);
}

/** Index of the solar day that contains `instant`. */
export function findDayIndexAt(longitude: number, instant: Date): number {
  const meanIndex = Math.floor(instant.getTime() / MS_PER_DAY + longitude / 360);
  if (instant < getSolarDayStart(longitude, meanIndex)) return meanIndex - 1;
  return instant < getSolarDayStart(longitude, meanIndex + 1) ? meanIndex : meanIndex + 1;
}

/** Index of the solar day of `date`, or of the one before it where solar noon is near midnight. */
export function estimateDayIndexOn(
  { longitude, timeZoneId }: ZonedLocation,
  date: LocalDate,
): number {
  const utcMidnight = new Date(date);
  const midnightMs =
    utcMidnight.getTime() - getUtcOffsetMinutes(timeZoneId, utcMidnight) * MS_PER_MINUTE;
  return Math.ceil((midnightMs - ESTIMATE_MARGIN_MS) / MS_PER_DAY + longitude / 360 - 0.5);
}
