import type { QueryClient } from '@tanstack/react-query';

import {
  filterEventsByRange,
  getEventTiming,
  getOccurrenceKey,
  getOccurrenceReference,
  type CalendarEvent,
  type OccurrenceReference,
} from '@/domain/calendarEvent';
import { getMonthRange, type LocalDate } from '@/domain/localDate';
import type { EventChanges } from '@/services/calendarStore';

import { MONTH_EVENTS_QUERY_KEY, type MonthEvents } from '../monthEvents';

export function findCachedEvent(
  queryClient: QueryClient,
  reference: OccurrenceReference,
): CalendarEvent | undefined {
  const key = getOccurrenceKey(reference);
  return queryClient
    .getQueriesData<MonthEvents>({ queryKey: MONTH_EVENTS_QUERY_KEY })
    .map(([, month]) => month?.eventsByKey.get(key))
    .find((event) => event !== undefined);
}

/** Returns `event` as it will be listed once `changes` are written under `eventId`. */
export function applyEventChanges(
  event: CalendarEvent,
  changes: EventChanges,
  eventId = event.id,
): CalendarEvent {
  return {
    id: eventId,
    seriesId: eventId === event.id ? event.seriesId : eventId,
    calendarId: changes.calendarId ?? event.calendarId,
    title: changes.title ?? event.title,
    location: changes.location ?? event.location,
    notes: changes.notes ?? event.notes,
    url: event.url,
    isRecurring: changes.repeatRule === undefined ? event.isRecurring : changes.repeatRule !== null,
    ...getEventTiming(changes.timing ?? event),
  };
}

/** Shows a write in every cached month at once, ahead of the next read. Other events keep their identity. */
export function replaceCachedEvent(
  queryClient: QueryClient,
  removedEvent: CalendarEvent | null,
  addedEvent: CalendarEvent | null,
): void {
  const removedKey = removedEvent ? getOccurrenceKey(getOccurrenceReference(removedEvent)) : '';
  for (const [queryKey, month] of queryClient.getQueriesData<MonthEvents>({
    queryKey: MONTH_EVENTS_QUERY_KEY,
  })) {
    const monthRange = getMonthRange(queryKey[MONTH_EVENTS_QUERY_KEY.length] as LocalDate);
    const addedEvents = filterEventsByRange(addedEvent ? [addedEvent] : [], monthRange);
    if (!month || (addedEvents.length === 0 && !month.eventsByKey.has(removedKey))) continue;

    const eventsByKey = new Map(month.eventsByKey);
    eventsByKey.delete(removedKey);
    for (const event of addedEvents) eventsByKey.set(getOccurrenceKey(getOccurrenceReference(event)), event);
    // A read that started before the write would put the old state back.
    void queryClient.cancelQueries({ queryKey, exact: true });
    queryClient.setQueryData<MonthEvents>(queryKey, { ...month, eventsByKey });
  }
}
