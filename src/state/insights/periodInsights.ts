import { summarizeMonth } from '@/domain/insights/monthSummary';
import type { InsightPeriod } from '@/domain/insights/period';
import { createPeriodInsights, type PeriodInsights } from '@/domain/insights/periodInsights';
import { calculateTotals } from '@/domain/totals';
import { sumTotals } from '@/domain/totalSum';

import { useDisplayedRate } from '../display';
import { useEventScan, type EventScan } from '../eventScan';

/** A week or a month loads too quickly for placeholders, so the previous period stays until it is replaced. */
export function usePeriodInsights(period: InsightPeriod): EventScan<PeriodInsights> {
  const rate = useDisplayedRate();
  return useEventScan({
    key: ['insights', period, rate],
    keepsPreviousResult: period.scope !== 'year',
    scan: async ({ calendars, mapEventsByMonth }) => {
      const summaries = await mapEventsByMonth(period.range, (events, range) =>
        summarizeMonth(events, range, rate),
      );
      const previousTotals = await mapEventsByMonth(
        period.previousRange,
        (events, range) => calculateTotals(events, range, rate).planned,
      );
      return createPeriodInsights({
        period,
        summaries,
        calendars,
        previousPlanned: sumTotals(previousTotals),
      });
    },
  });
}
