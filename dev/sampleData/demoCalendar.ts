import type { DeviceCalendar, TimedTiming } from '@/domain/calendarEvent';
import {
  addDays,
  createDateRange,
  getWeekday,
  getWeekRange,
  listDates,
  toInstantMs,
  type LocalDate,
} from '@/domain/localDate';

import type { StoredEvent } from '../standIns/calendar/InMemoryCalendarStore';

function createCalendar(title: string, color: string, accountName: string): DeviceCalendar {
  return { id: title.toLowerCase(), title, color, accountName, isWritable: true, isListable: true };
}

export const DEMO_CALENDARS: DeviceCalendar[] = [
  createCalendar('Work', '#2563EB', 'Studio'),
  createCalendar('Personal', '#0B8062', 'iCloud'),
  createCalendar('Fitness', '#C9490A', 'iCloud'),
  createCalendar('Writing', '#7C3AED', 'iCloud'),
  createCalendar('Family', '#DB2777', 'iCloud'),
  createCalendar('Tracked', '#0E7490', 'On this phone'),
  { ...createCalendar('Holidays', '#64748B', 'Subscriptions'), isWritable: false },
];

const HISTORY_WEEK_COUNT = 30;

/** `hours` holds the decimal start and end hour, such as `[9.5, 11]`. */
type Hours = [number, number];
type EventTemplate = Omit<StoredEvent, 'id' | 'timing'> & { hours: Hours };

const WEEKLY_SERIES: (EventTemplate & { days: number[] })[] = [
  { title: 'Run', calendarId: 'fitness', days: [2, 3, 5], hours: [8, 9], location: 'River path' },
  { title: 'Deep work', calendarId: 'work', days: [1, 3, 5], hours: [9.5, 11.5] },
  { title: 'Lunch', calendarId: 'personal', days: [1, 3, 4], hours: [12, 13] },
  { title: 'Team sync', calendarId: 'work', days: [2], hours: [10, 11], hasAttendees: true },
  { title: 'Write draft', calendarId: 'writing', days: [4], hours: [14, 16] },
  { title: 'Market', calendarId: 'family', days: [6], hours: [10, 12] },
  {
    title: 'Design review',
    calendarId: 'work',
    days: [3],
    hours: [13.5, 15],
    location: 'Studio, room 4',
    reminderMinutes: [10, 60],
    notes: 'Walk through the new onboarding.\nSlides: https://example.com/review',
  },
];

/** `dayOffsets` count from the Monday of the current week. */
const SINGLE_EVENTS: (EventTemplate & { dayOffsets: number[] })[] = [
  { title: 'Client call', calendarId: 'work', dayOffsets: [-21, -14, -5, 0, 7, 16, 28], hours: [14, 15.5] },
  { title: 'Bank', calendarId: 'personal', dayOffsets: [-13, 1, 18], hours: [10, 11] },
  { title: 'Edit chapter', calendarId: 'writing', dayOffsets: [-20, -6, 1, 8, 15, 22], hours: [13, 16] },
  { title: 'Plan the quarter', calendarId: 'work', dayOffsets: [3, 10], hours: [9, 10.5] },
  { title: 'Piano lesson', calendarId: 'family', dayOffsets: [-7, 0, 14], hours: [17, 17.75] },
  { title: 'Invoices', calendarId: 'work', dayOffsets: [-10, 4, 25], hours: [15, 15.5] },
  { title: 'Dinner with Maya', calendarId: 'personal', dayOffsets: [-3, 4], hours: [19, 21] },
  { title: 'Brunch', calendarId: 'family', dayOffsets: [-8, -1, 6, 20], hours: [11, 12.5] },
];

function createTiming(date: LocalDate, [startHour, endHour]: Hours): TimedTiming {
  return {
    isAllDay: false,
    startMs: toInstantMs(date, startHour * 60),
    endMs: toInstantMs(date, endHour * 60),
  };
}

function createSeries(monday: LocalDate): Omit<StoredEvent, 'id'>[] {
  return WEEKLY_SERIES.map(({ days, hours, ...fields }) => ({
    ...fields,
    timing: createTiming(addDays(monday, (days[0] ?? 1) - 1 - 7 * HISTORY_WEEK_COUNT), hours),
    repeatRule: { frequency: 'weekly', interval: 1, end: { type: 'never' } },
    weekdays: days.length > 1 ? days : undefined,
  }));
}

/** Records for the past weeks' working sessions, each a little off its plan. */
function createRecords(today: LocalDate): Omit<StoredEvent, 'id'>[] {
  const trackedSeries = WEEKLY_SERIES.filter(({ title }) =>
    ['Run', 'Deep work', 'Write draft'].includes(title),
  );
  return listDates(createDateRange(addDays(today, -41), 42)).flatMap((date, dayIndex) =>
    trackedSeries
      .filter(({ days }) => days.includes(getWeekday(date)))
      .map(({ title, hours: [startHour, endHour] }) => ({
        title,
        calendarId: 'tracked',
        timing: createTiming(date, [startHour + 0.25, endHour - (title === 'Run' ? 0 : (dayIndex % 3) / 4)]),
      })),
  );
}

function createAllDayEvents(today: LocalDate): Omit<StoredEvent, 'id'>[] {
  return [
    { title: 'Sam’s birthday', calendarId: 'family', dayOffset: 0, dayCount: 1 },
    { title: 'Conference', calendarId: 'work', dayOffset: 1, dayCount: 2 },
    { title: 'Movers', calendarId: 'personal', dayOffset: -9, dayCount: 2 },
    { title: 'Ski trip', calendarId: 'personal', dayOffset: 8, dayCount: 4 },
    { title: 'Public holiday', calendarId: 'holidays', dayOffset: 5, dayCount: 1 },
  ].map(({ dayOffset, dayCount, ...fields }) => ({
    ...fields,
    timing: { isAllDay: true, ...createDateRange(addDays(today, dayOffset), dayCount) },
  }));
}

export function createDemoEvents(today: LocalDate): StoredEvent[] {
  const monday = getWeekRange(today, 'mon').firstDate;
  const singleEvents = SINGLE_EVENTS.flatMap(({ dayOffsets, hours, ...fields }) =>
    dayOffsets.map((dayOffset) => ({ ...fields, timing: createTiming(addDays(monday, dayOffset), hours) })),
  );
  return [
    ...createSeries(monday),
    ...singleEvents,
    ...createRecords(today),
    ...createAllDayEvents(today),
  ].map((event, index) => ({ ...event, id: `demo-${index}` }));
}
