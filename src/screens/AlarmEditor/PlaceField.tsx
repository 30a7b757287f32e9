import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';

import {
  Banner,
  Button,
  createFollowOption,
  createPlaceOption,
  IconBadge,
  LinkRow,
  PlaceOptionList,
  Sheet,
} from '@/components';
import { useActions, useAppState } from '@/hooks';
import { translate } from '@/locales';
import { selectCurrentPlace } from '@/store';

import type { AlarmFormValues } from './alarmForm';
import { useAlarmField } from './useAlarmField';

export function PlaceField(): ReactElement {
  const navigation = useNavigation();
  const { allowBackgroundLocation } = useActions();
  const { field, fieldState } = useAlarmField('placeId');
  const places = useAppState((state) => state.places);
  const currentPlace = useAppState(selectCurrentPlace);
  const canPrompt = useAppState(
    ({ locationPermissions }) => !Object.values(locationPermissions).includes('blocked'),
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  // The index at which the place that the user adds from this field will appear.
  const addedPlaceIndexRef = useRef(Infinity);
  useEffect(() => {
    const addedPlace = places.at(addedPlaceIndexRef.current);
    if (!addedPlace) return;
    addedPlaceIndexRef.current = Infinity;
    field.onChange(addedPlace.id);
  }, [places, field]);

  const options = [
    createFollowOption(),
    ...(currentPlace ? [currentPlace, ...places] : places).map(createPlaceOption),
  ];
  const selectedOption = options.find(({ placeId }) => placeId === field.value);

  function selectPlace(placeId: string | null): void {
    setIsSheetOpen(false);
    field.onChange(placeId);
    if (placeId === null && canPrompt) void allowBackgroundLocation();
  }

  function addPlace(): void {
    setIsSheetOpen(false);
    addedPlaceIndexRef.current = places.length;
    navigation.navigate('PlaceEditor');
  }

  return (
    <>
      <LinkRow
        leading={<IconBadge icon={selectedOption?.icon ?? 'location'} />}
        title={translate('alarmEditor.place')}
        value={selectedOption?.title ?? translate('alarmEditor.placeSheet')}
        error={fieldState.error?.message}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={translate('alarmEditor.placeSheet')} onClose={() => setIsSheetOpen(false)}>
          <PlaceOptionList
            options={options}
            selectedPlaceId={field.value}
            onSelect={selectPlace}
            footer={
              <Button
                variant="secondary"
                icon="add"
                label={translate('places.add')}
                onPress={addPlace}
              />
            }
          />
        </Sheet>
      )}
    </>
  );
}

export function BatteryWarning(): ReactElement | null {
  const { allowBackgroundLocation } = useActions();
  const placeId = useWatch<AlarmFormValues, 'placeId'>({ name: 'placeId' });
  const isGranted = useAppState((state) => state.locationPermissions.background === 'granted');
  if (placeId !== null) return null;

  return (
    <Banner
      icon="battery-half"
      title={translate('alarmEditor.battery.title')}
      message={translate('alarmEditor.battery.message')}
      action={
        isGranted
          ? undefined
          : { label: translate('alarms.allowBackground'), onPress: allowBackgroundLocation }
      }
    />
  );
}
