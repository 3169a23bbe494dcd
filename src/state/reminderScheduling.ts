import { useEffect } from 'react';

import { scheduleReminders } from '@/tasks/scheduleReminders';

import { useAppContext, type AppContextValue } from './appContext';
import { getClockStore } from './clock';
import { createDebouncedTask } from './debouncedTask';
import { getSettingsStore } from './settings';
import { getTodoStore } from './todos/todoStore';

/** Keeps scheduling out of start-up and out of a run of checks. */
const DEBOUNCE_DELAY_MS = 1000;

/** Returns a function that stops the scheduling. */
function startReminderScheduling(context: AppContextValue): () => void {
  const { services } = context;
  const task = createDebouncedTask('Reminder scheduling', runScheduling, DEBOUNCE_DELAY_MS);
  let unsubscribeFromTodos: (() => void) | undefined;

  // Creating the todo store reads every todo, so the subscription waits for the first run.
  function runScheduling(): Promise<void> {
    const todoStore = getTodoStore(context);
    unsubscribeFromTodos ??= todoStore.subscribe(task.schedule);
    return scheduleReminders(services, todoStore.getState().todos);
  }

  const unsubscribeFunctions = [
    getClockStore(context).subscribe((state, previous) => {
      if (state.today !== previous.today || state.locale !== previous.locale) task.schedule();
    }),
    getSettingsStore(context).subscribe(({ settings }, previous) => {
      if (settings.hasRequestedNotifications !== previous.settings.hasRequestedNotifications) task.schedule();
    }),
    services.lifecycle.subscribeToForeground((isForeground) => {
      if (isForeground) task.schedule();
      // Timers stop in the background, where a checked todo would keep its reminder.
      else task.flush();
    }),
  ];
  task.schedule();

  return () => {
    task.cancel();
    unsubscribeFromTodos?.();
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}

/** Keeps the pending notifications in step with the todos, the date, the time zone and the permission. */
export function useReminderScheduling(): void {
  const context = useAppContext();
  useEffect(() => startReminderScheduling(context), [context]);
}
