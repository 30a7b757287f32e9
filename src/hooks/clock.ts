import { useMemo } from 'react';

import type { Coordinates } from '@/domain/places';
import { computeSunPosition, getLightPhase, isUpcoming, type LightPhase } from '@/domain/solar';
import { getLocalDate, getZoneDifferenceMinutes, type LocalDate } from '@/domain/time';
import type { ClockFormat } from '@/locales';

import { useAppState } from './appContext';

/** Renders every minute, so only small leaf components call it. The hooks below change rarely. */
export function useNow(): Date {
  return useAppState((state) => state.now);
}

export function useToday(timeZoneId: string): LocalDate {
  return useAppState((state) => getLocalDate(timeZoneId, state.now));
}

export function useIsUpcoming(instant: Date | null | undefined): boolean {
  return useAppState((state) => !!instant && isUpcoming(instant, state.now));
}

export function useLightPhase(location: Coordinates): LightPhase {
  return useAppState((state) =>
    getLightPhase(computeSunPosition(location, state.now).elevationDeg),
  );
}

export function useClockFormat(timeZoneId: string): ClockFormat {
  const use24h = useAppState((state) => state.settings.use24h);
  return useMemo(() => ({ timeZoneId, use24h }), [timeZoneId, use24h]);
}

/** True when the device's clock differs from the one in `timeZoneId` at `instant`. */
export function useIsRemoteZone(timeZoneId: string, instant: Date): boolean {
  const deviceZoneId = useAppState((state) => state.deviceZoneId);
  return getZoneDifferenceMinutes(timeZoneId, deviceZoneId, instant) !== 0;
}
