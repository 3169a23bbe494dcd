import { expandRule, getDeviceZone } from './expandRule';
import { createSharedObject, formatInstant, parseInstant, SimulatedProvider } from './SimulatedProvider';

const COPIED_FIELDS = [
  'title',
  'notes',
  'location',
  'allDay',
  'timeZone',
  'accessLevel',
  'availability',
  'alarms',
];

/** The library reads and writes no other part of a rule. */
function getVisibleRule({ frequency, interval, endDate, occurrence }) {
  return { frequency, interval: interval ?? null, endDate: endDate ?? null, occurrence: occurrence ?? null };
}

function toColumns(fields) {
  const columns = Object.fromEntries(Object.entries(fields).filter(([key]) => COPIED_FIELDS.includes(key)));
  if (fields.startDate) columns.startMs = parseInstant(fields.startDate);
  if (fields.endDate) columns.endMs = parseInstant(fields.endDate);
  if (fields.recurrenceRule === null) columns.rule = null;
  if (fields.recurrenceRule) {
    columns.rule = getVisibleRule(fields.recurrenceRule);
    if (!columns.rule.endDate && !columns.rule.occurrence) {
      Object.assign(columns, { durationMs: columns.endMs - columns.startMs, endMs: null });
    }
  }
  return columns;
}

function validateRow(row) {
  const hasDuration = row.durationMs != null;
  if (Number.isNaN(row.durationMs)) throw new Error('an endless rule needs startDate and endDate');
  if (hasDuration && row.endMs != null) throw new Error('Cannot have both DTEND and DURATION in an event');
  return row;
}

function validateAllDayDuration(row, columns) {
  if (row.allDay && columns.durationMs != null)
    throw new Error('NumberFormatException in an all-day DURATION');
}

/** expo-calendar over Android's calendar provider, with the defects of both. */
export class SimulatedAndroidProvider extends SimulatedProvider {
  rows = [];
  /** When true, the class API reports no rule, as for a daily series under a Turkish locale. */
  hidesRules = false;

  ExpoCalendarEvent = {
    get: (id) => this.runCall(() => this.createEventObject(this.getRow(id))),
  };

  addRow(columns) {
    const row = validateRow({ id: this.createId(), alarms: [], attendees: [], ...columns });
    this.rows.push(row);
    return row.id;
  }

  getRow(id) {
    const row = this.rows.find((candidate) => candidate.id === id);
    if (!row) throw new TypeError(`event ${id} is null`);
    return row;
  }

  listInstances(row, limitMs) {
    const durationMs = row.durationMs ?? row.endMs - row.startMs;
    const exceptions = this.rows.filter(({ originalId }) => originalId === row.id);
    const { source } = this.calendars.find(({ id }) => id === row.calendarId);
    if (exceptions.length > 0 && source.type !== 'com.google') {
      return [];
    }
    return (row.rule ? expandRule(row, limitMs) : [row.startMs])
      .filter((startMs) => !exceptions.some(({ originalStartMs }) => originalStartMs === startMs))
      .map((startMs) => ({ row, startMs, endMs: startMs + durationMs }));
  }

  listEventObjects(calendarId, fromMs, toMs) {
    return this.rows
      .filter((row) => row.calendarId === calendarId && !row.isCancellation)
      .flatMap((row) => this.listInstances(row, toMs))
      .filter(({ startMs, endMs }) => startMs <= toMs && endMs >= fromMs)
      .sort((a, b) => a.startMs - b.startMs)
      .map((instance) => this.createEventObject(instance.row, instance));
  }

  createEventObject(row, instance) {
    const { startMs, endMs } = instance ?? { startMs: row.startMs, endMs: row.endMs ?? row.startMs };
    return createSharedObject({
      ...Object.fromEntries(COPIED_FIELDS.map((key) => [key, row[key] ?? null])),
      id: row.id,
      originalId: row.originalId ?? null,
      status: row.status ?? null,
      startDate: formatInstant(startMs),
      endDate: formatInstant(endMs),
      alarms: instance ? [] : row.alarms,
      recurrenceRule: row.rule && !this.hidesRules ? getVisibleRule(row.rule) : null,
      update: (fields) => this.runCall(() => this.updateRow(row.id, fields)),
      delete: () => this.runCall(() => this.deleteRow(row.id)),
      getAttendees: () => this.runCall(() => row.attendees),
      getOccurrenceSync: () => this.createEventObject(row, instance),
      openInCalendar: () => this.runCall(() => this.openedEventIds.push(row.id)),
    });
  }

  updateRow(id, fields) {
    const row = this.getRow(id);
    const columns = toColumns(fields);
    validateAllDayDuration(validateRow({ ...row, ...columns }), columns);
    Object.assign(row, columns);
  }

  /** Modified occurrences outlive their series. */
  deleteRow(id) {
    this.getRow(id);
    this.rows = this.rows.filter((row) => row.id !== id && !(row.originalId === id && row.isCancellation));
  }

  createEventAsync(calendarId, fields) {
    return this.runCall(() => {
      const columns = toColumns(fields);
      validateAllDayDuration(columns, columns);
      return this.addRow({ calendarId, timeZone: getDeviceZone(), ...columns });
    });
  }

  getEventAsync(id) {
    return this.runCall(() => {
      const { startMs, endMs } = this.getRow(id);
      return { id, startDate: formatInstant(startMs), endDate: endMs == null ? '' : formatInstant(endMs) };
    });
  }

  async getEventsAsync([calendarId], start, end) {
    return this.listEventObjects(calendarId, start.getTime(), end.getTime()).filter(
      ({ startDate, endDate }) => new Date(startDate) >= start && new Date(endDate) <= end,
    );
  }

  deleteEventAsync(id, { instanceStartDate } = {}) {
    return this.runCall(() => {
      if (!instanceStartDate) {
        return this.deleteRow(id);
      }
      const originalStartMs = parseInstant(instanceStartDate);
      this.addRow({
        calendarId: this.getRow(id).calendarId,
        originalId: id,
        originalStartMs,
        isCancellation: true,
      });
    });
  }

  createCalendarAsync({ title, color, source, accessLevel, isVisible = false, isSynced = false }) {
    return this.runCall(() => {
      const id = this.createId();
      this.calendars.push({
        id,
        title,
        color,
        source,
        isVisible,
        isSynced,
        allowsModifications: accessLevel === 'owner',
      });
      return id;
    });
  }
}
