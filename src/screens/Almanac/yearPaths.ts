import type { ZonedLocation } from '@/domain/places';
import { computeMonthLight, type LightPhase } from '@/domain/solar';

/** SVG paths with days along x and minutes along y. */
export type PhasePaths = Record<LightPhase, string>;

export const EMPTY_PATHS: PhasePaths = {
  night: '',
  astronomical: '',
  nautical: '',
  blue: '',
  golden: '',
  day: '',
};

/** Adds one rectangle per span. */
export function appendMonth(
  paths: PhasePaths,
  location: ZonedLocation,
  year: number,
  monthIndex: number,
): PhasePaths {
  const extendedPaths = { ...paths };
  computeMonthLight(location, year, monthIndex).forEach(
    ({ phase, dayOfYear, startMin, endMin }) => {
      extendedPaths[phase] += `M${dayOfYear} ${Math.round(startMin)}h1V${Math.round(endMin)}h-1z`;
    },
  );
  return extendedPaths;
}
