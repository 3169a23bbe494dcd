import { useQuery } from '@tanstack/react-query';

import { getOccurrenceKey, type CalendarEvent, type OccurrenceReference } from '@/domain/calendarEvent';
import { addDays, addMonths } from '@/domain/localDate';
import { calculateTotals, type Total } from '@/domain/totals';
import type { EventDetails } from '@/services/calendarStore';

import { useAppContext, useServices } from '../appContext';
import { CALENDAR_QUERY_ROOT } from '../calendarAccess';
import { useToday } from '../clock';
import { useDisplayedRate } from '../display';
import { findCachedEvent } from './eventCache';

const FORECAST_MONTHS = 12;

interface EventDetailsResult {
  /** The listed event until `details` loads. Undefined when neither is known, or the event no longer exists. */
  event: CalendarEvent | undefined;
  /** Undefined while it loads, and null when the occurrence does not exist. */
  details: EventDetails | null | undefined;
  isError: boolean;
  isFetching: boolean;
}

export function useEventDetails(reference: OccurrenceReference): EventDetailsResult {
  const { services, queryClient } = useAppContext();
  const {
    data: details,
    isError,
    isFetching,
  } = useQuery({
    queryKey: [CALENDAR_QUERY_ROOT, 'eventDetails', getOccurrenceKey(reference)],
    queryFn: () => services.calendarStore.getEventDetails(reference),
    // An event that moves away and back must not open with what was cached under its reference in between.
    gcTime: 0,
  });
  const event = details === undefined ? findCachedEvent(queryClient, reference) : details?.event;
  return { event, details, isError, isFetching };
}

/** Returns the total of the series' listed occurrences over the next 12 months, or null while it is unknown. */
export function useSeriesForecast(event: CalendarEvent): Total | null {
  const { calendarStore } = useServices();
  const today = useToday();
  const rate = useDisplayedRate();
  const { calendarId, seriesId } = event;
  const range = { firstDate: today, lastDate: addDays(addMonths(today, FORECAST_MONTHS), -1) };
  const { data: occurrences } = useQuery({
    queryKey: [CALENDAR_QUERY_ROOT, 'forecastEvents', calendarId, today],
    enabled: event.isRecurring && !event.isAllDay,
    queryFn: async () => {
      const { events, failedCalendarIds } = await calendarStore.listEvents([calendarId], range);
      return failedCalendarIds.length > 0 ? null : events;
    },
    // The series of one calendar share a listing.
    select: (events) => events?.filter((listed) => listed.seriesId === seriesId),
  });
  if (!occurrences) return null;
  const countedEvents = occurrences.map((occurrence) => ({ ...occurrence, role: 'planned' as const }));
  return calculateTotals(countedEvents, range, rate).planned;
}
