import fc from 'fast-check';

import { getEventDateRange, getEventTiming, getOccurrenceReference } from '@/domain/calendarEvent';
import { moveTimingToDate } from '@/domain/events/eventSeries';
import { addDays } from '@/domain/localDate';

import { ALL_BACKENDS, DEVICE_BACKENDS } from './support/backends';
import {
  buildAllDayTiming,
  buildMondaySeries,
  buildReference,
  buildRule,
  buildTiming,
  listEvents,
  listStarts,
} from './support/calendarFixtures';

const PARAMETERS = { seed: 20270503, numRuns: 100 };
const RANGE = { firstDate: '2027-02-01', lastDate: '2027-06-30' };
const HOUR_MS = 3_600_000;
/** Marks an occurrence that was edited alone. A later write to its series may or may not reach it. */
const EDITED_ALONE = 'edited alone';

const rarelyTrue = fc.constantFrom(false, false, false, false, true);

const eventArbitrary = fc
  .record({
    date: fc.constantFrom('2027-03-01', '2027-03-08', '2027-03-31'),
    frequency: fc.constantFrom('daily', 'weekly', 'weekly', 'monthly', null),
    interval: fc.constantFrom(1, 1, 2),
    end: fc.constantFrom(undefined, 1, 4, 9, '2027-04-09'),
    isAllDay: rarelyTrue,
    hasAttendees: rarelyTrue,
    isCustom: rarelyTrue,
  })
  .map(({ date, frequency, interval, end, isAllDay, hasAttendees, isCustom }) => ({
    timing: isAllDay ? buildAllDayTiming(date) : buildTiming(`${date} 09:00`),
    repeatRule: frequency && buildRule(frequency, end, interval),
    weekdays: isCustom && frequency === 'weekly' ? [1, 3, 5] : undefined,
    hasAttendees,
  }));

const writeArbitrary = fc.record({
  type: fc.constantFrom('move', 'move', 'rename', 'changeRule', 'changeCalendar', 'delete', 'delete'),
  occurrenceIndex: fc.nat(12),
  scopeIndex: fc.nat(5),
  dayOffset: fc.integer({ min: -2, max: 2 }),
});

const scenarioArbitrary = fc.record({
  timeZone: fc.constantFrom('America/New_York', 'Australia/Adelaide', 'America/Santiago'),
  events: fc.array(eventArbitrary, { minLength: 1, maxLength: 3 }),
  writes: fc.array(writeArbitrary, { minLength: 1, maxLength: 4 }),
});

function buildChanges(event, { type, dayOffset }) {
  const timing = moveTimingToDate(
    getEventTiming(event),
    addDays(getEventDateRange(event).firstDate, dayOffset),
  );
  const changesByType = {
    move: {
      timing: timing.isAllDay
        ? timing
        : { ...timing, startMs: timing.startMs + HOUR_MS, endMs: timing.endMs + HOUR_MS },
    },
    rename: { title: `${event.title}!` },
    changeRule: { repeatRule: buildRule('daily', 2) },
    changeCalendar: { calendarId: 'home' },
  };
  return changesByType[type];
}

/** Resolves to an offered write on one of `events`, or to null when there is none. */
async function chooseWrite(store, events, write) {
  const event = events[write.occurrenceIndex % events.length];
  if (!event) {
    return null;
  }
  const reference = getOccurrenceReference(event);
  const changes = buildChanges(event, write);
  const options = await (changes
    ? store.getUpdateScopes(reference, changes)
    : store.getDeleteScopes(reference));
  const scopes = options.filter(({ restriction }) => !restriction).map(({ scope }) => scope);
  const scope = scopes[write.scopeIndex % scopes.length];
  const location = scope === 'thisEvent' && event.isRecurring ? EDITED_ALONE : undefined;
  const execute = () =>
    changes
      ? store.updateEvent(reference, { ...changes, location }, scope)
      : store.deleteEvent(reference, scope);
  return scope ? { event, scope, type: write.type, execute } : null;
}

function isInScope(candidate, { event, scope }) {
  if (scope === 'thisEvent') {
    return candidate === event;
  }
  if (candidate.id !== event.id && candidate.location === EDITED_ALONE && candidate.isRecurring) {
    return candidate.notes === event.notes;
  }
  const isLater = getOccurrenceReference(candidate).start >= getOccurrenceReference(event).start;
  return candidate.seriesId === event.seriesId && (scope === 'allEvents' || isLater);
}

/** Leaves the ids out, since a split changes them. */
function serializeEvents(events) {
  return events
    .map((event) =>
      JSON.stringify([event.calendarId, event.title, event.location, event.notes, getEventTiming(event)]),
    )
    .sort();
}

/** Returns the entries of `expected` that `actual` lacks, counting duplicates. */
function listMissing(expected, actual) {
  const unmatched = serializeEvents(actual);
  return serializeEvents(expected).filter((entry) => {
    const index = unmatched.indexOf(entry);
    return index === -1 || unmatched.splice(index, 1).length === 0;
  });
}

