import * as fc from 'fast-check';

import { WEEKDAYS } from '@/domain/alarms';
import { MS_PER_DAY, MS_PER_MINUTE } from '@/domain/time';
import { createAppStore } from '@/store';

import { listExpectedDeliveries } from './expectedDeliveries';
import { createFakeServices } from '../fakes/createFakeServices';
import { APIA, GRANVILLE, PARIS, REYKJAVIK, STRASBOURG, TROMSO } from '../fixtures/locations';
import { createAlarm, createFix, createPlace } from '../fixtures/records';

const START = new Date('2025-01-01T00:00Z');
const END = new Date('2026-01-01T00:00Z');

const PLACES = [
  createPlace('Paris', PARIS),
  createPlace('Reykjavik', REYKJAVIK),
  createPlace('Tromso', TROMSO),
  createPlace('Apia', APIA),
];

const ALARMS = [
  { placeId: 'paris', eventType: 'sunrise', offsetMin: -30, repeatDays: WEEKDAYS },
  { placeId: 'reykjavik', eventType: 'goldenEveningStart', offsetMin: -15 },
  { placeId: 'reykjavik', eventType: 'sunset', offsetMin: 180 },
  { placeId: 'tromso', eventType: 'goldenMorningStart' },
  { placeId: 'tromso', eventType: 'sunset' },
  { placeId: 'apia', eventType: 'solarMidnight', offsetMin: -180 },
  { placeId: null, eventType: 'sunrise' },
  { placeId: null, eventType: 'goldenEveningStart', offsetMin: -30 },
].map((overrides, index) => createAlarm({ id: `alarm${index}`, ...overrides }));

const anyStep = fc.record({
  action: fc.constantFrom('recompute', 'restart', 'move'),
  destination: fc.constantFrom(PARIS, STRASBOURG, GRANVILLE, REYKJAVIK, TROMSO, APIA),
  delayMs: fc.oneof(
    { arbitrary: fc.nat(2 * MS_PER_DAY), weight: 15 },
    { arbitrary: fc.nat(24 * MS_PER_DAY), weight: 1 },
  ),
  /** When set, the step happens this long after the next fire time instead of after `delayMs`. */
  fireOffsetMs: fc.constantFrom(null, null, null, -10 * MS_PER_MINUTE, -1000, 0, 1000),
});

function getStepTime({ clock, scheduler }, { delayMs, fireOffsetMs }) {
  const nextFireAt = scheduler.listPending().find(({ fireAt }) => fireAt > clock.now).fireAt;
  const timeMs =
    fireOffsetMs === null ? clock.now.getTime() + delayMs : nextFireAt.getTime() + fireOffsetMs;
  // The user opens the app when the expiry notice asks for it.
  return new Date(
    Math.min(Math.max(timeMs, clock.now), scheduler.requests.get('expiry').fireAt, END),
  );
}

async function simulateYear(seed) {
  const stored = { places: PLACES, alarms: ALARMS, fix: createFix(PARIS, START) };
  const services = createFakeServices({
    now: START.toISOString(),
    stored,
    location: { background: 'granted' },
  });
  const stays = [{ location: PARIS, startMs: START.getTime(), endMs: END.getTime() }];
  const delivered = [];
  let { actions } = createAppStore(services);
  await actions.syncAlarms();

  for (const step of fc.sample(anyStep, { seed, numRuns: 3000, unbiased: true })) {
    const now = getStepTime(services, step);
    services.clock.now = now;
    delivered.push(...services.scheduler.deliverDue(now));
    if (now >= END) break;

    if (step.action === 'restart') ({ actions } = createAppStore(services));
    if (step.action === 'move' && step.destination !== stays.at(-1).location) {
      stays.at(-1).endMs = now.getTime();
      stays.push({ location: step.destination, startMs: now.getTime(), endMs: END.getTime() });
      await actions.handleBackgroundPosition(createFix(step.destination, now));
    } else {
      await actions.syncAlarms();
    }
  }
  return { delivered, stays };
}

describe.each([1, 2, 3])('a year of recomputes, restarts and moves with seed %i', (seed) => {
  let delivered;
  let stays;

  beforeAll(async () => {
    ({ delivered, stays } = await simulateYear(seed));
  });

  it.each(ALARMS)(
    'delivers each $eventType occurrence for placeId=$placeId exactly once',
    (alarm) => {
      const place = PLACES.find(({ id }) => id === alarm.placeId);
      const alarmStays = place
        ? [{ location: place, startMs: START.getTime(), endMs: END.getTime() }]
        : stays;

      const deliveries = delivered.filter(({ id }) => id.startsWith(`${alarm.id}_`));

      expect(deliveries.map(({ target, fireAt }) => [target.date, fireAt])).toEqual(
        listExpectedDeliveries(alarm, alarmStays).map(({ date, timeMs }) => [
          date,
          new Date(timeMs),
        ]),
      );
    },
  );

  it('includes a move that makes an occurrence late', () => {
    const deliveries = ALARMS.filter(({ placeId }) => placeId === null).flatMap((alarm) =>
      listExpectedDeliveries(alarm, stays),
    );

    expect(deliveries.some(({ isLate }) => isLate)).toBe(true);
  });
});
