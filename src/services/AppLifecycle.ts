import type { Subscribable } from './Subscribable';

/** Emits true when the app becomes active and false when it enters the background. */
export interface AppLifecycle extends Subscribable<boolean> {
  isInForeground(): boolean;
}
