import type { ReactNode } from 'react';

import { TotalsBar } from '@/components/ui/TotalsBar';
import { formatCompletionPercent, type HabitCompletion } from '@/domain/insights/habitCompletion';
import { calculateMinutesToDate } from '@/domain/insights/totalsToDate';
import { createDateRange } from '@/domain/localDate';
import { formatShortDuration } from '@/domain/timeFormat';
import type { DayTotals } from '@/domain/totals';
import { useNowMs, useToday } from '@/state/clock';
import { useVisibleEvents } from '@/state/visibleEvents';

interface ProgressToDateProps {
  days: readonly DayTotals[];
  habitCompletion: HabitCompletion | null;
}

/** Planned against tracked time up to now. It renders nothing while neither has any. */
export function ProgressToDate({ days, habitCompletion }: ProgressToDateProps): ReactNode {
  const { events } = useVisibleEvents(createDateRange(useToday(), 1));
  const { plannedMinutes, trackedMinutes } = calculateMinutesToDate(days, events, useNowMs());
  if (plannedMinutes === 0 && trackedMinutes === 0) return null;

  const habitItems = habitCompletion?.totalCount
    ? [{ label: 'Habits', value: formatCompletionPercent(habitCompletion) }]
    : [];
  return (
    <TotalsBar
      items={[
        { label: 'Plan to date', value: formatShortDuration(plannedMinutes) },
        { label: 'Tracked', value: trackedMinutes > 0 ? formatShortDuration(trackedMinutes) : 'None' },
        ...habitItems,
      ]}
    />
  );
}
