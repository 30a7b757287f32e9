import type { Subscribable } from './Subscribable';

/** Emits whether the device is online: the current state after subscribing, then each change. */
export type NetworkMonitor = Subscribable<boolean>;
