import { ONCE } from '@/domain/alarms';

import { createAlarm, createAlarms, createDraft } from '../../test/fixtures/records';
import { restartStore, startStore } from '../../test/startStore';

const ONE_ALARM = { stored: { alarms: [createAlarm()] } };

function spyOnSubmissions(scheduler) {
  const schedule = jest.spyOn(scheduler, 'schedule');
  return () => schedule.mock.calls.flatMap(([requests]) => requests.map(({ id }) => id));
}

it('schedules the budget and one expiry notice', async () => {
  const { scheduler } = await startStore({ stored: { alarms: createAlarms(5) } });

  expect([scheduler.requests.size, scheduler.requests.get('expiry').title]).toEqual([
    61,
    'Open Sunchime to keep your alarms going',
  ]);
});

it('resubmits every request after a launch', async () => {
  const { services, scheduler } = await startStore(ONE_ALARM);
  const getSubmittedIds = spyOnSubmissions(scheduler);

  await restartStore(services);

  expect(getSubmittedIds()).toHaveLength(61);
});

it('submits nothing when a later recompute finds no change', async () => {
  const { actions, scheduler } = await startStore(ONE_ALARM);
  const getSubmittedIds = spyOnSubmissions(scheduler);

  await actions.syncAlarms();

  expect(getSubmittedIds()).toEqual([]);
});

it('restores a request that the system has lost', async () => {
  const { actions, scheduler } = await startStore(ONE_ALARM);
  scheduler.requests.delete('alarm_2025-03-22');

  await actions.syncAlarms();

  expect(scheduler.requests.has('alarm_2025-03-22')).toBe(true);
});

it('does not resubmit a request at a launch one second before its time', async () => {
  const { services, scheduler, clock } = await startStore(ONE_ALARM);
  const getSubmittedIds = spyOnSubmissions(scheduler);

  clock.now = new Date('2025-03-20T19:03:59+01:00');
  await restartStore(services);

  expect(getSubmittedIds()).not.toContain('alarm_2025-03-20');
});

it('does not resubmit a request that the system delivered a moment early', async () => {
  const { actions, scheduler, clock } = await startStore(ONE_ALARM);
  clock.now = new Date('2025-03-20T19:03:59.500+01:00');
  scheduler.requests.delete('alarm_2025-03-20');

  await actions.syncAlarms();

  expect(scheduler.requests.has('alarm_2025-03-20')).toBe(false);
});

it('does not cancel a one-time request that is due but not yet delivered', async () => {
  const { actions, scheduler, clock } = await startStore({
    stored: { alarms: [createAlarm({ repeatDays: ONCE })] },
  });

  clock.now = new Date('2025-03-20T19:06+01:00');
  await actions.syncAlarms();

  expect(await scheduler.getPendingIds()).toEqual(['alarm_2025-03-20']);
});

it('leaves the notifications untouched when the permission cannot be read', async () => {
  const { services, scheduler } = await startStore(ONE_ALARM);
  jest.spyOn(scheduler, 'getPermissionState').mockRejectedValue(new Error('Unavailable.'));

  await restartStore(services);

  expect(scheduler.requests.size).toBe(61);
});

describe('when the scheduler throws midway', () => {
  async function saveWithRefusal() {
    const store = await startStore({ scheduler: { remainingAcceptCount: 2 } });
    await store.actions.saveAlarm(createDraft());
    return store;
  }

  it('stores the alarm and reports the refusal', async () => {
    const { services } = await saveWithRefusal();

    expect((await restartStore(services)).getState()).toMatchObject({
      isSchedulingRefused: true,
      alarms: [{ id: 'alarm', enabled: true }],
    });
  });

  it('has scheduled the soonest occurrences', async () => {
    const { scheduler } = await saveWithRefusal();

    expect(await scheduler.getPendingIds()).toEqual(['alarm_2025-03-20', 'alarm_2025-03-21']);
  });

  it('completes the schedule at the next recompute', async () => {
    const { actions, scheduler, getState } = await saveWithRefusal();

    scheduler.remainingAcceptCount = Infinity;
    await actions.syncAlarms();

    expect([scheduler.requests.size, getState().isSchedulingRefused]).toEqual([61, false]);
  });
});

describe('when an edit arrives during a recompute', () => {
  /** Saves an alarm, and runs `edit` while its requests are being submitted. */
  async function editDuringRecompute(edit) {
    const store = await startStore({ scheduler: { scheduleDelayMs: 5 } });
    let editResult;
    jest.spyOn(store.scheduler, 'cancel').mockImplementationOnce(async () => {
      editResult = edit(store.actions);
    });
    await store.actions.saveAlarm(createDraft({ repeatDays: ONCE }));
    await editResult;
    return store;
  }

  it('schedules both alarms', async () => {
    const { scheduler } = await editDuringRecompute((actions) =>
      actions.saveAlarm(createDraft({ id: 'second', repeatDays: ONCE })),
    );

    expect(await scheduler.getPendingIds()).toEqual(['alarm_2025-03-20', 'second_2025-03-20']);
  });

  it('leaves no request of a deleted alarm', async () => {
    const { scheduler } = await editDuringRecompute((actions) => actions.deleteAlarm('alarm'));

    expect(await scheduler.getPendingIds()).toEqual([]);
  });
});
