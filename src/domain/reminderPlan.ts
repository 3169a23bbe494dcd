import { addDays, toInstantMs, toLocalDate, type LocalDate } from './localDate';
import { findNextDueDate } from './todos/recurrencePeriods';
import type { Todo } from './todos/todo';
import { getTodoStatus, isHabitOnDate } from './todos/todoStatus';

/** iOS keeps no more pending notifications than this for one app. */
const MAX_PENDING_REMINDERS = 64;

export interface Reminder {
  todo: Todo;
  dueDate: LocalDate;
  fireAtMs: number;
}

function findDueDateFrom(todo: Todo, fromDate: LocalDate): LocalDate | null {
  if (isHabitOnDate(todo, fromDate)) return findNextDueDate(todo, fromDate);
  return todo.dueDate !== null && todo.dueDate >= fromDate ? todo.dueDate : null;
}

/** Returns the first reminder of `todo` after `afterMs` whose due date is neither checked nor skipped. */
function findNextReminder(todo: Todo, afterMs: number): Reminder | null {
  if (todo.reminderMinute === null) return null;
  let dueDate = findDueDateFrom(todo, toLocalDate(afterMs));
  while (dueDate !== null) {
    const fireAtMs = toInstantMs(dueDate, todo.reminderMinute);
    if (fireAtMs > afterMs && getTodoStatus(todo, dueDate) === 'unchecked')
      return { todo, dueDate, fireAtMs };
    dueDate = findDueDateFrom(todo, addDays(dueDate, 1));
  }
  return null;
}

function compareReminders(left: Reminder, right: Reminder): number {
  return left.fireAtMs - right.fireAtMs || right.todo.priority - left.todo.priority;
}

/** Returns the soonest reminders after `nowMs`, in order, up to `MAX_PENDING_REMINDERS`. */
export function planReminders(todos: readonly Todo[], nowMs: number): Reminder[] {
  // The queue holds one reminder per todo, so no habit is expanded further than the plan reaches.
  const queue = todos.flatMap((todo) => findNextReminder(todo, nowMs) ?? []);
  const reminders: Reminder[] = [];
  while (reminders.length < MAX_PENDING_REMINDERS) {
    queue.sort(compareReminders).splice(MAX_PENDING_REMINDERS);
    const soonest = queue.shift();
    if (!soonest) break;
    reminders.push(soonest);
    const following = findNextReminder(soonest.todo, soonest.fireAtMs);
    if (following) queue.push(following);
  }
  return reminders;
}
