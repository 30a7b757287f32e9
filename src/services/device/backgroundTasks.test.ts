import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import { createAppStore } from '@/store';

import {
  defineBackgroundTasks,
  registerRescheduleTask,
  RESCHEDULE_TASK_NAME,
} from './backgroundTasks';
import { LOCATION_TASK_NAME } from './expoLocationProvider';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { GRANVILLE, PARIS, STRASBOURG } from '../../../test/fixtures/locations';
import { createAlarm, createFix } from '../../../test/fixtures/records';

jest.mock('expo-background-task');
jest.mock('expo-task-manager');

/** Runs a task as a headless launch does, and returns the next fire time. */
async function runHeadlessTask(taskName, body) {
  const services = createFakeServices({
    stored: { alarms: [createAlarm({ placeId: null })], fix: createFix(PARIS) },
  });
  defineBackgroundTasks(createAppStore(services).actions);
  await new Map(TaskManager.defineTask.mock.calls).get(taskName)(body);
  return services.scheduler.listPending().at(0)?.fireAt;
}

it('schedules the alarms in the periodic task', async () => {
  expect(await runHeadlessTask(RESCHEDULE_TASK_NAME)).toEqual(new Date('2025-03-20T19:04+01:00'));
});

it('schedules the alarms for the latest position in the location task', async () => {
  const locations = [STRASBOURG, GRANVILLE].map((coords) => ({
    coords,
    timestamp: Date.parse('2025-03-20T10:00Z'),
  }));

  expect(await runHeadlessTask(LOCATION_TASK_NAME, { data: { locations } })).toEqual(
    new Date('2025-03-20T19:20+01:00'),
  );
});

it('does nothing when the location task reports an error', async () => {
  expect(
    await runHeadlessTask(LOCATION_TASK_NAME, { data: null, error: { code: 1 } }),
  ).toBeUndefined();
});

it('registers the periodic task for every 12 hours', async () => {
  await registerRescheduleTask();

  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(RESCHEDULE_TASK_NAME, {
    minimumInterval: 720,
  });
});
