import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { EventBar } from '@/components/calendar/EventBar';
import { TodoProgressChip } from '@/components/calendarTodos/TodoProgressChip';
import { spacing } from '@/constants/tokens';
import { layoutEventBars, type EventBar as Bar } from '@/domain/allDayLayout';
import { listDates, type DateRange, type LocalDate } from '@/domain/localDate';
import { compareEvents, type VisibleEvent } from '@/domain/visibleEvent';

import { ALL_DAY_ROW_HEIGHT } from './geometry';
import { MoreEventsButton } from './MoreEventsButton';
import { useTimelineContext } from './timelineContext';

interface AllDayStripProps {
  range: DateRange;
  events: VisibleEvent[];
  todoDates: LocalDate[];
}

const MAX_ROW_COUNT = 3;

function layoutStrip(
  events: VisibleEvent[],
  range: DateRange,
): { bars: Bar<VisibleEvent>[]; rowCount: number } {
  const bars = layoutEventBars(events.filter((event) => event.isAllDay).sort(compareEvents), range);
  return { bars, rowCount: Math.max(0, ...bars.map((bar) => bar.rowIndex + 1)) };
}

export function getAllDayStripHeight({ range, events, todoDates }: AllDayStripProps): number {
  const barRowCount = Math.min(layoutStrip(events, range).rowCount, MAX_ROW_COUNT);
  return (barRowCount + (todoDates.length > 0 ? 1 : 0)) * ALL_DAY_ROW_HEIGHT;
}

/** Bars that span their days, then each day's todo progress. When the bars overflow, the last row holds "+N". */
export function AllDayStrip({ range, events, todoDates }: AllDayStripProps): ReactNode {
  const { geometry, openEvent } = useTimelineContext();
  const { daySize } = geometry;
  const { bars, rowCount } = layoutStrip(events, range);
  const shownRowCount = rowCount > MAX_ROW_COUNT ? MAX_ROW_COUNT - 1 : rowCount;

  function getCellStyle(rowIndex: number, firstDayIndex: number, lastDayIndex = firstDayIndex): ViewStyle {
    return {
      position: 'absolute',
      top: rowIndex * ALL_DAY_ROW_HEIGHT,
      height: ALL_DAY_ROW_HEIGHT - spacing.xxs,
      left: firstDayIndex * daySize + 1,
      width: (lastDayIndex - firstDayIndex + 1) * daySize - spacing.xxs,
    };
  }

  function renderDayCells(date: LocalDate, dayIndex: number): ReactNode {
    const dayBars = bars.filter((bar) => bar.firstDayIndex <= dayIndex && bar.lastDayIndex >= dayIndex);
    const hiddenCount = dayBars.filter((bar) => bar.rowIndex >= shownRowCount).length;
    return [
      hiddenCount > 0 && (
        <MoreEventsButton
          key={`more-${date}`}
          date={date}
          events={dayBars.map((bar) => bar.event)}
          hiddenCount={hiddenCount}
          style={getCellStyle(shownRowCount, dayIndex)}
        />
      ),
      todoDates.includes(date) && (
        <View key={`todos-${date}`} style={getCellStyle(Math.min(rowCount, MAX_ROW_COUNT), dayIndex)}>
          <TodoProgressChip date={date} width={daySize - spacing.xxs} />
        </View>
      ),
    ];
  }

  return (
    <View style={{ flex: 1 }}>
      {bars
        .filter((bar) => bar.rowIndex < shownRowCount)
        .map(({ event, rowIndex, firstDayIndex, lastDayIndex }) => (
          <EventBar
            key={event.key}
            event={event}
            onPress={openEvent}
            style={getCellStyle(rowIndex, firstDayIndex, lastDayIndex)}
          />
        ))}
      {listDates(range).map(renderDayCells)}
    </View>
  );
}
