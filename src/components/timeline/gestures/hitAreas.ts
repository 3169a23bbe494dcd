import type { Span } from '@/domain/timeline/dragSpan';

import type { AxisRect } from '../geometry';

/** A block of the current page as plain data, which the UI thread can search. `rect` is relative to the page. */
export interface HitArea {
  eventKey: string;
  isWritable: boolean;
  rect: AxisRect;
  /** The whole event, where `rect` is clipped at midnight. */
  span: Span;
}

export function findHitArea(hitAreas: HitArea[], minute: number, pageCross: number): HitArea | undefined {
  'worklet';
  return hitAreas.find(
    ({ rect }) =>
      minute >= rect.startMinute &&
      minute < rect.endMinute &&
      pageCross >= rect.crossStart &&
      pageCross < rect.crossStart + rect.crossSize,
  );
}
