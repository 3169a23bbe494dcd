import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTodoDates } from '@/components/calendarTodos/useTodoDates';
import { createThemedStyles } from '@/components/ui/theme';
import { BORDER_WIDTH, spacing } from '@/constants/tokens';
import { calculateTotals } from '@/domain/totals';
import { useCalendarAccess } from '@/state/calendarAccess';
import { useCurrentPage } from '@/state/calendarView';
import { useVisibleEvents } from '@/state/visibleEvents';

import { AllDayLine } from './AllDayLine';
import { DaySummary } from './DaySummary';
import { useTimelineContext } from './timelineContext';
import { filterAllDayEvents } from './usePageDays';

/** The totals above the day view and, in the vertical orientation, its all-day line. */
export function DayHeader(): ReactNode {
  const styles = useStyles();
  const { geometry, rate } = useTimelineContext();
  const range = useCurrentPage().visibleRange;
  const date = range.firstDate;
  const { events, isLoading, isError } = useVisibleEvents(range);
  const hasAccess = useCalendarAccess().permission === 'granted';
  const allDayEvents = filterAllDayEvents(events, date);
  const hasTodos = useTodoDates([date]).length > 0;
  const { planned, tracked } = calculateTotals(events, range, rate);
  return (
    <View style={styles.header}>
      <DaySummary planned={planned} tracked={tracked} isKnown={hasAccess && !isLoading && !isError} />
      {geometry.isVertical && (hasTodos || allDayEvents.length > 0) && (
        <AllDayLine date={date} events={allDayEvents} hasTodos={hasTodos} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    gap: spacing.xs + spacing.xxs,
    paddingTop: spacing.sm + spacing.xxs,
    paddingBottom: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderBottomWidth: BORDER_WIDTH,
    borderBottomColor: colors.gridLine,
  },
}));
