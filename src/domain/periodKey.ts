import { getISOWeek, getISOWeekYear } from 'date-fns';

import {
  addDays,
  getWeekday,
  getWeekRange,
  toInstantMs,
  type FirstWeekday,
  type LocalDate,
} from './localDate';
import { DAYS_PER_WEEK } from './time';

export const PERIOD_SCOPES = ['life', 'year', 'month', 'week', 'day'] as const;
export type PeriodScope = (typeof PERIOD_SCOPES)[number];

const MONDAY_INDEX = 1;

/** A displayed week takes the ISO week of the Monday that it contains. */
function getMondayMs(date: LocalDate, firstWeekday: FirstWeekday): number {
  const { firstDate } = getWeekRange(date, firstWeekday);
  const mondayOffset = (MONDAY_INDEX - getWeekday(firstDate) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return toInstantMs(addDays(firstDate, mondayOffset));
}

export function getWeekNumber(date: LocalDate, firstWeekday: FirstWeekday): number {
  return getISOWeek(getMondayMs(date, firstWeekday));
}

/** Returns `life`, `2027`, `2027-01`, `2027-W02` or `2027-01-13`. */
export function getPeriodKey(scope: PeriodScope, date: LocalDate, firstWeekday: FirstWeekday): string {
  switch (scope) {
    case 'life':
      return 'life';
    case 'year':
      return date.slice(0, 4);
    case 'month':
      return date.slice(0, 7);
    case 'week': {
      const mondayMs = getMondayMs(date, firstWeekday);
      return `${getISOWeekYear(mondayMs)}-W${String(getISOWeek(mondayMs)).padStart(2, '0')}`;
    }
    case 'day':
      return date;
  }
}
