import { getShortWeekdayName, getWeekdayName } from '../dateFormat';
import { joinWithAnd } from '../listFormat';
import type { LocalDate } from '../localDate';
import type { EventRecurrence, RepeatEnd, RepeatFrequency, RepeatRule } from '../repeatRule';
import { formatCount } from '../text';
import { DAYS_PER_WEEK } from '../time';

const FREQUENCY_UNITS: Record<RepeatFrequency, string> = {
  daily: 'day',
  weekly: 'week',
  monthly: 'month',
  yearly: 'year',
};

/** `Every week`, `Every 2 weeks` */
export function describeInterval({ frequency, interval }: Omit<RepeatRule, 'end'>): string {
  const unit = FREQUENCY_UNITS[frequency];
  return `Every ${interval === 1 ? unit : formatCount(interval, unit)}`;
}

function describeWeekdays(weekdays: readonly number[]): string {
  if (weekdays.length === 0) return '';
  const sundayLast = [...weekdays].sort((left, right) => (left || DAYS_PER_WEEK) - (right || DAYS_PER_WEEK));
  return ` on ${joinWithAnd(sundayLast.map(weekdays.length === 1 ? getWeekdayName : getShortWeekdayName))}`;
}

function describeEnd(end: RepeatEnd, formatDate: (date: LocalDate) => string): string {
  switch (end.type) {
    case 'never':
      return '';
    case 'date':
      return `, until ${formatDate(end.lastDate)}`;
    case 'count':
      return `, ${formatCount(end.occurrenceCount, 'time')}`;
  }
}

/** `Every week on Wednesday`, `Every 2 weeks on Mon and Fri, 12 times`, `Custom monthly repeat` */
export function describeRecurrence(
  { rule, isCustom, weekdays }: EventRecurrence,
  formatDate: (date: LocalDate) => string,
): string {
  if (!rule) return 'Part of a repeating series';
  const knownWeekdays = rule.frequency === 'weekly' ? weekdays : [];
  const pattern =
    isCustom && knownWeekdays.length === 0
      ? `Custom ${rule.frequency} repeat`
      : describeInterval(rule) + describeWeekdays(knownWeekdays);
  return pattern + describeEnd(rule.end, formatDate);
}
