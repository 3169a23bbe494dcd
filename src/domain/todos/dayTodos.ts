import type { LocalDate } from '../localDate';
import { isHabitDueOnDate } from './recurrencePeriods';
import type { Progress, Todo } from './todo';
import { sortTodos } from './todoOrder';
import { getProgress, isHabitOnDate } from './todoStatus';
import { getTree, listPathToRoot } from './tree';

export interface DayTodos {
  /** The top rows, by priority. A child is among them only when none of its ancestors belongs to the day. */
  todos: Todo[];
  progress: Progress;
}

/** An overdue todo belongs to today while it is unchecked, and then to the date on which it was checked. */
export function belongsToDay(todo: Todo, date: LocalDate, today: LocalDate): boolean {
  if (isHabitOnDate(todo, date)) return isHabitDueOnDate(todo, date);
  if (todo.dueDate === null || todo.dueDate > date) return false;
  return todo.dueDate === date || (todo.completedDate ?? today) === date;
}

/** Returns the members of a list that no other member contains. */
export function listTopTodos(todos: readonly Todo[], isMember: (todo: Todo) => boolean): Todo[] {
  const tree = getTree(todos);
  return todos.filter((todo) => isMember(todo) && !listPathToRoot(tree, todo.parentId).some(isMember));
}

export function getDayTodos(todos: readonly Todo[], date: LocalDate, today: LocalDate): DayTodos {
  const topTodos = listTopTodos(todos, (todo) => belongsToDay(todo, date, today));
  return { todos: sortTodos(topTodos, 'priority'), progress: getProgress(topTodos, date) };
}
