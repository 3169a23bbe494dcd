import { addDays, getDateParts, type LocalDate } from '../localDate';
import { isDueOnDate, type Recurrence } from '../todoRecurrence';
import { includesDate } from './sortedDates';
import type { RecurrencePeriod, Todo, TodoRecord } from './todo';

type RecurringTodo = Pick<TodoRecord, 'recurrencePeriods'>;
type TodoHistory = Pick<Todo, 'recurrencePeriods' | 'checkedDates' | 'skippedDates'>;

const MAX_DAYS_BETWEEN_DUE_DATES = 366;

/** Returns the recurrence that has no end, or null for a one-time todo or a stopped habit. */
export function getCurrentRecurrence({ recurrencePeriods }: RecurringTodo): RecurrencePeriod | null {
  const lastPeriod = recurrencePeriods.at(-1);
  return lastPeriod?.lastDate === null ? lastPeriod : null;
}

export function findPeriodOnDate(todo: RecurringTodo, date: LocalDate): RecurrencePeriod | undefined {
  return todo.recurrencePeriods.find(
    ({ firstDate, lastDate }) => date >= firstDate && (lastDate === null || date <= lastDate),
  );
}

/** Applies the recurrence that is in force on `date`. */
export function isHabitDueOnDate(todo: RecurringTodo, date: LocalDate): boolean {
  const period = findPeriodOnDate(todo, date);
  return period !== undefined && isDueOnDate(period, date);
}

/** Returns the first due date of a habit from `fromDate` on, or null when there is none. */
export function findNextDueDate(todo: RecurringTodo, fromDate: LocalDate): LocalDate | null {
  for (const period of todo.recurrencePeriods) {
    const firstDate = period.firstDate > fromDate ? period.firstDate : fromDate;
    for (let dayOffset = 0; dayOffset <= MAX_DAYS_BETWEEN_DUE_DATES; dayOffset += 1) {
      const date = addDays(firstDate, dayOffset);
      if (period.lastDate !== null && date > period.lastDate) break;
      if (isDueOnDate(period, date)) return date;
    }
  }
  return null;
}

/** Returns a recurrence with the same due dates as `recurrence` from `today` on and, where possible, none before. */
export function continueRecurrence(recurrence: Recurrence, today: LocalDate): Recurrence {
  const { type, weekdays, startDate } = recurrence;
  const nextDate = findNextDueDate({ recurrencePeriods: [createPeriod(recurrence)] }, today) ?? startDate;
  // A start on the last day of a short month would move every later due date to that day.
  const isClamped =
    (type === 'monthly' || type === 'yearly') && getDateParts(nextDate).day !== getDateParts(startDate).day;
  return { type, weekdays, startDate: isClamped ? startDate : nextDate };
}

export function createPeriod({ type, weekdays, startDate }: Recurrence): RecurrencePeriod {
  return { type, weekdays, startDate, firstDate: startDate, lastDate: null };
}

function endPeriods(periods: readonly RecurrencePeriod[], lastDate: LocalDate): RecurrencePeriod[] {
  return periods
    .filter((period) => period.firstDate <= lastDate)
    .map((period) =>
      period.lastDate !== null && period.lastDate <= lastDate ? period : { ...period, lastDate },
    );
}

function isSameRecurrence(left: Recurrence | null, right: Recurrence | null): boolean {
  return (
    left?.type === right?.type &&
    left?.startDate === right?.startDate &&
    left?.weekdays.join() === right?.weekdays.join()
  );
}

export function hasPastHistory({ checkedDates, skippedDates }: TodoHistory, today: LocalDate): boolean {
  return (checkedDates[0] ?? today) < today || (skippedDates[0] ?? today) < today;
}

/** Returns whether `recurrence` would take today's check out of the streak. */
function isCheckDisplaced(todo: TodoHistory, recurrence: Recurrence | null, today: LocalDate): boolean {
  return recurrence !== null && includesDate(todo.checkedDates, today) && !isDueOnDate(recurrence, today);
}

/**
 * Returns the periods after a change to `recurrence`, which is null for none. Once a todo has past checks,
 * its past dates keep the recurrence that was in force, so that the streak survives. So does a checked today
 * on which `recurrence` is not due.
 */
export function changeRecurrence(
  todo: TodoHistory,
  recurrence: Recurrence | null,
  today: LocalDate,
): readonly RecurrencePeriod[] {
  if (isSameRecurrence(getCurrentRecurrence(todo), recurrence)) return todo.recurrencePeriods;

  const changeDate = isCheckDisplaced(todo, recurrence, today) ? addDays(today, 1) : today;
  const pastPeriods = hasPastHistory(todo, changeDate)
    ? endPeriods(todo.recurrencePeriods, addDays(changeDate, -1))
    : [];
  if (recurrence === null) return pastPeriods;

  const period = createPeriod(recurrence);
  const firstPastDate = pastPeriods[0]?.firstDate;
  if (firstPastDate === undefined) return [period];

  // A start date that moved before the history adds due dates there.
  const earlierPeriods = endPeriods([period], addDays(firstPastDate, -1));
  const firstDate = period.startDate > changeDate ? period.startDate : changeDate;
  return [...earlierPeriods, ...pastPeriods, { ...period, firstDate }];
}

/** Returns the periods of a habit that ends now. Today remains a due date only if it is checked. */
export function stopRecurrence(todo: TodoHistory, today: LocalDate): RecurrencePeriod[] {
  const lastDate = includesDate(todo.checkedDates, today) ? today : addDays(today, -1);
  return endPeriods(todo.recurrencePeriods, lastDate);
}
