import { formatCount } from '@/domain/text';
import type { Progress } from '@/domain/todos/todo';

/** `2 of 5 todos`. Skipped todos are not counted, so a date that has only those reads `Todos skipped`. */
export function formatTodoProgress({ doneCount, totalCount }: Progress): string {
  return totalCount === 0 ? 'Todos skipped' : `${doneCount} of ${formatCount(totalCount, 'todo')}`;
}
