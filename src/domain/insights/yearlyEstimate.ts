import type { EventRecurrence, RepeatFrequency } from '../repeatRule';
import type { Total } from '../totals';

const REPEATS_PER_YEAR: Record<RepeatFrequency, number> = { daily: 365, weekly: 52, monthly: 12, yearly: 1 };

/** Returns null for a series that ends, repeats less than yearly, or has a rule that is not fully known. */
export function estimateYearlyTotal(occurrenceTotal: Total, recurrence: EventRecurrence): Total | null {
  const { rule, isCustom, weekdays } = recurrence;
  if (rule?.end.type !== 'never') return null;
  const hasWeekdays = rule.frequency === 'weekly' && weekdays.length > 0;
  if (isCustom && !hasWeekdays) return null;

  const repeatCount = REPEATS_PER_YEAR[rule.frequency] / rule.interval;
  if (repeatCount < 1) return null;
  const occurrenceCount = Math.round(repeatCount * (hasWeekdays ? weekdays.length : 1));
  return { minutes: occurrenceTotal.minutes * occurrenceCount, cost: occurrenceTotal.cost * occurrenceCount };
}
