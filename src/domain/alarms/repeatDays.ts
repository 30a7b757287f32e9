import { createRange } from '../math';

export const ONCE = 0;
export const EVERY_DAY = 0b1111111;
export const WEEKDAYS = 0b0111110;
export const WEEKENDS = 0b1000001;

/** `weekday` 0 is Sunday. */
export function hasWeekday(repeatDays: number, weekday: number): boolean {
  return (repeatDays & (1 << weekday)) !== 0;
}

export function toggleWeekday(repeatDays: number, weekday: number): number {
  return repeatDays ^ (1 << weekday);
}

/** The seven weekday numbers in the order of a week that starts on `firstWeekday`. */
export function listWeekdays(firstWeekday: number): number[] {
  return createRange(7).map((index) => (firstWeekday + index) % 7);
}
