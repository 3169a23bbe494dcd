import { getEventDateRange, type EventTiming } from '../calendarEvent';
import type { Formatters } from '../formatters';
import { getDayOffset, toLocalDate } from '../localDate';
import { formatCount } from '../text';
import { getElapsedMinutes, getMinuteOfDay } from '../time';
import { formatDuration } from '../timeFormat';

/** Returns the two lines that say when an event is: its date and its times, or its start and its end. */
export function getEventTimeLines(timing: EventTiming, formatters: Formatters): [string, string] {
  const { formatFullDate, formatTime, formatTimeRange } = formatters;
  const { firstDate, lastDate } = getEventDateRange(timing);
  if (timing.isAllDay) {
    return [formatFullDate(firstDate), firstDate === lastDate ? 'All day' : `to ${formatFullDate(lastDate)}`];
  }
  const startMinute = getMinuteOfDay(timing.startMs);
  const endMinute = getMinuteOfDay(timing.endMs);
  if (firstDate === lastDate) return [formatFullDate(firstDate), formatTimeRange(startMinute, endMinute)];
  return [
    `${formatFullDate(firstDate)}, ${formatTime(startMinute)}`,
    `to ${formatFullDate(toLocalDate(timing.endMs))}, ${formatTime(endMinute)}`,
  ];
}

/** `1 h 30 min`, `3 days` */
export function formatEventDuration(timing: EventTiming): string {
  return timing.isAllDay
    ? formatCount(getDayOffset(timing.firstDate, timing.lastDate) + 1, 'day')
    : formatDuration(getElapsedMinutes(timing.startMs, timing.endMs));
}
