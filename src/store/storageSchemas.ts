import { z } from 'zod';

import {
  type Alarm,
  ALARM_MODES,
  ALARM_STATES,
  EVERY_DAY,
  MAX_ALARM_LABEL_LENGTH,
  MAX_OFFSET_MIN,
} from '@/domain/alarms';
import {
  type CurrentFix,
  MAX_PLACE_NAME_LENGTH,
  type Place,
  resolveTimeZone,
} from '@/domain/places';
import { ANGLE_UNITS, type Settings, THEME_MODES } from '@/domain/settings';
import { EVENT_TYPES } from '@/domain/solar';

const idSchema = z.string().min(1);
const instantSchema = z.iso.datetime().transform((text) => new Date(text));
const nullableDateSchema = z.iso.date().nullable();

const locationSchema = z.object({
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
  // A backup restored on an older phone can name a zone that this phone lacks.
  timeZoneId: z.string().transform(resolveTimeZone).pipe(z.string()),
});

export const placeSchema = locationSchema.extend({
  id: idSchema,
  name: z.string().min(1).max(MAX_PLACE_NAME_LENGTH),
  isCurrent: z.boolean(),
  createdAt: instantSchema,
}) satisfies z.ZodType<Place>;

export const fixSchema = locationSchema.extend({
  accuracyM: z.number(),
  fixedAt: instantSchema,
}) satisfies z.ZodType<CurrentFix>;

export const alarmSchema = z.object({
  id: idSchema,
  label: z.string().max(MAX_ALARM_LABEL_LENGTH),
  eventType: z.enum(EVENT_TYPES),
  offsetMin: z.int().min(-MAX_OFFSET_MIN).max(MAX_OFFSET_MIN),
  placeId: idSchema.nullable(),
  repeatDays: z.int().min(0).max(EVERY_DAY),
  targetDate: nullableDateSchema,
  mode: z.enum(ALARM_MODES),
  enabled: z.boolean(),
  state: z.enum(ALARM_STATES),
  nextFireAt: instantSchema.nullable(),
  nextOccurrenceDate: nullableDateSchema,
  lastFiredDate: nullableDateSchema,
  plannedLocation: locationSchema.nullable(),
  lastComputedAt: instantSchema,
}) satisfies z.ZodType<Alarm>;

export const settingsSchema = z.object({
  use24h: z.boolean(),
  angleUnit: z.enum(ANGLE_UNITS),
  themeMode: z.enum(THEME_MODES),
  defaultPlaceId: idSchema.nullable(),
  lastSelectedPlaceId: idSchema.nullable(),
  hasRecoveryNotice: z.boolean(),
}) satisfies z.ZodType<Settings>;
