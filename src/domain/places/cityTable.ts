import { formatCoordinates } from './coordinates';
import { findNearest, KM_PER_DEGREE } from './distance';
import type { Coordinates, ZonedLocation } from './place';

const NEAREST_CITY_RADIUS_KM = 25;

export interface Region {
  name: string;
  country: string;
  searchKey: string;
}

/** Columnar, because flat arrays load fastest. Rows are sorted by population, largest first. */
export interface CityTable {
  names: string[];
  searchKeys: string[];
  /** Names of large cities in other languages; they match only in full. */
  aliasKeys: string[];
  latitudes: number[];
  longitudes: number[];
  regionIndexes: number[];
  timeZoneIndexes: number[];
  /** 1 for a section of a larger city, else 0. */
  districtFlags: number[];
  regions: Region[];
  timeZoneIds: string[];
}

export interface City extends ZonedLocation {
  name: string;
  region: string;
  country: string;
}

/** The bundler evaluates the table on the first call, which keeps it out of the launch. */
export function loadCityTable(): CityTable {
  return require('../../../assets/data/cities.json');
}

export function getCity(table: CityTable, rowIndex: number): City {
  const region = table.regions[table.regionIndexes[rowIndex]];
  return {
    name: table.names[rowIndex],
    region: region.name,
    country: region.country,
    latitude: table.latitudes[rowIndex],
    longitude: table.longitudes[rowIndex],
    timeZoneId: table.timeZoneIds[table.timeZoneIndexes[rowIndex]],
  };
}

/** The nearest city within 25 km, districts excluded. */
export function findNearestCity(position: Coordinates): City | null {
  const table = loadCityTable();
  const { latitudes, districtFlags } = table;
  const minLatitude = position.latitude - NEAREST_CITY_RADIUS_KM / KM_PER_DEGREE;
  const maxLatitude = position.latitude + NEAREST_CITY_RADIUS_KM / KM_PER_DEGREE;

  const candidates: City[] = [];
  latitudes.forEach((latitude, rowIndex) => {
    if (latitude >= minLatitude && latitude <= maxLatitude && !districtFlags[rowIndex]) {
      candidates.push(getCity(table, rowIndex));
    }
  });
  return findNearest(candidates, position, NEAREST_CITY_RADIUS_KM);
}

export function suggestPlaceName(position: Coordinates): string {
  return findNearestCity(position)?.name ?? formatCoordinates(position);
}
