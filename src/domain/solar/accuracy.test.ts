import { computeDaySolar, computeSunPosition } from '.';
import {
  compareEvents,
  getMaxSeasonErrorSec,
  REFERENCE_DAYS,
  summarizeEventErrors,
} from '../../../test/fixtures/referenceData';

it('misses no reference event', () => {
  expect(compareEvents().filter(({ expected, actual }) => expected && !actual)).toEqual([]);
});

it('reports no event that the reference lacks', () => {
  expect(compareEvents().filter(({ expected, actual }) => !expected && actual)).toEqual([]);
});

it('has a p99 error of at most 1 s below 65°', () => {
  expect(summarizeEventErrors((latitude) => latitude < 65).p99Sec).toBeLessThanOrEqual(1);
});

it('has a maximum error of at most 10 s below 65°', () => {
  expect(summarizeEventErrors((latitude) => latitude < 65).maxSec).toBeLessThanOrEqual(10);
});

it('has a maximum error of at most 120 s from 65° to the poles', () => {
  expect(summarizeEventErrors((latitude) => latitude >= 65).maxSec).toBeLessThanOrEqual(120);
});

it('agrees with the reference on the polar state', () => {
  const states = REFERENCE_DAYS.map((row) => computeDaySolar(row, row.date).polar);

  expect(states).toEqual(REFERENCE_DAYS.map(({ polar }) => polar));
});

it('computes the elevation at noon within 0.002°', () => {
  const errorsDeg = REFERENCE_DAYS.map((row) =>
    Math.abs(
      computeSunPosition(row, new Date(row.events.solarNoon)).elevationDeg - row.noonElevationDeg,
    ),
  );

  expect(Math.max(...errorsDeg)).toBeLessThan(0.002);
});

it('computes the azimuth at sunrise within 0.002°', () => {
  const errorsDeg = REFERENCE_DAYS.filter(({ events }) => events.sunrise).map((row) =>
    Math.abs(
      computeSunPosition(row, new Date(row.events.sunrise)).azimuthDeg - row.sunriseAzimuthDeg,
    ),
  );

  expect(Math.max(...errorsDeg)).toBeLessThan(0.002);
});

it.each([
  [2030, 60],
  [2100, 150],
])('computes the seasons through %i within %i s', (lastYear, toleranceSec) => {
  expect(getMaxSeasonErrorSec(lastYear)).toBeLessThanOrEqual(toleranceSec);
});
