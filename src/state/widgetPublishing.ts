import { useEffect } from 'react';

import { publishWidgets, WIDGET_SETTING_KEYS } from '@/tasks/publishWidgets';

import { useAppContext, type AppContextValue } from './appContext';
import { getCalendarRevisionStore } from './calendarAccess';
import { getClockStore } from './clock';
import { createDebouncedTask } from './debouncedTask';
import { getGoalThemeStore } from './goalThemes';
import { getOverlayStore } from './overlays';
import { getSettingsStore } from './settings';

/** Keeps publishing out of start-up, and behind the calendar reads that the screen needs after a change. */
const DEBOUNCE_DELAY_MS = 1500;

/** Returns a function that stops the publishing. */
function startWidgetPublishing(context: AppContextValue): () => void {
  const { schedule, flush, cancel } = createDebouncedTask(
    'publishWidgets',
    () => publishWidgets(context),
    DEBOUNCE_DELAY_MS,
  );

  let isInBackground = false;

  /** Timers stop in the background, which is when the widgets come into view. */
  function flushInBackground(): void {
    if (isInBackground) flush();
  }

  function requestPublish(): void {
    schedule();
    // Deferred, because on a return to the foreground the stores change before `isInBackground` does.
    void Promise.resolve().then(flushInBackground);
  }

  const unsubscribeFunctions = [
    // The revision also increases on every return to the foreground.
    getCalendarRevisionStore(context).subscribe(requestPublish),
    getOverlayStore(context).subscribe(requestPublish),
    getGoalThemeStore(context).subscribe(requestPublish),
    getSettingsStore(context).subscribe(({ settings }, previous) => {
      if (WIDGET_SETTING_KEYS.some((key) => settings[key] !== previous.settings[key])) requestPublish();
    }),
    getClockStore(context).subscribe(({ today, locale }, previous) => {
      if (today !== previous.today || locale !== previous.locale) requestPublish();
    }),
    context.services.lifecycle.subscribeToForeground((isForeground) => {
      isInBackground = !isForeground;
      flushInBackground();
    }),
  ];
  schedule();

  return () => {
    cancel();
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}

/** Keeps the home screen widgets in step with everything that they show. */
export function useWidgetPublishing(): void {
  const context = useAppContext();
  useEffect(() => startWidgetPublishing(context), [context]);
}
