import type { ZonedLocation } from '../places/place';
import {
  addMinutes,
  getLocalDate,
  type Interval,
  type LocalDate,
  MS_PER_DAY,
  MS_PER_SECOND,
} from '../time';
import { type Crossing, findCrossings, getLevel } from './crossings';
import { createElevationCurve, findTurningPoints, toElevationDeg } from './elevationCurve';
import { type CrossingType, type ElevationRange, THRESHOLDS } from './events';
import { estimateDayIndexOn, getSolarDayStart, getSolarNoon, toCurveTime } from './transits';

const SUNRISE_LEVEL = THRESHOLDS.findIndex(({ rising }) => rising === 'sunrise') + 1;

export type PolarState = 'none' | 'polarDay' | 'polarNight';

export type DayEvents = Record<CrossingType, Date | null> & {
  solarNoon: Date;
  solarMidnight: Date;
};

/** One solar day. `start` and `end` are its lower transits. */
export interface DaySolar extends Interval {
  /** Adjacent solar days have adjacent indexes, even where a zone skips or repeats a date. */
  index: number;
  /** The local date of solar noon. */
  date: LocalDate;
  events: DayEvents;
  /** Time above the horizon between `start` and `end`; exactly 24 h in polar day. */
  dayLengthSec: number;
  polar: PolarState;
  elevationRange: ElevationRange;
  startLevel: number;
  /** Chronological. */
  crossings: Crossing[];
}

function collectEvents(crossings: Crossing[], solarNoon: Date): DayEvents {
  const events: DayEvents = {
    astroDawn: null,
    nauticalDawn: null,
    civilDawn: null,
    goldenMorningStart: null,
    sunrise: null,
    goldenMorningEnd: null,
    solarNoon,
    goldenEveningStart: null,
    sunset: null,
    goldenEveningEnd: null,
    civilDusk: null,
    nauticalDusk: null,
    astroDusk: null,
    solarMidnight: addMinutes(solarNoon, 12 * 60),
  };
  const getMsFromNoon = (instant: Date): number =>
    Math.abs(instant.getTime() - solarNoon.getTime());

  crossings.forEach(({ eventType, instant }) => {
    // Near a pole an event can occur twice in one solar day; the one nearer to noon is reported.
    const earlierInstant = events[eventType];
    if (!earlierInstant || getMsFromNoon(instant) < getMsFromNoon(earlierInstant)) {
      events[eventType] = instant;
    }
  });
  return events;
}

function sumDaylightMs(crossings: Crossing[], startLevel: number, start: Date, end: Date): number {
  let daylightMs = startLevel >= SUNRISE_LEVEL ? end.getTime() - start.getTime() : 0;
  crossings.forEach(({ eventType, instant }) => {
    if (eventType === 'sunrise') daylightMs += end.getTime() - instant.getTime();
    if (eventType === 'sunset') daylightMs -= end.getTime() - instant.getTime();
  });
  return daylightMs;
}

function getPolarState(events: DayEvents, startLevel: number): PolarState {
  if (events.sunrise || events.sunset) return 'none';
  return startLevel >= SUNRISE_LEVEL ? 'polarDay' : 'polarNight';
}

export function computeDaySolarByIndex(location: ZonedLocation, index: number): DaySolar {
  const { latitude, longitude, timeZoneId } = location;
  const start = getSolarDayStart(longitude, index);
  const end = getSolarDayStart(longitude, index + 1);
  const curve = createElevationCurve(latitude, longitude, index);
  const points = findTurningPoints(curve, toCurveTime(index, start), toCurveTime(index, end));
  const sines = points.map(({ sine }) => sine);
  const startLevel = getLevel(sines[0]);
  const crossings = findCrossings(curve, points, index);
  const events = collectEvents(crossings, getSolarNoon(longitude, index));
  const polar = getPolarState(events, startLevel);
  const daylightMs =
    polar === 'polarDay' ? MS_PER_DAY : sumDaylightMs(crossings, startLevel, start, end);

  return {
    index,
    date: getLocalDate(timeZoneId, events.solarNoon),
    start,
    end,
    events,
    dayLengthSec: Math.round(daylightMs / MS_PER_SECOND),
    polar,
    elevationRange: {
      minDeg: toElevationDeg(Math.min(...sines)),
      maxDeg: toElevationDeg(Math.max(...sines)),
    },
    startLevel,
    crossings,
  };
}

/** The solar day whose noon falls on `date`, or the next one if the zone skipped `date`. */
export function computeDaySolar(location: ZonedLocation, date: LocalDate): DaySolar {
  let day = computeDaySolarByIndex(location, estimateDayIndexOn(location, date));
  while (day.date < date) day = computeDaySolarByIndex(location, day.index + 1);
  return day;
}
