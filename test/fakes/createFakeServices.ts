import type {
  AppLifecycle,
  NotificationTarget,
  Services,
  SystemSettings,
  TileMap,
} from '@/services';
import type { StoredData } from '@/store';
import { encodeField, getStorageKey, STORED_FIELDS } from '@/store/storageFormat';

import { FakeAlarmScheduler } from './FakeAlarmScheduler';
import { FakeClock } from './FakeClock';
import { FakeEmitter } from './FakeEmitter';
import { FakeLocationProvider } from './FakeLocationProvider';
import { FakeStorage } from './FakeStorage';
import { PARIS } from '../fixtures/locations';

/** Differences from a phone in Paris at noon on 20 March 2025, online and with permissions granted. */
export interface FakeOptions {
  now?: string;
  deviceZoneId?: string;
  uses24HourClock?: boolean;
  isOnline?: boolean;
  stored?: Partial<StoredData>;
  location?: Partial<FakeLocationProvider>;
  scheduler?: Partial<FakeAlarmScheduler>;
  storage?: Partial<FakeStorage>;
  /** The notification whose tap launched the app. */
  launchTarget?: NotificationTarget;
  TileMap?: TileMap;
}

export interface FakeServices extends Services {
  clock: FakeClock;
  lifecycle: AppLifecycle & FakeEmitter<boolean>;
  location: FakeLocationProvider;
  network: FakeEmitter<boolean>;
  notificationTaps: FakeEmitter<NotificationTarget>;
  scheduler: FakeAlarmScheduler;
  storage: FakeStorage;
  systemSettings: SystemSettings & { openCount: number };
}

export function createFakeServices(options: FakeOptions = {}): FakeServices {
  const { now = '2025-03-20T12:00+01:00', deviceZoneId = PARIS.timeZoneId, stored = {} } = options;
  const clock = new FakeClock(new Date(now), deviceZoneId);
  const storage = Object.assign(new FakeStorage(), options.storage);
  for (const field of STORED_FIELDS) {
    if (stored[field]) storage.items.set(getStorageKey(field), encodeField(stored[field]));
  }

  return {
    clock,
    storage,
    lifecycle: Object.assign(new FakeEmitter<boolean>(), { isInForeground: () => true }),
    location: Object.assign(new FakeLocationProvider(clock), options.location),
    network: new FakeEmitter(options.isOnline ?? true),
    notificationTaps: new FakeEmitter(options.launchTarget),
    scheduler: Object.assign(new FakeAlarmScheduler(), options.scheduler),
    systemSettings: {
      openCount: 0,
      uses24HourClock: () => options.uses24HourClock ?? true,
      getFirstWeekday: () => 1,
      setThemeMode: () => {},
      async openAppSettings() {
        this.openCount += 1;
      },
    },
    TileMap: options.TileMap ?? null,
  };
}
