import { createRange } from '../math';
import type { ZonedLocation } from '../places/place';
import { getMinutesUntil, isSelectableDate } from '../time';
import { computeDaySolarByIndex, type DaySolar } from './daySolar';
import { type ElevationRange, EVENT_TYPES, type EventType, HORIZON_ELEVATION_DEG } from './events';
import { findDayIndexAt } from './transits';

/** Three years: at a pole, each event occurs once a year. */
const SEARCH_DAY_COUNT = 1100;
const MAX_DECLINATION_CHANGE_DEG_PER_DAY = 0.41;

export const ANY_ELEVATION: ElevationRange = { minDeg: -90, maxDeg: 90 };

export interface SolarEvent {
  eventType: EventType;
  instant: Date;
}

/**
 * Yields the solar days from `startIndex` on which the sun touches `range`. A polar season is
 * crossed in a few steps, because the elevations change no faster than the declination.
 */
export function* iterateDaysInRange(
  location: ZonedLocation,
  startIndex: number,
  range: ElevationRange,
): Generator<DaySolar, void> {
  let index = startIndex;
  while (index < startIndex + SEARCH_DAY_COUNT) {
    const day = computeDaySolarByIndex(location, index);
    const { minDeg, maxDeg } = day.elevationRange;
    const gapDeg = Math.max(range.minDeg - maxDeg, minDeg - range.maxDeg);
    if (gapDeg <= 0) yield day;
    index += Math.max(1, Math.floor(gapDeg / MAX_DECLINATION_CHANGE_DEG_PER_DAY));
  }
}

/** Returns the first result of `findInDay`, searching from the solar day before `now`. */
export function searchDays<Result>(
  location: ZonedLocation,
  { now, range }: { now: Date; range: ElevationRange },
  findInDay: (day: DaySolar) => Result | undefined,
): Result {
  const startIndex = findDayIndexAt(location.longitude, now) - 1;
  for (const day of iterateDaysInRange(location, startIndex, range)) {
    const result = findInDay(day);
    if (result) return result;
  }
  throw new Error(`No match within ${SEARCH_DAY_COUNT} days of now=${now.toISOString()}.`);
}

/** An event is upcoming until the clock reaches its displayed minute. */
export function isUpcoming(instant: Date, now: Date): boolean {
  return getMinutesUntil(instant, now) > 0;
}

export function findNextEventOfDay({ events }: DaySolar, now: Date): SolarEvent | undefined {
  return EVENT_TYPES.flatMap((eventType) => {
    const instant = events[eventType];
    return instant && isUpcoming(instant, now) ? [{ eventType, instant }] : [];
  })
    .sort((first, second) => first.instant.getTime() - second.instant.getTime())
    .at(0);
}

export function findNextEvent(location: ZonedLocation, now: Date): SolarEvent {
  return searchDays(location, { now, range: ANY_ELEVATION }, (day) => findNextEventOfDay(day, now));
}

/** The next sunset while the sun is up, otherwise the next sunrise. */
export function findNextHorizonEvent(location: ZonedLocation, now: Date): SolarEvent {
  const range = { minDeg: HORIZON_ELEVATION_DEG, maxDeg: HORIZON_ELEVATION_DEG };
  return searchDays(location, { now, range }, ({ crossings }) =>
    crossings.find(
      ({ eventType, instant }) =>
        (eventType === 'sunrise' || eventType === 'sunset') && isUpcoming(instant, now),
    ),
  );
}

/** Up to `dayCount` solar days after `day`, one per selectable date. */
export function computeFollowingDays(
  location: ZonedLocation,
  day: DaySolar,
  dayCount: number,
): DaySolar[] {
  return createRange(dayCount)
    .map((offset) => computeDaySolarByIndex(location, day.index + offset + 1))
    .filter(({ date }, index, days) => date !== (days[index - 1] ?? day).date)
    .filter(({ date }) => isSelectableDate(date));
}
