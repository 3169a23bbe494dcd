import { DAY_MS, expandRule, fromWallClockMs, getDeviceZone, toWallClockMs } from './expandRule';
import { createSharedObject, formatInstant, parseInstant, SimulatedProvider } from './SimulatedProvider';

const COPIED_FIELDS = ['calendarId', 'title', 'notes', 'location', 'allDay', 'timeZone'];
const MAX_QUERY_MS = 1461 * DAY_MS;

function getZone(item) {
  return item.timeZone ?? getDeviceZone();
}

function getWallClockDay(instantMs, item) {
  return Math.floor(toWallClockMs(instantMs, getZone(item)) / DAY_MS);
}

/** An all-day event lasts to the last second of the day in which its end falls. */
function getAllDayEndMs(lastDay, item) {
  return fromWallClockMs((lastDay + 1) * DAY_MS, getZone(item)) - 1000;
}

function getEndMs(item, startMs) {
  if (!item.allDay) {
    return startMs + item.endMs - item.startMs;
  }
  const dayCount = getWallClockDay(item.endMs, item) - getWallClockDay(item.startMs, item);
  return getAllDayEndMs(getWallClockDay(startMs, item) + dayCount, item);
}

/** The library sets the dates first, while the event is still all-day. */
function roundAllDayDates(item, { startMs, endMs }) {
  if (!item.allDay || startMs === undefined) {
    return {};
  }
  return {
    startMs: fromWallClockMs(getWallClockDay(startMs, item) * DAY_MS, getZone(item)),
    endMs: getAllDayEndMs(getWallClockDay(endMs, item), item),
  };
}

function listStarts(item, limitMs) {
  return item.rule ? expandRule({ ...item, timeZone: getZone(item) }, limitMs) : [item.startMs];
}

/** The position of a location alarm is read as `coord` and written as `coords`. */
function toStoredAlarm({ relativeOffset, absoluteDate, structuredLocation }) {
  const { coords, title } = structuredLocation ?? {};
  return {
    relativeOffset: absoluteDate ? 0 : relativeOffset,
    ...(absoluteDate && { absoluteDate }),
    ...(coords && { structuredLocation: { title, coord: coords } }),
  };
}

function toProperties(fields) {
  if (fields.timeZone && !fields.timeZone.includes('/') && fields.timeZone !== 'UTC') {
    throw new Error(`invalid time zone ${fields.timeZone}`);
  }
  const properties = Object.fromEntries(
    Object.entries(fields).filter(([key]) => COPIED_FIELDS.includes(key)),
  );
  if (fields.startDate) properties.startMs = parseInstant(fields.startDate);
  if (fields.endDate) properties.endMs = parseInstant(fields.endDate);
  if (fields.alarms) properties.alarms = fields.alarms.map(toStoredAlarm);
  if (fields.recurrenceRule !== undefined) properties.rule = fields.recurrenceRule;
  return properties;
}

function toNativeRule({ weekdays, ...rule }) {
  return {
    ...rule,
    daysOfTheWeek: weekdays?.map((weekday) => ({ dayOfTheWeek: weekday + 1, weekNumber: 0 })),
  };
}

/** expo-calendar over EventKit, with the defects of both. */
export class SimulatedIosProvider extends SimulatedProvider {
  items = [];
  sources = [{ id: 'local', type: 'local', name: 'Default' }];

  addItem(properties) {
    const item = { excludedStarts: [], attendees: [], ...properties, id: this.createId() };
    this.items.push(item);
    return item;
  }

  createEvent(calendarId, fields) {
    const item = this.addItem({ ...toProperties(fields), calendarId });
    return this.createEventObject({ item, startMs: item.startMs });
  }

  listEventObjects(calendarId, fromMs, toMs) {
    const limitMs = Math.min(toMs, fromMs + MAX_QUERY_MS);
    return this.items
      .filter((item) => item.calendarId === calendarId)
      .flatMap((item) => listStarts(item, limitMs).map((startMs) => ({ item, startMs })))
      .filter(({ item, startMs }) => !item.excludedStarts.includes(startMs))
      .filter(({ item, startMs }) => startMs < limitMs && getEndMs(item, startMs) >= fromMs)
      .sort((a, b) => a.startMs - b.startMs)
      .map((occurrence) => this.createEventObject(occurrence));
  }

