import { fromEpochDay, toEpochDay, type LocalDate } from './localDate';
import { HOURS_PER_DAY, MS_PER_DAY, MS_PER_MINUTE } from './time';

export interface ZonedTime {
  date: LocalDate;
  minuteOfDay: number;
}

const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    formatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  formatsByTimeZone.set(timeZone, format);
  return format;
}

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function isKnownTimeZone(timeZone: string): boolean {
  try {
    getFormat(timeZone);
    return true;
  } catch {
    return false;
  }
}

/** Returns the instant at which a UTC clock reads what a clock in `timeZone` reads at `instantMs`. */
function getWallClockMs(instantMs: number, timeZone: string): number {
  // The en-US text has the form `5/17/2027, 09:30`.
  const numbers = getFormat(timeZone).format(instantMs).split(/\D+/).map(Number);
  const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] = numbers;
  // With `hour12: false`, some engines write midnight as hour 24.
  return Date.UTC(year, month - 1, day, hour % HOURS_PER_DAY, minute);
}

export function getZonedTime(instantMs: number, timeZone: string): ZonedTime {
  const wallClockMs = getWallClockMs(instantMs, timeZone);
  const epochDay = Math.floor(wallClockMs / MS_PER_DAY);
  return { date: fromEpochDay(epochDay), minuteOfDay: (wallClockMs - epochDay * MS_PER_DAY) / MS_PER_MINUTE };
}

/** Returns the first instant of `date` in `timeZone`, which is 01:00 where a clock change skips midnight. */
export function getZonedDayStartMs(date: LocalDate, timeZone: string): number {
  const midnightMs = toEpochDay(date) * MS_PER_DAY;
  // The offsets a day earlier and a day later are those on either side of any clock change.
  const candidates = [midnightMs - MS_PER_DAY, midnightMs + MS_PER_DAY].map(
    (probeMs) => midnightMs - (getWallClockMs(probeMs, timeZone) - probeMs),
  );
  return Math.min(...candidates.filter((instantMs) => getWallClockMs(instantMs, timeZone) >= midnightMs));
}
