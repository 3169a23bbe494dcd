import { usePanGesture, type NativeGesture, type PanGesture } from 'react-native-gesture-handler';

import { MINUTES_PER_DAY } from '@/domain/time';
import type { DragMode } from '@/domain/timeline/dragSpan';

import { toViewportPoint } from '../geometry';
import { useTimelineContext } from '../timelineContext';
import type { DragSession } from './useDragSession';

export interface GrabOptions {
  mode: Exclude<DragMode, 'create'>;
  session: DragSession;
  /** The gestures of the views around the preview, which wait until this one fails. */
  blockedGestures: (PanGesture | NativeGesture)[];
}

const ACTIVATION_DISTANCE = 4;

/** Drags the preview by its body or by a handle, without a hold. */
export function useGrabGesture({ mode, session, blockedGestures }: GrabOptions): PanGesture {
  const { isVertical, axisSize, daySize } = useTimelineContext().geometry;
  const { span, getMinutePosition, beginDrag, updateDrag, endDrag } = session;

  return usePanGesture({
    testID: `timeline-${mode}`,
    minDistance: ACTIVATION_DISTANCE,
    maxPointers: 1,
    block: blockedGestures,
    onActivate: (event) => {
      'worklet';
      // The event's coordinates are relative to the grabbed view, so the viewport point comes from the span.
      const { dayIndex, startMinute, endMinute } = span.get();
      const edgeMinute =
        mode === 'resizeEnd' ? Math.min(endMinute, MINUTES_PER_DAY) : Math.max(startMinute, 0);
      const inset =
        mode === 'move' ? toViewportPoint(event.x, event.y, isVertical) : { time: 0, cross: daySize / 2 };
      beginDrag(mode, {
        time: getMinutePosition(edgeMinute) + inset.time,
        cross: axisSize + dayIndex * daySize + inset.cross,
      });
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
