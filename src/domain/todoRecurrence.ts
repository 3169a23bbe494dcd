import { getDateParts, getMonthRange, getWeekday, type LocalDate } from './localDate';

export const RECURRENCE_TYPES = [
  'daily',
  'weekdays',
  'weekends',
  'weekly',
  'chosenWeekdays',
  'monthly',
  'monthEnd',
  'yearly',
] as const;
export type RecurrenceType = (typeof RECURRENCE_TYPES)[number];

export interface Recurrence {
  type: RecurrenceType;
  /** Sunday is 0. Only `chosenWeekdays` reads it. */
  weekdays: readonly number[];
  /** The first date that can be due. It also fixes the day of a weekly, monthly or yearly recurrence. */
  startDate: LocalDate;
}

const WEEKEND_WEEKDAYS = [0, 6];

/** A day that the month of `date` lacks falls on that month's last day. */
function hasSameDayOfMonth(startDate: LocalDate, date: LocalDate): boolean {
  const lastDay = getDateParts(getMonthRange(date).lastDate).day;
  return getDateParts(date).day === Math.min(getDateParts(startDate).day, lastDay);
}

export function isDueOnDate({ type, weekdays, startDate }: Recurrence, date: LocalDate): boolean {
  if (date < startDate) return false;
  switch (type) {
    case 'daily':
      return true;
    case 'weekdays':
      return !WEEKEND_WEEKDAYS.includes(getWeekday(date));
    case 'weekends':
      return WEEKEND_WEEKDAYS.includes(getWeekday(date));
    case 'weekly':
      return getWeekday(date) === getWeekday(startDate);
    case 'chosenWeekdays':
      return weekdays.includes(getWeekday(date));
    case 'monthly':
      return hasSameDayOfMonth(startDate, date);
    case 'monthEnd':
      return date === getMonthRange(date).lastDate;
    case 'yearly':
      return getDateParts(date).month === getDateParts(startDate).month && hasSameDayOfMonth(startDate, date);
  }
}
