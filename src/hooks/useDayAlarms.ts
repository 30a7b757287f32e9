import { useShallow } from 'zustand/react/shallow';

import { type Alarm, filterAlarmsOfPlace, filterAlarmsOnDay } from '@/domain/alarms';
import type { Place } from '@/domain/places';
import type { DaySolar } from '@/domain/solar';

import { useAppState } from './appContext';

/** The enabled alarms that fire at `place` on `day`. */
export function useDayAlarms(place: Place, day: DaySolar): Alarm[] {
  return useAppState(
    useShallow((state) => filterAlarmsOnDay(filterAlarmsOfPlace(state.alarms, place), day)),
  );
}
