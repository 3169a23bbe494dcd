import { clamp, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MINUTES_PER_HOUR } from '@/domain/time';
import {
  getDraggedSpan,
  isSameSpan,
  type DragMode,
  type DragOrigin,
  type Span,
  type TimelinePoint,
} from '@/domain/timeline/dragSpan';

import { toViewportPoint, type ViewportPoint } from '../geometry';
import { useTimelineContext } from '../timelineContext';
import type { TimeAxis } from '../useTimeAxis';
import { useEdgeMotion } from './useEdgeMotion';
import type { SelectionHandlers } from './useSelection';

/** The UI thread's side of a drag, which the hold and the grab gestures share. Every function is a worklet. */
export interface DragSession {
  /** Where the drag preview is drawn. */
  span: SharedValue<Span>;
  toTimelinePoint: (point: ViewportPoint) => TimelinePoint;
  /** Returns the viewport position of `minute` along the time axis. */
  getMinutePosition: (minute: number) => number;
  /** Starts to drag `span` with the finger at `point`. */
  beginDrag: (mode: DragMode, point: ViewportPoint) => void;
  updateDrag: (translationX: number, translationY: number) => void;
  endDrag: (isCanceled: boolean) => void;
}

export interface ActiveDrag {
  origin: DragOrigin;
  startPoint: ViewportPoint;
  point: ViewportPoint;
}

interface DragSessionOptions {
  timeAxis: TimeAxis;
  selection: SelectionHandlers;
  slidePage: (direction: number) => void;
}

export function useDragSession({ timeAxis, selection, slidePage }: DragSessionOptions): DragSession {
  const { isVertical, axisSize, daySize, dayCount } = useTimelineContext().geometry;
  const { hourSize, scrollOffset, getMinuteAt } = timeAxis;
  const { startDrag, changeSpan, finishDrag, store } = selection;
  const span = useSharedValue<Span>({ dayIndex: 0, startMinute: 0, endMinute: 0 });
  const drag = useSharedValue<ActiveDrag | null>(null);

  const toTimelinePoint = ({ time, cross }: ViewportPoint): TimelinePoint => {
    'worklet';
    return {
      dayIndex: clamp(Math.floor((cross - axisSize) / daySize), 0, dayCount - 1),
      minute: getMinuteAt(time),
    };
  };

  const getMinutePosition = (minute: number): number => {
    'worklet';
    return (minute / MINUTES_PER_HOUR) * hourSize.get() - scrollOffset.get();
  };

  const followFinger = ({ origin, point }: ActiveDrag): void => {
    'worklet';
    const nextSpan = getDraggedSpan(origin, toTimelinePoint(point));
    if (isSameSpan(span.get(), nextSpan)) return;
    span.set(nextSpan);
    scheduleOnRN(changeSpan, nextSpan);
  };

  const beginDrag = (mode: DragMode, point: ViewportPoint): void => {
    'worklet';
    drag.set({
      origin: { mode, span: span.get(), minute: getMinuteAt(point.time) },
      startPoint: point,
      point,
    });
    scheduleOnRN(startDrag);
  };

  const updateDrag = (translationX: number, translationY: number): void => {
    'worklet';
    const activeDrag = drag.get();
    if (!activeDrag) return;
    const { origin, startPoint } = activeDrag;
    const translation = toViewportPoint(translationX, translationY, isVertical);
    const point = { time: startPoint.time + translation.time, cross: startPoint.cross + translation.cross };
    drag.set({ origin, startPoint, point });
    followFinger({ origin, startPoint, point });
  };

  const endDrag = (isCanceled: boolean): void => {
    'worklet';
    if (!drag.get()) return;
    drag.set(null);
    scheduleOnRN(finishDrag, isCanceled);
  };

  // The new page changes the date of an unchanged span, so the selection takes the span again.
  function turnPageDuringDrag(direction: number, currentSpan: Span): void {
    slidePage(direction);
    changeSpan(currentSpan);
  }

  useEdgeMotion({ drag, span, store, timeAxis, followFinger, turnPage: turnPageDuringDrag });
  return { span, toTimelinePoint, getMinutePosition, beginDrag, updateDrag, endDrag };
}
