import { getBackupAge, type BackupAge } from '@/domain/backup/backupAge';

import { useToday } from './clock';
import { useSetting } from './settings';

/** Returns null before the first backup. */
export function useBackupAge(): BackupAge | null {
  const lastBackupMs = useSetting('lastBackupMs');
  const today = useToday();
  return lastBackupMs === null ? null : getBackupAge(lastBackupMs, today);
}
