import { useEffect } from 'react';
import { useTapGesture, type TapGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MINUTES_PER_DAY } from '@/domain/time';
import { createTapSpan } from '@/domain/timeline/dragSpan';

import { toViewportPoint } from '../geometry';
import { useTimelineContext } from '../timelineContext';
import { findHitArea } from './hitAreas';
import type { ViewportGestureOptions } from './useHoldGesture';

const MAX_TAP_DISTANCE = 10;

/** Places a draft in an empty slot, opens the selection, or dismisses it. A block handles its own press. */
export function useSlotTapGesture({ session, hitAreas, selection }: ViewportGestureOptions): TapGesture {
  const { isVertical, axisSize } = useTimelineContext().geometry;
  const { span, toTimelinePoint } = session;
  const { store, handleTap } = selection;
  const hasSelection = useSharedValue(false);

  useEffect(
    () => store.subscribe((state) => hasSelection.set(state.selection !== null)),
    [store, hasSelection],
  );

  return useTapGesture({
    testID: 'timeline-tap',
    maxDistance: MAX_TAP_DISTANCE,
    cancelsJSResponder: false,
    cancelsTouchesInView: false,
    onActivate: (event) => {
      'worklet';
      const point = toViewportPoint(event.x, event.y, isVertical);
      const timelinePoint = toTimelinePoint(point);
      const pageCross = point.cross - axisSize;
      const isOnGrid = pageCross >= 0 && timelinePoint.minute < MINUTES_PER_DAY;
      const isEmptySlot = isOnGrid && !findHitArea(hitAreas.get(), timelinePoint.minute, pageCross);
      // A preview that is about to close must not jump to the tapped slot while React catches up.
      const draftSpan = isEmptySlot && !hasSelection.get() ? createTapSpan(timelinePoint) : null;
      if (draftSpan) span.set(draftSpan);
      scheduleOnRN(handleTap, timelinePoint, draftSpan);
    },
  });
}
