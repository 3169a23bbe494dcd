import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';

import { EventBar } from '@/components/calendar/EventBar';
import { AppText } from '@/components/ui/AppText';
import { createThemedStyles } from '@/components/ui/theme';
import { BORDER_WIDTH, spacing } from '@/constants/tokens';
import { createDateRange, isDateInRange, type DateRange, type LocalDate } from '@/domain/localDate';
import { layoutMonthWeek, type MonthDayLayout, type MonthWeekLayout } from '@/domain/monthWeekLayout';
import { getWeekNumber } from '@/domain/periodKey';
import { formatCount } from '@/domain/text';
import { DAYS_PER_WEEK } from '@/domain/time';
import { useToday } from '@/state/clock';
import { useFormatters } from '@/state/display';
import { useSetting } from '@/state/settings';
import { useVisibleEvents } from '@/state/visibleEvents';

import { DayCell } from './DayCell';
import { DayCellContent } from './DayCellContent';
import { DATE_HEIGHT, WEEK_NUMBER_WIDTH, type MonthMetrics } from './monthMetrics';

interface MonthWeekProps {
  firstDate: LocalDate;
  /** The dates that the page is about; any other date is muted. */
  totalRange: DateRange;
  metrics: MonthMetrics;
  onDayPress: (date: LocalDate) => void;
}

function toWeekPercent(dayCount: number): DimensionValue {
  return `${(dayCount / DAYS_PER_WEEK) * 100}%`;
}

function useWeekLayout(firstDate: LocalDate, lineCount: number): MonthWeekLayout {
  const range = createDateRange(firstDate, DAYS_PER_WEEK);
  const { events } = useVisibleEvents(range);
  return layoutMonthWeek(events, range, lineCount);
}

function WeekNumber({ date }: { date: LocalDate }): ReactNode {
  const styles = useStyles();
  const weekNumber = getWeekNumber(date, useSetting('firstWeekday'));
  return (
    <View accessible aria-label={`Week ${weekNumber}`} style={styles.weekNumber}>
      <AppText variant="grid" tone="mutedText" isScaleCapped>
        {weekNumber}
      </AppText>
    </View>
  );
}

export function MonthWeek({ firstDate, totalRange, metrics, onDayPress }: MonthWeekProps): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const highlightToday = useSetting('highlightToday');
  const showWeekNumbers = useSetting('showWeekNumbers');
  const { formatLongWeekdayDate } = useFormatters();
  const { bars, days } = useWeekLayout(firstDate, metrics.lineCount);

  function describeDay({ date, events: dayEvents }: MonthDayLayout): string {
    const eventCount = dayEvents.length > 0 && formatCount(dayEvents.length, 'event');
    return [formatLongWeekdayDate(date), date === today && 'today', eventCount].filter(Boolean).join(', ');
  }

  return (
    <View style={[styles.week, { height: metrics.weekHeight }]}>
      {showWeekNumbers && <WeekNumber date={firstDate} />}
      <View style={styles.days}>
        {days.map((day) => {
          const isHighlighted = highlightToday && day.date === today;
          const isMuted = !isDateInRange(day.date, totalRange);
          return (
            <DayCell
              key={day.date}
              date={day.date}
              label={describeDay(day)}
              isHighlighted={isHighlighted}
              onPress={onDayPress}
            >
              <DayCellContent day={day} metrics={metrics} isHighlighted={isHighlighted} isMuted={isMuted} />
            </DayCell>
          );
        })}
        <View aria-hidden style={styles.bars}>
          {bars.map(({ event, firstDayIndex, lastDayIndex, rowIndex }) => (
            <EventBar
              key={event.key}
              event={event}
              textVariant={metrics.textVariant}
              style={[
                styles.bar,
                {
                  top: rowIndex * metrics.linePitch,
                  height: metrics.lineHeight,
                  left: toWeekPercent(firstDayIndex),
                  right: toWeekPercent(DAYS_PER_WEEK - 1 - lastDayIndex),
                },
              ]}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  week: { flexDirection: 'row', borderTopWidth: BORDER_WIDTH, borderTopColor: colors.gridLine },
  weekNumber: {
    width: WEEK_NUMBER_WIDTH,
    height: DATE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  days: { flex: 1, flexDirection: 'row' },
  bars: { position: 'absolute', top: DATE_HEIGHT, left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: { position: 'absolute', marginLeft: spacing.xxs, paddingLeft: spacing.xs },
}));
