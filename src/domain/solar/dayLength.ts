import type { ZonedLocation } from '../places/place';
import { MINUTES_PER_DAY, sumDurationsMin } from '../time';
import { computeDaySolarByIndex, type DaySolar } from './daySolar';
import { HORIZON_ELEVATION_DEG } from './events';
import { getIntervalsInRange } from './lightPhases';

/** Day length for display: it equals the difference of the displayed sunrise and sunset. */
export function getDayLengthMin(day: DaySolar): number {
  if (day.polar === 'polarDay') return MINUTES_PER_DAY;
  return sumDurationsMin(getIntervalsInRange(day, { minDeg: HORIZON_ELEVATION_DEG, maxDeg: 90 }));
}

export function getDayLengthChangeSec(location: ZonedLocation, day: DaySolar): number {
  return day.dayLengthSec - computeDaySolarByIndex(location, day.index - 1).dayLengthSec;
}
