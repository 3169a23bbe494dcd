import { createContext, use } from 'react';

import type { LocalDate } from '@/domain/localDate';
import type { MoveTodo } from '@/state/todos/listOrder';

import type { ReorderControls } from './useRowReorder';

interface RowContextValue {
  /** The date in view. */
  date: LocalDate;
  moveTodo: MoveTodo;
  reorderControls: ReorderControls;
}

/** What changes with the date in view. As props it would also render every row's swipeable, which is costly. */
export const RowContext = createContext<RowContextValue | null>(null);

export function useRowContext(): RowContextValue {
  const context = use(RowContext);
  if (!context) throw new Error('useRowContext requires a RowContext provider');
  return context;
}
