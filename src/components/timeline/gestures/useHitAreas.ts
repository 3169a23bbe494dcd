import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { DayLayout } from '@/domain/timeline/dayLayout';
import { getMinuteRange } from '@/domain/timeline/spanTiming';
import type { VisibleTimedEvent } from '@/domain/visibleEvent';
import { useCurrentPage } from '@/state/calendarView';

import { useTimelineContext } from '../timelineContext';
import { usePageDays } from '../usePageDays';
import type { HitArea } from './hitAreas';

export type EventFinder = (eventKey: string) => VisibleTimedEvent | undefined;

function createHitAreas(days: DayLayout[], daySize: number): HitArea[] {
  return days.flatMap(({ date, blocks }, dayIndex) =>
    blocks.map(({ event, startMinute, endMinute, crossStart, crossSize }) => ({
      eventKey: event.key,
      isWritable: event.isWritable,
      rect: { startMinute, endMinute, crossStart: dayIndex * daySize + crossStart, crossSize },
      span: { dayIndex, ...getMinuteRange(event, date) },
    })),
  );
}

/** Keeps the blocks of the current page where the UI thread can find the one under a finger. */
export function useHitAreas(): { hitAreas: SharedValue<HitArea[]>; findEvent: EventFinder } {
  const { geometry } = useTimelineContext();
  const days = usePageDays(useCurrentPage().visibleRange, geometry);
  const hitAreas = useSharedValue<HitArea[]>([]);

  useEffect(() => hitAreas.set(createHitAreas(days, geometry.daySize)), [hitAreas, days, geometry.daySize]);

  const findEvent: EventFinder = (eventKey) =>
    days.flatMap((day) => day.blocks).find((block) => block.event.key === eventKey)?.event;
  return { hitAreas, findEvent };
}
