import type { Services } from '@/services';

import type { Persistence } from './persistence';
import type { AppState } from './state';

export interface StateAccess {
  services: Services;
  getState: () => AppState;
  setState: (changes: Partial<AppState>) => void;
}

export type StoreContext = StateAccess & Persistence;

export interface ActionContext extends StoreContext {
  syncAlarms: () => Promise<void>;
}

export type EditError = 'storageUnreadable' | 'alarmLimit' | 'placeLimit' | 'noFix';

/** Resolves to null when the edit was applied. After an error, nothing has changed. */
export type EditResult = Promise<EditError | null>;
