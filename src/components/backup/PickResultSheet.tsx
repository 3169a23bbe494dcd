import type { ReactNode } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { ModalSheet } from '@/components/ui/ModalSheet';
import type { Backup } from '@/domain/backup/backupContents';
import { toLocalDate } from '@/domain/localDate';
import { getMinuteOfDay } from '@/domain/time';
import { useBackup } from '@/state/backup';
import { useFormatters } from '@/state/display';
import { useNotificationPermission } from '@/state/notificationPermission';

import { ReplaceSheet } from './ReplaceSheet';

/** Shows what the chosen file holds, or why it cannot be restored. */
export function PickResultSheet(): ReactNode {
  const { pickResult, pickBackup, dismissPickResult, restoreBackup } = useBackup();
  const { formatDate, formatTime } = useFormatters();
  const { requestOnce } = useNotificationPermission();

  async function confirmRestore(backup: Backup): Promise<void> {
    const isRestored = await restoreBackup(backup);
    // A new phone has not been asked yet, and the restored reminders would stay silent.
    if (isRestored && backup.contents.todos.some((todo) => todo.reminderMinute !== null)) await requestOnce();
  }

  if (pickResult === null) return null;
  if ('error' in pickResult) {
    return (
      <ModalSheet
        title="Can’t restore this file"
        message={`${pickResult.error} Nothing was changed.`}
        onClose={dismissPickResult}
      >
        <ActionButton label="Choose another file" onPress={pickBackup} />
        <ActionButton label="Close" variant="secondary" onPress={dismissPickResult} />
      </ModalSheet>
    );
  }

  const { backup } = pickResult;
  const exportedText = `${formatDate(toLocalDate(backup.exportedMs))} at ${formatTime(getMinuteOfDay(backup.exportedMs))}`;
  return (
    <ReplaceSheet
      title="Restore this backup?"
      message={`Made on ${exportedText}. It replaces the todos, themes and settings on this phone.`}
      contents={backup.contents}
      confirmLabel="Replace with backup"
      onConfirm={() => confirmRestore(backup)}
      onClose={dismissPickResult}
    />
  );
}
