import { formatShortMonth, getShortWeekdayName, getWeekdayName, type DateFormatter } from '../dateFormat';
import {
  getDateParts,
  getDayOffset,
  getWeekday,
  listWeekdays,
  type FirstWeekday,
  type LocalDate,
} from '../localDate';
import type { Recurrence } from '../todoRecurrence';
import { findNextDueDate, findPeriodOnDate, getCurrentRecurrence } from './recurrencePeriods';
import type { Priority, Todo } from './todo';
import { getTodoStatus, isHabitOnDate } from './todoStatus';

export const PRIORITY_LABELS: Record<Priority, string> = { 0: 'None', 1: 'Low', 2: 'Medium', 3: 'High' };

const NEARBY_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const ORDINAL_SUFFIXES: Record<number, string> = {
  1: 'st',
  2: 'nd',
  3: 'rd',
  21: 'st',
  22: 'nd',
  23: 'rd',
  31: 'st',
};

export interface LabelContext {
  today: LocalDate;
  firstWeekday: FirstWeekday;
  formatters: DateFormatter;
}

/** `Yesterday`, `Today`, `Tomorrow`, or undefined for any other date. */
export function getNearbyDayName(date: LocalDate, today: LocalDate): string | undefined {
  return NEARBY_DAY_NAMES[getDayOffset(today, date)];
}

/** `tomorrow`, `Fri, Jan 15`, or in another year `Jan 15, 2028` */
function formatRelativeDate(date: LocalDate, { today, formatters }: LabelContext): string {
  const isThisYear = getDateParts(date).year === getDateParts(today).year;
  return (
    getNearbyDayName(date, today)?.toLowerCase() ??
    (isThisYear ? formatters.formatWeekdayDate(date) : formatters.formatDate(date))
  );
}

export function formatRecurrence(
  { type, weekdays, startDate }: Recurrence,
  firstWeekday: FirstWeekday,
): string {
  const { day } = getDateParts(startDate);
  const ordinalDay = `${day}${ORDINAL_SUFFIXES[day] ?? 'th'}`;
  switch (type) {
    case 'daily':
      return 'Every day';
    case 'weekdays':
      return 'Weekdays';
    case 'weekends':
      return 'Weekends';
    case 'weekly':
      return `Weekly on ${getWeekdayName(getWeekday(startDate))}`;
    case 'chosenWeekdays':
      return listWeekdays(firstWeekday)
        .filter((weekday) => weekdays.includes(weekday))
        .map(getShortWeekdayName)
        .join(', ');
    case 'monthly':
      return `Monthly on the ${ordinalDay}`;
    case 'monthEnd':
      return 'Last day of the month';
    case 'yearly':
      return `Yearly on ${formatShortMonth(startDate)} ${ordinalDay}`;
  }
}

export function isOverdue(todo: Todo, today: LocalDate): boolean {
  return todo.dueDate !== null && todo.dueDate < today && getTodoStatus(todo, today) === 'unchecked';
}

/** Describes when `todo` is due, as seen on `date`. A one-time todo without a due date gives null. */
export function formatSchedule(todo: Todo, date: LocalDate, context: LabelContext): string | null {
  if (!isHabitOnDate(todo, date)) {
    return todo.dueDate === null ? null : `Due ${formatRelativeDate(todo.dueDate, context)}`;
  }
  const status = getTodoStatus(todo, date);
  const period = findPeriodOnDate(todo, date);
  const currentPeriod = getCurrentRecurrence(todo);
  const recurrence = (date < context.today ? period : currentPeriod) ?? period ?? currentPeriod;
  if (status === 'stopped' || recurrence === null) return 'No longer repeats';

  const label = formatRecurrence(recurrence, context.firstWeekday);
  if (status === 'skipped') return `Skipped · ${label}`;
  const nextDate = status === 'notDue' ? findNextDueDate(todo, date) : null;
  return nextDate === null ? label : `${label} · next ${formatRelativeDate(nextDate, context)}`;
}
