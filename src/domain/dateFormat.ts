import { format } from 'date-fns';

import { getWeekday, toInstantMs, type DateRange, type LocalDate } from './localDate';
import type { DateFormat } from './settings';

export interface DateFormatter {
  /** `Jan 13, 2027` */
  formatDate: (date: LocalDate) => string;
  /** `Jan 13` */
  formatShortDate: (date: LocalDate) => string;
  /** `Wed, Jan 13` */
  formatWeekdayDate: (date: LocalDate) => string;
  /** `Wednesday, Jan 13` */
  formatLongWeekdayDate: (date: LocalDate) => string;
  /** `Wednesday, Jan 13, 2027` */
  formatFullDate: (date: LocalDate) => string;
  /** `Jan 11 – 17`, `Jan 28 – Feb 3` */
  formatDateRange: (range: DateRange) => string;
}

const PATTERNS: Record<DateFormat, { full: string; short: string }> = {
  1: { full: 'MMM d, yyyy', short: 'MMM d' },
  2: { full: 'd MMM yyyy', short: 'd MMM' },
  3: { full: 'MM/dd/yyyy', short: 'MM/dd' },
  4: { full: 'dd/MM/yyyy', short: 'dd/MM' },
  5: { full: 'dd.MM.yyyy', short: 'dd.MM.' },
  6: { full: 'yyyy-MM-dd', short: 'MM-dd' },
  7: { full: 'yyyy/MM/dd', short: 'MM/dd' },
  8: { full: 'yyyy年M月d日', short: 'M月d日' },
};

const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

function formatPattern(date: LocalDate, pattern: string): string {
  return format(toInstantMs(date), pattern);
}

/** `weekday` 0 is Sunday. */
export function getWeekdayName(weekday: number): string {
  return WEEKDAY_NAMES[weekday] ?? '';
}

export function getWeekdayInitial(weekday: number): string {
  return getWeekdayName(weekday).charAt(0);
}

export function getShortWeekdayName(weekday: number): string {
  return getWeekdayName(weekday).slice(0, 3);
}

/** `January` */
export function formatMonth(date: LocalDate): string {
  return formatPattern(date, 'MMMM');
}

/** `Jan` */
export function formatShortMonth(date: LocalDate): string {
  return formatPattern(date, 'MMM');
}

/** `January 2027` */
export function formatMonthAndYear(date: LocalDate): string {
  return formatPattern(date, 'MMMM yyyy');
}

export function createDateFormatter(dateFormat: DateFormat): DateFormatter {
  const formatDate = (date: LocalDate): string => formatPattern(date, PATTERNS[dateFormat].full);
  const formatShortDate = (date: LocalDate): string => formatPattern(date, PATTERNS[dateFormat].short);

  function formatDateRange({ firstDate, lastDate }: DateRange): string {
    const isOneMonth = firstDate.slice(0, 7) === lastDate.slice(0, 7);
    if (firstDate === lastDate) return formatShortDate(firstDate);
    if (isOneMonth && dateFormat === 1)
      return `${formatShortDate(firstDate)} – ${formatPattern(lastDate, 'd')}`;
    if (isOneMonth && dateFormat === 2)
      return `${formatPattern(firstDate, 'd')} – ${formatShortDate(lastDate)}`;
    return `${formatShortDate(firstDate)} – ${formatShortDate(lastDate)}`;
  }

  return {
    formatDate,
    formatShortDate,
    formatDateRange,
    formatWeekdayDate: (date) => `${getShortWeekdayName(getWeekday(date))}, ${formatShortDate(date)}`,
    formatLongWeekdayDate: (date) => `${getWeekdayName(getWeekday(date))}, ${formatShortDate(date)}`,
    formatFullDate: (date) => `${getWeekdayName(getWeekday(date))}, ${formatDate(date)}`,
  };
}
