import { MAX_PLACE_COUNT, type Place, type ZonedLocation } from '@/domain/places';

import type { AppState, StoredData } from './state';

export type PlaceDraft = ZonedLocation & Pick<Place, 'id' | 'name'>;

/** The changes that add `draft`, or null at the place limit. The first place becomes the default. */
export function getAddPlaceChanges(
  { places, settings }: AppState,
  { id, name, latitude, longitude, timeZoneId }: PlaceDraft,
  createdAt: Date,
): Pick<StoredData, 'places' | 'settings'> | null {
  const otherPlaces = places.filter((place) => place.id !== id);
  if (otherPlaces.length >= MAX_PLACE_COUNT) return null;

  return {
    places: [
      ...otherPlaces,
      { id, name, latitude, longitude, timeZoneId, isCurrent: false, createdAt },
    ],
    settings: otherPlaces.length === 0 ? { ...settings, defaultPlaceId: id } : settings,
  };
}
