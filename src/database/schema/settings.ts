import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Settings } from '../../domain/settings';

/** Holds exactly one row. */
export const settingsTable = sqliteTable('settings', {
  id: integer().primaryKey(),
  hourlyValueHundredths: integer().notNull(),
  currency: text().$type<Settings['currency']>().notNull(),
  showCost: integer({ mode: 'boolean' }).notNull(),
  orientation: text().$type<Settings['orientation']>().notNull(),
  dateFormat: integer().$type<Settings['dateFormat']>().notNull(),
  use24h: integer('use_24h', { mode: 'boolean' }).notNull(),
  firstWeekday: text().$type<Settings['firstWeekday']>().notNull(),
  density: text().$type<Settings['density']>().notNull(),
  showWeekNumbers: integer({ mode: 'boolean' }).notNull(),
  highlightToday: integer({ mode: 'boolean' }).notNull(),
  showTodosOnCalendar: integer({ mode: 'boolean' }).notNull(),
  monthWeeks: integer().notNull(),
  hourHeight: integer().notNull(),
  lastView: text().$type<Settings['lastView']>().notNull(),
  defaultReminderMinutes: integer(),
  appearance: text().$type<Settings['appearance']>().notNull(),
  accent: text().$type<Settings['accent']>().notNull(),
  companionLinkTemplate: text(),
  manuallySortedListIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  hiddenCalendarIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  calendarRoles: text({ mode: 'json' }).$type<Settings['calendarRoles']>().notNull(),
  lastPlannedCalendarId: text(),
  hasCompletedOnboarding: integer({ mode: 'boolean' }).notNull(),
  hasDismissedGestureHint: integer({ mode: 'boolean' }).notNull(),
  hasRequestedNotifications: integer({ mode: 'boolean' }).notNull(),
  lastBackupMs: integer(),
});
