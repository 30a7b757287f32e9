import {
  ANY_ELEVATION,
  type DaySolar,
  type ElevationRange,
  type EventType,
  findThreshold,
  getIntervalsInRange,
  PHASE_RANGES,
} from '../solar';

/** For each golden-hour boundary, the transit that replaces it when two windows merge. */
const MERGE_TRANSITS: Partial<Record<EventType, (day: DaySolar) => Date>> = {
  goldenMorningStart: (day) => day.start,
  goldenMorningEnd: (day) => day.events.solarNoon,
  goldenEveningStart: (day) => day.events.solarNoon,
  goldenEveningEnd: (day) => day.end,
};

/** The instant from which an alarm's offset counts on `day`, or null when it does not fire. */
export function getAlarmEventTime(day: DaySolar, eventType: EventType): Date | null {
  const transit = MERGE_TRANSITS[eventType]?.(day);
  if (day.events[eventType] || !transit) return day.events[eventType];

  const isTransitGolden = getIntervalsInRange(day, PHASE_RANGES.golden).some(
    ({ start, end }) => start <= transit && transit <= end,
  );
  return isTransitGolden ? transit : null;
}

/** The elevations that the sun must touch on a day for `getAlarmEventTime` to have a result. */
export function getRequiredElevations(eventType: EventType): ElevationRange {
  if (eventType in MERGE_TRANSITS) return PHASE_RANGES.golden;

  const threshold = findThreshold(eventType);
  if (!threshold) return ANY_ELEVATION;
  return { minDeg: threshold.elevationDeg, maxDeg: threshold.elevationDeg };
}
