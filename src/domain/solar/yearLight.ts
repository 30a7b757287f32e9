import { createRange } from '../math';
import type { ZonedLocation } from '../places/place';
import {
  addDays,
  createMonthStart,
  getDaysBetween,
  getMinuteOfDay,
  type Interval,
  MINUTES_PER_DAY,
  MS_PER_MINUTE,
} from '../time';
import { computeDaySolar } from './daySolar';
import { getIntervalsInRange, LIGHT_PHASES, type LightPhase, PHASE_RANGES } from './lightPhases';

/** A time of one day, by the clock, during which it is at least as light as `phase`. */
export interface LightSpan {
  phase: LightPhase;
  /** 0 is 1 January. */
  dayOfYear: number;
  startMin: number;
  endMin: number;
}

const LAYERS = LIGHT_PHASES.filter((phase) => phase !== 'night').map((phase) => ({
  phase,
  range: { minDeg: PHASE_RANGES[phase].minDeg, maxDeg: 90 },
}));

/** Splits an interval that crosses 00:00. */
function toClockRanges(timeZoneId: string, { start, end }: Interval): [number, number][] {
  const startMin = getMinuteOfDay(timeZoneId, start);
  const endMin = startMin + (end.getTime() - start.getTime()) / MS_PER_MINUTE;
  if (endMin <= MINUTES_PER_DAY) return [[startMin, endMin]];
  return [
    [startMin, MINUTES_PER_DAY],
    [0, endMin - MINUTES_PER_DAY],
  ];
}

/** One month of the year's light chart. The spans of a day are nested, so they paint dark to light. */
export function computeMonthLight(
  location: ZonedLocation,
  year: number,
  monthIndex: number,
): LightSpan[] {
  const monthStart = createMonthStart(year, monthIndex);
  const firstDayOfYear = getDaysBetween(createMonthStart(year, 0), monthStart);
  const dayCount = getDaysBetween(monthStart, createMonthStart(year, monthIndex + 1));

  const spans: LightSpan[] = [];
  for (const dayIndex of createRange(dayCount)) {
    const day = computeDaySolar(location, addDays(monthStart, dayIndex));
    for (const { phase, range } of LAYERS) {
      for (const interval of getIntervalsInRange(day, range)) {
        for (const [startMin, endMin] of toClockRanges(location.timeZoneId, interval)) {
          spans.push({ phase, dayOfYear: firstDayOfYear + dayIndex, startMin, endMin });
        }
      }
    }
  }
  return spans;
}
