import type { ReactElement } from 'react';

import type { DaySolar, EventType } from '@/domain/solar';
import { type ClockFormat, formatAdjacentWeekday, formatTime } from '@/locales';

import { type AppTextProps, ControlText } from './AppText';
import { Column } from './Stack';

interface EventTimeProps extends AppTextProps {
  day: DaySolar;
  eventType: EventType;
  clockFormat: ClockFormat;
}

/** A compact time. Its weekday appears below it when it falls outside the date of `day`. */
export function EventTime({
  day,
  eventType,
  clockFormat,
  ...textProps
}: EventTimeProps): ReactElement {
  const instant = day.events[eventType];
  const weekday = formatAdjacentWeekday(clockFormat.timeZoneId, instant, day.date, 'shortWeekday');

  return (
    <Column>
      <ControlText align="right" isTabular {...textProps}>
        {formatTime(instant, clockFormat)}
      </ControlText>
      {weekday !== undefined && (
        <ControlText align="right" {...textProps} variant="label">
          {weekday}
        </ControlText>
      )}
    </Column>
  );
}
