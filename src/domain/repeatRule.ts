import type { LocalDate } from './localDate';

export type RepeatFrequency = 'daily' | 'weekly' | 'monthly' | 'yearly';

export type RepeatEnd =
  { type: 'never' } | { type: 'date'; lastDate: LocalDate } | { type: 'count'; occurrenceCount: number };

/** The part of an event recurrence that both platforms can read and write. */
export interface RepeatRule {
  frequency: RepeatFrequency;
  interval: number;
  end: RepeatEnd;
}

export interface EventRecurrence {
  /** Null when the platform reports no usable rule, as for a detached occurrence. */
  rule: RepeatRule | null;
  /** True when `rule` alone does not produce the occurrences. A custom recurrence is never rewritten. */
  isCustom: boolean;
  /** The weekdays (Sunday is 0) of a weekly series, where known; otherwise empty. */
  weekdays: number[];
}
