import { getEventDateRange, type AllDayTiming, type EventTiming, type TimedTiming } from './calendarEvent';
import type { Formatters } from './formatters';
import { getDayOffset, toLocalDate, type LocalDate } from './localDate';
import { getMinuteOfDay } from './time';

/** How the list of one date describes the part of an event that falls on that date. */
export interface EventDayLabels {
  /** Null when the event covers the whole date. */
  times: { start: string; end: string } | null;
  /** Null when the event touches no other date. */
  continuation: string | null;
}

function formatDayPosition({ firstDate, lastDate }: AllDayTiming, date: LocalDate): string | null {
  if (firstDate === lastDate) return null;
  return `Day ${getDayOffset(firstDate, date) + 1} of ${getDayOffset(firstDate, lastDate) + 1}`;
}

function getTimedLabels(timing: TimedTiming, date: LocalDate, formatters: Formatters): EventDayLabels {
  const { formatTime, formatShortDate } = formatters;
  const formatInstant = (instantMs: number): string =>
    `${formatShortDate(toLocalDate(instantMs))}, ${formatTime(getMinuteOfDay(instantMs))}`;
  const { firstDate, lastDate } = getEventDateRange(timing);
  const startsEarlier = firstDate < date;
  const endsLater = lastDate > date;
  const times = {
    start: formatTime(startsEarlier ? 0 : getMinuteOfDay(timing.startMs)),
    end: formatTime(endsLater ? 0 : getMinuteOfDay(timing.endMs)),
  };

  if (endsLater) {
    return { times: startsEarlier ? null : times, continuation: `Until ${formatInstant(timing.endMs)}` };
  }
  return { times, continuation: startsEarlier ? `From ${formatInstant(timing.startMs)}` : null };
}

export function getEventDayLabels(
  timing: EventTiming,
  date: LocalDate,
  formatters: Formatters,
): EventDayLabels {
  return timing.isAllDay
    ? { times: null, continuation: formatDayPosition(timing, date) }
    : getTimedLabels(timing, date, formatters);
}
