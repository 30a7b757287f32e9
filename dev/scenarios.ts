import type { ZonedLocation } from '@/domain/places';
import { MS_PER_HOUR } from '@/domain/time';

import {
  createDataAtLimits,
  FOLLOWING_ALARM,
  GOLDEN_REMINDER,
  SAMPLE_ALARMS,
  SAMPLE_PLACES,
} from './sampleData';
import type { FakeOptions } from '../test/fakes/createFakeServices';
import * as locations from '../test/fixtures/locations';
import { createFix, createSettings } from '../test/fixtures/records';

/** Paris on 20 March 2025 at `time`, with the sample places and alarms. */
function createSample(time = '17:48', overrides: FakeOptions = {}): FakeOptions {
  return {
    now: `2025-03-20T${time}+01:00`,
    location: { background: 'granted' },
    ...overrides,
    stored: { places: SAMPLE_PLACES, alarms: SAMPLE_ALARMS, ...overrides.stored },
  };
}

function createVisit(location: ZonedLocation, now: string): FakeOptions {
  return { now, deviceZoneId: location.timeZoneId, location: { coordinates: location } };
}

function FailingMap(): never {
  throw new Error('The "map-crash" scenario throws while rendering the map.');
}

const OLD_FIX = createFix(locations.PARIS, new Date('2025-03-17T09:00Z'));

/** Selected with `?scenario=<name>`. */
export const SCENARIOS = {
  'first-launch': () => ({
    now: new Date().toISOString(),
    location: { foreground: 'undetermined', fixDelayMs: 600 },
    scheduler: { permission: 'undetermined' },
  }),
  empty: () => ({ now: '2025-03-20T17:48+01:00', scheduler: { permission: 'undetermined' } }),
  sample: () => createSample(),
  day: () => createSample('10:20'),
  golden: () => createSample('18:38'),
  twilight: () => createSample('19:48'),
  night: () => createSample('04:10'),
  'reminder-time-passed': () => createSample('18:05', { stored: { alarms: [] } }),
  'remote-zone': () =>
    createSample('09:05', {
      stored: { settings: createSettings({ lastSelectedPlaceId: 'tokyo' }) },
    }),
  'polar-day': () => createVisit(locations.LONGYEARBYEN, '2025-06-21T14:00+02:00'),
  'polar-night': () => createVisit(locations.LONGYEARBYEN, '2025-12-15T10:05+01:00'),
  'missing-twilight': () => createVisit(locations.LONDON, '2025-06-21T09:00+01:00'),
  'sunset-after-midnight': () => createVisit(locations.REYKJAVIK, '2025-06-21T23:30Z'),
  'golden-across-noon': () => createVisit(locations.REYKJAVIK, '2025-12-21T09:10Z'),
  'golden-across-midnight': () => createVisit(locations.TROMSO, '2025-06-21T20:00+02:00'),
  'golden-all-day': () => createVisit(locations.SOUTH_POLE, '2025-03-15T15:00+13:00'),
  'southern-summer': () => createVisit(locations.SYDNEY, '2025-12-21T16:00+11:00'),
  'finding-location': () => ({ location: { fixDelayMs: MS_PER_HOUR } }),
  'fix-failed': () => ({ location: { coordinates: null } }),
  'stale-fix': () => ({ location: { coordinates: null }, stored: { fix: OLD_FIX } }),
  'location-denied': () => ({ location: { foreground: 'denied' } }),
  'location-denied-with-place': () => createSample('17:48', { location: { foreground: 'denied' } }),
  'background-denied': () =>
    createSample('17:48', {
      location: { background: 'denied', coordinates: null },
      stored: { fix: OLD_FIX, alarms: [FOLLOWING_ALARM] },
    }),
  'alarms-without-location': () => ({
    location: { foreground: 'denied' },
    scheduler: { permission: 'undetermined' },
    stored: { alarms: [FOLLOWING_ALARM, GOLDEN_REMINDER] },
  }),
  'notifications-denied': () => createSample('17:48', { scheduler: { permission: 'denied' } }),
  'channel-blocked': () => createSample('17:48', { scheduler: { permission: 'channelBlocked' } }),
  'scheduling-refused': () => createSample('17:48', { scheduler: { remainingAcceptCount: 0 } }),
  'slow-scheduler': () => ({ scheduler: { scheduleDelayMs: 20_000 } }),
  offline: () => createSample('17:48', { isOnline: false }),
  'storage-unreadable': () => createSample('17:48', { storage: { failsToRead: true } }),
  'storage-damaged': () => ({
    storage: { items: new Map([['sunchime.alarms', '{"version":1,"da']]) },
  }),
  'write-failed': () => createSample('17:48', { storage: { failsToWrite: true } }),
  'map-crash': () => ({ TileMap: FailingMap }),
  limits: () => ({ stored: createDataAtLimits() }),
} satisfies Record<string, () => FakeOptions>;

export type ScenarioName = keyof typeof SCENARIOS;
