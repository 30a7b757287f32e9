import { type AppState, isLocationRefused } from '@/store';

import { useActions, useAppState } from './appContext';

/** Why there is no fresh fix. */
export type LocationStatus = 'undetermined' | 'denied' | 'locating' | 'timedOut' | 'failed';

function selectLocationStatus(state: AppState): LocationStatus {
  if (isLocationRefused(state)) return 'denied';
  if (state.locationPermissions.foreground === 'undetermined') return 'undetermined';
  return state.fixStatus === 'idle' ? 'failed' : state.fixStatus;
}

/** Meaningful only while the fix is missing or old. `requestLocation` is the remedy for `status`. */
export function useLocationStatus(): { status: LocationStatus; requestLocation: () => void } {
  const status = useAppState(selectLocationStatus);
  const { allowLocation, refreshFix } = useActions();
  const needsPermission = status === 'undetermined' || status === 'denied';
  return { status, requestLocation: needsPermission ? allowLocation : refreshFix };
}
