import { readTodoSnapshot } from '@/database/todoQueries';
import type { TodoSnapshot } from '@/domain/todos/todo';

import { defineStore } from '../appContext';
import { createTodoActions, type TodoActions } from './todoActions';

export interface TodoState extends TodoSnapshot {
  actions: TodoActions;
  /** Reads everything again, after a write that bypassed `actions`. */
  reload: () => void;
}

/** Mirrors the database. A write replaces only the todos that it changes, so the others keep their identity. */
export const getTodoStore = defineStore<TodoState>((context, set, get) => ({
  ...readTodoSnapshot(context.database),
  actions: createTodoActions(context, { getSnapshot: get, setSnapshot: set }),
  reload: () => set(readTodoSnapshot(context.database)),
}));
