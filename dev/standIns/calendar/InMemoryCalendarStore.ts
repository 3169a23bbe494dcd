import {
  filterEventsByRange,
  getOccurrenceReference,
  type DeviceCalendar,
  type OccurrenceReference,
} from '@/domain/calendarEvent';
import type { DateRange } from '@/domain/localDate';
import {
  CalendarStoreError,
  type CalendarStore,
  type EventChanges,
  type EventDetails,
  type EventInput,
  type EventListing,
  type ScopeOption,
  type WriteScope,
} from '@/services/calendarStore';
import {
  assertScopeListed,
  assertValidInput,
  assertValidSchedule,
  assertWritable,
  createNotFoundError,
  getCalendar,
  getEffectiveChanges,
  isEmptyChange,
  listDeleteScopes,
  listUpdateScopes,
} from '@/services/calendarWriteRules';
import type { PermissionStatus } from '@/services/permissionStatus';

import {
  createId,
  findOccurrence,
  getRecurrence,
  listNearbyOccurrences,
  toCalendarEvent,
  type CalendarState,
  type StoredEvent,
  type StoredOccurrence,
} from './calendarState';
import { assertUnrestricted, getDeleteRestriction, getUpdateRestriction } from './storedEventScopes';
import { applyDeletion, applyUpdate } from './storedEventWrites';

export type { CalendarState, StoredEvent };

/** The calendar of the preview and of screen tests. Like Android, it refuses writes that drop attendees. */
export class InMemoryCalendarStore implements CalendarStore {
  supportsEndlessAllDayRepeat = true;
  state: CalendarState;
  private readonly onChange?: () => void;

  constructor(state: CalendarState, onChange?: () => void) {
    this.state = state;
    this.onChange = onChange;
  }

  async getPermission(): Promise<PermissionStatus> {
    return this.state.permission;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.state.permission === 'undetermined') {
      this.state.permission = this.state.permissionResponse;
      this.onChange?.();
    }
    return this.state.permission;
  }

  async listCalendars(): Promise<DeviceCalendar[]> {
    this.assertAccess();
    return this.state.calendars.map((calendar) => ({ ...calendar }));
  }

  async createCalendar({ title, color }: { title: string; color: string }): Promise<DeviceCalendar> {
    this.assertWritesEnabled();
    const id = createId('calendar');
    const calendar = { id, title, color, accountName: 'On this phone', isWritable: true, isListable: true };
    this.state.calendars = [...this.state.calendars, calendar];
    this.onChange?.();
    return { ...calendar };
  }

  async listEvents(calendarIds: readonly string[], range: DateRange): Promise<EventListing> {
    this.assertAccess();
    const { calendars, failingCalendarIds, events } = this.state;
    const listableIds = calendarIds.filter((id) => calendars.find((item) => item.id === id)?.isListable);
    const listedIds = new Set(listableIds.filter((id) => !failingCalendarIds.includes(id)));
    const nearbyEvents = listNearbyOccurrences(events, range)
      .filter(({ storedEvent }) => listedIds.has(storedEvent.calendarId))
      .map(toCalendarEvent);
    return {
      events: filterEventsByRange(nearbyEvents, range),
      failedCalendarIds: listableIds.filter((id) => !listedIds.has(id)),
    };
  }

  async getEventDetails(reference: OccurrenceReference): Promise<EventDetails | null> {
    this.assertAccess();
    const occurrence = findOccurrence(this.state.events, reference);
    if (!occurrence) {
      return null;
    }
    const { reminderMinutes = [], otherAlarmCount = 0, hasAttendees = false } = occurrence.storedEvent;
    return {
      event: toCalendarEvent(occurrence),
      reminderMinutes: [...reminderMinutes].sort((a, b) => a - b),
      otherAlarmCount,
      recurrence: getRecurrence(occurrence.storedEvent),
      hasAttendees,
    };
  }

  async createEvent(input: EventInput): Promise<OccurrenceReference> {
    this.assertCalendarWritable(input.calendarId);
    assertValidInput(input, this.supportsEndlessAllDayRepeat);
    const id = createId('event');
    this.saveEvents([...this.state.events, { ...input, id }]);
    return getOccurrenceReference({ id, ...input.timing });
  }

  async getUpdateScopes(reference: OccurrenceReference, changes: EventChanges): Promise<ScopeOption[]> {
    const occurrence = this.getOccurrence(reference);
    return listUpdateScopes(toCalendarEvent(occurrence)).map((scope) => ({
      scope,
      restriction: getUpdateRestriction(occurrence, { changes, scope }, this.supportsEndlessAllDayRepeat),
    }));
  }

  async updateEvent(
    reference: OccurrenceReference,
    changes: EventChanges,
    scope: WriteScope,
  ): Promise<OccurrenceReference> {
    const occurrence = this.getOccurrence(reference);
    const event = toCalendarEvent(occurrence);
    this.assertCalendarWritable(event.calendarId);
    this.assertCalendarWritable(changes.calendarId ?? event.calendarId);
    assertValidSchedule(changes.timing ?? event, changes.repeatRule);
    assertScopeListed(listUpdateScopes(event), scope);
    assertUnrestricted(
      scope,
      getUpdateRestriction(occurrence, { changes, scope }, this.supportsEndlessAllDayRepeat),
    );
    const update = { changes: getEffectiveChanges(event, changes), scope };
    if (isEmptyChange(update.changes)) {
      return reference;
    }
    const { events, updatedEvent } = applyUpdate(this.state.events, occurrence, update);
    this.saveEvents(events);
    return getOccurrenceReference({ id: updatedEvent.id, ...updatedEvent.timing });
  }

  async getDeleteScopes(reference: OccurrenceReference): Promise<ScopeOption[]> {
    const occurrence = this.getOccurrence(reference);
    return listDeleteScopes(toCalendarEvent(occurrence)).map((scope) => ({
      scope,
      restriction: getDeleteRestriction(occurrence, scope),
    }));
  }

  async deleteEvent(reference: OccurrenceReference, scope: WriteScope): Promise<void> {
    const occurrence = this.getOccurrence(reference);
    this.assertCalendarWritable(occurrence.storedEvent.calendarId);
    assertScopeListed(listDeleteScopes(toCalendarEvent(occurrence)), scope);
    assertUnrestricted(scope, getDeleteRestriction(occurrence, scope));
    this.saveEvents(applyDeletion(this.state.events, occurrence, scope));
  }

  /** There is no system calendar here, so this only checks that the occurrence exists. */
  async openInSystemCalendar(reference: OccurrenceReference): Promise<void> {
    this.getOccurrence(reference);
  }

  private getOccurrence(reference: OccurrenceReference): StoredOccurrence {
    this.assertAccess();
    const occurrence = findOccurrence(this.state.events, reference);
    if (!occurrence) {
      throw createNotFoundError(reference);
    }
    return occurrence;
  }

  private saveEvents(events: StoredEvent[]): void {
    this.state.events = events;
    this.onChange?.();
  }

  private assertAccess(): void {
    if (this.state.permission !== 'granted') {
      throw new CalendarStoreError('accessDenied', `calendar permission is ${this.state.permission}`);
    }
  }

  private assertWritesEnabled(): void {
    this.assertAccess();
    if (this.state.shouldFailWrites) {
      throw new CalendarStoreError('writeFailed', 'shouldFailWrites is true');
    }
  }

  private assertCalendarWritable(calendarId: string): void {
    this.assertWritesEnabled();
    assertWritable(getCalendar(this.state.calendars, calendarId));
  }
}
