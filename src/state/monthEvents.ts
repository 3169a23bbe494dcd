import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';
import { shallow } from 'zustand/shallow';

import { getOccurrenceKey, getOccurrenceReference, type CalendarEvent } from '@/domain/calendarEvent';
import { addMonths, getMonthRange, type DateRange, type LocalDate } from '@/domain/localDate';
import type { CalendarStore } from '@/services/calendarStore';

import { CALENDAR_QUERY_ROOT } from './calendarAccess';

export interface MonthEvents {
  eventsByKey: Map<string, CalendarEvent>;
  failedCalendarIds: string[];
}

/** A full key continues with the month's first date and the calendar ids. */
export const MONTH_EVENTS_QUERY_KEY = [CALENDAR_QUERY_ROOT, 'monthEvents'];

export function listMonthStarts(range: DateRange): LocalDate[] {
  const monthStarts: LocalDate[] = [];
  for (
    let date = getMonthRange(range.firstDate).firstDate;
    date <= range.lastDate;
    date = addMonths(date, 1)
  ) {
    monthStarts.push(date);
  }
  return monthStarts;
}

/** Keeps the identity of every unchanged event, so that only the days that changed render again. */
function reuseUnchangedEvents(previous: MonthEvents | undefined, next: MonthEvents): MonthEvents {
  if (!previous) return next;
  const eventsByKey = new Map<string, CalendarEvent>();
  let reusedCount = 0;
  for (const [key, event] of next.eventsByKey) {
    const previousEvent = previous.eventsByKey.get(key);
    const isUnchanged = previousEvent !== undefined && shallow(previousEvent, event);
    eventsByKey.set(key, isUnchanged ? previousEvent : event);
    if (isUnchanged) reusedCount++;
  }
  const hasSameEvents = reusedCount === eventsByKey.size && reusedCount === previous.eventsByKey.size;
  return hasSameEvents && shallow(previous.failedCalendarIds, next.failedCalendarIds)
    ? previous
    : { eventsByKey, failedCalendarIds: next.failedCalendarIds };
}

export function createMonthEventsQuery(
  calendarStore: CalendarStore,
  monthStart: LocalDate,
  calendarIds: string[],
): UseQueryOptions<MonthEvents> {
  return queryOptions<MonthEvents>({
    queryKey: [...MONTH_EVENTS_QUERY_KEY, monthStart, calendarIds],
    queryFn: async () => {
      const { events, failedCalendarIds } = await calendarStore.listEvents(
        calendarIds,
        getMonthRange(monthStart),
      );
      const eventsByKey = new Map<string, CalendarEvent>();
      for (const event of events) eventsByKey.set(getOccurrenceKey(getOccurrenceReference(event)), event);
      return { eventsByKey, failedCalendarIds };
    },
    structuralSharing: (previous, next) =>
      reuseUnchangedEvents(previous as MonthEvents | undefined, next as MonthEvents),
  });
}
