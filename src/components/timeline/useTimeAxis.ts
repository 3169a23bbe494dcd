import { useEffect, useEffectEvent, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import type Animated from 'react-native-reanimated';
import {
  clamp,
  scrollTo,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';
import { useStore } from 'zustand';

import { ADD_BUTTON_CLEARANCE } from '@/components/ui/AddButton';
import { getMinuteOfDay, HOURS_PER_DAY, MINUTES_PER_HOUR } from '@/domain/time';
import { useAppContext } from '@/state/appContext';
import { getCalendarViewStore, type ScrollRequest } from '@/state/calendarView';
import { getClockStore } from '@/state/clock';

import { useTimelineContext } from './timelineContext';

/** The scroll and zoom state of the time axis, which lives on the UI thread. Sizes are in points. */
export interface TimeAxis {
  hourSize: SharedValue<number>;
  scrollOffset: SharedValue<number>;
  viewportSize: SharedValue<number>;
  /** A worklet that returns the minute at a position in the viewport. */
  getMinuteAt: (position: number) => number;
  /** A worklet that scrolls without animation, within the scrollable range. */
  scrollToOffset: (offset: number) => void;
}

interface TimeAxisBinding {
  timeAxis: TimeAxis;
  scrollRef: AnimatedRef<Animated.ScrollView>;
  initialOffset: { x: number; y: number };
  handleScroll: ReturnType<typeof useAnimatedScrollHandler>;
  handleLayout: (event: LayoutChangeEvent) => void;
}

/** The padding after midnight, which lets the last hour scroll clear of the add button. */
export const TIME_AXIS_END_PADDING = ADD_BUTTON_CLEARANCE;

/** How much of the viewport must follow a minute for it to count as in view. */
const MIN_VISIBLE_SIZE = 28;
/** About how far into the viewport a minute is after a scroll to it. */
const TARGET_INSETS = { vertical: 190, horizontal: 100 };
/** The padding before the first hour line, which shows the whole of its label. */
const FIRST_HOUR_INSETS = { vertical: 16, horizontal: 22 };

export function useTimeAxis(): TimeAxisBinding {
  const context = useAppContext();
  const { geometry, hourSize: storedHourSize } = useTimelineContext();
  const { isVertical } = geometry;
  const dimensions = useWindowDimensions();
  const scrollRequest = useStore(getCalendarViewStore(context), (state) => state.scrollRequest);

  function getOffsetForMinute(minuteOfDay: number): { x: number; y: number } {
    const orientation = isVertical ? 'vertical' : 'horizontal';
    const firstHour = Math.round(
      minuteOfDay / MINUTES_PER_HOUR - TARGET_INSETS[orientation] / storedHourSize,
    );
    const offset = Math.max(0, firstHour * storedHourSize - FIRST_HOUR_INSETS[orientation]);
    return isVertical ? { x: 0, y: offset } : { x: offset, y: 0 };
  }

  const [initialOffset] = useState(() =>
    getOffsetForMinute(getMinuteOfDay(getClockStore(context).getState().nowMs)),
  );
  const [initialRequest] = useState(scrollRequest);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const hourSize = useSharedValue(storedHourSize);
  const scrollOffset = useSharedValue(initialOffset.x + initialOffset.y);
  const viewportSize = useSharedValue(isVertical ? dimensions.height : dimensions.width);

  const followRequest = useEffectEvent(({ minuteOfDay, isForced }: ScrollRequest) => {
    const position = (minuteOfDay / MINUTES_PER_HOUR) * storedHourSize - scrollOffset.get();
    const isInView = position >= 0 && position <= viewportSize.get() - MIN_VISIBLE_SIZE;
    if (isForced || !isInView) scrollRef.current?.scrollTo(getOffsetForMinute(minuteOfDay));
  });
  useEffect(
    () => scrollRef.current?.scrollTo({ ...initialOffset, animated: false }),
    [scrollRef, initialOffset],
  );
  useEffect(() => {
    if (scrollRequest && scrollRequest !== initialRequest) followRequest(scrollRequest);
  }, [scrollRequest, initialRequest]);
  useEffect(() => hourSize.set(storedHourSize), [hourSize, storedHourSize]);

  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollOffset.set(isVertical ? contentOffset.y : contentOffset.x);
  });

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    viewportSize.set(isVertical ? layout.height : layout.width);
  }

  const getMinuteAt = (position: number): number => {
    'worklet';
    return ((position + scrollOffset.get()) / hourSize.get()) * MINUTES_PER_HOUR;
  };

  const scrollToOffset = (offset: number): void => {
    'worklet';
    const maxOffset = hourSize.get() * HOURS_PER_DAY + TIME_AXIS_END_PADDING - viewportSize.get();
    const clampedOffset = clamp(offset, 0, Math.max(0, maxOffset));
    scrollOffset.set(clampedOffset);
    scrollTo(scrollRef, isVertical ? 0 : clampedOffset, isVertical ? clampedOffset : 0, false);
  };

  const timeAxis = { hourSize, scrollOffset, viewportSize, getMinuteAt, scrollToOffset };
  return { timeAxis, scrollRef, initialOffset, handleScroll, handleLayout };
}
