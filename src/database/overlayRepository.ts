import { getOccurrenceKey } from '@/domain/calendarEvent';
import { isLocalDate } from '@/domain/localDate';
import type { EventColors } from '@/domain/visibleEvent';

import type { Database } from './database';
import { eventOverlaysTable } from './schema/eventOverlays';

function getColorKey(eventId: string, instanceStart: string): string {
  if (instanceStart === '') return eventId;
  const start = isLocalDate(instanceStart) ? instanceStart : Date.parse(instanceStart);
  return getOccurrenceKey({ eventId, start });
}

export function loadEventColors(database: Database): EventColors {
  const rows = database.select().from(eventOverlaysTable).all();
  return new Map(rows.map((row) => [getColorKey(row.eventId, row.instanceStart), row.colorHex]));
}
