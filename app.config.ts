import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'app.sunchime';
const SPLASH_IMAGE = './assets/icons/splash.png';
const BACKGROUND_LOCATION_REASON =
  'Sunchime checks your location now and then, so that alarms that follow you stay on time when you travel.';

// Optional. Without it, Android shows the bundled outline map.
const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: 'Sunchime',
  slug: 'sunchime',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/app.png',
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      backgroundImage: './assets/icons/adaptive-background.png',
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
    },
    // Without an exact-alarm permission, Android may deliver an alarm an hour late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM', 'android.permission.USE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-background-task',
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Sunchime uses your location to work out sunrise, sunset and golden hour where you are.',
        locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION_REASON,
        locationAlwaysPermission: BACKGROUND_LOCATION_REASON,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/icons/notification.png',
        color: '#F7A823',
        sounds: ['./assets/sounds/sun_alarm.wav'],
      },
    ],
    [
      'expo-splash-screen',
      {
        image: SPLASH_IMAGE,
        imageWidth: 180,
        backgroundColor: '#F8F4EC',
        dark: { image: SPLASH_IMAGE, backgroundColor: '#0B0E20' },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
  ],
  extra: { hasGoogleMapsKey: Boolean(googleMapsApiKey) },
};

export default config;
