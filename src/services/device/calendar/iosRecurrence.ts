import { getEventDateRange } from '@/domain/calendarEvent';
import { getDateParts, getWeekday, type LocalDate } from '@/domain/localDate';
import type { EventRecurrence } from '@/domain/repeatRule';
import { getDeviceTimeZone } from '@/domain/zonedTime';

import type { NativeRule } from './calendarProvider';
import type { ListedOccurrence } from './nativeListing';
import { readRule } from './nativeRules';
import { parseInstantMs } from './nativeTiming';

function listRuleWeekdays({ daysOfTheWeek }: NativeRule): number[] {
  return (daysOfTheWeek ?? []).map(({ dayOfTheWeek }) => dayOfTheWeek - 1).sort((a, b) => a - b);
}

/** True when the rule names its days, so that they do not follow a change of the start. */
export function hasPinnedDays(rule: NativeRule): boolean {
  const { daysOfTheWeek, daysOfTheMonth, daysOfTheYear, monthsOfTheYear, setPositions } = rule;
  return [daysOfTheWeek, daysOfTheMonth, daysOfTheYear, monthsOfTheYear, setPositions].some(
    (values) => values?.length,
  );
}

/** Some accounts spell out what the start implies, such as BYDAY=MO for a weekly event on Mondays. */
function isImpliedByDate(rule: NativeRule, date: LocalDate): boolean {
  const { frequency } = rule;
  const { month, day } = getDateParts(date);
  const hasYearlyMonth = frequency === 'yearly' && Boolean(rule.monthsOfTheYear?.length);
  return (
    listRuleWeekdays(rule).every((weekday) => frequency === 'weekly' && weekday === getWeekday(date)) &&
    (rule.daysOfTheMonth ?? []).every(
      (value) => (frequency === 'monthly' || hasYearlyMonth) && value === day,
    ) &&
    (rule.monthsOfTheYear ?? []).every((value) => frequency === 'yearly' && value === month) &&
    !rule.daysOfTheYear?.length &&
    !rule.setPositions?.length
  );
}

export function readIosRecurrence({ nativeEvent, event }: ListedOccurrence): EventRecurrence | null {
  const nativeRule = nativeEvent.recurrenceRule;
  if (nativeEvent.isDetached) {
    return { rule: null, isCustom: true, weekdays: [] };
  }
  if (!nativeRule) {
    return null;
  }
  const { firstDate } = getEventDateRange(event);
  // The event's own zone is unavailable: iOS reports it as a localized abbreviation.
  const rule = readRule(nativeRule, parseInstantMs(nativeEvent.startDate), getDeviceTimeZone());
  const weekdays = nativeRule.daysOfTheWeek?.length ? listRuleWeekdays(nativeRule) : [getWeekday(firstDate)];
  return {
    rule,
    isCustom: !rule || !isImpliedByDate(nativeRule, firstDate),
    weekdays: rule?.frequency === 'weekly' ? weekdays : [],
  };
}
