import type { TimedTiming } from '@/domain/calendarEvent';
import { toLocalDate } from '@/domain/localDate';
import { MINUTES_PER_DAY } from '@/domain/time';
import { SNAP_INTERVAL_MINUTES as STEP } from '@/domain/timeline/dragSpan';
import { getMinuteRange, getRescheduledTiming } from '@/domain/timeline/spanTiming';

const ACTIONS = [
  { name: 'moveEarlier', label: 'Move 15 minutes earlier', startOffset: -STEP, endOffset: -STEP },
  { name: 'moveLater', label: 'Move 15 minutes later', startOffset: STEP, endOffset: STEP },
  {
    name: 'moveToPreviousDay',
    label: 'Move to the previous day',
    startOffset: -MINUTES_PER_DAY,
    endOffset: -MINUTES_PER_DAY,
  },
  {
    name: 'moveToNextDay',
    label: 'Move to the next day',
    startOffset: MINUTES_PER_DAY,
    endOffset: MINUTES_PER_DAY,
  },
  { name: 'shorten', label: 'Shorten by 15 minutes', startOffset: 0, endOffset: -STEP },
  { name: 'lengthen', label: 'Lengthen by 15 minutes', startOffset: 0, endOffset: STEP },
];

/** The screen reader's equivalents of dragging a block and its handles. */
export const BLOCK_ACTIONS = ACTIONS.map(({ name, label }) => ({ name, label }));

/** Returns null for an action that is not one of BLOCK_ACTIONS. */
export function applyBlockAction(timing: TimedTiming, actionName: string): TimedTiming | null {
  const action = ACTIONS.find(({ name }) => name === actionName);
  if (!action) return null;
  const date = toLocalDate(timing.startMs);
  const { startMinute, endMinute } = getMinuteRange(timing, date);
  return getRescheduledTiming(timing, date, {
    startMinute: startMinute + action.startOffset,
    endMinute: endMinute + action.endOffset,
  });
}
