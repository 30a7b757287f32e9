import {
  type AlarmDraft,
  type AlarmRule,
  EVERY_DAY,
  hasWeekday,
  listWeekdays,
  ONCE,
  WEEKDAYS,
  WEEKENDS,
} from '@/domain/alarms';
import { GOLDEN_BOUNDARIES } from '@/domain/solar';
import type { LocalDate } from '@/domain/time';

import { formatUpcomingDate, formatWeekday } from './dateText';
import { formatDuration } from './timeText';
import { translate, type TranslationKey } from './translate';

const REPEAT_KEYS: Record<number, TranslationKey> = {
  [ONCE]: 'repeat.once',
  [EVERY_DAY]: 'repeat.everyDay',
  [WEEKDAYS]: 'repeat.weekdays',
  [WEEKENDS]: 'repeat.weekends',
};

/** "30 min before". */
export function formatOffset(offsetMin: number): string {
  const duration = formatDuration(Math.abs(offsetMin));
  return translate(offsetMin < 0 ? 'timing.before' : 'timing.after', { duration });
}

/** "30 min before sunset". */
export function formatAlarmTiming({
  eventType,
  offsetMin,
}: Pick<AlarmRule, 'eventType' | 'offsetMin'>): string {
  const event = translate(`events.${eventType}.noun`);
  if (offsetMin === 0) return translate('timing.at', { event });
  return translate('timing.offsetFromEvent', { offset: formatOffset(offsetMin), event });
}

export function formatAlarmTitle(alarm: AlarmDraft): string {
  return alarm.label || formatAlarmTiming(alarm);
}

export function formatRepeatDays(repeatDays: number, firstWeekday: number): string {
  if (repeatDays in REPEAT_KEYS) return translate(REPEAT_KEYS[repeatDays]);
  return listWeekdays(firstWeekday)
    .filter((weekday) => hasWeekday(repeatDays, weekday))
    .map((weekday) => formatWeekday(weekday, 'shortWeekday'))
    .join(', ');
}

/** "No sunset until 12 Jul". `nextDate` is null when the search found no occurrence. */
export function formatMissingOccurrence(
  { eventType, repeatDays }: AlarmDraft,
  nextDate: LocalDate | null,
  today: LocalDate,
): string {
  const event = translate(
    GOLDEN_BOUNDARIES[eventType] ? 'events.goldenEveningStart.noun' : `events.${eventType}.noun`,
  );
  if (!nextDate) return translate('alarms.noEventAhead', { event });

  const skipsWeekdays = repeatDays !== ONCE && repeatDays !== EVERY_DAY;
  const date = formatUpcomingDate(nextDate, today);
  return translate(skipsWeekdays ? 'alarms.noEventOnDaysUntil' : 'alarms.noEventUntil', {
    event,
    date,
  });
}
