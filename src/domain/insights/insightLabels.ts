import { formatMonthAndYear, formatShortMonth, getShortWeekdayName, type DateFormatter } from '../dateFormat';
import { getDateParts, getWeekday, isDateInRange, type LocalDate } from '../localDate';
import { DAYS_PER_WEEK } from '../time';
import type { Total } from '../totals';
import type { InsightScope } from './period';
import type { PeriodInsights } from './periodInsights';

/** `$160.00 less than last week`, `2 h more than the month before` or `Same as last year` */
export function formatComparison(
  { period, planned, previousPlanned }: Pick<PeriodInsights, 'period' | 'planned' | 'previousPlanned'>,
  today: LocalDate,
  formatFigure: (total: Total) => string,
): string {
  const previousName = isDateInRange(today, period.range)
    ? `last ${period.scope}`
    : `the ${period.scope} before`;
  if (previousPlanned.minutes === 0) return `Nothing was planned ${previousName}`;

  const costChange = planned.cost - previousPlanned.cost;
  const minuteChange = planned.minutes - previousPlanned.minutes;
  const change = costChange || minuteChange;
  if (change === 0) return `Same as ${previousName}`;
  const amount = formatFigure({ cost: Math.abs(costChange), minutes: Math.abs(minuteChange) });
  return `${amount} ${change > 0 ? 'more' : 'less'} than ${previousName}`;
}

/** The label under the bar that starts on `date`. In a month only every seventh bar has one. */
export function formatAxisLabel(scope: InsightScope, date: LocalDate): string {
  if (scope === 'week') return getShortWeekdayName(getWeekday(date));
  if (scope === 'year') return formatShortMonth(date).charAt(0);
  const { day } = getDateParts(date);
  return day % DAYS_PER_WEEK === 1 ? String(day) : '';
}

/** `Wednesday, Jan 13`, or in a year `January 2027` */
export function formatBarName(scope: InsightScope, date: LocalDate, formatter: DateFormatter): string {
  return scope === 'year' ? formatMonthAndYear(date) : formatter.formatLongWeekdayDate(date);
}
