import { useEffect, useState } from 'react';

import type { ZonedLocation } from '@/domain/places';
import { scheduleAfterFrame } from '@/hooks';

import { appendMonth, EMPTY_PATHS, type PhasePaths } from './yearPaths';

/** Computes one month per frame, so the chart never blocks input. Null until the year is complete. */
export function useYearPaths(
  { latitude, longitude, timeZoneId }: ZonedLocation,
  year: number,
): PhasePaths | null {
  const key = [latitude, longitude, timeZoneId, year].join();
  const [result, setResult] = useState<{ key: string; paths: PhasePaths } | null>(null);

  useEffect(() => {
    let cancelMonth: () => void;

    function scheduleMonth(monthIndex: number, previousPaths: PhasePaths): void {
      cancelMonth = scheduleAfterFrame(() => {
        const paths = appendMonth(
          previousPaths,
          { latitude, longitude, timeZoneId },
          year,
          monthIndex,
        );
        if (monthIndex < 11) scheduleMonth(monthIndex + 1, paths);
        else setResult({ key, paths });
      });
    }

    scheduleMonth(0, EMPTY_PATHS);
    return () => cancelMonth();
  }, [key, latitude, longitude, timeZoneId, year]);

  return result?.key === key ? result.paths : null;
}
