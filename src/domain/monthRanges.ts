import { addDays, getMonthRange, type DateRange } from './localDate';

/** Splits `range` at each month boundary. A range that ends before it starts gives no parts. */
export function splitRangeByMonth(range: DateRange): DateRange[] {
  const monthRanges: DateRange[] = [];
  let firstDate = range.firstDate;
  while (firstDate <= range.lastDate) {
    const monthEnd = getMonthRange(firstDate).lastDate;
    monthRanges.push({ firstDate, lastDate: monthEnd < range.lastDate ? monthEnd : range.lastDate });
    firstDate = addDays(monthEnd, 1);
  }
  return monthRanges;
}
