import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import type { CalendarPage } from '@/domain/calendarPage';
import { addDays, isDateInRange, type DateRange, type LocalDate } from '@/domain/localDate';
import { getWeekIndex } from '@/domain/monthResize';
import { MAX_MONTH_WEEKS } from '@/domain/settings';
import { DAYS_PER_WEEK } from '@/domain/time';
import { useAppContext } from '@/state/appContext';
import { getCalendarViewStore } from '@/state/calendarView';

import type { MonthMetrics } from './monthMetrics';
import { MonthWeek } from './MonthWeek';
import { useDayPress } from './useDayPress';

interface MonthPageProps {
  page: CalendarPage;
  metrics: MonthMetrics;
  dividerPosition: SharedValue<number>;
  isResizing: boolean;
}

interface WeekStackProps extends Pick<MonthPageProps, 'dividerPosition'> {
  visibleRange: DateRange;
  weekHeight: number;
  children: ReactNode;
}

/** Slides the weeks up when the divider would cover the selected date. */
function WeekStack({ visibleRange, weekHeight, dividerPosition, children }: WeekStackProps): ReactNode {
  const selectedWeekIndex = useStore(getCalendarViewStore(useAppContext()), ({ selectedDate }) =>
    isDateInRange(selectedDate, visibleRange) ? getWeekIndex(visibleRange.firstDate, selectedDate) : 0,
  );
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.min(0, dividerPosition.get() - selectedWeekIndex - 1) * weekHeight }],
  }));
  return <Animated.View style={slideStyle}>{children}</Animated.View>;
}

function listWeekStarts(firstDate: LocalDate, weekCount: number): LocalDate[] {
  return Array.from({ length: weekCount }, (_, weekIndex) => addDays(firstDate, weekIndex * DAYS_PER_WEEK));
}

export function MonthPage({ page, metrics, dividerPosition, isResizing }: MonthPageProps): ReactNode {
  const { visibleRange, totalRange } = page;
  const handleDayPress = useDayPress();
  // During a drag, the page in view also draws the weeks that the divider can uncover.
  const isExtended = useStore(
    getCalendarViewStore(useAppContext()),
    ({ selectedDate }) => isResizing && isDateInRange(selectedDate, visibleRange),
  );
  const pageWeekCount = getWeekIndex(visibleRange.firstDate, visibleRange.lastDate) + 1;

  return (
    <WeekStack visibleRange={visibleRange} weekHeight={metrics.weekHeight} dividerPosition={dividerPosition}>
      {listWeekStarts(visibleRange.firstDate, isExtended ? MAX_MONTH_WEEKS : pageWeekCount).map(
        (firstDate) => (
          <MonthWeek
            key={firstDate}
            firstDate={firstDate}
            totalRange={totalRange}
            metrics={metrics}
            onDayPress={handleDayPress}
          />
        ),
      )}
    </WeekStack>
  );
}
