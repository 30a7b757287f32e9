import type { ZonedLocation } from '../places/place';
import { type Interval, isSameInstant } from '../time';
import { computeDaySolarByIndex, type DaySolar } from './daySolar';
import { type ElevationRange, getLevelFloorDeg, HORIZON_ELEVATION_DEG } from './events';

/** Ascending by elevation. */
export const LIGHT_PHASES = ['night', 'astronomical', 'nautical', 'blue', 'golden', 'day'] as const;

export type LightPhase = (typeof LIGHT_PHASES)[number];

export const PHASE_RANGES: Record<LightPhase, ElevationRange> = {
  night: { minDeg: -90, maxDeg: -18 },
  astronomical: { minDeg: -18, maxDeg: -12 },
  nautical: { minDeg: -12, maxDeg: -6 },
  blue: { minDeg: -6, maxDeg: -4 },
  golden: { minDeg: -4, maxDeg: 6 },
  day: { minDeg: 6, maxDeg: 90 },
};

/** Not a phase: it overlaps the blue hour and the lower part of the golden hour. */
export const CIVIL_TWILIGHT_RANGE: ElevationRange = { minDeg: -6, maxDeg: HORIZON_ELEVATION_DEG };

export interface PhaseInterval extends Interval {
  phase: LightPhase;
}

export function getLightPhase(elevationDeg: number): LightPhase {
  return LIGHT_PHASES.find((phase) => elevationDeg < PHASE_RANGES[phase].maxDeg) ?? 'day';
}

/** The parts of `day` with the sun inside `range`, whose bounds must be thresholds or ±90°. */
export function getIntervalsInRange(day: DaySolar, range: ElevationRange): Interval[] {
  const isInRange = (level: number): boolean => {
    const floorDeg = getLevelFloorDeg(level);
    return floorDeg >= range.minDeg && floorDeg < range.maxDeg;
  };

  const intervals: Interval[] = [];
  let start = isInRange(day.startLevel) ? day.start : null;
  for (const { instant, level } of day.crossings) {
    if (isInRange(level)) {
      start ??= instant;
    } else if (start) {
      intervals.push({ start, end: instant });
      start = null;
    }
  }
  if (start) intervals.push({ start, end: day.end });
  return intervals;
}

/** Chronological intervals that cover `day` without gaps. */
export function getPhaseIntervals(day: DaySolar): PhaseInterval[] {
  return LIGHT_PHASES.flatMap((phase) =>
    getIntervalsInRange(day, PHASE_RANGES[phase]).map((interval) => ({ ...interval, phase })),
  ).sort((first, second) => first.start.getTime() - second.start.getTime());
}

/** Like `getIntervalsInRange`, but follows each interval into the adjacent solar days. */
export function getWholeIntervals(
  location: ZonedLocation,
  day: DaySolar,
  range: ElevationRange,
): Interval[] {
  function extendBound(currentDay: DaySolar, interval: Interval, bound: 'start' | 'end'): Date {
    if (!isSameInstant(interval[bound], currentDay[bound])) return interval[bound];

    const isEnd = bound === 'end';
    const adjacentDay = computeDaySolarByIndex(location, currentDay.index + (isEnd ? 1 : -1));
    const continuation = getIntervalsInRange(adjacentDay, range).find(({ start, end }) =>
      isSameInstant(isEnd ? start : end, interval[bound]),
    );
    return continuation ? extendBound(adjacentDay, continuation, bound) : interval[bound];
  }

  return getIntervalsInRange(day, range).map((interval) => ({
    start: extendBound(day, interval, 'start'),
    end: extendBound(day, interval, 'end'),
  }));
}
