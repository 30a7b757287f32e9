import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Card, Column, EventBadge, Icon, Row, Touchable } from '@/components';
import {
  computeGoldenHour,
  DAY_PERIODS,
  findCurrentGoldenWindow,
  getIntervalsInRange,
  PHASE_RANGES,
} from '@/domain/solar';
import { getMinutesUntil, MINUTES_PER_DAY, sumDurationsMin } from '@/domain/time';
import { type Selection, type SelectionProps, useIsCompact, useNow } from '@/hooks';
import {
  formatDuration,
  formatGoldenReturn,
  formatGoldenStatus,
  formatNoGoldenReason,
  translate,
} from '@/locales';
import { createStyleHook, SPACING } from '@/theme';

import { GoldenWindowSummary } from './GoldenWindowSummary';

function formatLiveStatus({ place, day }: Selection, now: Date): string {
  const goldenWindow = findCurrentGoldenWindow(place, now);
  const isDistant = getMinutesUntil(goldenWindow.start, now) > MINUTES_PER_DAY;
  return isDistant ? formatGoldenReturn(place, day) : formatGoldenStatus(goldenWindow, now);
}

function formatDayTotal({ place, day }: Selection): string {
  const intervals = getIntervalsInRange(day, PHASE_RANGES.golden);
  if (intervals.length === 0) return formatGoldenReturn(place, day);
  return translate('golden.duration', { duration: formatDuration(sumDurationsMin(intervals)) });
}

function GoldenStatus({ selection }: SelectionProps): ReactElement {
  const now = useNow();

  return (
    <AppText variant="captionStrong" color="accent">
      {selection.isToday ? formatLiveStatus(selection, now) : formatDayTotal(selection)}
    </AppText>
  );
}

function GoldenWindows({ selection }: SelectionProps): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const goldenHour = computeGoldenHour(selection.place, selection.day);
  const summaryProps = { selection, goldenHour };

  if (!goldenHour.morning && !goldenHour.evening) {
    return (
      <AppText variant="subhead" color="textMuted">
        {formatNoGoldenReason(selection.day)}
      </AppText>
    );
  }
  if (goldenHour.isMerged) return <GoldenWindowSummary period="morning" {...summaryProps} />;

  // The name and range of a window across midnight do not fit in half a card.
  const isStacked =
    isCompact || DAY_PERIODS.some((period) => goldenHour[period]?.shape !== 'regular');
  return (
    <Column gap={isStacked ? 'sm' : 'md'} style={!isStacked && styles.columns}>
      <Column isFlexible={!isStacked}>
        <GoldenWindowSummary period="morning" {...summaryProps} />
      </Column>
      <View style={styles.separator} />
      <Column isFlexible={!isStacked}>
        <GoldenWindowSummary period="evening" {...summaryProps} />
      </Column>
    </Column>
  );
}

export const GoldenHourCard = memo(function GoldenHourCard({
  selection,
}: SelectionProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <Card isAccented style={styles.card}>
      <Touchable onPress={() => navigation.navigate('GoldenHour', {})}>
        <Row gap="md">
          <EventBadge eventType="goldenEveningStart" />
          <Column isFlexible>
            <AppText variant="headline">{translate('golden.title')}</AppText>
            <GoldenStatus selection={selection} />
          </Column>
          <Icon name="chevron-forward" size={18} color="textMuted" />
        </Row>
      </Touchable>
      <GoldenWindows selection={selection} />
    </Card>
  );
});

const useStyles = createStyleHook((colors) => ({
  card: { paddingTop: 14, gap: SPACING.sm },
  columns: { flexDirection: 'row' },
  separator: { minWidth: 1, minHeight: 1, backgroundColor: colors.track },
}));
