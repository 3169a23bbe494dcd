/* The store tests prove nothing unless the simulated providers punish the obvious calls as the real ones do. */
import { createAndroidBackend, createIosBackend } from './support/backends';
import {
  buildAllDayTiming,
  buildMondaySeries,
  buildTiming,
  listDetails,
  listEvents,
  listStarts,
  MAY,
} from './support/calendarFixtures';

const MAY_17_START = '2027-05-17T13:00:00.000Z';
const MAY_17_END = '2027-05-17T14:00:00.000Z';

let store, provider, addEvent;

async function listMay17Events() {
  const [calendar] = await provider.getCalendars('event');
  return calendar.listEvents(new Date(MAY_17_START), new Date(MAY_17_END));
}

describe('Android', () => {
  beforeEach(() => {
    ({ store, provider, addEvent } = createAndroidBackend());
  });

  test('updating the start of an instance erases the earlier occurrences', async () => {
    addEvent(buildMondaySeries());
    const [instance] = await listMay17Events();

    await instance.update({ startDate: MAY_17_START });

    expect(await listStarts(store, MAY)).toEqual(['05-17 09:00', '05-24 09:00', '05-31 09:00']);
  });

  test('deleting an instance deletes the series', async () => {
    addEvent(buildMondaySeries());
    const [instance] = await listMay17Events();

    await instance.delete();

    expect(await listStarts(store)).toEqual([]);
  });

  test('the legacy listing omits an event that only overlaps the range', async () => {
    addEvent({ timing: buildTiming('2027-05-17 08:30') });

    expect(await provider.getEventsAsync(['work'], new Date(MAY_17_START), new Date(MAY_17_END))).toEqual([]);
  });

  test('a listed instance has no alarms', async () => {
    addEvent(buildMondaySeries({ reminderMinutes: [10] }));

    expect((await listMay17Events())[0].alarms).toEqual([]);
  });

  test('writing a rule back loses its weekdays', async () => {
    const row = await provider.ExpoCalendarEvent.get(addEvent(buildMondaySeries({ weekdays: [1, 3, 5] })));

    await row.update({ recurrenceRule: row.recurrenceRule });

    expect(await listStarts(store)).toEqual(['05-03 09:00', '05-10 09:00', '05-17 09:00', '05-24 09:00']);
  });

  test('an endless all-day series is rejected', async () => {
    const dates = { startDate: '2027-05-17T00:00:00.000Z', endDate: '2027-05-18T00:00:00.000Z' };

    const creation = provider.createEventAsync('work', {
      ...dates,
      allDay: true,
      recurrenceRule: { frequency: 'yearly' },
    });

    await expect(creation).rejects.toThrow('DURATION');
  });

  test('an end on a series row is rejected', async () => {
    const row = await provider.ExpoCalendarEvent.get(addEvent(buildMondaySeries()));

    await expect(row.update({ endDate: MAY_17_END })).rejects.toThrow('both DTEND and DURATION');
  });

  test('an exception in a local calendar hides the whole series', async () => {
    ({ store, provider, addEvent } = createAndroidBackend('LOCAL'));

    await provider.deleteEventAsync(addEvent(buildMondaySeries()), { instanceStartDate: MAY_17_START });

    expect(await listStarts(store)).toEqual([]);
  });
});

describe('iOS', () => {
  beforeEach(() => {
    ({ store, provider, addEvent } = createIosBackend());
  });

  test('a lookup by start returns another event that starts then', async () => {
    addEvent(buildMondaySeries({ title: 'Other' }));
    addEvent(buildMondaySeries());
    const [, standup] = await listMay17Events();

    expect(standup.getOccurrenceSync({ instanceStartDate: MAY_17_START }).title).toBe('Other');
  });

  test('the legacy update clears the omitted fields', async () => {
    const id = addEvent({ timing: buildTiming('2027-05-17 09:00'), notes: 'Plan', reminderMinutes: [10] });

    await provider.updateEventAsync(id, { title: 'Review' });

    expect(await listDetails(store)).toMatchObject([{ event: { notes: '' }, reminderMinutes: [] }]);
  });

  test('writing the zone back is rejected', async () => {
    addEvent(buildMondaySeries());
    const [event] = await listMay17Events();

    await expect(event.update({ timeZone: event.timeZone })).rejects.toThrow('invalid time zone EDT');
  });

  test('an all-day end at the next midnight adds a day', async () => {
    addEvent({ timing: buildAllDayTiming('2027-05-17') });
    const [event] = await listMay17Events();

    await event.update({ endDate: '2027-05-18T04:00:00.000Z' });

    expect(await listEvents(store)).toMatchObject([{ lastDate: '2027-05-18' }]);
  });
});
