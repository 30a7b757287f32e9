import type { Coordinates, Position } from '@/domain/places';
import type { Clock, LocationPermission, LocationPermissions, LocationProvider } from '@/services';

import { PARIS } from '../fixtures/locations';

export class FakeLocationProvider implements LocationProvider {
  foreground: LocationPermission = 'granted';
  background: LocationPermission = 'undetermined';
  /** The user's answer to either prompt. */
  promptResult: LocationPermission = 'granted';
  /** Null makes `getCurrentPosition` reject. */
  coordinates: Coordinates | null = PARIS;
  fixDelayMs = 0;
  refusesBackgroundUpdates = false;
  isUpdatingInBackground = false;

  constructor(private readonly clock: Clock) {}

  async getPermissions(): Promise<LocationPermissions> {
    return { foreground: this.foreground, background: this.background };
  }

  async requestForegroundPermission(): Promise<LocationPermission> {
    this.foreground = this.promptResult;
    return this.foreground;
  }

  async requestBackgroundPermission(): Promise<LocationPermission> {
    this.background = this.promptResult;
    return this.background;
  }

  async getCurrentPosition(): Promise<Position> {
    if (this.fixDelayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.fixDelayMs));
    if (!this.coordinates) throw new Error('No position is available.');
    const { latitude, longitude } = this.coordinates;
    return { latitude, longitude, accuracyM: 10, fixedAt: this.clock.getNow() };
  }

  async startBackgroundUpdates(): Promise<void> {
    if (this.refusesBackgroundUpdates) throw new Error('Background updates are unavailable.');
    this.isUpdatingInBackground = true;
  }

  async stopBackgroundUpdates(): Promise<void> {
    this.isUpdatingInBackground = false;
  }
}
