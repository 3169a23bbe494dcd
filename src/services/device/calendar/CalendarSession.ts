import type { DeviceCalendar, OccurrenceReference } from '@/domain/calendarEvent';
import type { DateRange } from '@/domain/localDate';
import { CalendarStoreError, type EventListing } from '@/services/calendarStore';
import { assertWritable, createNotFoundError, getCalendar } from '@/services/calendarWriteRules';

import type { CalendarPlatform, LoadedOccurrence } from './calendarPlatform';
import type { CalendarProvider, NativeCalendar } from './calendarProvider';
import { isListable, toDeviceCalendar } from './nativeEvents';
import { findOccurrence, listCalendarEvents, type ListedOccurrence } from './nativeListing';

/** The device's calendars for the duration of one store operation. */
export class CalendarSession {
  private readonly platform: CalendarPlatform;
  private readonly calendars: NativeCalendar[];

  private constructor(platform: CalendarPlatform, calendars: NativeCalendar[]) {
    this.platform = platform;
    this.calendars = calendars;
  }

  static async open(provider: CalendarProvider, platform: CalendarPlatform): Promise<CalendarSession> {
    const { status } = await provider.getCalendarPermissions();
    if (status !== 'granted') {
      throw new CalendarStoreError('accessDenied', `calendar permission is ${status}`);
    }
    // Without an entity type, iOS also demands the Reminders permission.
    return new CalendarSession(platform, await provider.getCalendars('event'));
  }

  listCalendars(): DeviceCalendar[] {
    return this.calendars.map(toDeviceCalendar);
  }

  getWritableCalendar(calendarId: string): NativeCalendar {
    const calendar = getCalendar(this.calendars, calendarId);
    assertWritable(toDeviceCalendar(calendar));
    return calendar;
  }

  assertWritable(calendarId: string): void {
    this.getWritableCalendar(calendarId);
  }

  /** Queries each calendar separately, since on Android one unparsable rule rejects a whole query. */
  async listEvents(calendarIds: readonly string[], range: DateRange): Promise<EventListing> {
    const listing: EventListing = { events: [], failedCalendarIds: [] };
    for (const calendar of this.calendars.filter(
      (item) => calendarIds.includes(item.id) && isListable(item),
    )) {
      try {
        listing.events = listing.events.concat(
          await listCalendarEvents(calendar, range, this.platform.allDayZone),
        );
      } catch {
        listing.failedCalendarIds.push(calendar.id);
      }
    }
    return listing;
  }

  findOccurrence(reference: OccurrenceReference): Promise<ListedOccurrence | null> {
    return findOccurrence(this.calendars.filter(isListable), reference, this.platform.allDayZone);
  }

  async getOccurrence(reference: OccurrenceReference): Promise<ListedOccurrence> {
    const occurrence = await this.findOccurrence(reference);
    if (!occurrence) {
      throw createNotFoundError(reference);
    }
    return occurrence;
  }

  async loadOccurrence(reference: OccurrenceReference): Promise<LoadedOccurrence> {
    return this.platform.loadOccurrence(await this.getOccurrence(reference));
  }
}
