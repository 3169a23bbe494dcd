import { HOURS_PER_DAY, MINUTES_PER_DAY, MINUTES_PER_HOUR } from './time';

/** Every parameter is a wall-clock minute of the day; see `getMinuteOfDay`. */
export interface TimeFormatter {
  /** `1:30 PM` or `13:30` */
  formatTime: (minuteOfDay: number) => string;
  /** `1:30` or `13:30`, for grids, where the position shows the half of the day. */
  formatShortTime: (minuteOfDay: number) => string;
  /** `1 PM` or `13:00` */
  formatHour: (minuteOfDay: number) => string;
  /** `1:30 – 3:00 PM`, `11:30 AM – 1:00 PM` or `13:30 – 15:00` */
  formatTimeRange: (startMinute: number, endMinute: number) => string;
}

const NOON_HOUR = 12;

function getHour(minuteOfDay: number): number {
  return Math.floor(minuteOfDay / MINUTES_PER_HOUR) % HOURS_PER_DAY;
}

function getDayPeriod(minuteOfDay: number): string {
  return getHour(minuteOfDay) < NOON_HOUR ? 'AM' : 'PM';
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

export function createTimeFormatter(use24h: boolean): TimeFormatter {
  const formatHourNumber = (minuteOfDay: number): string =>
    use24h ? padNumber(getHour(minuteOfDay)) : String(getHour(minuteOfDay) % NOON_HOUR || NOON_HOUR);
  const formatShortTime = (minuteOfDay: number): string =>
    `${formatHourNumber(minuteOfDay)}:${padNumber(minuteOfDay % MINUTES_PER_HOUR)}`;
  const formatTime = (minuteOfDay: number): string =>
    use24h ? formatShortTime(minuteOfDay) : `${formatShortTime(minuteOfDay)} ${getDayPeriod(minuteOfDay)}`;

  return {
    formatTime,
    formatShortTime,
    formatHour: (minuteOfDay) =>
      use24h ? formatShortTime(minuteOfDay) : `${formatHourNumber(minuteOfDay)} ${getDayPeriod(minuteOfDay)}`,
    formatTimeRange: (startMinute, endMinute) => {
      const isOneDay = startMinute <= endMinute && endMinute < MINUTES_PER_DAY;
      const hasOnePeriod = isOneDay && getDayPeriod(startMinute) === getDayPeriod(endMinute);
      return `${hasOnePeriod ? formatShortTime(startMinute) : formatTime(startMinute)} – ${formatTime(endMinute)}`;
    },
  };
}

/** `1 h 30 min`, `2 h`, `45 min` */
export function formatDuration(durationMinutes: number): string {
  const hourCount = Math.floor(durationMinutes / MINUTES_PER_HOUR);
  const minuteCount = durationMinutes % MINUTES_PER_HOUR;
  if (hourCount === 0) return `${minuteCount} min`;
  return minuteCount === 0 ? `${hourCount} h` : `${hourCount} h ${minuteCount} min`;
}

/** `1 h 30`, `2 h`, `45 min` */
export function formatShortDuration(durationMinutes: number): string {
  const hourCount = Math.floor(durationMinutes / MINUTES_PER_HOUR);
  const minuteCount = durationMinutes % MINUTES_PER_HOUR;
  return hourCount > 0 && minuteCount > 0
    ? `${hourCount} h ${padNumber(minuteCount)}`
    : formatDuration(durationMinutes);
}
