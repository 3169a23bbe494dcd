import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, useCompetingGestures, useNativeGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { PagerTrack } from '@/components/calendar/PagerTrack';
import type { Pager } from '@/components/calendar/usePager';
import type { CalendarPage } from '@/domain/calendarPage';
import { HOURS_PER_DAY } from '@/domain/time';

import { DragLabel } from './DragLabel';
import { DragPreview } from './DragPreview';
import { useDragSession } from './gestures/useDragSession';
import { useHitAreas } from './gestures/useHitAreas';
import { useHoldGesture } from './gestures/useHoldGesture';
import { useSelection } from './gestures/useSelection';
import { useSlotTapGesture } from './gestures/useSlotTapGesture';
import { useZoomGesture } from './gestures/useZoomGesture';
import { HourAxis } from './HourAxis';
import { TimeAxisContext } from './StickyBlockText';
import { TimelineActions } from './TimelineActions';
import { useTimelineContext } from './timelineContext';
import { TimelinePage } from './TimelinePage';
import { TIME_AXIS_END_PADDING, useTimeAxis } from './useTimeAxis';

// Unlike `Animated.ScrollView`, it keeps the display name by which gesture-handler recognizes a scroll view.
const AnimatedScrollView = Animated.createAnimatedComponent(ScrollView);

function renderPage({ visibleRange }: CalendarPage): ReactNode {
  return <TimelinePage {...visibleRange} />;
}

/** The scrolling time axis with its pages, and every gesture on it except the page swipe. */
export function TimelineViewport({ pager }: { pager: Pager }): ReactNode {
  const { isVertical, axisSize } = useTimelineContext().geometry;
  const { timeAxis, scrollRef, initialOffset, handleScroll, handleLayout } = useTimeAxis();
  const { hitAreas, findEvent } = useHitAreas();
  const selection = useSelection(findEvent);
  const session = useDragSession({ timeAxis, selection, slidePage: pager.slidePage });

  // As a gesture, the scroll view cancels the other gestures on Android and is canceled by them. By default a tap
  // that stops a fling would still place a draft, and a finger that leaves the viewport would end the scroll.
  const scrollGesture = useNativeGesture({
    testID: 'timeline-scroll',
    disallowInterruption: true,
    shouldCancelWhenOutside: false,
  });
  const { zoomGesture, isZooming } = useZoomGesture(timeAxis, scrollGesture);
  const holdGesture = useHoldGesture({ session, hitAreas, selection });
  const tapGesture = useSlotTapGesture({ session, hitAreas, selection });
  const viewportGesture = useCompetingGestures(zoomGesture, holdGesture, tapGesture);

  const { hourSize } = timeAxis;
  const zoomStyle = useAnimatedStyle(() => {
    const size = hourSize.get() * HOURS_PER_DAY;
    return isVertical ? { height: size } : { width: size };
  });
  const daysStyle = [styles.days, isVertical ? { left: axisSize } : { top: axisSize }];

  return (
    <GestureDetector gesture={viewportGesture}>
      <View testID="timeline-viewport" style={styles.fill} onLayout={handleLayout}>
        <GestureDetector gesture={scrollGesture}>
          <AnimatedScrollView
            ref={scrollRef}
            testID="timeline-scroll"
            horizontal={!isVertical}
            contentOffset={initialOffset}
            contentContainerStyle={isVertical ? styles.verticalContent : styles.horizontalContent}
            scrollEnabled={!isZooming}
            // A pinch scrolls before the content has grown, and iOS would clamp the offset to the old size.
            scrollToOverflowEnabled={isZooming}
            showsVerticalScrollIndicator={false}
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={1}
            onScroll={handleScroll}
          >
            <Animated.View testID="timeline-content" style={zoomStyle}>
              <HourAxis />
              <TimeAxisContext value={timeAxis}>
                <PagerTrack pager={pager} renderPage={renderPage} style={daysStyle} />
              </TimeAxisContext>
              <View style={daysStyle}>
                <DragPreview
                  session={session}
                  store={selection.store}
                  blockedGestures={[holdGesture, scrollGesture, pager.gesture]}
                />
              </View>
            </Animated.View>
          </AnimatedScrollView>
        </GestureDetector>
        <TimelineActions slidePage={pager.slidePage} />
        <DragLabel store={selection.store} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  days: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  verticalContent: { paddingBottom: TIME_AXIS_END_PADDING },
  horizontalContent: { paddingRight: TIME_AXIS_END_PADDING },
});
