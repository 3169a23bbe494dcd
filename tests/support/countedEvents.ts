import fc from 'fast-check';

import { filterEventsByRange } from '@/domain/calendarEvent';
import { splitRangeByMonth } from '@/domain/monthRanges';
import { toVisibleEvent } from '@/domain/visibleEvent';

import { buildTiming } from './buildEvents';

export const RATE = { hourlyValueHundredths: 1990, currency: 'USD' };

const DISPLAY_OPTIONS = {
  calendarRoles: { tracked: 'tracked', partner: 'notCounted' },
  eventColors: new Map(),
};

export function buildCalendar(id) {
  return { id, title: id, color: '#2563EB', accountName: 'Phone', isWritable: true, isListable: true };
}

/** The calendars `tracked` and `partner` have the roles tracked and not counted. A `seriesId` makes it recur. */
export function buildCountedEvent({ title = 'Event', start = '', end = '', calendarId = 'work', ...fields }) {
  const event = {
    id: title,
    seriesId: title,
    isRecurring: 'seriesId' in fields,
    calendarId,
    title,
    location: '',
    notes: '',
    url: '',
    ...buildTiming(start, end),
    ...fields,
  };
  return toVisibleEvent(event, buildCalendar(calendarId), DISPLAY_OPTIONS);
}

/** Calls `mapEvents` as a scan does: once a month, with the events that touch that part of `range`. */
export function mapEventsByMonth(events, range, mapEvents) {
  return splitRangeByMonth(range).map((monthRange) =>
    mapEvents(filterEventsByRange(events, monthRange), monthRange),
  );
}

/** Events of up to 50 hours that start from December 2026 to April 2027, which includes a clock change. */
export const countedEventsArbitrary = fc
  .array(
    fc.record({
      startMinute: fc.integer({ min: 0, max: 150 * 1440 }),
      durationMinutes: fc.integer({ min: 0, max: 3000 }),
      calendarId: fc.constantFrom('work', 'personal', 'tracked', 'partner'),
      isRecurring: fc.boolean(),
    }),
    { maxLength: 60, size: 'max' },
  )
  .map((samples) =>
    samples.map(({ startMinute, durationMinutes, calendarId, isRecurring }, index) => {
      const startMs = Date.parse('2026-12-01T00:00Z') + startMinute * 60_000;
      const endMs = startMs + durationMinutes * 60_000;
      const series = isRecurring ? { seriesId: calendarId } : {};
      return buildCountedEvent({ id: String(index), calendarId, startMs, endMs, ...series });
    }),
  );
