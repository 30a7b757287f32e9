import * as BackgroundTask from 'expo-background-task';
import type { LocationObject } from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import type { Position } from '@/domain/places';

import { LOCATION_TASK_NAME, toPosition } from './expoLocationProvider';

export const RESCHEDULE_TASK_NAME = 'sunchime.reschedule';

const RESCHEDULE_INTERVAL_MIN = 720;

export interface BackgroundTaskHandlers {
  handleBackgroundPosition(position: Position): Promise<void>;
  syncAlarms(): Promise<void>;
}

/** Must run at module scope of the entry file: a headless launch unregisters undefined tasks. */
export function defineBackgroundTasks(handlers: BackgroundTaskHandlers): void {
  TaskManager.defineTask<{ locations?: LocationObject[] } | null>(
    LOCATION_TASK_NAME,
    async ({ data }) => {
      const latestLocation = data?.locations?.at(-1);
      if (latestLocation) await handlers.handleBackgroundPosition(toPosition(latestLocation));
    },
  );

  TaskManager.defineTask(RESCHEDULE_TASK_NAME, async () => {
    await handlers.syncAlarms();
    return BackgroundTask.BackgroundTaskResult.Success;
  });
}

/** The system runs the task only with a network and at its own discretion. */
export function registerRescheduleTask(): Promise<void> {
  return BackgroundTask.registerTaskAsync(RESCHEDULE_TASK_NAME, {
    minimumInterval: RESCHEDULE_INTERVAL_MIN,
  });
}
