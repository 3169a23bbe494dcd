import { ALL_BACKENDS } from './support/backends';
import {
  buildAllDayTiming,
  buildInput,
  buildReference,
  buildRule,
  buildTiming,
  listDetails,
  listEvents,
  listStarts,
  MAY,
} from './support/calendarFixtures';

describe.each(ALL_BACKENDS)('%s', (_name, createBackend) => {
  let store, state, addEvent;

  beforeEach(() => {
    ({ store, state, addEvent } = createBackend());
  });

  describe('access and calendars', () => {
    test('a granted request changes the permission', async () => {
      state.permission = 'undetermined';

      await store.requestPermission();

      expect(await store.getPermission()).toBe('granted');
    });

    test.each([
      ['listing', () => store.listEvents(['work'], MAY)],
      ['writing', () => store.createEvent(buildInput())],
    ])('%s without permission rejects with accessDenied', async (_operation, runOperation) => {
      state.permission = 'denied';

      await expect(runOperation()).rejects.toMatchObject({ code: 'accessDenied' });
    });

    test('calendars are listed with their account and write access', async () => {
      expect(await store.listCalendars()).toContainEqual({
        id: 'holidays',
        title: 'Holidays',
        color: '#CC3333',
        accountName: 'Default',
        isWritable: false,
        isListable: true,
      });
    });

    test('a created calendar accepts and lists events', async () => {
      const { id } = await store.createCalendar({ title: 'Personal', color: '#AA00CC' });

      await store.createEvent(buildInput({ calendarId: id }));

      expect((await store.listEvents([id], MAY)).events).toHaveLength(1);
    });
  });

  describe('listing', () => {
    test('an event that starts before the range is listed', async () => {
      addEvent({ timing: buildTiming('2027-04-20 22:00', 20 * 24 * 60) });

      expect(await listStarts(store, MAY)).toEqual(['04-20 22:00']);
    });

    test('events that only border on the range are not listed', async () => {
      addEvent({ timing: buildTiming('2027-04-30 23:00') });
      addEvent({ timing: buildTiming('2027-06-01 00:00') });
      addEvent({ timing: buildAllDayTiming('2027-06-01') });

      expect(await listStarts(store, MAY)).toEqual([]);
    });

    test('a zero-length event at the start of the range is listed', async () => {
      addEvent({ timing: buildTiming('2027-05-01 00:00', 0) });

      expect(await listStarts(store, MAY)).toEqual(['05-01 00:00']);
    });

    test.each([[[]], [['deleted-calendar']]])('the calendar ids %j list nothing', async (calendarIds) => {
      addEvent({ timing: buildTiming('2027-05-03 09:00') });

      expect(await store.listEvents(calendarIds, MAY)).toEqual({ events: [], failedCalendarIds: [] });
    });

    test('a failing calendar is reported and the others are listed', async () => {
      addEvent({ calendarId: 'home', title: 'Dinner', timing: buildTiming('2027-05-03 19:00') });
      state.failingCalendarIds = ['work'];

      expect(await store.listEvents(['work', 'home'], MAY)).toMatchObject({
        events: [{ title: 'Dinner' }],
        failedCalendarIds: ['work'],
      });
    });

    test('a range of ten years lists each occurrence once', async () => {
      addEvent({ timing: buildAllDayTiming('2027-05-03'), repeatRule: buildRule('yearly') });
      addEvent({ timing: buildAllDayTiming('2030-01-01', '2031-12-31') });

      expect(await listEvents(store, { firstDate: '2027-01-01', lastDate: '2036-12-31' })).toHaveLength(11);
    });
  });

  describe('writing', () => {
    test('a created event reads back with all its fields', async () => {
      const fields = { title: 'Café ☕', location: 'Room 2', notes: 'a\r\n<b>b</b>' };

      const reference = await store.createEvent(buildInput({ ...fields, reminderMinutes: [30, 0] }));

      expect(await store.getEventDetails(reference)).toEqual({
        event: {
          ...fields,
          id: reference.eventId,
          seriesId: reference.eventId,
          calendarId: 'work',
          url: '',
          isRecurring: false,
          isAllDay: false,
          startMs: Date.parse('2027-05-03T13:00Z'),
          endMs: Date.parse('2027-05-03T14:00Z'),
        },
        reminderMinutes: [0, 30],
        otherAlarmCount: 0,
        recurrence: null,
        hasAttendees: false,
      });
    });

    test('a title change keeps the notes and both reminders', async () => {
      const id = addEvent({
        timing: buildTiming('2027-05-03 09:00'),
        notes: '<p>Plan</p>',
        reminderMinutes: [10, 60],
      });

      await store.updateEvent(
        buildReference(id, '2027-05-03 09:00'),
        { title: 'Review', notes: undefined },
        'thisEvent',
      );

      expect(await listDetails(store)).toMatchObject([
        { event: { title: 'Review', notes: '<p>Plan</p>' }, reminderMinutes: [10, 60] },
      ]);
    });

    test('a reminder change keeps the alarms that the editor cannot show', async () => {
      const id = addEvent({
        timing: buildTiming('2027-05-03 09:00'),
        reminderMinutes: [10],
        otherAlarmCount: 1,
      });

      await store.updateEvent(buildReference(id, '2027-05-03 09:00'), { reminderMinutes: [5] }, 'thisEvent');

      expect(await listDetails(store)).toMatchObject([{ reminderMinutes: [5], otherAlarmCount: 1 }]);
    });

    test.each([
      ['a move', buildTiming('2027-05-03 09:00'), buildTiming('2027-05-04 14:00', 90)],
      ['a change to all-day', buildTiming('2027-05-03 21:00'), buildAllDayTiming('2027-05-03')],
      ['a change to timed', buildAllDayTiming('2027-05-03'), buildTiming('2027-05-03 21:00')],
    ])('%s resolves to the reference of the edited event', async (_change, timing, newTiming) => {
      const reference = await store.createEvent(buildInput({ timing }));

      const newReference = await store.updateEvent(reference, { timing: newTiming }, 'thisEvent');

      expect((await store.getEventDetails(newReference)).event).toMatchObject(newTiming);
    });

    test('a calendar change leaves one event, with its content', async () => {
      const id = addEvent({
        timing: buildTiming('2027-05-03 09:00'),
        notes: 'Plan',
        reminderMinutes: [10],
        otherAlarmCount: 1,
      });

      const { eventId } = await store.updateEvent(
        buildReference(id, '2027-05-03 09:00'),
        { calendarId: 'home' },
        'thisEvent',
      );

      expect(await listDetails(store)).toMatchObject([
        {
          event: { id: eventId, calendarId: 'home', notes: 'Plan' },
          reminderMinutes: [10],
          otherAlarmCount: 1,
        },
      ]);
    });

    test.each([
      ['home', 'hasAttendees'],
      ['work', null],
    ])(
      'for a work event with attendees, calendarId %s has the restriction %s',
      async (calendarId, restriction) => {
        const id = addEvent({ timing: buildTiming('2027-05-03 09:00'), hasAttendees: true });

        const options = await store.getUpdateScopes(buildReference(id, '2027-05-03 09:00'), {
          calendarId,
          title: 'Review',
        });

        expect(options).toEqual([{ scope: 'thisEvent', restriction }]);
      },
    );

    test('a rule turns a single event into a series', async () => {
      const reference = await store.createEvent(buildInput());

      await store.updateEvent(reference, { repeatRule: buildRule('daily', 3) }, 'thisEvent');

      expect(await listStarts(store)).toEqual(['05-03 09:00', '05-04 09:00', '05-05 09:00']);
    });

    test('a deleted event has no details', async () => {
      const reference = await store.createEvent(buildInput());

      await store.deleteEvent(reference, 'thisEvent');

      expect(await store.getEventDetails(reference)).toBeNull();
    });
  });

  describe('refusals', () => {
    test.each([
      ['a read-only calendar', { calendarId: 'holidays' }, 'readOnly'],
      ['a missing calendar', { calendarId: 'deleted-calendar' }, 'notFound'],
      ['an end before the start', { timing: buildTiming('2027-05-03 09:00', -15) }, 'writeFailed'],
      ['a count of 0', { repeatRule: buildRule('daily', 0) }, 'writeFailed'],
      ['a last date before the start', { repeatRule: buildRule('daily', '2027-05-02') }, 'writeFailed'],
    ])('creating an event with %s rejects', async (_input, overrides, code) => {
      await expect(store.createEvent(buildInput(overrides))).rejects.toMatchObject({ code });
    });

    describe.each([
      ['updating', (reference, scope) => store.updateEvent(reference, { title: 'Review' }, scope)],
      ['deleting', (reference, scope) => store.deleteEvent(reference, scope)],
    ])('%s', (_operation, runWrite) => {
      test('an event of a read-only calendar rejects with readOnly', async () => {
        const id = addEvent({ calendarId: 'holidays', timing: buildAllDayTiming('2027-05-31') });

        await expect(runWrite(buildReference(id, '2027-05-31'), 'thisEvent')).rejects.toMatchObject({
          code: 'readOnly',
        });
      });

      test('an event that was moved elsewhere rejects with notFound', async () => {
        const id = addEvent({ timing: buildTiming('2027-05-03 10:00') });

        await expect(runWrite(buildReference(id, '2027-05-03 09:00'), 'thisEvent')).rejects.toMatchObject({
          code: 'notFound',
        });
      });

      test('a single event with a series scope rejects with restricted', async () => {
        const reference = await store.createEvent(buildInput());

        await expect(runWrite(reference, 'futureEvents')).rejects.toMatchObject({ code: 'restricted' });
      });
    });
  });
});
