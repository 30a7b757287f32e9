import {
  EquatorFromVector,
  MakeTime,
  RotateVector,
  Rotation_ECT_EQD,
  SiderealTime,
  SunPosition,
} from 'astronomy-engine';

import { modulo, RADIANS_PER_DEGREE } from '../math';
import { memoize } from '../memoize';
import { MS_PER_DAY } from '../time';

const MAX_CACHED_DAY_COUNT = 2048;

/** The value at `time` is `constant + time * (linear + time * quadratic)`. */
export interface Polynomial {
  constant: number;
  linear: number;
  quadratic: number;
}

interface SunCoordinates<Value> {
  sinDeclination: Value;
  cosDeclination: Value;
  /** Apparent minus mean solar time. */
  equationOfTimeDays: Value;
}

/** Polynomials in days from 12:00 UT of one day, valid from -1 to 1. Independent of the place. */
export type Ephemeris = SunCoordinates<Polynomial>;

/** Apparent geocentric coordinates at 12:00 UT of `epochDay`. */
const getNoonSample = memoize((epochDay: number): SunCoordinates<number> => {
  const time = MakeTime(new Date((epochDay + 0.5) * MS_PER_DAY));
  const eclipticVector = SunPosition(time).vec;
  const equatorial = EquatorFromVector(RotateVector(Rotation_ECT_EQD(time), eclipticVector));
  // The mean sun is on the Greenwich meridian, so the hour angle there is the equation of time.
  const hourAngleHours = modulo(SiderealTime(time) - equatorial.ra + 12, 24) - 12;

  return {
    sinDeclination: Math.sin(equatorial.dec * RADIANS_PER_DEGREE),
    cosDeclination: Math.cos(equatorial.dec * RADIANS_PER_DEGREE),
    equationOfTimeDays: hourAngleHours / 24,
  };
}, MAX_CACHED_DAY_COUNT);

/** Fits the parabola through the values at times -1, 0 and 1. */
function fitPolynomial(previous: number, current: number, next: number): Polynomial {
  return {
    constant: current,
    linear: (next - previous) / 2,
    quadratic: (next + previous) / 2 - current,
  };
}

export function evaluatePolynomial(polynomial: Polynomial, time: number): number {
  return polynomial.constant + time * (polynomial.linear + time * polynomial.quadratic);
}

export const getEphemeris = memoize((epochDay: number): Ephemeris => {
  const previous = getNoonSample(epochDay - 1);
  const current = getNoonSample(epochDay);
  const next = getNoonSample(epochDay + 1);
  const fitCoordinate = (name: keyof Ephemeris): Polynomial =>
    fitPolynomial(previous[name], current[name], next[name]);

  return {
    sinDeclination: fitCoordinate('sinDeclination'),
    cosDeclination: fitCoordinate('cosDeclination'),
    equationOfTimeDays: fitCoordinate('equationOfTimeDays'),
  };
}, MAX_CACHED_DAY_COUNT);
