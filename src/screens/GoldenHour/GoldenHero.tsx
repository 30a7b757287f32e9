import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Column, SegmentedControl, StackHeader, TimeText } from '@/components';
import type { Place } from '@/domain/places';
import { DAY_PERIODS, type DayPeriod, findCurrentGoldenWindow, isUpcoming } from '@/domain/solar';
import { getMinutesUntil, type Interval, isSameInstant } from '@/domain/time';
import { useIsCompact, useNearestCityName, useNow } from '@/hooks';
import {
  formatCountdown,
  formatDay,
  formatGoldenDuration,
  formatGoldenReturn,
  formatGoldenStatus,
  formatLightInterval,
  joinDetails,
  translate,
} from '@/locales';
import { SPACING } from '@/theme';

import type { GoldenPeriodProps } from './goldenProps';

/** The status of another window that is in progress, or next once `displayedWindow` is over. */
function formatOtherWindow(place: Place, displayedWindow: Interval, now: Date): string | null {
  const { start, end } = findCurrentGoldenWindow(place, now);
  if (isSameInstant(start, displayedWindow.start)) return null;
  if (!isUpcoming(start, now)) {
    return translate('golden.otherNow', { duration: formatCountdown(getMinutesUntil(end, now)) });
  }
  if (isUpcoming(displayedWindow.end, now)) return null;
  return translate('golden.otherNext', { duration: formatCountdown(getMinutesUntil(start, now)) });
}

function StatusLine({
  selection: { place, day, isToday },
  goldenHour,
  period,
}: GoldenPeriodProps): ReactElement {
  const now = useNow();
  const goldenWindow = goldenHour[period];
  const summary = goldenWindow
    ? translate('golden.duration', { duration: formatGoldenDuration(goldenWindow) })
    : formatGoldenReturn(place, day);
  const otherStatus = goldenWindow && isToday && formatOtherWindow(place, goldenWindow, now);
  const lines =
    goldenWindow && isToday ? [summary, formatGoldenStatus(goldenWindow, now)] : [summary];

  return (
    <AppText variant="subheadMedium" color="onSky" align="center">
      {useIsCompact() ? lines.join('\n') : joinDetails(...lines)}
      {otherStatus ? `\n${otherStatus}` : null}
    </AppText>
  );
}

interface GoldenHeroProps extends GoldenPeriodProps {
  /** Undefined when the day offers no choice of period. */
  onPeriodChange?: (period: DayPeriod) => void;
}

export function GoldenHero({ onPeriodChange, ...periodProps }: GoldenHeroProps): ReactElement {
  const { selection, goldenHour, period } = periodProps;
  const { place, day, today, clockFormat } = selection;
  const placeName = useNearestCityName(place) ?? place.name;
  const goldenWindow = goldenHour[period];
  const isShortText = goldenWindow && (clockFormat.use24h || goldenWindow.shape === 'regular');
  const isLarge = !useIsCompact() && isShortText;

  return (
    <>
      <StackHeader title={translate('golden.title')} tone="sky" />
      <Column gap="lg" style={styles.content}>
        {onPeriodChange && (
          <SegmentedControl
            label={translate('golden.period')}
            values={DAY_PERIODS}
            selectedValue={period}
            getLabel={(value) => translate(`periods.${value}`)}
            onChange={onPeriodChange}
            tone="sky"
            style={styles.periods}
          />
        )}
        <Column accessible testID="golden-headline">
          <AppText variant="subheadMedium" color="onSky" align="center">
            {joinDetails(placeName, formatDay(day.date, today))}
          </AppText>
          <TimeText variant={isLarge ? 'display' : 'timeLarge'} color="onSky" align="center">
            {goldenWindow
              ? formatLightInterval(goldenWindow, day, clockFormat)
              : translate('golden.none')}
          </TimeText>
          <StatusLine {...periodProps} />
        </Column>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  periods: { alignSelf: 'center', width: 240 },
});
