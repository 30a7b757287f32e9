import { type City, type CityTable, getCity } from './cityTable';
import { createExactPattern, createPrefixPattern, normalizeSearchTerm } from './searchKey';

const MAX_RESULT_COUNT = 12;
const MAX_REGION_WORD_COUNT = 3;

/** `parts` is the city name, followed by regions or countries that must all match. */
function findRowIndexes(table: CityTable, parts: string[]): number[] {
  const [term, ...regionTerms] = parts.map(normalizeSearchTerm).filter(Boolean);
  if (!term) return [];

  const { searchKeys, aliasKeys, regions, regionIndexes } = table;
  const exactPattern = createExactPattern(term);
  const prefixPattern = createPrefixPattern(term);
  const regionPatterns = regionTerms.map(createPrefixPattern);
  const isRegionMatch = regions.map(({ searchKey }) =>
    regionPatterns.every((pattern) => searchKey.includes(pattern)),
  );

  const exactMatches: number[] = [];
  const prefixMatches: number[] = [];
  const substringMatches: number[] = [];
  for (let rowIndex = 0; rowIndex < searchKeys.length; rowIndex += 1) {
    if (!isRegionMatch[regionIndexes[rowIndex]]) continue;

    const searchKey = searchKeys[rowIndex];
    if (searchKey.includes(term)) {
      if (!searchKey.includes(prefixPattern)) substringMatches.push(rowIndex);
      else if (searchKey.includes(exactPattern)) exactMatches.push(rowIndex);
      else prefixMatches.push(rowIndex);
    } else if (aliasKeys[rowIndex] && aliasKeys[rowIndex].includes(exactPattern)) {
      prefixMatches.push(rowIndex);
    }
  }
  return exactMatches.concat(prefixMatches, substringMatches).slice(0, MAX_RESULT_COUNT);
}

/** Splits "paris texas" before its longest ending that names a region or country. */
function splitTrailingRegion(table: CityTable, query: string): string[] {
  const words = query.trim().split(/\s+/);
  for (
    let index = Math.max(1, words.length - MAX_REGION_WORD_COUNT);
    index < words.length;
    index += 1
  ) {
    const regionTerm = normalizeSearchTerm(words.slice(index).join(''));
    const pattern = createPrefixPattern(regionTerm);
    if (table.regions.some(({ searchKey }) => searchKey.includes(pattern))) {
      return [words.slice(0, index).join(''), regionTerm];
    }
  }
  return [];
}

/** Ranks exact, prefix and substring matches in that order, each by population. */
export function searchCities(table: CityTable, query: string): City[] {
  const nameMatches = findRowIndexes(table, query.split(','));
  const rowIndexes =
    nameMatches.length > 0 ? nameMatches : findRowIndexes(table, splitTrailingRegion(table, query));
  return rowIndexes.map((rowIndex) => getCity(table, rowIndex));
}
