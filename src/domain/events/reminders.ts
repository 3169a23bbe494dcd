import { joinWithAnd } from '../listFormat';
import { MAX_REMINDER_MINUTES } from '../settings';
import { formatCount } from '../text';
import { DAYS_PER_WEEK, MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../time';
import { formatDuration } from '../timeFormat';
import { parseWholeNumber } from '../wholeNumber';

export const MAX_REMINDER_COUNT = 5;

const MINUTES_PER_WEEK = DAYS_PER_WEEK * MINUTES_PER_DAY;

export const REMINDER_PRESET_MINUTES = [0, 5, 10, 15, 30, MINUTES_PER_HOUR, MINUTES_PER_DAY];

function formatOffset(minutes: number): string {
  if (minutes % MINUTES_PER_WEEK === 0) return formatCount(minutes / MINUTES_PER_WEEK, 'week');
  if (minutes % MINUTES_PER_DAY === 0) return formatCount(minutes / MINUTES_PER_DAY, 'day');
  if (minutes % MINUTES_PER_HOUR === 0) return formatCount(minutes / MINUTES_PER_HOUR, 'hour');
  return formatDuration(minutes);
}

/** `At the start`, `10 min before`, `1 day before` */
export function formatReminder(minutes: number): string {
  return minutes === 0 ? 'At the start' : `${formatOffset(minutes)} before`;
}

export function sortReminders(reminderMinutes: readonly number[]): number[] {
  return [...new Set(reminderMinutes)].sort((left, right) => left - right);
}

/** `None`, `10 min and 1 hour before`, `At the start and 5 min before` */
export function describeReminders(reminderMinutes: readonly number[]): string {
  const offsets = sortReminders(reminderMinutes).map((minutes) =>
    minutes === 0 ? formatReminder(0) : formatOffset(minutes),
  );
  if (offsets.length === 0) return 'None';
  return reminderMinutes.some((minutes) => minutes > 0)
    ? `${joinWithAnd(offsets)} before`
    : formatReminder(0);
}

/** `10 min before, and 1 alert set in another app`. Returns the empty string when there is no alarm. */
export function describeAlarms(reminderMinutes: readonly number[], otherAlarmCount: number): string {
  const descriptions = [
    reminderMinutes.length > 0 && describeReminders(reminderMinutes),
    otherAlarmCount > 0 && `${formatCount(otherAlarmCount, 'alert')} set in another app`,
  ];
  return descriptions.filter(Boolean).join(', and ');
}

export function parseReminderMinutes(text: string): { minutes: number } | { error: string } {
  const minutes = parseWholeNumber(text);
  if (minutes === null) return { error: 'Enter a whole number of minutes, like 45' };
  if (minutes > MAX_REMINDER_MINUTES) return { error: 'The most is 40,320 minutes, which is 4 weeks' };
  return { minutes };
}
