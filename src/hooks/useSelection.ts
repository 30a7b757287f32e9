import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useMemo } from 'react';

import type { Place } from '@/domain/places';
import { computeDaySolar, type DaySolar } from '@/domain/solar';
import { getLocalDate, type LocalDate } from '@/domain/time';
import type { ClockFormat } from '@/locales';
import { selectActivePlace } from '@/store';

import { useAppState } from './appContext';

/** The place and date that Today, Golden hour and Almanac share. */
export interface Selection {
  place: Place;
  /** Differs from `day.date` only where the zone skipped the date. */
  date: LocalDate;
  day: DaySolar;
  /** The place's today. */
  today: LocalDate;
  isToday: boolean;
  clockFormat: ClockFormat;
}

export interface SelectionProps {
  selection: Selection;
}

/** Null while there is neither a fix nor a saved place. */
export function useSelection(): Selection | null {
  const place = useAppState(selectActivePlace);
  const today = useAppState((state) => place && getLocalDate(place.timeZoneId, state.now));
  const selectedDate = useAppState((state) => state.selectedDate);
  const use24h = useAppState((state) => state.settings.use24h);

  const selection = useMemo(() => {
    if (!place || !today) return null;
    const date = selectedDate ?? today;
    const clockFormat = { timeZoneId: place.timeZoneId, use24h };
    return {
      place,
      date,
      day: computeDaySolar(place, date),
      today,
      isToday: date === today,
      clockFormat,
    };
  }, [place, today, selectedDate, use24h]);

  // A screen that is out of view updates after the visible one.
  const deferredSelection = useDeferredValue(selection);
  return useIsFocused() ? selection : deferredSelection;
}
