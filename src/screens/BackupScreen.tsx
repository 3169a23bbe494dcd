import type { ReactNode } from 'react';

import { COUNT_ROWS, formatItemCount } from '@/components/backup/countRows';
import { LastBackupCard } from '@/components/backup/LastBackupCard';
import { RestoreSection } from '@/components/backup/RestoreSection';
import { ListItem } from '@/components/ui/ListItem';
import { BackHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SettingsNote } from '@/components/ui/SettingsNote';
import { ListGroup } from '@/components/ui/Surface';
import { useStoredCounts } from '@/state/backupCounts';

export function BackupScreen(): ReactNode {
  const counts = useStoredCounts();
  return (
    <ScreenLayout header={<BackHeader title="Backup" />}>
      <LastBackupCard />
      <RestoreSection />
      <SectionTitle title="What a backup holds" />
      <ListGroup>
        {COUNT_ROWS.map(({ key, label, icon }) => (
          <ListItem key={key} icon={icon} title={label} value={formatItemCount(counts[key])} />
        ))}
      </ListGroup>
      <SettingsNote>
        Skipped days, repeat history and settings are included too. Events stay in your calendars; event
        colors, calendar filters and calendar roles stay on this phone.
      </SettingsNote>
    </ScreenLayout>
  );
}
