import { useQuery } from '@tanstack/react-query';

import type { OccurrenceReference } from '@/domain/calendarEvent';
import type { EventRecurrence } from '@/domain/repeatRule';

import { useServices } from '../appContext';
import { CALENDAR_QUERY_ROOT } from '../calendarAccess';

/** Returns null while the recurrence loads and when it cannot be read. */
export function useRecurrence(reference: OccurrenceReference): EventRecurrence | null {
  const { calendarStore } = useServices();
  const { data } = useQuery({
    queryKey: [CALENDAR_QUERY_ROOT, 'recurrence', reference],
    queryFn: () => calendarStore.getEventDetails(reference),
  });
  return data?.recurrence ?? null;
}
