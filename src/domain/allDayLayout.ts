import { getEventDateRange, type EventTiming } from './calendarEvent';
import { getDayOffset, type DateRange } from './localDate';

export interface EventBar<Event> {
  event: Event;
  /** Day indexes within the range, both included. */
  firstDayIndex: number;
  lastDayIndex: number;
  rowIndex: number;
}

/** Lays out `events` as bars across the days of `range`, each in the first row that has room for it. */
export function layoutEventBars<Event extends EventTiming>(
  events: readonly Event[],
  range: DateRange,
): EventBar<Event>[] {
  const maxDayIndex = getDayOffset(range.firstDate, range.lastDate);
  const bars = events
    .map((event) => {
      const { firstDate, lastDate } = getEventDateRange(event);
      return {
        event,
        firstDayIndex: Math.max(0, getDayOffset(range.firstDate, firstDate)),
        lastDayIndex: Math.min(maxDayIndex, getDayOffset(range.firstDate, lastDate)),
        rowIndex: 0,
      };
    })
    .filter((bar) => bar.firstDayIndex <= bar.lastDayIndex)
    .sort(
      (left, right) => left.firstDayIndex - right.firstDayIndex || right.lastDayIndex - left.lastDayIndex,
    );

  const lastDayIndexByRow: number[] = [];
  for (const bar of bars) {
    const freeRowIndex = lastDayIndexByRow.findIndex((lastDayIndex) => lastDayIndex < bar.firstDayIndex);
    bar.rowIndex = freeRowIndex === -1 ? lastDayIndexByRow.length : freeRowIndex;
    lastDayIndexByRow[bar.rowIndex] = bar.lastDayIndex;
  }
  return bars;
}
