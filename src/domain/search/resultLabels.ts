import { getEventDateRange } from '../calendarEvent';
import type { Formatters } from '../formatters';
import { formatPeriod } from '../goalTheme';
import type { FirstWeekday, LocalDate } from '../localDate';
import { getMinuteOfDay } from '../time';
import { getNearbyDayName } from '../todos/todoLabels';
import type { EventResult } from './eventSearch';
import type { GroupId } from './resultList';

export const GROUP_LABELS: Record<GroupId, { title: string; shortTitle: string }> = {
  upcoming: { title: 'Upcoming events', shortTitle: 'Upcoming' },
  past: { title: 'Past events', shortTitle: 'Past' },
  todos: { title: 'Todos', shortTitle: 'Todos' },
  themes: { title: 'Themes', shortTitle: 'Themes' },
};

interface SubtitleContext {
  today: LocalDate;
  firstWeekday: FirstWeekday;
  formatters: Formatters;
}

/** `Today · 9:30 AM · 52 times` or `Tracked · Jan 15, 2026 · 8:00 AM` */
export function formatEventSubtitle(result: EventResult, context: SubtitleContext): string {
  const { today, firstWeekday, formatters } = context;
  const { event } = result.entry;
  const { firstDate } = getEventDateRange(event);
  const occurrenceCount = result.occurrences.length;
  return [
    event.role === 'tracked' && 'Tracked',
    getNearbyDayName(firstDate, today) ??
      formatPeriod('day', firstDate, { today, firstWeekday, dateFormatter: formatters }),
    event.isAllDay ? 'All day' : formatters.formatTime(getMinuteOfDay(event.startMs)),
    occurrenceCount > 1 && `${occurrenceCount} times`,
  ]
    .filter(Boolean)
    .join(' · ');
}
