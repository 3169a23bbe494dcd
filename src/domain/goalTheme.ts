import { formatMonth, formatMonthAndYear, type DateFormatter } from './dateFormat';
import {
  addDays,
  addMonths,
  getDateParts,
  getWeekRange,
  type FirstWeekday,
  type LocalDate,
} from './localDate';
import { getPeriodKey, type PeriodScope } from './periodKey';
import type { CalendarView } from './settings';
import { countCodePoints, formatCount } from './text';
import { DAYS_PER_WEEK, MONTHS_PER_YEAR } from './time';

/** In code points. */
export const MAX_GOAL_THEME_LENGTH = 300;

export interface GoalTheme {
  scope: PeriodScope;
  periodKey: string;
  text: string;
}

/** Non-empty texts by period key. The keys of different scopes never collide. */
export type GoalThemeTexts = ReadonlyMap<string, string>;

export type DatedScope = Exclude<PeriodScope, 'life'>;

interface ViewSelection {
  view: CalendarView;
  date: LocalDate;
  firstWeekday: FirstWeekday;
}

interface PeriodLabelOptions {
  today: LocalDate;
  firstWeekday: FirstWeekday;
  dateFormatter: DateFormatter;
}

export const SCOPE_LABELS: Record<PeriodScope, string> = {
  life: 'Life',
  year: 'Year',
  month: 'Month',
  week: 'Week',
  day: 'Day',
};

function listFallbackScopes(view: CalendarView): PeriodScope[] {
  if (view === 'day') return ['day', 'week', 'year', 'life'];
  return [view === 'month' ? 'month' : 'week', 'year', 'life'];
}

/** Returns the theme that `view` shows above `date`, or null when its own and all fallbacks are empty. */
export function findViewTheme(
  texts: GoalThemeTexts,
  { view, date, firstWeekday }: ViewSelection,
): GoalTheme | null {
  for (const scope of listFallbackScopes(view)) {
    const periodKey = getPeriodKey(scope, date, firstWeekday);
    const text = texts.get(periodKey);
    if (text) return { scope, periodKey, text };
  }
  return null;
}

/** Returns a date in the period that is `periodCount` periods after the one of `date`. */
export function addPeriods(scope: DatedScope, date: LocalDate, periodCount: number): LocalDate {
  switch (scope) {
    case 'year':
      return addMonths(date, periodCount * MONTHS_PER_YEAR);
    case 'month':
      return addMonths(date, periodCount);
    case 'week':
      return addDays(date, periodCount * DAYS_PER_WEEK);
    case 'day':
      return addDays(date, periodCount);
  }
}

/** `2027`, `January`, `Jan 11 – 17` or `Thu, Jan 14`. A period outside the year of `today` names its year. */
export function formatPeriod(
  scope: DatedScope,
  date: LocalDate,
  { today, firstWeekday, dateFormatter }: PeriodLabelOptions,
): string {
  const { year } = getDateParts(date);
  const currentYear = getDateParts(today).year;
  switch (scope) {
    case 'year':
      return String(year);
    case 'month':
      return year === currentYear ? formatMonth(date) : formatMonthAndYear(date);
    case 'week': {
      const week = getWeekRange(date, firstWeekday);
      const lastYear = getDateParts(week.lastDate).year;
      const label = dateFormatter.formatDateRange(week);
      return lastYear === currentYear ? label : `${label}, ${lastYear}`;
    }
    case 'day':
      return year === currentYear ? dateFormatter.formatWeekdayDate(date) : dateFormatter.formatDate(date);
  }
}

/** Returns the message for a `text` over the limit, or null. */
export function getLengthError(text: string): string | null {
  const excessCount = countCodePoints(text) - MAX_GOAL_THEME_LENGTH;
  return excessCount > 0
    ? `A theme can have ${MAX_GOAL_THEME_LENGTH} characters. Remove ${formatCount(excessCount, 'character')} to save it.`
    : null;
}
