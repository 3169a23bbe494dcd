import {
  addDays,
  getMonthRange,
  getWeekRange,
  getYearRange,
  type DateRange,
  type FirstWeekday,
  type LocalDate,
} from '../localDate';

export const INSIGHT_SCOPES = ['week', 'month', 'year'] as const;
export type InsightScope = (typeof INSIGHT_SCOPES)[number];

export interface InsightPeriod {
  scope: InsightScope;
  range: DateRange;
  previousRange: DateRange;
}

function getScopeRange(scope: InsightScope, date: LocalDate, firstWeekday: FirstWeekday): DateRange {
  if (scope === 'week') return getWeekRange(date, firstWeekday);
  return scope === 'month' ? getMonthRange(date) : getYearRange(date);
}

/** Returns the period that contains `date`. */
export function getInsightPeriod(
  scope: InsightScope,
  date: LocalDate,
  firstWeekday: FirstWeekday,
): InsightPeriod {
  const range = getScopeRange(scope, date, firstWeekday);
  return { scope, range, previousRange: getScopeRange(scope, addDays(range.firstDate, -1), firstWeekday) };
}
