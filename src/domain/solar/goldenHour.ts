import type { ZonedLocation } from '../places/place';
import { type Interval, isSameInstant, MS_PER_DAY } from '../time';
import { isUpcoming, searchDays } from './daySearch';
import { computeDaySolarByIndex, type DaySolar } from './daySolar';
import type { CrossingType, DayPeriod, EventType } from './events';
import { getWholeIntervals, PHASE_RANGES } from './lightPhases';

/**
 * `acrossNoon`: the sun stays below +6°. `acrossMidnight`: it stays above -4°. `allDay`: the window
 * covers the solar day. `multiDay`: it lasts over 24 h and begins or ends in the solar day.
 */
export type GoldenShape = 'regular' | 'acrossNoon' | 'acrossMidnight' | 'allDay' | 'multiDay';

/** Its bounds are real crossings, so they can lie outside the solar day. */
export interface GoldenWindow extends Interval {
  shape: GoldenShape;
}

export interface GoldenHour extends Record<DayPeriod, GoldenWindow | null> {
  /** True when `morning` and `evening` are one window that contains solar noon. */
  isMerged: boolean;
}

export interface GoldenBoundary {
  period: DayPeriod;
  bound: keyof Interval;
}

export const GOLDEN_BOUNDARIES: Partial<Record<EventType, GoldenBoundary>> = {
  goldenMorningStart: { period: 'morning', bound: 'start' },
  goldenMorningEnd: { period: 'morning', bound: 'end' },
  goldenEveningStart: { period: 'evening', bound: 'start' },
  goldenEveningEnd: { period: 'evening', bound: 'end' },
};

export const GOLDEN_START_EVENTS: Record<DayPeriod, CrossingType> = {
  morning: 'goldenMorningStart',
  evening: 'goldenEveningStart',
};

export function lastsOverADay({ start, end }: Interval): boolean {
  return end.getTime() - start.getTime() >= MS_PER_DAY;
}

function getShape({ start, end }: Interval, day: DaySolar): GoldenShape {
  if (start <= day.start && end >= day.end) return 'allDay';
  if (lastsOverADay({ start, end })) return 'multiDay';
  if (start < day.events.solarNoon && end > day.events.solarNoon) return 'acrossNoon';
  return start < day.start || end > day.end ? 'acrossMidnight' : 'regular';
}

export function computeGoldenHour(location: ZonedLocation, day: DaySolar): GoldenHour {
  const windows = getWholeIntervals(location, day, PHASE_RANGES.golden).map((interval) => ({
    ...interval,
    shape: getShape(interval, day),
  }));
  const { solarNoon } = day.events;
  const morning = windows.findLast(({ start }) => start < solarNoon) ?? null;
  const evening = windows.find(({ end }) => end > solarNoon) ?? null;
  return { morning, evening, isMerged: morning !== null && morning === evening };
}

/** The window in progress at `now`, otherwise the next one. */
export function findCurrentGoldenWindow(location: ZonedLocation, now: Date): Interval {
  const range = PHASE_RANGES.golden;
  return searchDays(location, { now, range }, (day) =>
    getWholeIntervals(location, day, range).find(({ end }) => isUpcoming(end, now)),
  );
}

/** The blue hours of `day` that lead into or follow `goldenWindow`. */
export function findAdjacentBlueHours(
  location: ZonedLocation,
  day: DaySolar,
  goldenWindow: Interval,
): Interval[] {
  return getWholeIntervals(location, day, PHASE_RANGES.blue).filter(
    ({ start, end }) =>
      isSameInstant(end, goldenWindow.start) || isSameInstant(start, goldenWindow.end),
  );
}

export interface GoldenMarker {
  kind: keyof Interval | 'sunrise' | 'sunset';
  instant: Date;
}

/** The bounds of a golden window of `day`, and the sunrises and sunsets between them. */
export function listGoldenMarkers(
  location: ZonedLocation,
  day: DaySolar,
  { start, end }: Interval,
): GoldenMarker[] {
  // A window of many days can hold a sunrise on each of them.
  const dayOffsets = lastsOverADay({ start, end }) ? [0] : [-1, 0, 1];
  const horizonMarkers = dayOffsets
    .flatMap((offset) => computeDaySolarByIndex(location, day.index + offset).crossings)
    .filter(({ instant }) => instant > start && instant < end)
    .flatMap(({ eventType, instant }) =>
      eventType === 'sunrise' || eventType === 'sunset' ? { kind: eventType, instant } : [],
    );
  return [{ kind: 'start', instant: start }, ...horizonMarkers, { kind: 'end', instant: end }];
}
