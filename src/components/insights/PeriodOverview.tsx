import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { EmptyView } from '@/components/ui/EmptyView';
import { LoadingSkeleton } from '@/components/ui/LoadingSkeleton';
import { Separator } from '@/components/ui/Surface';
import { MIN_TARGET_SIZE, spacing, textVariants } from '@/constants/tokens';
import { formatComparison } from '@/domain/insights/insightLabels';
import type { InsightPeriod } from '@/domain/insights/period';
import type { PeriodInsights } from '@/domain/insights/periodInsights';
import { isDateInRange } from '@/domain/localDate';
import { formatDuration } from '@/domain/timeFormat';
import { useToday } from '@/state/clock';

import { BarChart, CHART_HEIGHT } from './BarChart';
import { BarList } from './BarList';
import { HeadlineFigure } from './HeadlineFigure';
import { useOpenPeriod } from './useOpenPeriod';
import { useTotalFormat } from './useTotalFormat';

function EmptyPeriod({ period: { scope, range } }: { period: InsightPeriod }): ReactNode {
  const today = useToday();
  const openPeriod = useOpenPeriod();
  const date = isDateInRange(today, range) ? today : range.firstDate;
  return (
    <EmptyView
      icon="stats-chart-outline"
      title="Nothing planned"
      message={`Add events with a start and an end time to see where this ${scope} goes.`}
      action={{
        label: 'Open the calendar',
        onPress: () => openPeriod(date, scope === 'week' ? 'week' : 'month'),
      }}
    />
  );
}

/** A banner above the card names the cause and the way on. */
export function PeriodUnavailable(): ReactNode {
  return (
    <EmptyView
      icon="stats-chart-outline"
      title="No events to add up"
      message="Your totals appear here once Hourworth can read your calendar."
    />
  );
}

export function PeriodOverviewSkeleton(): ReactNode {
  return (
    <View style={[styles.content, styles.skeleton]}>
      <LoadingSkeleton height={textVariants.display.lineHeight} width="60%" />
      <LoadingSkeleton height={2 * textVariants.label.lineHeight} width="85%" />
      <LoadingSkeleton height={CHART_HEIGHT + MIN_TARGET_SIZE} />
    </View>
  );
}

/** The period's planned total, its change from the previous period, and its chart. */
export function PeriodOverview({ insights }: { insights: PeriodInsights }): ReactNode {
  const { period, planned, bars } = insights;
  const today = useToday();
  const { showsCost, formatFigure } = useTotalFormat();
  const [isListShown, setIsListShown] = useState(false);
  if (planned.minutes === 0) return <EmptyPeriod period={period} />;

  const plannedText = showsCost ? `${formatDuration(planned.minutes)} planned` : 'Planned time';
  const Bars = isListShown ? BarList : BarChart;
  return (
    <>
      <View style={styles.content}>
        <HeadlineFigure text={formatFigure(planned)} />
        <AppText variant="label">{plannedText}</AppText>
        <AppText variant="label" weight="regular" tone="mutedText" style={styles.comparison}>
          {formatComparison(insights, today, formatFigure)}
        </AppText>
        <Bars scope={period.scope} bars={bars} />
      </View>
      <Separator />
      <ActionButton
        label={isListShown ? 'Show as chart' : 'Show as list'}
        icon={isListShown ? 'stats-chart-outline' : 'list-outline'}
        variant="plain"
        isCompact
        onPress={() => setIsListShown(!isListShown)}
        style={styles.toggle}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  skeleton: { gap: spacing.xs, paddingBottom: spacing.lg },
  comparison: { marginBottom: spacing.sm },
  toggle: { minHeight: MIN_TARGET_SIZE, borderRadius: 0 },
});
