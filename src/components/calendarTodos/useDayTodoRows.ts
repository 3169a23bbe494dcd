import { useStore } from 'zustand';

import { useIdSet } from '@/components/todos/useIdSet';
import type { LocalDate } from '@/domain/localDate';
import { getDayTodos } from '@/domain/todos/dayTodos';
import type { Progress, Todo } from '@/domain/todos/todo';
import { listTodoRows, type TreeRow } from '@/domain/todos/todoRows';
import { getTree } from '@/domain/todos/tree';
import { useAppContext } from '@/state/appContext';
import { useToday } from '@/state/clock';
import { useSetting } from '@/state/settings';

import { getCalendarTodoStore } from './calendarTodoStore';

interface DayTodoRows {
  rows: TreeRow[];
  progress: Progress;
  expandedIds: ReadonlySet<string>;
  toggleExpanded: (todoId: string) => void;
}

const NO_TODOS: readonly Todo[] = [];

/** Returns the rows that the calendar lists for `date`, the children of expanded todos included. */
export function useDayTodoRows(date: LocalDate): DayTodoRows {
  const isShown = useSetting('showTodosOnCalendar');
  const todos = useStore(getCalendarTodoStore(useAppContext()), (state) =>
    isShown ? state.todos : NO_TODOS,
  );
  const today = useToday();
  const [expandedIds, toggleExpanded] = useIdSet();
  const day = getDayTodos(todos, date, today);
  const rows = listTodoRows(day.todos, { tree: getTree(todos), order: 'priority', expandedIds });
  return { rows, progress: day.progress, expandedIds, toggleExpanded };
}
