import { ONCE } from '.';
import { createPlan } from '../../../test/fixtures/createPlan';
import {
  GRANVILLE,
  LONGYEARBYEN,
  PARIS,
  STRASBOURG,
  TOKYO,
} from '../../../test/fixtures/locations';
import { createAlarm, createAlarms, createFix, createPlace } from '../../../test/fixtures/records';

const NOON = '2025-03-20T12:00+01:00';
const SUNDAYS = 1;

function countNotifications(plan, alarmId) {
  return plan.notifications.filter(({ alarm }) => alarm.id === alarmId).length;
}

describe('budget', () => {
  it('plans at most 60 occurrences of one alarm', () => {
    expect(
      createPlan([createAlarm()], NOON, { notificationBudget: 400 }).notifications,
    ).toHaveLength(60);
  });

  it('shares the budget soonest first', () => {
    const plan = createPlan(createAlarms(5), NOON);

    expect(plan.alarms.map(({ id }) => countNotifications(plan, id))).toEqual([12, 12, 12, 12, 12]);
  });

  it('plans a distant alarm although nearer occurrences exceed the budget', () => {
    const distantAlarm = createAlarm({ id: 'distant', repeatDays: ONCE, targetDate: '2026-01-01' });

    expect(
      countNotifications(createPlan([...createAlarms(49), distantAlarm], NOON), 'distant'),
    ).toBe(1);
  });

  it('gives a weekly alarm 14 occurrences before a daily alarm gets more', () => {
    const plan = createPlan(
      [createAlarm(), createAlarm({ id: 'weekly', repeatDays: SUNDAYS })],
      NOON,
    );

    expect(countNotifications(plan, 'weekly')).toBe(14);
  });

  it('fills soonest first when the budget has no room for 14 each', () => {
    const weeklyAlarms = createAlarms(4).map((alarm) => ({ ...alarm, repeatDays: SUNDAYS }));

    expect(countNotifications(createPlan([createAlarm(), ...weeklyAlarms], NOON), 'alarm')).toBe(
      39,
    );
  });

  it('plans the expiry notice two days before the first occurrence that did not fit', () => {
    const { expiry } = createPlan([createAlarm()], NOON, { notificationBudget: 5 });

    expect(expiry).toEqual({
      expiresAt: new Date('2025-03-25T19:11+01:00'),
      noticeAt: new Date('2025-03-23T19:11+01:00'),
    });
  });

  it('keeps the expiry notice in the future when the budget lasts under two days', () => {
    const { expiry } = createPlan(createAlarms(50), NOON);

    expect(new Date(NOON) < expiry.noticeAt && expiry.noticeAt < expiry.expiresAt).toBe(true);
  });

  it('has no expiry when every occurrence fits', () => {
    expect(createPlan([createAlarm({ repeatDays: ONCE })], NOON).expiry).toBeNull();
  });
});

describe('state', () => {
  it('plans nothing for a paused alarm', () => {
    expect(createPlan([createAlarm({ enabled: false })], NOON)).toMatchObject({
      alarms: [{ state: 'paused' }],
      notifications: [],
    });
  });

  it('is noEvent while the event is missing', () => {
    const places = [createPlace('Longyearbyen', LONGYEARBYEN)];

    const { alarms } = createPlan([createAlarm({ placeId: 'longyearbyen' })], '2025-12-15T12:00Z', {
      places,
    });

    expect(alarms).toMatchObject([{ state: 'noEvent', nextOccurrenceDate: '2026-02-15' }]);
  });

  it('is scheduled when only the repeat days postpone the alarm', () => {
    expect(createPlan([createAlarm({ repeatDays: SUNDAYS })], NOON).alarms[0].state).toBe(
      'scheduled',
    );
  });

  it('plans a permissionBlocked alarm from the last fix', () => {
    const { alarms } = createPlan([createAlarm({ placeId: null })], NOON, {
      fix: createFix(TOKYO),
      hasBackgroundPermission: false,
    });

    expect(alarms).toMatchObject([
      { state: 'permissionBlocked', plannedLocation: TOKYO, nextOccurrenceDate: '2025-03-21' },
    ]);
  });

  it('plans a following alarm from the default place when there is no fix', () => {
    const { alarms } = createPlan([createAlarm({ placeId: null })], NOON, {
      defaultPlaceId: 'paris',
    });

    expect(alarms[0].plannedLocation).toEqual(PARIS);
  });

  it('keeps an alarm whose place is missing, unscheduled', () => {
    expect(createPlan([createAlarm()], NOON, { places: [] })).toMatchObject({
      alarms: [{ enabled: true }],
      notifications: [],
    });
  });
});

