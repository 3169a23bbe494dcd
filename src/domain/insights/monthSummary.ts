import type { HourlyRate } from '../cost';
import { groupBy } from '../groupBy';
import type { DateRange, LocalDate } from '../localDate';
import { calculateTotals, type DayTotals, type Total } from '../totals';
import type { VisibleEvent, VisibleTimedEvent } from '../visibleEvent';

export interface CalendarDayTotal {
  calendarId: string;
  date: LocalDate;
  total: Total;
}

export interface SeriesPart {
  seriesId: string;
  occurrences: VisibleTimedEvent[];
  total: Total;
}

/** The totals of a part of a period. They are clipped to that part, so the parts of a period add up. */
export interface MonthSummary {
  days: DayTotals[];
  calendarDays: CalendarDayTotal[];
  seriesParts: SeriesPart[];
}

export function summarizeMonth(
  events: readonly VisibleEvent[],
  range: DateRange,
  rate: HourlyRate | null,
): MonthSummary {
  const plannedEvents = events.filter((event) => !event.isAllDay).filter(({ role }) => role === 'planned');
  const eventsByCalendarId = groupBy(plannedEvents, (event) => event.calendarId);
  const eventsBySeriesId = groupBy(
    plannedEvents.filter((event) => event.isRecurring),
    (event) => event.seriesId,
  );
  return {
    days: calculateTotals(events, range, rate).days,
    calendarDays: [...eventsByCalendarId].flatMap(([calendarId, calendarEvents]) =>
      calculateTotals(calendarEvents, range, rate)
        .days.filter(({ planned }) => planned.minutes > 0)
        .map(({ date, planned }) => ({ calendarId, date, total: planned })),
    ),
    seriesParts: [...eventsBySeriesId].map(([seriesId, occurrences]) => ({
      seriesId,
      occurrences,
      total: calculateTotals(occurrences, range, rate).planned,
    })),
  };
}
