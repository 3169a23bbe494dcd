import type { DeviceCalendar } from './calendarEvent';
import { groupBy } from './groupBy';

export interface CalendarAccount {
  name: string;
  calendars: DeviceCalendar[];
}

const UNNAMED_ACCOUNT = 'Other';

/** Accounts and their calendars are ordered by name, since the platforms list them in no stable order. */
export function groupCalendarsByAccount(calendars: readonly DeviceCalendar[]): CalendarAccount[] {
  const sortedCalendars = [...calendars].sort((left, right) => left.title.localeCompare(right.title));
  const calendarsByAccount = groupBy(
    sortedCalendars,
    ({ accountName }) => accountName.trim() || UNNAMED_ACCOUNT,
  );
  return Array.from(calendarsByAccount, ([name, accountCalendars]) => ({
    name,
    calendars: accountCalendars,
  })).sort((left, right) => left.name.localeCompare(right.name));
}

/** Returns the new hidden ids. Other ids stay, even those of calendars that are missing during a resync. */
export function setCalendarsShown(
  hiddenCalendarIds: readonly string[],
  calendarIds: readonly string[],
  isShown: boolean,
): string[] {
  const otherIds = hiddenCalendarIds.filter((id) => !calendarIds.includes(id));
  return isShown ? otherIds : [...otherIds, ...calendarIds];
}
