import { getRemainingRule } from '@/domain/events/eventSeries';
import { addDays, getDayOffset, type LocalDate } from '@/domain/localDate';
import type { RepeatRule } from '@/domain/repeatRule';
import type { EventChanges, WriteScope } from '@/services/calendarStore';

import { createId, getStartDate, type StoredEvent, type StoredOccurrence } from './calendarState';

interface UpdateResult {
  events: StoredEvent[];
  updatedEvent: StoredEvent;
}

export interface Update {
  changes: EventChanges;
  scope: WriteScope;
}

function replaceEvent(events: StoredEvent[], replacement: StoredEvent): StoredEvent[] {
  return events.map((event) => (event.id === replacement.id ? replacement : event));
}

function isDetachedSince({ detachedFrom }: StoredEvent, seriesId: string, date: LocalDate): boolean {
  return detachedFrom?.seriesId === seriesId && detachedFrom.date >= date;
}

function excludeDate(events: StoredEvent[], series: StoredEvent, date: LocalDate): StoredEvent[] {
  return replaceEvent(events, { ...series, excludedDates: [...(series.excludedDates ?? []), date] });
}

function endSeriesBefore(events: StoredEvent[], series: StoredEvent, date: LocalDate): StoredEvent[] {
  if (!series.repeatRule || date === getStartDate(series.timing)) {
    return events.filter(({ id }) => id !== series.id);
  }
  const repeatRule: RepeatRule = { ...series.repeatRule, end: { type: 'date', lastDate: addDays(date, -1) } };
  return replaceEvent(events, { ...series, repeatRule });
}

export function applyDeletion(
  events: StoredEvent[],
  { storedEvent, timing }: StoredOccurrence,
  scope: WriteScope,
): StoredEvent[] {
  const date = getStartDate(timing);
  if (scope === 'allEvents') {
    const seriesId = storedEvent.detachedFrom?.seriesId ?? storedEvent.id;
    return events.filter(({ id, detachedFrom }) => id !== seriesId && detachedFrom?.seriesId !== seriesId);
  }
  if (scope === 'futureEvents') {
    return endSeriesBefore(events, storedEvent, date).filter(
      (event) => !isDetachedSince(event, storedEvent.id, date),
    );
  }
  return storedEvent.repeatRule
    ? excludeDate(events, storedEvent, date)
    : events.filter(({ id }) => id !== storedEvent.id);
}

function detachOccurrence(
  events: StoredEvent[],
  { storedEvent, timing }: StoredOccurrence,
  changes: EventChanges,
): UpdateResult {
  const date = getStartDate(timing);
  const updatedEvent: StoredEvent = {
    ...storedEvent,
    timing,
    ...changes,
    id: createId('event'),
    repeatRule: null,
    weekdays: undefined,
    excludedDates: undefined,
    detachedFrom: { seriesId: storedEvent.id, date },
  };
  return { events: [...excludeDate(events, storedEvent, date), updatedEvent], updatedEvent };
}

function splitSeries(
  events: StoredEvent[],
  { storedEvent, timing }: StoredOccurrence,
  changes: EventChanges,
): UpdateResult {
  const { repeatRule: rule, weekdays, excludedDates = [] } = storedEvent;
  const firstDate = getStartDate(storedEvent.timing);
  const splitDate = getStartDate(timing);
  const dayOffset = getDayOffset(splitDate, getStartDate(changes.timing ?? timing));
  const updatedEvent: StoredEvent = {
    ...storedEvent,
    timing,
    repeatRule: rule && getRemainingRule({ firstDate, rule, weekdays }, splitDate, dayOffset),
    ...changes,
    id: splitDate === firstDate ? storedEvent.id : createId('event'),
    excludedDates: excludedDates.filter((date) => date > splitDate).map((date) => addDays(date, dayOffset)),
  };
  const remainingEvents = endSeriesBefore(events, storedEvent, splitDate).map((event) =>
    event.detachedFrom && isDetachedSince(event, storedEvent.id, splitDate)
      ? {
          ...event,
          detachedFrom: { seriesId: updatedEvent.id, date: addDays(event.detachedFrom.date, dayOffset) },
        }
      : event,
  );
  return { events: [...remainingEvents, updatedEvent], updatedEvent };
}

/** `update.changes` comes from `getEffectiveChanges`. */
export function applyUpdate(
  events: StoredEvent[],
  occurrence: StoredOccurrence,
  { changes, scope }: Update,
): UpdateResult {
  if (!occurrence.storedEvent.repeatRule) {
    const updatedEvent = { ...occurrence.storedEvent, ...changes };
    return { events: replaceEvent(events, updatedEvent), updatedEvent };
  }
  return scope === 'thisEvent'
    ? detachOccurrence(events, occurrence, changes)
    : splitSeries(events, occurrence, changes);
}
