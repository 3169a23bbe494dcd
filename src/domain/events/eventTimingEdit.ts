import { getEventDateRange, type EventTiming, type TimedTiming } from '../calendarEvent';
import { addDays, getDayOffset, toInstantMs, toLocalDate, type LocalDate } from '../localDate';
import { getMinuteOfDay, MINUTES_PER_DAY, MINUTES_PER_HOUR, MS_PER_DAY, MS_PER_HOUR } from '../time';
import { moveTimingToDate } from './eventSeries';

const DEFAULT_START_MINUTE = 9 * MINUTES_PER_HOUR;

export function endsAfterStart(timing: EventTiming): boolean {
  return timing.isAllDay ? timing.lastDate >= timing.firstDate : timing.endMs > timing.startMs;
}

/** Keeps the duration. While the end is not after the start, only the start changes, which can repair that. */
export function setStartDate(timing: EventTiming, date: LocalDate): EventTiming {
  if (endsAfterStart(timing)) return moveTimingToDate(timing, date);
  return timing.isAllDay
    ? { ...timing, firstDate: date }
    : { ...timing, startMs: toInstantMs(date, getMinuteOfDay(timing.startMs)) };
}

/** Keeps the duration, with the same exception as `setStartDate`. */
export function setStartTime(timing: TimedTiming, minuteOfDay: number): TimedTiming {
  if (minuteOfDay === getMinuteOfDay(timing.startMs)) return timing;
  const startMs = toInstantMs(toLocalDate(timing.startMs), minuteOfDay);
  const endMs = endsAfterStart(timing) ? startMs + timing.endMs - timing.startMs : timing.endMs;
  return { isAllDay: false, startMs, endMs };
}

export function setEndDate(timing: EventTiming, date: LocalDate): EventTiming {
  if (timing.isAllDay) return { ...timing, lastDate: date };
  if (date === toLocalDate(timing.endMs)) return timing;
  return { ...timing, endMs: toInstantMs(date, getMinuteOfDay(timing.endMs)) };
}

/** For an event shorter than a day, midnight is the next one, and a later time is on the start's date. */
export function setEndTime(timing: TimedTiming, minuteOfDay: number): TimedTiming {
  if (minuteOfDay === getMinuteOfDay(timing.endMs)) return timing;
  const sameDayEndMs = toInstantMs(toLocalDate(timing.startMs), minuteOfDay || MINUTES_PER_DAY);
  const isSameDayEnd = timing.endMs - timing.startMs < MS_PER_DAY && sameDayEndMs > timing.startMs;
  return {
    ...timing,
    endMs: isSameDayEnd ? sameDayEndMs : toInstantMs(toLocalDate(timing.endMs), minuteOfDay),
  };
}

/** Switching back to a timed event restores the times of `previousTiming`, or uses 09:00 to 10:00. */
export function toggleAllDay(timing: EventTiming, previousTiming: TimedTiming | null): EventTiming {
  const { firstDate, lastDate } = getEventDateRange(timing);
  if (!timing.isAllDay) return { isAllDay: true, firstDate, lastDate };

  const startMs = toInstantMs(firstDate, DEFAULT_START_MINUTE);
  const timedTiming = moveTimingToDate(
    previousTiming ?? { isAllDay: false, startMs, endMs: startMs + MS_PER_HOUR },
    firstDate,
  );
  const missingDayCount = getDayOffset(getEventDateRange(timedTiming).lastDate, lastDate);
  return timedTiming.isAllDay
    ? timedTiming
    : setEndDate(timedTiming, addDays(toLocalDate(timedTiming.endMs), missingDayCount));
}
