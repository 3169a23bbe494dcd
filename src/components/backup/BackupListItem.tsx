import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconBox } from '@/components/ui/IconBox';
import { ListItem } from '@/components/ui/ListItem';
import { MAX_BACKUP_AGE_DAYS, type BackupAge } from '@/domain/backup/backupAge';
import type { Formatters } from '@/domain/formatters';
import { useBackupAge } from '@/state/backupAge';
import { useFormatters } from '@/state/display';

function describeBackupAge(age: BackupAge | null, { formatDate }: Formatters): string {
  if (age === null) return 'No backup yet';
  const date = formatDate(age.date);
  return age.isOverdue ? `${date} · Over ${MAX_BACKUP_AGE_DAYS} days old` : `Last backup ${date}`;
}

/** The Settings row that opens the Backup screen. */
export function BackupListItem(): ReactNode {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const age = useBackupAge();
  return (
    <ListItem
      title="Backup and restore"
      subtitle={describeBackupAge(age, formatters)}
      leading={
        age?.isOverdue ? (
          <IconBox name="alert-circle-outline" tone="streak" />
        ) : (
          <IconBox name="archive-outline" />
        )
      }
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
