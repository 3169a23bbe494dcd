import { addDays, listDates, type DateRange, type LocalDate } from '../localDate';
import { isHabitDueOnDate } from './recurrencePeriods';
import type { Progress, Todo } from './todo';
import { countProgress, getRecordedStatus, type TodoStatus } from './todoStatus';

/** A streak can span years, and a row asks for it on every render and every reuse. */
const streakCache = new WeakMap<Todo, { today: LocalDate; streak: number }>();

/** Returns the status that counts toward the statistics of a habit. Today is no miss until it is over. */
function getCountedStatus(todo: Todo, date: LocalDate, today: LocalDate): TodoStatus {
  if (date > today || !isHabitDueOnDate(todo, date)) return 'notDue';
  const status = getRecordedStatus(todo, date);
  return date === today && status === 'unchecked' ? 'notDue' : status;
}

/** Counts the consecutive checked due dates up to `today`. A skipped date neither breaks nor extends them. */
export function calculateStreak(todo: Todo, today: LocalDate): number {
  const cached = streakCache.get(todo);
  if (cached?.today === today) return cached.streak;

  const firstCheckedDate = todo.checkedDates[0] ?? today;
  let streak = 0;
  for (let date = today; date >= firstCheckedDate; date = addDays(date, -1)) {
    const status = getCountedStatus(todo, date, today);
    if (status === 'unchecked') break;
    if (status === 'checked') streak += 1;
  }
  streakCache.set(todo, { today, streak });
  return streak;
}

export function calculateBestStreak(todo: Todo, today: LocalDate): number {
  let bestStreak = 0;
  let streak = 0;
  for (let date = todo.checkedDates[0] ?? today; date <= today; date = addDays(date, 1)) {
    const status = getCountedStatus(todo, date, today);
    if (status === 'unchecked') streak = 0;
    if (status === 'checked') streak += 1;
    bestStreak = Math.max(bestStreak, streak);
  }
  return bestStreak;
}

/** Counts a habit's due dates in `range`, leaving out skipped and future ones and an unchecked today. */
export function calculateHabitCompletion(todo: Todo, range: DateRange, today: LocalDate): Progress {
  return countProgress(listDates(range).map((date) => getCountedStatus(todo, date, today)));
}
