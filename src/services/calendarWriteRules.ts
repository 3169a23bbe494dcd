/* The rules that every CalendarStore applies, whatever its platform. */
import {
  getEventDateRange,
  getOccurrenceKey,
  type CalendarEvent,
  type DeviceCalendar,
  type EventTiming,
  type OccurrenceReference,
} from '@/domain/calendarEvent';
import type { RepeatRule } from '@/domain/repeatRule';

import {
  CalendarStoreError,
  type EventChanges,
  type EventInput,
  type WriteRestriction,
  type WriteScope,
} from './calendarStore';

interface UpdateTarget {
  event: CalendarEvent;
  hasAttendees: boolean;
  supportsEndlessAllDayRepeat: boolean;
}

export function createNotFoundError(reference: OccurrenceReference): CalendarStoreError {
  return new CalendarStoreError('notFound', `occurrence ${getOccurrenceKey(reference)} does not exist`);
}

export function createRestrictedError(scope: WriteScope, restriction: WriteRestriction): CalendarStoreError {
  return new CalendarStoreError('restricted', `scope ${scope} has the restriction ${restriction}`);
}

export function getCalendar<Calendar extends { id: string }>(
  calendars: readonly Calendar[],
  calendarId: string,
): Calendar {
  const calendar = calendars.find(({ id }) => id === calendarId);
  if (!calendar) {
    throw new CalendarStoreError('notFound', `calendar ${calendarId} does not exist`);
  }
  return calendar;
}

export function assertWritable({ id, isWritable }: DeviceCalendar): void {
  if (!isWritable) {
    throw new CalendarStoreError('readOnly', `calendar ${id} does not allow modifications`);
  }
}

export function listUpdateScopes({ isRecurring }: CalendarEvent): WriteScope[] {
  return isRecurring ? ['thisEvent', 'futureEvents'] : ['thisEvent'];
}

export function listDeleteScopes({ isRecurring }: CalendarEvent): WriteScope[] {
  return isRecurring ? ['thisEvent', 'futureEvents', 'allEvents'] : ['thisEvent'];
}

export function assertScopeListed(scopes: readonly WriteScope[], scope: WriteScope): void {
  if (!scopes.includes(scope)) {
    throw new CalendarStoreError(
      'restricted',
      `scope must be one of ${scopes.join(', ')}, received ${scope}`,
    );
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

/** Rejects values that the native code would silently alter, or store as an event that is never listed. */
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

function isEndlessAllDayRepeat(timing: EventTiming, rule: RepeatRule | null | undefined): boolean {
  return timing.isAllDay && rule?.end.type === 'never';
}

export function assertValidInput(
  { timing, repeatRule }: EventInput,
  supportsEndlessAllDayRepeat: boolean,
): void {
  assertValidSchedule(timing, repeatRule);
  if (!supportsEndlessAllDayRepeat && isEndlessAllDayRepeat(timing, repeatRule)) {
    throw new CalendarStoreError('restricted', 'the repeatRule of an all-day event must have an end');
  }
}

/** In a native update, and in a spread, a key whose value is undefined overwrites the field. */
export function omitUndefinedValues<Fields extends object>(fields: Fields): Fields {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)) as Fields;
}

/** Drops the entries that would make a store copy or split an event without changing it. */
export function getEffectiveChanges(event: CalendarEvent, changes: EventChanges): EventChanges {
  return omitUndefinedValues({
    ...changes,
    calendarId: changes.calendarId === event.calendarId ? undefined : changes.calendarId,
    repeatRule: changes.repeatRule === null && !event.isRecurring ? undefined : changes.repeatRule,
  });
}

export function isEmptyChange(changes: EventChanges): boolean {
  return Object.keys(changes).length === 0;
}

export function isDateChange(event: EventTiming, { timing }: EventChanges): boolean {
  return timing !== undefined && getEventDateRange(timing).firstDate !== getEventDateRange(event).firstDate;
}

export function isAllDayToggle(event: EventTiming, { timing }: EventChanges): boolean {
  return timing !== undefined && timing.isAllDay !== event.isAllDay;
}

/** `changes` comes from `getEffectiveChanges`. */
export function getSharedRestriction(
  { event, hasAttendees, supportsEndlessAllDayRepeat }: UpdateTarget,
  changes: EventChanges,
  scope: WriteScope,
): WriteRestriction | null {
  if (!supportsEndlessAllDayRepeat && isEndlessAllDayRepeat(changes.timing ?? event, changes.repeatRule)) {
    return 'allDaySeries';
  }
  if (!event.isRecurring) {
    return hasAttendees && changes.calendarId ? 'hasAttendees' : null;
  }
  if (isAllDayToggle(event, changes)) {
    return 'allDaySeries';
  }
  const isRuleChangeOfOneOccurrence = scope === 'thisEvent' && changes.repeatRule !== undefined;
  return changes.calendarId || isRuleChangeOfOneOccurrence ? 'ruleChange' : null;
}
