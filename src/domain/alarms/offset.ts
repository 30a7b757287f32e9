import { DECIMAL_SOURCE, normalizeTypedNumber, parseDecimal } from '../typedNumber';
import { MAX_OFFSET_MIN } from './alarm';

export const OFFSET_DIRECTIONS = ['before', 'after'] as const;

export type OffsetDirection = (typeof OFFSET_DIRECTIONS)[number];
export type OffsetError = 'empty' | 'invalidFormat' | 'notWhole' | 'outOfRange';

export interface TypedOffset {
  magnitudeMin: number;
  /** Null when the text has neither a sign nor "before" or "after". */
  direction: OffsetDirection | null;
}

const HOURS = `(${DECIMAL_SOURCE}) ?(?:hours?|hrs?|h|:(?=[0-5]\\d))`;
const MINUTES = `(${DECIMAL_SOURCE}) ?(?:minutes?|mins?|m)?`;
const OFFSET_PATTERN = new RegExp(`^([+-])? ?(?:${HOURS})? ?(?:${MINUTES})? ?(before|after)?$`);

const DIRECTIONS: Record<string, OffsetDirection> = {
  '-': 'before',
  '+': 'after',
  before: 'before',
  after: 'after',
};

/** Parses "30", "-30", "45 min before", "1 h 30", "1:30" or "1.5 h". */
export function parseOffset(text: string): { value: TypedOffset } | { error: OffsetError } {
  const normalizedText = normalizeTypedNumber(text);
  if (normalizedText === '') return { error: 'empty' };

  const [, sign, hours, minutes, word] = OFFSET_PATTERN.exec(normalizedText) ?? [];
  if ((!hours && !minutes) || (sign && word)) return { error: 'invalidFormat' };

  // Rounding to thousandths removes binary noise, such as 2.05 * 60 = 122.99999999999999.
  const magnitudeMin = Number((parseDecimal(hours) * 60).toFixed(3)) + parseDecimal(minutes);
  if (magnitudeMin > MAX_OFFSET_MIN) return { error: 'outOfRange' };
  if (!Number.isInteger(magnitudeMin)) return { error: 'notWhole' };
  return { value: { magnitudeMin, direction: DIRECTIONS[sign ?? word] ?? null } };
}
