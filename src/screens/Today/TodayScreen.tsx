import { useScrollToTop } from '@react-navigation/native';
import { memo, type ReactElement, useDeferredValue } from 'react';

import { NoLocationScreen, SkyScreen } from '@/components';
import { DAY_PERIODS } from '@/domain/solar';
import {
  type Selection,
  type SelectionProps,
  useLightPhase,
  useSelection,
  useShowDate,
} from '@/hooks';
import { PHASE_SKIES } from '@/theme';

import { ComingDays } from './ComingDays';
import { EventList } from './EventList';
import { GoldenHourCard } from './GoldenHourCard';
import { TodayHero } from './TodayHero';

const TodayContent = memo(function TodayContent({ selection }: SelectionProps): ReactElement {
  const sky = PHASE_SKIES[useLightPhase(selection.place)];
  const { scrollRef, showDate } = useShowDate();
  useScrollToTop(scrollRef);
  // The lists start below the first screenful, so they render after the dial.
  const listSelection = useDeferredValue<Selection | null>(selection, null);

  return (
    <SkyScreen
      sky={sky}
      screenKind="tab"
      scrollRef={scrollRef}
      hero={<TodayHero selection={selection} sky={sky} />}
    >
      <GoldenHourCard selection={selection} />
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
