import type { IconName } from '@/components/ui/Icon';
import type { LocalDate } from '@/domain/localDate';
import type { Todo } from '@/domain/todos/todo';
import { getTodoStatus, isHabitOnDate } from '@/domain/todos/todoStatus';
import { useTodoActions } from '@/state/todos/todoHooks';

import type { RowAction } from './TodoRow';

export interface SkipAction extends RowAction {
  shortLabel: string;
  icon: IconName;
}

/** Returns the action that skips `date` or takes the skip back, or null unless `todo` is a habit due on it. */
export function useSkipAction(todo: Todo, date: LocalDate): SkipAction | null {
  const { setStatus } = useTodoActions();
  const status = getTodoStatus(todo, date);
  if (!isHabitOnDate(todo, date) || status === 'notDue' || status === 'stopped') return null;
  return status === 'skipped'
    ? {
        label: 'Don’t skip this day',
        shortLabel: 'Unskip',
        icon: 'arrow-undo-outline',
        onPress: () => setStatus(todo.id, date, 'unchecked'),
      }
    : {
        label: 'Skip this day',
        shortLabel: 'Skip',
        icon: 'remove-circle-outline',
        onPress: () => setStatus(todo.id, date, 'skipped'),
      };
}
