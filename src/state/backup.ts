import { useStore } from 'zustand';

import { readBackupContents, replaceBackupContents } from '@/database/backupRepository';
import type { Backup, BackupContents } from '@/domain/backup/backupContents';
import { findSizeError, parseBackup, type BackupParseResult } from '@/domain/backup/parseBackup';
import { getBackupFileName, serializeBackup } from '@/domain/backup/serializeBackup';
import type { PickedFile } from '@/services/fileSharing';

import { defineStore, useAppContext, type AppContextValue } from './appContext';
import { getGoalThemeStore } from './goalThemes';
import { getSettingsStore } from './settings';
import { getToastStore } from './toast';
import { getTodoStore } from './todos/todoStore';

type BackupOperation = 'export' | 'read' | 'restore' | 'undo';

interface BackupState {
  runningOperation: BackupOperation | null;
  /** The chosen file, from its validation until the user confirms or dismisses it. */
  pickResult: BackupParseResult | null;
  /** What the latest restore replaced. It lasts until the app closes. */
  replacedContents: BackupContents | null;
  exportBackup: () => Promise<void>;
  pickBackup: () => Promise<void>;
  dismissPickResult: () => void;
  /** Resolves to whether the data was replaced. */
  restoreBackup: (backup: Backup) => Promise<boolean>;
  undoRestore: () => Promise<void>;
}

const FAILURE_MESSAGES: Record<BackupOperation, string> = {
  export: 'Couldn’t make the backup. Check that the phone has free storage.',
  read: 'Couldn’t read that file. Check that it is downloaded and is a Hourworth backup.',
  restore: 'Couldn’t restore the backup. Nothing was changed.',
  undo: 'Couldn’t undo the restore. Nothing was changed.',
};

function waitForNextFrame(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}

async function readBackupFile(file: PickedFile): Promise<BackupParseResult> {
  const sizeError = findSizeError(file.byteCount);
  return sizeError === null ? parseBackup(await file.readText()) : { error: sizeError };
}

function replaceContents(context: AppContextValue, contents: BackupContents): void {
  replaceBackupContents(context.database, contents);
  getSettingsStore(context).getState().reload();
  getTodoStore(context).getState().reload();
  getGoalThemeStore(context).getState().reload();
}

const getBackupStore = defineStore<BackupState>((context, set, get) => {
  const { database, services } = context;
  const { showToast } = getToastStore(context).getState();

  /** Runs one operation at a time, and resolves to whether `task` ran to its end. */
  async function runOperation(
    operation: BackupOperation,
    task: () => void | Promise<void>,
  ): Promise<boolean> {
    if (get().runningOperation !== null) return false;
    set({ runningOperation: operation, pickResult: null });
    try {
      // Years of checks occupy the JavaScript thread for a while, so the progress indicator is drawn first.
      await waitForNextFrame();
      await task();
      return true;
    } catch {
      showToast(FAILURE_MESSAGES[operation]);
      return false;
    } finally {
      set({ runningOperation: null });
    }
  }

  return {
    runningOperation: null,
    pickResult: null,
    replacedContents: null,

    async exportBackup() {
      await runOperation('export', async () => {
        const exportedMs = services.clock.getNowMs();
        const text = serializeBackup({ exportedMs, contents: readBackupContents(database) });
        await services.fileSharing.shareJsonFile(getBackupFileName(exportedMs), text);
        getSettingsStore(context).getState().updateSettings({ lastBackupMs: exportedMs });
      });
    },

    async pickBackup() {
      await runOperation('read', async () => {
        const file = await services.fileSharing.pickFile();
        if (file) set({ pickResult: await readBackupFile(file) });
      });
    },

    dismissPickResult: () => set({ pickResult: null }),

    restoreBackup: ({ contents }) =>
      runOperation('restore', () => {
        const replacedContents = readBackupContents(database);
        replaceContents(context, contents);
        set({ replacedContents });
        showToast('Backup restored', { label: 'Undo', onPress: () => void get().undoRestore() });
      }),

    async undoRestore() {
      const { replacedContents } = get();
      if (replacedContents === null) return;
      await runOperation('undo', () => {
        replaceContents(context, replacedContents);
        set({ replacedContents: null });
        showToast('Your earlier data is back');
      });
    },
  };
});

export function useBackup(): BackupState {
  return useStore(getBackupStore(useAppContext()));
}
