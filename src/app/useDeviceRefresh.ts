import { useEffect } from 'react';

import { useAppContext } from '@/state/appContext';
import { refreshCalendarData } from '@/state/calendarAccess';
import { getClockStore } from '@/state/clock';
import { NOTIFICATION_PERMISSION_QUERY_KEY } from '@/state/notificationPermission';

/** Reads the clock every minute, and on return to the foreground everything that other apps can change. */
export function useDeviceRefresh(): void {
  const context = useAppContext();

  useEffect(() => {
    const { services, queryClient } = context;
    const refreshClock = getClockStore(context).getState().refresh;
    const unsubscribeFromMinutes = services.clock.subscribeToMinutes(refreshClock);
    const unsubscribeFromForeground = services.lifecycle.subscribeToForeground((isForeground) => {
      if (!isForeground) return;
      refreshClock();
      void refreshCalendarData(context);
      void queryClient.invalidateQueries({ queryKey: NOTIFICATION_PERMISSION_QUERY_KEY });
    });
    return () => {
      unsubscribeFromMinutes();
      unsubscribeFromForeground();
    };
  }, [context]);
}
