import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

/** The Info.plist, entitlements and Android manifest that a native build would get. */
function introspectConfig(googleMapsApiKey) {
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    GOOGLE_MAPS_API_KEY: googleMapsApiKey,
  };
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { env },
  );
  const {
    extra,
    _internal: {
      modResults: { ios, android },
    },
  } = JSON.parse(output);
  return { extra, ios, manifest: android.manifest.manifest };
}

function getMapsKey({ manifest }) {
  return manifest.application[0]['meta-data'].find(
    ({ $ }) => $['android:name'] === 'com.google.android.geo.API_KEY',
  )?.$['android:value'];
}

let config;

beforeAll(() => {
  config = introspectConfig('');
});

it('declares exactly the Android permissions that the app needs', () => {
  const permissions = config.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(permissions.sort()).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'SCHEDULE_EXACT_ALARM',
    'USE_EXACT_ALARM',
    'VIBRATE',
  ]);
});

it('asks iOS for location only', () => {
  const usageKeys = Object.keys(config.ios.infoPlist).filter((key) =>
    key.endsWith('UsageDescription'),
  );

  expect(usageKeys.sort()).toEqual([
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationAlwaysUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ]);
});

it('declares the iOS background modes of both tasks', () => {
  expect(config.ios.infoPlist.UIBackgroundModes).toEqual(
    expect.arrayContaining(['location', 'processing']),
  );
});

it('has the entitlement for time-sensitive notifications', () => {
  expect(config.ios.entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(
    true,
  );
});

it('tells the app when the manifest has no Google Maps key', () => {
  expect([getMapsKey(config), config.extra.hasGoogleMapsKey]).toEqual([undefined, false]);
});

it('takes the Google Maps key from GOOGLE_MAPS_API_KEY', () => {
  const keyedConfig = introspectConfig('example-key');

  expect([getMapsKey(keyedConfig), keyedConfig.extra.hasGoogleMapsKey]).toEqual([
    'example-key',
    true,
  ]);
});

it('bundles an alarm sound of 20 to 29 s', () => {
  const wav = readFileSync('assets/sounds/sun_alarm.wav');
  const durationSec = wav.readUInt32LE(40) / wav.readUInt32LE(28);

  expect(durationSec >= 20 && durationSec <= 29).toBe(true);
});
