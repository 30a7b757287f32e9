import { createRange, modulo, RADIANS_PER_DEGREE } from '../math';
import type { Coordinates } from '../places/place';
import { getInstantAtFraction, type Interval, MS_PER_DAY } from '../time';
import { createElevationCurve, getHourAngleRad, getSine, toElevationDeg } from './elevationCurve';
import { evaluatePolynomial } from './ephemeris';
import { toCurveTime } from './transits';

export interface SunPosition {
  /** Clockwise from true north, 0 to 360. */
  azimuthDeg: number;
  /** Geometric: without refraction. */
  elevationDeg: number;
}

export function computeSunPosition(location: Coordinates, instant: Date): SunPosition {
  const epochDay = Math.floor(instant.getTime() / MS_PER_DAY);
  const curve = createElevationCurve(location.latitude, location.longitude, epochDay);
  const time = toCurveTime(epochDay, instant);
  const hourAngleRad = getHourAngleRad(curve, time);
  const sinDeclination = evaluatePolynomial(curve.ephemeris.sinDeclination, time);
  const cosDeclination = evaluatePolynomial(curve.ephemeris.cosDeclination, time);

  const east = -cosDeclination * Math.sin(hourAngleRad);
  const north =
    curve.cosLatitude * sinDeclination -
    curve.sinLatitude * cosDeclination * Math.cos(hourAngleRad);

  return {
    azimuthDeg: modulo(Math.atan2(east, north) / RADIANS_PER_DEGREE, 360),
    elevationDeg: toElevationDeg(getSine(curve, time)),
  };
}

export interface SunSample extends SunPosition {
  instant: Date;
}

/** `stepCount` + 1 evenly spaced positions, both ends of `interval` included. */
export function sampleSunPath(
  location: Coordinates,
  interval: Interval,
  stepCount: number,
): SunSample[] {
  return createRange(stepCount + 1).map((stepIndex) => {
    const instant = getInstantAtFraction(interval, stepIndex / stepCount);
    return { instant, ...computeSunPosition(location, instant) };
  });
}

/** Total change in azimuth along `samples`; negative when the sun moves anticlockwise. */
export function getAzimuthSweepDeg(samples: readonly SunPosition[]): number {
  return samples
    .slice(1)
    .reduce(
      (sweepDeg, { azimuthDeg }, index) =>
        sweepDeg + modulo(azimuthDeg - samples[index].azimuthDeg + 180, 360) - 180,
      0,
    );
}
