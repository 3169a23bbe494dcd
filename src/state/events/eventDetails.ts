import { useQuery } from '@tanstack/react-query';

import { getOccurrenceKey, type CalendarEvent, type OccurrenceReference } from '@/domain/calendarEvent';
import type { EventDetails } from '@/services/calendarStore';

import { useAppContext } from '../appContext';
import { CALENDAR_QUERY_ROOT } from '../calendarAccess';
import { findCachedEvent } from './eventCache';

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
