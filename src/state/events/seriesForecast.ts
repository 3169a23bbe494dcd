import { useQuery } from '@tanstack/react-query';

import type { CalendarEvent } from '@/domain/calendarEvent';
import { addDays, addMonths, getMonthRange, type LocalDate } from '@/domain/localDate';
import { MONTHS_PER_YEAR } from '@/domain/time';
import { calculateTotals, type Total } from '@/domain/totals';
import { sumTotals } from '@/domain/totalSum';

import { useAppContext, type AppContextValue } from '../appContext';
import { CALENDAR_QUERY_ROOT } from '../calendarAccess';
import { useToday } from '../clock';
import { useDisplayedRate } from '../display';
import { mapMonths } from '../mapMonths';
import { createMonthEventsQuery } from '../monthEvents';

/** Reads through the month cache, which all series of one calendar share. */
async function listMonthOccurrences(
  { queryClient, services }: AppContextValue,
  { calendarId, seriesId }: CalendarEvent,
  date: LocalDate,
): Promise<CalendarEvent[]> {
  const { eventsByKey, failedCalendarIds } = await queryClient.query(
    createMonthEventsQuery(services.calendarStore, getMonthRange(date).firstDate, [calendarId]),
  );
  if (failedCalendarIds.length > 0)
    throw new Error(`the events of calendar ${calendarId} could not be listed`);
  return [...eventsByKey.values()].filter((event) => event.seriesId === seriesId);
}

/**
 * Returns the total of the series' listed occurrences over the next 12 months, or undefined while it is unknown.
 * The store runs one call at a time, so one call for the whole year would delay an edit.
 */
export function useSeriesForecast(event: CalendarEvent, isEnabled: boolean): Total | undefined {
  const context = useAppContext();
  const today = useToday();
  const rate = useDisplayedRate();
  const { data } = useQuery({
    queryKey: [CALENDAR_QUERY_ROOT, 'seriesForecast', event.seriesId, today, rate],
    enabled: isEnabled,
    queryFn: async ({ signal }) => {
      const range = { firstDate: today, lastDate: addDays(addMonths(today, MONTHS_PER_YEAR), -1) };
      const monthTotals = await mapMonths(range, signal, async (monthRange) => {
        const occurrences = await listMonthOccurrences(context, event, monthRange.firstDate);
        const countedEvents = occurrences.map((occurrence) => ({ ...occurrence, role: 'planned' as const }));
        return calculateTotals(countedEvents, monthRange, rate).planned;
      });
      return sumTotals(monthTotals);
    },
  });
  return data;
}
