import { createIosBackend } from './support/backends';
import {
  buildAllDayTiming,
  buildInput,
  buildMondaySeries,
  buildReference,
  buildTiming,
  listEvents,
  listStarts,
  toRestrictions,
} from './support/calendarFixtures';

let store, provider, addEvent;

beforeEach(() => {
  ({ store, provider, addEvent } = createIosBackend());
});

function addSeries(overrides, properties) {
  return buildReference(addEvent(buildMondaySeries(overrides), properties), '2027-05-17 09:00');
}

test('an all-day event is written from local midnight to the last second of its last date', async () => {
  setTimeZone('Asia/Seoul');

  await store.createEvent(buildInput({ timing: buildAllDayTiming('2027-05-10') }));

  expect(provider.items).toMatchObject([
    { startMs: Date.parse('2027-05-09T15:00:00Z'), endMs: Date.parse('2027-05-10T14:59:59Z') },
  ]);
});

test('a move keeps the zone of the event', async () => {
  const id = addEvent({ timing: buildTiming('2027-05-03 09:00') }, { timeZone: 'Asia/Tokyo' });

  await store.updateEvent(
    buildReference(id, '2027-05-03 09:00'),
    { timing: buildTiming('2027-05-03 11:00') },
    'thisEvent',
  );

  expect(provider.items).toMatchObject([{ timeZone: 'Asia/Tokyo' }]);
});

test('a reminder change keeps a location alarm and an alarm after the start', async () => {
  const structuredLocation = { title: 'Office', coord: { latitude: 40.7, longitude: -74 } };
  const alarms = [{ relativeOffset: 0, structuredLocation }, { relativeOffset: 540 }];
  const id = addEvent({ timing: buildAllDayTiming('2027-05-03') }, { alarms });

  await store.updateEvent(buildReference(id, '2027-05-03'), { reminderMinutes: [] }, 'thisEvent');

  expect(provider.items[0].alarms).toEqual(alarms);
});

test('the URL is percent-encoded again', async () => {
  addEvent({ timing: buildTiming('2027-05-03 09:00') }, { url: 'https://example.com/Q2 plan?done=50%' });

  expect(await listEvents(store)).toMatchObject([{ url: 'https://example.com/Q2%20plan?done=50%25' }]);
});

test('a moved occurrence keeps its attendees', async () => {
  const changes = { timing: buildTiming('2027-05-18 14:00') };

  const reference = await store.updateEvent(addSeries({ hasAttendees: true }), changes, 'thisEvent');

  expect((await store.getEventDetails(reference)).hasAttendees).toBe(true);
});

test.each([
  ['weekly on the weekday of its start', { frequency: 'weekly', weekdays: [1] }, false],
  ['monthly on the day of its start', { frequency: 'monthly', daysOfTheMonth: [17] }, false],
  ['monthly on two days', { frequency: 'monthly', daysOfTheMonth: [1, 17] }, true],
  ['monthly on the third Monday', { frequency: 'monthly', weekdays: [1], setPositions: [3] }, true],
  ['yearly in two months', { frequency: 'yearly', monthsOfTheYear: [5, 11] }, true],
])('a rule that is %s is classified', async (_rule, rule, isCustom) => {
  const reference = addSeries({ timing: buildTiming('2027-05-17 09:00') }, { rule });

  expect((await store.getEventDetails(reference)).recurrence.isCustom).toBe(isCustom);
});

test.each([
  ['2027-05-17 11:00', null],
  ['2027-05-18 09:00', 'pinnedDays'],
])('moving a series with named weekdays to %s has the restriction %s', async (start, restriction) => {
  const options = await store.getUpdateScopes(addSeries({ weekdays: [1] }), { timing: buildTiming(start) });

  expect(toRestrictions(options)).toEqual({ thisEvent: null, futureEvents: restriction });
});

describe('a series that ends at the start of its last occurrence', () => {
  const endDate = '2027-05-24T13:00:00.000Z';

  test.each([
    ['2027-05-17 11:00', ['05-17 11:00', '05-24 11:00']],
    ['2027-05-17 08:00', ['05-17 08:00', '05-24 08:00']],
    ['2027-05-19 09:00', ['05-19 09:00', '05-26 09:00']],
  ])('it keeps that occurrence when future events move to %s', async (start, expectedStarts) => {
    const reference = addSeries({}, { rule: { frequency: 'weekly', interval: 1, endDate } });

    await store.updateEvent(reference, { timing: buildTiming(start) }, 'futureEvents');

    expect(await listStarts(store)).toEqual(['05-03 09:00', '05-10 09:00', ...expectedStarts]);
  });

  test.each([
    ['2027-05-17 11:00', 'ruleChange'],
    ['2027-05-17 08:00', null],
  ])('with a custom rule, moving future events to %s has the restriction %s', async (start, restriction) => {
    const rule = { frequency: 'weekly', interval: 1, weekdays: [1, 3], endDate };

    const options = await store.getUpdateScopes(addSeries({}, { rule }), { timing: buildTiming(start) });

    expect(toRestrictions(options).futureEvents).toBe(restriction);
  });
});

test('an all-day event that becomes timed has the chosen times', async () => {
  const reference = buildReference(addEvent({ timing: buildAllDayTiming('2027-05-03') }), '2027-05-03');

  await store.updateEvent(reference, { timing: buildTiming('2027-05-03 14:00') }, 'thisEvent');

  expect(await listEvents(store)).toMatchObject([buildTiming('2027-05-03 14:00')]);
});

test('a detached occurrence can only be deleted alone', async () => {
  const reference = await store.updateEvent(addSeries(), { title: 'Review' }, 'thisEvent');

  expect(toRestrictions(await store.getDeleteScopes(reference))).toEqual({
    thisEvent: null,
    futureEvents: 'detachedOccurrence',
    allEvents: 'detachedOccurrence',
  });
});

test('a series deletion that resolves without effect is reported as failed', async () => {
  provider.deleteEventAsync = async () => undefined;

  await expect(store.deleteEvent(addSeries(), 'allEvents')).rejects.toMatchObject({ code: 'writeFailed' });
});

test('a calendar is created in the iCloud source that holds event calendars', async () => {
  const eventSource = { id: 'events', type: 'caldav', name: 'iCloud' };
  provider.sources.push({ id: 'reminders', type: 'caldav', name: 'iCloud' }, eventSource);
  provider.calendars[2].source = eventSource;

  await store.createCalendar({ title: 'Personal', color: '#AA00CC' });

  expect(provider.calendars.at(-1).source.id).toBe('events');
});
