import { getCalendars, Weekday } from 'expo-localization';
import { Appearance, AppState, Linking } from 'react-native';

import { resolveTimeZone } from '@/domain/places';

import type { AppLifecycle } from '../AppLifecycle';
import type { Clock } from '../Clock';
import type { SystemSettings } from '../SystemSettings';

export const deviceClock: Clock = {
  getNow: () => new Date(),
  getTimeZoneId: () => resolveTimeZone(getCalendars()[0].timeZone ?? '') ?? 'Etc/UTC',
};

export const deviceLifecycle: AppLifecycle = {
  isInForeground: () => AppState.currentState !== 'background',

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) => {
      // On iOS, "inactive" means visible behind a system prompt or the app switcher.
      if (status !== 'inactive') listener(status === 'active');
    });
    return () => subscription.remove();
  },
};

export const deviceSettings: SystemSettings = {
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
  getFirstWeekday: () => (getCalendars()[0].firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
  setThemeMode: (themeMode) =>
    Appearance.setColorScheme(themeMode === 'auto' ? 'unspecified' : themeMode),
  openAppSettings: () => Linking.openSettings(),
};
