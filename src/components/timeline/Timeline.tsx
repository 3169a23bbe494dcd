import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useOpenEvent } from '@/components/calendar/useOpenEvent';
import { usePager } from '@/components/calendar/usePager';
import { useEventReschedule } from '@/components/events/useEventReschedule';
import { MAX_GRID_FONT_SCALE, spacing } from '@/constants/tokens';
import { getPageDayCount } from '@/domain/calendarPage';
import { usePageOptions } from '@/state/calendarView';
import { useDensityTokens, useDisplayedRate, useFormatters } from '@/state/display';
import { useSetting } from '@/state/settings';

import { ColumnHeaders } from './ColumnHeaders';
import { DayHeader } from './DayHeader';
import { DAY_LABEL_WIDTH } from './geometry';
import { RowHeaders } from './RowHeaders';
import { TimelineContext } from './timelineContext';
import { TimelineViewport } from './TimelineViewport';

const AXIS_SIZES = { vertical: 44, horizontal: 24 };

/** The day, multi-day and week views. Give it a `key` of its orientation, which it cannot change. */
export function Timeline({ isVertical }: { isVertical: boolean }): ReactNode {
  const dimensions = useWindowDimensions();
  const [crossSize, setCrossSize] = useState(
    isVertical ? dimensions.width - spacing.xs : dimensions.height / 2,
  );
  const fontScale = Math.min(dimensions.fontScale, MAX_GRID_FONT_SCALE);
  const axisSize = AXIS_SIZES[isVertical ? 'vertical' : 'horizontal'] * fontScale;
  const pageSize = crossSize - axisSize;
  const dayCount = getPageDayCount(usePageOptions());
  const pager = usePager({ axis: isVertical ? 'x' : 'y', pageSize });

  const hourSize = useSetting('hourHeight');
  const density = useDensityTokens();
  const formatters = useFormatters();
  const rate = useDisplayedRate();
  const openEvent = useOpenEvent();
  const { rescheduleEvent, scopeSheet } = useEventReschedule();
  const geometry = { isVertical, dayCount, axisSize, daySize: pageSize / dayCount, fontScale };

  return (
    <TimelineContext value={{ geometry, hourSize, density, formatters, rate, openEvent, rescheduleEvent }}>
      <GestureDetector gesture={pager.gesture}>
        <View style={[styles.fill, isVertical && styles.columns]}>
          {dayCount === 1 && <DayHeader />}
          {dayCount > 1 && isVertical && <ColumnHeaders pager={pager} />}
          <View
            style={[styles.fill, !isVertical && styles.rows]}
            onLayout={({ nativeEvent: { layout } }) => {
              // A hidden tab can report a size of 0.
              if (layout.width > 0) setCrossSize(isVertical ? layout.width : layout.height);
            }}
          >
            <TimelineViewport pager={pager} />
            {!isVertical && <RowHeaders pager={pager} />}
          </View>
        </View>
      </GestureDetector>
      {scopeSheet}
    </TimelineContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { paddingRight: spacing.xs },
  rows: { paddingLeft: DAY_LABEL_WIDTH },
});
