import { useDeferredValue, useState, type ReactNode } from 'react';

import { CalendarSection } from '@/components/insights/CalendarSection';
import { EventReadBanner } from '@/components/insights/EventReadBanner';
import { HabitSection } from '@/components/insights/HabitSection';
import { PeriodCard } from '@/components/insights/PeriodCard';
import {
  PeriodOverview,
  PeriodOverviewSkeleton,
  PeriodUnavailable,
} from '@/components/insights/PeriodOverview';
import { ProgressToDate } from '@/components/insights/ProgressToDate';
import { SectionsSkeleton } from '@/components/insights/SectionsSkeleton';
import { SeriesSection } from '@/components/insights/SeriesSection';
import { CalendarAccessBanner } from '@/components/ui/CalendarAccessBanner';
import { BackHeader, HeaderTextButton } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { addPeriods, SCOPE_LABELS } from '@/domain/goalTheme';
import { getInsightPeriod, INSIGHT_SCOPES, type InsightScope } from '@/domain/insights/period';
import { isDateInRange } from '@/domain/localDate';
import { useCalendarAccess } from '@/state/calendarAccess';
import { usePageDate } from '@/state/calendarView';
import { useToday } from '@/state/clock';
import { useHabitCompletion } from '@/state/insights/habitCompletion';
import { usePeriodInsights } from '@/state/insights/periodInsights';
import { useSetting } from '@/state/settings';

const SCOPE_OPTIONS = INSIGHT_SCOPES.map((scope) => ({ value: scope, label: SCOPE_LABELS[scope] }));

export function InsightsScreen(): ReactNode {
  const today = useToday();
  const calendarView = useSetting('lastView');
  const pageDate = usePageDate();
  const [scope, setScope] = useState<InsightScope>(calendarView === 'month' ? 'month' : 'week');
  const [date, setDate] = useState(pageDate);

  const period = getInsightPeriod(scope, date, useSetting('firstWeekday'));
  const access = useCalendarAccess();
  const scan = usePeriodInsights(period);
  const habitCompletion = useHabitCompletion(period.range);

  const isUnavailable = scan.isError || (!access.isLoading && access.permission !== 'granted');
  // Deferring makes the render of the chart and the sections interruptible.
  const deferredInsights = useDeferredValue(scan.result);
  const insights = isUnavailable ? undefined : deferredInsights;
  const isLoading = !isUnavailable && !insights;
  const todayButton = !isDateInRange(today, period.range) && (
    <HeaderTextButton label="Today" onPress={() => setDate(today)} />
  );

  return (
    <ScreenLayout header={<BackHeader title="Insights" trailing={todayButton} />}>
      <SegmentedControl label="Period" options={SCOPE_OPTIONS} value={scope} onChange={setScope} />
      <CalendarAccessBanner message="Habits still count." />
      <EventReadBanner scan={scan} />
      <PeriodCard
        period={insights?.period ?? period}
        onStep={(periodCount) => setDate(addPeriods(scope, date, periodCount))}
      >
        {isLoading && <PeriodOverviewSkeleton />}
        {isUnavailable && <PeriodUnavailable />}
        {insights && <PeriodOverview insights={insights} />}
      </PeriodCard>
      {insights && (
        <>
          <ProgressToDate days={insights.days} habitCompletion={habitCompletion} />
          <CalendarSection insights={insights} />
          <SeriesSection insights={insights} />
        </>
      )}
      {isLoading ? <SectionsSkeleton /> : <HabitSection habits={habitCompletion?.habits ?? []} />}
    </ScreenLayout>
  );
}
