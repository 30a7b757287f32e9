import { EVENT_TYPES, LIGHT_PHASES } from '@/domain/solar';

import {
  formatAge,
  formatAngle,
  formatCountdown,
  formatDurationChange,
  formatTime,
  formatTimeRange,
  formatUtcOffset,
  searchGlossary,
  translate,
} from '.';

const UTC_12H = { timeZoneId: 'Etc/UTC', use24h: false };

function createInstant(time) {
  return new Date(`2025-03-20T${time}Z`);
}

function expectText(text) {
  return expect(text.replaceAll('\u00a0', ' '));
}

it.each([
  ['06:53:29', true, '06:53'],
  ['06:53:30', true, '06:54'],
  ['23:59:45', true, '00:00'],
  ['00:04', false, '12:04 AM'],
  ['12:04', false, '12:04 PM'],
])('formats %s with use24h=%s as %s', (time, use24h, expected) => {
  expectText(formatTime(createInstant(time), { timeZoneId: 'Etc/UTC', use24h })).toBe(expected);
});

it.each([
  ['18:22', '19:23', '6:22–7:23 PM'],
  ['10:30', '16:22', '10:30 AM–4:22 PM'],
])('formats %s to %s as %s', (start, end, expected) => {
  expectText(
    formatTimeRange({ start: createInstant(start), end: createInstant(end) }, UTC_12H),
  ).toBe(expected);
});

it.each([
  [26, '26 min'],
  [60, '1 h'],
  [524, '8 h 44 min'],
  [62 * 1440 + 90, '62 days'],
])('formats a countdown of %i min as %s', (durationMin, expected) => {
  expectText(formatCountdown(durationMin)).toBe(expected);
});

it.each([
  [217, '+3 min 37 s'],
  [-4, '−4 s'],
])('formats a change of %i s as %s', (changeSec, expected) => {
  expectText(formatDurationChange(changeSec)).toBe(expected);
});

it.each([
  ['11:59', 'just now'],
  ['11:15', '45 min ago'],
  ['08:20', '3 h ago'],
])('formats the age of %s at noon as %s', (time, expected) => {
  expectText(formatAge(createInstant(time), createInstant('12:00'))).toBe(expected);
});

it.each([
  ['Asia/Kathmandu', 'UTC+5:45'],
  ['America/New_York', 'UTC−4'],
  ['Europe/London', 'UTC'],
])('formats the offset of %s as %s', (timeZoneId, expected) => {
  expectText(formatUtcOffset(timeZoneId, createInstant('12:00'))).toBe(expected);
});

it.each([
  [-0.833, 'decimal', '−0.8°'],
  [-0.833, 'degreesMinutes', '−0° 50′'],
  [-0.01, 'decimal', '0.0°'],
  [12.999, 'degreesMinutes', '13° 0′'],
  [359.99, 'decimal', '0.0°'],
])('formats %d° with unit %s as %s', (angleDeg, unit, expected) => {
  expectText(formatAngle(angleDeg, unit)).toBe(expected);
});

it('explains every event and light phase in the glossary', () => {
  const terms = [
    ...EVENT_TYPES.map((eventType) => translate(`events.${eventType}.noun`).replace('end of ', '')),
    ...LIGHT_PHASES.map((phase) => translate(`phases.${phase}`)),
  ];

  expect(terms.filter((term) => searchGlossary(term).length === 0)).toEqual([]);
});
