import {
  getOccurrenceKey,
  getOccurrenceReference,
  type CalendarEvent,
  type DeviceCalendar,
  type TimedTiming,
} from './calendarEvent';

export const CALENDAR_ROLES = ['planned', 'tracked', 'notCounted'] as const;
export type CalendarRole = (typeof CALENDAR_ROLES)[number];
export type CalendarRoles = Record<string, CalendarRole>;

/** Display colors, keyed by occurrence key for one instance and by event id for a whole event or series. */
export type EventColors = ReadonlyMap<string, string>;

/** An occurrence with everything that a view needs to draw it. */
export type VisibleEvent = CalendarEvent & {
  key: string;
  displayTitle: string;
  color: string;
  role: CalendarRole;
  isWritable: boolean;
};

export type VisibleTimedEvent = Extract<VisibleEvent, TimedTiming>;

export interface EventDisplayOptions {
  calendarRoles: CalendarRoles;
  eventColors: EventColors;
}

export function getCalendarRole(calendarRoles: CalendarRoles, calendarId: string): CalendarRole {
  return calendarRoles[calendarId] ?? 'planned';
}

export function filterShownCalendars(
  calendars: readonly DeviceCalendar[],
  hiddenCalendarIds: readonly string[],
): DeviceCalendar[] {
  return calendars.filter((calendar) => calendar.isListable && !hiddenCalendarIds.includes(calendar.id));
}

/** Returns the color chosen for `event`, where an instance's wins over its series', or null for none. */
export function getOverlayColor(event: CalendarEvent, eventColors: EventColors): string | null {
  return (
    eventColors.get(getOccurrenceKey(getOccurrenceReference(event))) ??
    eventColors.get(event.id) ??
    eventColors.get(event.seriesId) ??
    null
  );
}

export function toVisibleEvent(
  event: CalendarEvent,
  calendar: DeviceCalendar,
  { calendarRoles, eventColors }: EventDisplayOptions,
): VisibleEvent {
  return {
    ...event,
    key: getOccurrenceKey(getOccurrenceReference(event)),
    displayTitle: event.title.trim() || '(No title)',
    color: getOverlayColor(event, eventColors) ?? calendar.color,
    role: getCalendarRole(calendarRoles, calendar.id),
    isWritable: calendar.isWritable,
  };
}

/** On Hermes, `localeCompare` creates a platform collator for each call. */
const TITLE_COLLATOR = new Intl.Collator(undefined, { numeric: true });

/** Orders all-day events first, then by start, longer events first, then by title. */
export function compareEvents(left: VisibleEvent, right: VisibleEvent): number {
  if (left.isAllDay !== right.isAllDay) {
    return left.isAllDay ? -1 : 1;
  }
  const timeOrder =
    left.isAllDay || right.isAllDay ? 0 : left.startMs - right.startMs || right.endMs - left.endMs;
  return timeOrder || TITLE_COLLATOR.compare(left.displayTitle, right.displayTitle);
}
