import { Platform } from 'react-native';

import { createDeviceCalendarStore } from '@/services/device/calendar/createDeviceCalendarStore';

import { createAndroidBackend, createIosBackend } from '../calendarStore/support/backends';
import { buildInput, buildRule, listStarts } from '../calendarStore/support/calendarFixtures';

let mockProvider;

function mockFunctions(names) {
  return Object.fromEntries(names.map((name) => [name, (...args) => mockProvider[name](...args)]));
}

jest.mock('expo-calendar', () => ({
  ...mockFunctions([
    'getCalendarPermissions',
    'requestCalendarPermissions',
    'getCalendars',
    'getSourcesSync',
    'createCalendar',
  ]),
  ExpoCalendarEvent: { get: (id) => mockProvider.ExpoCalendarEvent.get(id) },
}));
jest.mock('expo-calendar/legacy', () =>
  mockFunctions(['createCalendarAsync', 'createEventAsync', 'deleteEventAsync', 'getEventAsync']),
);

beforeEach(() => {
  mockProvider = (Platform.OS === 'ios' ? createIosBackend() : createAndroidBackend()).provider;
});

test('the store requests permission through the library', async () => {
  mockProvider.permission = 'undetermined';

  expect(await createDeviceCalendarStore().requestPermission()).toBe('granted');
});

test('the store creates a calendar with the calls of its platform', async () => {
  const calendar = await createDeviceCalendarStore().createCalendar({ title: 'Tracked', color: '#0E7490' });

  expect(calendar).toMatchObject({ title: 'Tracked', isWritable: true });
});

test('the store writes a series with the calls of its platform', async () => {
  const store = createDeviceCalendarStore();
  const reference = await store.createEvent(buildInput({ repeatRule: buildRule('weekly', 3) }));

  await store.deleteEvent(reference, 'thisEvent');

  expect(await listStarts(store)).toEqual(['05-10 09:00', '05-17 09:00']);
});
