import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Column, Icon, ListCard, Row, SplitRow, Touchable } from '@/components';
import { filterGoldenReminders } from '@/domain/alarms';
import { computeFollowingDays, computeGoldenHour, type DaySolar } from '@/domain/solar';
import type { LocalDate } from '@/domain/time';
import { useDayAlarms, useIsCompact } from '@/hooks';
import { formatDate, formatGoldenDuration, formatLightInterval, translate } from '@/locales';
import { SPACING } from '@/theme';

import type { GoldenPeriodProps } from './goldenProps';

const DAY_COUNT = 7;

interface NextWindowsProps extends GoldenPeriodProps {
  onSelect: (date: LocalDate) => void;
}

function WindowRow({
  selection: { place, clockFormat },
  period,
  day,
  onSelect,
}: NextWindowsProps & { day: DaySolar }): ReactElement {
  const goldenHour = computeGoldenHour(place, day);
  const goldenWindow = goldenHour[period];
  const hasReminder =
    filterGoldenReminders(useDayAlarms(place, day), goldenHour, period).length > 0;
  const DateLayout = useIsCompact() || !clockFormat.use24h ? Column : SplitRow;

  return (
    <Touchable onPress={() => onSelect(day.date)} style={styles.row}>
      <SplitRow>
        <DateLayout style={styles.date}>
          <Row gap="xs">
            <AppText variant="bodyMedium">{formatDate(day.date, 'weekdayDayMonth')}</AppText>
            {hasReminder && <Icon name="notifications" size={14} color="accent" />}
          </Row>
          <AppText variant="caption" color="textMuted">
            {formatGoldenDuration(goldenWindow)}
          </AppText>
        </DateLayout>
        <AppText variant="subheadStrong" isTabular>
          {formatLightInterval(goldenWindow, day, clockFormat)}
        </AppText>
      </SplitRow>
    </Touchable>
  );
}

export function NextWindows(props: NextWindowsProps): ReactElement | null {
  const { selection, goldenHour, period } = props;
  const days = computeFollowingDays(selection.place, selection.day, DAY_COUNT);
  if (days.length === 0) return null;

  return (
    <ListCard title={translate(`golden.nextDays.${goldenHour.isMerged ? 'merged' : period}`)}>
      {days.map((day) => (
        <WindowRow key={day.date} day={day} {...props} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingVertical: SPACING.sm },
  date: { flexGrow: 1, marginRight: SPACING.xs },
});
