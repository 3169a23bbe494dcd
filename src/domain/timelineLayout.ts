import { findDayIndex, getDayBoundaries, type DayBoundary } from './dayBoundaries';
import type { LocalDate } from './localDate';
import { getMinuteOfDay, MINUTES_PER_DAY, MS_PER_DAY, MS_PER_MINUTE } from './time';

/** Keeps a zero-length event visible, and one whose end precedes its start in the repeated hour. */
const MIN_BLOCK_MINUTES = 15;

interface LayoutEvent {
  startMs: number;
  endMs: number;
  /** Orders events with the same times, so that they never swap lanes between reads. */
  key?: string;
}

/** The part of an event on one date, in wall-clock minutes from 0 to 1440. */
export interface TimelineBlock<Event> {
  event: Event;
  startMinute: number;
  endMinute: number;
  laneIndex: number;
  laneCount: number;
}

function getClippedMinute(instantMs: number, { startMs, endMs }: DayBoundary): number {
  if (instantMs >= endMs) return MINUTES_PER_DAY;
  if (instantMs < startMs) return 0;
  // Elapsed time equals wall-clock time unless the clocks change on this date, and it needs no Date object.
  return endMs - startMs === MS_PER_DAY
    ? Math.floor((instantMs - startMs) / MS_PER_MINUTE)
    : getMinuteOfDay(instantMs);
}

function createBlock<Event extends LayoutEvent>(event: Event, day: DayBoundary): TimelineBlock<Event> {
  let startMinute = getClippedMinute(event.startMs, day);
  let endMinute = getClippedMinute(event.endMs, day);
  if (endMinute - startMinute < MIN_BLOCK_MINUTES) {
    startMinute = Math.min(startMinute, MINUTES_PER_DAY - MIN_BLOCK_MINUTES);
    endMinute = startMinute + MIN_BLOCK_MINUTES;
  }
  return { event, startMinute, endMinute, laneIndex: 0, laneCount: 1 };
}

function compareBlocks(left: TimelineBlock<LayoutEvent>, right: TimelineBlock<LayoutEvent>): number {
  return (
    left.startMinute - right.startMinute ||
    right.endMinute - left.endMinute ||
    ((left.event.key ?? '') < (right.event.key ?? '') ? -1 : 1)
  );
}

/** Puts each block in the first free lane. A group of transitively overlapping blocks shares one lane count. */
function assignLanes<Event>(sortedBlocks: TimelineBlock<Event>[]): void {
  let group: TimelineBlock<Event>[] = [];
  let laneEndMinutes: number[] = [];
  let groupEndMinute = 0;

  for (const block of sortedBlocks) {
    const { startMinute, endMinute } = block;
    if (startMinute >= groupEndMinute) {
      for (const member of group) member.laneCount = laneEndMinutes.length;
      group = [];
      laneEndMinutes = [];
    }
    let laneIndex = 0;
    while ((laneEndMinutes[laneIndex] ?? 0) > startMinute) laneIndex++;
    laneEndMinutes[laneIndex] = endMinute;
    block.laneIndex = laneIndex;
    group.push(block);
    if (endMinute > groupEndMinute) groupEndMinute = endMinute;
  }
  for (const member of group) member.laneCount = laneEndMinutes.length;
}

/** Returns the blocks of each of the ascending `dates`, ordered by start. An event is clipped at midnight. */
export function layoutTimedEvents<Event extends LayoutEvent>(
  events: readonly Event[],
  dates: readonly LocalDate[],
): TimelineBlock<Event>[][] {
  const boundaries = getDayBoundaries(dates);
  const blocksByDay = dates.map((): TimelineBlock<Event>[] => []);

  for (const event of events) {
    const { startMs, endMs } = event;
    for (let dayIndex = findDayIndex(boundaries, startMs); dayIndex < boundaries.length; dayIndex++) {
      const day = boundaries[dayIndex] as DayBoundary;
      // A zero-length event at midnight belongs to the day that starts then.
      if (day.startMs >= endMs && day.startMs > startMs) break;
      blocksByDay[dayIndex]?.push(createBlock(event, day));
      if (endMs <= day.endMs) break;
    }
  }

  for (const blocks of blocksByDay) assignLanes(blocks.sort(compareBlocks));
  return blocksByDay;
}
