import { getFixedOffsetMinutes } from '../time';
import { normalizeTypedNumber } from '../typedNumber';
import { searchCities } from './citySearch';
import { loadCityTable } from './cityTable';
import { normalizeSearchTerm } from './searchKey';
import { resolveTimeZone } from './timeZoneLookup';

const MAX_RESULT_COUNT = 10;
const UTC_OFFSET_PATTERN = /^(?:utc|gmt)? ?(?:([+-]) ?(\d{1,2})(?::?00)?)?$/;

function findMatchingZoneIds(query: string): string[] {
  const table = loadCityTable();
  const offsetMatch = UTC_OFFSET_PATTERN.exec(normalizeTypedNumber(query));
  if (offsetMatch) {
    const [, sign = '+', hours = '0'] = offsetMatch;
    const offsetMin = Number(sign + hours) * 60;
    return table.timeZoneIds.filter((zoneId) => getFixedOffsetMinutes(zoneId) === offsetMin);
  }

  const term = normalizeSearchTerm(query);
  return [
    ...table.timeZoneIds.filter((zoneId) => term && normalizeSearchTerm(zoneId).includes(term)),
    ...searchCities(table, query).map(({ timeZoneId }) => timeZoneId),
  ];
}

/** Finds supported zones by their name, by a city in them or by a whole-hour offset ("UTC+3"). */
export function searchTimeZones(query: string): string[] {
  const zoneIds = [...new Set(findMatchingZoneIds(query))].slice(0, MAX_RESULT_COUNT);
  return [...new Set(zoneIds.flatMap((zoneId) => resolveTimeZone(zoneId) ?? []))];
}
