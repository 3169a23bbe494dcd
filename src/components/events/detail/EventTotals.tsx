import type { ReactNode } from 'react';

import { TotalsBar, type TotalsBarItem } from '@/components/ui/TotalsBar';
import { formatEventDuration } from '@/domain/events/eventTimeLines';
import { formatDuration } from '@/domain/timeFormat';
import { getEventCost } from '@/domain/totals';
import type { VisibleEvent } from '@/domain/visibleEvent';
import type { EventDetails } from '@/services/calendarStore';
import { useDisplayedRate, useFormatters } from '@/state/display';
import { useSeriesForecast } from '@/state/events/seriesForecast';

interface EventTotalsProps {
  event: VisibleEvent;
  /** Undefined while it loads. */
  details: EventDetails | undefined;
}

export function EventTotals({ event, details }: EventTotalsProps): ReactNode {
  const { formatMoney, formatShortMoney } = useFormatters();
  const cost = getEventCost(event, useDisplayedRate());
  // On iOS, an occurrence that was changed on its own does not name its series.
  const isSeriesUnknown = details?.recurrence?.rule === null && event.seriesId === event.id;
  const hasForecast = event.isRecurring && !event.isAllDay && !isSeriesUnknown;
  const forecast = useSeriesForecast(event, hasForecast);

  function formatForecast(): string {
    if (!forecast) return '–';
    return cost === null ? formatDuration(forecast.minutes) : formatShortMoney(forecast.cost);
  }

  const costItems: TotalsBarItem[] =
    cost === null ? [] : [{ label: 'Cost', value: formatMoney(cost), tone: 'cost' }];
  const forecastItems = hasForecast ? [{ label: 'Next 12 months', value: formatForecast() }] : [];
  return (
    <TotalsBar
      items={[...costItems, { label: 'Duration', value: formatEventDuration(event) }, ...forecastItems]}
    />
  );
}
