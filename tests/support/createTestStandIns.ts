import { toLocalDate } from '@/domain/localDate';

import { createScenarioData, getScenario } from '../../dev/scenarios';
import { InMemoryCalendarStore } from '../../dev/standIns/calendar/InMemoryCalendarStore';
import { createStandIns } from '../../dev/standIns/createStandIns';

const DEFAULT_LOCALE = {
  languageTag: 'en-US',
  timeZone: 'America/New_York',
  uses24HourClock: false,
  firstWeekday: 'mon',
};

/**
 * Starts from a preview scenario. The default, `empty`, is a returning user at $40 an hour with the calendars
 * `work` and `personal`. `now` is a wall-clock time in the test's zone, by default a Wednesday. `calendar` and
 * `settings` override the scenario's, and `configure` receives the stand-ins before the app starts.
 */
export async function createTestStandIns({
  scenario = 'empty',
  now = '2027-01-13T11:20',
  events = undefined,
  calendar = {},
  settings = {},
  locale = {},
  seedDatabase = undefined,
  configure = undefined,
} = {}) {
  const nowMs = Date.parse(now);
  const deviceLocale = { ...DEFAULT_LOCALE, ...locale };
  const base = getScenario(scenario, toLocalDate(nowMs));
  const { calendarState, inMemoryDatabase } = await createScenarioData(
    {
      calendar: { ...base.calendar, ...(events && { events }), ...calendar },
      settings: { ...base.settings, ...settings },
      seedDatabase: seedDatabase ?? base.seedDatabase,
    },
    deviceLocale,
  );
  const calendarStore = new InMemoryCalendarStore(calendarState);
  const standIns = createStandIns({ calendarStore, inMemoryDatabase, nowMs, locale: deviceLocale });
  configure?.(standIns);
  return standIns;
}
