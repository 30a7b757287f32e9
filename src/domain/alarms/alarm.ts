import type { ZonedLocation } from '../places';
import type { EventType } from '../solar';
import type { LocalDate } from '../time';

export const MAX_ALARM_COUNT = 50;
export const MAX_ALARM_LABEL_LENGTH = 40;
export const MAX_OFFSET_MIN = 180;

export const ALARM_MODES = ['alarm', 'reminder'] as const;
export const ALARM_STATES = ['scheduled', 'noEvent', 'paused', 'permissionBlocked'] as const;

export type AlarmMode = (typeof ALARM_MODES)[number];
export type AlarmState = (typeof ALARM_STATES)[number];

/** The fields that, with a location, determine the fire times. */
export interface AlarmRule {
  eventType: EventType;
  offsetMin: number;
  /** Bitmask of solar days; bit 0 is Sunday and 0 means once. */
  repeatDays: number;
  /** The solar day of a one-time alarm. Null selects the next occurrence. */
  targetDate: LocalDate | null;
  /** Solar days up to and including this date never fire again. */
  lastFiredDate: LocalDate | null;
}

/** The fields that the user edits. */
export interface AlarmDraft extends Omit<AlarmRule, 'lastFiredDate'> {
  id: string;
  label: string;
  /** Null follows the user's location. */
  placeId: string | null;
  mode: AlarmMode;
}

export interface Alarm extends AlarmDraft, AlarmRule {
  enabled: boolean;
  state: AlarmState;
  nextFireAt: Date | null;
  nextOccurrenceDate: LocalDate | null;
  /** The location of the last plan. Null when the alarm is paused or has no location. */
  plannedLocation: ZonedLocation | null;
  lastComputedAt: Date;
}

export function isFollowingUser({ enabled, placeId }: Alarm): boolean {
  return enabled && placeId === null;
}
