import {
  getEventDateRange,
  getOccurrenceReference,
  type CalendarEvent,
  type DeviceCalendar,
  type EventTiming,
  type OccurrenceReference,
} from '@/domain/calendarEvent';
import { listOccurrenceDates, moveTimingToDate } from '@/domain/events/eventSeries';
import {
  addDays,
  getDayOffset,
  getWeekday,
  toInstantMs,
  toLocalDate,
  type DateRange,
  type LocalDate,
} from '@/domain/localDate';
import type { EventRecurrence, RepeatRule } from '@/domain/repeatRule';
import type { PermissionStatus } from '@/services/permissionStatus';

export interface StoredEvent {
  id: string;
  calendarId: string;
  title: string;
  /** For a series, the timing of its first occurrence. */
  timing: EventTiming;
  location?: string;
  notes?: string;
  url?: string;
  reminderMinutes?: number[];
  otherAlarmCount?: number;
  hasAttendees?: boolean;
  repeatRule?: RepeatRule | null;
  /** With a weekly `repeatRule`, makes a custom series on these weekdays (Sunday is 0). */
  weekdays?: number[];
  /** Start dates of the deleted and detached occurrences of a series. */
  excludedDates?: LocalDate[];
  /** The occurrence that a detached event replaces. */
  detachedFrom?: { seriesId: string; date: LocalDate };
}

/** Plain JSON, so that the preview can persist it. */
export interface CalendarState {
  permission: PermissionStatus;
  /** The answer to the next permission prompt. */
  permissionResponse: 'granted' | 'denied';
  shouldFailWrites: boolean;
  failingCalendarIds: string[];
  calendars: DeviceCalendar[];
  events: StoredEvent[];
}

export interface StoredOccurrence {
  storedEvent: StoredEvent;
  timing: EventTiming;
}

export function createId(prefix: string): string {
  return `${prefix}-${Math.random().toString(36).slice(2)}`;
}

export function getStartDate(timing: EventTiming): LocalDate {
  return getEventDateRange(timing).firstDate;
}

export function toCalendarEvent({ storedEvent, timing }: StoredOccurrence): CalendarEvent {
  return {
    id: storedEvent.id,
    seriesId: storedEvent.detachedFrom?.seriesId ?? storedEvent.id,
    calendarId: storedEvent.calendarId,
    title: storedEvent.title,
    location: storedEvent.location ?? '',
    notes: storedEvent.notes ?? '',
    url: storedEvent.url ?? '',
    isRecurring: Boolean(storedEvent.repeatRule ?? storedEvent.detachedFrom),
    ...timing,
  };
}

export function getRecurrence(storedEvent: StoredEvent): EventRecurrence | null {
  const { repeatRule, weekdays, detachedFrom, timing } = storedEvent;
  if (!repeatRule) {
    return detachedFrom ? { rule: null, isCustom: true, weekdays: [] } : null;
  }
  const impliedWeekdays = repeatRule.frequency === 'weekly' ? [getWeekday(getStartDate(timing))] : [];
  return { rule: repeatRule, isCustom: weekdays !== undefined, weekdays: weekdays ?? impliedWeekdays };
}

function listSeriesTimings(storedEvent: StoredEvent, rule: RepeatRule, range: DateRange): EventTiming[] {
  const { timing, weekdays, excludedDates = [] } = storedEvent;
  const { firstDate, lastDate } = getEventDateRange(timing);
  // One extra day covers an occurrence that a clock change extends past midnight.
  const lookbackDayCount = getDayOffset(firstDate, lastDate) + 1;
  const startRange = { firstDate: addDays(range.firstDate, -lookbackDayCount), lastDate: range.lastDate };
  return listOccurrenceDates({ firstDate, rule, weekdays }, startRange)
    .filter((date) => !excludedDates.includes(date))
    .map((date) => moveTimingToDate(timing, date));
}

/** Returns every occurrence that touches `range`, and possibly some that border on it. */
export function listNearbyOccurrences(events: readonly StoredEvent[], range: DateRange): StoredOccurrence[] {
  const rangeStartMs = toInstantMs(range.firstDate);
  const rangeEndMs = toInstantMs(addDays(range.lastDate, 1));
  const occurrences: StoredOccurrence[] = [];
  for (const storedEvent of events) {
    const { timing, repeatRule } = storedEvent;
    if (repeatRule) {
      const timings = listSeriesTimings(storedEvent, repeatRule, range);
      occurrences.push(...timings.map((seriesTiming) => ({ storedEvent, timing: seriesTiming })));
    } else if (
      timing.isAllDay
        ? timing.firstDate <= range.lastDate && timing.lastDate >= range.firstDate
        : timing.startMs < rangeEndMs && timing.endMs >= rangeStartMs
    ) {
      occurrences.push({ storedEvent, timing });
    }
  }
  return occurrences;
}

export function findOccurrence(
  events: readonly StoredEvent[],
  { eventId, start }: OccurrenceReference,
): StoredOccurrence | undefined {
  const date = typeof start === 'number' ? toLocalDate(start) : start;
  const candidates = events.filter(({ id }) => id === eventId);
  return listNearbyOccurrences(candidates, { firstDate: date, lastDate: date }).find(
    ({ timing }) => getOccurrenceReference({ id: eventId, ...timing }).start === start,
  );
}
