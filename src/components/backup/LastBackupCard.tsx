import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { IconBox } from '@/components/ui/IconBox';
import { Surface } from '@/components/ui/Surface';
import { spacing } from '@/constants/tokens';
import { MAX_BACKUP_AGE_DAYS, type BackupAge } from '@/domain/backup/backupAge';
import type { Formatters } from '@/domain/formatters';
import { useBackup } from '@/state/backup';
import { useBackupAge } from '@/state/backupAge';
import { useFormatters } from '@/state/display';

import { ProgressBox } from './ProgressBox';

function formatAge(age: BackupAge | null): string {
  if (age === null) return 'None yet';
  if (age.dayCount === 0) return 'Today';
  return age.dayCount === 1 ? 'Yesterday' : `${age.dayCount} days ago`;
}

function formatAdvice(age: BackupAge | null, { formatDate }: Formatters): string {
  if (age === null) return 'Your todos and themes live on this phone. Save a copy somewhere safe.';
  const advice = age.isOverdue
    ? `That is over ${MAX_BACKUP_AGE_DAYS} days old, so save a fresh one.`
    : 'Keep the file somewhere other than this phone.';
  return `Made on ${formatDate(age.date)}. ${advice}`;
}

function AgeIcon({ age }: { age: BackupAge | null }): ReactNode {
  if (age === null) return <IconBox name="archive-outline" />;
  return age.isOverdue ? (
    <IconBox name="alert-circle-outline" tone="streak" />
  ) : (
    <IconBox name="checkmark" tone="cost" />
  );
}

export function LastBackupCard(): ReactNode {
  const { runningOperation, exportBackup } = useBackup();
  const formatters = useFormatters();
  const age = useBackupAge();
  const isExporting = runningOperation === 'export';

  return (
    <Surface isPadded style={styles.card}>
      <View style={styles.header}>
        <View accessible style={styles.titles}>
          <AppText variant="overline" tone="mutedText">
            Last backup
          </AppText>
          <AppText variant="headline" tone={age?.isOverdue ? 'streak' : 'text'}>
            {formatAge(age)}
          </AppText>
        </View>
        {isExporting ? <ProgressBox /> : <AgeIcon age={age} />}
      </View>
      <AppText variant="callout" weight="regular" tone="mutedText">
        {formatAdvice(age, formatters)}
      </AppText>
      <ActionButton
        label={isExporting ? 'Preparing the file…' : 'Save a backup'}
        icon="share-outline"
        isDisabled={runningOperation !== null}
        onPress={exportBackup}
        style={styles.button}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: spacing.xxs },
  button: { marginTop: spacing.sm },
});
