import { useQuery } from '@tanstack/react-query';

import type { DeviceCalendar } from '@/domain/calendarEvent';
import type { CalendarStore } from '@/services/calendarStore';
import type { PermissionStatus } from '@/services/permissionStatus';

import { defineStore, useAppContext, type AppContextValue } from './appContext';

/** The first element of every query key whose data comes from the device calendar. */
export const CALENDAR_QUERY_ROOT = 'calendar';

const NO_CALENDARS: DeviceCalendar[] = [];

interface CalendarAccess {
  permission: PermissionStatus;
  calendars: DeviceCalendar[];
}

/** `revision` increases whenever the device calendar may have changed. */
export const getCalendarRevisionStore = defineStore<{ revision: number }>(() => ({ revision: 0 }));

async function readCalendarAccess(calendarStore: CalendarStore): Promise<CalendarAccess> {
  const permission = await calendarStore.getPermission();
  return { permission, calendars: permission === 'granted' ? await calendarStore.listCalendars() : [] };
}

/** `permission` is null while it loads and after a failed read. */
export function useCalendarAccess(): {
  permission: PermissionStatus | null;
  calendars: DeviceCalendar[];
  isLoading: boolean;
  isError: boolean;
} {
  const { services } = useAppContext();
  const { data, isPending, isError } = useQuery({
    queryKey: [CALENDAR_QUERY_ROOT, 'access'],
    queryFn: () => readCalendarAccess(services.calendarStore),
  });
  return {
    permission: data?.permission ?? null,
    calendars: data?.calendars ?? NO_CALENDARS,
    isLoading: isPending,
    isError,
  };
}

/** Reads the device calendar again. The platforms report no changes, so call this after every write. */
export function refreshCalendarData(context: AppContextValue): Promise<void> {
  getCalendarRevisionStore(context).setState(({ revision }) => ({ revision: revision + 1 }));
  return context.queryClient.invalidateQueries({ queryKey: [CALENDAR_QUERY_ROOT] });
}

export async function requestCalendarAccess(context: AppContextValue): Promise<PermissionStatus> {
  const permission = await context.services.calendarStore.requestPermission();
  await refreshCalendarData(context);
  return permission;
}

/** Reads again what is on screen and past its stale time, since a sync can change it while the app is open. */
export function refreshStaleCalendarData({ queryClient }: AppContextValue): void {
  void queryClient.refetchQueries(
    { queryKey: [CALENDAR_QUERY_ROOT], type: 'active', stale: true },
    { cancelRefetch: false },
  );
}
