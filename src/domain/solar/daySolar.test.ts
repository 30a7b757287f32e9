import {
  computeDaySolar,
  computeFollowingDays,
  findNextEvent,
  findNextHorizonEvent,
  findNextSeasonMarkers,
  getDayLengthMin,
} from '.';
import { APIA, LONGYEARBYEN, PARIS, REYKJAVIK, TROMSO } from '../../../test/fixtures/locations';
import { getLocalDate, roundToMinute } from '../time';

it('returns the next solar day for a date that the zone skipped', () => {
  expect(computeDaySolar(APIA, '2011-12-30')).toEqual(computeDaySolar(APIA, '2011-12-31'));
});

it.each([
  ['2025-06-21', 86_400],
  ['2025-12-15', 0],
])('gives Longyearbyen on %s a day length of %i s', (date, expectedSec) => {
  expect(computeDaySolar(LONGYEARBYEN, date).dayLengthSec).toBe(expectedSec);
});

it('measures a day without sunrise from the start of the solar day', () => {
  const { dayLengthSec, start, events } = computeDaySolar(TROMSO, '2025-07-25');

  expect(dayLengthSec).toBe(Math.round((events.sunset - start) / 1000));
});

it('displays the day length as the difference of 06:53 and 19:04', () => {
  expect(getDayLengthMin(computeDaySolar(PARIS, '2025-03-20'))).toBe(12 * 60 + 11);
});

it('finds the sunset of the previous date just after midnight', () => {
  const { eventType, instant } = findNextHorizonEvent(REYKJAVIK, new Date('2025-06-22T00:02Z'));

  expect([eventType, roundToMinute(instant)]).toEqual(['sunset', new Date('2025-06-22T00:04Z')]);
});

it('finds the sunrise that ends the polar night', () => {
  const { eventType, instant } = findNextHorizonEvent(LONGYEARBYEN, new Date('2025-12-15T09:00Z'));

  expect([eventType, getLocalDate(LONGYEARBYEN.timeZoneId, instant)]).toEqual([
    'sunrise',
    '2026-02-15',
  ]);
});

it.each([
  ['19:03:59', 'sunset'],
  ['19:04:00', 'goldenEveningEnd'],
])(
  'treats the displayed minute as the event time: at %s the next event is %s',
  (time, expectedType) => {
    expect(findNextEvent(PARIS, new Date(`2025-03-20T${time}+01:00`)).eventType).toBe(expectedType);
  },
);

it('lists no following day beyond 2100', () => {
  const days = computeFollowingDays(PARIS, computeDaySolar(PARIS, '2100-12-29'), 7);

  expect(days.map(({ date }) => date)).toEqual(['2100-12-30', '2100-12-31']);
});

it('continues the season markers into the next year', () => {
  const markers = findNextSeasonMarkers(new Date('2025-10-01T00:00Z'));

  expect(markers.map(({ instant }) => instant.toISOString().slice(0, 10))).toEqual([
    '2025-12-21',
    '2026-03-20',
    '2026-06-21',
    '2026-09-23',
  ]);
});
