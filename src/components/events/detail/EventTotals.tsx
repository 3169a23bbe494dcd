import type { ReactNode } from 'react';

import { TotalsBar, type TotalsBarItem } from '@/components/ui/TotalsBar';
import { formatEventDuration } from '@/domain/events/eventTimeLines';
import { formatDuration } from '@/domain/timeFormat';
import { getEventCost } from '@/domain/totals';
import type { VisibleEvent } from '@/domain/visibleEvent';
import { useDisplayedRate, useFormatters } from '@/state/display';
import { useSeriesForecast } from '@/state/events/eventDetails';

export function EventTotals({ event }: { event: VisibleEvent }): ReactNode {
  const { formatMoney, formatShortMoney } = useFormatters();
  const cost = getEventCost(event, useDisplayedRate());
  const forecast = useSeriesForecast(event);

  function formatForecast(): string {
    if (!forecast) return '–';
    return cost === null ? formatDuration(forecast.minutes) : formatShortMoney(forecast.cost);
  }

  const costItems: TotalsBarItem[] =
    cost === null ? [] : [{ label: 'Cost', value: formatMoney(cost), tone: 'cost' }];
  const hasForecast = event.isRecurring && !event.isAllDay;
  const forecastItems = hasForecast ? [{ label: 'Next 12 months', value: formatForecast() }] : [];
  return (
    <TotalsBar
      items={[...costItems, { label: 'Duration', value: formatEventDuration(event) }, ...forecastItems]}
    />
  );
}
