import type { DeviceLocale } from './deviceLocale';
import { normalizeNumberText } from './numberText';
import type { DateFormat, Settings } from './settings';

/**
 * Returns the date format whose field order and separator are closest to those of `languageTag`. It reads a
 * formatted sample, so that it does not depend on how an engine labels the fields in `formatToParts`.
 */
function detectDateFormat(languageTag: string): DateFormat {
  // A Unicode extension can select another calendar system, as in `ja-JP-u-ca-japanese`.
  const dateTimeFormat = new Intl.DateTimeFormat(languageTag.replace(/-u-.*/, ''), {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  const sample = normalizeNumberText(dateTimeFormat.format(new Date(2033, 10, 22, 12)));
  const [, firstField = '', separator] = /(\d+)(\D)/.exec(sample) ?? [];

  // Thai and Persian dates count years from another epoch, so the year is identified by its length.
  if (firstField.length === 4) return separator === '/' ? 7 : 6;
  if (firstField === '11') return 1;
  if (separator === '.') return 5;
  return languageTag.startsWith('en') ? 2 : 4;
}

export function createDefaultSettings(locale: DeviceLocale): Settings {
  return {
    hourlyValueHundredths: 0,
    currency: 'USD',
    showCost: true,
    orientation: 'vertical',
    dateFormat: detectDateFormat(locale.languageTag),
    use24h: locale.uses24HourClock,
    firstWeekday: locale.firstWeekday,
    density: 'normal',
    showWeekNumbers: true,
    highlightToday: true,
    showTodosOnCalendar: true,
    monthWeeks: 6,
    hourHeight: 56,
    lastView: 'day',
    defaultReminderMinutes: null,
    appearance: 'system',
    accent: 'graphite',
    companionLinkTemplate: null,
    manuallySortedListIds: [],
    hiddenCalendarIds: [],
    calendarRoles: {},
    lastPlannedCalendarId: null,
    hasCompletedOnboarding: false,
    hasDismissedGestureHint: false,
    hasRequestedNotifications: false,
    lastBackupMs: null,
  };
}
