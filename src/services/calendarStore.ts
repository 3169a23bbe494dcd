import type { CalendarEvent, DeviceCalendar, EventTiming, OccurrenceReference } from '@/domain/calendarEvent';
import type { DateRange } from '@/domain/localDate';
import type { EventRecurrence, RepeatRule } from '@/domain/repeatRule';

import type { PermissionStatus } from './permissionStatus';

export interface EventInput {
  calendarId: string;
  title: string;
  timing: EventTiming;
  location: string;
  notes: string;
  /** Minutes before the start, from 0 up. */
  reminderMinutes: number[];
  repeatRule: RepeatRule | null;
}

/**
 * An omitted field is not written. `reminderMinutes` replaces only the alarms that `EventDetails` lists.
 * A `repeatRule` starts at the edited occurrence, so its count excludes earlier ones.
 */
export type EventChanges = Partial<EventInput>;

export interface EventDetails {
  event: CalendarEvent;
  reminderMinutes: number[];
  /** Alarms other than a notification at an offset before the start. They survive every write. */
  otherAlarmCount: number;
  recurrence: EventRecurrence | null;
  hasAttendees: boolean;
}

export interface EventListing {
  events: CalendarEvent[];
  failedCalendarIds: string[];
}

/** For a single event the scope is always `thisEvent`. `allEvents` applies to deletion only. */
export type WriteScope = 'thisEvent' | 'futureEvents' | 'allEvents';

/**
 * Why a platform cannot carry out a write without damage. `allDaySeries` also covers an all-day toggle on a
 * series, and `ruleChange` a move of a series to another calendar.
 */
export type WriteRestriction =
  'hasAttendees' | 'customRule' | 'allDaySeries' | 'detachedOccurrence' | 'pinnedDays' | 'ruleChange';

export interface ScopeOption {
  scope: WriteScope;
  /** Null when the write is safe. */
  restriction: WriteRestriction | null;
}

export type CalendarErrorCode = 'accessDenied' | 'readOnly' | 'notFound' | 'restricted' | 'writeFailed';

export class CalendarStoreError extends Error {
  readonly code: CalendarErrorCode;

  constructor(code: CalendarErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'CalendarStoreError';
    this.code = code;
  }
}

/** The device calendar in the app's terms. A failed write rejects with a `CalendarStoreError`. */
export interface CalendarStore {
  readonly supportsEndlessAllDayRepeat: boolean;
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  listCalendars(): Promise<DeviceCalendar[]>;
  createCalendar(input: { title: string; color: string }): Promise<DeviceCalendar>;
  /** Lists the occurrences that touch `range`, in no defined order. */
  listEvents(calendarIds: readonly string[], range: DateRange): Promise<EventListing>;
  /** Resolves to null when the occurrence does not exist. */
  getEventDetails(reference: OccurrenceReference): Promise<EventDetails | null>;
  /** Resolves to the first occurrence of the new event. */
  createEvent(input: EventInput): Promise<OccurrenceReference>;
  /** Lists `thisEvent` for a single event, and `thisEvent` and `futureEvents` for a recurring one. */
  getUpdateScopes(reference: OccurrenceReference, changes: EventChanges): Promise<ScopeOption[]>;
  /** Resolves to the edited occurrence, whose id and start can both differ from `reference`. */
  updateEvent(
    reference: OccurrenceReference,
    changes: EventChanges,
    scope: WriteScope,
  ): Promise<OccurrenceReference>;
  /** Lists `thisEvent` for a single event, and all three scopes for a recurring one. */
  getDeleteScopes(reference: OccurrenceReference): Promise<ScopeOption[]>;
  deleteEvent(reference: OccurrenceReference, scope: WriteScope): Promise<void>;
  openInSystemCalendar(reference: OccurrenceReference): Promise<void>;
}
