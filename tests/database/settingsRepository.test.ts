import { openAppDatabase } from '@/database/database';
import { loadSettings, saveSettings } from '@/database/settingsRepository';

import { InMemoryDatabase } from '../../dev/standIns/inMemoryDatabase';

const US_LOCALE = {
  languageTag: 'en-US',
  timeZone: 'America/New_York',
  uses24HourClock: false,
  firstWeekday: 'sun',
};
const GERMAN_LOCALE = {
  languageTag: 'de-DE',
  timeZone: 'Europe/Berlin',
  uses24HourClock: true,
  firstWeekday: 'mon',
};

const CHANGED_SETTINGS = {
  hourlyValueHundredths: 1990,
  currency: 'JPY',
  showCost: false,
  orientation: 'horizontal',
  dateFormat: 8,
  use24h: true,
  firstWeekday: 'sat',
  density: 'compact',
  showWeekNumbers: false,
  highlightToday: false,
  showTodosOnCalendar: false,
  monthWeeks: 1,
  hourHeight: 240,
  lastView: 'month',
  defaultReminderMinutes: 0,
  appearance: 'dark',
  accent: 'rose',
  companionLinkTemplate: 'tracker://new?start={start}',
  manuallySortedListIds: ['inbox'],
  hiddenCalendarIds: ['work', 'it\'s "quoted"'],
  calendarRoles: { family: 'notCounted' },
  lastPlannedCalendarId: 'personal',
  hasCompletedOnboarding: true,
  hasDismissedGestureHint: true,
  hasRequestedNotifications: true,
  lastBackupMs: 1_799_857_200_000,
};

let database;

beforeEach(async () => {
  database = await openAppDatabase((await InMemoryDatabase.create()).asClient());
});

test('the first load takes its defaults from the locale', () => {
  expect(loadSettings(database, GERMAN_LOCALE)).toMatchObject({
    dateFormat: 5,
    use24h: true,
    firstWeekday: 'mon',
  });
});

test('a later change of locale leaves the settings as they are', () => {
  const firstSettings = loadSettings(database, US_LOCALE);

  expect(loadSettings(database, GERMAN_LOCALE)).toEqual(firstSettings);
});

test('every setting is read back as it was saved', () => {
  loadSettings(database, US_LOCALE);

  saveSettings(database, CHANGED_SETTINGS);

  expect(loadSettings(database, US_LOCALE)).toEqual(CHANGED_SETTINGS);
});

test('saving one setting, even as null, changes no other', () => {
  loadSettings(database, US_LOCALE);
  saveSettings(database, CHANGED_SETTINGS);

  saveSettings(database, { defaultReminderMinutes: null });

  expect(loadSettings(database, US_LOCALE)).toEqual({ ...CHANGED_SETTINGS, defaultReminderMinutes: null });
});
