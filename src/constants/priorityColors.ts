import type { Priority } from '@/domain/todos/todo';

import type { ColorScheme } from './palettes';

/** The colors of the priority flags, which reach a contrast of 3:1 on a surface. */
export const PRIORITY_COLORS: Record<ColorScheme, Record<Exclude<Priority, 0>, string>> = {
  light: { 1: '#2563EB', 2: '#D97706', 3: '#C9281C' },
  dark: { 1: '#8DB4FA', 2: '#F5B83D', 3: '#F5766C' },
};
