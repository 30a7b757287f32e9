import { type ReactElement, useState } from 'react';

import {
  AppText,
  Button,
  Column,
  ConfirmSheet,
  createFollowOption,
  createPlaceOption,
  EventBadge,
  ListRow,
  PlaceOptionList,
  Sheet,
  SheetBody,
} from '@/components';
import type { Alarm } from '@/domain/alarms';
import type { Place } from '@/domain/places';
import { useActions, useAppState, useServices } from '@/hooks';
import { formatAlarmTitle, formatRepeatDays, translate } from '@/locales';

const MAX_LISTED_ALARM_COUNT = 3;

function AffectedAlarms({ alarms }: { alarms: Alarm[] }): ReactElement {
  const firstWeekday = useServices().systemSettings.getFirstWeekday();
  const unlistedCount = alarms.length - MAX_LISTED_ALARM_COUNT;

  return (
    <Column>
      <AppText color="textMuted">
        {translate('places.delete.used', { count: alarms.length })}
      </AppText>
      {alarms.slice(0, MAX_LISTED_ALARM_COUNT).map((alarm) => (
        <ListRow
          key={alarm.id}
          leading={<EventBadge eventType={alarm.eventType} />}
          title={formatAlarmTitle(alarm)}
          subtitle={formatRepeatDays(alarm.repeatDays, firstWeekday)}
        />
      ))}
      {unlistedCount > 0 && (
        <AppText variant="caption" color="textMuted">
          {translate('places.delete.moreAlarms', { count: unlistedCount })}
        </AppText>
      )}
    </Column>
  );
}

/** Changes nothing until the user has chosen what happens to the place's alarms. */
export function DeletePlaceSheet({
  place,
  onClose,
}: {
  place: Place;
  onClose: () => void;
}): ReactElement {
  const { deletePlaceWithAlarms, deletePlaceAndMoveAlarms, allowBackgroundLocation } = useActions();
  const alarms = useAppState((state) => state.alarms).filter(({ placeId }) => placeId === place.id);
  const otherPlaces = useAppState((state) => state.places).filter(({ id }) => id !== place.id);
  const [isReassigning, setIsReassigning] = useState(false);
  const title = translate('places.delete.title', { place: place.name });
  const count = alarms.length;

  function deleteWithAlarms(): void {
    onClose();
    void deletePlaceWithAlarms(place.id);
  }

  function moveAlarms(newPlaceId: string | null): void {
    onClose();
    void deletePlaceAndMoveAlarms(place.id, newPlaceId);
    if (newPlaceId === null) void allowBackgroundLocation();
  }

  if (count === 0) {
    return (
      <ConfirmSheet
        title={title}
        message={translate('places.delete.unused')}
        confirmLabel={translate('places.delete.confirm')}
        onConfirm={deleteWithAlarms}
        onClose={onClose}
      />
    );
  }
  if (isReassigning) {
    return (
      <Sheet title={translate('places.delete.moveTitle', { count })} onClose={onClose}>
        <PlaceOptionList
          options={[...otherPlaces.map(createPlaceOption), createFollowOption()]}
          onSelect={moveAlarms}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <SheetBody>
        <AffectedAlarms alarms={alarms} />
        <Column gap="sm">
          <Button
            label={translate('places.delete.move', { count })}
            onPress={() => setIsReassigning(true)}
          />
          <Button
            variant="danger"
            label={translate('places.delete.withAlarms', { count })}
            onPress={deleteWithAlarms}
          />
          <Button variant="plain" label={translate('common.cancel')} onPress={onClose} />
        </Column>
      </SheetBody>
    </Sheet>
  );
}
