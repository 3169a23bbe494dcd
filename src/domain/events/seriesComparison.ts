import { getDateParts, getWeekday, type DateRange, type LocalDate } from '../localDate';
import { listOccurrenceDates, type EventSeries } from './eventSeries';

export interface SeriesComparison {
  /** True when the rule, less individually removed occurrences, produces the listed dates. */
  isSimple: boolean;
  /** The dates that the rule produces and the listing lacks. */
  missingDates: LocalDate[];
}

/**
 * Compares the visible part of a rule with the occurrences that the platform lists in `range`.
 *
 * A hidden BYDAY or BYMONTH part can add dates or filter them. A missing date therefore counts as an individual
 * removal only if its weekday and its month both occur among the listed dates.
 */
export function compareSeries(
  series: EventSeries,
  listedDates: readonly LocalDate[],
  range: DateRange,
): SeriesComparison {
  const expectedDates = listOccurrenceDates(series, range);
  const listedDateSet = new Set(listedDates);
  const missingDates = expectedDates.filter((date) => !listedDateSet.has(date));
  const hasExtraOccurrences = listedDates.length > expectedDates.length - missingDates.length;

  const listedWeekdays = new Set(listedDates.map(getWeekday));
  const listedMonths = new Set(listedDates.map((date) => getDateParts(date).month));
  const isFilterPossible = missingDates.some(
    (date) => !listedWeekdays.has(getWeekday(date)) || !listedMonths.has(getDateParts(date).month),
  );
  return { isSimple: !hasExtraOccurrences && !isFilterPossible, missingDates };
}
