/* Each write updates the device calendar, then the overlays and the cache, and does not wait for the next read. */
import { getOccurrenceReference, type CalendarEvent } from '@/domain/calendarEvent';
import {
  moveFutureOverlays,
  moveOccurrenceOverlay,
  removeEventOverlays,
  removeFutureOverlays,
  removeOccurrenceOverlay,
  setOverlay,
  setSeriesOverlay,
  type ColorChoice,
  type EventOverlay,
} from '@/domain/events/eventOverlay';
import { reconcileSeriesOverlays } from '@/domain/events/seriesOverlays';
import type { EventChanges, EventInput, WriteScope } from '@/services/calendarStore';

import type { AppContextValue } from '../appContext';
import { refreshCalendarData } from '../calendarAccess';
import { getOverlayStore } from '../overlays';
import { applyEventChanges, replaceCachedEvent } from './eventCache';
import { runWithListings } from './seriesListing';

interface EventUpdate {
  changes: EventChanges;
  scope: WriteScope;
  choice?: ColorChoice;
}

export async function createEvent(
  context: AppContextValue,
  input: EventInput,
  color: string | null,
): Promise<CalendarEvent> {
  const { eventId } = await context.services.calendarStore.createEvent(input);
  const { calendarId, title, location, notes, timing, repeatRule } = input;
  const fields = { calendarId, title, location, notes, url: '', isRecurring: repeatRule !== null };
  const event = { id: eventId, seriesId: eventId, ...fields, ...timing };
  replaceCachedEvent(context.queryClient, null, event);
  const { updateOverlays } = getOverlayStore(context).getState();
  updateOverlays((overlays) => setOverlay(overlays, { eventId, start: null }, color));
  void refreshCalendarData(context);
  return event;
}

/** Resolves to the edited occurrence, whose id and start can both be new. */
export async function updateEvent(
  context: AppContextValue,
  event: CalendarEvent,
  { changes, scope, choice }: EventUpdate,
): Promise<CalendarEvent> {
  const { result: reference, comparison } = await runWithListings(context, event, () =>
    context.services.calendarStore.updateEvent(getOccurrenceReference(event), changes, scope),
  );
  const updatedEvent = applyEventChanges(event, changes, reference.eventId);
  // A moved occurrence is cached under its old id before the write.
  replaceCachedEvent(context.queryClient, applyEventChanges(event, changes), null);
  replaceCachedEvent(context.queryClient, event, updatedEvent);

  const { updateOverlays } = getOverlayStore(context).getState();
  const moveOverlays = scope === 'thisEvent' ? moveOccurrenceOverlay : moveFutureOverlays;
  updateOverlays((overlays) =>
    reconcileSeriesOverlays(
      moveOverlays(overlays, { event, updatedEvent, choice }),
      comparison,
      updatedEvent.id,
    ),
  );
  void refreshCalendarData(context);
  return updatedEvent;
}

/** Changes only the display color, which leaves the device calendar untouched. Returns false on failure. */
export function recolorEvent(
  context: AppContextValue,
  event: CalendarEvent,
  { scope, choice }: { scope: WriteScope; choice: ColorChoice },
): boolean {
  const { updateOverlays } = getOverlayStore(context).getState();
  return updateOverlays((overlays) =>
    scope === 'allEvents'
      ? setSeriesOverlay(overlays, event, choice.color)
      : moveOccurrenceOverlay(overlays, { event, updatedEvent: event, choice }),
  );
}

function removeOverlays(
  overlays: readonly EventOverlay[],
  event: CalendarEvent,
  scope: WriteScope,
): EventOverlay[] {
  switch (scope) {
    case 'thisEvent':
      return removeOccurrenceOverlay(overlays, event);
    case 'futureEvents':
      return removeFutureOverlays(overlays, event);
    case 'allEvents':
      return removeEventOverlays(overlays, [event.id, event.seriesId]);
  }
}

export async function deleteEvent(
  context: AppContextValue,
  event: CalendarEvent,
  scope: WriteScope,
): Promise<void> {
  const { comparison } = await runWithListings(context, event, () =>
    context.services.calendarStore.deleteEvent(getOccurrenceReference(event), scope),
  );
  replaceCachedEvent(context.queryClient, event, null);

  const { updateOverlays } = getOverlayStore(context).getState();
  updateOverlays((overlays) => reconcileSeriesOverlays(removeOverlays(overlays, event, scope), comparison));
  void refreshCalendarData(context);
}
