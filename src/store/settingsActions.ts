import type { Settings } from '@/domain/settings';
import { getLocalDate, isSelectableDate, type LocalDate } from '@/domain/time';

import { isStorageLoaded, selectActivePlace, selectPlace } from './selectors';
import type { ActionContext } from './storeContext';

export interface SettingsActions {
  /** Has no effect while the stored data is unreadable. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
  /** An id that is not a saved place selects the current location. */
  setActivePlace(placeId: string | null): Promise<void>;
  /** Null, or the active place's today, follows the clock past midnight. */
  setSelectedDate(date: LocalDate | null): void;
}

export function createSettingsActions(context: ActionContext): SettingsActions {
  const { services, getState, setState, commitChanges, syncAlarms } = context;

  return {
    async updateSettings(changes) {
      if (!isStorageLoaded(getState())) return;
      await commitChanges({ settings: { ...getState().settings, ...changes } });
      await syncAlarms();
    },

    setActivePlace(placeId) {
      const lastSelectedPlaceId = selectPlace(getState(), placeId)?.id ?? null;
      return commitChanges({ settings: { ...getState().settings, lastSelectedPlaceId } });
    },

    setSelectedDate(date) {
      if (date && !isSelectableDate(date)) return;
      const place = selectActivePlace(getState());
      const today = place && getLocalDate(place.timeZoneId, services.clock.getNow());
      setState({ selectedDate: date === today ? null : date });
    },
  };
}
