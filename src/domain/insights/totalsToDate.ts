import { createDateRange, toLocalDate } from '../localDate';
import { calculateTotals, type DayTotals } from '../totals';
import { sumTotals } from '../totalSum';
import type { VisibleEvent } from '../visibleEvent';

export interface MinutesToDate {
  plannedMinutes: number;
  trackedMinutes: number;
}

/** Sums the `days` before today and, when `days` has today, the `todayEvents` that have started by `nowMs`. */
export function calculateMinutesToDate(
  days: readonly DayTotals[],
  todayEvents: readonly VisibleEvent[],
  nowMs: number,
): MinutesToDate {
  const today = toLocalDate(nowMs);
  const startedEvents = todayEvents.filter((event) => !event.isAllDay && event.startMs <= nowMs);
  const todayTotals = calculateTotals(startedEvents, createDateRange(today, 1), null);
  const elapsedDays = days
    .filter(({ date }) => date <= today)
    .map((day) => (day.date === today ? todayTotals : day));
  return {
    plannedMinutes: sumTotals(elapsedDays.map(({ planned }) => planned)).minutes,
    trackedMinutes: sumTotals(elapsedDays.map(({ tracked }) => tracked)).minutes,
  };
}
