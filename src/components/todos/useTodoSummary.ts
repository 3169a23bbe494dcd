import type { LocalDate } from '@/domain/localDate';
import { calculateStreak } from '@/domain/todos/streak';
import type { Progress, Todo } from '@/domain/todos/todo';
import { formatSchedule, isOverdue } from '@/domain/todos/todoLabels';
import { getProgress, getTodoStatus, isHabitOnDate, type TodoStatus } from '@/domain/todos/todoStatus';
import { useToday } from '@/state/clock';
import { useFormatters } from '@/state/display';
import { useSetting } from '@/state/settings';
import { useChildTodos, useFolders } from '@/state/todos/todoHooks';

export interface TodoSummary {
  status: TodoStatus;
  schedule: string | null;
  isOverdue: boolean;
  /** Empty when there is no folder to name. */
  folderNames: string;
  streak: number;
  /** Null for a todo without children. */
  childProgress: Progress | null;
}

/** Returns what a row shows about `todo` on `date`. The folder that is the list `listId` is not named. */
export function useTodoSummary(todo: Todo, date: LocalDate, listId?: string): TodoSummary {
  const today = useToday();
  const formatters = useFormatters();
  const firstWeekday = useSetting('firstWeekday');
  const children = useChildTodos(todo.id);
  const folders = useFolders().filter(({ id }) => id !== listId && todo.folderIds.includes(id));
  return {
    status: getTodoStatus(todo, date),
    schedule: formatSchedule(todo, date, { today, firstWeekday, formatters }),
    isOverdue: isOverdue(todo, today),
    folderNames: folders.map((folder) => folder.name).join(', '),
    streak: isHabitOnDate(todo, today) && !todo.isStopped ? calculateStreak(todo, today) : 0,
    childProgress: children.length > 0 ? getProgress(children, date) : null,
  };
}
