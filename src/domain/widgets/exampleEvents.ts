import { EVENT_SWATCHES } from '@/constants/eventColors';

import type { EventTiming } from '../calendarEvent';
import { addDays, createDateRange, getWeekday, listDates, toInstantMs, type LocalDate } from '../localDate';
import { MINUTES_PER_HOUR } from '../time';
import type { VisibleEvent } from '../visibleEvent';

type SwatchName = (typeof EVENT_SWATCHES)[number]['name'];

/** Covers the month and the two weeks around any date. */
const DAYS_EACH_SIDE = 37;

/** Weekday 0 is Sunday. */
const WEEKLY_EVENTS = [
  { title: 'Run', swatch: 'Orange', weekdays: [1, 3, 5], startHour: 8, endHour: 9 },
  { title: 'Focus', swatch: 'Blue', weekdays: [1, 2, 4], startHour: 9.5, endHour: 11.5 },
  { title: 'Lunch', swatch: 'Green', weekdays: [3, 5], startHour: 12, endHour: 13 },
  { title: 'Write', swatch: 'Violet', weekdays: [2, 4], startHour: 14, endHour: 15.5 },
  { title: 'Yoga', swatch: 'Pink', weekdays: [6], startHour: 10, endHour: 11 },
] satisfies { title: string; swatch: SwatchName; weekdays: number[]; startHour: number; endHour: number }[];

const TRIPS = [
  { title: 'Conference', swatch: 'Blue', dayOffset: -2, dayCount: 2 },
  { title: 'Long weekend', swatch: 'Green', dayOffset: 9, dayCount: 3 },
] satisfies { title: string; swatch: SwatchName; dayOffset: number; dayCount: number }[];

function createEvent(title: string, swatch: SwatchName, timing: EventTiming): VisibleEvent {
  return {
    ...timing,
    id: title,
    seriesId: title,
    key: title,
    calendarId: '',
    title,
    displayTitle: title,
    location: '',
    notes: '',
    url: '',
    isRecurring: false,
    isWritable: false,
    role: 'planned',
    color: (EVENT_SWATCHES.find(({ name }) => name === swatch) ?? EVENT_SWATCHES[0]).color,
  };
}

/** Returns the events in the pictures of Widget help, which show what a widget looks like in a full calendar. */
export function listExampleEvents(today: LocalDate): VisibleEvent[] {
  const dates = listDates(createDateRange(addDays(today, -DAYS_EACH_SIDE), 2 * DAYS_EACH_SIDE));
  const timedEvents = WEEKLY_EVENTS.flatMap(({ title, swatch, weekdays, startHour, endHour }) =>
    dates
      .filter((date) => weekdays.includes(getWeekday(date)))
      .map((date) =>
        createEvent(title, swatch, {
          isAllDay: false,
          startMs: toInstantMs(date, startHour * MINUTES_PER_HOUR),
          endMs: toInstantMs(date, endHour * MINUTES_PER_HOUR),
        }),
      ),
  );
  const trips = TRIPS.map(({ title, swatch, dayOffset, dayCount }) =>
    createEvent(title, swatch, { isAllDay: true, ...createDateRange(addDays(today, dayOffset), dayCount) }),
  );
  return [...timedEvents, ...trips];
}
