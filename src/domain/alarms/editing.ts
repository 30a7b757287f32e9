import type { LocalDate } from '../time';
import type { Alarm, AlarmDraft } from './alarm';
import { computeAlarmSchedule, type PlanningContext } from './alarmSchedule';
import { advanceAlarm } from './delivery';
import { ONCE } from './repeatDays';

/** Switches `alarm` on with no pending occurrence, so that an edit is never taken for a move. */
function armAlarm(
  alarm: AlarmDraft & Pick<Alarm, 'lastFiredDate'>,
  context: PlanningContext,
): Alarm {
  const unplannedAlarm: Alarm = {
    ...alarm,
    targetDate: alarm.repeatDays === ONCE ? alarm.targetDate : null,
    enabled: true,
    state: 'scheduled',
    nextFireAt: null,
    nextOccurrenceDate: null,
    plannedLocation: null,
    lastComputedAt: context.now,
  };
  return computeAlarmSchedule(unplannedAlarm, context).alarm;
}

/** As in a clock app, a changed time can fire on a day on which `previousAlarm` has already fired. */
export function getRetainedFiredDate(
  draft: AlarmDraft,
  previousAlarm: Alarm | undefined,
  now: Date,
): LocalDate | null {
  const isSameTime =
    previousAlarm?.eventType === draft.eventType &&
    previousAlarm.offsetMin === draft.offsetMin &&
    previousAlarm.placeId === draft.placeId &&
    draft.repeatDays !== ONCE;
  return isSameTime ? advanceAlarm(previousAlarm, now).lastFiredDate : null;
}

/** Returns the enabled alarm for `draft`. */
export function applyAlarmDraft(
  draft: AlarmDraft,
  previousAlarm: Alarm | undefined,
  context: PlanningContext,
): Alarm {
  const lastFiredDate = getRetainedFiredDate(draft, previousAlarm, context.now);
  return armAlarm({ ...draft, lastFiredDate }, context);
}

/** A one-time alarm whose date has passed takes the next occurrence instead. */
export function enableAlarm(alarm: Alarm, context: PlanningContext): Alarm {
  const enabledAlarm = applyAlarmDraft(alarm, alarm, context);
  return enabledAlarm.enabled ? enabledAlarm : armAlarm({ ...alarm, targetDate: null }, context);
}

export function disableAlarm(alarm: Alarm, context: PlanningContext): Alarm {
  const disabledAlarm = { ...advanceAlarm(alarm, context.now), enabled: false };
  return computeAlarmSchedule(disabledAlarm, context).alarm;
}

/** Assigns `alarm` to another place without switching it on or off. */
export function moveAlarm(alarm: Alarm, placeId: string | null, context: PlanningContext): Alarm {
  const movedAlarm = { ...disableAlarm(alarm, context), placeId, lastFiredDate: null };
  return advanceAlarm(alarm, context.now).enabled ? enableAlarm(movedAlarm, context) : movedAlarm;
}
