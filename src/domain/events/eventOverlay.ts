import {
  getEventDateRange,
  getOccurrenceKey,
  getOccurrenceReference,
  type CalendarEvent,
  type OccurrenceReference,
} from '../calendarEvent';
import { addDays, getDayOffset, toLocalDate, type LocalDate } from '../localDate';
import { getOverlayColor, type EventColors } from '../visibleEvent';
import { moveTimingToDate } from './eventSeries';

export interface EventOverlay {
  eventId: string;
  /** The start of one occurrence, or null for the whole event or series. */
  start: OccurrenceReference['start'] | null;
  color: string;
}

/** A color chosen in the editor; null is the calendar's. */
export interface ColorChoice {
  color: string | null;
  calendarColor: string;
}

interface OverlayUpdate {
  event: CalendarEvent;
  updatedEvent: CalendarEvent;
  /** Omitted when the event keeps its color. */
  choice?: ColorChoice;
}

type Overlays = readonly EventOverlay[];

function getOverlayKey({ eventId, start }: EventOverlay): string {
  return start === null ? eventId : getOccurrenceKey({ eventId, start });
}

export function toEventColors(overlays: Overlays): EventColors {
  return new Map(overlays.map((overlay) => [getOverlayKey(overlay), overlay.color]));
}

function getStartDate(start: OccurrenceReference['start']): LocalDate {
  return typeof start === 'number' ? toLocalDate(start) : start;
}

/** True for the overlay of the occurrence `event`, or of a later occurrence of its series. */
function isFromOccurrence({ eventId, start }: EventOverlay, event: CalendarEvent): boolean {
  return eventId === event.id && start !== null && start >= getOccurrenceReference(event).start;
}

/** A null `color` removes the overlay. */
export function setOverlay(
  overlays: Overlays,
  { eventId, start }: Omit<EventOverlay, 'color'>,
  color: string | null,
): EventOverlay[] {
  const otherOverlays = overlays.filter((overlay) => overlay.eventId !== eventId || overlay.start !== start);
  return color === null ? otherOverlays : [...otherOverlays, { eventId, start, color }];
}

export function removeEventOverlays(overlays: Overlays, eventIds: readonly string[]): EventOverlay[] {
  return overlays.filter((overlay) => !eventIds.includes(overlay.eventId));
}

export function removeFutureOverlays(overlays: Overlays, event: CalendarEvent): EventOverlay[] {
  return overlays.filter((overlay) => !isFromOccurrence(overlay, event));
}

export function removeOccurrenceOverlay(overlays: Overlays, event: CalendarEvent): EventOverlay[] {
  const hasOwnId = !event.isRecurring || event.id !== event.seriesId;
  return hasOwnId
    ? removeEventOverlays(overlays, [event.id])
    : setOverlay(overlays, getOccurrenceReference(event), null);
}

/** For a single event, or for one occurrence of a series. */
export function moveOccurrenceOverlay(
  overlays: Overlays,
  { event, updatedEvent, choice }: OverlayUpdate,
): EventOverlay[] {
  const otherOverlays = removeOccurrenceOverlay(overlays, event);
  const color = choice ? choice.color : getOverlayColor(event, toEventColors(overlays));
  // Without an overlay of its own, the occurrence would inherit the color of its series.
  const hasSeriesColor = event.isRecurring && toEventColors(otherOverlays).has(event.seriesId);
  const fallbackColor = choice && hasSeriesColor ? choice.calendarColor : null;
  const isSeriesId = event.isRecurring && updatedEvent.id === event.seriesId;
  const start = isSeriesId ? getOccurrenceReference(updatedEvent).start : null;
  return setOverlay(otherOverlays, { eventId: updatedEvent.id, start }, color ?? fallbackColor);
}

/** For an occurrence and all later ones. A new color replaces their own colors; otherwise those move along. */
export function moveFutureOverlays(
  overlays: Overlays,
  { event, updatedEvent, choice }: OverlayUpdate,
): EventOverlay[] {
  const seriesColor = choice ? choice.color : (toEventColors(overlays).get(event.id) ?? null);
  const dayOffset = getDayOffset(
    getEventDateRange(event).firstDate,
    getEventDateRange(updatedEvent).firstDate,
  );
  const movedOverlays = overlays.flatMap((overlay) => {
    if (choice || overlay.start === null || !isFromOccurrence(overlay, event)) return [];
    const timing = moveTimingToDate(updatedEvent, addDays(getStartDate(overlay.start), dayOffset));
    return [{ ...getOccurrenceReference({ ...timing, id: updatedEvent.id }), color: overlay.color }];
  });
  const nextOverlays = [...removeFutureOverlays(overlays, event), ...movedOverlays];
  return setOverlay(nextOverlays, { eventId: updatedEvent.id, start: null }, seriesColor);
}

export function setSeriesOverlay(
  overlays: Overlays,
  event: CalendarEvent,
  color: string | null,
): EventOverlay[] {
  const otherOverlays = removeEventOverlays(overlays, [event.id, event.seriesId]);
  return setOverlay(otherOverlays, { eventId: event.seriesId, start: null }, color);
}
