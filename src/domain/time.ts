export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60_000;
export const MINUTES_PER_HOUR = 60;
export const HOURS_PER_DAY = 24;
export const MINUTES_PER_DAY = HOURS_PER_DAY * MINUTES_PER_HOUR;
export const MS_PER_HOUR = MINUTES_PER_HOUR * MS_PER_MINUTE;
export const MS_PER_DAY = MINUTES_PER_DAY * MS_PER_MINUTE;
export const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;

/** Returns the elapsed time, which differs from the wall-clock difference across a clock change. */
export function getElapsedMinutes(startMs: number, endMs: number): number {
  return Math.round((endMs - startMs) / MS_PER_MINUTE);
}

/** Returns the wall-clock minute of `instantMs` in the device zone, from 0 to 1439. */
export function getMinuteOfDay(instantMs: number): number {
  const instant = new Date(instantMs);
  return instant.getHours() * MINUTES_PER_HOUR + instant.getMinutes();
}
