// The sun's elevation over one solar day. Each `time` is in days from 12:00 UT of the curve's epoch
// day, and each `sine` is the sine of the geocentric elevation.
import { RADIANS_PER_DEGREE } from '../math';
import { MS_PER_DAY } from '../time';
import { type Ephemeris, evaluatePolynomial, getEphemeris } from './ephemeris';

const RADIANS_PER_DAY = 2 * Math.PI;
const SOLAR_PARALLAX_DEG = 8.794 / 3600;
/** Convergence is superlinear, so the error after a step this small is a few milliseconds. */
const FINAL_STEP_DAYS = 1000 / MS_PER_DAY;

export interface ElevationCurve {
  ephemeris: Ephemeris;
  sinLatitude: number;
  cosLatitude: number;
  meanNoonTime: number;
}

export interface CurvePoint {
  time: number;
  sine: number;
}

export function createElevationCurve(
  latitude: number,
  longitude: number,
  epochDay: number,
): ElevationCurve {
  return {
    ephemeris: getEphemeris(epochDay),
    sinLatitude: Math.sin(latitude * RADIANS_PER_DEGREE),
    cosLatitude: Math.cos(latitude * RADIANS_PER_DEGREE),
    meanNoonTime: -longitude / 360,
  };
}

/** Converts an elevation seen from the surface, where parallax lowers the sun. */
export function toSine(elevationDeg: number): number {
  const parallaxDeg = SOLAR_PARALLAX_DEG * Math.cos(elevationDeg * RADIANS_PER_DEGREE);
  return Math.sin((elevationDeg + parallaxDeg) * RADIANS_PER_DEGREE);
}

/** Inverse of `toSine`. */
export function toElevationDeg(sine: number): number {
  const cosine = Math.sqrt(Math.max(0, 1 - sine * sine));
  return Math.atan2(sine, cosine) / RADIANS_PER_DEGREE - SOLAR_PARALLAX_DEG * cosine;
}

export function getHourAngleRad(curve: ElevationCurve, time: number): number {
  const equationOfTimeDays = evaluatePolynomial(curve.ephemeris.equationOfTimeDays, time);
  return RADIANS_PER_DAY * (time - curve.meanNoonTime + equationOfTimeDays);
}

/** The hot path: `evaluatePolynomial` is written out, because an interpreter does not inline it. */
export function getSine(curve: ElevationCurve, time: number): number {
  const { sinDeclination: sin, cosDeclination: cos } = curve.ephemeris;
  const sinDeclination = sin.constant + time * (sin.linear + time * sin.quadratic);
  const cosDeclination = cos.constant + time * (cos.linear + time * cos.quadratic);
  const cosHourAngle = Math.cos(getHourAngleRad(curve, time));
  return curve.sinLatitude * sinDeclination + curve.cosLatitude * cosDeclination * cosHourAngle;
}

/**
 * Returns the day's endpoints and elevation extrema in order; the curve is monotonic between them.
 * The drift in declination moves the extrema away from the transits: by seconds at middle latitudes
 * and by hours near a pole. Within about 0.06° of a pole they vanish.
 */
export function findTurningPoints(
  curve: ElevationCurve,
  startTime: number,
  endTime: number,
): CurvePoint[] {
  const { sinDeclination, cosDeclination } = curve.ephemeris;
  const driftRate = curve.sinLatitude * sinDeclination.linear;
  const rotationRate = curve.cosLatitude * cosDeclination.constant * RADIANS_PER_DAY;

  let times = [startTime, endTime];
  if (Math.abs(driftRate) < rotationRate) {
    const shift = Math.asin(driftRate / rotationRate) / RADIANS_PER_DAY;
    const maximumTime = (startTime + endTime) / 2 + shift;
    times =
      shift > 0
        ? [startTime, maximumTime, endTime - shift, endTime]
        : [startTime, startTime - shift, maximumTime, endTime];
  }
  return times.map((time) => ({ time, sine: getSine(curve, time) }));
}

/**
 * Finds the time of `targetSine` between two adjacent turning points that bracket it. The first
 * estimate and slope model the section as half a cosine wave. Secant steps refine them, and
 * bisection replaces any step that leaves the bracket.
 */
export function findCrossingTime(
  curve: ElevationCurve,
  from: CurvePoint,
  to: CurvePoint,
  targetSine: number,
): number {
  let lowerTime = from.time;
  let upperTime = to.time;
  const sineChange = to.sine - from.sine;
  const radiansPerDay = Math.PI / (upperTime - lowerTime);
  const phaseRad = Math.acos(1 - (2 * (targetSine - from.sine)) / sineChange);

  let time = lowerTime + phaseRad / radiansPerDay;
  let slope = (sineChange / 2) * Math.sin(phaseRad) * radiansPerDay;
  let residual = getSine(curve, time) - targetSine;

  while (true) {
    if (residual * sineChange < 0) lowerTime = time;
    else upperTime = time;

    let nextTime = time - residual / slope;
    if (!(nextTime >= lowerTime && nextTime <= upperTime)) nextTime = (lowerTime + upperTime) / 2;
    if (Math.abs(nextTime - time) < FINAL_STEP_DAYS) return nextTime;

    const nextResidual = getSine(curve, nextTime) - targetSine;
    slope = (nextResidual - residual) / (nextTime - time);
    time = nextTime;
    residual = nextResidual;
  }
}
