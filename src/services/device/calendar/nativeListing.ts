import {
  filterEventsByRange,
  getEventDateRange,
  getOccurrenceReference,
  type CalendarEvent,
  type OccurrenceReference,
} from '@/domain/calendarEvent';
import { addDays, toInstantMs, toLocalDate, type DateRange } from '@/domain/localDate';

import type { NativeCalendar, NativeEvent } from './calendarProvider';
import { isCanceled, toCalendarEvent, toCalendarEvents } from './nativeEvents';
import { readTiming, type AllDayZone } from './nativeTiming';

/** EventKit silently cuts a query off after four years. */
const MAX_QUERY_DAY_COUNT = 1400;
/** Covers the offset of the device zone from UTC, in which Android stores all-day events. */
const PADDING_DAY_COUNT = 1;

export interface ListedOccurrence {
  calendar: NativeCalendar;
  nativeEvent: NativeEvent;
  event: CalendarEvent;
}

/** Returns the occurrences that touch `range`, and some that border on it. */
export function listNativeEvents(calendar: NativeCalendar, range: DateRange): Promise<NativeEvent[]> {
  return calendar.listEvents(
    new Date(toInstantMs(addDays(range.firstDate, -PADDING_DAY_COUNT))),
    new Date(toInstantMs(addDays(range.lastDate, 1 + PADDING_DAY_COUNT))),
  );
}

export async function listCalendarEvents(
  calendar: NativeCalendar,
  range: DateRange,
  allDayZone: AllDayZone,
): Promise<CalendarEvent[]> {
  const lastQueryDate = addDays(range.firstDate, MAX_QUERY_DAY_COUNT - 1);
  const queryRange = range.lastDate > lastQueryDate ? { ...range, lastDate: lastQueryDate } : range;
  const nativeEvents = await listNativeEvents(calendar, queryRange);
  const events = filterEventsByRange(toCalendarEvents(nativeEvents, calendar.id, allDayZone), queryRange);
  if (range.lastDate <= lastQueryDate) {
    return events;
  }
  const laterRange = { firstDate: addDays(lastQueryDate, 1), lastDate: range.lastDate };
  const laterEvents = await listCalendarEvents(calendar, laterRange, allDayZone);
  return [...events, ...laterEvents.filter((event) => getEventDateRange(event).firstDate > lastQueryDate)];
}

/**
 * Matches on both id and start. The library's own lookups are unsafe: on iOS they match on the start alone
 * and can return another event, and on Android they return the series.
 */
async function findInCalendar(
  calendar: NativeCalendar,
  { eventId, start }: OccurrenceReference,
  allDayZone: AllDayZone,
): Promise<ListedOccurrence | null> {
  const date = typeof start === 'number' ? toLocalDate(start) : start;
  const nativeEvents = await listNativeEvents(calendar, { firstDate: date, lastDate: date });
  const nativeEvent = nativeEvents.find(
    (candidate) =>
      candidate.id === eventId &&
      !isCanceled(candidate) &&
      getOccurrenceReference({ id: eventId, ...readTiming(candidate, allDayZone) }).start === start,
  );
  return nativeEvent
    ? { calendar, nativeEvent, event: toCalendarEvent(nativeEvent, calendar.id, allDayZone) }
    : null;
}

/** Rejects, rather than report the occurrence as deleted, when it may be in a calendar whose query failed. */
export async function findOccurrence(
  calendars: readonly NativeCalendar[],
  reference: OccurrenceReference,
  allDayZone: AllDayZone,
): Promise<ListedOccurrence | null> {
  const errors: unknown[] = [];
  for (const calendar of calendars) {
    try {
      const occurrence = await findInCalendar(calendar, reference, allDayZone);
      if (occurrence) {
        return occurrence;
      }
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) {
    throw errors[0];
  }
  return null;
}

export async function isStillListed(
  { calendar, event }: ListedOccurrence,
  allDayZone: AllDayZone,
): Promise<boolean> {
  return (await findInCalendar(calendar, getOccurrenceReference(event), allDayZone)) !== null;
}

/** For the native deletions that resolve whether or not they removed anything. */
export async function assertRemoved(occurrence: ListedOccurrence, allDayZone: AllDayZone): Promise<void> {
  if (await isStillListed(occurrence, allDayZone)) {
    throw new Error(`event ${occurrence.event.id} is still listed after its deletion`);
  }
}
