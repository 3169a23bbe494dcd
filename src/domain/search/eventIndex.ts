import { getEventDateRange } from '../calendarEvent';
import type { HourlyRate } from '../cost';
import { addPeriods } from '../goalTheme';
import { toInstantMs, type DateRange, type LocalDate } from '../localDate';
import { MINUTES_PER_DAY } from '../time';
import { calculateTotals, type RoleTotals } from '../totals';
import type { VisibleEvent } from '../visibleEvent';
import { createSearchText, type SearchText } from './searchText';

/** An occurrence with everything that is too slow to derive on each keystroke. */
export interface EventEntry extends SearchText, RoleTotals {
  event: VisibleEvent;
  startMs: number;
  endMs: number;
}

interface IndexOptions {
  searchRange: DateRange;
  monthRange: DateRange;
  rate: HourlyRate | null;
}

export function getSearchRange(today: LocalDate, yearCount: number): DateRange {
  return { firstDate: addPeriods('year', today, -yearCount), lastDate: addPeriods('year', today, yearCount) };
}

/** The occurrences of a series share their text, which is therefore parsed once. */
function createTextCache(): (event: VisibleEvent) => SearchText {
  const texts = new Map<string, SearchText>();
  return (event) => {
    const key = JSON.stringify([event.title, event.location, event.notes]);
    const text = texts.get(key) ?? createSearchText(event);
    texts.set(key, text);
    return text;
  };
}

/**
 * Indexes the `events` of `monthRange` in order of start. An event that began in an earlier month of
 * `searchRange` is left to that month, so that it is indexed once.
 */
export function indexMonthEvents(events: readonly VisibleEvent[], options: IndexOptions): EventEntry[] {
  const { searchRange, monthRange, rate } = options;
  const isFirstMonth = monthRange.firstDate === searchRange.firstDate;
  const getText = createTextCache();
  return events
    .flatMap((event) => {
      const dates = getEventDateRange(event);
      if (dates.firstDate < monthRange.firstDate && !isFirstMonth) return [];
      const { details, foldedText } = getText(event);
      const { planned, tracked } = calculateTotals([event], dates, rate);
      const startMs = event.isAllDay ? toInstantMs(event.firstDate) : event.startMs;
      const endMs = event.isAllDay ? toInstantMs(event.lastDate, MINUTES_PER_DAY) : event.endMs;
      return { event, startMs, endMs, details, foldedText, planned, tracked };
    })
    .sort((left, right) => left.startMs - right.startMs);
}
