import { DAYS_PER_WEEK, MS_PER_DAY } from './time';

/** A calendar date without a zone, as `YYYY-MM-DD`. Two dates compare correctly as strings. */
export type LocalDate = string;

/** Both dates are included. */
export interface DateRange {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

export interface DateParts {
  year: number;
  /** January is 1. */
  month: number;
  day: number;
}

export const FIRST_WEEKDAYS = ['mon', 'sun', 'sat'] as const;
export type FirstWeekday = (typeof FIRST_WEEKDAYS)[number];

const WEEKDAY_INDEXES: Record<FirstWeekday, number> = { sun: 0, mon: 1, sat: 6 };
const LOCAL_DATE_PATTERN = /^[1-9]\d{3}-\d{2}-\d{2}$/;

function joinDateParts({ year, month, day }: DateParts): LocalDate {
  return `${year}-${month < 10 ? '0' : ''}${month}-${day < 10 ? '0' : ''}${day}`;
}

export function getDateParts(date: LocalDate): DateParts {
  return { year: Number(date.slice(0, 4)), month: Number(date.slice(5, 7)), day: Number(date.slice(8, 10)) };
}

/** Returns the number of days from 1970-01-01 to `date`. */
export function toEpochDay(date: LocalDate): number {
  const { year, month, day } = getDateParts(date);
  return Date.UTC(year, month - 1, day) / MS_PER_DAY;
}

export function fromEpochDay(epochDay: number): LocalDate {
  const instant = new Date(epochDay * MS_PER_DAY);
  return joinDateParts({
    year: instant.getUTCFullYear(),
    month: instant.getUTCMonth() + 1,
    day: instant.getUTCDate(),
  });
}

/** Builds a date; a `month` or `day` outside its range carries over, as in `Date.UTC`. */
export function createDate({ year, month, day }: DateParts): LocalDate {
  return fromEpochDay(Date.UTC(year, month - 1, day) / MS_PER_DAY);
}

export function isLocalDate(text: string): boolean {
  return LOCAL_DATE_PATTERN.test(text) && fromEpochDay(toEpochDay(text)) === text;
}

/** Returns the date of `instantMs` in the device zone. */
export function toLocalDate(instantMs: number): LocalDate {
  const instant = new Date(instantMs);
  return joinDateParts({
    year: instant.getFullYear(),
    month: instant.getMonth() + 1,
    day: instant.getDate(),
  });
}

/** Returns the instant of wall-clock `minuteOfDay` on `date` in the device zone; 1440 is the next midnight. */
export function toInstantMs(date: LocalDate, minuteOfDay = 0): number {
  const { year, month, day } = getDateParts(date);
  return new Date(year, month - 1, day, 0, minuteOfDay).getTime();
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Adds `monthCount` months, clamping the day to the last day of the resulting month. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  const { year, month, day } = getDateParts(date);
  const unclampedDate = createDate({ year, month: month + monthCount, day });
  const monthEnd = createDate({ year, month: month + monthCount + 1, day: 0 });
  return unclampedDate < monthEnd ? unclampedDate : monthEnd;
}

export function getDayOffset(fromDate: LocalDate, toDate: LocalDate): number {
  return toEpochDay(toDate) - toEpochDay(fromDate);
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: LocalDate): number {
  return new Date(toEpochDay(date) * MS_PER_DAY).getUTCDay();
}

export function getFirstWeekdayIndex(firstWeekday: FirstWeekday): number {
  return WEEKDAY_INDEXES[firstWeekday];
}

/** Returns the seven weekday indexes in display order. */
export function listWeekdays(firstWeekday: FirstWeekday): number[] {
  return Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => (WEEKDAY_INDEXES[firstWeekday] + index) % DAYS_PER_WEEK,
  );
}

export function createDateRange(firstDate: LocalDate, dayCount: number): DateRange {
  return { firstDate, lastDate: addDays(firstDate, dayCount - 1) };
}

export function getWeekRange(date: LocalDate, firstWeekday: FirstWeekday): DateRange {
  const dayIndex = (getWeekday(date) - WEEKDAY_INDEXES[firstWeekday] + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return createDateRange(addDays(date, -dayIndex), DAYS_PER_WEEK);
}

export function getMonthRange(date: LocalDate): DateRange {
  const { year, month } = getDateParts(date);
  return {
    firstDate: joinDateParts({ year, month, day: 1 }),
    lastDate: createDate({ year, month: month + 1, day: 0 }),
  };
}

export function getYearRange(date: LocalDate): DateRange {
  const { year } = getDateParts(date);
  return { firstDate: `${year}-01-01`, lastDate: `${year}-12-31` };
}

export function listDates({ firstDate, lastDate }: DateRange): LocalDate[] {
  const firstEpochDay = toEpochDay(firstDate);
  const dayCount = toEpochDay(lastDate) - firstEpochDay + 1;
  return Array.from({ length: dayCount }, (_, index) => fromEpochDay(firstEpochDay + index));
}

export function isDateInRange(date: LocalDate, { firstDate, lastDate }: DateRange): boolean {
  return date >= firstDate && date <= lastDate;
}
