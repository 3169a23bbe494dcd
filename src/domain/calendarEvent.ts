import { addDays, toInstantMs, toLocalDate, type DateRange, type LocalDate } from './localDate';

export interface DeviceCalendar {
  id: string;
  title: string;
  /** `#RRGGBB`. */
  color: string;
  accountName: string;
  isWritable: boolean;
  /** False when the system hides or does not sync the calendar, so that none of its events can be listed. */
  isListable: boolean;
}

/** A half-open range of instants in epoch milliseconds. */
export interface TimedTiming {
  isAllDay: false;
  startMs: number;
  endMs: number;
}

export interface AllDayTiming extends DateRange {
  isAllDay: true;
}

export type EventTiming = TimedTiming | AllDayTiming;

interface EventFields {
  id: string;
  /** Shared by the occurrences of one series, as far as the platform reveals it; otherwise equal to `id`. */
  seriesId: string;
  calendarId: string;
  /** A text field that the device event lacks is the empty string. */
  title: string;
  location: string;
  notes: string;
  url: string;
  isRecurring: boolean;
}

/** One occurrence, as listed from the device calendar. */
export type CalendarEvent = EventFields & EventTiming;

/** Identifies one occurrence. `start` is `startMs` for a timed event and `firstDate` for an all-day event. */
export interface OccurrenceReference {
  eventId: string;
  start: number | LocalDate;
}

export function getOccurrenceReference(event: { id: string } & EventTiming): OccurrenceReference {
  return { eventId: event.id, start: event.isAllDay ? event.firstDate : event.startMs };
}

export function getOccurrenceKey({ eventId, start }: OccurrenceReference): string {
  return `${eventId}@${start}`;
}

export function getEventTiming(event: EventTiming): EventTiming {
  return event.isAllDay
    ? { isAllDay: true, firstDate: event.firstDate, lastDate: event.lastDate }
    : { isAllDay: false, startMs: event.startMs, endMs: event.endMs };
}

/** Returns the dates that an event touches. An event that ends at midnight does not touch the next date. */
export function getEventDateRange(timing: EventTiming): DateRange {
  if (timing.isAllDay) {
    return { firstDate: timing.firstDate, lastDate: timing.lastDate };
  }
  return {
    firstDate: toLocalDate(timing.startMs),
    lastDate: toLocalDate(Math.max(timing.startMs, timing.endMs - 1)),
  };
}

/** Returns the events that touch `range`, zero-length events included. */
export function filterEventsByRange<Event extends EventTiming>(
  events: readonly Event[],
  range: DateRange,
): Event[] {
  const rangeStartMs = toInstantMs(range.firstDate);
  const rangeEndMs = toInstantMs(addDays(range.lastDate, 1));
  return events.filter((event: EventTiming) =>
    event.isAllDay
      ? event.firstDate <= range.lastDate && event.lastDate >= range.firstDate
      : event.startMs < rangeEndMs && (event.endMs > rangeStartMs || event.startMs >= rangeStartMs),
  );
}
