import { createDefaultSettings } from '@/domain/defaultSettings';
import { settingsSchema } from '@/domain/settings';

const LOCALE = {
  languageTag: 'de-DE',
  timeZone: 'Europe/Berlin',
  uses24HourClock: true,
  firstWeekday: 'sat',
};

test('the defaults are valid settings', () => {
  const settings = createDefaultSettings(LOCALE);

  expect(settingsSchema.parse(settings)).toEqual(settings);
});

test('the clock and the first weekday start from the locale', () => {
  expect(createDefaultSettings(LOCALE)).toMatchObject({ use24h: true, firstWeekday: 'sat' });
});

test('the currency starts as USD with no hourly value, whatever the locale', () => {
  expect(createDefaultSettings(LOCALE)).toMatchObject({ currency: 'USD', hourlyValueHundredths: 0 });
});

test.each([
  ['en-US', 1],
  ['en-GB', 2],
  ['en-IN', 2],
  ['fr-FR', 4],
  ['nl-NL', 4],
  ['de-DE', 5],
  ['cs-CZ', 5],
  ['sv-SE', 6],
  ['ko-KR', 6],
  ['ja-JP', 7],
  ['zh-CN', 7],
  // Other digits or other calendar systems.
  ['ar-EG', 4],
  ['th-TH', 4],
  ['fa-IR', 7],
  ['ja-JP-u-ca-japanese', 7],
  ['en-US-u-ca-hebrew', 1],
])('%s starts with date format %i', (languageTag, expected) => {
  expect(createDefaultSettings({ ...LOCALE, languageTag }).dateFormat).toBe(expected);
});
