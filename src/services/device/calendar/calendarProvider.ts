/*
 * The part of expo-calendar that the stores call. These types admit the nulls that the native code returns
 * and accepts, which the library's own types omit.
 */
import type { Source } from 'expo-calendar';

import type { PermissionStatus } from '@/services/permissionStatus';

/** The native code returns UTC ISO text. */
export type NativeDate = string | Date;

interface Coordinates {
  latitude?: number;
  longitude?: number;
}

export interface NativeAlarm {
  /** Minutes; negative before the start. */
  relativeOffset?: number;
  absoluteDate?: string;
  method?: string | null;
  /** iOS reports the position as `coord` and accepts it as `coords`. */
  structuredLocation?: { title?: string | null; coord?: Coordinates; coords?: Coordinates };
}

export interface NativeRule {
  frequency: string | null;
  interval?: number | null;
  endDate?: NativeDate | null;
  occurrence?: number | null;
  /** This part and the following ones are iOS only. Sunday is 1. */
  daysOfTheWeek?: { dayOfTheWeek: number; weekNumber?: number }[] | null;
  daysOfTheMonth?: number[] | null;
  daysOfTheYear?: number[] | null;
  monthsOfTheYear?: number[] | null;
  setPositions?: number[] | null;
}

/** In an update, an omitted field is unchanged and null clears it. */
export interface NativeEventFields {
  calendarId?: string;
  title?: string | null;
  location?: string | null;
  notes?: string | null;
  startDate?: NativeDate;
  endDate?: NativeDate;
  allDay?: boolean;
  timeZone?: string | null;
  endTimeZone?: string | null;
  alarms?: NativeAlarm[] | null;
  recurrenceRule?: NativeRule | null;
  availability?: string | null;
  accessLevel?: string | null;
}

export interface NativeEventData extends NativeEventFields {
  id: string;
  startDate: NativeDate;
  endDate: NativeDate;
  url?: string | null;
  status?: string | null;
  isDetached?: boolean;
  originalId?: string | null;
}

/** A shared object: every field is a native getter, so spreading it copies nothing. */
export interface NativeEvent extends NativeEventData {
  update(fields: NativeEventFields): Promise<void>;
  delete(): Promise<void>;
  getAttendees(): Promise<{ email?: string | null }[]>;
  getOccurrenceSync(options: { futureEvents: boolean }): NativeEvent;
  openInCalendar(options: { allowsEditing: boolean }): Promise<unknown>;
}

export interface NativeCalendar {
  id: string;
  title: string | null;
  color?: string | null;
  source: Source | null;
  ownerAccount?: string | null;
  allowsModifications: boolean;
  isVisible?: boolean;
  isSynced?: boolean;
  listEvents(startDate: Date, endDate: Date): Promise<NativeEvent[]>;
  createEvent(fields: NativeEventFields): Promise<NativeEvent>;
}

export interface CalendarProvider {
  getCalendarPermissions(): Promise<{ status: PermissionStatus }>;
  requestCalendarPermissions(): Promise<{ status: PermissionStatus }>;
  getCalendars(entityType?: 'event' | 'reminder'): Promise<NativeCalendar[]>;
}

/** Functions whose names end in `Async` belong to `expo-calendar/legacy`. */
export interface IosCalendarProvider extends CalendarProvider {
  getSourcesSync(): Source[];
  createCalendar(details?: {
    title?: string;
    color?: string;
    entityType?: string;
    sourceId?: string;
  }): Promise<{ id: string }>;
  deleteEventAsync(id: string, options: { futureEvents: boolean }): Promise<void>;
}

/** Functions whose names end in `Async` belong to `expo-calendar/legacy`. */
export interface AndroidCalendarProvider extends CalendarProvider {
  ExpoCalendarEvent: { get(id: string): Promise<NativeEvent> };
  getEventAsync(id: string): Promise<NativeEventData>;
  createEventAsync(calendarId: string, fields?: NativeEventFields): Promise<string>;
  deleteEventAsync(id: string, options?: { instanceStartDate: string }): Promise<void>;
  createCalendarAsync(details?: {
    title?: string;
    name?: string | null;
    color?: string;
    ownerAccount?: string;
    accessLevel?: string;
    source?: Source;
    isVisible?: boolean;
    isSynced?: boolean;
  }): Promise<string>;
}
