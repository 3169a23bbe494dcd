import { useStore } from 'zustand';

import type { BackupCounts } from '@/domain/backup/backupContents';

import { useAppContext } from './appContext';
import { useGoalThemeTexts } from './goalThemes';
import { getTodoStore } from './todos/todoStore';

/** Counts what a backup made now would hold. */
export function useStoredCounts(): BackupCounts {
  const { todos, folders } = useStore(getTodoStore(useAppContext()));
  return {
    todos: todos.length,
    folders: folders.length,
    checks: todos.reduce((count, todo) => count + todo.checkedDates.length, 0),
    themes: useGoalThemeTexts().size,
  };
}
