import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { ControlText, EventTime, LightBar, ListCard, Row, Touchable } from '@/components';
import { computeFollowingDays } from '@/domain/solar';
import type { LocalDate } from '@/domain/time';
import { type SelectionProps, useIsCompact } from '@/hooks';
import { formatDate, formatTime, translate } from '@/locales';
import { MAX_FONT_SCALE, SPACING } from '@/theme';

const DAY_COUNT = 7;

interface ComingDaysProps extends SelectionProps {
  onSelect: (date: LocalDate) => void;
}

export const ComingDays = memo(function ComingDays({
  selection,
  onSelect,
}: ComingDaysProps): ReactElement | null {
  const { place, clockFormat } = selection;
  const textScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE.control);
  const isBarBelow = useIsCompact();
  const days = computeFollowingDays(place, selection.day, DAY_COUNT);
  if (days.length === 0) return null;

  // Fixed column widths keep the bars aligned.
  const dateStyle = { width: 58 * textScale };
  const timeProps = {
    variant: clockFormat.use24h ? 'subhead' : 'caption',
    clockFormat,
    style: { width: (clockFormat.use24h ? 45 : 62) * textScale },
  } as const;

  return (
    <ListCard title={translate('today.comingDays')}>
      {days.map((day) => {
        const sunrise = formatTime(day.events.sunrise, clockFormat);
        const sunset = formatTime(day.events.sunset, clockFormat);
        return (
          <Touchable
            key={day.date}
            aria-label={translate('today.daySummary', {
              date: formatDate(day.date, 'full'),
              sunrise,
              sunset,
            })}
            onPress={() => onSelect(day.date)}
            style={styles.row}
          >
            <Row gap="sm" style={styles.times}>
              <ControlText variant="subheadMedium" style={dateStyle}>
                {formatDate(day.date, 'weekdayDay')}
              </ControlText>
              <EventTime day={day} eventType="sunrise" {...timeProps} />
              {!isBarBelow && <LightBar day={day} />}
              <EventTime day={day} eventType="sunset" {...timeProps} />
            </Row>
            {isBarBelow && (
              <Row>
                <LightBar day={day} />
              </Row>
            )}
          </Touchable>
        );
      })}
    </ListCard>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: 48, gap: 6, paddingVertical: SPACING.md },
  times: { justifyContent: 'space-between' },
});
