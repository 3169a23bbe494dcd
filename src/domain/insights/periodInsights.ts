import type { DeviceCalendar } from '../calendarEvent';
import { groupBy } from '../groupBy';
import { getMonthRange, type DateRange } from '../localDate';
import type { DayTotals, Total } from '../totals';
import { sumTotals } from '../totalSum';
import type { VisibleTimedEvent } from '../visibleEvent';
import type { CalendarDayTotal, MonthSummary, SeriesPart } from './monthSummary';
import type { InsightPeriod } from './period';

interface CalendarTotal {
  calendar: DeviceCalendar;
  total: Total;
}

interface BarSegment {
  /** Null for the calendars after the first `MAX_COLORED_CALENDAR_COUNT`, which share one segment. */
  calendar: DeviceCalendar | null;
  total: Total;
}

/** The planned time of one day or, in a year, of one month. */
export interface ChartBar {
  range: DateRange;
  total: Total;
  /** In the order of `PeriodInsights.calendarTotals`, without the calendars that add nothing. */
  segments: BarSegment[];
}

export interface SeriesTotal {
  seriesId: string;
  /** The occurrences in the period, each once. */
  occurrences: VisibleTimedEvent[];
  total: Total;
}

export interface PeriodInsights {
  period: InsightPeriod;
  planned: Total;
  previousPlanned: Total;
  days: DayTotals[];
  bars: ChartBar[];
  /** Largest first, like `costliestSeries`. */
  calendarTotals: CalendarTotal[];
  costliestSeries: SeriesTotal[];
}

interface InsightsInput {
  period: InsightPeriod;
  /** One for each month that `period.range` touches, in date order. */
  summaries: readonly MonthSummary[];
  previousPlanned: Total;
  calendars: readonly DeviceCalendar[];
}

/** More colors than this make a bar unreadable. */
export const MAX_COLORED_CALENDAR_COUNT = 6;
const MAX_SERIES_COUNT = 5;

function compareLargestFirst(left: { total: Total }, right: { total: Total }): number {
  return right.total.cost - left.total.cost || right.total.minutes - left.total.minutes;
}

function sumParts(parts: readonly { total: Total }[]): Total {
  return sumTotals(parts.map(({ total }) => total));
}

function sumByCalendar(
  calendarDays: readonly CalendarDayTotal[],
  calendars: readonly DeviceCalendar[],
): CalendarTotal[] {
  const daysByCalendarId = groupBy(calendarDays, ({ calendarId }) => calendarId);
  return calendars.flatMap((calendar) => {
    const days = daysByCalendarId.get(calendar.id);
    return days ? [{ calendar, total: sumParts(days) }] : [];
  });
}

function createSegments(
  calendarDays: readonly CalendarDayTotal[],
  calendars: DeviceCalendar[],
): BarSegment[] {
  const segments = sumByCalendar(calendarDays, calendars.slice(0, MAX_COLORED_CALENDAR_COUNT));
  const otherTotal = sumParts(sumByCalendar(calendarDays, calendars.slice(MAX_COLORED_CALENDAR_COUNT)));
  return otherTotal.minutes > 0 ? [...segments, { calendar: null, total: otherTotal }] : segments;
}

function createDayBars({ days, calendarDays }: MonthSummary, calendars: DeviceCalendar[]): ChartBar[] {
  const calendarDaysByDate = groupBy(calendarDays, ({ date }) => date);
  return days.map(({ date, planned }) => ({
    range: { firstDate: date, lastDate: date },
    total: planned,
    segments: createSegments(calendarDaysByDate.get(date) ?? [], calendars),
  }));
}

function createMonthBar({ days, calendarDays }: MonthSummary, calendars: DeviceCalendar[]): ChartBar {
  return {
    range: getMonthRange((days[0] as DayTotals).date),
    total: sumTotals(days.map(({ planned }) => planned)),
    segments: createSegments(calendarDays, calendars),
  };
}

/** An occurrence that crosses the end of a month is in the parts of both months. */
function listDistinctOccurrences(parts: readonly SeriesPart[]): VisibleTimedEvent[] {
  const occurrences = parts.flatMap((part) => part.occurrences);
  return [...new Map(occurrences.map((event) => [event.key, event])).values()];
}

function listCostliestSeries(seriesParts: readonly SeriesPart[]): SeriesTotal[] {
  return [...groupBy(seriesParts, ({ seriesId }) => seriesId)]
    .map(([seriesId, parts]) => ({ seriesId, parts, total: sumParts(parts) }))
    .filter(({ total }) => total.minutes > 0)
    .sort(compareLargestFirst)
    .slice(0, MAX_SERIES_COUNT)
    .map(({ seriesId, parts, total }) => ({ seriesId, total, occurrences: listDistinctOccurrences(parts) }));
}

export function createPeriodInsights(input: InsightsInput): PeriodInsights {
  const { period, summaries, previousPlanned, calendars } = input;
  const days = summaries.flatMap((summary) => summary.days);
  const calendarDays = summaries.flatMap((summary) => summary.calendarDays);
  const calendarTotals = sumByCalendar(calendarDays, calendars).sort(compareLargestFirst);
  const rankedCalendars = calendarTotals.map(({ calendar }) => calendar);
  const createBars = period.scope === 'year' ? createMonthBar : createDayBars;
  return {
    period,
    planned: sumTotals(days.map(({ planned }) => planned)),
    previousPlanned,
    days,
    bars: summaries.flatMap((summary) => createBars(summary, rankedCalendars)),
    calendarTotals,
    costliestSeries: listCostliestSeries(summaries.flatMap((summary) => summary.seriesParts)),
  };
}
