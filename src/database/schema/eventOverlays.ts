import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const eventOverlaysTable = sqliteTable(
  'event_overlays',
  {
    eventId: text().notNull(),
    /** An ISO instant, a date for an all-day occurrence, or the empty string for the whole event or series. */
    instanceStart: text().notNull(),
    colorHex: text().notNull(),
    updatedAt: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.eventId, table.instanceStart] })],
);
