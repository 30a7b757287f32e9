import type { Position } from '@/domain/places';

/** `denied`: refused, but a request may prompt again. `blocked`: only the system settings help. */
export type LocationPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface LocationPermissions {
  foreground: LocationPermission;
  background: LocationPermission;
}

/** Minimum move that reschedules the alarms that follow the user. */
export const SIGNIFICANT_MOVE_KM = 25;

export interface LocationProvider {
  getPermissions(): Promise<LocationPermissions>;
  requestForegroundPermission(): Promise<LocationPermission>;
  /** Requires the foreground permission. Where the system has no prompt, it opens the settings. */
  requestBackgroundPermission(): Promise<LocationPermission>;
  /** Has no timeout. Rejects when the device cannot provide a position. */
  getCurrentPosition(): Promise<Position>;
  /** Idempotent. Positions arrive at the background task that the entry point defines. */
  startBackgroundUpdates(): Promise<void>;
  /** Idempotent. */
  stopBackgroundUpdates(): Promise<void>;
}
