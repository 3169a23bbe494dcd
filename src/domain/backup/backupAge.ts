import { getDayOffset, toLocalDate, type LocalDate } from '../localDate';

export const MAX_BACKUP_AGE_DAYS = 30;

export interface BackupAge {
  date: LocalDate;
  dayCount: number;
  isOverdue: boolean;
}

export function getBackupAge(backupMs: number, today: LocalDate): BackupAge {
  const date = toLocalDate(backupMs);
  // The phone's clock can have been set back since the backup.
  const dayCount = Math.max(0, getDayOffset(date, today));
  return { date, dayCount, isOverdue: dayCount > MAX_BACKUP_AGE_DAYS };
}
