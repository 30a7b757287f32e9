import * as fc from 'fast-check';

import {
  computeDaySolar,
  computeDaySolarByIndex,
  computeSunPosition,
  EVENT_TYPES,
  findCurrentGoldenWindow,
  findDayIndexAt,
  findThreshold,
  getLightPhase,
  getPhaseIntervals,
  HORIZON_ELEVATION_DEG,
  iterateDaysInRange,
} from '.';
import {
  anyDate,
  anyInstant,
  anyZoneId,
  createLocations,
  PROPERTY_OPTIONS,
} from '../../../test/fixtures/arbitraries';
import { getInstantAtFraction } from '../time';

const anyLocation = fc.oneof(createLocations(), createLocations(88, 90), createLocations(-90, -88));

function assertForAnyDay(assertion, locations = anyLocation) {
  fc.assert(
    fc.property(locations, anyDate, (location, date) => {
      assertion(computeDaySolar(location, date), location);
    }),
    PROPERTY_OPTIONS,
  );
}

function expectChronological(day, eventTypes) {
  const instants = eventTypes.flatMap((eventType) => day.events[eventType] ?? []);
  expect(instants).toEqual([...instants].sort((first, second) => first - second));
}

it('orders the crossings from dawn to dusk at any latitude', () => {
  assertForAnyDay((day) => expectChronological(day, EVENT_TYPES.filter(findThreshold)));
});

it('orders all 14 events away from the poles', () => {
  assertForAnyDay((day) => expectChronological(day, EVENT_TYPES), createLocations(-85, 85));
});

it('covers the solar day with phase intervals that leave no gap', () => {
  assertForAnyDay((day) => {
    const intervals = getPhaseIntervals(day);

    expect([...intervals.map(({ start }) => start), day.end]).toEqual([
      day.start,
      ...intervals.map(({ end }) => end),
    ]);
  });
});

it('gives each interval the phase of the elevation at its midpoint', () => {
  assertForAnyDay((day, location) => {
    for (const interval of getPhaseIntervals(day)) {
      const { elevationDeg } = computeSunPosition(location, getInstantAtFraction(interval, 0.5));
      expect(interval.phase).toBe(getLightPhase(elevationDeg));
    }
  });
});

it('puts the sun at the threshold elevation at each crossing', () => {
  assertForAnyDay((day, location) => {
    for (const { eventType, instant } of day.crossings) {
      expect(computeSunPosition(location, instant).elevationDeg).toBeCloseTo(
        findThreshold(eventType).elevationDeg,
        3,
      );
    }
  });
});

it('starts each solar day at the end of the previous one', () => {
  assertForAnyDay((day, location) =>
    expect(computeDaySolarByIndex(location, day.index + 1).start).toEqual(day.end),
  );
});

it('returns the first solar day whose noon is on or after the date, in any zone', () => {
  fc.assert(
    fc.property(anyLocation, anyZoneId, anyDate, (position, timeZoneId, date) => {
      const location = { ...position, timeZoneId };
      const day = computeDaySolar(location, date);
      const previousDay = computeDaySolarByIndex(location, day.index - 1);

      expect(previousDay.date < date && date <= day.date).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});

it('finds the solar day that contains an instant', () => {
  fc.assert(
    fc.property(anyLocation, anyInstant, (location, instant) => {
      const { start, end } = computeDaySolarByIndex(
        location,
        findDayIndexAt(location.longitude, instant),
      );

      expect(start <= instant && instant < end).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});

it('finds the same sunrise or sunset by skipping days as by visiting each one', () => {
  const horizon = { minDeg: HORIZON_ELEVATION_DEG, maxDeg: HORIZON_ELEVATION_DEG };

  fc.assert(
    fc.property(createLocations(66, 90), anyDate, (location, date) => {
      const startIndex = computeDaySolar(location, date).index;
      let expectedIndex = startIndex;
      while (computeDaySolarByIndex(location, expectedIndex).polar !== 'none') expectedIndex += 1;

      const [day] = iterateDaysInRange(location, startIndex, horizon);

      expect(day.index).toBe(expectedIndex);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 200 },
  );
});

it('finds a golden window that has not ended, at any place and time', () => {
  fc.assert(
    fc.property(anyLocation, anyInstant, (location, now) => {
      expect(findCurrentGoldenWindow(location, now).end - now).toBeGreaterThan(-30_000);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 200 },
  );
});
