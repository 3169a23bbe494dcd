import { buildDateLink } from '../appLink';
import { filterEventsByRange } from '../calendarEvent';
import { getShortWeekdayName } from '../dateFormat';
import type { Formatters } from '../formatters';
import {
  createDateRange,
  getDateParts,
  getWeekRange,
  isDateInRange,
  listDates,
  listWeekdays,
  type DateRange,
  type FirstWeekday,
  type LocalDate,
} from '../localDate';
import { layoutMonthWeek, type MonthWeekLayout } from '../monthWeekLayout';
import { formatCount } from '../text';
import { DAYS_PER_WEEK } from '../time';
import type { VisibleEvent } from '../visibleEvent';
import type { WidgetEventSegment, WidgetGrid, WidgetSegment, WidgetWeek } from './widgetSnapshot';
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

export function getTwoWeekRange(date: LocalDate, firstWeekday: FirstWeekday): DateRange {
  return createDateRange(getWeekRange(date, firstWeekday).firstDate, 2 * DAYS_PER_WEEK);
}

/** Widens `range` to whole weeks. */
export function getGridRange(range: DateRange, firstWeekday: FirstWeekday): DateRange {
  return {
    firstDate: getWeekRange(range.firstDate, firstWeekday).firstDate,
    lastDate: getWeekRange(range.lastDate, firstWeekday).lastDate,
  };
}

function createSegment(
  kind: WidgetEventSegment['kind'],
  event: VisibleEvent,
  dayCount: number,
): WidgetSegment {
  const title = toWidgetText(event.displayTitle, dayCount * MAX_TITLE_LENGTH_PER_DAY);
  return { kind, dayCount, title, color: event.color };
}

function findSegment({ bars, days }: MonthWeekLayout, rowIndex: number, dayIndex: number): WidgetSegment {
  const bar = bars.find((item) => item.rowIndex === rowIndex && item.firstDayIndex === dayIndex);
  if (bar) return createSegment('bar', bar.event, bar.lastDayIndex - dayIndex + 1);
  const title = days[dayIndex]?.titles.find((item) => item.rowIndex === rowIndex);
  return title ? createSegment('stripe', title.event, 1) : { kind: 'gap', dayCount: 1 };
}

function buildLine(layout: MonthWeekLayout, rowIndex: number): WidgetSegment[] {
  const segments: WidgetSegment[] = [];
  let dayIndex = 0;
  while (dayIndex < DAYS_PER_WEEK) {
    const segment = findSegment(layout, rowIndex, dayIndex);
    segments.push(segment);
    dayIndex += segment.dayCount;
  }
  return segments;
}

function buildWeek(weekRange: DateRange, period: DateRange, options: GridOptions): WidgetWeek {
  const layout = layoutMonthWeek(filterEventsByRange(options.events, weekRange), weekRange, LINES_PER_WEEK);
  return {
    days: layout.days.map(({ date, events, hiddenCount }) => ({
      date,
      url: buildDateLink(date),
      label: String(getDateParts(date).day),
      overflowLabel: hiddenCount > 0 ? `+${hiddenCount}` : '',
      accessibilityLabel: `${options.formatters.formatLongWeekdayDate(date)}, ${formatCount(events.length, 'event')}`,
      isMuted: !isDateInRange(date, period),
    })),
    lines: Array.from({ length: LINES_PER_WEEK }, (_, rowIndex) => buildLine(layout, rowIndex)),
  };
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
