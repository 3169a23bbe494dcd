import { parseInstantMs } from '@/services/device/calendar/nativeTiming';

import { createAndroidBackend } from './support/backends';
import {
  buildAllDayTiming,
  buildInput,
  buildMondaySeries,
  buildReference,
  buildRule,
  buildTiming,
  listEvents,
  listStarts,
  toRestrictions,
} from './support/calendarFixtures';

let store, provider, addEvent;

beforeEach(() => {
  ({ store, provider, addEvent } = createAndroidBackend());
});

function addSeries(start, overrides, columns) {
  return buildReference(addEvent(buildMondaySeries(overrides), columns), start);
}

/** Replaces the May 17 occurrence with a row on May 18, as another calendar app does. */
function addExceptionRow(seriesId) {
  const columns = { originalId: seriesId, originalStartMs: buildTiming('2027-05-17 09:00').startMs };
  return buildReference(addEvent({ timing: buildTiming('2027-05-18 14:00') }, columns), '2027-05-18 14:00');
}

describe('rows', () => {
  test('an all-day row at UTC midnights is one date west of UTC', async () => {
    setTimeZone('America/Denver');
    const [startMs, endMs] = [Date.parse('2027-05-10T00:00Z'), Date.parse('2027-05-11T00:00Z')];
    provider.addRow({ calendarId: 'work', allDay: true, startMs, endMs });

    expect(await listEvents(store)).toMatchObject([{ firstDate: '2027-05-10', lastDate: '2027-05-10' }]);
  });

  test('an all-day event is written at UTC midnights east of UTC', async () => {
    setTimeZone('Asia/Seoul');

    await store.createEvent(buildInput({ timing: buildAllDayTiming('2027-05-10') }));

    expect(provider.rows).toMatchObject([
      { startMs: Date.parse('2027-05-10T00:00Z'), endMs: Date.parse('2027-05-11T00:00Z'), timeZone: 'UTC' },
    ]);
  });

  test('a series with an end is stored with a duration', async () => {
    await store.createEvent(buildInput({ repeatRule: buildRule('weekly', 4) }));

    expect(provider.rows).toMatchObject([{ durationMs: 3_600_000, endMs: null, rule: { occurrence: 4 } }]);
  });

  test('a reminder is written with the alert method', async () => {
    await store.createEvent(buildInput({ reminderMinutes: [10] }));

    expect(provider.rows[0].alarms).toEqual([{ relativeOffset: -10, method: 'alert' }]);
  });

  test('the copy of a private, free event is private and free', async () => {
    const reference = addSeries('2027-05-17 09:00', {}, { accessLevel: 'private', availability: 'free' });

    const { eventId } = await store.updateEvent(reference, { title: 'Review' }, 'thisEvent');

    expect(provider.getRow(eventId)).toMatchObject({ accessLevel: 'private', availability: 'free' });
  });

  test.each(['٢٠٢٧-٠٥-٠٣T١٣:٠٠:٠٠.٠٠٠Z', '۲۰۲۷-۰۵-۰۳T۱۳:۰۰:۰۰.۰۰۰Z'])('the date %s is parsed', (text) => {
    expect(parseInstantMs(text)).toBe(Date.parse('2027-05-03T13:00Z'));
  });

  test.each(['isVisible', 'isSynced'])(
    'a calendar with %s false is neither listable nor writable',
    async (flag) => {
      provider.calendars[0][flag] = false;

      expect((await store.listCalendars())[0]).toMatchObject({ isListable: false, isWritable: false });
    },
  );
});

describe('attendees', () => {
  test('moving an occurrence is restricted in both scopes', async () => {
    const reference = addSeries('2027-05-17 09:00', { hasAttendees: true });

    const options = await store.getUpdateScopes(reference, { timing: buildTiming('2027-05-18 14:00') });

    expect(toRestrictions(options)).toEqual({ thisEvent: 'hasAttendees', futureEvents: 'hasAttendees' });
  });

  test('a restricted move writes nothing', async () => {
    const reference = addSeries('2027-05-17 09:00', { hasAttendees: true });
    const rowsBefore = JSON.stringify(provider.rows);

    const update = store.updateEvent(reference, { timing: buildTiming('2027-05-18 14:00') }, 'thisEvent');

    await expect(update).rejects.toMatchObject({ code: 'restricted' });
    expect(JSON.stringify(provider.rows)).toBe(rowsBefore);
  });

  test('a title change from the first occurrence updates the row in place', async () => {
    const reference = addSeries('2027-05-03 09:00', { hasAttendees: true });

    await store.updateEvent(reference, { title: 'Review' }, 'futureEvents');

    expect(provider.rows).toMatchObject([{ title: 'Review', attendees: [{ email: 'guest@example.com' }] }]);
  });

  test('the calendar owner alone is not an attendee', async () => {
    const reference = addSeries('2027-05-17 09:00', {}, { attendees: [{ email: 'me@example.com' }] });

    expect((await store.getEventDetails(reference)).hasAttendees).toBe(false);
  });
});

