import { textVariants } from '@/constants/tokens';
import { estimateTextWidth } from '@/domain/textWidth';
import { getElapsedMinutes, getMinuteOfDay, MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/domain/time';
import { formatDuration } from '@/domain/timeFormat';
import { getEventCost } from '@/domain/totals';

import { toScreenSize } from './geometry';
import type { Selection } from './gestures/useSelection';
import type { TimelineContextValue } from './timelineContext';

interface SelectionLabels {
  timeText: string;
  shortTimeText: string;
  durationText: string;
  costText: string | null;
  /** False when the preview is too small for the labels, which then float above the timeline. */
  fitsInPreview: boolean;
  hasLargeFigure: boolean;
}

export const PREVIEW_PADDING = 8;

const MIN_LABEL_HEIGHT = 54;
const MIN_LARGE_FIGURE_HEIGHT = 66;

/** Returns the live time, duration and cost of a draft or a lifted event. */
export function getSelectionLabels(
  { event, span, timing }: Selection,
  context: TimelineContextValue,
): SelectionLabels {
  const { formatters, rate, geometry, hourSize } = context;
  const startMinute = getMinuteOfDay(timing.startMs);
  const endMinute = getMinuteOfDay(timing.endMs);
  const cost = getEventCost({ ...timing, role: event?.role ?? 'planned' }, rate);
  const costText = cost === null ? null : formatters.formatMoney(cost);
  const shortTimeText = `${formatters.formatShortTime(startMinute)} – ${formatters.formatShortTime(endMinute)}`;

  const visibleMinutes = Math.min(span.endMinute, MINUTES_PER_DAY) - Math.max(span.startMinute, 0);
  const { width, height } = toScreenSize(
    (visibleMinutes / MINUTES_PER_HOUR) * hourSize,
    geometry.daySize,
    geometry.isVertical,
  );
  const textWidth = Math.max(
    estimateTextWidth(shortTimeText, textVariants.caption.fontSize),
    estimateTextWidth(costText ?? '', textVariants.heading.fontSize),
  );

  return {
    timeText: formatters.formatTimeRange(startMinute, endMinute),
    shortTimeText,
    durationText: formatDuration(getElapsedMinutes(timing.startMs, timing.endMs)),
    costText,
    hasLargeFigure: height >= MIN_LARGE_FIGURE_HEIGHT * geometry.fontScale,
    fitsInPreview:
      height >= MIN_LABEL_HEIGHT * geometry.fontScale &&
      width >= textWidth * geometry.fontScale + 2 * PREVIEW_PADDING,
  };
}
