import { z } from 'zod';

import type { Settings } from '@/domain/settings';

import type { StoredData } from './state';
import { alarmSchema, fixSchema, placeSchema, settingsSchema } from './storageSchemas';

const FORMAT_VERSION = 1;

export const STORED_FIELDS = ['places', 'alarms', 'fix', 'settings'] as const;

export type StoredField = keyof StoredData;

/** When `isIntact` is false, `data` holds every part that was valid. */
export interface Decoded<Data> {
  data: Data;
  isIntact: boolean;
}

const envelopeSchema = z.object({ version: z.int().positive(), data: z.unknown().optional() });

export function getStorageKey(field: StoredField): string {
  return `sunchime.${field}`;
}

export function encodeField(data: StoredData[StoredField]): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

function decodeList<Item>(schema: z.ZodType<Item>, input: unknown): Decoded<Item[]> {
  if (!Array.isArray(input)) return { data: [], isIntact: false };
  const data = input.flatMap((item) => schema.safeParse(item).data ?? []) as Item[];
  return { data, isIntact: data.length === input.length };
}

function decodeSettings(input: unknown, defaults: Settings): Decoded<Settings> {
  const validEntries = Object.entries(input ?? {}).filter(
    ([name, value]) => settingsSchema.safeParse({ ...defaults, [name]: value }).success,
  );
  return {
    data: settingsSchema.parse({ ...defaults, ...Object.fromEntries(validEntries) }),
    isIntact: settingsSchema.safeParse(input).success,
  };
}

const DECODERS: {
  [Field in StoredField]: (
    input: unknown,
    defaults: StoredData[Field],
  ) => Decoded<StoredData[Field]>;
} = {
  places: (input) => decodeList(placeSchema, input),
  alarms: (input) => decodeList(alarmSchema, input),
  fix: (input) => {
    const { data = null, success } = fixSchema.nullable().safeParse(input);
    return { data, isIntact: success };
  },
  settings: decodeSettings,
};

function parseEnvelope(text: string): z.infer<typeof envelopeSchema> | null {
  try {
    return envelopeSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Throws when `text` has a newer format version than this release can read. */
export function decodeField<Field extends StoredField>(
  field: Field,
  text: string | null,
  defaults: StoredData[Field],
): Decoded<StoredData[Field]> {
  if (text === null) return { data: defaults, isIntact: true };

  const envelope = parseEnvelope(text);
  if (!envelope) return { data: defaults, isIntact: false };
  if (envelope.version > FORMAT_VERSION) {
    throw new Error(`${field} has version=${envelope.version}; the maximum is ${FORMAT_VERSION}.`);
  }
  return DECODERS[field](envelope.data, defaults);
}
