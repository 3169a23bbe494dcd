import { useEffect } from 'react';

import { scheduleReminders } from '@/tasks/scheduleReminders';

import { useAppContext, type AppContextValue } from './appContext';
import { getClockStore } from './clock';
import { getSettingsStore } from './settings';
import { getTodoStore } from './todos/todoStore';

/** Keeps scheduling out of start-up and out of a run of checks. */
const DEBOUNCE_DELAY_MS = 1000;

/** Returns a function that stops the scheduling. */
function startReminderScheduling(context: AppContextValue): () => void {
  const { services } = context;
  const todoStore = getTodoStore(context);
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function cancelTimeout(): void {
    clearTimeout(timeoutId);
    timeoutId = undefined;
  }

  function scheduleNow(): void {
    cancelTimeout();
    scheduleReminders(services, todoStore.getState().todos).catch((error: unknown) =>
      console.error('Failed to schedule the todo reminders', error),
    );
  }

  function scheduleLater(): void {
    cancelTimeout();
    timeoutId = setTimeout(scheduleNow, DEBOUNCE_DELAY_MS);
  }

  const unsubscribeFunctions = [
    todoStore.subscribe(scheduleLater),
    getClockStore(context).subscribe((state, previous) => {
      if (state.today !== previous.today || state.locale !== previous.locale) scheduleLater();
    }),
    getSettingsStore(context).subscribe(({ settings }, previous) => {
      if (settings.hasRequestedNotifications !== previous.settings.hasRequestedNotifications) scheduleLater();
    }),
    services.lifecycle.subscribeToForeground((isForeground) => {
      if (isForeground) scheduleLater();
      // Timers stop in the background, where a checked todo would keep its reminder.
      else if (timeoutId !== undefined) scheduleNow();
    }),
  ];
  scheduleLater();

  return () => {
    cancelTimeout();
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}

/** Keeps the pending notifications in step with the todos, the date, the time zone and the permission. */
export function useReminderScheduling(): void {
  const context = useAppContext();
  useEffect(() => startReminderScheduling(context), [context]);
}
