import type { TimedTiming } from '../calendarEvent';
import { getDayOffset, toInstantMs, toLocalDate, type LocalDate } from '../localDate';
import { getMinuteOfDay, MINUTES_PER_DAY, MS_PER_MINUTE } from '../time';
import { SNAP_INTERVAL_MINUTES } from './dragSpan';

export interface MinuteRange {
  startMinute: number;
  endMinute: number;
}

const MIN_DURATION_MS = SNAP_INTERVAL_MINUTES * MS_PER_MINUTE;

function getRelativeMinute(instantMs: number, date: LocalDate): number {
  return getDayOffset(date, toLocalDate(instantMs)) * MINUTES_PER_DAY + getMinuteOfDay(instantMs);
}

/** Returns the wall-clock minutes of `timing` from the midnight of `date`, without clipping. */
export function getMinuteRange(timing: TimedTiming, date: LocalDate): MinuteRange {
  return {
    startMinute: getRelativeMinute(timing.startMs, date),
    endMinute: getRelativeMinute(timing.endMs, date),
  };
}

export function getDraftTiming(date: LocalDate, { startMinute, endMinute }: MinuteRange): TimedTiming {
  const startMs = toInstantMs(date, startMinute);
  // A start in the skipped hour resolves to an hour later, which can be after the end.
  return {
    isAllDay: false,
    startMs,
    endMs: Math.max(toInstantMs(date, endMinute), startMs + MIN_DURATION_MS),
  };
}

/**
 * Returns `timing` after its block was dragged to `range` on `date`. An edge that did not move keeps its instant.
 * When both moved, the event starts at the new wall-clock time and keeps its elapsed duration.
 */
export function getRescheduledTiming(timing: TimedTiming, date: LocalDate, range: MinuteRange): TimedTiming {
  const original = getMinuteRange(timing, date);
  const hasStartMoved = range.startMinute !== original.startMinute;
  const hasEndMoved = range.endMinute !== original.endMinute;
  const startMs = hasStartMoved ? toInstantMs(date, range.startMinute) : timing.startMs;
  const endMs = hasEndMoved ? toInstantMs(date, range.endMinute) : timing.endMs;

  if (hasStartMoved && hasEndMoved)
    return { isAllDay: false, startMs, endMs: startMs + timing.endMs - timing.startMs };
  if (hasStartMoved) return { isAllDay: false, startMs: Math.min(startMs, endMs - MIN_DURATION_MS), endMs };
  return {
    isAllDay: false,
    startMs,
    endMs: hasEndMoved ? Math.max(endMs, startMs + MIN_DURATION_MS) : endMs,
  };
}
