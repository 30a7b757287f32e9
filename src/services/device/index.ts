import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { Services } from '..';
import { expoAlarmScheduler } from './expoAlarmScheduler';
import { expoLocationProvider } from './expoLocationProvider';
import { expoNetworkMonitor } from './expoNetworkMonitor';
import { NativeTileMap } from './NativeTileMap';
import { expoNotificationTaps } from './notificationDelivery';
import { deviceClock, deviceLifecycle, deviceSettings } from './systemServices';

export { defineBackgroundTasks, registerRescheduleTask } from './backgroundTasks';
export { showNotificationsInForeground } from './notificationDelivery';

export function createDeviceServices(): Services {
  // On Android, mounting MapView without a Google Maps key crashes the app.
  const hasTileMap =
    Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;

  return {
    clock: deviceClock,
    lifecycle: deviceLifecycle,
    location: expoLocationProvider,
    network: expoNetworkMonitor,
    notificationTaps: expoNotificationTaps,
    scheduler: expoAlarmScheduler,
    storage: AsyncStorage,
    systemSettings: deviceSettings,
    TileMap: hasTileMap ? NativeTileMap : null,
  };
}
