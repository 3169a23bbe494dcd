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
import { formatDuration } from '@/domain/timeFormat';

export function MatchSummarySkeleton(): ReactNode {
  return (
    <Surface isPadded style={styles.card}>
      <AppText variant="overline" tone="mutedText">
        Searching events…
      </AppText>
      <LoadingSkeleton height={textVariants.display.lineHeight} width="55%" />
      <LoadingSkeleton height={textVariants.label.lineHeight} width="80%" />
    </Surface>
  );
}

/** What all matching occurrences add up to. Tracked records stay apart from the plan. */
export function MatchSummary({ totals }: { totals: MatchTotals }): ReactNode {
  const { occurrenceCount, planned, past, upcoming, tracked } = totals;
  const { showsCost, formatFigure } = useTotalFormat();
  if (planned.minutes === 0 && tracked.minutes === 0) return null;

  const hasPlan = planned.minutes > 0;
  const mainTotal = hasPlan ? planned : tracked;
  const mainName = hasPlan ? 'planned' : 'tracked';
  const notes = [
    showsCost && `${formatDuration(mainTotal.minutes)} ${mainName}`,
    past.minutes > 0 && upcoming.minutes > 0 && `${formatFigure(past)} so far`,
    past.minutes > 0 && upcoming.minutes > 0 && `${formatFigure(upcoming)} ahead`,
    tracked.minutes > 0 && (hasPlan || !showsCost) && `${formatDuration(tracked.minutes)} tracked`,
  ].filter((note) => note !== false);

  return (
    <Surface isPadded accessible style={styles.card}>
      <AppText variant="overline" tone="mutedText">
        {formatCount(occurrenceCount, 'matching event')}
      </AppText>
      <HeadlineFigure text={formatFigure(mainTotal)} />
      <View style={styles.notes}>
        {notes.map((note) => (
          <AppText key={note} variant="label" weight="regular" tone="mutedText">
            {note}
          </AppText>
        ))}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  notes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
});
