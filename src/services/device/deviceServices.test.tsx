import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { getCalendars, Weekday } from 'expo-localization';
import * as Network from 'expo-network';
import { AppState, Platform } from 'react-native';

import { createDeviceServices } from '.';
import { NativeTileMap } from './NativeTileMap';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('expo-localization');
jest.mock('expo-network');
jest.mock('expo-notifications', () => ({}));
jest.mock('react-native-maps', () => {
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: (props) => <View testID="map" {...props} />,
    Marker: (props) => <View testID="marker" {...props} />,
  };
});

it.each([
  [false, Platform.OS === 'ios'],
  [true, true],
])('with hasGoogleMapsKey=%s provides the tile map: %s', (hasGoogleMapsKey, isExpected) => {
  Constants.expoConfig.extra = { hasGoogleMapsKey };

  expect(createDeviceServices().TileMap).toBe(isExpected ? NativeTileMap : null);
});

it.each([
  ['map', 'press'],
  ['marker', 'dragEnd'],
])('moves the pin on a %s %s', (testId, eventName) => {
  const onPinChange = jest.fn();
  const coordinate = { latitude: 3, longitude: 4 };
  render(<NativeTileMap pin={{ latitude: 1, longitude: 2 }} onPinChange={onPinChange} />);

  fireEvent(screen.getByTestId(testId), eventName, { nativeEvent: { coordinate } });

  expect(onPinChange).toHaveBeenCalledWith(coordinate);
});

it.each([
  [true, true],
  [undefined, true],
  [false, false],
])('maps isConnected=%s to online=%s', async (isConnected, isExpectedOnline) => {
  Network.getNetworkStateAsync.mockResolvedValue({ isConnected });

  const isOnline = await new Promise((resolve) =>
    createDeviceServices().network.subscribe(resolve),
  );

  expect(isOnline).toBe(isExpectedOnline);
});

it('counts the first weekday from 0 for Sunday', () => {
  getCalendars.mockReturnValue([{ firstWeekday: Weekday.SUNDAY }]);

  expect(createDeviceServices().systemSettings.getFirstWeekday()).toBe(0);
});

it('does not treat an inactive app as being in the background', () => {
  const listener = jest.fn();
  createDeviceServices().lifecycle.subscribe(listener);

  ['inactive', 'background', 'active'].forEach((status) =>
    AppState.addEventListener.mock.lastCall[1](status),
  );

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
