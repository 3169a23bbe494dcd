import { and, eq } from 'drizzle-orm';

import { MAX_GOAL_THEME_LENGTH, type GoalTheme } from '@/domain/goalTheme';
import { countCodePoints } from '@/domain/text';

import { selectRows } from './bulkStatements';
import type { Database } from './database';
import { goalThemesTable } from './schema/goalThemes';

export function loadGoalThemes(database: Database): GoalTheme[] {
  return database.select().from(goalThemesTable).orderBy(goalThemesTable.periodKey).all();
}

/** An empty `text` deletes the theme of that period. */
export function saveGoalTheme(database: Database, theme: GoalTheme): void {
  const { scope, periodKey, text } = theme;
  const textLength = countCodePoints(text);
  if (textLength > MAX_GOAL_THEME_LENGTH) {
    throw new RangeError(
      `text must have at most ${MAX_GOAL_THEME_LENGTH} code points, received ${textLength}`,
    );
  }

  if (text === '') {
    database
      .delete(goalThemesTable)
      .where(and(eq(goalThemesTable.scope, scope), eq(goalThemesTable.periodKey, periodKey)))
      .run();
  } else {
    database
      .insert(goalThemesTable)
      .values(theme)
      .onConflictDoUpdate({ target: [goalThemesTable.scope, goalThemesTable.periodKey], set: { text } })
      .run();
  }
}

/** Runs two statements, so the caller passes its transaction. */
export function replaceGoalThemes(transaction: Database, themes: readonly GoalTheme[]): void {
  transaction.delete(goalThemesTable).run();
  transaction.insert(goalThemesTable).select(selectRows(goalThemesTable, themes)).run();
}
