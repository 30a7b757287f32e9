import {
  type Alarm,
  MAX_ALARM_COUNT,
  MAX_ALARM_LABEL_LENGTH,
  WEEKDAYS,
  WEEKENDS,
} from '@/domain/alarms';
import { createRange } from '@/domain/math';
import { findTimeZone, MAX_PLACE_COUNT, MAX_PLACE_NAME_LENGTH, type Place } from '@/domain/places';
import { EVENT_TYPES } from '@/domain/solar';
import type { StoredData } from '@/store';

import * as locations from '../test/fixtures/locations';
import { createAlarm, createPlace, createSettings } from '../test/fixtures/records';

export const SAMPLE_PLACES: Place[] = [
  createPlace('Paris', locations.PARIS),
  createPlace('Sydney', locations.SYDNEY),
  createPlace('Longyearbyen', locations.LONGYEARBYEN),
  createPlace('Tokyo', locations.TOKYO),
];

export const GOLDEN_REMINDER = createAlarm({
  id: 'golden',
  eventType: 'goldenEveningStart',
  offsetMin: -30,
  mode: 'reminder',
});

export const FOLLOWING_ALARM = createAlarm({
  id: 'run',
  label: 'Morning run',
  eventType: 'sunrise',
  offsetMin: -30,
  placeId: null,
  repeatDays: WEEKDAYS,
});

export const SAMPLE_ALARMS: Alarm[] = [
  GOLDEN_REMINDER,
  FOLLOWING_ALARM,
  createAlarm({ id: 'stars', eventType: 'astroDusk', placeId: 'longyearbyen' }),
  createAlarm({
    id: 'noon',
    eventType: 'solarNoon',
    placeId: 'sydney',
    repeatDays: WEEKENDS,
    enabled: false,
  }),
  createAlarm({ id: 'remote', eventType: 'sunrise', placeId: 'tokyo' }),
];

/** 200 places from 85° S to 85° N, and 50 alarms. */
export function createDataAtLimits(): Partial<StoredData> {
  const places = createRange(MAX_PLACE_COUNT).map((index) => {
    const position = {
      latitude: ((index * 47) % 171) - 85,
      longitude: ((index * 137) % 360) - 180,
    };
    return createPlace(`Site ${index + 1}`, {
      ...position,
      timeZoneId: findTimeZone(position) ?? 'Etc/UTC',
    });
  });
  const alarms = createRange(MAX_ALARM_COUNT).map((index) =>
    createAlarm({
      id: `alarm-${index}`,
      eventType: EVENT_TYPES[index % EVENT_TYPES.length],
      offsetMin: index * 5 - 120,
      placeId: places[index].id,
    }),
  );
  return { places, alarms };
}

/** The longest names and labels, with the widest time and angle formats. */
export function maximizeTextLength({
  places,
  alarms,
  settings,
  fix,
}: Partial<StoredData>): Partial<StoredData> {
  const padName = (name: string, length: number): string =>
    name.padEnd(length, ', the viewpoint above the old harbour and the lighthouses');

  return {
    fix,
    places: places?.map((place) => ({
      ...place,
      name: padName(place.name, MAX_PLACE_NAME_LENGTH),
    })),
    alarms: alarms?.map((alarm) => ({
      ...alarm,
      label: alarm.label && padName(alarm.label, MAX_ALARM_LABEL_LENGTH),
    })),
    settings: createSettings({ ...settings, use24h: false, angleUnit: 'degreesMinutes' }),
  };
}
