import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/tokens';
import { formatDuration, formatShortDuration } from '@/domain/timeFormat';
import type { RoleTotals, Total } from '@/domain/totals';

import { useTimelineContext } from './timelineContext';

interface DaySummaryProps extends RoleTotals {
  /** False while the events load, and when they cannot be read. */
  isKnown: boolean;
}

function RoleTotal({ label, text }: { label: string; text: string }): ReactNode {
  return (
    <View accessible aria-label={`${label}, ${text}`} style={styles.total}>
      <AppText variant="overline" tone="mutedText" isScaleCapped>
        {label}
      </AppText>
      <AppText variant="label" isScaleCapped>
        {text}
      </AppText>
    </View>
  );
}

/** The planned and tracked totals above the day view. */
export function DaySummary({ planned, tracked, isKnown }: DaySummaryProps): ReactNode {
  const { formatters, rate } = useTimelineContext();
  const emptyText = isKnown ? 'Nothing yet' : '–';
  const formatTracked = ({ minutes, cost }: Total): string =>
    [formatShortDuration(minutes), ...(rate ? [formatters.formatShortMoney(cost)] : [])].join(' · ');
  return (
    <View style={styles.summary}>
      <RoleTotal label="Planned" text={planned.minutes > 0 ? formatDuration(planned.minutes) : emptyText} />
      {tracked.minutes > 0 && <RoleTotal label="Tracked" text={formatTracked(tracked)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingRight: spacing.sm,
  },
  total: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
