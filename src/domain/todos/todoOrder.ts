import type { LocalDate } from '../localDate';
import type { Todo } from './todo';

export type TodoOrder = 'priority' | 'manual';

/** New `sortIndex` values, by todo id. */
export type SortIndexChanges = ReadonlyMap<string, number>;

function compareDueDates(left: LocalDate | null, right: LocalDate | null): number {
  if (left === right) return 0;
  if (left === null) return 1;
  return right === null || left < right ? -1 : 1;
}

function compareManually(left: Todo, right: Todo): number {
  return left.sortIndex - right.sortIndex;
}

function compareByPriority(left: Todo, right: Todo): number {
  return (
    right.priority - left.priority ||
    compareDueDates(left.dueDate, right.dueDate) ||
    compareManually(left, right)
  );
}

export function sortTodos(todos: readonly Todo[], order: TodoOrder): Todo[] {
  return [...todos].sort(order === 'manual' ? compareManually : compareByPriority);
}

export function getNextSortIndex(items: readonly { sortIndex: number }[]): number {
  return items.reduce((nextIndex, item) => Math.max(nextIndex, item.sortIndex + 1), 0);
}

/** Makes each group's order its manual order by redistributing the `sortIndex` values that the group holds. */
export function assignSortIndexes(groups: readonly (readonly Todo[])[]): SortIndexChanges {
  const changes = new Map<string, number>();
  for (const group of groups) {
    const sortIndexes = group.map((todo) => todo.sortIndex).sort((left, right) => left - right);
    let previousSortIndex = -Infinity;
    group.forEach((todo, index) => {
      // Equal values, which a restored backup can hold, would leave the order undefined.
      const sortIndex = Math.max(sortIndexes[index] ?? 0, previousSortIndex + 1);
      if (sortIndex !== todo.sortIndex) changes.set(todo.id, sortIndex);
      previousSortIndex = sortIndex;
    });
  }
  return changes;
}
