import { chooseFixTimeZone, findTimeZone, searchTimeZones } from '.';
import { PARIS, STRASBOURG, TOKYO } from '../../../test/fixtures/locations';
import { rejectTimeZones } from '../../../test/rejectTimeZones';

beforeAll(() => rejectTimeZones(['Europe/Kyiv', 'Asia/Tokyo']));

it('derives the zone from coordinates', () => {
  expect(findTimeZone(PARIS)).toBe('Europe/Paris');
});

it('uses an older equivalent of a zone that the runtime lacks', () => {
  expect(findTimeZone({ latitude: 50.45, longitude: 30.52 })).toBe('Europe/Kiev');
});

it('returns null for an unknown zone without an equivalent', () => {
  expect(findTimeZone(TOKYO)).toBeNull();
});

it('gives a fix the device zone when that zone is within 50 km', () => {
  expect(chooseFixTimeZone({ ...STRASBOURG, longitude: 7.5 }, 'Europe/Berlin')).toBe(
    'Europe/Berlin',
  );
});

it('gives a fix its own zone when the device zone is further away', () => {
  expect(chooseFixTimeZone(PARIS, 'Europe/Berlin')).toBe('Europe/Paris');
});

it.each([
  ['new york', 'America/New_York'],
  ['yuma', 'America/Phoenix'],
  ['UTC+3', 'Etc/GMT-3'],
  ['gmt −05:00', 'Etc/GMT+5'],
  ['utc', 'Etc/UTC'],
])('finds the zone for %j: %s', (query, expectedZoneId) => {
  expect(searchTimeZones(query)[0]).toBe(expectedZoneId);
});
