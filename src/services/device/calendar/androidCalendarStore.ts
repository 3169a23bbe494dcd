import type { OccurrenceReference } from '@/domain/calendarEvent';
import type { CalendarStore, EventInput } from '@/services/calendarStore';

import { readAndroidOccurrence } from './androidOccurrence';
import { getDefaultTimeZone, insertRow } from './androidRows';
import { readAndroidRecurrence } from './androidSeries';
import { AndroidWritePlanner } from './AndroidWritePlanner';
import type { LoadedOccurrence } from './calendarPlatform';
import type { AndroidCalendarProvider } from './calendarProvider';
import { DeviceCalendarStore } from './DeviceCalendarStore';
import { readAlarms, replaceReminders } from './nativeAlarms';
import type { ListedOccurrence } from './nativeListing';

const LOCAL_ACCOUNT_NAME = 'Hourworth';

/** The class API would store NULL in columns on which every later calendar query fails. */
function createCalendar(
  provider: AndroidCalendarProvider,
  { title, color }: { title: string; color: string },
): Promise<string> {
  return provider.createCalendarAsync({
    title,
    name: title,
    color,
    ownerAccount: LOCAL_ACCOUNT_NAME,
    accessLevel: 'owner',
    source: { name: LOCAL_ACCOUNT_NAME, type: 'LOCAL', isLocalAccount: true },
    isVisible: true,
    isSynced: true,
  });
}

function createEvent(provider: AndroidCalendarProvider, input: EventInput): Promise<OccurrenceReference> {
  const { calendarId, timing, repeatRule, title, location, notes, reminderMinutes } = input;
  const content = { title, location, notes, alarms: replaceReminders([], reminderMinutes) };
  return insertRow(provider, {
    calendarId,
    timing,
    timeZone: getDefaultTimeZone(timing),
    repeatRule,
    content,
  });
}

async function loadOccurrence(
  provider: AndroidCalendarProvider,
  listedOccurrence: ListedOccurrence,
): Promise<LoadedOccurrence> {
  const occurrence = await readAndroidOccurrence(provider, listedOccurrence);
  const { event, hasAttendees, row } = occurrence;
  const planner = new AndroidWritePlanner(occurrence);
  return {
    event,
    hasAttendees,
    getDetails: async () => ({
      event,
      hasAttendees,
      recurrence: await readAndroidRecurrence(occurrence),
      ...readAlarms(row.alarms ?? []),
    }),
    planUpdate: (changes, scope) => planner.planUpdate(changes, scope),
    planDeletion: (scope) => planner.planDeletion(scope),
  };
}

export function createAndroidCalendarStore(provider: AndroidCalendarProvider): CalendarStore {
  return new DeviceCalendarStore(provider, {
    allDayZone: 'utc',
    supportsEndlessAllDayRepeat: false,
    createCalendar: (input) => createCalendar(provider, input),
    createEvent: (_calendar, input) => createEvent(provider, input),
    loadOccurrence: (occurrence) => loadOccurrence(provider, occurrence),
  });
}
