import type { AlarmScheduler, NotificationTarget } from './AlarmScheduler';
import type { AppLifecycle } from './AppLifecycle';
import type { Clock } from './Clock';
import type { KeyValueStorage } from './KeyValueStorage';
import type { LocationProvider } from './LocationProvider';
import type { NetworkMonitor } from './NetworkMonitor';
import type { Subscribable } from './Subscribable';
import type { SystemSettings } from './SystemSettings';
import type { TileMap } from './TileMap';

export * from './AlarmScheduler';
export * from './AppLifecycle';
export * from './Clock';
export * from './KeyValueStorage';
export * from './LocationProvider';
export * from './NetworkMonitor';
export * from './Subscribable';
export * from './SystemSettings';
export * from './TileMap';

/** Everything that the app needs from the device. An entry point provides the implementations. */
export interface Services {
  clock: Clock;
  lifecycle: AppLifecycle;
  location: LocationProvider;
  network: NetworkMonitor;
  /** Emits each tapped notification's target once, including the tap that launched the app. */
  notificationTaps: Subscribable<NotificationTarget>;
  scheduler: AlarmScheduler;
  storage: KeyValueStorage;
  systemSettings: SystemSettings;
  /** Null where no tile map can be mounted; the app then shows its outline map. */
  TileMap: TileMap | null;
}
