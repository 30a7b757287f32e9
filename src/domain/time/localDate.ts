import { modulo } from '../math';
import { memoize } from '../memoize';
import { MS_PER_DAY } from './instant';

/** A calendar date without a zone, as `YYYY-MM-DD`. String order is chronological order. */
export type LocalDate = string;

export const MIN_YEAR = 1900;
export const MAX_YEAR = 2100;
export const MIN_DATE: LocalDate = `${MIN_YEAR}-01-01`;
export const MAX_DATE: LocalDate = `${MAX_YEAR}-12-31`;

const MAX_CACHED_DATE_COUNT = 2048;

/** Days since 1970-01-01. */
export function toEpochDay(date: LocalDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

export const fromEpochDay = memoize(
  (epochDay: number): LocalDate => new Date(epochDay * MS_PER_DAY).toISOString().slice(0, 10),
  MAX_CACHED_DATE_COUNT,
);

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

export function getDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return toEpochDay(endDate) - toEpochDay(startDate);
}

/** 0 is Sunday. */
export function getWeekday(date: LocalDate): number {
  const epochWeekday = 4;
  return modulo(toEpochDay(date) + epochWeekday, 7);
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

export function isSelectableDate(date: LocalDate): boolean {
  return date >= MIN_DATE && date <= MAX_DATE;
}

/** `monthIndex` 0 is January; values outside 0 to 11 carry into the year. */
export function createMonthStart(year: number, monthIndex: number): LocalDate {
  return fromEpochDay(Date.UTC(year, monthIndex) / MS_PER_DAY);
}

/** The first day of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: LocalDate, monthOffset = 0): LocalDate {
  return createMonthStart(getYear(date), Number(date.slice(5, 7)) - 1 + monthOffset);
}
