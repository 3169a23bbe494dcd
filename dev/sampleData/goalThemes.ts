import type { Database } from '@/database/database';
import { goalThemesTable } from '@/database/schema/goalThemes';
import type { FirstWeekday, LocalDate } from '@/domain/localDate';
import { getPeriodKey, PERIOD_SCOPES } from '@/domain/periodKey';

const DEMO_THEMES = {
  life: 'Make things that last, with people I love',
  year: 'Publish the book',
  month: 'Build the writing habit',
  week: 'Finish the first draft',
  day: 'One thing at a time',
};

export function seedDemoGoalThemes(database: Database, today: LocalDate, firstWeekday: FirstWeekday): void {
  const rows = PERIOD_SCOPES.map((scope) => ({
    scope,
    periodKey: getPeriodKey(scope, today, firstWeekday),
    text: DEMO_THEMES[scope],
  }));
  database.insert(goalThemesTable).values(rows).run();
}
