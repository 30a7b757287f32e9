import type { Plan, PlannedNotification } from '@/domain/alarms';
import { computeGoldenHour, GOLDEN_BOUNDARIES } from '@/domain/solar';
import { getMinutesUntil } from '@/domain/time';
import { formatDuration, formatLightInterval, formatTime, joinDetails, translate } from '@/locales';
import type { NotificationRequest } from '@/services';

export const TEST_NOTIFICATION_ID = 'test';
const EXPIRY_NOTIFICATION_ID = 'expiry';

function getTense(minutesUntilEvent: number): 'before' | 'at' | 'after' {
  if (minutesUntilEvent === 0) return 'at';
  return minutesUntilEvent > 0 ? 'before' : 'after';
}

function formatHeadline(
  { alarm: { eventType }, day }: PlannedNotification,
  deliveryTime: Date,
): string {
  const eventTime = day.events[eventType];
  if (!eventTime) return translate('notifications.goldenContinues');

  const minutesUntilEvent = getMinutesUntil(eventTime, deliveryTime);
  const subject = GOLDEN_BOUNDARIES[eventType]?.bound ?? 'event';
  return translate(`notifications.${subject}.${getTense(minutesUntilEvent)}`, {
    event: translate(`events.${eventType}.name`),
    duration: formatDuration(Math.abs(minutesUntilEvent)),
  });
}

function formatEventTime({ alarm, day, location }: PlannedNotification, use24h: boolean): string {
  const format = { timeZoneId: location.timeZoneId, use24h };
  const period = GOLDEN_BOUNDARIES[alarm.eventType]?.period;
  return period
    ? formatLightInterval(computeGoldenHour(location, day)[period], day, format)
    : formatTime(day.events[alarm.eventType], format);
}

function createAlarmRequest(
  planned: PlannedNotification,
  use24h: boolean,
  now: Date,
): NotificationRequest {
  const { id, alarm, location, date } = planned;
  const fireAt = planned.fireAt > now ? planned.fireAt : now;
  const headline = formatHeadline(planned, fireAt);
  const time = formatEventTime(planned, use24h);
  const detail =
    'name' in location
      ? translate('notifications.inPlace', { time, place: location.name })
      : translate('notifications.atLocation', { time });

  return {
    id,
    fireAt,
    title: alarm.label || headline,
    body: alarm.label ? joinDetails(headline, detail) : detail,
    hasSound: alarm.mode === 'alarm',
    target: { placeId: alarm.placeId, date },
  };
}

export function createNoticeRequest(
  id: typeof TEST_NOTIFICATION_ID | typeof EXPIRY_NOTIFICATION_ID,
  fireAt: Date,
): NotificationRequest {
  return {
    id,
    fireAt,
    title: translate(`notifications.${id}.title`),
    body: translate(`notifications.${id}.body`),
    hasSound: id === TEST_NOTIFICATION_ID,
    target: null,
  };
}

/** Adds the user-facing text to the notifications of `plan`. */
export function createPlanRequests(plan: Plan, use24h: boolean, now: Date): NotificationRequest[] {
  const requests = plan.notifications.map((planned) => createAlarmRequest(planned, use24h, now));
  return plan.expiry
    ? [...requests, createNoticeRequest(EXPIRY_NOTIFICATION_ID, plan.expiry.noticeAt)]
    : requests;
}
