export const RADIANS_PER_DEGREE = Math.PI / 180;

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Remainder in [0, divisor), also for a negative `value`. */
export function modulo(value: number, divisor: number): number {
  return ((value % divisor) + divisor) % divisor;
}

/** Returns the integers from 0 to `count` - 1. */
export function createRange(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}
