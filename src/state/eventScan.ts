import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { filterEventsByRange, type DeviceCalendar } from '@/domain/calendarEvent';
import { getMonthRange, type DateRange } from '@/domain/localDate';
import {
  filterShownCalendars,
  toVisibleEvent,
  type EventDisplayOptions,
  type VisibleEvent,
} from '@/domain/visibleEvent';

import { useAppContext, type AppContextValue } from './appContext';
import { CALENDAR_QUERY_ROOT, useCalendarAccess } from './calendarAccess';
import { mapMonths } from './mapMonths';
import { createMonthEventsQuery } from './monthEvents';
import { useEventColors } from './overlays';
import { useSetting } from './settings';

interface EventScanner {
  calendars: DeviceCalendar[];
  /** Calls `mapEvents` with each month's part of `range` and the visible events that touch it. */
  mapEventsByMonth: <Part>(
    range: DateRange,
    mapEvents: (events: VisibleEvent[], monthRange: DateRange) => Part,
  ) => Promise<Part[]>;
}

interface EventScanOptions<Result> {
  /** Every value on which `scan` depends. */
  key: readonly unknown[];
  /** Keeps the result of the previous key until the new one is ready. */
  keepsPreviousResult: boolean;
  scan: (scanner: EventScanner) => Promise<Result>;
}

export interface EventScan<Result> {
  /** Undefined until the first scan ends. */
  result: Result | undefined;
  /** True while `result` belongs to the previous key. */
  isOutdated: boolean;
  isError: boolean;
  hasFailedCalendars: boolean;
}

interface VisibleMonth {
  events: VisibleEvent[];
  hasFailedCalendars: boolean;
}

async function readVisibleMonth(
  { queryClient, services }: AppContextValue,
  monthRange: DateRange,
  options: EventDisplayOptions & { calendars: DeviceCalendar[] },
): Promise<VisibleMonth> {
  const calendarsById = new Map(options.calendars.map((calendar) => [calendar.id, calendar]));
  if (calendarsById.size === 0) return { events: [], hasFailedCalendars: false };

  const monthStart = getMonthRange(monthRange.firstDate).firstDate;
  const { eventsByKey, failedCalendarIds } = await queryClient.query(
    createMonthEventsQuery(services.calendarStore, monthStart, [...calendarsById.keys()]),
  );
  const events = filterEventsByRange([...eventsByKey.values()], monthRange).flatMap((event) => {
    const calendar = calendarsById.get(event.calendarId);
    return calendar ? [toVisibleEvent(event, calendar, options)] : [];
  });
  return { events, hasFailedCalendars: failedCalendarIds.length > 0 };
}

/** Derives a result from more events than one render can process, reading the month cache month by month. */
export function useEventScan<Result>(options: EventScanOptions<Result>): EventScan<Result> {
  const context = useAppContext();
  const access = useCalendarAccess();
  const calendars = filterShownCalendars(access.calendars, useSetting('hiddenCalendarIds'));
  const calendarRoles = useSetting('calendarRoles');
  const eventColors = useEventColors();
  const isFocused = useIsFocused();

  const { data, isPlaceholderData, isError } = useQuery({
    queryKey: [CALENDAR_QUERY_ROOT, 'scan', options.key, calendars, calendarRoles, [...eventColors]],
    queryFn: async ({ signal }) => {
      let hasFailedCalendars = false;
      const result = await options.scan({
        calendars,
        mapEventsByMonth: (range, mapEvents) =>
          mapMonths(range, signal, async (monthRange) => {
            const month = await readVisibleMonth(context, monthRange, {
              calendars,
              calendarRoles,
              eventColors,
            });
            hasFailedCalendars = hasFailedCalendars || month.hasFailedCalendars;
            return mapEvents(month.events, monthRange);
          }),
      });
      return { result, hasFailedCalendars };
    },
    // A write waits for every enabled calendar query, so a covered screen scans again only on return.
    enabled: isFocused && !access.isLoading,
    placeholderData: options.keepsPreviousResult ? keepPreviousData : undefined,
    // Comparing two results would visit all of their events in one task.
    structuralSharing: false,
  });

  return {
    result: data?.result,
    isOutdated: isPlaceholderData,
    isError: access.isError || isError,
    hasFailedCalendars: data?.hasFailedCalendars ?? false,
  };
}
