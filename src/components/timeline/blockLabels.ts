import type { HourlyRate } from '@/domain/cost';
import type { Formatters } from '@/domain/formatters';
import { toLocalDate } from '@/domain/localDate';
import { getElapsedMinutes, getMinuteOfDay, MS_PER_DAY } from '@/domain/time';
import { formatShortDuration } from '@/domain/timeFormat';
import { listPlannedDetails, listRecordDetails, type BlockDetails } from '@/domain/timeline/blockContent';
import { getEventCost } from '@/domain/totals';
import type { VisibleTimedEvent } from '@/domain/visibleEvent';

interface BlockLabels {
  accessibilityLabel: string;
  detailOptions: BlockDetails[];
}

/** The times alone would misstate an event of a day or more, so it names its dates too. */
function formatEventTimes(
  { startMs, endMs }: VisibleTimedEvent,
  formatters: Formatters,
): { full: string; short: string } {
  const { formatShortDate, formatShortTime, formatTime, formatTimeRange } = formatters;
  const startMinute = getMinuteOfDay(startMs);
  const endMinute = getMinuteOfDay(endMs);
  if (endMs - startMs < MS_PER_DAY) {
    return {
      full: formatTimeRange(startMinute, endMinute),
      short: `${formatShortTime(startMinute)} – ${formatShortTime(endMinute)}`,
    };
  }
  const text = [startMs, endMs]
    .map(
      (instantMs) => `${formatShortDate(toLocalDate(instantMs))}, ${formatTime(getMinuteOfDay(instantMs))}`,
    )
    .join(' – ');
  return { full: text, short: text };
}

/** A planned block shows its times and cost; a record shows its duration and cost. */
export function getBlockLabels(
  event: VisibleTimedEvent,
  formatters: Formatters,
  rate: HourlyRate | null,
): BlockLabels {
  const times = formatEventTimes(event, formatters);
  const cost = getEventCost(event, rate);
  const costTexts = cost === null ? [] : [formatters.formatMoney(cost), formatters.formatShortMoney(cost)];
  const labelParts = [event.displayTitle, times.full, ...costTexts.slice(0, 1)];

  if (event.role !== 'tracked') {
    return {
      accessibilityLabel: labelParts.join(', '),
      detailOptions: listPlannedDetails(times.short, costTexts),
    };
  }
  const durationText = formatShortDuration(getElapsedMinutes(event.startMs, event.endMs));
  return {
    accessibilityLabel: [...labelParts, `tracked ${durationText}`].join(', '),
    detailOptions: listRecordDetails(durationText, costTexts),
  };
}
