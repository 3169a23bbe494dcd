/** `start` and `end` are wall-clock times in the test's zone, such as `2027-01-13T09:00`, or ISO instants. */
export function buildTiming(start, end) {
  return { isAllDay: false, startMs: Date.parse(start), endMs: Date.parse(end) };
}

/** Builds an event for the in-memory calendar store. Its id is its title unless `fields` has one. */
export function buildStoredEvent({ title, start, end, ...fields }) {
  return { id: title, calendarId: 'work', title, timing: buildTiming(start, end), ...fields };
}

export function buildStoredAllDayEvent({ title, firstDate, lastDate = firstDate, ...fields }) {
  return { id: title, calendarId: 'work', title, timing: { isAllDay: true, firstDate, lastDate }, ...fields };
}
