import { v4 as createId } from 'uuid';
import { z } from 'zod';

import {
  ALARM_MODES,
  type AlarmDraft,
  findNextOccurrence,
  EVERY_DAY,
  MAX_ALARM_LABEL_LENGTH,
  type OccurrenceQuery,
  type OffsetDirection,
  type OffsetError,
  ONCE,
  parseOffset,
} from '@/domain/alarms';
import { normalizeName } from '@/domain/normalizeName';
import { EVENT_TYPES } from '@/domain/solar';
import { getLocalDate } from '@/domain/time';
import { translate } from '@/locales';
import type { AlarmEditorParams } from '@/navigation/routes';
import {
  type AppState,
  selectAlarmLocation,
  selectCurrentPlace,
  selectDefaultPlace,
} from '@/store';

/** The `placeId` of a new alarm while there is neither a fix nor a saved place. */
const NO_PLACE_ID = 'none';

export interface OffsetInput {
  text: string;
  direction: OffsetDirection;
}

export function toOffsetInput(offsetMin: number): OffsetInput {
  return { text: String(Math.abs(offsetMin)), direction: offsetMin > 0 ? 'after' : 'before' };
}

function parseOffsetInput({
  text,
  direction,
}: OffsetInput): { value: number } | { error: OffsetError } {
  const result = parseOffset(text);
  if ('error' in result) return result;
  return {
    value: direction === 'before' ? 0 - result.value.magnitudeMin : result.value.magnitudeMin,
  };
}

/** The offset to preview: 0 while the text is invalid. */
export function getPreviewOffsetMin(input: OffsetInput): number {
  const result = parseOffsetInput(input);
  return 'value' in result ? result.value : 0;
}

const fieldsSchema = z.object({
  id: z.string(),
  eventType: z.enum(EVENT_TYPES),
  placeId: z.string().nullable(),
  offset: z.custom<OffsetInput>().superRefine((input, context) => {
    const result = parseOffsetInput(input);
    if ('error' in result)
      context.addIssue({
        code: 'custom',
        message: translate(`alarmEditor.errors.${result.error}`),
      });
  }),
  repeatDays: z.number(),
  targetDate: z.string().nullable(),
  mode: z.enum(ALARM_MODES),
  label: z
    .string()
    .overwrite(normalizeName)
    .max(MAX_ALARM_LABEL_LENGTH, translate('alarmEditor.errors.labelTooLong')),
});

export type AlarmFormValues = z.infer<typeof fieldsSchema>;

export function toAlarmDraft({ offset, ...values }: AlarmFormValues): AlarmDraft {
  return { ...values, offsetMin: getPreviewOffsetMin(offset) };
}

function hasTargetDatePassed(draft: AlarmDraft, query: OccurrenceQuery): boolean {
  const { repeatDays, targetDate } = draft;
  if (repeatDays !== ONCE || !targetDate) return false;

  const next = findNextOccurrence({ ...draft, lastFiredDate: null }, query);
  // A `targetDate` without the event yields a later occurrence, even when it is in the past.
  const isPastDate = targetDate < getLocalDate(query.location.timeZoneId, query.now);
  return !next || (isPastDate && next.date !== targetDate);
}

/** Adds the rules that depend on the places and the time at the moment of validation. */
export function createAlarmFormSchema(getState: () => AppState): typeof fieldsSchema {
  return fieldsSchema.superRefine((values, context) => {
    const state = getState();
    const location = selectAlarmLocation(state, values.placeId);
    if (!location && values.placeId !== null) {
      context.addIssue({
        code: 'custom',
        path: ['placeId'],
        message: translate('alarmEditor.errors.noPlace'),
      });
    }

    if (location && hasTargetDatePassed(toAlarmDraft(values), { location, now: state.now })) {
      context.addIssue({
        code: 'custom',
        path: ['targetDate'],
        message: translate('alarmEditor.errors.timePassed'),
      });
    }
  });
}

function createDraft(state: AppState, params: AlarmEditorParams): AlarmDraft {
  const { eventType = 'sunset', offsetMin = 0, targetDate = null } = params;
  return {
    id: createId(),
    label: '',
    eventType,
    offsetMin,
    placeId:
      params.placeId ?? (selectDefaultPlace(state) ?? selectCurrentPlace(state))?.id ?? NO_PLACE_ID,
    repeatDays: targetDate ? ONCE : EVERY_DAY,
    targetDate,
    mode: 'alarm',
  };
}

export function createInitialValues(state: AppState, params: AlarmEditorParams): AlarmFormValues {
  const { id, label, eventType, offsetMin, placeId, repeatDays, targetDate, mode } =
    state.alarms.find((alarm) => alarm.id === params.alarmId) ?? createDraft(state, params);
  return {
    id,
    label,
    eventType,
    offset: toOffsetInput(offsetMin),
    placeId,
    repeatDays,
    targetDate,
    mode,
  };
}
