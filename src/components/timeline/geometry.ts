import type { DimensionValue, ViewStyle } from 'react-native';

import { MINUTES_PER_DAY } from '@/domain/time';

/**
 * The timeline has a time axis and a cross axis, along which the days lie. Time runs down when `isVertical`, and
 * to the right otherwise. All layout and gesture code works in these two axes. Sizes are in points.
 */
export interface TimelineGeometry {
  isVertical: boolean;
  dayCount: number;
  /** The cross size of the hour labels, after which the days begin. */
  axisSize: number;
  daySize: number;
  /** The system font scale, capped for grids. */
  fontScale: number;
}

/** A position in the timeline's viewport. */
export interface ViewportPoint {
  time: number;
  cross: number;
}

export interface AxisRect {
  startMinute: number;
  endMinute: number;
  crossStart: number;
  crossSize: number;
}

export const DAY_LABEL_WIDTH = 52;
/** The height of one row of all-day bars, with its gap. */
export const ALL_DAY_ROW_HEIGHT = 22;

export function toViewportPoint(x: number, y: number, isVertical: boolean): ViewportPoint {
  'worklet';
  return isVertical ? { time: y, cross: x } : { time: x, cross: y };
}

function toDayPercent(minuteCount: number): DimensionValue {
  'worklet';
  return `${(minuteCount / MINUTES_PER_DAY) * 100}%`;
}

/** Positions along the time axis are percentages, so that a pinch resizes one container and renders nothing. */
export function getRectStyle(rect: AxisRect, isVertical: boolean): ViewStyle {
  'worklet';
  const startMinute = Math.max(rect.startMinute, 0);
  const start = toDayPercent(startMinute);
  const size = toDayPercent(Math.min(rect.endMinute, MINUTES_PER_DAY) - startMinute);
  return isVertical
    ? { top: start, height: size, left: rect.crossStart, width: rect.crossSize }
    : { left: start, width: size, top: rect.crossStart, height: rect.crossSize };
}

/** Returns the width and height of something that is `timeSize` long and `crossSize` across. */
export function toScreenSize(
  timeSize: number,
  crossSize: number,
  isVertical: boolean,
): { width: number; height: number } {
  return isVertical ? { width: crossSize, height: timeSize } : { width: timeSize, height: crossSize };
}
