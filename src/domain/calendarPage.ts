import {
  addDays,
  addMonths,
  createDateRange,
  getMonthRange,
  getWeekRange,
  type DateRange,
  type FirstWeekday,
  type LocalDate,
} from './localDate';
import { MAX_MONTH_WEEKS, type CalendarView } from './settings';
import { DAYS_PER_WEEK } from './time';

export interface PageOptions {
  view: CalendarView;
  firstWeekday: FirstWeekday;
  monthWeeks: number;
}

export interface CalendarPage {
  /** The dates that the page draws. */
  visibleRange: DateRange;
  /** The dates that the page total covers, which for a whole month excludes the neighboring months' days. */
  totalRange: DateRange;
}

const DAY_COUNTS = { day: 1, twoDays: 2, threeDays: 3, fiveDays: 5, week: DAYS_PER_WEEK };

function isWholeMonth({ view, monthWeeks }: PageOptions): boolean {
  return view === 'month' && monthWeeks === MAX_MONTH_WEEKS;
}

export function getPageDayCount({ view, monthWeeks }: PageOptions): number {
  return view === 'month' ? monthWeeks * DAYS_PER_WEEK : DAY_COUNTS[view];
}

/** Returns the page that starts at `anchorDate`, or at its week or month where the view aligns to one. */
export function getCalendarPage(anchorDate: LocalDate, options: PageOptions): CalendarPage {
  const monthRange = isWholeMonth(options) ? getMonthRange(anchorDate) : null;
  const startDate = monthRange?.firstDate ?? anchorDate;
  const isWeekAligned = options.view === 'week' || options.view === 'month';
  const firstDate = isWeekAligned ? getWeekRange(startDate, options.firstWeekday).firstDate : startDate;
  const visibleRange = createDateRange(firstDate, getPageDayCount(options));
  return { visibleRange, totalRange: monthRange ?? visibleRange };
}

export function addPages(date: LocalDate, pageCount: number, options: PageOptions): LocalDate {
  return isWholeMonth(options)
    ? addMonths(date, pageCount)
    : addDays(date, pageCount * getPageDayCount(options));
}
