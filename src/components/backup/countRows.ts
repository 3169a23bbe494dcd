import type { IconName } from '@/components/ui/Icon';
import type { BackupCounts } from '@/domain/backup/backupContents';

/** The counted parts of a backup, in display order. */
export const COUNT_ROWS: { key: keyof BackupCounts; label: string; icon: IconName }[] = [
  { key: 'todos', label: 'Todos', icon: 'list-outline' },
  { key: 'folders', label: 'Folders', icon: 'folder-outline' },
  { key: 'checks', label: 'Habit checks', icon: 'checkmark-done-outline' },
  { key: 'themes', label: 'Themes', icon: 'flag-outline' },
];

export function formatItemCount(count: number): string {
  return count.toLocaleString('en-US');
}
