import { tzOffset } from '@date-fns/tz';
import * as fc from 'fast-check';

import {
  getDurationMin,
  getMonthStart,
  getUtcOffsetMinutes,
  getWeekday,
  isTimeZoneSupported,
  listQuarterHours,
} from '.';
import { anyInstant, anyZoneId, PROPERTY_OPTIONS } from '../../../test/fixtures/arbitraries';

it.each([
  ['Europe/Paris', '2025-03-30T00:59:59Z', 60],
  ['Europe/Paris', '2025-03-30T01:00:00Z', 120],
  ['Asia/Kathmandu', '2025-01-01T00:00Z', 345],
  ['America/St_Johns', '2025-01-01T00:00Z', -210],
  ['America/Recife', '2000-10-11T00:00Z', -120],
  ['Europe/Lisbon', '1905-06-01T00:00Z', -36.75],
  ['Africa/Monrovia', '1970-06-01T00:00Z', -44.5],
  ['Etc/GMT+10', '2025-01-01T00:00Z', -600],
  ['Etc/UTC', '2025-01-01T00:00Z', 0],
])('gives %s at %s an offset of %d min', (timeZoneId, instant, expectedMin) => {
  expect(getUtcOffsetMinutes(timeZoneId, new Date(instant))).toBe(expectedMin);
});

it('returns the same offset from its cache as from a direct lookup', () => {
  fc.assert(
    fc.property(anyZoneId, anyInstant, (timeZoneId, instant) => {
      expect(getUtcOffsetMinutes(timeZoneId, instant)).toBe(tzOffset(timeZoneId, instant));
    }),
    PROPERTY_OPTIONS,
  );
});

it('reports an unknown zone as unsupported', () => {
  expect(isTimeZoneSupported('Mars/Olympus')).toBe(false);
});

it('computes a duration from the rounded endpoints', () => {
  const interval = {
    start: new Date('2025-01-01T10:00:29Z'),
    end: new Date('2025-01-01T10:00:31Z'),
  };

  expect(getDurationMin(interval)).toBe(1);
});

it('computes the weekday of a date before 1970', () => {
  expect(getWeekday('1900-01-01')).toBe(1);
});

it('carries a month offset into the previous year', () => {
  expect(getMonthStart('2025-01-31', -1)).toBe('2024-12-01');
});

it('lists no quarter hour inside the hour that daylight saving skips', () => {
  const interval = { start: new Date('2025-03-30T00:40Z'), end: new Date('2025-03-30T01:10Z') };

  expect(listQuarterHours('Europe/Paris', interval).map(({ minuteOfDay }) => minuteOfDay)).toEqual([
    105, 180,
  ]);
});
