import { getEventDateRange } from '@/domain/calendarEvent';
import type { EventSeries } from '@/domain/events/eventSeries';
import { compareSeries } from '@/domain/events/seriesComparison';
import { addDays, getWeekday, isDateInRange, type DateRange, type LocalDate } from '@/domain/localDate';
import type { EventRecurrence, RepeatFrequency } from '@/domain/repeatRule';
import { getZonedTime, isKnownTimeZone } from '@/domain/zonedTime';

import type { AndroidOccurrence } from './androidOccurrence';
import type { NativeEvent } from './calendarProvider';
import { isCanceled } from './nativeEvents';
import { listNativeEvents } from './nativeListing';
import { readRule } from './nativeRules';
import { parseInstantMs, readTiming } from './nativeTiming';

/** How far to look on each side of an occurrence: `periodCount` repeats, and at least `minDayCount` days. */
interface Horizon {
  minDayCount: number;
  periodCount: number;
}

/** Short, because it delays the event's screen. */
const DESCRIPTION_HORIZON: Horizon = { minDayCount: 35, periodCount: 2 };
/** Over a year, so that every month is seen; four periods reach the next February 29. */
const WRITE_HORIZON: Horizon = { minDayCount: 430, periodCount: 4 };
const PERIOD_DAY_COUNTS: Record<RepeatFrequency, number> = { daily: 1, weekly: 7, monthly: 31, yearly: 366 };

/**
 * Android reveals only the frequency, interval and end of a rule, and writing a rule erases its other parts.
 * The listed occurrences show whether there are any.
 */
export interface SeriesInspection {
  series: EventSeries;
  /** The zone in which the series repeats. The dates here are in that zone. */
  timeZone: string;
  occurrenceDate: LocalDate;
  isSimple: boolean;
  /** True when a later occurrence was deleted or modified; a copy of the series would restore it. */
  hasLaterGaps: boolean;
  hasLaterExceptionRows: boolean;
  /** In ascending order. */
  instances: NativeEvent[];
  nextInstance: NativeEvent | undefined;
}

export function getStartMs(event: NativeEvent): number {
  return parseInstantMs(event.startDate);
}

function getSurroundingRange(date: LocalDate, dayCount: number): DateRange {
  return { firstDate: addDays(date, -dayCount), lastDate: addDays(date, dayCount) };
}

/** Lists the instances and the exception rows of the series that `occurrence` belongs to. */
export async function listSeriesEvents(
  { calendar, event }: AndroidOccurrence,
  range = getSurroundingRange(getEventDateRange(event).firstDate, WRITE_HORIZON.minDayCount),
): Promise<NativeEvent[]> {
  const events = await listNativeEvents(calendar, range);
  return events.filter((item) => (item.originalId ?? item.id) === event.seriesId && !isCanceled(item));
}

/** Resolves to null when the rule or the zone is unreadable. */
export async function inspectSeries(
  occurrence: AndroidOccurrence,
  horizon = WRITE_HORIZON,
): Promise<SeriesInspection | null> {
  const { row, nativeEvent, event } = occurrence;
  const timeZone = event.isAllDay ? 'UTC' : row.timeZone;
  if (!row.recurrenceRule || !timeZone || !isKnownTimeZone(timeZone)) {
    return null;
  }
  const rule = readRule(row.recurrenceRule, getStartMs(row), timeZone);
  if (!rule) {
    return null;
  }
  const getStartDate = (item: NativeEvent): LocalDate => getZonedTime(getStartMs(item), timeZone).date;
  const series = { firstDate: getStartDate(row), rule };
  const occurrenceDate = getStartDate(nativeEvent);
  const periodDayCount = PERIOD_DAY_COUNTS[rule.frequency] * rule.interval;
  const dayCount = Math.max(horizon.minDayCount, periodDayCount * horizon.periodCount);
  const range = getSurroundingRange(occurrenceDate, dayCount);

  // `range` is in the zone of the series and the query in that of the device, hence the extra day.
  const seriesEvents = await listSeriesEvents(occurrence, getSurroundingRange(occurrenceDate, dayCount + 1));
  const instances = seriesEvents.filter(({ id }) => id === event.id);
  const listedDates = instances.map(getStartDate).filter((date) => isDateInRange(date, range));
  const { isSimple, missingDates } = compareSeries(series, listedDates, range);
  const startMs = getStartMs(nativeEvent);
  return {
    series,
    timeZone,
    occurrenceDate,
    isSimple,
    hasLaterGaps: missingDates.some((date) => date > occurrenceDate),
    hasLaterExceptionRows: seriesEvents.some((item) => item.id !== event.id && getStartMs(item) >= startMs),
    instances,
    nextInstance: instances.find((instance) => getStartMs(instance) > startMs),
  };
}

export async function readAndroidRecurrence(occurrence: AndroidOccurrence): Promise<EventRecurrence | null> {
  if (occurrence.rowType === 'single') {
    return null;
  }
  const inspection = await inspectSeries(occurrence, DESCRIPTION_HORIZON);
  if (!inspection) {
    return { rule: null, isCustom: true, weekdays: [] };
  }
  const { series, isSimple, instances } = inspection;
  const weekdays = (series.rule.frequency === 'weekly' ? instances : []).map((instance) =>
    getWeekday(getEventDateRange(readTiming(instance, 'utc')).firstDate),
  );
  return { rule: series.rule, isCustom: !isSimple, weekdays: [...new Set(weekdays)].sort((a, b) => a - b) };
}
