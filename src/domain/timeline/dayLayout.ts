import type { LocalDate } from '../localDate';
import { layoutTimedEvents, type TimelineBlock } from '../timelineLayout';
import type { VisibleEvent, VisibleTimedEvent } from '../visibleEvent';
import type { MinuteRange } from './spanTiming';

/** A block with its position across the day: from the left edge of a column, or the top edge of a row. */
export interface PositionedBlock {
  event: VisibleTimedEvent;
  startMinute: number;
  endMinute: number;
  crossStart: number;
  crossSize: number;
  /** True when the block shares its time with others and is too thin to tell apart from them by touch. */
  isCrowded: boolean;
}

export interface DayLayout {
  date: LocalDate;
  blocks: PositionedBlock[];
  /** Where the tracked lane starts across the day, or null on a day without records. */
  trackedLaneStart: number | null;
}

/** The part of a day's cross axis that holds blocks, in points. */
export interface CrossRange {
  start: number;
  size: number;
}

const TRACKED_LANE_FRACTION = 0.34;
const MIN_TEXT_LANE_SIZE = 44;
const SLIM_LANE_SIZE = 11;
const MIN_DISTINCT_LANE_SIZE = 16;

function getTrackedLaneSize(daySize: number): number {
  const size = daySize * TRACKED_LANE_FRACTION;
  return size >= MIN_TEXT_LANE_SIZE ? size : Math.min(size, SLIM_LANE_SIZE);
}

function positionBlocks(blocks: TimelineBlock<VisibleTimedEvent>[], range: CrossRange): PositionedBlock[] {
  return blocks.map(({ event, startMinute, endMinute, laneIndex, laneCount }) => ({
    event,
    startMinute,
    endMinute,
    crossStart: range.start + (range.size * laneIndex) / laneCount,
    crossSize: range.size / laneCount,
    isCrowded: laneCount > 1 && range.size / laneCount < MIN_DISTINCT_LANE_SIZE,
  }));
}

/** Lays out the plan and the tracked records of each date side by side. */
export function layoutDays(
  events: readonly VisibleEvent[],
  dates: readonly LocalDate[],
  getCrossRange: (date: LocalDate) => CrossRange,
): DayLayout[] {
  const timedEvents = events.filter((event) => !event.isAllDay);
  const plannedBlocks = layoutTimedEvents(
    timedEvents.filter((event) => event.role !== 'tracked'),
    dates,
  );
  const trackedBlocks = layoutTimedEvents(
    timedEvents.filter((event) => event.role === 'tracked'),
    dates,
  );

  return dates.map((date, dayIndex) => {
    const { start, size } = getCrossRange(date);
    const records = trackedBlocks[dayIndex] ?? [];
    const trackedSize = records.length > 0 ? getTrackedLaneSize(size) : 0;
    const trackedStart = start + size - trackedSize;
    return {
      date,
      trackedLaneStart: records.length > 0 ? trackedStart : null,
      blocks: [
        ...positionBlocks(plannedBlocks[dayIndex] ?? [], { start, size: size - trackedSize }),
        ...positionBlocks(records, { start: trackedStart, size: trackedSize }),
      ],
    };
  });
}

/** Returns the events whose blocks share a minute with `target`, its own included. */
export function listOverlappingEvents(
  blocks: readonly PositionedBlock[],
  target: MinuteRange,
): VisibleTimedEvent[] {
  return blocks
    .filter((block) => block.startMinute < target.endMinute && block.endMinute > target.startMinute)
    .map((block) => block.event);
}
