import { useRef } from 'react';

import { useAppContext } from '@/state/appContext';
import { refreshCalendarData } from '@/state/calendarAccess';
import { useShowToast } from '@/state/toast';

import { getWriteErrorMessage } from './writeMessages';

type RunAction = (action: () => Promise<void>, failureMessage: string) => void;

/** Returns a function that runs one action at a time, so that a double tap acts once, and reports a failure. */
export function useCalendarAction(): RunAction {
  const context = useAppContext();
  const showToast = useShowToast();
  const isRunningRef = useRef(false);
  return (action, failureMessage) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    void action()
      .catch((error: unknown) => {
        showToast(getWriteErrorMessage(error, failureMessage));
        // The cause can be a change that another app made.
        void refreshCalendarData(context);
      })
      .finally(() => {
        isRunningRef.current = false;
      });
  };
}
