import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { shallow } from 'zustand/shallow';

import { filterEventsByRange, type CalendarEvent, type DeviceCalendar } from '@/domain/calendarEvent';
import type { DateRange } from '@/domain/localDate';
import {
  filterShownCalendars,
  toVisibleEvent,
  type EventDisplayOptions,
  type VisibleEvent,
} from '@/domain/visibleEvent';

import { useServices } from './appContext';
import { useCalendarAccess } from './calendarAccess';
import { createMonthEventsQuery, listMonthStarts, type MonthEvents } from './monthEvents';
import { useEventColors } from './overlays';
import { useSetting } from './settings';

export interface VisibleEvents {
  /** In no defined order. An unchanged event keeps its identity between renders and reads. */
  events: VisibleEvent[];
  isLoading: boolean;
  isError: boolean;
  failedCalendarIds: string[];
}

type CombinedMonths = Omit<VisibleEvents, 'events'> & { months: MonthEvents['eventsByKey'][] };

interface CacheEntry extends EventDisplayOptions {
  calendar: DeviceCalendar;
  visibleEvent: VisibleEvent;
}

const visibleEventCache = new WeakMap<CalendarEvent, CacheEntry>();

/** Returns the same object for as long as `event` looks the same. */
function getVisibleEvent(
  event: CalendarEvent,
  calendar: DeviceCalendar,
  { calendarRoles, eventColors }: EventDisplayOptions,
): VisibleEvent {
  const entry = visibleEventCache.get(event);
  if (
    entry?.calendar === calendar &&
    entry.calendarRoles === calendarRoles &&
    entry.eventColors === eventColors
  ) {
    return entry.visibleEvent;
  }
  const current = toVisibleEvent(event, calendar, { calendarRoles, eventColors });
  const visibleEvent = entry && shallow(entry.visibleEvent, current) ? entry.visibleEvent : current;
  visibleEventCache.set(event, { calendar, calendarRoles, eventColors, visibleEvent });
  return visibleEvent;
}

function combineMonths(results: UseQueryResult<MonthEvents>[]): CombinedMonths {
  return {
    months: results.flatMap(({ data }) => (data ? [data.eventsByKey] : [])),
    isLoading: results.some((result) => result.isPending),
    isError: results.some((result) => result.isError),
    failedCalendarIds: [...new Set(results.flatMap(({ data }) => data?.failedCalendarIds ?? []))],
  };
}

function selectVisibleEvents(
  months: CombinedMonths['months'],
  range: DateRange,
  options: EventDisplayOptions & { calendars: DeviceCalendar[] },
): VisibleEvent[] {
  const calendarsById = new Map(options.calendars.map((calendar) => [calendar.id, calendar]));
  // An event that crosses the end of a month is listed in both months.
  const eventsByKey = new Map<string, VisibleEvent>();
  for (const month of months) {
    for (const event of filterEventsByRange([...month.values()], range)) {
      const calendar = calendarsById.get(event.calendarId);
      if (!calendar) continue;
      const visibleEvent = getVisibleEvent(event, calendar, options);
      eventsByKey.set(visibleEvent.key, visibleEvent);
    }
  }
  return [...eventsByKey.values()];
}

/** Returns the events of the shown calendars that touch the range. Reads are cached by month. */
export function useVisibleEvents({ firstDate, lastDate }: DateRange): VisibleEvents {
  const { calendarStore } = useServices();
  const access = useCalendarAccess();
  const hiddenCalendarIds = useSetting('hiddenCalendarIds');
  const calendarRoles = useSetting('calendarRoles');
  const eventColors = useEventColors();

  const range = { firstDate, lastDate };
  const calendars = filterShownCalendars(access.calendars, hiddenCalendarIds);
  const calendarIds = calendars.map((calendar) => calendar.id);
  const monthStarts = calendarIds.length > 0 ? listMonthStarts(range) : [];
  const { months, isLoading, isError, failedCalendarIds } = useQueries({
    queries: monthStarts.map((monthStart) => createMonthEventsQuery(calendarStore, monthStart, calendarIds)),
    combine: combineMonths,
  });

  return {
    events: selectVisibleEvents(months, range, { calendars, calendarRoles, eventColors }),
    isLoading: access.isLoading || isLoading,
    isError: access.isError || isError,
    failedCalendarIds,
  };
}
