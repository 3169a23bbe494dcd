import { useStore } from 'zustand';

import { loadSettings, saveSettings } from '@/database/settingsRepository';
import type { CalendarView, Settings } from '@/domain/settings';

import { defineStore, useAppContext } from './appContext';
import { runDatabaseWrite } from './databaseWrite';

interface SettingsState {
  settings: Settings;
  /** Returns false, after showing a toast, when the write fails. */
  updateSettings: (changes: Partial<Settings>) => boolean;
  /** Changes the view even when the write fails, so that the calendar stays usable on a full disk. */
  setLastView: (view: CalendarView) => void;
  reload: () => void;
}

export const getSettingsStore = defineStore<SettingsState>((context, set, get) => {
  const { database, services } = context;
  return {
    settings: loadSettings(database, services.getLocale()),
    updateSettings: (changes) =>
      runDatabaseWrite(context, () => {
        saveSettings(database, changes);
        set({ settings: { ...get().settings, ...changes } });
      }),
    setLastView: (lastView) => {
      set({ settings: { ...get().settings, lastView } });
      runDatabaseWrite(
        context,
        () => saveSettings(database, { lastView }),
        'Couldn’t remember this view for next time.',
      );
    },
    reload: () => set({ settings: loadSettings(database, services.getLocale()) }),
  };
});

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(getSettingsStore(useAppContext()), (state) => state.settings[key]);
}

export function useUpdateSettings(): SettingsState['updateSettings'] {
  return getSettingsStore(useAppContext()).getState().updateSettings;
}
