import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText, Column, Icon, Row, TimeText, Touchable } from '@/components';
import { filterGoldenReminders } from '@/domain/alarms';
import type { DayPeriod, GoldenHour } from '@/domain/solar';
import { type SelectionProps, useDayAlarms, useIsUpcoming } from '@/hooks';
import { formatGoldenDuration, formatLightInterval, joinDetails, translate } from '@/locales';

interface GoldenWindowSummaryProps extends SelectionProps {
  goldenHour: GoldenHour;
  period: DayPeriod;
}

function formatWindowName(goldenHour: GoldenHour, period: DayPeriod): string {
  const shape = goldenHour[period]?.shape ?? 'regular';
  if (shape === 'regular') return translate(`periods.${period}`);
  if (shape === 'acrossMidnight') return translate(`golden.names.acrossMidnight.${period}`);
  return translate(shape === 'acrossNoon' ? 'golden.names.acrossNoon' : 'golden.names.continuous');
}

export function GoldenWindowSummary({
  selection,
  goldenHour,
  period,
}: GoldenWindowSummaryProps): ReactElement {
  const { place, day, clockFormat, isToday } = selection;
  const navigation = useNavigation();
  const goldenWindow = goldenHour[period];
  const isOver = !useIsUpcoming(goldenWindow?.end) && isToday;
  const hasReminder =
    filterGoldenReminders(useDayAlarms(place, day), goldenHour, period).length > 0;
  const caption = joinDetails(
    formatWindowName(goldenHour, period),
    formatGoldenDuration(goldenWindow),
  );
  const range = formatLightInterval(goldenWindow, day, clockFormat);

  return (
    <Touchable
      aria-label={joinDetails(caption, range, hasReminder && translate('reminder.set'))}
      onPress={() => navigation.navigate('GoldenHour', { period })}
    >
      <Row>
        <Column isFlexible>
          <AppText variant="caption" color="textMuted">
            {caption}
          </AppText>
        </Column>
        <Icon
          name={hasReminder ? 'notifications' : 'notifications-outline'}
          size={18}
          color={hasReminder ? 'accent' : 'textMuted'}
        />
      </Row>
      <TimeText color={isOver ? 'textMuted' : 'text'}>{range}</TimeText>
    </Touchable>
  );
}
