import type { DateRange } from '@/domain/localDate';
import { splitRangeByMonth } from '@/domain/monthRanges';

/** A resolved promise would continue in the same task, before any input is handled. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Calls `mapMonth` for each month's part of `range`, each in its own task, so that a long range never blocks
 * input. Once `signal` aborts, it resolves to an incomplete list, which the caller must discard.
 */
export async function mapMonths<Part>(
  range: DateRange,
  signal: AbortSignal,
  mapMonth: (monthRange: DateRange) => Part | Promise<Part>,
): Promise<Part[]> {
  const parts: Part[] = [];
  for (const monthRange of splitRangeByMonth(range)) {
    await yieldToEventLoop();
    if (signal.aborted) break;
    parts.push(await mapMonth(monthRange));
  }
  return parts;
}
