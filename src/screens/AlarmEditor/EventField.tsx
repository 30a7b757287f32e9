import { type ReactElement, useState } from 'react';

import { AppText, Column, EventBadge, LinkRow, OptionRow, Sheet, SheetBody } from '@/components';
import { computeDaySolar, DAY_PERIODS, type EventType, PERIOD_EVENTS } from '@/domain/solar';
import {
  formatAdjacentWeekday,
  formatEventPeriod,
  formatMissingReason,
  formatTime,
  translate,
} from '@/locales';

import { useAlarmField, useFormLocation } from './useAlarmField';

interface EventOptionsProps {
  selectedType: EventType;
  onSelect: (eventType: EventType) => void;
}

function EventOptions({ selectedType, onSelect }: EventOptionsProps): ReactElement {
  const { location, today, clockFormat } = useFormLocation();
  const day = location && computeDaySolar(location, today);

  function getTimeProps(eventType: EventType): { time?: string; subtitle?: string } {
    if (!day) return {};
    const instant = day.events[eventType];
    return {
      time: formatTime(instant, clockFormat),
      subtitle: instant
        ? formatAdjacentWeekday(clockFormat.timeZoneId, instant, day.date)
        : formatMissingReason(day, eventType),
    };
  }

  return (
    <SheetBody>
      {DAY_PERIODS.map((period) => (
        <Column key={period}>
          <AppText role="heading" variant="captionStrong" color="textMuted">
            {translate(`periods.${period}`)}
          </AppText>
          {PERIOD_EVENTS[period].map((eventType) => (
            <OptionRow
              key={eventType}
              leading={<EventBadge eventType={eventType} />}
              title={translate(`events.${eventType}.name`)}
              isSelected={eventType === selectedType}
              onPress={() => onSelect(eventType)}
              {...getTimeProps(eventType)}
            />
          ))}
        </Column>
      ))}
    </SheetBody>
  );
}

export function EventField(): ReactElement {
  const { field } = useAlarmField('eventType');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectEvent(eventType: EventType): void {
    setIsSheetOpen(false);
    field.onChange(eventType);
  }

  return (
    <>
      <LinkRow
        leading={<EventBadge eventType={field.value} />}
        title={translate('alarmEditor.event')}
        subtitle={formatEventPeriod(field.value)}
        value={translate(`events.${field.value}.name`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={translate('alarmEditor.eventSheet')} onClose={() => setIsSheetOpen(false)}>
          <EventOptions selectedType={field.value} onSelect={selectEvent} />
        </Sheet>
      )}
    </>
  );
}
