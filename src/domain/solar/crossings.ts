import { type CurvePoint, type ElevationCurve, findCrossingTime, toSine } from './elevationCurve';
import { type CrossingType, THRESHOLDS } from './events';
import { toInstant } from './transits';

const THRESHOLD_SINES = THRESHOLDS.map(({ elevationDeg }) => toSine(elevationDeg));

export interface Crossing {
  eventType: CrossingType;
  instant: Date;
  /** The level after the crossing; see `THRESHOLDS`. */
  level: number;
}

export function getLevel(sine: number): number {
  let level = 0;
  while (level < THRESHOLD_SINES.length && THRESHOLD_SINES[level] <= sine) level += 1;
  return level;
}

/** Every threshold crossing between the turning points `points`, in order. */
export function findCrossings(
  curve: ElevationCurve,
  points: CurvePoint[],
  dayIndex: number,
): Crossing[] {
  const crossings: Crossing[] = [];
  let level = getLevel(points[0].sine);

  for (let pointIndex = 1; pointIndex < points.length; pointIndex += 1) {
    const from = points[pointIndex - 1];
    const to = points[pointIndex];
    const endLevel = getLevel(to.sine);
    const isRising = endLevel > level;

    while (level !== endLevel) {
      const thresholdIndex = isRising ? level : level - 1;
      const threshold = THRESHOLDS[thresholdIndex];
      const time = findCrossingTime(curve, from, to, THRESHOLD_SINES[thresholdIndex]);
      level += isRising ? 1 : -1;
      crossings.push({
        eventType: isRising ? threshold.rising : threshold.setting,
        instant: toInstant(dayIndex, time),
        level,
      });
    }
  }
  return crossings;
}
