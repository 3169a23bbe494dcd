import { getEventDateRange, type CalendarEvent } from '@/domain/calendarEvent';
import type { ListingComparison } from '@/domain/events/seriesOverlays';
import { addMonths } from '@/domain/localDate';

import type { AppContextValue } from '../appContext';
import { getOverlayStore } from '../overlays';

/** Reaches the neighboring occurrences of a yearly series. */
const LISTING_RADIUS_MONTHS = 13;

/** Resolves to null when the calendar cannot be read, since a color must not fail a write. */
function listSurroundingEvents(
  { services }: AppContextValue,
  event: CalendarEvent,
): Promise<CalendarEvent[] | null> {
  const date = getEventDateRange(event).firstDate;
  const range = {
    firstDate: addMonths(date, -LISTING_RADIUS_MONTHS),
    lastDate: addMonths(date, LISTING_RADIUS_MONTHS),
  };
  return services.calendarStore.listEvents([event.calendarId], range).then(
    ({ events, failedCalendarIds }) => (failedCalendarIds.length === 0 ? events : null),
    () => null,
  );
}

/** Runs `write`. For a series that has display colors, it also lists the calendar before and after. */
export async function runWithListings<Result>(
  context: AppContextValue,
  event: CalendarEvent,
  write: () => Promise<Result>,
): Promise<{ result: Result; comparison: ListingComparison | null }> {
  const { overlays } = getOverlayStore(context).getState();
  const isColoredSeries = event.isRecurring && overlays.some(({ eventId }) => eventId === event.seriesId);
  const before = isColoredSeries ? await listSurroundingEvents(context, event) : null;
  const result = await write();
  const after = before && (await listSurroundingEvents(context, event));
  return { result, comparison: before && after && { event, before, after } };
}
