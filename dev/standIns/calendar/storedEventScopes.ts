import type { EventChanges, WriteRestriction, WriteScope } from '@/services/calendarStore';
import {
  createRestrictedError,
  getEffectiveChanges,
  getSharedRestriction,
  isDateChange,
  isEmptyChange,
} from '@/services/calendarWriteRules';

import { toCalendarEvent, type StoredOccurrence } from './calendarState';
import type { Update } from './storedEventWrites';

function getSeriesRestriction(
  { storedEvent, timing }: StoredOccurrence,
  changes: EventChanges,
  scope: WriteScope,
): WriteRestriction | null {
  if (storedEvent.detachedFrom) {
    return scope === 'futureEvents' ? 'detachedOccurrence' : null;
  }
  if (storedEvent.hasAttendees) {
    return 'hasAttendees';
  }
  if (scope === 'thisEvent' || !storedEvent.weekdays) {
    return null;
  }
  if (changes.repeatRule !== undefined) {
    return 'ruleChange';
  }
  return isDateChange(timing, changes) ? 'pinnedDays' : null;
}

export function getUpdateRestriction(
  occurrence: StoredOccurrence,
  update: Update,
  supportsEndlessAllDayRepeat: boolean,
): WriteRestriction | null {
  const event = toCalendarEvent(occurrence);
  const changes = getEffectiveChanges(event, update.changes);
  if (isEmptyChange(changes)) {
    return null;
  }
  const { hasAttendees = false } = occurrence.storedEvent;
  return (
    getSharedRestriction({ event, hasAttendees, supportsEndlessAllDayRepeat }, changes, update.scope) ??
    (event.isRecurring ? getSeriesRestriction(occurrence, changes, update.scope) : null)
  );
}

export function getDeleteRestriction(
  { storedEvent }: StoredOccurrence,
  scope: WriteScope,
): WriteRestriction | null {
  return storedEvent.detachedFrom && scope === 'futureEvents' ? 'detachedOccurrence' : null;
}

export function assertUnrestricted(scope: WriteScope, restriction: WriteRestriction | null): void {
  if (restriction) {
    throw createRestrictedError(scope, restriction);
  }
}
