import type { DeviceLocale } from './deviceLocale';
import type { DateFormat, Settings } from './settings';

const SAMPLE_DATE = new Date(2033, 10, 22);

/** Returns the date format whose field order and separator are closest to those of `languageTag`. */
function detectDateFormat(languageTag: string): DateFormat {
  const parts = new Intl.DateTimeFormat(languageTag, {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  }).formatToParts(SAMPLE_DATE);
  const firstField = parts.find((part) => part.type !== 'literal')?.type;
  const separator = parts.find((part) => part.type === 'literal')?.value.trim();

  if (firstField === 'year') return separator === '/' ? 7 : 6;
  if (firstField === 'month') return 1;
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
