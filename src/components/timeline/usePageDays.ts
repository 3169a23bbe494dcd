import { useTodoDates } from '@/components/calendarTodos/useTodoDates';
import { filterEventsByRange } from '@/domain/calendarEvent';
import { listDates, type DateRange, type LocalDate } from '@/domain/localDate';
import { layoutDays, type CrossRange, type DayLayout } from '@/domain/timeline/dayLayout';
import type { VisibleEvent } from '@/domain/visibleEvent';
import { useVisibleEvents } from '@/state/visibleEvents';

import { ALL_DAY_ROW_HEIGHT, type TimelineGeometry } from './geometry';

const NO_DATES: LocalDate[] = [];

export function filterAllDayEvents(events: readonly VisibleEvent[], date: LocalDate): VisibleEvent[] {
  return filterEventsByRange(
    events.filter((event) => event.isAllDay),
    { firstDate: date, lastDate: date },
  );
}

/** Returns the layout of each day of `range`. */
export function usePageDays(range: DateRange, { isVertical, daySize }: TimelineGeometry): DayLayout[] {
  const { events } = useVisibleEvents(range);
  const dates = listDates(range);
  const todoDates = useTodoDates(isVertical ? NO_DATES : dates);

  // In the horizontal orientation, a line of all-day bars takes the top of a day's row.
  function getCrossRange(date: LocalDate): CrossRange {
    const hasAllDayLine =
      !isVertical && (todoDates.includes(date) || filterAllDayEvents(events, date).length > 0);
    const start = hasAllDayLine ? ALL_DAY_ROW_HEIGHT + 1 : 0;
    return { start, size: daySize - start };
  }

  return layoutDays(events, dates, getCrossRange);
}
