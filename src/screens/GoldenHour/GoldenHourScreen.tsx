import { type ReactElement, useEffect, useMemo, useState } from 'react';

import { Deferred, SkyScreen, StorageBanner } from '@/components';
import {
  computeGoldenHour,
  type DayPeriod,
  type DaySolar,
  type GoldenHour,
  PHASE_RANGES,
} from '@/domain/solar';
import { type SelectionProps, useIsUpcoming, useSelection, useShowDate } from '@/hooks';
import type { RootScreenProps } from '@/navigation/routes';

import { DirectionCard } from './DirectionCard';
import { GoldenHero } from './GoldenHero';
import { NextWindows } from './NextWindows';
import { NoGoldenCard } from './NoGoldenCard';
import { ReminderCard } from './ReminderCard';
import { WindowCard } from './WindowCard';

/** The only period to show when the day does not have two separate windows. */
function findSolePeriod(
  { morning, evening, isMerged }: GoldenHour,
  day: DaySolar,
): DayPeriod | null {
  // After a summer without golden light, the first window begins in the evening.
  if (day.elevationRange.minDeg > PHASE_RANGES.golden.maxDeg) return 'evening';
  if (isMerged || !evening) return 'morning';
  return morning ? null : 'evening';
}

function GoldenHourContent({
  selection,
  initialPeriod,
}: SelectionProps & { initialPeriod?: DayPeriod }): ReactElement {
  const { place, day, isToday } = selection;
  const { scrollRef, showDate } = useShowDate();
  const goldenHour = useMemo(() => computeGoldenHour(place, day), [place, day]);

  const isMorningAhead = useIsUpcoming(goldenHour.morning?.end);
  const isEveningAhead = useIsUpcoming(goldenHour.evening?.end);
  const isMorningNext = isToday && (isMorningAhead || !isEveningAhead);
  const [chosenPeriod, setChosenPeriod] = useState(
    initialPeriod ?? (isMorningNext ? 'morning' : 'evening'),
  );
  const solePeriod = findSolePeriod(goldenHour, day);
  const period = solePeriod ?? chosenPeriod;
  const goldenWindow = goldenHour[period];
  const periodProps = { selection, goldenHour, period };

  return (
    <SkyScreen
      sky="golden"
      screenKind="stack"
      scrollRef={scrollRef}
      hero={
        <GoldenHero {...periodProps} onPeriodChange={solePeriod ? undefined : setChosenPeriod} />
      }
    >
      {goldenWindow ? (
        <WindowCard selection={selection} goldenWindow={goldenWindow} />
      ) : (
        <NoGoldenCard selection={selection} onSelect={showDate} />
      )}
      <StorageBanner />
      <ReminderCard {...periodProps} />
      {goldenWindow && (
        <Deferred>
          <DirectionCard selection={selection} goldenWindow={goldenWindow} />
          <NextWindows {...periodProps} onSelect={showDate} />
        </Deferred>
      )}
    </SkyScreen>
  );
}

export function GoldenHourScreen({
  route,
  navigation,
}: RootScreenProps<'GoldenHour'>): ReactElement | null {
  const selection = useSelection();

  // Revoking the location permission can remove the only place while this screen is open.
  useEffect(() => {
    if (!selection) navigation.goBack();
  }, [selection, navigation]);

  return (
    selection && <GoldenHourContent selection={selection} initialPeriod={route.params.period} />
  );
}
