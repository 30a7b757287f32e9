import lookupTimeZone from '@photostructure/tz-lookup';

import { clamp, createRange, modulo, RADIANS_PER_DEGREE } from '../math';
import { isTimeZoneSupported } from '../time';
import { KM_PER_DEGREE } from './distance';
import type { Coordinates } from './place';

const DEVICE_ZONE_RADIUS_KM = 50;
const RING_COUNT = 4;
const BEARING_COUNT = 12;

/** Zones that an older phone lacks, each with an older zone that has the same clock today. */
const OLDER_EQUIVALENTS: Record<string, string> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Punta_Arenas',
  'America/Nuuk': 'America/Godthab',
  'America/Punta_Arenas': 'Etc/GMT+3',
  'Asia/Atyrau': 'Asia/Aqtau',
  'Asia/Famagusta': 'Asia/Nicosia',
  'Asia/Ho_Chi_Minh': 'Asia/Saigon',
  'Asia/Kathmandu': 'Asia/Katmandu',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Qostanay': 'Asia/Aqtobe',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
  'Europe/Saratov': 'Europe/Samara',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

/** Returns `timeZoneId` or an equivalent that the runtime knows, else null. */
export function resolveTimeZone(timeZoneId: string): string | null {
  if (isTimeZoneSupported(timeZoneId)) return timeZoneId;
  const olderZoneId = OLDER_EQUIVALENTS[timeZoneId];
  return olderZoneId ? resolveTimeZone(olderZoneId) : null;
}

export function findTimeZone({ latitude, longitude }: Coordinates): string | null {
  return resolveTimeZone(lookupTimeZone(latitude, longitude));
}

function offsetCoordinates(
  origin: Coordinates,
  distanceKm: number,
  bearingRad: number,
): Coordinates {
  const distanceDeg = distanceKm / KM_PER_DEGREE;
  const eastDeg =
    (distanceDeg * Math.sin(bearingRad)) / Math.cos(origin.latitude * RADIANS_PER_DEGREE);
  return {
    latitude: clamp(origin.latitude + distanceDeg * Math.cos(bearingRad), -90, 90),
    longitude: modulo(origin.longitude + eastDeg + 180, 360) - 180,
  };
}

/** The zones sampled on rings within `radiusKm` of `origin`, nearest first. */
export function findNearbyTimeZones(origin: Coordinates, radiusKm: number): string[] {
  const samples = createRange(RING_COUNT).flatMap((ringIndex) =>
    createRange(BEARING_COUNT).map((bearingIndex) =>
      offsetCoordinates(
        origin,
        (radiusKm * (ringIndex + 1)) / RING_COUNT,
        (2 * Math.PI * bearingIndex) / BEARING_COUNT,
      ),
    ),
  );
  return [...new Set([origin, ...samples].flatMap((sample) => findTimeZone(sample) ?? []))];
}

/** The boundary table is coarse near borders, where the device's own zone is the better evidence. */
export function chooseFixTimeZone(position: Coordinates, deviceZoneId: string): string {
  const isDeviceZoneNearby = findNearbyTimeZones(position, DEVICE_ZONE_RADIUS_KM).some(
    (timeZoneId) => timeZoneId === deviceZoneId || OLDER_EQUIVALENTS[timeZoneId] === deviceZoneId,
  );
  return isDeviceZoneNearby ? deviceZoneId : (findTimeZone(position) ?? deviceZoneId);
}
