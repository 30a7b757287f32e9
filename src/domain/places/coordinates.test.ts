import * as fc from 'fast-check';

import { parseCoordinate, parseCoordinatePair } from '.';
import { createLocations, PROPERTY_OPTIONS } from '../../../test/fixtures/arbitraries';

const anyText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...'0123456789.,-−+ °′″\'"NSEW') }),
  fc
    .array(fc.integer({ min: -400, max: 400 }), { maxLength: 3 })
    .map((numbers) => numbers.join(', ')),
);

describe('parseCoordinate', () => {
  it.each([
    ['48.8566', 48.8566],
    ['48,8566', 48.8566],
    ['  48.8566\t', 48.8566],
    ['\u00a048.8566\u200e', 48.8566],
    ['+48.8566', 48.8566],
    ['48.8566°', 48.8566],
    ['４８．８５６６', 48.8566],
    ['٤٨٫٨٥٦٦', 48.8566],
    ['48,2', 48.2],
    ['48.', 48],
    ['.5', 0.5],
    ['90', 90],
    ['-33.87', -33.87],
    ['−33.87', -33.87],
    ['– 33.87', -33.87],
    ['33.87 S', -33.87],
    ['s33.87', -33.87],
    ['33.87° south', -33.87],
    ['48°51′24″N', 48.8567],
    ['48°51\'24"N', 48.8567],
    ['48º 51’ 24” N', 48.8567],
    ["48°51'24''", 48.8567],
    ['48 51 24 N', 48.8567],
    ['48:51:24', 48.8567],
    ['48° 51,4′', 48.8567],
    ['-0°30′', -0.5],
  ])('reads the latitude %j as %d', (text, expected) => {
    expect(parseCoordinate(text, 'latitude')).toEqual({ value: expect.closeTo(expected, 4) });
  });

  it.each([
    ['2,3522', 2.3522],
    ['74.006 W', -74.006],
    ['180', 180],
    ['-180', -180],
  ])('reads the longitude %j as %d', (text, expected) => {
    expect(parseCoordinate(text, 'longitude')).toEqual({ value: expected });
  });

  it.each([
    [' ', 'empty'],
    ['48.85abc', 'invalidFormat'],
    ['48.85.66', 'invalidFormat'],
    ['1e1', 'invalidFormat'],
    ['--5', 'invalidFormat'],
    ['48 51', 'invalidFormat'],
    ['48.5°30′', 'invalidFormat'],
    ['N 48 S', 'invalidFormat'],
    ['48.8566, 2.3522', 'invalidFormat'],
    ['48°60′', 'invalidMinutes'],
    ['-33.87 N', 'signAndLetter'],
    ['48 E', 'wrongAxis'],
    ['90.01', 'latitudeRange'],
  ])('rejects the latitude %j as %s', (text, error) => {
    expect(parseCoordinate(text, 'latitude')).toEqual({ error });
  });

  it.each([
    ['latitude', 90],
    ['longitude', 180],
  ])('returns an error or a %s within ±%i for any text', (axis, maxDeg) => {
    fc.assert(
      fc.property(anyText, (text) => {
        const result = parseCoordinate(text, axis);
        expect('error' in result || Math.abs(result.value) <= maxDeg).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('parseCoordinatePair', () => {
  it.each([
    '48.8566, 2.3522',
    '48.8566,2.3522',
    '48.8566 2.3522',
    '48.8566\t2.3522',
    '48,8566; 2,3522',
    '48,8566, 2,3522',
    '48,8566 2,3522',
    '(48.8566, 2.3522)',
    '48.8566° N, 2.3522° E',
    '48.8566N2.3522E',
    'N 48.8566 E 2.3522',
    '2.3522 E 48.8566 N',
    '48°51\'23.8"N 2°21\'07.9"E',
  ])('reads %j as Paris', (text) => {
    expect(parseCoordinatePair(text)).toEqual({
      value: { latitude: expect.closeTo(48.8566, 4), longitude: expect.closeTo(2.3522, 4) },
    });
  });

  it.each(['48,2', '48°51′24″N', '48N51', 'Paris'])('does not read %j as a pair', (text) => {
    expect(parseCoordinatePair(text)).toBeNull();
  });

  it.each([
    ['48,2,3', 'ambiguousPair'],
    ['48 51', 'ambiguousPair'],
    ['48. 85', 'ambiguousPair'],
    ['151.21, -33.87', 'latitudeRange'],
    ['10.5, 181', 'longitudeRange'],
  ])('rejects %j as %s', (text, error) => {
    expect(parseCoordinatePair(text)).toEqual({ error });
  });

  it('reads back any formatted pair', () => {
    fc.assert(
      fc.property(createLocations(), ({ latitude, longitude }) => {
        expect(parseCoordinatePair(`${latitude}, ${longitude}`)).toEqual({
          value: { latitude, longitude },
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('never returns a pair that is out of range', () => {
    fc.assert(
      fc.property(anyText, (text) => {
        const { latitude = 0, longitude = 0 } = parseCoordinatePair(text)?.value ?? {};
        expect(Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
