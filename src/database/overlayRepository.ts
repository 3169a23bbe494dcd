import { and, eq } from 'drizzle-orm';

import { toEventColors, type EventOverlay } from '@/domain/events/eventOverlay';
import { isLocalDate } from '@/domain/localDate';
import type { EventColors } from '@/domain/visibleEvent';

import type { Database } from './database';
import { eventOverlaysTable } from './schema/eventOverlays';

interface OverlayChanges {
  removed: readonly EventOverlay[];
  added: readonly EventOverlay[];
}

function parseInstanceStart(instanceStart: string): EventOverlay['start'] {
  if (instanceStart === '') return null;
  return isLocalDate(instanceStart) ? instanceStart : Date.parse(instanceStart);
}

function formatInstanceStart(start: EventOverlay['start']): string {
  return typeof start === 'number' ? new Date(start).toISOString() : (start ?? '');
}

export function loadOverlays(database: Database): EventOverlay[] {
  const rows = database.select().from(eventOverlaysTable).all();
  return rows.map(({ eventId, instanceStart, colorHex }) => ({
    eventId,
    start: parseInstanceStart(instanceStart),
    color: colorHex,
  }));
}

export function loadEventColors(database: Database): EventColors {
  return toEventColors(loadOverlays(database));
}

export function saveOverlayChanges(
  database: Database,
  { removed, added }: OverlayChanges,
  nowMs: number,
): void {
  const { eventId: eventIdColumn, instanceStart: instanceStartColumn } = eventOverlaysTable;
  const updatedAt = new Date(nowMs).toISOString();
  database.transaction((transaction) => {
    for (const { eventId, start } of removed) {
      transaction
        .delete(eventOverlaysTable)
        .where(and(eq(eventIdColumn, eventId), eq(instanceStartColumn, formatInstanceStart(start))))
        .run();
    }
    for (const { eventId, start, color } of added) {
      transaction
        .insert(eventOverlaysTable)
        .values({ eventId, instanceStart: formatInstanceStart(start), colorHex: color, updatedAt })
        .onConflictDoUpdate({
          target: [eventIdColumn, instanceStartColumn],
          set: { colorHex: color, updatedAt },
        })
        .run();
    }
  });
}
