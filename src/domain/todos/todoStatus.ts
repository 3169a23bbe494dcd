import type { LocalDate } from '../localDate';
import { findPeriodOnDate, getCurrentRecurrence, isHabitDueOnDate } from './recurrencePeriods';
import { includesDate, setDateIncluded } from './sortedDates';
import type { Progress, Todo } from './todo';

/** The states that the user can give a due date. Only a habit can be skipped. */
export type CheckStatus = 'unchecked' | 'checked' | 'skipped';
export type TodoStatus = CheckStatus | 'notDue' | 'stopped';

/** Returns whether `todo` has a check per date on `date`, rather than the single one of a one-time todo. */
export function isHabitOnDate(todo: Todo, date: LocalDate): boolean {
  if (todo.recurrencePeriods.length === 0) return todo.isStopped;
  return todo.isStopped || getCurrentRecurrence(todo) !== null || findPeriodOnDate(todo, date) !== undefined;
}

/** Returns what is recorded for a habit on `date`, whether or not it is due. */
export function getRecordedStatus(todo: Todo, date: LocalDate): CheckStatus {
  if (includesDate(todo.checkedDates, date)) return 'checked';
  return includesDate(todo.skippedDates, date) ? 'skipped' : 'unchecked';
}

export function getTodoStatus(todo: Todo, date: LocalDate): TodoStatus {
  if (!isHabitOnDate(todo, date)) return todo.completedDate === null ? 'unchecked' : 'checked';
  if (isHabitDueOnDate(todo, date)) return getRecordedStatus(todo, date);
  return todo.isStopped ? 'stopped' : 'notDue';
}

/** Returns whether `todo` is a checked one-time todo or a stopped habit. */
export function isFinished(todo: Todo): boolean {
  return todo.isStopped || (todo.completedDate !== null && getCurrentRecurrence(todo) === null);
}

/** Returns `todo` with `status` on `date`. Every other date is unchanged. */
export function applyStatus(todo: Todo, date: LocalDate, status: CheckStatus): Todo {
  if (!isHabitOnDate(todo, date)) return { ...todo, completedDate: status === 'checked' ? date : null };
  return {
    ...todo,
    checkedDates: setDateIncluded(todo.checkedDates, date, status === 'checked'),
    skippedDates: setDateIncluded(todo.skippedDates, date, status === 'skipped'),
  };
}

/** A date that is skipped or not due counts neither as done nor toward the total. */
export function countProgress(statuses: readonly TodoStatus[]): Progress {
  const doneCount = statuses.filter((status) => status === 'checked').length;
  const uncheckedCount = statuses.filter((status) => status === 'unchecked').length;
  return { doneCount, totalCount: doneCount + uncheckedCount };
}

export function isProgressComplete({ doneCount, totalCount }: Progress): boolean {
  return totalCount > 0 && doneCount === totalCount;
}

export function getProgress(todos: readonly Todo[], date: LocalDate): Progress {
  return countProgress(todos.map((todo) => getTodoStatus(todo, date)));
}
