import type { HourlyRate } from '@/domain/cost';
import type { Formatters } from '@/domain/formatters';
import { getElapsedMinutes, getMinuteOfDay } from '@/domain/time';
import { formatShortDuration } from '@/domain/timeFormat';
import { listPlannedDetails, listRecordDetails, type BlockDetails } from '@/domain/timeline/blockContent';
import { getEventCost } from '@/domain/totals';
import type { VisibleTimedEvent } from '@/domain/visibleEvent';

interface BlockLabels {
  accessibilityLabel: string;
  detailOptions: BlockDetails[];
}

/** A planned block shows its times and cost; a record shows its duration and cost. */
export function getBlockLabels(
  event: VisibleTimedEvent,
  formatters: Formatters,
  rate: HourlyRate | null,
): BlockLabels {
  const startMinute = getMinuteOfDay(event.startMs);
  const endMinute = getMinuteOfDay(event.endMs);
  const cost = getEventCost(event, rate);
  const costTexts = cost === null ? [] : [formatters.formatMoney(cost), formatters.formatShortMoney(cost)];
  const labelParts = [
    event.displayTitle,
    formatters.formatTimeRange(startMinute, endMinute),
    ...costTexts.slice(0, 1),
  ];

  if (event.role !== 'tracked') {
    const timeText = `${formatters.formatShortTime(startMinute)} – ${formatters.formatShortTime(endMinute)}`;
    return {
      accessibilityLabel: labelParts.join(', '),
      detailOptions: listPlannedDetails(timeText, costTexts),
    };
  }
  const durationText = formatShortDuration(getElapsedMinutes(event.startMs, event.endMs));
  return {
    accessibilityLabel: [...labelParts, `tracked ${durationText}`].join(', '),
    detailOptions: listRecordDetails(durationText, costTexts),
  };
}
