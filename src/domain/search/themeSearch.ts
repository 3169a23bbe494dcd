import type { GoalThemeTexts } from '../goalTheme';
import { addDays, getWeekRange, toEpochDay, type LocalDate } from '../localDate';
import type { PeriodScope } from '../periodKey';
import { DAYS_PER_WEEK } from '../time';
import { foldText, matchesAllTerms } from './textMatch';

interface ThemePeriod {
  scope: PeriodScope;
  /** A date in the period, whichever weekday starts the week. */
  date: LocalDate;
}

export interface ThemeResult extends ThemePeriod {
  type: 'theme';
  periodKey: string;
  text: string;
}

const WEEK_KEY_PATTERN = /^(\d{4})-W(\d{2})$/;

/** The inverse of `getPeriodKey`. The life theme contains every date, and takes `today`. */
export function parsePeriodKey(periodKey: string, today: LocalDate): ThemePeriod {
  if (periodKey === 'life') return { scope: 'life', date: today };

  const [, weekYear, weekNumber] = WEEK_KEY_PATTERN.exec(periodKey) ?? [];
  if (weekYear) {
    // January 4 is always in ISO week 1.
    const firstMonday = getWeekRange(`${weekYear}-01-04`, 'mon').firstDate;
    return { scope: 'week', date: addDays(firstMonday, (Number(weekNumber) - 1) * DAYS_PER_WEEK) };
  }

  const [, month, day] = periodKey.split('-');
  if (day) return { scope: 'day', date: periodKey };
  return month ? { scope: 'month', date: `${periodKey}-01` } : { scope: 'year', date: `${periodKey}-01-01` };
}

/** Lists the latest period first. */
export function searchThemes(
  texts: GoalThemeTexts,
  terms: readonly string[],
  today: LocalDate,
): ThemeResult[] {
  return [...texts]
    .filter(([, text]) => matchesAllTerms(foldText(text), terms))
    .map(([periodKey, text]): ThemeResult => ({
      type: 'theme',
      periodKey,
      text,
      ...parsePeriodKey(periodKey, today),
    }))
    .sort((left, right) => toEpochDay(right.date) - toEpochDay(left.date));
}
