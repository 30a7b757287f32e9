import { loadCityTable, searchCities, suggestPlaceName } from '.';
import { PARIS } from '../../../test/fixtures/locations';

function findCities(query) {
  return searchCities(loadCityTable(), query);
}

it.each([
  ['sao paulo', 'São Paulo', 'Brazil'],
  ['ZURICH', 'Zürich', 'Switzerland'],
  ['tromso', 'Tromsø', 'Norway'],
  ['lodz', 'Łódź', 'Poland'],
  ['st louis', 'St. Louis', 'United States'],
  ['paris', 'Paris', 'France'],
  ['  Paris, ', 'Paris', 'France'],
  ['st. petersburg', 'Saint Petersburg', 'Russia'],
  ['new york', 'New York City', 'United States'],
  ['München', 'Munich', 'Germany'],
  ['winston salem', 'Winston-Salem', 'United States'],
])('ranks first for %j: %s, %s', (query, name, country) => {
  expect(findCities(query)[0]).toMatchObject({ name, country });
});

it.each(['paris, texas', 'paris texas', 'Paris, TX', 'paris, texas, usa'])(
  'narrows %j by region',
  (query) => {
    expect(findCities(query)).toMatchObject([
      { name: 'Paris', region: 'Texas', timeZoneId: 'America/Chicago' },
    ]);
  },
);

it('tells the Springfields apart by region', () => {
  const regions = findCities('springfield')
    .filter(({ name }) => name === 'Springfield')
    .map(({ region }) => region);

  expect(regions).toEqual([
    'Missouri',
    'Massachusetts',
    'Illinois',
    'Oregon',
    'Ohio',
    'Virginia',
    'Pennsylvania',
    'Tennessee',
  ]);
});

it('ranks an exact match above a larger city that only contains the query', () => {
  expect(findCities('york')[0].name).toBe('York');
});

it.each(['', '|', '.*', 'qqqq'])('finds nothing for %j', (query) => {
  expect(findCities(query)).toEqual([]);
});

it('names a position after the nearest city', () => {
  expect(suggestPlaceName(PARIS)).toBe('Paris');
});

it('names a position by its coordinates when no city is within 25 km', () => {
  expect(suggestPlaceName({ latitude: -30, longitude: -140.5 })).toBe('30.00° S, 140.50° W');
});
