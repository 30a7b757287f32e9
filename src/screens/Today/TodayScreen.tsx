import { useScrollToTop } from '@react-navigation/native';
import { memo, type ReactElement, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';

import { Column, NoLocationScreen, SelectionBar, SkyScreen } from '@/components';
import { DAY_PERIODS } from '@/domain/solar';
import {
  type Selection,
  type SelectionProps,
  useLightPhase,
  useSelection,
  useShowDate,
} from '@/hooks';
import { PHASE_SKIES, SPACING } from '@/theme';

import { ComingDays } from './ComingDays';
import { EventList } from './EventList';
import { GoldenHourCard } from './GoldenHourCard';
import { TodayHero } from './TodayHero';

const TodayContent = memo(function TodayContent({ selection }: SelectionProps): ReactElement {
  const sky = PHASE_SKIES[useLightPhase(selection.place)];
  const { scrollRef, showDate } = useShowDate();
  useScrollToTop(scrollRef);
  // A new date renders in three interruptible steps: its label, the dial, then the lists.
  const dialSelection = useDeferredValue(selection);
  const listSelection = useDeferredValue<Selection | null>(dialSelection, null);

  return (
    <SkyScreen
      sky={sky}
      screenKind="tab"
      scrollRef={scrollRef}
      hero={
        <Column gap="md" style={styles.hero}>
          <SelectionBar selection={selection} tone="sky" tab="Today" />
          <TodayHero selection={dialSelection} sky={sky} />
        </Column>
      }
    >
      <GoldenHourCard selection={dialSelection} />
      {listSelection && (
        <>
          {DAY_PERIODS.map((period) => (
            <EventList key={period} selection={listSelection} period={period} />
          ))}
          <ComingDays selection={listSelection} onSelect={showDate} />
        </>
      )}
    </SkyScreen>
  );
});

export function TodayScreen(): ReactElement {
  const selection = useSelection();
  return selection ? <TodayContent selection={selection} /> : <NoLocationScreen />;
}

const styles = StyleSheet.create({
  hero: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
