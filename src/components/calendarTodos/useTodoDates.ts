import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import type { LocalDate } from '@/domain/localDate';
import { belongsToDay } from '@/domain/todos/dayTodos';
import { useAppContext } from '@/state/appContext';
import { useToday } from '@/state/clock';
import { useSetting } from '@/state/settings';

import { getCalendarTodoStore } from './calendarTodoStore';

/** Returns those of `dates` that show todos on the calendar. The array changes only when its dates do. */
export function useTodoDates(dates: readonly LocalDate[]): LocalDate[] {
  const isShown = useSetting('showTodosOnCalendar');
  const today = useToday();
  return useStore(
    getCalendarTodoStore(useAppContext()),
    useShallow(({ todos }) =>
      isShown ? dates.filter((date) => todos.some((todo) => belongsToDay(todo, date, today))) : [],
    ),
  );
}
