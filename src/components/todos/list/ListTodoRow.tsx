import type { ReactNode } from 'react';

import { useTodoActions } from '@/state/todos/todoHooks';

import { TodoRow, type RowAction, type TodoRowProps } from '../TodoRow';
import { useOpenTodo } from '../useOpenTodo';
import { useSkipAction } from '../useSkipAction';
import { DragHandle } from './DragHandle';
import { useRowContext } from './rowContext';

export interface ListTodoRowProps extends Omit<
  TodoRowProps,
  'date' | 'onOpen' | 'accessibilityActions' | 'trailing'
> {
  isReorderable: boolean;
}

/** A row with its drag handle, and with the screen reader's equivalents of the drag and the swipe. */
export function ListTodoRow({ isReorderable, ...rowProps }: ListTodoRowProps): ReactNode {
  const { todo } = rowProps;
  const { date, moveTodo, reorderControls } = useRowContext();
  const { deleteTodo } = useTodoActions();
  const openTodo = useOpenTodo(date);
  const skipAction = useSkipAction(todo, date);
  const moveActions: RowAction[] = [
    { label: 'Move up', onPress: () => moveTodo(todo.id, -1) },
    { label: 'Move down', onPress: () => moveTodo(todo.id, 1) },
  ];

  return (
    <TodoRow
      {...rowProps}
      date={date}
      onOpen={openTodo}
      accessibilityActions={[
        ...(skipAction ? [skipAction] : []),
        ...(isReorderable ? moveActions : []),
        { label: 'Delete', onPress: () => deleteTodo(todo.id) },
      ]}
      trailing={isReorderable && <DragHandle todoId={todo.id} controls={reorderControls} />}
    />
  );
}
