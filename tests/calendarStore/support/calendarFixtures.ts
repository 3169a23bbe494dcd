import { format } from 'date-fns';

import { getOccurrenceReference } from '@/domain/calendarEvent';

export const MAY = { firstDate: '2027-05-01', lastDate: '2027-05-31' };
const YEAR = { firstDate: '2027-01-01', lastDate: '2027-12-31' };

/** `start` is a wall-clock time in the device zone, such as `2027-05-03 09:00`. */
export function buildTiming(start, durationMinutes = 60) {
  const startMs = Date.parse(start.replace(' ', 'T'));
  return { isAllDay: false, startMs, endMs: startMs + durationMinutes * 60_000 };
}

export function buildAllDayTiming(firstDate, lastDate = firstDate) {
  return { isAllDay: true, firstDate, lastDate };
}

/** `end` is a count, a last date, or omitted for an endless rule. */
export function buildRule(frequency, end, interval = 1) {
  const endsByType = {
    number: { type: 'count', occurrenceCount: end },
    string: { type: 'date', lastDate: end },
    undefined: { type: 'never' },
  };
  return { frequency, interval, end: endsByType[typeof end] };
}

/** Mondays at 09:00: May 3, 10, 17 and 24. */
export function buildMondaySeries(overrides = {}) {
  return { timing: buildTiming('2027-05-03 09:00'), repeatRule: buildRule('weekly', 4), ...overrides };
}

export function buildInput(overrides = {}) {
  return {
    calendarId: 'work',
    title: 'Standup',
    timing: buildTiming('2027-05-03 09:00'),
    location: '',
    notes: '',
    reminderMinutes: [],
    repeatRule: null,
    ...overrides,
  };
}

export function buildReference(eventId, start) {
  return { eventId, start: start.includes(' ') ? buildTiming(start).startMs : start };
}

function formatStart(event) {
  return event.isAllDay ? event.firstDate : format(event.startMs, 'yyyy-MM-dd HH:mm');
}

export async function listEvents(store, range = YEAR) {
  const { events } = await store.listEvents(['work', 'home', 'holidays'], range);
  return events.sort((a, b) => formatStart(a).localeCompare(formatStart(b)));
}

/** Returns the sorted starts without the year, such as `05-03 09:00`, or `05-03` for an all-day event. */
export async function listStarts(store, range = YEAR) {
  return (await listEvents(store, range)).map((event) => formatStart(event).slice('2027-'.length));
}

export async function listDetails(store, range = YEAR) {
  const events = await listEvents(store, range);
  return Promise.all(events.map((event) => store.getEventDetails(getOccurrenceReference(event))));
}

export function toRestrictions(scopeOptions) {
  return Object.fromEntries(scopeOptions.map(({ scope, restriction }) => [scope, restriction]));
}
