import { InMemoryCalendarStore } from '../../dev/standIns/calendar/InMemoryCalendarStore';
import { createInMemoryBackend } from './support/backends';
import {
  buildAllDayTiming,
  buildInput,
  buildMondaySeries,
  buildReference,
  buildRule,
  buildTiming,
  listStarts,
  toRestrictions,
} from './support/calendarFixtures';

let store, state, addEvent;

beforeEach(() => {
  ({ store, state, addEvent } = createInMemoryBackend());
});

test('shouldFailWrites makes a write reject with writeFailed', async () => {
  state.shouldFailWrites = true;

  await expect(store.createEvent(buildInput())).rejects.toMatchObject({ code: 'writeFailed' });
});

test('a request resolves to permissionResponse', async () => {
  Object.assign(state, { permission: 'undetermined', permissionResponse: 'denied' });

  expect(await store.requestPermission()).toBe('denied');
});

test('the state saved by onChange restores a series with a moved occurrence', async () => {
  let savedState;
  const savingStore = new InMemoryCalendarStore(state, () => (savedState = JSON.stringify(state)));
  const reference = buildReference(addEvent(buildMondaySeries()), '2027-05-17 09:00');

  await savingStore.updateEvent(reference, { timing: buildTiming('2027-05-18 14:00') }, 'thisEvent');

  const restoredStore = new InMemoryCalendarStore(JSON.parse(savedState));
  expect(await listStarts(restoredStore)).toEqual([
    '05-03 09:00',
    '05-10 09:00',
    '05-18 14:00',
    '05-24 09:00',
  ]);
});

test('moving an occurrence that has attendees is restricted, as on Android', async () => {
  const reference = buildReference(addEvent(buildMondaySeries({ hasAttendees: true })), '2027-05-17 09:00');

  const options = await store.getUpdateScopes(reference, { timing: buildTiming('2027-05-18 14:00') });

  expect(toRestrictions(options)).toEqual({ thisEvent: 'hasAttendees', futureEvents: 'hasAttendees' });
});

test('an endless all-day series is refused when supportsEndlessAllDayRepeat is false', async () => {
  store.supportsEndlessAllDayRepeat = false;
  const input = buildInput({ timing: buildAllDayTiming('2027-05-03'), repeatRule: buildRule('yearly') });

  await expect(store.createEvent(input)).rejects.toMatchObject({ code: 'restricted' });
});
