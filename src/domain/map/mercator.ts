import { clamp, RADIANS_PER_DEGREE } from '../math';
import type { Coordinates } from '../places';

/** Side of the square world in map units. One unit is about 1.2 km at the equator. */
export const WORLD_SIZE = 32_768;

const UNITS_PER_RADIAN = WORLD_SIZE / (2 * Math.PI);

/** Map units from the world's north-west corner. */
export interface MapPoint {
  x: number;
  y: number;
}

/** Latitudes beyond ±85° map to the world's edge. */
export function projectCoordinates({ latitude, longitude }: Coordinates): MapPoint {
  const northing = Math.atanh(Math.sin(latitude * RADIANS_PER_DEGREE)) * UNITS_PER_RADIAN;
  return {
    x: (longitude / 360 + 0.5) * WORLD_SIZE,
    y: clamp(WORLD_SIZE / 2 - northing, 0, WORLD_SIZE),
  };
}

export function unprojectPoint({ x, y }: MapPoint): Coordinates {
  return {
    latitude: Math.atan(Math.sinh((WORLD_SIZE / 2 - y) / UNITS_PER_RADIAN)) / RADIANS_PER_DEGREE,
    longitude: clamp((x / WORLD_SIZE - 0.5) * 360, -180, 180),
  };
}
