import type { BackupContents } from '@/domain/backup/backupContents';
import { portableSettingsSchema } from '@/domain/settings';

import type { Database } from './database';
import { loadGoalThemes, replaceGoalThemes } from './goalThemeRepository';
import { settingsTable } from './schema/settings';
import { saveSettings } from './settingsRepository';
import { readTodoData } from './todoQueries';
import { replaceTodoData } from './todoRepository';

/** The settings row must exist. Its device-specific columns are left out. */
export function readBackupContents(database: Database): BackupContents {
  const [settingsRow] = database.select().from(settingsTable).all();
  return {
    ...readTodoData(database),
    settings: portableSettingsSchema.parse(settingsRow),
    themes: loadGoalThemes(database),
  };
}

/** Writes all of `contents` or throws and writes nothing. Event colors and device-specific settings stay. */
export function replaceBackupContents(database: Database, contents: BackupContents): void {
  database.transaction((transaction) => {
    replaceTodoData(transaction, contents);
    replaceGoalThemes(transaction, contents.themes);
    saveSettings(transaction, contents.settings);
  });
}
