import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { PeriodScope } from '../../domain/periodKey';

export const goalThemesTable = sqliteTable(
  'goal_themes',
  {
    scope: text().$type<PeriodScope>().notNull(),
    periodKey: text().notNull(),
    text: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.scope, table.periodKey] })],
);
