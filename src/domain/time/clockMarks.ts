import { modulo } from '../math';
import { addMinutes, type Interval, MINUTES_PER_DAY } from './instant';
import { getMinuteOfDay } from './timeZone';

const STEP_MIN = 15;

export interface ClockMark {
  instant: Date;
  minuteOfDay: number;
}

/** The instants in `interval` at which the zone's clock shows a quarter hour. */
export function listQuarterHours(timeZoneId: string, { start, end }: Interval): ClockMark[] {
  const marks: ClockMark[] = [];
  let instant = addMinutes(start, modulo(-getMinuteOfDay(timeZoneId, start), STEP_MIN));
  while (instant < end) {
    marks.push({
      instant,
      minuteOfDay: Math.round(getMinuteOfDay(timeZoneId, instant)) % MINUTES_PER_DAY,
    });
    instant = addMinutes(instant, STEP_MIN);
  }
  return marks;
}
