import type { CalendarEvent } from '../calendarEvent';
import { moveFutureOverlays, removeEventOverlays, type EventOverlay } from './eventOverlay';

/** The events of one calendar around a write to `event`. */
export interface ListingComparison {
  event: CalendarEvent;
  before: readonly CalendarEvent[];
  after: readonly CalendarEvent[];
}

function getSortableStart(event: CalendarEvent): number {
  return event.isAllDay ? Date.parse(event.firstDate) : event.startMs;
}

/**
 * A calendar without exceptions removes one occurrence by ending the series and continuing it under a new id,
 * which no write reports. This gives the continuation the colors of its series.
 */
function copyOverlaysToContinuation(
  overlays: readonly EventOverlay[],
  { event, before, after }: ListingComparison,
  updatedEventId?: string,
): readonly EventOverlay[] {
  const knownIds = new Set([updatedEventId, ...before.map(({ id }) => id)]);
  const [continuation] = after
    .filter(({ id, title }) => !knownIds.has(id) && title === event.title)
    .sort((left, right) => getSortableStart(left) - getSortableStart(right));
  return continuation
    ? moveFutureOverlays(overlays, { event: { ...continuation, id: event.id }, updatedEvent: continuation })
    : overlays;
}

/** Removes the overlays of the parts of the series that no longer have an occurrence. */
function removeOrphanedOverlays(
  overlays: readonly EventOverlay[],
  { event, before, after }: ListingComparison,
): EventOverlay[] {
  const remainingIds = new Set(after.flatMap(({ id, seriesId }) => [id, seriesId]));
  const seriesEventIds = new Set(
    before.filter(({ seriesId }) => seriesId === event.seriesId).map(({ id }) => id),
  );
  return removeEventOverlays(
    overlays,
    [...seriesEventIds].filter((id) => !remainingIds.has(id)),
  );
}

/** Applies the effects that a write had on the rest of the series. `updatedEventId` is the id that it reported. */
export function reconcileSeriesOverlays(
  overlays: readonly EventOverlay[],
  comparison: ListingComparison | null,
  updatedEventId?: string,
): readonly EventOverlay[] {
  return comparison
    ? removeOrphanedOverlays(copyOverlaysToContinuation(overlays, comparison, updatedEventId), comparison)
    : overlays;
}
