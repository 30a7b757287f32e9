import { useMemo, useRef } from 'react';
import { useFormContext } from 'react-hook-form';

import {
  type Axis,
  type City,
  type Coordinates,
  isSamePlace,
  resolveTimeZone,
  suggestPlaceName,
} from '@/domain/places';

import { type CoordinateInput, parsePosition, toCoordinateInput } from './coordinateInput';
import { AXES, type PlaceFormValues } from './placeForm';

export interface PositionActions {
  setCoordinate(axis: Axis, input: CoordinateInput): void;
  setPosition(position: Coordinates): void;
  selectCity(city: City): void;
  chooseZone(timeZoneId: string): void;
}

/** Edits of the position, which keep the suggested name and the zone in step with it. */
export function usePositionActions(): PositionActions {
  const { getValues, setValue, clearErrors } = useFormContext<PlaceFormValues>();
  const suggestedNameRef = useRef(getValues('name'));
  // The boundary table may be wrong where a zone was chosen, so the choice applies near there.
  const zoneChoiceRef = useRef({
    position: parsePosition(getValues()),
    timeZoneId: getValues('chosenZoneId'),
  });

  return useMemo(() => {
    function setField<Name extends keyof PlaceFormValues>(
      name: Name,
      value: PlaceFormValues[Name],
    ): void {
      setValue<keyof PlaceFormValues>(name, value, { shouldDirty: true });
      clearErrors(name);
    }

    function suggestName(name: string): void {
      const isTypedByUser = !['', suggestedNameRef.current].includes(getValues('name'));
      suggestedNameRef.current = name;
      if (!isTypedByUser) setField('name', name);
    }

    function chooseZone(timeZoneId: string | null): void {
      zoneChoiceRef.current = { position: parsePosition(getValues()), timeZoneId };
      setField('chosenZoneId', timeZoneId);
    }

    function followPosition(): void {
      const position = parsePosition(getValues());
      if (!position) return;
      suggestName(suggestPlaceName(position));
      const choice = zoneChoiceRef.current;
      const isChoiceNearby = !choice.position || isSamePlace(choice.position, position);
      setField('chosenZoneId', isChoiceNearby ? choice.timeZoneId : null);
    }

    function setPosition(position: Coordinates): void {
      for (const axis of AXES) setField(axis, toCoordinateInput(position[axis]));
      followPosition();
    }

    return {
      setPosition,
      chooseZone,
      setCoordinate(axis, input) {
        setField(axis, input);
        followPosition();
      },
      selectCity(city) {
        setPosition(city);
        suggestName(city.name);
        chooseZone(resolveTimeZone(city.timeZoneId));
      },
    };
  }, [getValues, setValue, clearErrors]);
}
