import { addDays, addMonths, type FirstWeekday, type LocalDate } from './localDate';
import { getPeriodKey, type PeriodScope } from './periodKey';
import type { CalendarView } from './settings';
import { DAYS_PER_WEEK } from './time';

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

export const SCOPE_LABELS: Record<PeriodScope, string> = {
  life: 'Life',
  year: 'Year',
  month: 'Month',
  week: 'Week',
  day: 'Day',
};

const MONTHS_PER_YEAR = 12;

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
