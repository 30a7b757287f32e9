// A solar day runs from one lower transit to the next. Its index is the epoch day, in UT, of its
// mean noon.
import type { ZonedLocation } from '../places/place';
import { getLocalDate, type LocalDate, MS_PER_DAY, toEpochDay } from '../time';
import { evaluatePolynomial, getEphemeris } from './ephemeris';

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

/** Index of the first solar day whose noon falls on or after `date` in the location's zone. */
export function findDayIndexOn({ longitude, timeZoneId }: ZonedLocation, date: LocalDate): number {
  // Zones across the date line are up to 26 h ahead of their mean solar time.
  let dayIndex = toEpochDay(date) - 2;
  while (getLocalDate(timeZoneId, getSolarNoon(longitude, dayIndex)) < date) dayIndex += 1;
  return dayIndex;
}
