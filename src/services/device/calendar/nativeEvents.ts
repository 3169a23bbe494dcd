import tinycolor from 'tinycolor2';

import { DEFAULT_CALENDAR_COLOR } from '@/constants/calendarColors';
import type { CalendarEvent, DeviceCalendar } from '@/domain/calendarEvent';

import type { NativeCalendar, NativeEventData } from './calendarProvider';
import { readTiming, type AllDayZone } from './nativeTiming';

/** iOS reports `cancelled`, Android `canceled`. */
export function isCanceled({ status }: NativeEventData): boolean {
  return status === 'canceled' || status === 'cancelled';
}

/** Reads each field once, since every read of a shared object is a native call. */
export function toCalendarEvent(
  event: NativeEventData,
  calendarId: string,
  allDayZone: AllDayZone,
): CalendarEvent {
  const { id, originalId, url } = event;
  return {
    id,
    seriesId: originalId ?? id,
    calendarId,
    title: event.title ?? '',
    location: event.location ?? '',
    notes: event.notes ?? '',
    // iOS removes the percent-encoding.
    url: url ? encodeURI(url) : '',
    isRecurring: Boolean(originalId || event.isDetached || event.recurrenceRule),
    ...readTiming(event, allDayZone),
  };
}

export function toCalendarEvents(
  events: readonly NativeEventData[],
  calendarId: string,
  allDayZone: AllDayZone,
): CalendarEvent[] {
  const calendarEvents: CalendarEvent[] = [];
  for (const event of events) {
    if (!isCanceled(event)) calendarEvents.push(toCalendarEvent(event, calendarId, allDayZone));
  }
  return calendarEvents;
}

/** Android lists no events of a calendar that is hidden or not synced. iOS has neither flag. */
export function isListable({ isVisible, isSynced }: NativeCalendar): boolean {
  return isVisible !== false && isSynced !== false;
}

export function toDeviceCalendar(calendar: NativeCalendar): DeviceCalendar {
  const color = tinycolor(calendar.color ?? '');
  const accountName = calendar.source?.name ?? '';
  return {
    id: calendar.id,
    title: calendar.title || accountName || 'Calendar',
    color: color.isValid() ? color.toHexString().toUpperCase() : DEFAULT_CALENDAR_COLOR,
    accountName,
    // An event saved to an unlistable calendar would never appear.
    isWritable: calendar.allowsModifications && isListable(calendar),
    isListable: isListable(calendar),
  };
}
