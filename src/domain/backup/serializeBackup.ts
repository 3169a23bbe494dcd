import { groupBy } from '../groupBy';
import { toLocalDate } from '../localDate';
import type { Backup } from './backupContents';
import { BACKUP_FORMAT, BACKUP_VERSION } from './backupSchema';

export function getBackupFileName(exportedMs: number): string {
  return `${BACKUP_FORMAT}-${toLocalDate(exportedMs)}.json`;
}

export function serializeBackup({ exportedMs, contents }: Backup): string {
  const checksByTodoId = groupBy(contents.checks, (check) => check.todoId);
  const skipsByTodoId = groupBy(contents.skips, (skip) => skip.todoId);
  const json = JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: new Date(exportedMs).toISOString(),
    settings: contents.settings,
    folders: contents.folders,
    todos: contents.todos.map((todo) => ({
      ...todo,
      checks: (checksByTodoId.get(todo.id) ?? []).map(({ date, checkedAt }) => ({ date, checkedAt })),
      skippedDates: (skipsByTodoId.get(todo.id) ?? []).map(({ date }) => date),
    })),
    themes: contents.themes,
  });
  // With the user's own replacement characters escaped, an unescaped one marks bytes that failed to decode.
  return json.replaceAll('\uFFFD', '\\ufffd');
}
