import { z } from 'zod';

import { CURRENCY_CODES } from './cost';
import { FIRST_WEEKDAYS } from './localDate';
import { CALENDAR_ROLES } from './visibleEvent';

export const CALENDAR_VIEWS = ['day', 'twoDays', 'threeDays', 'fiveDays', 'week', 'month'] as const;
export const ACCENT_NAMES = ['graphite', 'blue', 'green', 'violet', 'orange', 'rose'] as const;
export const DATE_FORMATS = [1, 2, 3, 4, 5, 6, 7, 8] as const;
export const MAX_HOURLY_VALUE_HUNDREDTHS = 10_000_000;
export const MIN_HOUR_HEIGHT = 24;
export const MAX_HOUR_HEIGHT = 240;
export const MAX_MONTH_WEEKS = 6;
/** Four weeks, the longest offset that synced calendars accept. */
export const MAX_REMINDER_MINUTES = 40_320;

/** The settings that are meaningful on any phone, and that a backup therefore holds. */
export const portableSettingsSchema = z.object({
  hourlyValueHundredths: z.int().min(0).max(MAX_HOURLY_VALUE_HUNDREDTHS),
  currency: z.enum(CURRENCY_CODES),
  showCost: z.boolean(),
  orientation: z.enum(['vertical', 'horizontal']),
  dateFormat: z.literal(DATE_FORMATS),
  use24h: z.boolean(),
  firstWeekday: z.enum(FIRST_WEEKDAYS),
  density: z.enum(['compact', 'normal', 'comfortable']),
  showWeekNumbers: z.boolean(),
  highlightToday: z.boolean(),
  showTodosOnCalendar: z.boolean(),
  monthWeeks: z.int().min(1).max(MAX_MONTH_WEEKS),
  hourHeight: z.int().min(MIN_HOUR_HEIGHT).max(MAX_HOUR_HEIGHT),
  lastView: z.enum(CALENDAR_VIEWS),
  defaultReminderMinutes: z.int().min(0).max(MAX_REMINDER_MINUTES).nullable(),
  appearance: z.enum(['system', 'light', 'dark']),
  accent: z.enum(ACCENT_NAMES),
  /** Null selects the default companion app. */
  companionLinkTemplate: z.string().nullable(),
  /** The ids of the todo lists that are in manual order. */
  manuallySortedListIds: z.array(z.string()),
});

export const settingsSchema = portableSettingsSchema.extend({
  hiddenCalendarIds: z.array(z.string()),
  calendarRoles: z.record(z.string(), z.enum(CALENDAR_ROLES)),
  lastPlannedCalendarId: z.string().nullable(),
  hasCompletedOnboarding: z.boolean(),
  hasDismissedGestureHint: z.boolean(),
  hasRequestedNotifications: z.boolean(),
  lastBackupMs: z.int().nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type CalendarView = Settings['lastView'];
export type AccentName = Settings['accent'];
export type DateFormat = Settings['dateFormat'];
export type Density = Settings['density'];
