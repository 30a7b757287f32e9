import { type Alarm, moveAlarm } from '@/domain/alarms';

import { getAddPlaceChanges, type PlaceDraft } from './newPlace';
import { getPlanningContext, isStorageLoaded } from './selectors';
import type { ActionContext, EditResult } from './storeContext';

export interface PlaceActions {
  /** Saves the place and selects it. */
  addPlace(draft: PlaceDraft): EditResult;
  renamePlace(placeId: string, name: string): Promise<void>;
  deletePlaceWithAlarms(placeId: string): Promise<void>;
  /** Moves the place's alarms to `newPlaceId` first. Null makes them follow the user. */
  deletePlaceAndMoveAlarms(placeId: string, newPlaceId: string | null): Promise<void>;
}

export function createPlaceActions({
  services,
  getState,
  commitChanges,
  syncAlarms,
}: ActionContext): PlaceActions {
  async function deletePlace(placeId: string, alarms: Alarm[]): Promise<void> {
    const places = getState().places.filter(({ id }) => id !== placeId);
    const settings = { ...getState().settings };
    if (settings.defaultPlaceId === placeId) settings.defaultPlaceId = places.at(0)?.id ?? null;
    if (settings.lastSelectedPlaceId === placeId) settings.lastSelectedPlaceId = null;

    // The references are written before the place is removed.
    await commitChanges({ alarms, settings, places });
    await syncAlarms();
  }

  return {
    async addPlace(draft) {
      if (!isStorageLoaded(getState())) return 'storageUnreadable';
      const changes = getAddPlaceChanges(getState(), draft, services.clock.getNow());
      if (!changes) return 'placeLimit';

      await commitChanges({
        ...changes,
        settings: { ...changes.settings, lastSelectedPlaceId: draft.id },
      });
      void syncAlarms();
      return null;
    },

    async renamePlace(placeId, name) {
      await commitChanges({
        places: getState().places.map((place) =>
          place.id === placeId ? { ...place, name } : place,
        ),
      });
      await syncAlarms();
    },

    deletePlaceWithAlarms(placeId) {
      return deletePlace(
        placeId,
        getState().alarms.filter((alarm) => alarm.placeId !== placeId),
      );
    },

    deletePlaceAndMoveAlarms(placeId, newPlaceId) {
      const planningContext = getPlanningContext(getState(), services.clock.getNow());
      const alarms = getState().alarms.map((alarm) =>
        alarm.placeId === placeId ? moveAlarm(alarm, newPlaceId, planningContext) : alarm,
      );
      return deletePlace(placeId, alarms);
    },
  };
}