describe('splitting a series', () => {
  test('a hidden weekday filter that shows only in the past prevents it', async () => {
    const overrides = { repeatRule: buildRule('daily', '2027-05-14'), weekdays: [1, 2, 3, 4, 5] };

    const options = await store.getDeleteScopes(addSeries('2027-05-12 09:00', overrides));

    expect(toRestrictions(options)).toEqual({ thisEvent: null, futureEvents: 'customRule', allEvents: null });
  });

  test('a later deleted occurrence prevents it, since the copy would restore that occurrence', async () => {
    const reference = addSeries('2027-05-10 09:00');
    await store.deleteEvent(buildReference(reference.eventId, '2027-05-17 09:00'), 'thisEvent');

    const options = await store.getUpdateScopes(reference, { title: 'Review' });

    expect(toRestrictions(options).futureEvents).toBe('customRule');
  });

  test('a later exception row prevents it', async () => {
    const reference = addSeries('2027-05-10 09:00');
    addExceptionRow(reference.eventId);

    expect(toRestrictions(await store.getDeleteScopes(reference)).futureEvents).toBe('customRule');
  });

  test('an unknown zone prevents it', async () => {
    const reference = addSeries('2027-05-17 09:00');
    const { get } = provider.ExpoCalendarEvent;
    provider.ExpoCalendarEvent.get = async (id) =>
      Object.assign(await get(id), { timeZone: 'Customized Time Zone' });

    expect(toRestrictions(await store.getDeleteScopes(reference)).futureEvents).toBe('customRule');
  });

  test('the new series repeats in the zone of the original', async () => {
    const overrides = {
      timing: buildTiming('2027-03-01 20:00'),
      repeatRule: buildRule('weekly', '2027-03-22'),
    };
    const reference = addSeries('2027-03-08 20:00', overrides, { timeZone: 'Asia/Tokyo' });

    await store.updateEvent(reference, { title: 'Review' }, 'futureEvents');

    expect(await listStarts(store)).toEqual(['03-01 20:00', '03-08 20:00', '03-15 21:00', '03-22 21:00']);
  });

  test('the last date moves with the series', async () => {
    const reference = addSeries('2027-05-17 09:00', { repeatRule: buildRule('weekly', '2027-05-24') });

    await store.updateEvent(reference, { timing: buildTiming('2027-05-19 09:00') }, 'futureEvents');

    expect(await listStarts(store)).toEqual(['05-03 09:00', '05-10 09:00', '05-19 09:00', '05-26 09:00']);
  });
});

test('a series whose rule the library does not report is not moved as a single event', async () => {
  const reference = addSeries('2027-05-17 09:00');
  provider.hidesRules = true;

  await store.updateEvent(reference, { timing: buildTiming('2027-05-18 14:00') }, 'thisEvent');

  expect(await listStarts(store)).toEqual(['05-03 09:00', '05-10 09:00', '05-18 14:00', '05-24 09:00']);
});

describe('all-day series', () => {
  const timing = buildAllDayTiming('2027-05-03');

  test('an endless one cannot be created', async () => {
    const creation = store.createEvent(buildInput({ timing, repeatRule: buildRule('yearly') }));

    await expect(creation).rejects.toMatchObject({ code: 'restricted' });
  });

  test('future events cannot be deleted', async () => {
    const options = await store.getDeleteScopes(addSeries('2027-05-17', { timing }));

    expect(toRestrictions(options)).toEqual({
      thisEvent: null,
      futureEvents: 'allDaySeries',
      allEvents: null,
    });
  });

  test('one occurrence can be moved', async () => {
    await store.updateEvent(
      addSeries('2027-05-17', { timing }),
      { timing: buildAllDayTiming('2027-05-18') },
      'thisEvent',
    );

    expect(await listStarts(store)).toEqual(['05-03', '05-10', '05-18', '05-24']);
  });
});

describe('exception rows', () => {
  let reference;

  beforeEach(() => {
    reference = addExceptionRow(addEvent(buildMondaySeries()));
  });

  test('an update keeps the row in its series', async () => {
    const newReference = await store.updateEvent(reference, { title: 'Review' }, 'thisEvent');

    expect((await store.getEventDetails(newReference)).event).toMatchObject({
      title: 'Review',
      seriesId: '1',
    });
  });

  test('deleting the row does not restore the occurrence that it replaced', async () => {
    await store.deleteEvent(reference, 'thisEvent');

    expect(await listStarts(store)).toEqual(['05-03 09:00', '05-10 09:00', '05-24 09:00']);
  });

  test('deleting all events from the row removes the series and the row', async () => {
    await store.deleteEvent(reference, 'allEvents');

    expect(await listStarts(store)).toEqual([]);
  });
});

describe.each(['LOCAL', 'com.android.huawei.phone'])(
  'in a calendar of the account type %s',
  (accountType) => {
    beforeEach(() => {
      ({ store, addEvent } = createAndroidBackend(accountType));
    });

    test.each([
      ['customRule', '2027-05-05 09:00', { weekdays: [1, 3, 5] }],
      ['hasAttendees', '2027-05-17 09:00', { hasAttendees: true }],
      ['allDaySeries', '2027-05-17', { timing: buildAllDayTiming('2027-05-03') }],
    ])('deleting one occurrence can have the restriction %s', async (restriction, start, overrides) => {
      expect(toRestrictions(await store.getDeleteScopes(addSeries(start, overrides))).thisEvent).toBe(
        restriction,
      );
    });

    test('deleting one February 29 keeps the next', async () => {
      const overrides = { timing: buildTiming('2028-02-29 09:00'), repeatRule: buildRule('yearly') };

      await store.deleteEvent(addSeries('2028-02-29 09:00', overrides), 'thisEvent');

      expect(await listEvents(store, { firstDate: '2028-01-01', lastDate: '2032-12-31' })).toMatchObject([
        buildTiming('2032-02-29 09:00'),
      ]);
    });
  },
);
