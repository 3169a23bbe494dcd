import type { DeviceCalendar } from './calendarEvent';

export interface CalendarAccount {
  name: string;
  calendars: DeviceCalendar[];
}

const UNNAMED_ACCOUNT = 'Other';

/** Accounts and their calendars are ordered by name, since the platforms list them in no stable order. */
export function groupCalendarsByAccount(calendars: readonly DeviceCalendar[]): CalendarAccount[] {
  const calendarsByAccount = new Map<string, DeviceCalendar[]>();
  for (const calendar of [...calendars].sort((left, right) => left.title.localeCompare(right.title))) {
    const name = calendar.accountName.trim() || UNNAMED_ACCOUNT;
    calendarsByAccount.set(name, [...(calendarsByAccount.get(name) ?? []), calendar]);
  }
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
