import type { ReactNode } from 'react';

import { useOpenEvent } from '@/components/calendar/useOpenEvent';
import { AppText } from '@/components/ui/AppText';
import { PressTarget } from '@/components/ui/PressTarget';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { ListGroup } from '@/components/ui/Surface';
import { getEventDateRange, getOccurrenceReference } from '@/domain/calendarEvent';
import { describeRecurrence } from '@/domain/events/repeatDescription';
import type { InsightScope } from '@/domain/insights/period';
import type { PeriodInsights, SeriesTotal } from '@/domain/insights/periodInsights';
import { estimateYearlyTotal } from '@/domain/insights/yearlyEstimate';
import { findNextOrLastOccurrence } from '@/domain/occurrenceChoice';
import { formatCount } from '@/domain/text';
import { calculateTotals } from '@/domain/totals';
import { useNowMs } from '@/state/clock';
import { useDisplayedRate, useFormatters } from '@/state/display';
import { useEventDetails } from '@/state/events/eventDetails';

import { FigureLine } from './FigureLine';
import { rowStyles } from './rowStyles';
import { TotalFigures } from './TotalFigures';
import { useTotalFormat } from './useTotalFormat';

function SeriesRow({ series, scope }: { series: SeriesTotal; scope: InsightScope }): ReactNode {
  const event = findNextOrLastOccurrence(series.occurrences, useNowMs());
  const recurrence = useEventDetails(getOccurrenceReference(event)).details?.recurrence;
  const rate = useDisplayedRate();
  const openEvent = useOpenEvent();
  const { formatDate } = useFormatters();
  const { formatShortFigure, describeTotal } = useTotalFormat();

  const occurrenceTotal = calculateTotals([event], getEventDateRange(event), rate).planned;
  // A year already shows the real figure.
  const yearlyTotal =
    recurrence && scope !== 'year' ? estimateYearlyTotal(occurrenceTotal, recurrence) : null;
  const pattern = recurrence ? describeRecurrence(recurrence, formatDate) : 'Repeats';
  const extent = yearlyTotal
    ? `About ${formatShortFigure(yearlyTotal)} a year`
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
      <AppText variant="label" tone={rate && yearlyTotal ? 'cost' : 'mutedText'}>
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
