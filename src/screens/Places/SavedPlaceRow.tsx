import { memo, type ReactElement } from 'react';

import { type SwipeAction, SwipeRow } from '@/components';
import type { Place } from '@/domain/places';
import { getLocalDate, getZoneDifferenceMinutes } from '@/domain/time';
import { useActions, useAppState, useLightPhase } from '@/hooks';
import { formatDate, formatDuration, joinDetails, translate } from '@/locales';
import { type AppState, selectDefaultPlace } from '@/store';

import { PlaceCard } from './PlaceCard';

/** "Friday, 10 h ahead", or null in the device's own time. */
function formatZoneDifference({ deviceZoneId, now }: AppState, timeZoneId: string): string | null {
  const differenceMin = getZoneDifferenceMinutes(timeZoneId, deviceZoneId, now);
  if (differenceMin === 0) return null;

  const duration = formatDuration(Math.abs(differenceMin));
  const difference = translate(differenceMin > 0 ? 'places.ahead' : 'places.behind', { duration });
  const date = getLocalDate(timeZoneId, now);
  return date === getLocalDate(deviceZoneId, now)
    ? difference
    : `${formatDate(date, 'weekday')}, ${difference}`;
}

interface SavedPlaceRowProps {
  place: Place;
  onOpen: (place: Place) => void;
  onRename: (place: Place) => void;
  onDelete: (place: Place) => void;
}

export const SavedPlaceRow = memo(function SavedPlaceRow({
  place,
  onOpen,
  onRename,
  onDelete,
}: SavedPlaceRowProps): ReactElement {
  const { setActivePlace } = useActions();
  const phase = useLightPhase(place);
  const isDefault = useAppState((state) => selectDefaultPlace(state) === place);
  const zoneDifference = useAppState((state) => formatZoneDifference(state, place.timeZoneId));
  const details = joinDetails(
    translate(`phases.${phase}`),
    zoneDifference,
    isDefault && translate('places.defaultPlace'),
  );

  const actions: SwipeAction[] = [
    {
      label: translate('places.select'),
      icon: 'checkmark-circle',
      onPress: () => setActivePlace(place.id),
    },
    { label: translate('places.rename'), icon: 'pencil', onPress: () => onRename(place) },
    {
      label: translate('common.delete'),
      icon: 'trash',
      isDestructive: true,
      onPress: () => onDelete(place),
    },
  ];

  return (
    <SwipeRow actions={actions} onPress={() => onOpen(place)}>
      {(pressProps) => <PlaceCard place={place} details={details} {...pressProps} />}
    </SwipeRow>
  );
});
