import { useState, type ReactNode } from 'react';

import type { LocalDate } from '@/domain/localDate';
import { useServices } from '@/state/appContext';
import { useTodo } from '@/state/todos/todoHooks';

import { TodoActionsSheet } from './TodoActionsSheet';

export function useTodoActionsSheet(date: LocalDate): {
  actionsSheet: ReactNode;
  showActions: (todoId: string) => void;
} {
  const { playHaptic } = useServices();
  const [todoId, setTodoId] = useState<string | null>(null);
  const todo = useTodo(todoId);

  function showActions(pressedTodoId: string): void {
    playHaptic('impact');
    setTodoId(pressedTodoId);
  }

  return {
    actionsSheet: todo && <TodoActionsSheet todo={todo} date={date} onClose={() => setTodoId(null)} />,
    showActions,
  };
}
