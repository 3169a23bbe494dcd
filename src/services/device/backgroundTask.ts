import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { getDeviceLocale } from './locale';

const TASK_NAME = 'hourworth-refresh';
const MINIMUM_INTERVAL_MINUTES = 30;

/**
 * Asks the operating system to call `runRefresh` periodically. Call this at module scope of the entry point,
 * because a background launch mounts no component.
 */
export function registerBackgroundTask(runRefresh: () => Promise<void>): void {
  const runtimeTimeZone = getDeviceLocale().timeZone;

  defineTask(TASK_NAME, async () => {
    // Hermes caches the zone for the life of the runtime, so after a change every local time would be wrong.
    // The app restarts the runtime when it next comes to the foreground.
    if (getDeviceLocale().timeZone !== runtimeTimeZone) return BackgroundTaskResult.Success;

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
