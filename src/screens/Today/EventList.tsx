import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, EventBadge, IconButton, ListCard, ListRow } from '@/components';
import type { Alarm } from '@/domain/alarms';
import { type DayPeriod, type EventType, findNextEventOfDay, PERIOD_EVENTS } from '@/domain/solar';
import { getMinutesUntil } from '@/domain/time';
import { type SelectionProps, useAppState, useDayAlarms, useIsUpcoming, useNow } from '@/hooks';
import {
  formatAdjacentWeekday,
  formatCountdown,
  formatEventPeriod,
  formatMissingReason,
  formatTime,
  joinDetails,
  translate,
} from '@/locales';
import { SPACING } from '@/theme';

function TimeUntil({ instant, weekday }: { instant: Date; weekday?: string }): ReactElement {
  const duration = formatCountdown(getMinutesUntil(instant, useNow()));
  return (
    <AppText variant="captionMedium" color="accent">
      {joinDetails(weekday, translate('time.in', { duration }))}
    </AppText>
  );
}

interface EventRowProps extends SelectionProps {
  eventType: EventType;
  isNext: boolean;
  alarm: Alarm | undefined;
}

const EventRow = memo(function EventRow({
  selection,
  eventType,
  isNext,
  alarm,
}: EventRowProps): ReactElement {
  const { place, day, today, isToday, clockFormat } = selection;
  const navigation = useNavigation();
  const instant = day.events[eventType];
  const isMuted = !useIsUpcoming(instant) && (isToday || !instant);
  const color = isMuted ? 'textMuted' : 'text';
  const name = translate(`events.${eventType}.name`);
  const weekday = formatAdjacentWeekday(place.timeZoneId, instant, day.date);

  function renderSubtitle(): ReactElement | string | undefined {
    if (!instant) return formatMissingReason(day, eventType);
    return isNext ? <TimeUntil instant={instant} weekday={weekday} /> : weekday;
  }

  function openEditor(): void {
    const targetDate = day.date > today ? day.date : undefined;
    navigation.navigate(
      'AlarmEditor',
      alarm ? { alarmId: alarm.id } : { eventType, placeId: place.id, targetDate },
    );
  }

  return (
    <ListRow
      leading={<EventBadge eventType={eventType} />}
      title={name}
      titleColor={color}
      subtitle={renderSubtitle()}
      time={
        <AppText variant="bodyStrong" color={color} isTabular testID={`event-${eventType}`}>
          {formatTime(instant, clockFormat)}
        </AppText>
      }
      trailing={
        <IconButton
          icon={alarm ? 'notifications' : 'notifications-outline'}
          label={translate(alarm ? 'today.editAlarm' : 'today.addAlarm', {
            event: joinDetails(name, formatEventPeriod(eventType)),
          })}
          tone="plain"
          color={alarm ? 'accent' : 'textMuted'}
          onPress={openEditor}
          style={styles.bell}
        />
      }
    />
  );
});

export const EventList = memo(function EventList({
  selection,
  period,
}: SelectionProps & { period: DayPeriod }): ReactElement {
  const { place, day, isToday } = selection;
  const alarms = useDayAlarms(place, day);
  const nextEventType = useAppState(({ now }) =>
    isToday ? findNextEventOfDay(day, now)?.eventType : undefined,
  );

  return (
    <ListCard title={translate(`periods.${period}`)}>
      {PERIOD_EVENTS[period].map((eventType) => (
        <EventRow
          key={eventType}
          selection={selection}
          eventType={eventType}
          isNext={eventType === nextEventType}
          alarm={alarms.find((alarm) => alarm.eventType === eventType)}
        />
      ))}
    </ListCard>
  );
});

const styles = StyleSheet.create({
  bell: { marginHorizontal: -SPACING.md },
});
