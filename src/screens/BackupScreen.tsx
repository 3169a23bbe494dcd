import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { COUNT_ROWS, formatItemCount } from '@/components/backup/countRows';
import { LastBackupCard } from '@/components/backup/LastBackupCard';
import { RestoreSection } from '@/components/backup/RestoreSection';
import { AppText } from '@/components/ui/AppText';
import { ListItem } from '@/components/ui/ListItem';
import { BackHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { ListGroup } from '@/components/ui/Surface';
import { spacing } from '@/constants/tokens';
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
      <AppText variant="label" weight="regular" tone="mutedText" style={styles.footnote}>
        Skipped days, repeat history and settings are included too. Events stay in your calendars; event
        colors, calendar filters and calendar roles stay on this phone.
      </AppText>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ footnote: { paddingHorizontal: spacing.xs } });
