import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeadlineFigure } from '@/components/insights/HeadlineFigure';
import { useTotalFormat } from '@/components/insights/useTotalFormat';
import { AppText } from '@/components/ui/AppText';
import { LoadingSkeleton } from '@/components/ui/LoadingSkeleton';
import { Surface } from '@/components/ui/Surface';
import { spacing, textVariants } from '@/constants/tokens';
import type { MatchTotals } from '@/domain/search/eventSearch';
import { formatCount } from '@/domain/text';
import { formatShortDuration } from '@/domain/timeFormat';

export function MatchSummarySkeleton(): ReactNode {
  return (
    <Surface isPadded style={styles.card}>
      <AppText variant="overline" tone="mutedText">
        Searching events…
      </AppText>
      <LoadingSkeleton height={textVariants.display.lineHeight} width="55%" />
      <LoadingSkeleton height={textVariants.label.lineHeight + textVariants.callout.lineHeight} width="80%" />
    </Surface>
  );
}

function Detail({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible aria-label={`${label}, ${value}`}>
      <AppText variant="label" weight="regular" tone="mutedText">
        {label}
      </AppText>
      <AppText variant="callout" weight="semibold">
        {value}
      </AppText>
    </View>
  );
}

/** What all matching occurrences add up to. Tracked records stay apart, and lead only where there is no plan. */
export function MatchSummary({ totals }: { totals: MatchTotals }): ReactNode {
  const { occurrenceCount, planned, past, upcoming, tracked } = totals;
  const { showsCost, formatFigure, formatShortFigure } = useTotalFormat();
  const hasPlan = planned.minutes > 0;
  const hasRecords = tracked.minutes > 0;
  if (!hasPlan && !hasRecords) return null;

  return (
    <Surface isPadded style={styles.card}>
      <AppText variant="overline" tone="mutedText">
        {formatCount(occurrenceCount, 'matching event')}
      </AppText>
      <HeadlineFigure text={formatFigure(hasPlan ? planned : tracked)} />
      <View style={styles.details}>
        {hasPlan && showsCost && <Detail label="Planned" value={formatShortDuration(planned.minutes)} />}
        {past.minutes > 0 && <Detail label="So far" value={formatShortFigure(past)} />}
        {upcoming.minutes > 0 && <Detail label="Ahead" value={formatShortFigure(upcoming)} />}
        {hasRecords && <Detail label="Tracked" value={formatShortDuration(tracked.minutes)} />}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.sm },
});
