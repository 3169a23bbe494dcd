import { getEventDateRange, type EventTiming } from '../calendarEvent';
import {
  addDays,
  addMonths,
  fromEpochDay,
  getDateParts,
  getDayOffset,
  getWeekday,
  toEpochDay,
  type DateRange,
  type LocalDate,
} from '../localDate';
import type { RepeatRule } from '../repeatRule';
import { DAYS_PER_WEEK, MONTHS_PER_YEAR, MS_PER_DAY } from '../time';

export interface EventSeries {
  firstDate: LocalDate;
  rule: RepeatRule;
  /** The weekdays (Sunday is 0) of a weekly rule. When absent or empty, the weekday of `firstDate`. */
  weekdays?: readonly number[];
}

/** As in RFC 5545, a month that lacks the day of `firstDate` has no occurrence. */
function* generateMonthlyEpochDays(firstDate: LocalDate, monthStep: number): Generator<number> {
  const { year, month, day } = getDateParts(firstDate);
  for (let monthIndex = month - 1; ; monthIndex += monthStep) {
    const instant = new Date(Date.UTC(year, monthIndex, day));
    if (instant.getUTCDate() === day) {
      yield instant.getTime() / MS_PER_DAY;
    }
  }
}

/** Weeks start on Monday, the default of RFC 5545. `firstDate` is always an occurrence. */
function* generateWeeklyEpochDays({ firstDate, rule, weekdays }: EventSeries): Generator<number> {
  const toDayIndex = (weekday: number): number => (weekday + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  const firstEpochDay = toEpochDay(firstDate);
  const firstDayIndex = toDayIndex(getWeekday(firstDate));
  const dayIndexes = weekdays?.length ? weekdays.map(toDayIndex).sort((a, b) => a - b) : [firstDayIndex];
  yield firstEpochDay;
  for (let monday = firstEpochDay - firstDayIndex; ; monday += rule.interval * DAYS_PER_WEEK) {
    for (const dayIndex of dayIndexes) {
      if (monday + dayIndex > firstEpochDay) {
        yield monday + dayIndex;
      }
    }
  }
}

function* generateDailyEpochDays(firstDate: LocalDate, dayStep: number): Generator<number> {
  for (let epochDay = toEpochDay(firstDate); ; epochDay += dayStep) {
    yield epochDay;
  }
}

function generateEpochDays(series: EventSeries): Generator<number> {
  const { firstDate, rule } = series;
  switch (rule.frequency) {
    case 'daily':
      return generateDailyEpochDays(firstDate, rule.interval);
    case 'weekly':
      return generateWeeklyEpochDays(series);
    case 'monthly':
      return generateMonthlyEpochDays(firstDate, rule.interval);
    case 'yearly':
      return generateMonthlyEpochDays(firstDate, rule.interval * MONTHS_PER_YEAR);
  }
}

/** Returns the dates in `range` on which an occurrence starts, in ascending order. */
export function listOccurrenceDates(series: EventSeries, range: DateRange): LocalDate[] {
  const { interval, end } = series.rule;
  if (!Number.isInteger(interval) || interval < 1) {
    throw new RangeError(`interval must be a positive integer, received ${interval}`);
  }
  const firstEpochDay = toEpochDay(range.firstDate);
  const lastEpochDay = Math.min(
    toEpochDay(range.lastDate),
    end.type === 'date' ? toEpochDay(end.lastDate) : Infinity,
  );
  let remainingCount = end.type === 'count' ? end.occurrenceCount : Infinity;
  const dates: LocalDate[] = [];
  for (const epochDay of generateEpochDays(series)) {
    if (epochDay > lastEpochDay || remainingCount < 1) {
      break;
    }
    if (epochDay >= firstEpochDay) {
      dates.push(fromEpochDay(epochDay));
    }
    remainingCount -= 1;
  }
  return dates;
}

function shiftLastDate(series: EventSeries, remainingRange: DateRange, dayOffset: number): LocalDate {
  const { frequency } = series.rule;
  if (dayOffset === 0 || frequency === 'daily' || frequency === 'weekly') {
    return addDays(remainingRange.lastDate, dayOffset);
  }
  // Months differ in length, so a shift by days could drop or add the last occurrence.
  const first = getDateParts(remainingRange.firstDate);
  const last = getDateParts(listOccurrenceDates(series, remainingRange).at(-1) ?? remainingRange.firstDate);
  const monthCount = (last.year - first.year) * MONTHS_PER_YEAR + last.month - first.month;
  return addMonths(addDays(remainingRange.firstDate, dayOffset), monthCount);
}

/**
 * Returns the rule for the part of `series` from `splitDate` onward, once that part has moved by `dayOffset`.
 * A count includes deleted occurrences, as in RFC 5545.
 */
export function getRemainingRule(series: EventSeries, splitDate: LocalDate, dayOffset: number): RepeatRule {
  const { rule, firstDate } = series;
  switch (rule.end.type) {
    case 'never':
      return rule;
    case 'date': {
      const lastDate = shiftLastDate(
        series,
        { firstDate: splitDate, lastDate: rule.end.lastDate },
        dayOffset,
      );
      return { ...rule, end: { type: 'date', lastDate } };
    }
    case 'count': {
      const pastDates = listOccurrenceDates(series, { firstDate, lastDate: addDays(splitDate, -1) });
      const occurrenceCount = rule.end.occurrenceCount - pastDates.length;
      return { ...rule, end: { type: 'count', occurrenceCount } };
    }
  }
}

/** Moves `timing` to start on `date`, keeping its wall-clock start in the device zone and its duration. */
export function moveTimingToDate(timing: EventTiming, date: LocalDate): EventTiming {
  const dayOffset = getDayOffset(getEventDateRange(timing).firstDate, date);
  if (dayOffset === 0) {
    return timing;
  }
  if (timing.isAllDay) {
    return { isAllDay: true, firstDate: date, lastDate: addDays(timing.lastDate, dayOffset) };
  }
  const start = new Date(timing.startMs);
  const startMs = start.setDate(start.getDate() + dayOffset);
  return { isAllDay: false, startMs, endMs: startMs + timing.endMs - timing.startMs };
}
