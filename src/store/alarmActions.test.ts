import { ONCE } from '@/domain/alarms';

import { PARIS } from '../../test/fixtures/locations';
import { createAlarm, createAlarms, createDraft, createFix } from '../../test/fixtures/records';
import { startStore } from '../../test/startStore';

const ONLY_A_FIX = { stored: { places: [], fix: createFix(PARIS) } };

it('saves one alarm and one place when Save is called twice', async () => {
  const { actions, getState } = await startStore(ONLY_A_FIX);
  const draft = createDraft({ placeId: 'current' });

  await Promise.all([actions.saveAlarm(draft), actions.saveAlarm(draft)]);

  expect(getState()).toMatchObject({ alarms: [{ id: 'alarm' }], places: [{ name: 'Paris' }] });
});

it('makes the first saved place the default', async () => {
  const { actions, getState } = await startStore(ONLY_A_FIX);

  await actions.saveAlarm(createDraft({ placeId: 'current' }));

  expect(getState().settings.defaultPlaceId).toBe(getState().places[0].id);
});

it('reuses a saved place within 5 km of the fix', async () => {
  const { actions, getState } = await startStore({
    stored: { fix: createFix({ ...PARIS, latitude: 48.89 }) },
  });

  await actions.saveAlarm(createDraft({ placeId: 'current' }));

  expect(getState()).toMatchObject({ alarms: [{ placeId: 'paris' }], places: [{ id: 'paris' }] });
});

it('refuses a 51st alarm', async () => {
  const { actions } = await startStore({ stored: { alarms: createAlarms(50) } });

  expect(await actions.saveAlarm(createDraft())).toBe('alarmLimit');
});

it('edits an alarm at the limit of 50', async () => {
  const { actions } = await startStore({ stored: { alarms: createAlarms(50) } });

  expect(await actions.saveAlarm(createDraft({ id: 'alarm7' }))).toBeNull();
});

it('requests the notification permission at the first save, not at launch', async () => {
  const { actions, scheduler } = await startStore({ scheduler: { permission: 'undetermined' } });
  const permissionAtLaunch = scheduler.permission;

  await actions.saveAlarm(createDraft());

  expect([permissionAtLaunch, scheduler.permission]).toEqual(['undetermined', 'granted']);
});

it('selects the next occurrence when a fired one-time alarm is switched on again', async () => {
  const { actions, clock, getState } = await startStore({
    stored: { alarms: [createAlarm({ repeatDays: ONCE, targetDate: '2025-03-20' })] },
  });
  clock.now = new Date('2025-03-22T12:00Z');
  await actions.syncAlarms();

  await actions.setAlarmEnabled('alarm', true);

  expect(getState().alarms).toMatchObject([{ enabled: true, nextOccurrenceDate: '2025-03-22' }]);
});

it('fires again on the same day after its time is moved later', async () => {
  const { actions, clock, scheduler } = await startStore({ stored: { alarms: [createAlarm()] } });
  clock.now = new Date('2025-03-20T19:10+01:00');
  scheduler.deliverDue(clock.now);

  await actions.saveAlarm(createDraft({ offsetMin: 30 }));

  expect(scheduler.listPending()[0].fireAt).toEqual(new Date('2025-03-20T19:34+01:00'));
});

it('does not fire at once when an edit moves its time into the past', async () => {
  const { actions, scheduler } = await startStore({
    now: '2025-03-20T19:00+01:00',
    stored: { alarms: [createAlarm()] },
  });

  await actions.saveAlarm(createDraft({ offsetMin: -30 }));

  expect(scheduler.listPending()[0].fireAt).toEqual(new Date('2025-03-21T18:35+01:00'));
});

it('keeps a test alarm through a recompute', async () => {
  const { actions, scheduler } = await startStore();

  await actions.sendTestAlarm();
  await actions.syncAlarms();

  expect(await scheduler.getPendingIds()).toEqual(['test']);
});
