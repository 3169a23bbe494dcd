import { addDays, getDayOffset, type LocalDate } from './localDate';
import { MAX_MONTH_WEEKS } from './settings';
import { DAYS_PER_WEEK } from './time';

interface MonthResize {
  /** The first date of the grid before the resize. */
  firstDate: LocalDate;
  selectedDate: LocalDate;
  weekCount: number;
}

/** Returns the row of `date` in a grid that starts on `firstDate`. */
export function getWeekIndex(firstDate: LocalDate, date: LocalDate): number {
  return Math.floor(getDayOffset(firstDate, date) / DAYS_PER_WEEK);
}

/**
 * Returns the anchor date of the grid at `weekCount` weeks. The grid keeps its first week for as long as the
 * selected date stays in view; at the maximum it is the selected date's month.
 */
export function getResizedAnchorDate({ firstDate, selectedDate, weekCount }: MonthResize): LocalDate {
  if (weekCount === MAX_MONTH_WEEKS) return selectedDate;
  const selectedWeekIndex = getWeekIndex(firstDate, selectedDate);
  const firstWeekIndex = Math.min(selectedWeekIndex, Math.max(0, selectedWeekIndex + 1 - weekCount));
  return addDays(firstDate, firstWeekIndex * DAYS_PER_WEEK);
}
