import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import { expoLocationProvider, LOCATION_TASK_NAME } from './expoLocationProvider';

jest.mock('expo-location');

it.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: true }, 'denied'],
  [{ status: 'denied', canAskAgain: false }, 'blocked'],
])('maps the background permission %j to %s', async (response, expectedState) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Location.getBackgroundPermissionsAsync.mockResolvedValue(response);

  expect(await expoLocationProvider.getPermissions()).toEqual({
    foreground: 'granted',
    background: expectedState,
  });
});

it('opens the settings on iOS when a background request shows no prompt', async () => {
  Location.requestBackgroundPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
  });

  await expoLocationProvider.requestBackgroundPermission();

  expect(Linking.openSettings).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

it('requests a GPS position without a settings dialog', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 1, longitude: 2 },
    timestamp: 0,
  });

  await expoLocationProvider.getCurrentPosition();

  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: false,
  });
});

it('starts low-power updates with a 25 km filter and no foreground service', async () => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);

  await expoLocationProvider.startBackgroundUpdates();

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(LOCATION_TASK_NAME, {
    accuracy: Location.Accuracy.Lowest,
    distanceInterval: 25_000,
    timeInterval: 900_000,
    pausesUpdatesAutomatically: true,
  });
});

it.each([
  [true, 1],
  [false, 0],
])('with hasStarted=%s stops the updates %i times', async (hasStarted, expectedCount) => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(hasStarted);

  await expoLocationProvider.stopBackgroundUpdates();

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(expectedCount);
});
