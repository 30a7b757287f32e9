import { type RefObject, useCallback, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { LocalDate } from '@/domain/time';

import { useActions } from './appContext';

interface ShowDate {
  scrollRef: RefObject<ScrollView | null>;
  /** Selects `date` and scrolls `scrollRef` to the top, where the date's times are. */
  showDate: (date: LocalDate) => void;
}

export function useShowDate(): ShowDate {
  const { setSelectedDate } = useActions();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);

  const showDate = useCallback(
    (date: LocalDate) => {
      setSelectedDate(date);
      scrollRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
    },
    [setSelectedDate, isMotionReduced],
  );
  return { scrollRef, showDate };
}
