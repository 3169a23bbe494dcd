import { useDeferredValue } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import type { LocalDate } from '@/domain/localDate';
import { getDayTodos, type DayTodos } from '@/domain/todos/dayTodos';
import type { Folder, Todo } from '@/domain/todos/todo';
import { getTree, listChildren } from '@/domain/todos/tree';

import { useAppContext } from '../appContext';
import { useToday } from '../clock';
import type { TodoActions } from './todoActions';
import { getTodoStore } from './todoStore';

export function useTodos(): readonly Todo[] {
  return useStore(getTodoStore(useAppContext()), (state) => state.todos);
}

export function useFolders(): readonly Folder[] {
  return useStore(getTodoStore(useAppContext()), (state) => state.folders);
}

export function useTodo(todoId: string | null): Todo | undefined {
  return useStore(getTodoStore(useAppContext()), (state) =>
    todoId === null ? undefined : getTree(state.todos).nodesById.get(todoId),
  );
}

/** Re-renders the caller only when one of the children changes. */
export function useChildTodos(todoId: string): readonly Todo[] {
  return useStore(
    getTodoStore(useAppContext()),
    useShallow((state) => listChildren(getTree(state.todos), todoId)),
  );
}

/** Follows a check in a background render, so that the checked row paints first. */
export function useDayTodos(date: LocalDate): DayTodos {
  const todos = useDeferredValue(useTodos());
  const today = useToday();
  return getDayTodos(todos, date, today);
}

export function useTodoActions(): TodoActions {
  return getTodoStore(useAppContext()).getState().actions;
}
