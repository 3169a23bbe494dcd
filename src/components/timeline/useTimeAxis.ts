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
import { getCalendarViewStore } from '@/state/calendarView';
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

/** The room after midnight, which lets the last hour scroll clear of the add button. */
export const TIME_AXIS_END_PADDING = ADD_BUTTON_CLEARANCE;

/** About how far into the viewport the current time is when the timeline opens. */
const CURRENT_TIME_INSETS = { vertical: 190, horizontal: 100 };
/** The room before the first hour line, which shows the whole of its label. */
const FIRST_HOUR_INSETS = { vertical: 16, horizontal: 22 };

export function useTimeAxis(): TimeAxisBinding {
  const context = useAppContext();
  const { geometry, hourSize: storedHourSize } = useTimelineContext();
  const { isVertical } = geometry;
  const dimensions = useWindowDimensions();
  const todayRequestCount = useStore(getCalendarViewStore(context), (state) => state.todayRequestCount);

  function getCurrentTimeOffset(): { x: number; y: number } {
    const minute = getMinuteOfDay(getClockStore(context).getState().nowMs);
    const orientation = isVertical ? 'vertical' : 'horizontal';
    const firstHour = Math.round(
      minute / MINUTES_PER_HOUR - CURRENT_TIME_INSETS[orientation] / storedHourSize,
    );
    const offset = Math.max(0, firstHour * storedHourSize - FIRST_HOUR_INSETS[orientation]);
    return isVertical ? { x: 0, y: offset } : { x: offset, y: 0 };
  }

  const [initialOffset] = useState(getCurrentTimeOffset);
  const [initialRequestCount] = useState(todayRequestCount);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const hourSize = useSharedValue(storedHourSize);
  const scrollOffset = useSharedValue(initialOffset.x + initialOffset.y);
  const viewportSize = useSharedValue(isVertical ? dimensions.height : dimensions.width);

  const scrollToCurrentTime = useEffectEvent((isAnimated: boolean) => {
    scrollRef.current?.scrollTo({ ...getCurrentTimeOffset(), animated: isAnimated });
  });
  useEffect(
    () => scrollToCurrentTime(todayRequestCount !== initialRequestCount),
    [todayRequestCount, initialRequestCount],
  );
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
