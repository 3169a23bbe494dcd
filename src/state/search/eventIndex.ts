import type { DateRange } from '@/domain/localDate';
import { indexMonthEvents, type EventEntry } from '@/domain/search/eventIndex';

import { useDisplayedRate } from '../display';
import { useEventScan, type EventScan } from '../eventScan';

/** Returns the events of `searchRange` in order of start. */
export function useEventIndex(searchRange: DateRange): EventScan<EventEntry[]> {
  const rate = useDisplayedRate();
  return useEventScan({
    key: ['search', searchRange, rate],
    keepsPreviousResult: true,
    scan: async ({ mapEventsByMonth }) => {
      const months = await mapEventsByMonth(searchRange, (events, monthRange) =>
        indexMonthEvents(events, { searchRange, monthRange, rate }),
      );
      return months.flat();
    },
  });
}
