import { EVENT_SWATCHES } from '@/constants/eventColors';
import type { DeviceCalendar } from '@/domain/calendarEvent';
import { filterTargetCalendars, findDefaultCalendar } from '@/domain/events/targetCalendar';

import type { AppContextValue } from '../appContext';
import { refreshCalendarData, useCalendarAccess } from '../calendarAccess';
import { getSettingsStore, useSetting } from '../settings';

type CreatedRole = 'planned' | 'tracked';

const NEW_CALENDARS: Record<CreatedRole, { title: string; swatchName: string }> = {
  planned: { title: 'Hourworth', swatchName: 'Blue' },
  tracked: { title: 'Tracked time', swatchName: 'Teal' },
};

interface TargetCalendars {
  calendars: DeviceCalendar[];
  defaultCalendar: DeviceCalendar | undefined;
}

/** Returns the calendars that can take an event, and the default among those with `role`. */
export function useTargetCalendars(role: CreatedRole): TargetCalendars {
  const { calendars } = useCalendarAccess();
  const calendarRoles = useSetting('calendarRoles');
  const hiddenCalendarIds = useSetting('hiddenCalendarIds');
  const lastPlannedCalendarId = useSetting('lastPlannedCalendarId');
  return {
    calendars: filterTargetCalendars(calendars),
    defaultCalendar: findDefaultCalendar(calendars, role, {
      calendarRoles,
      hiddenCalendarIds,
      lastPlannedCalendarId,
    }),
  };
}

/** Resolves once the calendar list includes the new calendar, so that an editor can select it. */
export async function createCalendar(context: AppContextValue, role: CreatedRole): Promise<DeviceCalendar> {
  const { title, swatchName } = NEW_CALENDARS[role];
  const { color } = EVENT_SWATCHES.find(({ name }) => name === swatchName) ?? EVENT_SWATCHES[0];
  const calendar = await context.services.calendarStore.createCalendar({ title, color });
  const { settings, updateSettings } = getSettingsStore(context).getState();
  updateSettings({ calendarRoles: { ...settings.calendarRoles, [calendar.id]: role } });
  await refreshCalendarData(context);
  return calendar;
}
