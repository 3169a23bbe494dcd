import { useState } from 'react';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { clamp, Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION_DURATION_MS } from '@/constants/tokens';
import { useCalendarViewActions } from '@/state/calendarView';

interface PagerOptions {
  axis: 'x' | 'y';
  /** The size of a page along `axis`, in points. */
  pageSize: number;
}

export interface Pager extends PagerOptions {
  /** Attach it with a `GestureDetector` to the area that can be swiped. */
  gesture: PanGesture;
  /** The index of the page in view, fractional during a swipe. */
  position: SharedValue<number>;
  /** The index at which the calendar's current page is drawn. */
  pageIndex: number;
  /** Slides to the next page (1) or the previous one (-1). */
  slidePage: (direction: number) => void;
}

const ACTIVATION_OFFSETS: [number, number] = [-12, 12];
const FAILURE_OFFSETS: [number, number] = [-12, 12];
/** A release is treated as if the finger had kept its velocity for this long. */
const MOMENTUM_SECONDS = 0.25;
const MIN_TURN_PAGE_FRACTION = 0.3;
const SLIDE_CONFIG = { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) };

/** Swipe paging through the calendar's pages. `PagerTrack` draws them. */
export function usePager({ axis, pageSize }: PagerOptions): Pager {
  const { turnPage } = useCalendarViewActions();
  const [pageIndex, setPageIndex] = useState(0);
  const position = useSharedValue(0);
  const targetIndex = useSharedValue(0);
  const swipeStartPosition = useSharedValue(0);
  const isHorizontal = axis === 'x';

  function commitPageTurn(direction: number): void {
    setPageIndex((index) => index + direction);
    turnPage(direction);
  }

  function slidePage(direction: number): void {
    const index = targetIndex.get() + direction;
    targetIndex.set(index);
    position.set(withTiming(index, SLIDE_CONFIG));
    commitPageTurn(direction);
  }

  const gesture = usePanGesture({
    testID: 'page-swipe',
    maxPointers: 1,
    activeOffsetX: isHorizontal ? ACTIVATION_OFFSETS : undefined,
    failOffsetY: isHorizontal ? FAILURE_OFFSETS : undefined,
    activeOffsetY: isHorizontal ? undefined : ACTIVATION_OFFSETS,
    failOffsetX: isHorizontal ? undefined : FAILURE_OFFSETS,
    onActivate: () => {
      'worklet';
      swipeStartPosition.set(position.get());
    },
    onUpdate: (event) => {
      'worklet';
      const translation = isHorizontal ? event.translationX : event.translationY;
      const index = targetIndex.get();
      position.set(clamp(swipeStartPosition.get() - translation / pageSize, index - 1, index + 1));
    },
    onDeactivate: (event) => {
      'worklet';
      const translation = isHorizontal ? event.translationX : event.translationY;
      const velocity = isHorizontal ? event.velocityX : event.velocityY;
      const pageDistance = -(translation + velocity * MOMENTUM_SECONDS) / pageSize;
      const isTurn = !event.canceled && Math.abs(pageDistance) >= MIN_TURN_PAGE_FRACTION;
      const direction = isTurn ? Math.sign(pageDistance) : 0;
      targetIndex.set(targetIndex.get() + direction);
      position.set(withTiming(targetIndex.get(), SLIDE_CONFIG));
      if (isTurn) scheduleOnRN(commitPageTurn, direction);
    },
  });

  return { axis, pageSize, gesture, position, pageIndex, slidePage };
}
