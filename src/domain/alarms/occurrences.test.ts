import { computeOccurrences, ONCE, WEEKDAYS } from '.';
import {
  APIA,
  LONGYEARBYEN,
  NORTH_POLE,
  PARIS,
  REYKJAVIK,
  TROMSO,
} from '../../../test/fixtures/locations';
import { createAlarm } from '../../../test/fixtures/records';
import { computeDaySolar } from '../solar';
import { roundToMinute } from '../time';

function listOccurrences(overrides, location, now) {
  return computeOccurrences(createAlarm(overrides), {
    location,
    now: new Date(now),
    occurrenceCount: 3,
  });
}

function listDates(overrides, location, now) {
  return listOccurrences(overrides, location, now).map(({ date }) => date);
}

it('selects only the repeat days', () => {
  expect(listDates({ repeatDays: WEEKDAYS }, PARIS, '2025-03-20T12:00Z')).toEqual([
    '2025-03-20',
    '2025-03-21',
    '2025-03-24',
  ]);
});

it('includes the previous solar day while its fire time is still ahead', () => {
  const [date] = listDates(
    { eventType: 'solarMidnight', offsetMin: 180 },
    PARIS,
    '2025-03-21T03:30+01:00',
  );

  expect(date).toBe('2025-03-20');
});

it('skips the dates up to lastFiredDate', () => {
  expect(listDates({ lastFiredDate: '2025-03-20' }, PARIS, '2025-03-20T12:00Z')[0]).toBe(
    '2025-03-21',
  );
});

it('gives a one-time alarm its targetDate only', () => {
  expect(
    listDates({ repeatDays: ONCE, targetDate: '2031-04-10' }, PARIS, '2025-03-20T12:00Z'),
  ).toEqual(['2031-04-10']);
});

it('gives a one-time alarm without a targetDate the next occurrence only', () => {
  expect(listDates({ repeatDays: ONCE }, PARIS, '2025-03-20T20:00Z')).toEqual(['2025-03-21']);
});

it('has no occurrence once the fire time of targetDate has passed', () => {
  expect(
    listDates({ repeatDays: ONCE, targetDate: '2025-03-20' }, PARIS, '2025-03-20T20:00Z'),
  ).toEqual([]);
});

it('skips to the next date that has the event', () => {
  expect(listDates({}, LONGYEARBYEN, '2025-12-15T12:00Z')[0]).toBe('2026-02-15');
});

it('fires once a year at a pole', () => {
  expect(listDates({}, NORTH_POLE, '2025-01-01T00:00Z').map((date) => date.slice(0, 7))).toEqual([
    '2025-09',
    '2026-09',
    '2027-09',
  ]);
});

it('fires once per solar day across a date that the zone skipped', () => {
  expect(listDates({}, APIA, '2011-12-29T12:00-10:00')).toEqual([
    '2011-12-29',
    '2011-12-31',
    '2012-01-01',
  ]);
});

it.each(['goldenMorningEnd', 'goldenEveningStart'])(
  'replaces %s with solar noon in a window across noon',
  (eventType) => {
    const [{ fireAt }] = listOccurrences({ eventType }, REYKJAVIK, '2025-12-21T06:00Z');

    expect(fireAt).toEqual(new Date('2025-12-21T13:26Z'));
  },
);

it.each(['goldenEveningEnd', 'goldenMorningStart'])(
  'replaces %s with the lower transit in a window across midnight',
  (eventType) => {
    const [{ fireAt }] = listOccurrences({ eventType }, TROMSO, '2025-06-21T12:00Z');

    expect(fireAt).toEqual(roundToMinute(computeDaySolar(TROMSO, '2025-06-21').end));
  },
);

it('does not replace a golden-hour event on a day without golden light', () => {
  expect(listDates({ eventType: 'goldenEveningStart' }, LONGYEARBYEN, '2025-12-15T06:00Z')[0]).toBe(
    '2026-02-06',
  );
});
