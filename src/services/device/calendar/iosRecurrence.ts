import { getEventDateRange, type EventTiming } from '@/domain/calendarEvent';
import { getRemainingRule } from '@/domain/events/eventSeries';
import { getDateParts, getDayOffset, getWeekday, type LocalDate } from '@/domain/localDate';
import type { EventRecurrence, RepeatRule } from '@/domain/repeatRule';
import { getDeviceTimeZone } from '@/domain/zonedTime';

import type { NativeDate, NativeRule } from './calendarProvider';
import type { ListedOccurrence } from './nativeListing';
import { readRule } from './nativeRules';
import { parseInstantMs, toNativeDates } from './nativeTiming';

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

function getLastDate(rule: RepeatRule | null): LocalDate | null {
  return rule?.end.type === 'date' ? rule.end.lastDate : null;
}

/**
 * The end of a rule is an instant that does not move with the series, so a move to `timing` can drop the last
 * occurrence or add one. Returns the rule that prevents this, or undefined when the stored rule already does.
 */
export function getRuleAfterMove(
  { nativeEvent, event }: ListedOccurrence,
  timing: EventTiming,
): RepeatRule | undefined {
  const nativeRule = nativeEvent.recurrenceRule;
  const readRuleAt = (startDate: NativeDate): RepeatRule | null =>
    nativeRule ? readRule(nativeRule, parseInstantMs(startDate), getDeviceTimeZone()) : null;
  const rule = readRuleAt(nativeEvent.startDate);
  if (rule?.end.type !== 'date') {
    return undefined;
  }
  const { firstDate } = getEventDateRange(event);
  const dayOffset = getDayOffset(firstDate, getEventDateRange(timing).firstDate);
  const movedRule = getRemainingRule({ firstDate, rule }, firstDate, dayOffset);
  const unchangedRule = readRuleAt(toNativeDates(timing, 'device').startDate);
  return getLastDate(unchangedRule) === getLastDate(movedRule) ? undefined : movedRule;
}
