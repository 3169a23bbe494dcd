import { useEffect } from 'react';
import { clamp, useFrameCallback, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Span } from '@/domain/timeline/dragSpan';

import { useTimelineContext } from '../timelineContext';
import type { TimeAxis } from '../useTimeAxis';
import type { ActiveDrag } from './useDragSession';
import type { SelectionStore } from './useSelection';

interface EdgeMotionOptions {
  drag: SharedValue<ActiveDrag | null>;
  span: SharedValue<Span>;
  store: SelectionStore;
  timeAxis: TimeAxis;
  /** A worklet, called after each scroll step. */
  followFinger: (drag: ActiveDrag) => void;
  turnPage: (direction: number, span: Span) => void;
}

const SCROLL_EDGE_SIZE = 40;
const MAX_SCROLL_POINTS_PER_MS = 0.5;
const PAGE_EDGE_SIZE = 16;
const PAGE_DELAY_MS = 650;
/** A finger must travel this far toward an edge, so that a hold which begins there stays still. */
const MIN_TRAVEL = 8;

/** Returns -1 to 1: how deep `position` is in the first (negative) or last (positive) edge of `size`. */
function getEdgeDepth(position: number, size: number, edgeSize: number): number {
  'worklet';
  const overshoot = position - clamp(position, edgeSize, size - edgeSize);
  return clamp(overshoot / edgeSize, -1, 1);
}

/** During a drag, scrolls while the finger is at an end of the time axis, and pages while it rests at a side. */
export function useEdgeMotion({
  drag,
  span,
  store,
  timeAxis,
  followFinger,
  turnPage,
}: EdgeMotionOptions): void {
  const { axisSize, daySize, dayCount } = useTimelineContext().geometry;
  const { scrollOffset, viewportSize, scrollToOffset } = timeAxis;
  const restingMs = useSharedValue(0);

  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    'worklet';
    const activeDrag = drag.get();
    if (!activeDrag) return;
    const { origin, startPoint, point } = activeDrag;
    const elapsedMs = timeSincePreviousFrame ?? 0;

    const scrollDepth = getEdgeDepth(point.time, viewportSize.get(), SCROLL_EDGE_SIZE);
    if (Math.sign(scrollDepth) * (point.time - startPoint.time) > MIN_TRAVEL) {
      scrollToOffset(scrollOffset.get() + scrollDepth * MAX_SCROLL_POINTS_PER_MS * elapsedMs);
      followFinger(activeDrag);
    }

    const direction = Math.sign(getEdgeDepth(point.cross - axisSize, daySize * dayCount, PAGE_EDGE_SIZE));
    const isAtSide = origin.mode === 'move' && direction * (point.cross - startPoint.cross) > MIN_TRAVEL;
    restingMs.set(isAtSide ? restingMs.get() + elapsedMs : 0);
    if (restingMs.get() >= PAGE_DELAY_MS) {
      restingMs.set(0);
      scheduleOnRN(turnPage, direction, span.get());
    }
  }, false);

  useEffect(
    () =>
      store.subscribe(({ isDragging }, previous) => {
        if (isDragging !== previous.isDragging) frameCallback.setActive(isDragging);
      }),
    [store, frameCallback],
  );
}