  /** A save redirects `occurrence` to the saved item, as EventKit does with the event object. */
  createEventObject(occurrence, isFutureSpan = false) {
    const { item } = occurrence;
    return createSharedObject({
      title: item.title ?? null,
      notes: item.notes ?? null,
      location: item.location ?? null,
      url: item.url ?? null,
      alarms: item.alarms ?? null,
      status: item.status ?? null,
      get id() {
        return occurrence.item.id;
      },
      get startDate() {
        return formatInstant(occurrence.startMs);
      },
      get endDate() {
        return formatInstant(getEndMs(occurrence.item, occurrence.startMs));
      },
      get allDay() {
        return occurrence.item.allDay;
      },
      get timeZone() {
        const format = new Intl.DateTimeFormat('en-US', { timeZone: getZone(item), timeZoneName: 'short' });
        return format.formatToParts(item.startMs).at(-1).value;
      },
      isDetached: Boolean(item.seriesId),
      recurrenceRule: item.rule ? toNativeRule(item.rule) : null,
      update: (fields) =>
        this.runCall(() => {
          const savedItem = this.save(occurrence, toProperties(fields), isFutureSpan);
          Object.assign(occurrence, { item: savedItem, startMs: savedItem.startMs });
        }),
      delete: () => this.runCall(() => this.remove(occurrence, isFutureSpan)),
      getAttendees: () => this.runCall(() => item.attendees),
      openInCalendar: () => this.runCall(() => this.openedEventIds.push(item.id)),
      getOccurrenceSync: ({ futureEvents, instanceStartDate }) =>
        instanceStartDate
          ? this.listEventObjects(item.calendarId, Date.parse(instanceStartDate), Infinity).find(
              ({ startDate }) => startDate === instanceStartDate,
            )
          : this.createEventObject(occurrence, futureEvents),
    });
  }

  save({ item, startMs }, properties, isFutureSpan) {
    if (!item.rule) {
      const isMove = properties.calendarId && properties.calendarId !== item.calendarId;
      return Object.assign(
        item,
        properties,
        roundAllDayDates(item, properties),
        isMove && { id: this.createId() },
      );
    }
    const copy = { ...item, startMs, endMs: getEndMs(item, startMs), excludedStarts: [], ...properties };
    const isDayChange = getWallClockDay(copy.startMs, item) !== getWallClockDay(startMs, item);
    if (!isFutureSpan || (isDayChange && copy.rule?.weekdays)) {
      item.excludedStarts.push(startMs);
      return this.addItem({ ...copy, rule: null, seriesId: item.id, originalStartMs: startMs });
    }
    if (copy.rule === item.rule && item.rule.occurrence) {
      copy.rule = { ...item.rule, occurrence: item.rule.occurrence - listStarts(item, startMs - 1).length };
    }
    const zone = getZone(item);
    const shiftMs = toWallClockMs(copy.startMs, zone) - toWallClockMs(startMs, zone);
    copy.excludedStarts = item.excludedStarts
      .filter((excludedMs) => excludedMs > startMs)
      .map((excludedMs) => fromWallClockMs(toWallClockMs(excludedMs, zone) + shiftMs, zone));
    this.endSeries(item, startMs);
    return this.addItem(copy);
  }

  endSeries(item, startMs) {
    if (startMs === item.startMs) {
      this.items = this.items.filter((candidate) => candidate !== item);
    }
    item.rule &&= { ...item.rule, occurrence: null, endDate: formatInstant(startMs - 1000) };
  }

  remove({ item, startMs }, isFutureSpan) {
    if (item.rule && !isFutureSpan) {
      item.excludedStarts.push(startMs);
      return;
    }
    this.endSeries(item, startMs);
    this.items = this.items.filter(
      ({ seriesId, originalStartMs }) => seriesId !== item.id || originalStartMs < startMs,
    );
  }

  /** Resolves even when `id` does not exist. */
  deleteEventAsync(id, { futureEvents }) {
    return this.runCall(() => {
      const item = this.items.find((candidate) => candidate.id === id);
      return item && this.remove({ item, startMs: item.startMs }, futureEvents);
    });
  }

  async updateEventAsync(id, fields) {
    const item = this.items.find((candidate) => candidate.id === id);
    Object.assign(
      item,
      { title: '', location: '', notes: '', alarms: [], allDay: false },
      toProperties(fields),
    );
  }

  async getCalendars(entityType) {
    if (entityType !== 'event') throw new Error('REMINDERS permission is required');
    return super.getCalendars();
  }

  getSourcesSync() {
    return this.sources;
  }

  createCalendar({ title, color, sourceId }) {
    return this.runCall(() => {
      const source = this.sources.find(({ id }) => id === sourceId);
      const calendar = { id: this.createId(), title, color, source, allowsModifications: true };
      this.calendars.push(calendar);
      return calendar;
    });
  }
}
