import { EVENT_SWATCHES } from '@/constants/eventColors';
import type { DeviceCalendar, EventTiming } from '@/domain/calendarEvent';
import { addDays, createDateRange, toInstantMs, type LocalDate } from '@/domain/localDate';
import { MS_PER_MINUTE } from '@/domain/time';

import type { StoredEvent } from '../standIns/calendar/InMemoryCalendarStore';
import { createRandomInteger } from './seededRandom';

const EVENTS_PER_YEAR = 10_000;
const DAYS_EACH_SIDE = 365;
const TITLES = [
  'Standup',
  'Interview',
  'Code review',
  'Planning',
  'Café with Zoë',
  'Support shift',
  'Workshop',
];

export const LARGE_CALENDARS: DeviceCalendar[] = EVENT_SWATCHES.map(({ name, color }, index) => ({
  id: `calendar-${index}`,
  title: `${name} team`,
  color,
  accountName: index % 2 === 0 ? 'Studio' : 'iCloud',
  isWritable: true,
  isListable: true,
}));

/** Returns 10,000 events for the year before `today` and 10,000 for the year after. */
export function createLargeEvents(today: LocalDate): StoredEvent[] {
  const getRandomInteger = createRandomInteger(2027);

  function createTiming(): EventTiming {
    const date = addDays(today, getRandomInteger(2 * DAYS_EACH_SIDE) - DAYS_EACH_SIDE);
    if (getRandomInteger(50) === 0)
      return { isAllDay: true, ...createDateRange(date, 1 + getRandomInteger(3)) };
    const startMs = toInstantMs(date, 6 * 60 + 15 * getRandomInteger(60));
    return { isAllDay: false, startMs, endMs: startMs + 15 * (1 + getRandomInteger(6)) * MS_PER_MINUTE };
  }

  return Array.from({ length: 2 * EVENTS_PER_YEAR }, (_, index) => ({
    id: `large-${index}`,
    calendarId: `calendar-${getRandomInteger(LARGE_CALENDARS.length)}`,
    title: `${TITLES[getRandomInteger(TITLES.length)]} ${1 + getRandomInteger(40)}`,
    timing: createTiming(),
  }));
}
