import type { DeviceCalendar, OccurrenceReference } from '@/domain/calendarEvent';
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
  listDeleteScopes,
  listUpdateScopes,
} from '@/services/calendarWriteRules';
import type { PermissionStatus } from '@/services/permissionStatus';

import type { CalendarPlatform } from './calendarPlatform';
import type { CalendarProvider } from './calendarProvider';
import { CalendarSession } from './CalendarSession';
import { toDeviceCalendar } from './nativeEvents';
import { truncateToSeconds } from './nativeTiming';
import { executePlan, listScopeOptions, planUpdate } from './writePlanning';

const PERMISSION_POLL_COUNT = 5;
const PERMISSION_POLL_INTERVAL_MS = 200;

type Operation<Result> = (session: CalendarSession) => Promise<Result>;

export class DeviceCalendarStore implements CalendarStore {
  readonly supportsEndlessAllDayRepeat: boolean;
  private readonly provider: CalendarProvider;
  private readonly platform: CalendarPlatform;
  private queueTail: Promise<unknown> = Promise.resolve();

  constructor(provider: CalendarProvider, platform: CalendarPlatform) {
    this.provider = provider;
    this.platform = platform;
    this.supportsEndlessAllDayRepeat = platform.supportsEndlessAllDayRepeat;
  }

  getPermission(): Promise<PermissionStatus> {
    return this.enqueue(async () => (await this.provider.getCalendarPermissions()).status);
  }

  requestPermission(): Promise<PermissionStatus> {
    return this.enqueue(async () => {
      let { status } = await this.provider.requestCalendarPermissions();
      // iOS can keep reporting `undetermined` right after the user has answered.
      for (let count = 0; status === 'undetermined' && count < PERMISSION_POLL_COUNT; count += 1) {
        await new Promise((resolve) => setTimeout(resolve, PERMISSION_POLL_INTERVAL_MS));
        ({ status } = await this.provider.getCalendarPermissions());
      }
      return status;
    });
  }

  listCalendars(): Promise<DeviceCalendar[]> {
    return this.runRead(async (session) => session.listCalendars());
  }

  createCalendar(input: { title: string; color: string }): Promise<DeviceCalendar> {
    return this.runWrite(async () => {
      const calendarId = await this.platform.createCalendar(input);
      const updatedSession = await CalendarSession.open(this.provider, this.platform);
      return toDeviceCalendar(updatedSession.getWritableCalendar(calendarId));
    });
  }

  listEvents(calendarIds: readonly string[], range: DateRange): Promise<EventListing> {
    return this.runRead((session) => session.listEvents(calendarIds, range));
  }

  getEventDetails(reference: OccurrenceReference): Promise<EventDetails | null> {
    return this.runRead(async (session) => {
      const occurrence = await session.findOccurrence(reference);
      return occurrence && (await this.platform.loadOccurrence(occurrence)).getDetails();
    });
  }

  createEvent(input: EventInput): Promise<OccurrenceReference> {
    return this.runWrite((session) => {
      const calendar = session.getWritableCalendar(input.calendarId);
      assertValidInput(input, this.supportsEndlessAllDayRepeat);
      return this.platform.createEvent(calendar, { ...input, timing: truncateToSeconds(input.timing) });
    });
  }

  getUpdateScopes(reference: OccurrenceReference, changes: EventChanges): Promise<ScopeOption[]> {
    return this.runRead(async (session) => {
      const occurrence = await session.loadOccurrence(reference);
      return listScopeOptions(listUpdateScopes(occurrence.event), (scope) =>
        planUpdate(occurrence, { changes, scope }, this.supportsEndlessAllDayRepeat),
      );
    });
  }

  updateEvent(
    reference: OccurrenceReference,
    changes: EventChanges,
    scope: WriteScope,
  ): Promise<OccurrenceReference> {
    return this.runWrite(async (session) => {
      const occurrence = await session.loadOccurrence(reference);
      const { event } = occurrence;
      session.assertWritable(event.calendarId);
      session.assertWritable(changes.calendarId ?? event.calendarId);
      assertValidSchedule(changes.timing ?? event, changes.repeatRule);
      assertScopeListed(listUpdateScopes(event), scope);
      const plan = await planUpdate(occurrence, { changes, scope }, this.supportsEndlessAllDayRepeat);
      return executePlan(plan, scope);
    });
  }

  getDeleteScopes(reference: OccurrenceReference): Promise<ScopeOption[]> {
    return this.runRead(async (session) => {
      const occurrence = await session.loadOccurrence(reference);
      return listScopeOptions(listDeleteScopes(occurrence.event), (scope) => occurrence.planDeletion(scope));
    });
  }

  deleteEvent(reference: OccurrenceReference, scope: WriteScope): Promise<void> {
    return this.runWrite(async (session) => {
      const occurrence = await session.loadOccurrence(reference);
      session.assertWritable(occurrence.event.calendarId);
      assertScopeListed(listDeleteScopes(occurrence.event), scope);
      return executePlan(await occurrence.planDeletion(scope), scope);
    });
  }

  async openInSystemCalendar(reference: OccurrenceReference): Promise<void> {
    const { nativeEvent } = await this.runRead((session) => session.getOccurrence(reference));
    // Outside the queue: on iOS this resolves only when the user closes the system's event view.
    await nativeEvent.openInCalendar({ allowsEditing: true });
  }

  /**
   * Runs one task at a time. Android shares date formatters between threads without locking, and a read
   * between the steps of a write would list an event twice.
   */
  private enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.queueTail.then(task);
    this.queueTail = Promise.allSettled([result]);
    return result;
  }

  private runRead<Result>(operation: Operation<Result>): Promise<Result> {
    return this.enqueue(async () => operation(await CalendarSession.open(this.provider, this.platform)));
  }

  private async runWrite<Result>(operation: Operation<Result>): Promise<Result> {
    try {
      return await this.runRead(operation);
    } catch (error) {
      throw error instanceof CalendarStoreError
        ? error
        : new CalendarStoreError('writeFailed', 'the device calendar rejected the write', { cause: error });
    }
  }
}
