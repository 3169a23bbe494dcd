import type { Todo } from '@/domain/todos/todo';
import { defineStore } from '@/state/appContext';
import { getTodoStore } from '@/state/todos/todoStore';

interface CalendarTodoState {
  todos: readonly Todo[];
}

/** Mirrors the todo store. Creating that store reads every todo, so it waits until the calendar has rendered. */
export const getCalendarTodoStore = defineStore<CalendarTodoState>((context, set) => {
  setTimeout(() => {
    const todoStore = getTodoStore(context);
    set({ todos: todoStore.getState().todos });
    todoStore.subscribe(({ todos }) => set({ todos }));
  });
  return { todos: [] };
});
