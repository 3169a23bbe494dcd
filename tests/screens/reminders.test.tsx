import { act, screen } from '@testing-library/react-native';

import { seedTodos } from '../../dev/sampleData/todos';
import { confirmPicker, press } from '../support/interactions';
import { advanceTime, renderApp, returnToForeground } from '../support/renderApp';
import { buildHabit } from '../support/todoBuilders';
import { openRow } from '../support/todoScreens';

const SETTLE_DURATION_MS = 2000;

/** It is 11:20 on January 13, and the daily habit reminds at 21:00. */
async function renderHabit({ permission = 'granted', reminderMinute = 1260 } = {}) {
  const standIns = await renderApp({
    seedDatabase: (database) => seedTodos(database, [buildHabit('Read', {}, { reminderMinute })]),
    configure: ({ notifications }) => (notifications.permission = permission),
  });
  await press('Todos', 'tab');
  await advanceTime(SETTLE_DURATION_MS);
  return standIns;
}

function getFirstFireTime({ notifications }) {
  return new Date(notifications.scheduled[0].fireAtMs).toISOString();
}

test('the first reminder that the user sets is scheduled once permission is granted', async () => {
  const standIns = await renderHabit({ permission: 'undetermined', reminderMinute: null });

  await openRow('Read');
  await openRow('Reminder');
  await confirmPicker('Time', '18:30');
  await press('Save');
  await advanceTime(SETTLE_DURATION_MS);

  expect(getFirstFireTime(standIns)).toBe('2027-01-13T23:30:00.000Z');
});

test('checking a habit cancels its reminder for that day', async () => {
  const standIns = await renderHabit();

  await press('Read', 'checkbox');
  await advanceTime(SETTLE_DURATION_MS);

  expect(getFirstFireTime(standIns)).toBe('2027-01-15T02:00:00.000Z');
});

test('a run of checks reschedules once', async () => {
  const standIns = await renderHabit();
  const replaceScheduled = jest.spyOn(standIns.notifications, 'replaceScheduled');

  await press('Read', 'checkbox');
  await press('Read', 'checkbox');
  await advanceTime(SETTLE_DURATION_MS);

  expect(replaceScheduled).toHaveBeenCalledTimes(1);
});

test('leaving the app right after a check reschedules without waiting for a timer', async () => {
  const standIns = await renderHabit();
  await press('Read', 'checkbox');

  await act(async () => standIns.lifecycle.foreground.emit(false));

  expect(getFirstFireTime(standIns)).toBe('2027-01-15T02:00:00.000Z');
});

test('a permission granted in the system settings takes effect on return', async () => {
  const standIns = await renderHabit({ permission: 'denied' });

  standIns.notifications.permission = 'granted';
  await returnToForeground(standIns);
  await advanceTime(SETTLE_DURATION_MS);

  expect(standIns.notifications.scheduled).toHaveLength(64);
});

test('after a zone change a reminder keeps its wall-clock time', async () => {
  const standIns = await renderHabit();

  setTimeZone('Europe/Lisbon');
  standIns.locale = { ...standIns.locale, timeZone: 'Europe/Lisbon' };
  act(() => standIns.clock.setNow(standIns.clock.getNowMs()));
  await advanceTime(SETTLE_DURATION_MS);

  expect(getFirstFireTime(standIns)).toBe('2027-01-13T21:00:00.000Z');
});

test('a tap on a reminder opens its todo', async () => {
  const { notifications } = await renderHabit();

  act(() => notifications.taps.emit(notifications.scheduled[0].url));
  await advanceTime();

  expect(screen.getByDisplayValue('Read')).toBeOnTheScreen();
});
