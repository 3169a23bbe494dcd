import type { DeviceCalendar } from '../calendarEvent';
import type { Settings } from '../settings';
import { getCalendarRole, type CalendarRole } from '../visibleEvent';

type TargetSettings = Pick<Settings, 'calendarRoles' | 'hiddenCalendarIds' | 'lastPlannedCalendarId'>;

/** An event saved to a calendar that the system does not list would never appear. */
export function filterTargetCalendars(calendars: readonly DeviceCalendar[]): DeviceCalendar[] {
  return calendars.filter((calendar) => calendar.isWritable && calendar.isListable);
}

/** Prefers a shown calendar to a hidden one, then the planned calendar that was used last. */
export function findDefaultCalendar(
  calendars: readonly DeviceCalendar[],
  role: CalendarRole,
  { calendarRoles, hiddenCalendarIds, lastPlannedCalendarId }: TargetSettings,
): DeviceCalendar | undefined {
  const candidates = filterTargetCalendars(calendars).filter(
    ({ id }) => getCalendarRole(calendarRoles, id) === role,
  );
  const shownCandidates = candidates.filter(({ id }) => !hiddenCalendarIds.includes(id));
  const preferred = shownCandidates.length > 0 ? shownCandidates : candidates;
  return preferred.find(({ id }) => id === lastPlannedCalendarId) ?? preferred[0];
}
