import type { ReactNode } from 'react';

import { useOpenEvent } from '@/components/calendar/useOpenEvent';
import { AppText } from '@/components/ui/AppText';
import { PressTarget } from '@/components/ui/PressTarget';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { ListGroup } from '@/components/ui/Surface';
import { getOccurrenceReference } from '@/domain/calendarEvent';
import { describeRecurrence } from '@/domain/events/repeatDescription';
import type { InsightScope } from '@/domain/insights/period';
import type { PeriodInsights, SeriesTotal } from '@/domain/insights/periodInsights';
import { findNextOrLastOccurrence } from '@/domain/occurrenceChoice';
import { formatCount } from '@/domain/text';
import { useNowMs } from '@/state/clock';
import { useFormatters } from '@/state/display';
import { useEventDetails } from '@/state/events/eventDetails';
import { useSeriesForecast } from '@/state/events/seriesForecast';

import { FigureLine } from './FigureLine';
import { rowStyles } from './rowStyles';
import { TotalFigures } from './TotalFigures';
import { useTotalFormat } from './useTotalFormat';

function SeriesRow({ series, scope }: { series: SeriesTotal; scope: InsightScope }): ReactNode {
  const event = findNextOrLastOccurrence(series.occurrences, useNowMs());
  const recurrence = useEventDetails(getOccurrenceReference(event)).details?.recurrence;
  const forecast = useSeriesForecast(event, scope !== 'year');
  const openEvent = useOpenEvent();
  const { formatDate } = useFormatters();
  const { showsCost, formatShortFigure, describeTotal } = useTotalFormat();

  const pattern = recurrence ? describeRecurrence(recurrence, formatDate) : 'Repeats';
  // A year is a long-term figure itself, and a series that has ended has nothing ahead.
  const showsForecast = scope !== 'year' && forecast && forecast.minutes > 0;
  const extent = showsForecast
    ? `${formatShortFigure(forecast)} in the next 12 months`
    : `${formatCount(series.occurrences.length, 'time')} this ${scope}`;
  return (
    <PressTarget
      label={[event.displayTitle, describeTotal(series.total), pattern, extent].join(', ')}
      onPress={() => openEvent(event)}
      style={rowStyles.row}
    >
      <FigureLine title={event.displayTitle}>
        <TotalFigures total={series.total} />
      </FigureLine>
      <AppText variant="label" weight="regular" tone="mutedText">
        {pattern}
      </AppText>
      <AppText variant="label" tone={showsCost && showsForecast ? 'cost' : 'mutedText'}>
        {extent}
      </AppText>
    </PressTarget>
  );
}

export function SeriesSection({ insights }: { insights: PeriodInsights }): ReactNode {
  const { showsCost } = useTotalFormat();
  if (insights.costliestSeries.length === 0) return null;
  return (
    <>
      <SectionTitle title={showsCost ? 'Costliest repeating events' : 'Repeating events by hours'} />
      <ListGroup>
        {insights.costliestSeries.map((series) => (
          <SeriesRow key={series.seriesId} series={series} scope={insights.period.scope} />
        ))}
      </ListGroup>
    </>
  );
}
