import type { CalendarEvent, OccurrenceReference } from '@/domain/calendarEvent';
import type {
  EventChanges,
  EventDetails,
  EventInput,
  WriteRestriction,
  WriteScope,
} from '@/services/calendarStore';

import type { NativeCalendar } from './calendarProvider';
import type { ListedOccurrence } from './nativeListing';
import type { AllDayZone } from './nativeTiming';

/** Either the reason why a write is unsafe, or the function that carries it out. */
export type WritePlan<Result> = WriteRestriction | (() => Promise<Result>);

/** Valid for one store operation only: iOS invalidates its event objects, and the calendar can change. */
export interface LoadedOccurrence {
  event: CalendarEvent;
  hasAttendees: boolean;
  getDetails(): Promise<EventDetails>;
  /** `changes` is not empty and has passed the restrictions that all platforms share. */
  planUpdate(changes: EventChanges, scope: WriteScope): Promise<WritePlan<OccurrenceReference>>;
  planDeletion(scope: WriteScope): Promise<WritePlan<void>>;
}

/** What differs between iOS and Android. */
export interface CalendarPlatform {
  allDayZone: AllDayZone;
  supportsEndlessAllDayRepeat: boolean;
  /** Resolves to the id of the new calendar. */
  createCalendar(input: { title: string; color: string }): Promise<string>;
  createEvent(calendar: NativeCalendar, input: EventInput): Promise<OccurrenceReference>;
  loadOccurrence(occurrence: ListedOccurrence): Promise<LoadedOccurrence>;
}
