import { layoutEventBars, type EventBar } from './allDayLayout';
import { getEventDateRange } from './calendarEvent';
import { isDateInRange, listDates, type DateRange, type LocalDate } from './localDate';
import { compareEvents, type VisibleEvent } from './visibleEvent';

export interface MonthDayLayout {
  date: LocalDate;
  /** Every event that touches the date, drawn or not. */
  events: VisibleEvent[];
  /** The earliest events that last within the date, on the lines that no bar occupies. */
  titles: { event: VisibleEvent; rowIndex: number }[];
  /** The number of `events` that have neither a bar nor a title. */
  hiddenCount: number;
}

export interface MonthWeekLayout {
  /** All-day events, and timed events that touch several dates. */
  bars: EventBar<VisibleEvent>[];
  days: MonthDayLayout[];
}

/**
 * Lays out one row of the month grid on `lineCount` lines. Tracked records are left out, because they repeat
 * the plan; the day list shows them.
 */
export function layoutMonthWeek(
  events: readonly VisibleEvent[],
  range: DateRange,
  lineCount: number,
): MonthWeekLayout {
  const entries = events
    .filter((event) => event.role !== 'tracked')
    .sort(compareEvents)
    .map((event) => {
      const dates = getEventDateRange(event);
      return { event, dates, isBar: event.isAllDay || dates.firstDate !== dates.lastDate };
    });
  const barEvents = entries.filter(({ isBar }) => isBar).map(({ event }) => event);
  const bars = layoutEventBars(barEvents, range).filter(({ rowIndex }) => rowIndex < lineCount);
  const rowIndexes = Array.from({ length: lineCount }, (_, rowIndex) => rowIndex);

  const days = listDates(range).map((date, dayIndex) => {
    const dayEntries = entries.filter(({ dates }) => isDateInRange(date, dates));
    const dayBars = bars.filter((bar) => bar.firstDayIndex <= dayIndex && dayIndex <= bar.lastDayIndex);
    const titleEntries = dayEntries.filter(({ isBar }) => !isBar);
    const titles = rowIndexes
      .filter((rowIndex) => dayBars.every((bar) => bar.rowIndex !== rowIndex))
      .flatMap((rowIndex, titleIndex) => {
        const entry = titleEntries[titleIndex];
        return entry ? [{ event: entry.event, rowIndex }] : [];
      });
    const hiddenCount = dayEntries.length - dayBars.length - titles.length;
    return { date, events: dayEntries.map(({ event }) => event), titles, hiddenCount };
  });
  return { bars, days };
}
