import type { EventChanges, ScopeOption, WriteRestriction, WriteScope } from '@/services/calendarStore';
import { getSeriesRestriction, isCalendarChange, isDateChange } from '@/services/device/calendar/writeRules';

import { toCalendarEvent, type StoredEvent, type StoredOccurrence } from './calendarState';

export function getUpdateRestriction(
  occurrence: StoredOccurrence,
  changes: EventChanges,
  scope: WriteScope,
): WriteRestriction | null {
  const { hasAttendees, detachedFrom, weekdays } = occurrence.storedEvent;
  const event = toCalendarEvent(occurrence);
  if (!event.isRecurring) {
    return hasAttendees && isCalendarChange(event, changes) ? 'hasAttendees' : null;
  }
  const seriesRestriction = getSeriesRestriction(event, changes, scope);
  if (seriesRestriction) {
    return seriesRestriction;
  }
  if (detachedFrom) {
    return scope === 'futureEvents' ? 'detachedOccurrence' : null;
  }
  if (hasAttendees) {
    return 'hasAttendees';
  }
  if (scope === 'thisEvent' || !weekdays) {
    return null;
  }
  if (changes.repeatRule !== undefined) {
    return 'ruleChange';
  }
  return isDateChange(event, changes) ? 'pinnedDays' : null;
}

export function listDeleteScopes({ repeatRule, detachedFrom }: StoredEvent): ScopeOption[] {
  if (!repeatRule && !detachedFrom) {
    return [{ scope: 'thisEvent', restriction: null }];
  }
  return [
    { scope: 'thisEvent', restriction: null },
    { scope: 'futureEvents', restriction: detachedFrom ? 'detachedOccurrence' : null },
    { scope: 'allEvents', restriction: null },
  ];
}
