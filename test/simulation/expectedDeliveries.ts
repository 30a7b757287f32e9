// The delivery rules of docs/alarms.md, written without any code from domain/alarms.
import { computeDaySolar, computeSunPosition } from '@/domain/solar';
import { addDays } from '@/domain/time';

const HOUR_MS = 3_600_000;

function getEventTime(location, date, eventType) {
  const { events, start, end } = computeDaySolar(location, date);
  const transit = {
    goldenMorningStart: start,
    goldenMorningEnd: events.solarNoon,
    goldenEveningStart: events.solarNoon,
    goldenEveningEnd: end,
  }[eventType];
  if (events[eventType] || !transit) return events[eventType];

  const { elevationDeg } = computeSunPosition(location, transit);
  return elevationDeg >= -4 && elevationDeg < 6 ? transit : null;
}

/** NaN when the alarm does not fire on `date`, so that every comparison with it is false. */
function getFireTimeMs(alarm, location, date) {
  const isRepeatDay = alarm.repeatDays & (1 << new Date(date).getUTCDay());
  const eventTime = isRepeatDay ? getEventTime(location, date, alarm.eventType) : null;
  return eventTime ? (Math.round(eventTime / 60_000) + alarm.offsetMin) * 60_000 : NaN;
}

function toUtcDate(timeMs) {
  return new Date(timeMs).toISOString().slice(0, 10);
}

/** `stays` are consecutive `{ location, startMs, endMs }`. Returns `{ date, timeMs, isLate }`. */
export function listExpectedDeliveries(alarm, stays) {
  const deliveries = [];
  let pendingDate;

  for (const { location, startMs, endMs } of stays) {
    const latenessMs = pendingDate ? startMs - getFireTimeMs(alarm, location, pendingDate) : NaN;
    if (latenessMs >= 0 && latenessMs < HOUR_MS)
      deliveries.push({ date: pendingDate, timeMs: startMs, isLate: true });

    pendingDate = undefined;
    const lastDate = addDays(toUtcDate(endMs), 3);
    for (let date = addDays(toUtcDate(startMs), -3); date <= lastDate; date = addDays(date, 1)) {
      if (date <= deliveries.at(-1)?.date) continue;
      const timeMs = getFireTimeMs(alarm, location, date);
      if (timeMs > endMs) pendingDate ??= date;
      else if (timeMs > startMs) deliveries.push({ date, timeMs, isLate: false });
    }
  }
  return deliveries;
}
