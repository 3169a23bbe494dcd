import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createDraftSpan } from '@/domain/timeline/dragSpan';

import { toViewportPoint } from '../geometry';
import { useTimelineContext } from '../timelineContext';
import { findHitArea, type HitArea } from './hitAreas';
import type { DragSession } from './useDragSession';
import type { SelectionHandlers } from './useSelection';

export interface ViewportGestureOptions {
  session: DragSession;
  hitAreas: SharedValue<HitArea[]>;
  selection: SelectionHandlers;
}

const HOLD_DURATION_MS = 250;

/** Touch and hold, then drag: lifts the event under the finger, or draws a draft in an empty slot. */
export function useHoldGesture({ session, hitAreas, selection }: ViewportGestureOptions): PanGesture {
  const { isVertical, axisSize } = useTimelineContext().geometry;
  const { span, toTimelinePoint, beginDrag, updateDrag, endDrag } = session;
  const { holdEvent, holdSlot } = selection;

  return usePanGesture({
    testID: 'timeline-hold',
    activateAfterLongPress: HOLD_DURATION_MS,
    maxPointers: 1,
    onActivate: (event) => {
      'worklet';
      // Later translations continue from this one, which is not 0 on every platform.
      const point = toViewportPoint(event.x - event.translationX, event.y - event.translationY, isVertical);
      const timelinePoint = toTimelinePoint(point);
      const hitArea = findHitArea(hitAreas.get(), timelinePoint.minute, point.cross - axisSize);
      if (hitArea) {
        scheduleOnRN(holdEvent, hitArea);
        if (!hitArea.isWritable) return;
        span.set(hitArea.span);
        beginDrag('move', point);
      } else {
        span.set(createDraftSpan(timelinePoint));
        scheduleOnRN(holdSlot, span.get());
        beginDrag('create', point);
      }
    },
    onUpdate: (event) => {
      'worklet';
      updateDrag(event.translationX, event.translationY);
    },
    onDeactivate: (event) => {
      'worklet';
      endDrag(event.canceled);
    },
  });
}
