import { createAndroidCalendarStore } from '@/services/device/calendar/androidCalendarStore';
import { createIosCalendarStore } from '@/services/device/calendar/iosCalendarStore';

import { InMemoryCalendarStore } from '../../../dev/standIns/calendar/InMemoryCalendarStore';
import { DAY_MS, getDeviceZone } from './expandRule';
import { SimulatedAndroidProvider } from './SimulatedAndroidProvider';
import { SimulatedIosProvider } from './SimulatedIosProvider';

/*
 * A backend is a store together with a way to put events into it as another calendar app would.
 * `addEvent` takes the fields of a StoredEvent and returns the id.
 */

const CALENDARS = [
  { id: 'work', title: 'Work', color: '#3366CC', allowsModifications: true },
  { id: 'home', title: 'Home', color: '#22AA66', allowsModifications: true },
  { id: 'holidays', title: 'Holidays', color: '#CC3333', allowsModifications: false },
];

function toProviderRule({ repeatRule, weekdays }) {
  if (!repeatRule) {
    return null;
  }
  const { frequency, interval, end } = repeatRule;
  const endDate = end.lastDate && new Date(`${end.lastDate}T23:59:59`).toISOString();
  return { frequency, interval, weekdays, endDate, occurrence: end.occurrenceCount };
}

function toProviderFields(event, otherAlarm) {
  const {
    calendarId = 'work',
    title = 'Standup',
    location,
    notes,
    reminderMinutes = [],
    otherAlarmCount = 0,
  } = event;
  return {
    calendarId,
    title,
    location,
    notes,
    allDay: event.timing.isAllDay,
    rule: toProviderRule(event),
    alarms: [
      ...reminderMinutes.map((minutes) => ({ relativeOffset: -minutes })),
      ...Array(otherAlarmCount).fill(otherAlarm),
    ],
    attendees: event.hasAttendees ? [{ email: 'guest@example.com' }] : [],
  };
}

export function createIosBackend() {
  const provider = new SimulatedIosProvider();
  provider.calendars = CALENDARS.map((calendar) => ({ ...calendar, source: provider.sources[0] }));
  const addEvent = (event, overrides = {}) => {
    const { isAllDay, firstDate, lastDate, startMs, endMs } = event.timing;
    const dates = isAllDay
      ? { startMs: Date.parse(`${firstDate}T00:00`), endMs: Date.parse(`${lastDate}T23:59:59`) }
      : { startMs, endMs, timeZone: getDeviceZone() };
    const otherAlarm = { absoluteDate: '2027-05-01T12:00:00.000Z', relativeOffset: 0 };
    return provider.addItem({ ...toProviderFields(event, otherAlarm), ...dates, ...overrides }).id;
  };
  return { store: createIosCalendarStore(provider), provider, state: provider, addEvent };
}

export function createAndroidBackend(accountType = 'com.google') {
  const provider = new SimulatedAndroidProvider();
  const account = { ownerAccount: 'me@example.com', source: { name: 'Default', type: accountType } };
  provider.calendars = CALENDARS.map((calendar) => ({
    ...calendar,
    ...account,
    isVisible: true,
    isSynced: true,
  }));
  const addEvent = (event, overrides = {}) => {
    const { isAllDay, firstDate, lastDate } = event.timing;
    const { startMs, endMs } = isAllDay
      ? { startMs: Date.parse(firstDate), endMs: Date.parse(lastDate) + DAY_MS }
      : event.timing;
    return provider.addRow({
      ...toProviderFields(event, { relativeOffset: -60, method: 'email' }),
      ...(event.repeatRule ? { startMs, durationMs: endMs - startMs } : { startMs, endMs }),
      timeZone: isAllDay ? 'UTC' : getDeviceZone(),
      ...overrides,
    });
  };
  return { store: createAndroidCalendarStore(provider), provider, state: provider, addEvent };
}

export function createInMemoryBackend() {
  const store = new InMemoryCalendarStore({
    permission: 'granted',
    permissionResponse: 'granted',
    shouldFailWrites: false,
    failingCalendarIds: [],
    calendars: CALENDARS.map(({ allowsModifications, ...calendar }) => ({
      ...calendar,
      accountName: 'Default',
      isWritable: allowsModifications,
      isListable: true,
    })),
    events: [],
  });
  const addEvent = (event) => {
    const id = `seed-${store.state.events.length}`;
    store.state.events.push({ id, calendarId: 'work', title: 'Standup', ...event });
    return id;
  };
  return { store, state: store.state, addEvent };
}

export const DEVICE_BACKENDS = [
  ['iOS', createIosBackend],
  ['Android, synced calendar', () => createAndroidBackend('com.google')],
  ['Android, local calendar', () => createAndroidBackend('LOCAL')],
];

export const ALL_BACKENDS = [...DEVICE_BACKENDS, ['in-memory', createInMemoryBackend]];
