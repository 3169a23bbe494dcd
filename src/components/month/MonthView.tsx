import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { PagerTrack } from '@/components/calendar/PagerTrack';
import { usePager } from '@/components/calendar/usePager';
import { DeferredMount } from '@/components/ui/DeferredMount';
import type { CalendarPage } from '@/domain/calendarPage';

import { DayList } from './DayList';
import { DayListHeader } from './DayListHeader';
import { MonthDivider } from './MonthDivider';
import { useMonthMetrics } from './monthMetrics';
import { MonthPage } from './MonthPage';
import { useDividerDrag } from './useDividerDrag';
import { WeekdayNames } from './WeekdayNames';

/** The part of the window that the view is assumed to fill until it has been measured. */
const ESTIMATED_HEIGHT_FRACTION = 0.69;

export function MonthView(): ReactNode {
  const window = useWindowDimensions();
  const [size, setSize] = useState({
    width: window.width,
    height: window.height * ESTIMATED_HEIGHT_FRACTION,
  });
  const metrics = useMonthMetrics(size.height);
  const { weekHeight } = metrics;
  const pager = usePager({ axis: 'x', pageSize: size.width });
  const { gesture, position, pendingWeekCount } = useDividerDrag(weekHeight);
  const gridStyle = useAnimatedStyle(() => ({ height: position.get() * weekHeight }));
  const isResizing = pendingWeekCount !== null;

  function renderPage(page: CalendarPage): ReactNode {
    return <MonthPage page={page} metrics={metrics} dividerPosition={position} isResizing={isResizing} />;
  }

  return (
    <View style={styles.fill} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <WeekdayNames onTurnPage={pager.slidePage} />
      <GestureDetector gesture={pager.gesture}>
        <Animated.View style={gridStyle}>
          <PagerTrack pager={pager} renderPage={renderPage} style={styles.fill} />
        </Animated.View>
      </GestureDetector>
      <MonthDivider gesture={gesture} pendingWeekCount={pendingWeekCount}>
        <DayListHeader />
      </MonthDivider>
      <DeferredMount>
        <DayList />
      </DeferredMount>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
