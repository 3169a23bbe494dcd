import { layoutEventBars, type EventBar } from '../allDayLayout';
import { buildDateLink } from '../appLink';
import { filterEventsByRange, getEventDateRange } from '../calendarEvent';
import { getShortWeekdayName } from '../dateFormat';
import type { Formatters } from '../formatters';
import {
  getDateParts,
  getWeekRange,
  isDateInRange,
  listDates,
  listWeekdays,
  type DateRange,
  type FirstWeekday,
} from '../localDate';
import { formatCount } from '../text';
import { DAYS_PER_WEEK } from '../time';
import { compareEvents, type VisibleEvent } from '../visibleEvent';
import type { WidgetGrid, WidgetSegment, WidgetWeek } from './widgetSnapshot';
import { toWidgetText } from './widgetText';

export interface GridOptions {
  events: readonly VisibleEvent[];
  firstWeekday: FirstWeekday;
  formatters: Formatters;
}

/** Six weeks of two lines fill the smallest large widget. */
const LINES_PER_WEEK = 2;
/** More than a day's width can show, so that the platform decides where a title ends. */
const MAX_TITLE_LENGTH_PER_DAY = 14;

/** Widens `range` to whole weeks. */
export function getGridRange(range: DateRange, firstWeekday: FirstWeekday): DateRange {
  return {
    firstDate: getWeekRange(range.firstDate, firstWeekday).firstDate,
    lastDate: getWeekRange(range.lastDate, firstWeekday).lastDate,
  };
}

function toSegment({ event, firstDayIndex, lastDayIndex }: EventBar<VisibleEvent>): WidgetSegment {
  const { firstDate, lastDate } = getEventDateRange(event);
  const dayCount = lastDayIndex - firstDayIndex + 1;
  return {
    kind: event.isAllDay || firstDate !== lastDate ? 'bar' : 'stripe',
    dayCount,
    title: toWidgetText(event.displayTitle, dayCount * MAX_TITLE_LENGTH_PER_DAY),
    color: event.color,
  };
}

/** `bars` are those of one row, from left to right. */
function buildLine(bars: readonly EventBar<VisibleEvent>[]): WidgetSegment[] {
  const segments: WidgetSegment[] = [];
  let dayIndex = 0;
  for (const bar of bars) {
    if (bar.firstDayIndex > dayIndex) segments.push({ kind: 'gap', dayCount: bar.firstDayIndex - dayIndex });
    segments.push(toSegment(bar));
    dayIndex = bar.lastDayIndex + 1;
  }
  if (dayIndex < DAYS_PER_WEEK) segments.push({ kind: 'gap', dayCount: DAYS_PER_WEEK - dayIndex });
  return segments;
}

function buildWeek(weekRange: DateRange, period: DateRange, { events, formatters }: GridOptions): WidgetWeek {
  const bars = layoutEventBars(filterEventsByRange(events, weekRange).sort(compareEvents), weekRange);
  const days = listDates(weekRange).map((date, dayIndex) => {
    const dayBars = bars.filter((bar) => bar.firstDayIndex <= dayIndex && dayIndex <= bar.lastDayIndex);
    const overflowCount = dayBars.filter((bar) => bar.rowIndex >= LINES_PER_WEEK).length;
    return {
      date,
      url: buildDateLink(date),
      label: String(getDateParts(date).day),
      overflowLabel: overflowCount > 0 ? `+${overflowCount}` : '',
      accessibilityLabel: `${formatters.formatLongWeekdayDate(date)}, ${formatCount(dayBars.length, 'event')}`,
      isMuted: !isDateInRange(date, period),
    };
  });
  const lines = Array.from({ length: LINES_PER_WEEK }, (_, lineIndex) =>
    buildLine(bars.filter((bar) => bar.rowIndex === lineIndex)),
  );
  return { days, lines };
}

/** Builds the weeks that touch `period`, with the days outside it muted. */
export function buildWidgetGrid(period: DateRange, options: GridOptions): WidgetGrid {
  const { firstWeekday } = options;
  const weekStarts = listDates(getGridRange(period, firstWeekday)).filter(
    (_, index) => index % DAYS_PER_WEEK === 0,
  );
  return {
    kind: 'grid',
    weekdayLabels: listWeekdays(firstWeekday).map(getShortWeekdayName),
    weeks: weekStarts.map((date) => buildWeek(getWeekRange(date, firstWeekday), period, options)),
  };
}
