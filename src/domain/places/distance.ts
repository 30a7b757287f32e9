import { RADIANS_PER_DEGREE } from '../math';
import type { Coordinates, Place } from './place';

const EARTH_RADIUS_KM = 6371;

export const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

/** Great-circle distance by the haversine formula. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.latitude - from.latitude) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.latitude * RADIANS_PER_DEGREE) *
      Math.cos(to.latitude * RADIANS_PER_DEGREE) *
      Math.sin(((to.longitude - from.longitude) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function findNearest<Candidate extends Coordinates>(
  candidates: readonly Candidate[],
  origin: Coordinates,
  maxDistanceKm: number,
): Candidate | null {
  let nearest: Candidate | null = null;
  let nearestDistanceKm = maxDistanceKm;
  for (const candidate of candidates) {
    const distanceKm = getDistanceKm(origin, candidate);
    if (distanceKm < nearestDistanceKm) {
      nearest = candidate;
      nearestDistanceKm = distanceKm;
    }
  }
  return nearest;
}

const SAME_PLACE_DISTANCE_KM = 5;

/** True when `first` and `second` are close enough to share one saved place. */
export function isSamePlace(first: Coordinates, second: Coordinates): boolean {
  return getDistanceKm(first, second) < SAME_PLACE_DISTANCE_KM;
}

export function findSamePlace(places: readonly Place[], position: Coordinates): Place | null {
  return findNearest(places, position, SAME_PLACE_DISTANCE_KM);
}
