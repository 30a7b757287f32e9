import * as Location from 'expo-location';
import { AppState, Linking, Platform } from 'react-native';

import type { Position } from '@/domain/places';
import { MS_PER_MINUTE } from '@/domain/time';

import {
  type LocationPermission,
  type LocationProvider,
  SIGNIFICANT_MOVE_KM,
} from '../LocationProvider';

export const LOCATION_TASK_NAME = 'sunchime.location';

/** Assumed when the system reports none: the radius of `Accuracy.Lowest`. */
const UNKNOWN_ACCURACY_M = 3000;

function toPermission({ status, canAskAgain }: Location.PermissionResponse): LocationPermission {
  if (status === Location.PermissionStatus.GRANTED) return 'granted';
  if (status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}

export function toPosition({ coords, timestamp }: Location.LocationObject): Position {
  return {
    latitude: coords.latitude,
    longitude: coords.longitude,
    accuracyM: coords.accuracy ?? UNKNOWN_ACCURACY_M,
    fixedAt: new Date(timestamp),
  };
}

export const expoLocationProvider: LocationProvider = {
  async getPermissions() {
    return {
      foreground: toPermission(await Location.getForegroundPermissionsAsync()),
      background: toPermission(await Location.getBackgroundPermissionsAsync()),
    };
  },

  async requestForegroundPermission() {
    return toPermission(await Location.requestForegroundPermissionsAsync());
  },

  async requestBackgroundPermission() {
    // A system prompt changes the app state.
    let hasPrompted = false;
    const subscription = AppState.addEventListener('change', () => (hasPrompted = true));
    const response = await Location.requestBackgroundPermissionsAsync().finally(() =>
      subscription.remove(),
    );

    // iOS prompts only once, yet reports "undetermined" again after each launch.
    if (Platform.OS === 'ios' && !response.granted && !hasPrompted) await Linking.openSettings();
    return toPermission(response);
  },

  async getCurrentPosition() {
    // Android's default accuracy rarely uses GPS, which is the only source without a network.
    const options = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };
    return toPosition(await Location.getCurrentPositionAsync(options));
  },

  async startBackgroundUpdates() {
    if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) return;
    await Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
      accuracy: Location.Accuracy.Lowest,
      distanceInterval: SIGNIFICANT_MOVE_KM * 1000,
      timeInterval: 15 * MS_PER_MINUTE,
      pausesUpdatesAutomatically: true,
    });
  },

  async stopBackgroundUpdates() {
    if (!(await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME))) return;
    await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
  },
};
