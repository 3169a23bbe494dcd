import { openAppDatabase, type Database } from '@/database/database';
import { loadSettings, saveSettings } from '@/database/settingsRepository';
import type { DeviceLocale } from '@/domain/deviceLocale';
import type { LocalDate } from '@/domain/localDate';
import type { Settings } from '@/domain/settings';

import { createDemoEvents, DEMO_CALENDARS } from './sampleData/demoCalendar';
import { seedDemoGoalThemes } from './sampleData/goalThemes';
import { createLargeEvents, LARGE_CALENDARS } from './sampleData/largeCalendar';
import { seedDemoTodos, seedLargeTodos } from './sampleData/todos';
import type { CalendarState } from './standIns/calendar/InMemoryCalendarStore';
import { InMemoryDatabase } from './standIns/inMemoryDatabase';

// prettier-ignore
export const SCENARIO_NAMES = [
  'demo', 'first-launch', 'empty', 'denied', 'read-only', 'failing-writes', 'large', 'broken-database',
] as const;
export type ScenarioName = (typeof SCENARIO_NAMES)[number];

export interface Scenario {
  calendar: Partial<CalendarState>;
  settings: Partial<Settings>;
  seedDatabase?: (database: Database) => void;
}

export interface ScenarioData {
  calendarState: CalendarState;
  inMemoryDatabase: InMemoryDatabase;
}

const DEFAULT_CALENDAR_STATE: CalendarState = {
  permission: 'granted',
  permissionResponse: 'granted',
  shouldFailWrites: false,
  failingCalendarIds: [],
  calendars: DEMO_CALENDARS.slice(0, 2),
  events: [],
};

const RETURNING_USER: Partial<Settings> = {
  hasCompletedOnboarding: true,
  hasDismissedGestureHint: true,
  hourlyValueHundredths: 4000,
  firstWeekday: 'mon',
};

function createDemoScenario(today: LocalDate, calendar: Partial<CalendarState> = {}): Scenario {
  return {
    calendar: { calendars: DEMO_CALENDARS, events: createDemoEvents(today), ...calendar },
    settings: { ...RETURNING_USER, defaultReminderMinutes: 10, calendarRoles: { tracked: 'tracked' } },
    seedDatabase: (database) => {
      seedDemoTodos(database, today);
      seedDemoGoalThemes(database, today, 'mon');
    },
  };
}

export function getScenario(name: ScenarioName, today: LocalDate): Scenario {
  switch (name) {
    case 'demo':
      return createDemoScenario(today);
    case 'first-launch':
      return { calendar: { permission: 'undetermined' }, settings: {} };
    case 'empty':
    case 'broken-database':
      return { calendar: {}, settings: RETURNING_USER };
    case 'denied':
      return createDemoScenario(today, { permission: 'denied' });
    case 'read-only':
      return createDemoScenario(today, {
        calendars: DEMO_CALENDARS.map((calendar) => ({ ...calendar, isWritable: false })),
      });
    case 'failing-writes':
      return createDemoScenario(today, { shouldFailWrites: true });
    case 'large':
      return {
        calendar: { calendars: LARGE_CALENDARS, events: createLargeEvents(today) },
        settings: RETURNING_USER,
        seedDatabase: (database) => {
          seedLargeTodos(database, today);
          seedDemoGoalThemes(database, today, 'mon');
        },
      };
  }
}

export async function createScenarioData(scenario: Scenario, locale: DeviceLocale): Promise<ScenarioData> {
  const inMemoryDatabase = await InMemoryDatabase.create();
  const database = await openAppDatabase(inMemoryDatabase.asClient());
  saveSettings(database, { ...loadSettings(database, locale), ...scenario.settings });
  scenario.seedDatabase?.(database);
  // The stand-in mutates its state, so it must not share objects with the sample data.
  const calendarState = JSON.parse(JSON.stringify({ ...DEFAULT_CALENDAR_STATE, ...scenario.calendar }));
  return { calendarState, inMemoryDatabase };
}
