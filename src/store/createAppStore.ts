import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services';

import { type AlarmActions, createAlarmActions } from './alarmActions';
import { createAlarmSync } from './alarmSync';
import { createForegroundActions, type ForegroundActions } from './foregroundActions';
import { createLocationActions, type LocationActions } from './locationActions';
import { createPersistence } from './persistence';
import { createPlaceActions, type PlaceActions } from './placeActions';
import { createSettingsActions, type SettingsActions } from './settingsActions';
import { type AppState, createInitialState } from './state';

export interface AppActions
  extends AlarmActions, ForegroundActions, LocationActions, PlaceActions, SettingsActions {
  syncAlarms(): Promise<void>;
}

export interface AppStore {
  state: StoreApi<AppState>;
  actions: AppActions;
}

/** Needs no React tree, so background tasks run the same code as the screens. */
export function createAppStore(services: Services): AppStore {
  const state = createStore<AppState>(() => createInitialState(services));
  const stateAccess = { services, getState: state.getState, setState: state.setState };
  const storeContext = { ...stateAccess, ...createPersistence(stateAccess) };
  const syncAlarms = createAlarmSync(storeContext);
  const context = { ...storeContext, syncAlarms };
  const baseActions = { ...createLocationActions(context), ...createSettingsActions(context) };

  return {
    state,
    actions: {
      syncAlarms,
      ...baseActions,
      ...createAlarmActions(context),
      ...createForegroundActions(context, baseActions),
      ...createPlaceActions(context),
    },
  };
}
