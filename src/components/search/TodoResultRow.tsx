import type { ReactNode } from 'react';

import { useOpenTodo } from '@/components/todos/useOpenTodo';
import type { IconName } from '@/components/ui/Icon';
import type { TodoResult } from '@/domain/search/todoSearch';
import { getCurrentRecurrence } from '@/domain/todos/recurrencePeriods';
import type { Todo } from '@/domain/todos/todo';
import { formatSchedule } from '@/domain/todos/todoLabels';
import { isFinished } from '@/domain/todos/todoStatus';
import { useToday } from '@/state/clock';
import { useFormatters } from '@/state/display';
import { useSetting } from '@/state/settings';
import { useFolders, useTodo } from '@/state/todos/todoHooks';

import { ResultRow } from './ResultRow';

function getTodoIcon(todo: Todo): IconName {
  if (isFinished(todo)) return 'checkmark-circle';
  return getCurrentRecurrence(todo) ? 'repeat' : 'checkmark-circle-outline';
}

export function TodoResultRow({
  result,
  terms,
}: {
  result: TodoResult;
  terms: readonly string[];
}): ReactNode {
  const { todo, details } = result;
  const today = useToday();
  const formatters = useFormatters();
  const firstWeekday = useSetting('firstWeekday');
  const openTodo = useOpenTodo(today);
  const parent = useTodo(todo.parentId);
  const folderNames = useFolders()
    .filter(({ id }) => todo.folderIds.includes(id))
    .map(({ name }) => name);

  const status = isFinished(todo)
    ? 'Completed'
    : formatSchedule(todo, today, { today, firstWeekday, formatters });
  const location = folderNames.join(', ') || (parent?.title ?? 'Inbox');
  return (
    <ResultRow
      icon={getTodoIcon(todo)}
      title={todo.title}
      subtitle={status ? `${status} · ${location}` : location}
      details={details}
      terms={terms}
      onPress={() => openTodo(todo.id)}
    />
  );
}
