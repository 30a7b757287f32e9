import { Seasons } from 'astronomy-engine';

import { memoize } from '../memoize';

const MAX_CACHED_YEAR_COUNT = 8;

export type SeasonKind = 'marchEquinox' | 'juneSolstice' | 'septemberEquinox' | 'decemberSolstice';

export interface SeasonMarker {
  kind: SeasonKind;
  instant: Date;
}

export function computeSeasonMarkers(year: number): SeasonMarker[] {
  const seasons = Seasons(year);
  return [
    { kind: 'marchEquinox', instant: seasons.mar_equinox.date },
    { kind: 'juneSolstice', instant: seasons.jun_solstice.date },
    { kind: 'septemberEquinox', instant: seasons.sep_equinox.date },
    { kind: 'decemberSolstice', instant: seasons.dec_solstice.date },
  ];
}

const getSeasonMarkers = memoize(computeSeasonMarkers, MAX_CACHED_YEAR_COUNT);

/** The four markers after `after`. */
export function findNextSeasonMarkers(after: Date): SeasonMarker[] {
  const year = after.getUTCFullYear();
  return [...getSeasonMarkers(year), ...getSeasonMarkers(year + 1)]
    .filter(({ instant }) => instant > after)
    .slice(0, 4);
}
