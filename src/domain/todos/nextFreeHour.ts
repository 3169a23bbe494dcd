import type { EventTiming, TimedTiming } from '../calendarEvent';
import { toInstantMs, toLocalDate, type LocalDate } from '../localDate';
import { getMinuteOfDay, HOURS_PER_DAY, MINUTES_PER_HOUR, MS_PER_HOUR } from '../time';

const FIRST_PLANNING_HOUR = 9;

/**
 * Returns the first full hour of `date` that overlaps none of the timed `events`, searching from the next
 * hour on today and from 09:00 on any other date. A day without a free hour gives the first hour searched.
 */
export function findNextFreeHour(
  events: readonly EventTiming[],
  date: LocalDate,
  nowMs: number,
): TimedTiming {
  const firstHour =
    date === toLocalDate(nowMs)
      ? Math.floor(getMinuteOfDay(nowMs) / MINUTES_PER_HOUR) + 1
      : FIRST_PLANNING_HOUR;
  const createTiming = (hour: number): TimedTiming => {
    const startMs = toInstantMs(date, hour * MINUTES_PER_HOUR);
    return { isAllDay: false, startMs, endMs: startMs + MS_PER_HOUR };
  };
  const isFree = ({ startMs, endMs }: TimedTiming): boolean =>
    events.every((event) => event.isAllDay || event.endMs <= startMs || event.startMs >= endMs);

  const timings = Array.from({ length: HOURS_PER_DAY - firstHour }, (_, index) =>
    createTiming(firstHour + index),
  );
  return timings.find(isFree) ?? createTiming(firstHour);
}
