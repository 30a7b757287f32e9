import { useEffect, useState } from 'react';

import { findNearestCity, type Place } from '@/domain/places';

import { scheduleAfterFrame } from './scheduleAfterFrame';

/** Null for a saved place. The lookup loads the city table, so it runs after the first frame. */
export function useNearestCityName({ isCurrent, latitude, longitude }: Place): string | null {
  const [cityName, setCityName] = useState<string | null>(null);

  useEffect(() => {
    if (!isCurrent) return;
    return scheduleAfterFrame(() =>
      setCityName(findNearestCity({ latitude, longitude })?.name ?? null),
    );
  }, [isCurrent, latitude, longitude]);

  return isCurrent ? cityName : null;
}
