import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePeriodFormat } from '@/components/themes/usePeriodFormat';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Surface } from '@/components/ui/Surface';
import { spacing } from '@/constants/tokens';
import type { InsightPeriod } from '@/domain/insights/period';

interface PeriodCardProps {
  period: InsightPeriod;
  onStep: (periodCount: number) => void;
  children: ReactNode;
}

export function PeriodCard({ period, onStep, children }: PeriodCardProps): ReactNode {
  const formatPeriod = usePeriodFormat();
  const title = formatPeriod(period.scope, period.range.firstDate);
  return (
    <Surface>
      <View style={styles.header}>
        <AppText role="heading" aria-live="polite" variant="overline" tone="mutedText" style={styles.title}>
          {title}
        </AppText>
        <IconButton
          icon="chevron-back"
          size="md"
          label={`Previous ${period.scope}`}
          onPress={() => onStep(-1)}
        />
        <IconButton
          icon="chevron-forward"
          size="md"
          label={`Next ${period.scope}`}
          onPress={() => onStep(1)}
        />
      </View>
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xxs,
    paddingTop: spacing.xxs,
  },
  title: { flex: 1 },
});
