import type { CalendarEvent, DeviceCalendar, EventTiming } from '@/domain/calendarEvent';
import { getEventDateRange } from '@/domain/calendarEvent';
import type { RepeatRule } from '@/domain/repeatRule';
import {
  CalendarStoreError,
  type EventChanges,
  type ScopeOption,
  type WriteRestriction,
  type WriteScope,
} from '@/services/calendarStore';

export function assertWritable(calendar: DeviceCalendar | undefined, calendarId: string): void {
  if (!calendar) {
    throw new CalendarStoreError('notFound', `calendar ${calendarId} does not exist`);
  }
  if (!calendar.isWritable) {
    throw new CalendarStoreError('readOnly', `calendar ${calendarId} does not allow modifications`);
  }
}

export function assertScopeAllowed(options: readonly ScopeOption[], scope: WriteScope): void {
  const option = options.find((candidate) => candidate.scope === scope);
  if (!option || option.restriction) {
    const reason = option?.restriction ?? 'not applicable to this event';
    throw new CalendarStoreError('restricted', `scope ${scope} is restricted: ${reason}`);
  }
}

function isPositiveInteger(value: number): boolean {
  return Number.isInteger(value) && value >= 1;
}

function isValidRule({ interval, end }: RepeatRule, timing: EventTiming): boolean {
  return (
    isPositiveInteger(interval) &&
    (end.type !== 'count' || isPositiveInteger(end.occurrenceCount)) &&
    (end.type !== 'date' || end.lastDate >= getEventDateRange(timing).firstDate)
  );
}

/** Rejects values that EventKit answers with a native exception, or that would store an invisible event. */
export function assertValidSchedule(timing: EventTiming, rule: RepeatRule | null | undefined): void {
  const isOrdered = timing.isAllDay ? timing.firstDate <= timing.lastDate : timing.startMs <= timing.endMs;
  if (!isOrdered) {
    const message = `timing must not end before it starts, received ${JSON.stringify(timing)}`;
    throw new CalendarStoreError('writeFailed', message);
  }
  if (rule && !isValidRule(rule, timing)) {
    const message = `repeatRule must produce at least one occurrence, received ${JSON.stringify(rule)}`;
    throw new CalendarStoreError('writeFailed', message);
  }
}

export function isEndlessAllDayRepeat(timing: EventTiming, rule: RepeatRule | null | undefined): boolean {
  return timing.isAllDay && rule?.end.type === 'never';
}

export function isCalendarChange(event: CalendarEvent, { calendarId }: EventChanges): boolean {
  return calendarId !== undefined && calendarId !== event.calendarId;
}

export function isDateChange(event: EventTiming, { timing }: EventChanges): boolean {
  return timing !== undefined && getEventDateRange(timing).firstDate !== getEventDateRange(event).firstDate;
}

/** Returns the restriction that every platform puts on `changes` to an occurrence of a series. */
export function getSeriesRestriction(
  event: CalendarEvent,
  changes: EventChanges,
  scope: WriteScope,
): WriteRestriction | null {
  if (changes.timing && changes.timing.isAllDay !== event.isAllDay) {
    return 'allDaySeries';
  }
  if (isCalendarChange(event, changes) || (scope === 'thisEvent' && changes.repeatRule !== undefined)) {
    return 'ruleChange';
  }
  return null;
}

/** A key whose value is undefined would overwrite a field when the changes are spread. */
export function omitUndefinedValues<Fields extends object>(fields: Fields): Fields {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)) as Fields;
}
