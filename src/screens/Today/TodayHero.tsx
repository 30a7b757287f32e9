import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Column, ControlText, Row, StorageBanner, TimeText } from '@/components';
import type { SelectionProps } from '@/hooks';
import { formatAdjacentWeekday, formatTime, translate } from '@/locales';
import { type SkyName, SPACING } from '@/theme';

import { Countdown, DayLength } from './Countdown';
import { SkyNotices } from './SkyNotices';
import { Stars } from './Stars';
import { TodayDial } from './TodayDial';

function HorizonTime({
  selection: { day, clockFormat },
  eventType,
}: SelectionProps & { eventType: 'sunrise' | 'sunset' }): ReactElement {
  const instant = day.events[eventType];
  const align = eventType === 'sunset' ? 'right' : undefined;
  const weekday = formatAdjacentWeekday(clockFormat.timeZoneId, instant, day.date);

  return (
    <Column accessible testID={`${eventType}-time`}>
      <ControlText variant="captionMedium" color="onSky" align={align}>
        {translate(`events.${eventType}.name`)}
      </ControlText>
      <TimeText color="onSky" align={align} style={styles.horizonTime}>
        {formatTime(instant, clockFormat)}
      </TimeText>
      {weekday !== undefined && (
        <ControlText variant="label" color="onSky" align={align}>
          {weekday}
        </ControlText>
      )}
    </Column>
  );
}

export const TodayHero = memo(function TodayHero({
  selection,
  sky,
}: SelectionProps & { sky: SkyName }): ReactElement {
  const { width, height } = useWindowDimensions();
  const dialSize = Math.round(Math.min(width * 0.8, height * 0.4));
  // Sunrise and sunset sit in the corners that the round dial leaves free.
  const cornerOverlap = dialSize * 0.11;

  return (
    <Column gap="md">
      <StorageBanner />
      <SkyNotices selection={selection} />
      <Column>
        {(sky === 'twilight' || sky === 'night') && <Stars />}
        <TodayDial selection={selection} size={dialSize} />
        <Row style={[styles.horizonTimes, { marginTop: -cornerOverlap }]}>
          <HorizonTime selection={selection} eventType="sunrise" />
          <HorizonTime selection={selection} eventType="sunset" />
        </Row>
      </Column>
      {selection.isToday ? (
        <Countdown selection={selection} />
      ) : (
        <DayLength selection={selection} />
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  horizonTimes: {
    justifyContent: 'space-between',
    alignItems: 'flex-start',
    paddingHorizontal: SPACING.xs,
    pointerEvents: 'box-none',
  },
  horizonTime: { fontSize: 24 },
});
