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

const getOffsetSampler = memoize(
  (timeZoneId: string) =>
    memoize(
      (sampleIndex: number) => tzOffset(timeZoneId, new Date(sampleIndex * SAMPLE_INTERVAL_MS)),
      MAX_CACHED_SAMPLE_COUNT,
    ),
  MAX_CACHED_ZONE_COUNT,
);

/** Positive east of Greenwich. NaN when the runtime does not know `timeZoneId`. */
export function getUtcOffsetMinutes(timeZoneId: string, instant: Date): number {
  const getSample = getOffsetSampler(timeZoneId);
  const sampleIndex = Math.floor(instant.getTime() / SAMPLE_INTERVAL_MS);
  const offsetMin = getSample(sampleIndex);
  return offsetMin === getSample(sampleIndex + 1) ? offsetMin : tzOffset(timeZoneId, instant);
}

export function isTimeZoneSupported(timeZoneId: string): boolean {
  return !Number.isNaN(tzOffset(timeZoneId, new Date(0)));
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
