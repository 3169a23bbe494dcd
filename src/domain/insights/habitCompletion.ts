import { groupBy } from '../groupBy';
import type { Progress, Todo } from '../todos/todo';

export interface HabitProgress extends Progress {
  habit: Todo;
}

export interface HabitCompletion extends Progress {
  /** The habits that were due in the period, the most complete first. */
  habits: HabitProgress[];
}

function sumProgress(parts: readonly Progress[]): Progress {
  return {
    doneCount: parts.reduce((count, part) => count + part.doneCount, 0),
    totalCount: parts.reduce((count, part) => count + part.totalCount, 0),
  };
}

function compareMostCompleteFirst(left: HabitProgress, right: HabitProgress): number {
  return (
    right.doneCount / right.totalCount - left.doneCount / left.totalCount || right.doneCount - left.doneCount
  );
}

/** `parts` can hold several entries for one habit, such as one for each month. */
export function combineHabitProgress(parts: readonly HabitProgress[]): HabitCompletion {
  const habits = [...groupBy(parts, ({ habit }) => habit)]
    .map(([habit, habitParts]) => ({ habit, ...sumProgress(habitParts) }))
    .filter(({ totalCount }) => totalCount > 0)
    .sort(compareMostCompleteFirst);
  return { habits, ...sumProgress(habits) };
}

/** `86%`. It reads `100%` only when nothing was missed, and `0%` only when nothing was done. */
export function formatCompletionPercent({ doneCount, totalCount }: Progress): string {
  const lowestPercent = doneCount > 0 ? 1 : 0;
  const highestPercent = doneCount < totalCount ? 99 : 100;
  const percent = Math.round((100 * doneCount) / totalCount);
  return `${Math.min(highestPercent, Math.max(lowestPercent, percent))}%`;
}
