import type { Alarm } from '@/domain/alarms';
import type { CurrentFix, Place } from '@/domain/places';
import type { Settings } from '@/domain/settings';
import type { LocalDate } from '@/domain/time';
import type { LocationPermissions, NotificationPermission, Services } from '@/services';

/** Each field has its own storage key. */
export interface StoredData {
  places: Place[];
  alarms: Alarm[];
  fix: CurrentFix | null;
  settings: Settings;
}

export type StorageStatus = 'loading' | 'ready' | 'unreadable' | 'writeFailed';
export type FixStatus = 'idle' | 'locating' | 'timedOut' | 'failed';

export interface AppState extends StoredData {
  storageStatus: StorageStatus;
  /** True once storage and permissions have been read for the first frame. */
  isLaunched: boolean;
  /** Advances at each full minute while the app is in the foreground. */
  now: Date;
  deviceZoneId: string;
  /** Null follows the selected place's today. */
  selectedDate: LocalDate | null;
  fixStatus: FixStatus;
  locationPermissions: LocationPermissions;
  notificationPermission: NotificationPermission;
  isSchedulingRefused: boolean;
  isBackgroundLocationRefused: boolean;
  /** Fire time of the first occurrence that is not scheduled, or null when all are. */
  scheduleExpiresAt: Date | null;
  isOnline: boolean;
}

export function createDefaultData({ systemSettings }: Services): StoredData {
  return {
    places: [],
    alarms: [],
    fix: null,
    settings: {
      use24h: systemSettings.uses24HourClock(),
      angleUnit: 'decimal',
      themeMode: 'auto',
      defaultPlaceId: null,
      lastSelectedPlaceId: null,
      hasRecoveryNotice: false,
    },
  };
}

export function createInitialState(services: Services): AppState {
  return {
    ...createDefaultData(services),
    storageStatus: 'loading',
    isLaunched: false,
    now: services.clock.getNow(),
    deviceZoneId: services.clock.getTimeZoneId(),
    selectedDate: null,
    fixStatus: 'idle',
    locationPermissions: { foreground: 'undetermined', background: 'undetermined' },
    notificationPermission: 'undetermined',
    isSchedulingRefused: false,
    isBackgroundLocationRefused: false,
    scheduleExpiresAt: null,
    isOnline: true,
  };
}
