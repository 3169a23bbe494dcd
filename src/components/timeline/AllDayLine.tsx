import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EventBar } from '@/components/calendar/EventBar';
import { TodoProgressChip } from '@/components/calendarTodos/TodoProgressChip';
import { spacing } from '@/constants/tokens';
import type { LocalDate } from '@/domain/localDate';
import { compareEvents, type VisibleEvent } from '@/domain/visibleEvent';

import { ALL_DAY_ROW_HEIGHT } from './geometry';
import { MoreEventsButton } from './MoreEventsButton';
import { useTimelineContext } from './timelineContext';

interface AllDayLineProps {
  date: LocalDate;
  events: VisibleEvent[];
  hasTodos: boolean;
}

const MAX_BAR_COUNT = 2;
const TODO_CHIP_WIDTH = 104;
const NARROW_TODO_CHIP_WIDTH = 64;

/** One day's all-day events and todo progress, on a single line. */
export function AllDayLine({ date, events, hasTodos }: AllDayLineProps): ReactNode {
  const { openEvent } = useTimelineContext();
  const chipWidth = events.length > 1 ? NARROW_TODO_CHIP_WIDTH : TODO_CHIP_WIDTH;
  return (
    <View style={styles.line}>
      {[...events]
        .sort(compareEvents)
        .slice(0, MAX_BAR_COUNT)
        .map((event) => (
          <EventBar key={event.key} event={event} onPress={openEvent} style={styles.bar} />
        ))}
      {events.length > MAX_BAR_COUNT && (
        <MoreEventsButton
          date={date}
          events={events}
          hiddenCount={events.length - MAX_BAR_COUNT}
          style={styles.more}
        />
      )}
      {hasTodos && (
        <View style={{ width: chipWidth }}>
          <TodoProgressChip date={date} width={chipWidth} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    gap: spacing.xs,
    height: ALL_DAY_ROW_HEIGHT - spacing.xxs,
    paddingRight: spacing.xs,
    pointerEvents: 'box-none',
  },
  bar: { flexShrink: 1, paddingRight: spacing.lg },
  more: { paddingHorizontal: spacing.sm },
});
