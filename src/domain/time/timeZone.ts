import { tzOffset } from '@date-fns/tz/tzOffset';

import { modulo } from '../math';
import { memoize } from '../memoize';
import { MS_PER_DAY, MS_PER_MINUTE } from './instant';
import { fromEpochDay, type LocalDate } from './localDate';

/**
 * Each Intl call crosses into native code on a phone, so offsets are sampled at this interval and
 * cached. It must stay below the shortest time between two transitions of one zone (about 7 days).
 */
const SAMPLE_INTERVAL_MS = 4 * MS_PER_DAY;
const MAX_CACHED_SAMPLE_COUNT = 512;
const MAX_CACHED_ZONE_COUNT = 256;

const FIXED_ZONE_PATTERN = /^Etc\/(?:UTC|GMT([+-]\d{1,2})?)$/;

/** The offset of a zone at sea, or null for any other. IANA inverts the sign: Etc/GMT+5 is UTC-5. */
export function getFixedOffsetMinutes(timeZoneId: string): number | null {
  const match = FIXED_ZONE_PATTERN.exec(timeZoneId);
  return match ? 0 - 60 * Number(match[1] ?? 0) : null;
}

function readOffsetMinutes(timeZoneId: string, instant: Date): number {
  // Where Intl rejects Etc/GMT+10, `tzOffset` parses the name itself and gets the sign wrong.
  return getFixedOffsetMinutes(timeZoneId) ?? tzOffset(timeZoneId, instant);
}

const getOffsetSampler = memoize(
  (timeZoneId: string) =>
    memoize(
      (sampleIndex: number) =>
        readOffsetMinutes(timeZoneId, new Date(sampleIndex * SAMPLE_INTERVAL_MS)),
      MAX_CACHED_SAMPLE_COUNT,
    ),
  MAX_CACHED_ZONE_COUNT,
);

/** Positive east of Greenwich. NaN when the runtime does not know `timeZoneId`. */
export function getUtcOffsetMinutes(timeZoneId: string, instant: Date): number {
  const getSample = getOffsetSampler(timeZoneId);
  const sampleIndex = Math.floor(instant.getTime() / SAMPLE_INTERVAL_MS);
  const offsetMin = getSample(sampleIndex);
  return offsetMin === getSample(sampleIndex + 1)
    ? offsetMin
    : readOffsetMinutes(timeZoneId, instant);
}

/** Positive when the clock in `timeZoneId` is ahead of the one in `referenceZoneId`. */
export function getZoneDifferenceMinutes(
  timeZoneId: string,
  referenceZoneId: string,
  instant: Date,
): number {
  return getUtcOffsetMinutes(timeZoneId, instant) - getUtcOffsetMinutes(referenceZoneId, instant);
}

export function isTimeZoneSupported(timeZoneId: string): boolean {
  return !Number.isNaN(getOffsetSampler(timeZoneId)(0));
}

function getWallClockMs(timeZoneId: string, instant: Date): number {
  return instant.getTime() + Math.round(getUtcOffsetMinutes(timeZoneId, instant) * MS_PER_MINUTE);
}

export function getLocalDate(timeZoneId: string, instant: Date): LocalDate {
  return fromEpochDay(Math.floor(getWallClockMs(timeZoneId, instant) / MS_PER_DAY));
}

/** Wall-clock minutes since 00:00, with a fraction for the seconds. */
export function getMinuteOfDay(timeZoneId: string, instant: Date): number {
  return modulo(getWallClockMs(timeZoneId, instant), MS_PER_DAY) / MS_PER_MINUTE;
}
