import { DEVICE_BACKENDS } from './support/backends';
import {
  buildInput,
  buildMondaySeries,
  buildReference,
  buildTiming,
  listEvents,
  listStarts,
} from './support/calendarFixtures';

describe.each(DEVICE_BACKENDS)('%s', (_name, createBackend) => {
  let store, provider, addEvent;

  beforeEach(() => {
    ({ store, provider, addEvent } = createBackend());
  });

  afterEach(() => {
    jest.useRealTimers();
  });

  test('missing text fields are read as empty strings', async () => {
    addEvent({ timing: buildTiming('2027-05-03 09:00') }, { title: null, notes: null, location: null });

    expect(await listEvents(store)).toMatchObject([{ title: '', notes: '', location: '', url: '' }]);
  });

  test('an end before the start is read as a zero length', async () => {
    addEvent({ timing: buildTiming('2027-05-03 09:00', -30) });

    expect(await listEvents(store)).toMatchObject([buildTiming('2027-05-03 09:00', 0)]);
  });

  test.each(['canceled', 'cancelled'])('an event with the status %s is not listed', async (status) => {
    addEvent({ timing: buildTiming('2027-05-03 09:00') }, { status });

    expect(await listEvents(store)).toEqual([]);
  });

  test.each([
    [null, '#6B7280'],
    ['none', '#6B7280'],
    ['#f6c026', '#F6C026'],
    ['#1badf8ff', '#1BADF8'],
  ])('the calendar color %s is read as %s', async (color, expectedColor) => {
    provider.calendars[0].color = color;

    expect((await store.listCalendars())[0].color).toBe(expectedColor);
  });

  test('a calendar without a title takes the name of its account', async () => {
    provider.calendars[0].title = null;

    expect((await store.listCalendars())[0].title).toBe('Default');
  });

  test('times are written in whole seconds', async () => {
    const { startMs, endMs } = buildTiming('2027-05-03 09:00');

    await store.createEvent(
      buildInput({ timing: { isAllDay: false, startMs: startMs + 999, endMs: endMs + 1 } }),
    );

    expect(await listEvents(store)).toMatchObject([{ startMs, endMs }]);
  });

  test('an event is found although another calendar fails', async () => {
    const reference = await store.createEvent(buildInput({ calendarId: 'home' }));
    provider.failingCalendarIds = ['work'];

    expect(await store.getEventDetails(reference)).toMatchObject({ event: { calendarId: 'home' } });
  });

  test('an event of a failing calendar is not reported as deleted', async () => {
    const reference = await store.createEvent(buildInput());
    provider.failingCalendarIds = ['work'];

    await expect(store.getEventDetails(reference)).rejects.toThrow('the query of calendar work failed');
  });

  test('a native error in a write becomes writeFailed', async () => {
    provider.injectFault(2);

    await expect(store.createEvent(buildInput())).rejects.toMatchObject({
      code: 'writeFailed',
      cause: { message: 'injected fault' },
    });
  });

  test('concurrent operations make one native call at a time', async () => {
    await Promise.all([store.createEvent(buildInput()), listEvents(store), store.listCalendars()]);

    expect(provider.maxConcurrentCallCount).toBe(1);
  });

  test('a repeated delete of one occurrence removes only that occurrence', async () => {
    const reference = buildReference(addEvent(buildMondaySeries()), '2027-05-17 09:00');

    await Promise.allSettled([
      store.deleteEvent(reference, 'thisEvent'),
      store.deleteEvent(reference, 'thisEvent'),
    ]);

    expect(await listStarts(store)).toEqual(['05-03 09:00', '05-10 09:00', '05-24 09:00']);
  });

  test('a request that still reads as undetermined polls for the answer', async () => {
    jest.useFakeTimers();
    provider.requestCalendarPermissions = async () => ({ status: 'undetermined' });

    const request = store.requestPermission();
    await jest.runAllTimersAsync();

    expect(await request).toBe('granted');
  });

  test('the system calendar opens the referenced event', async () => {
    addEvent(buildMondaySeries());
    const id = addEvent(buildMondaySeries());

    await store.openInSystemCalendar(buildReference(id, '2027-05-17 09:00'));

    expect(provider.openedEventIds).toEqual([id]);
  });
});
