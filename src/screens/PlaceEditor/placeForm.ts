import { z } from 'zod';

import { normalizeName } from '@/domain/normalizeName';
import {
  type Coordinates,
  findTimeZone,
  MAX_PLACE_NAME_LENGTH,
  suggestPlaceName,
  type ZonedLocation,
} from '@/domain/places';
import { translate } from '@/locales';

import {
  type CoordinateInput,
  parseAxis,
  parsePosition,
  toCoordinateInput,
} from './coordinateInput';

export const AXES = ['latitude', 'longitude'] as const;

export const placeNameSchema = z
  .string()
  .overwrite(normalizeName)
  .min(1, translate('placeEditor.errors.nameEmpty'))
  .max(MAX_PLACE_NAME_LENGTH, translate('placeEditor.errors.nameTooLong'));

const coordinateInputSchema = z.custom<CoordinateInput>();

const fieldsSchema = z.object({
  name: placeNameSchema,
  latitude: coordinateInputSchema,
  longitude: coordinateInputSchema,
  /** Null derives the zone from the position. */
  chosenZoneId: z.string().nullable(),
});

export type PlaceFormValues = z.infer<typeof fieldsSchema>;

export function getFormZoneId(values: PlaceFormValues): string | null {
  const position = parsePosition(values);
  return values.chosenZoneId ?? (position && findTimeZone(position));
}

export const placeFormSchema = fieldsSchema
  .superRefine((values, context) => {
    for (const axis of AXES) {
      const result = parseAxis(values, axis);
      if ('error' in result) {
        context.addIssue({
          code: 'custom',
          path: [axis],
          message: translate(`placeEditor.errors.${result.error}`),
        });
      }
    }
    if (parsePosition(values) && !getFormZoneId(values)) {
      context.addIssue({
        code: 'custom',
        path: ['chosenZoneId'],
        message: translate('placeEditor.errors.noZone'),
      });
    }
  })
  .transform((values) => {
    const position = parsePosition(values);
    const timeZoneId = getFormZoneId(values);
    return position && timeZoneId ? { name: values.name, ...position, timeZoneId } : z.NEVER;
  });

export type PlaceFormOutput = z.output<typeof placeFormSchema>;

/** The pin starts at `origin`, so that there is one to drag. */
export function createInitialValues(origin: ZonedLocation | null): PlaceFormValues {
  const emptyInput = { text: '', isNegative: false };
  return {
    name: origin ? suggestPlaceName(origin) : '',
    latitude: origin ? toCoordinateInput(roundPin(origin).latitude) : emptyInput,
    longitude: origin ? toCoordinateInput(roundPin(origin).longitude) : emptyInput,
    chosenZoneId: origin?.timeZoneId ?? null,
  };
}

/** Four decimals are about 10 m, which changes a sun time by far less than a second. */
export function roundPin({ latitude, longitude }: Coordinates): Coordinates {
  return { latitude: Number(latitude.toFixed(4)), longitude: Number(longitude.toFixed(4)) };
}
