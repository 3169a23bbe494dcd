import type { GoalTheme } from '../goalTheme';
import type { TodoData } from '../todos/todo';
import type { BackupFile } from './backupSchema';

/** Everything that a backup saves and a restore replaces. */
export interface BackupContents extends TodoData {
  settings: BackupFile['settings'];
  themes: readonly GoalTheme[];
}

export interface Backup {
  exportedMs: number;
  contents: BackupContents;
}

export type BackupCounts = Record<'todos' | 'folders' | 'checks' | 'themes', number>;

export function countBackupContents({ todos, folders, checks, themes }: BackupContents): BackupCounts {
  return { todos: todos.length, folders: folders.length, checks: checks.length, themes: themes.length };
}
