/** In their usual chronological order. */
export const EVENT_TYPES = [
  'astroDawn',
  'nauticalDawn',
  'civilDawn',
  'goldenMorningStart',
  'sunrise',
  'goldenMorningEnd',
  'solarNoon',
  'goldenEveningStart',
  'sunset',
  'goldenEveningEnd',
  'civilDusk',
  'nauticalDusk',
  'astroDusk',
  'solarMidnight',
] as const;

export type EventType = (typeof EVENT_TYPES)[number];

/** An event at which the sun crosses an elevation. Unlike a transit, it can be missing. */
export type CrossingType = Exclude<EventType, 'solarNoon' | 'solarMidnight'>;

export interface Threshold {
  /** Geometric elevation of the sun's centre. */
  elevationDeg: number;
  rising: CrossingType;
  setting: CrossingType;
}

/** Mean refraction (34′) plus the sun's radius (16′). */
export const HORIZON_ELEVATION_DEG = -0.833;

/** Ascending by elevation. A level is the number of thresholds below the sun, from 0 to 6. */
export const THRESHOLDS: readonly Threshold[] = [
  { elevationDeg: -18, rising: 'astroDawn', setting: 'astroDusk' },
  { elevationDeg: -12, rising: 'nauticalDawn', setting: 'nauticalDusk' },
  { elevationDeg: -6, rising: 'civilDawn', setting: 'civilDusk' },
  { elevationDeg: -4, rising: 'goldenMorningStart', setting: 'goldenEveningEnd' },
  { elevationDeg: HORIZON_ELEVATION_DEG, rising: 'sunrise', setting: 'sunset' },
  { elevationDeg: 6, rising: 'goldenMorningEnd', setting: 'goldenEveningStart' },
];

/** Undefined for the two transits. */
export function findThreshold(eventType: EventType): Threshold | undefined {
  return THRESHOLDS.find(({ rising, setting }) => rising === eventType || setting === eventType);
}

export interface ElevationRange {
  minDeg: number;
  maxDeg: number;
}

/** The lowest elevation of `level`. */
export function getLevelFloorDeg(level: number): number {
  return level === 0 ? -90 : THRESHOLDS[level - 1].elevationDeg;
}

export const DAY_PERIODS = ['morning', 'evening'] as const;

export type DayPeriod = (typeof DAY_PERIODS)[number];

/** Each period ends with its transit. */
export const PERIOD_EVENTS: Record<DayPeriod, EventType[]> = {
  morning: EVENT_TYPES.slice(0, EVENT_TYPES.indexOf('solarNoon') + 1),
  evening: EVENT_TYPES.slice(EVENT_TYPES.indexOf('solarNoon') + 1),
};
