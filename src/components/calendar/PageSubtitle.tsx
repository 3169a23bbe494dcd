import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { getWeekNumber } from '@/domain/periodKey';
import { formatCount } from '@/domain/text';
import { formatDuration } from '@/domain/timeFormat';
import { calculateTotals } from '@/domain/totals';
import { useCurrentPage, useRenderedView } from '@/state/calendarView';
import { useDisplayedRate, useFormatters } from '@/state/display';
import { useSetting } from '@/state/settings';
import { useVisibleEvents } from '@/state/visibleEvents';

/** What the page covers, with its planned hours and their cost. */
export function PageSubtitle(): ReactNode {
  const { formatDate, formatDateRange, formatMoney } = useFormatters();
  const view = useRenderedView();
  const firstWeekday = useSetting('firstWeekday');
  const showWeekNumbers = useSetting('showWeekNumbers');
  const rate = useDisplayedRate();
  const { totalRange } = useCurrentPage();
  const { events, isLoading } = useVisibleEvents(totalRange);
  const { planned } = calculateTotals(events, totalRange, rate);

  function describePage(): string {
    if (view === 'month' && !isLoading) {
      const eventCount = events.filter((event) => event.role !== 'tracked').length;
      return eventCount === 0 ? 'No events' : formatCount(eventCount, 'event');
    }
    if (view !== 'day') return formatDateRange(totalRange);
    return showWeekNumbers
      ? `Week ${getWeekNumber(totalRange.firstDate, firstWeekday)}`
      : formatDate(totalRange.firstDate);
  }

  const hasTotal = !isLoading && planned.minutes > 0;
  return (
    <AppText testID="page-subtitle" variant="label" tone="mutedText" isScaleCapped>
      {describePage()}
      {hasTotal && ` · ${formatDuration(planned.minutes)}`}
      {hasTotal && rate && ' · '}
      {hasTotal && rate && (
        <AppText variant="label" weight="semibold" tone="cost" isScaleCapped>
          {formatMoney(planned.cost)}
        </AppText>
      )}
    </AppText>
  );
}