describe('delivery', () => {
  /** Plans in Paris at noon, where sunset is at 19:04, then again at `location` and `now`. */
  function replan(overrides, now, location = PARIS, pendingIds = new Set(['alarm_2025-03-20'])) {
    const { alarms } = createPlan([createAlarm({ placeId: null, ...overrides })], NOON, {
      fix: createFix(PARIS),
    });
    return createPlan(alarms, now, { fix: createFix(location), pendingIds });
  }

  it('advances lastFiredDate over the days without a recompute', () => {
    expect(replan({}, '2025-04-15T12:00Z').alarms[0].lastFiredDate).toBe('2025-04-14');
  });

  it('switches a one-time alarm off after its time', () => {
    expect(replan({ repeatDays: ONCE }, '2025-03-20T19:04+01:00').alarms).toMatchObject([
      { enabled: false, state: 'paused' },
    ]);
  });

  it('does not repeat a fired date after a move west', () => {
    expect(replan({}, '2025-03-20T19:10+01:00', GRANVILLE).notifications[0].date).toBe(
      '2025-03-21',
    );
  });

  it('delivers an occurrence that a move east has made less than an hour late', () => {
    expect(replan({}, '2025-03-20T19:00+01:00', STRASBOURG).notifications[0].date).toBe(
      '2025-03-20',
    );
  });

  it('does not deliver a late occurrence whose request is no longer pending', () => {
    expect(replan({}, '2025-03-20T19:00+01:00', STRASBOURG, new Set()).notifications[0].date).toBe(
      '2025-03-21',
    );
  });

  it('fires on a date that repeats after a move east across the date line', () => {
    const honolulu = { latitude: 21.31, longitude: -157.86, timeZoneId: 'Pacific/Honolulu' };
    const alarm = createAlarm({ placeId: null, eventType: 'sunrise' });
    const { alarms } = createPlan([alarm], '2025-03-21T05:00+09:00', { fix: createFix(TOKYO) });

    const { notifications } = createPlan(alarms, '2025-03-20T21:00-10:00', {
      fix: createFix(honolulu),
    });

    expect(notifications[0].date).toBe('2025-03-21');
  });

  it('delivers a late occurrence only once', () => {
    const { alarms } = replan({}, '2025-03-20T19:00+01:00', STRASBOURG);

    const { notifications } = createPlan(alarms, '2025-03-20T19:01+01:00', {
      fix: createFix(STRASBOURG),
    });

    expect(notifications[0].date).toBe('2025-03-21');
  });

  it('skips an occurrence that a move east has made more than an hour late', () => {
    expect(replan({}, '2025-03-20T19:00+01:00', TOKYO).notifications[0].date).toBe('2025-03-21');
  });

  it('retains a request that is due but not yet delivered', () => {
    const { dueIds } = replan({}, '2025-03-20T19:06+01:00', PARIS, new Set(['alarm_2025-03-20']));

    expect(dueIds).toEqual(['alarm_2025-03-20']);
  });

  it('resumes after the clock was set a year ahead and back', () => {
    const { alarms } = replan({}, '2026-03-20T12:00Z');

    const { notifications } = createPlan(alarms, NOON, { fix: createFix(PARIS) });

    expect(notifications[0].date).toBe('2025-03-20');
  });
});
