import { useStore } from 'zustand';

import type { Database } from '@/database/database';
import { loadGoalThemes, saveGoalTheme } from '@/database/goalThemeRepository';
import type { GoalTheme, GoalThemeTexts } from '@/domain/goalTheme';

import { defineStore, useAppContext } from './appContext';
import { runDatabaseWrite } from './databaseWrite';

interface GoalThemeState {
  texts: GoalThemeTexts;
  /** An empty `text` deletes the theme. Returns false, after showing a toast, when the write fails. */
  saveTheme: (theme: GoalTheme) => boolean;
  /** Reads everything again, after a write that bypassed `saveTheme`. */
  reload: () => void;
}

function loadTexts(database: Database): GoalThemeTexts {
  return new Map(loadGoalThemes(database).map(({ periodKey, text }) => [periodKey, text]));
}

export const getGoalThemeStore = defineStore<GoalThemeState>((context, set, get) => ({
  texts: loadTexts(context.database),
  saveTheme: (theme) =>
    runDatabaseWrite(context, () => {
      saveGoalTheme(context.database, theme);
      const texts = new Map(get().texts);
      if (theme.text === '') {
        texts.delete(theme.periodKey);
      } else {
        texts.set(theme.periodKey, theme.text);
      }
      set({ texts });
    }),
  reload: () => set({ texts: loadTexts(context.database) }),
}));

export function useGoalThemeTexts(): GoalThemeTexts {
  return useStore(getGoalThemeStore(useAppContext()), (state) => state.texts);
}
