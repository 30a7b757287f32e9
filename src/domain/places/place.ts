export const MAX_PLACE_COUNT = 200;
export const MAX_PLACE_NAME_LENGTH = 60;

/** Id of the place that is derived from the last fix. It is never stored. */
export const CURRENT_PLACE_ID = 'current';

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface ZonedLocation extends Coordinates {
  /** IANA name. */
  timeZoneId: string;
}

export interface Place extends ZonedLocation {
  id: string;
  name: string;
  /** True only for the place with `CURRENT_PLACE_ID`. */
  isCurrent: boolean;
  createdAt: Date;
}

/** A measurement from the location service. */
export interface Position extends Coordinates {
  accuracyM: number;
  fixedAt: Date;
}

export type CurrentFix = Position & ZonedLocation;