/** Applies the writes in order and passes the outcome of each to `checkOutcome`. */
async function runScenario(createBackend, { timeZone, events, writes, fault }, checkOutcome) {
  setTimeZone(timeZone);
  const { store, provider, addEvent } = createBackend();
  events.forEach((event, index) => addEvent({ ...event, notes: `series ${index}` }));
  for (const write of writes) {
    const eventsBefore = await listEvents(store, RANGE);
    const chosenWrite = await chooseWrite(store, eventsBefore, write);
    if (chosenWrite) {
      provider?.injectFault(fault?.callIndex ?? Infinity, fault?.phase);
      const [{ reason: error }] = await Promise.allSettled([chosenWrite.execute()]);
      provider?.injectFault(Infinity);
      const eventsOutOfScope = eventsBefore.filter((event) => !isInScope(event, chosenWrite));
      const eventsAfter = await listEvents(store, RANGE);
      checkOutcome({ ...chosenWrite, error, eventsBefore, eventsOutOfScope, eventsAfter });
    }
  }
}

function assertProperty(createBackend, faultArbitrary, checkOutcome) {
  const property = fc.asyncProperty(scenarioArbitrary, faultArbitrary, (scenario, fault) =>
    runScenario(createBackend, { ...scenario, fault }, checkOutcome),
  );
  return fc.assert(property, PARAMETERS);
}

function createFaultArbitrary(...phases) {
  return fc.record({ callIndex: fc.integer({ min: 2, max: 14 }), phase: fc.constantFrom(...phases) });
}

describe.each(ALL_BACKENDS)('%s', (_name, createBackend) => {
  test('an offered write succeeds and leaves every occurrence outside its scope', () =>
    assertProperty(createBackend, fc.constant(null), ({ error, eventsOutOfScope, eventsAfter }) => {
      expect(error).toBeUndefined();
      expect(listMissing(eventsOutOfScope, eventsAfter)).toEqual([]);
    }));

  test('an offered write adds no occurrence unless it changes a rule or moves a series', () =>
    assertProperty(createBackend, fc.constant(null), ({ type, scope, eventsBefore, eventsAfter }) => {
      const canAddOccurrences = type === 'changeRule' || (type === 'move' && scope === 'futureEvents');
      expect(eventsAfter.length).toBeLessThanOrEqual(canAddOccurrences ? Infinity : eventsBefore.length);
    }));
});

describe.each(DEVICE_BACKENDS)('%s, with a fault at any native call', (_name, createBackend) => {
  test('every occurrence outside the scope is unchanged', () =>
    assertProperty(
      createBackend,
      createFaultArbitrary('before', 'after'),
      ({ eventsOutOfScope, eventsAfter }) => {
        expect(listMissing(eventsOutOfScope, eventsAfter)).toEqual([]);
      },
    ));

  describe.each([
    ['thisEvent', ['05-03 09:00', '05-10 09:00', '05-17 11:00', '05-24 09:00']],
    ['futureEvents', ['05-03 09:00', '05-10 09:00', '05-17 11:00', '05-24 11:00']],
  ])('a move with the scope %s', (scope, movedStarts) => {
    const originalStarts = ['05-03 09:00', '05-10 09:00', '05-17 09:00', '05-24 09:00'];

    /** Resolves to one outcome for each native call of the move. */
    async function moveWithEachFault(phase) {
      const outcomes = [];
      for (let callIndex = 0; ; callIndex += 1) {
        const { store, provider, addEvent } = createBackend();
        const reference = buildReference(addEvent(buildMondaySeries()), '2027-05-17 09:00');
        provider.injectFault(callIndex, phase);
        const changes = { timing: buildTiming('2027-05-17 11:00') };
        const [{ status }] = await Promise.allSettled([store.updateEvent(reference, changes, scope)]);
        if (provider.callCount <= callIndex) {
          return outcomes;
        }
        outcomes.push({ status, starts: await listStarts(store) });
      }
    }

    test('is either complete or undone when a call fails without effect', async () => {
      const outcomes = await moveWithEachFault('before');

      expect(outcomes.length).toBeGreaterThan(4);
      outcomes.forEach(({ status, starts }) => {
        expect(starts).toEqual(status === 'fulfilled' ? movedStarts : originalStarts);
      });
    });

    test('loses no occurrence when a call fails after its effect', async () => {
      const outcomes = await moveWithEachFault('after');

      expect(outcomes.length).toBeGreaterThan(4);
      outcomes.forEach(({ starts }) => {
        const expectedStarts = starts.includes('05-17 09:00') ? originalStarts : movedStarts;
        expect(starts).toEqual(expect.arrayContaining(expectedStarts));
      });
    });
  });
});
