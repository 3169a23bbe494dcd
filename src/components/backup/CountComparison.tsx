import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListGroup } from '@/components/ui/Surface';
import { spacing } from '@/constants/tokens';
import type { BackupCounts } from '@/domain/backup/backupContents';

import { COUNT_ROWS, formatItemCount } from './countRows';

interface CountComparisonProps {
  currentCounts: BackupCounts;
  nextCounts: BackupCounts;
}

/** What the phone holds now beside what it will hold. A count that drops has the danger color. */
export function CountComparison({ currentCounts, nextCounts }: CountComparisonProps): ReactNode {
  return (
    <ListGroup>
      <View aria-hidden style={styles.row}>
        <View style={styles.label} />
        {['Now', 'After'].map((heading) => (
          <AppText key={heading} variant="overline" tone="mutedText" isScaleCapped style={styles.count}>
            {heading}
          </AppText>
        ))}
      </View>
      {COUNT_ROWS.map(({ key, label }) => {
        const currentText = formatItemCount(currentCounts[key]);
        const nextText = formatItemCount(nextCounts[key]);
        const nextTone = nextCounts[key] < currentCounts[key] ? 'danger' : 'text';
        return (
          <View
            key={key}
            accessible
            aria-label={`${label}: ${currentText} now, ${nextText} after`}
            style={styles.row}
          >
            <AppText style={styles.label}>{label}</AppText>
            <AppText tone="mutedText" isTabular style={styles.count}>
              {currentText}
            </AppText>
            <AppText weight="semibold" tone={nextTone} isTabular style={styles.count}>
              {nextText}
            </AppText>
          </View>
        );
      })}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
  count: { minWidth: '25%', textAlign: 'right' },
});
