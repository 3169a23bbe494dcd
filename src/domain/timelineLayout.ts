import { findDayIndex, getDayBoundaries, type DayBoundary } from './dayBoundaries';
import type { LocalDate } from './localDate';
import { getMinuteOfDay, MINUTES_PER_DAY, MS_PER_DAY, MS_PER_MINUTE } from './time';

/** Keeps a zero-length event visible, and one whose end precedes its start in the repeated hour. */
const MIN_BLOCK_MINUTES = 15;

interface InstantRange {
  startMs: number;
  endMs: number;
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

function createBlock<Event extends InstantRange>(event: Event, day: DayBoundary): TimelineBlock<Event> {
  const startMinute = Math.min(getClippedMinute(event.startMs, day), MINUTES_PER_DAY - MIN_BLOCK_MINUTES);
  const endMinute = Math.max(getClippedMinute(event.endMs, day), startMinute + MIN_BLOCK_MINUTES);
  return { event, startMinute, endMinute, laneIndex: 0, laneCount: 1 };
}

function compareBlocks<Event>(left: TimelineBlock<Event>, right: TimelineBlock<Event>): number {
  return left.startMinute - right.startMinute || right.endMinute - left.endMinute;
}

/** Puts each block in the first free lane. A group of transitively overlapping blocks shares one lane count. */
function assignLanes<Event>(sortedBlocks: TimelineBlock<Event>[]): void {
  let group: TimelineBlock<Event>[] = [];
  let laneEndMinutes: number[] = [];
  let groupEndMinute = 0;

  for (const block of sortedBlocks) {
    if (block.startMinute >= groupEndMinute) {
      for (const member of group) member.laneCount = laneEndMinutes.length;
      group = [];
      laneEndMinutes = [];
    }
    let laneIndex = 0;
    while ((laneEndMinutes[laneIndex] ?? 0) > block.startMinute) laneIndex++;
    laneEndMinutes[laneIndex] = block.endMinute;
    block.laneIndex = laneIndex;
    group.push(block);
    groupEndMinute = Math.max(groupEndMinute, block.endMinute);
  }
  for (const member of group) member.laneCount = laneEndMinutes.length;
}

/** Returns the blocks of each of the ascending `dates`, ordered by start. An event is clipped at midnight. */
export function layoutTimedEvents<Event extends InstantRange>(
  events: readonly Event[],
  dates: readonly LocalDate[],
): TimelineBlock<Event>[][] {
  const boundaries = getDayBoundaries(dates);
  const blocksByDay = dates.map((): TimelineBlock<Event>[] => []);

  for (const event of events) {
    const lastInstantMs = Math.max(event.startMs, event.endMs - 1);
    for (let dayIndex = findDayIndex(boundaries, event.startMs); ; dayIndex++) {
      const day = boundaries[dayIndex];
      if (!day || day.startMs > lastInstantMs) break;
      blocksByDay[dayIndex]?.push(createBlock(event, day));
    }
  }

  for (const blocks of blocksByDay) assignLanes(blocks.sort(compareBlocks));
  return blocksByDay;
}
