import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { isRuntimeTimeZoneStale } from './runtimeTimeZone';

const TASK_NAME = 'hourworth-refresh';
const MINIMUM_INTERVAL_MINUTES = 30;

/**
 * Asks the operating system to call `runRefresh` periodically. Call this at module scope of the entry point,
 * because a background launch mounts no component.
 */
export function registerBackgroundTask(runRefresh: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    if (isRuntimeTimeZoneStale()) return BackgroundTaskResult.Success;

    try {
      await runRefresh();
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.error(`Background task ${TASK_NAME} failed`, error);
      return BackgroundTaskResult.Failed;
    }
  });

  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch((error: unknown) =>
    console.error(`Failed to register background task ${TASK_NAME}`, error),
  );
}
