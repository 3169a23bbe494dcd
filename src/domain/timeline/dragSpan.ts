// Every function here runs on the UI thread.
import { MINUTES_PER_DAY } from '../time';

export const SNAP_INTERVAL_MINUTES = 15;
const DRAFT_MINUTES = 60;
const TAP_INTERVAL_MINUTES = 30;

/** Wall-clock minutes from the midnight of one day of the page; below 0 or above 1440 across midnight. */
export interface Span {
  dayIndex: number;
  startMinute: number;
  endMinute: number;
}

export interface TimelinePoint {
  dayIndex: number;
  minute: number;
}

export type DragMode = 'create' | 'move' | 'resizeStart' | 'resizeEnd';

export interface DragOrigin {
  mode: DragMode;
  span: Span;
  /** The minute under the finger when the drag began. */
  minute: number;
}

function clampMinute(minute: number, minMinute: number, maxMinute: number): number {
  'worklet';
  return Math.max(minMinute, Math.min(maxMinute, minute));
}

function snapMinute(minute: number): number {
  'worklet';
  return Math.round(minute / SNAP_INTERVAL_MINUTES) * SNAP_INTERVAL_MINUTES;
}

/** Snaps a moved edge to the grid. An edge that has barely moved keeps its time, even one off the grid. */
function shiftMinute(minute: number, minuteOffset: number): number {
  'worklet';
  return Math.abs(minuteOffset) < SNAP_INTERVAL_MINUTES / 2 ? minute : snapMinute(minute + minuteOffset);
}

/** Returns the one-hour draft that a hold at `point` places. */
export function createDraftSpan({ dayIndex, minute }: TimelinePoint): Span {
  'worklet';
  const startMinute = clampMinute(snapMinute(minute), 0, MINUTES_PER_DAY - SNAP_INTERVAL_MINUTES);
  return { dayIndex, startMinute, endMinute: Math.min(startMinute + DRAFT_MINUTES, MINUTES_PER_DAY) };
}

/** Returns the one-hour draft that a tap at `point` places. It starts on the half hour before the tap. */
export function createTapSpan({ dayIndex, minute }: TimelinePoint): Span {
  'worklet';
  return createDraftSpan({
    dayIndex,
    minute: Math.floor(minute / TAP_INTERVAL_MINUTES) * TAP_INTERVAL_MINUTES,
  });
}

function drawSpan(draft: Span, minute: number): Span {
  'worklet';
  const fingerMinute = clampMinute(snapMinute(minute), 0, MINUTES_PER_DAY);
  if (fingerMinute === draft.startMinute) return draft;
  return {
    dayIndex: draft.dayIndex,
    startMinute: Math.min(draft.startMinute, fingerMinute),
    endMinute: Math.max(draft.startMinute, fingerMinute),
  };
}

function moveSpan(span: Span, dayIndex: number, minuteOffset: number): Span {
  'worklet';
  const durationMinutes = span.endMinute - span.startMinute;
  const minMinute =
    span.startMinute < 0 ? Math.min(span.startMinute, SNAP_INTERVAL_MINUTES - durationMinutes) : 0;
  const maxMinute = Math.max(span.startMinute, MINUTES_PER_DAY - SNAP_INTERVAL_MINUTES);
  const startMinute = clampMinute(shiftMinute(span.startMinute, minuteOffset), minMinute, maxMinute);
  return { dayIndex, startMinute, endMinute: startMinute + durationMinutes };
}

/** Returns the span while the finger is at `point`. */
export function getDraggedSpan({ mode, span, minute }: DragOrigin, point: TimelinePoint): Span {
  'worklet';
  const { dayIndex, startMinute, endMinute } = span;
  const minuteOffset = point.minute - minute;
  switch (mode) {
    case 'create':
      return drawSpan(span, point.minute);
    case 'move':
      return moveSpan(span, point.dayIndex, minuteOffset);
    case 'resizeStart': {
      const maxMinute = Math.min(endMinute, MINUTES_PER_DAY) - SNAP_INTERVAL_MINUTES;
      return {
        dayIndex,
        startMinute: clampMinute(shiftMinute(startMinute, minuteOffset), 0, maxMinute),
        endMinute,
      };
    }
    case 'resizeEnd': {
      const minMinute = Math.max(startMinute, 0) + SNAP_INTERVAL_MINUTES;
      const nextEndMinute = clampMinute(shiftMinute(endMinute, minuteOffset), minMinute, MINUTES_PER_DAY);
      return { dayIndex, startMinute, endMinute: nextEndMinute };
    }
  }
}

export function isSameSpan(left: Span, right: Span): boolean {
  'worklet';
  return (
    left.dayIndex === right.dayIndex &&
    left.startMinute === right.startMinute &&
    left.endMinute === right.endMinute
  );
}
