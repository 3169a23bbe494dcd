import { useEffect, useState } from 'react';

import { combineHabitProgress, type HabitCompletion } from '@/domain/insights/habitCompletion';
import type { DateRange } from '@/domain/localDate';
import { calculateHabitCompletion } from '@/domain/todos/streak';

import { useToday } from '../clock';
import { mapMonths } from '../mapMonths';
import { useTodos } from '../todos/todoHooks';

/** Returns null at first, and after a change the previous result until the new one is ready. */
export function useHabitCompletion({ firstDate, lastDate }: DateRange): HabitCompletion | null {
  const todos = useTodos();
  const today = useToday();
  const [completion, setCompletion] = useState<HabitCompletion | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    const habits = todos.filter((todo) => todo.recurrencePeriods.length > 0);
    const elapsedRange = { firstDate, lastDate: lastDate < today ? lastDate : today };
    void mapMonths(elapsedRange, controller.signal, (monthRange) =>
      habits.map((habit) => ({ habit, ...calculateHabitCompletion(habit, monthRange, today) })),
    ).then((months) => {
      if (!controller.signal.aborted) setCompletion(combineHabitProgress(months.flat()));
    });
    return () => controller.abort();
  }, [todos, today, firstDate, lastDate]);

  return completion;
}
