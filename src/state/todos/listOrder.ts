import { buildTodoList, type ListOptions } from '@/domain/todos/todoList';
import type { TodoOrder } from '@/domain/todos/todoOrder';
import { planMove } from '@/domain/todos/todoRows';
import { getTree } from '@/domain/todos/tree';

import { useAppContext, type AppContextValue } from '../appContext';
import { getSettingsStore, useSetting } from '../settings';
import { getTodoStore } from './todoStore';

/** Moves a todo by `offset` positions among its siblings. */
export type MoveTodo = (todoId: string, offset: number) => void;

export function useListOrder(listId: string): TodoOrder {
  return useSetting('manuallySortedListIds').includes(listId) ? 'manual' : 'priority';
}

export function setListOrder(context: AppContextValue, listId: string, order: TodoOrder): void {
  const { settings, updateSettings } = getSettingsStore(context).getState();
  const otherListIds = settings.manuallySortedListIds.filter((id) => id !== listId);
  updateSettings({ manuallySortedListIds: order === 'manual' ? [...otherListIds, listId] : otherListIds });
}

/** A move switches the list to manual order. The function reads the store when called, so a check keeps its identity. */
export function useMoveTodo({ listId, date, today, order }: ListOptions): MoveTodo {
  const context = useAppContext();
  return (todoId, offset) => {
    const state = getTodoStore(context).getState();
    const list = buildTodoList(state, { listId, date, today, order });
    const changes = planMove(list, { tree: getTree(state.todos), order }, { todoId, offset });
    const isMoved = changes !== null && state.actions.reorderTodos(changes);
    if (isMoved && order !== 'manual') setListOrder(context, listId, 'manual');
  };
}
