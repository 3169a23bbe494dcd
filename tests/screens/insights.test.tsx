import { screen } from '@testing-library/react-native';

import { seedTodos } from '../../dev/sampleData/todos';
import { buildStoredEvent } from '../support/buildEvents';
import { press } from '../support/interactions';
import { advanceTime, renderApp, returnToForeground } from '../support/renderApp';
import { buildHabit } from '../support/todoBuilders';

const WEEKLY = { frequency: 'weekly', interval: 1, end: { type: 'never' } };

/** This week has 3 hours of work, of which 2 repeat, and 1 personal hour. Last week has the 2 that repeat. */
function buildEvents() {
  return [
    buildStoredEvent({
      title: 'Deep work',
      start: '2027-01-04T09:00',
      end: '2027-01-04T11:00',
      repeatRule: WEEKLY,
    }),
    buildStoredEvent({ title: 'Review', start: '2027-01-14T09:00', end: '2027-01-14T10:00' }),
    buildStoredEvent({
      title: 'Lunch',
      start: '2027-01-12T12:00',
      end: '2027-01-12T13:00',
      calendarId: 'personal',
    }),
  ];
}

async function openInsights(options = {}) {
  const standIns = await renderApp({ events: buildEvents(), ...options });
  await press('Insights');
  return standIns;
}

function seedStretchHabit(database) {
  seedTodos(database, [buildHabit('Stretch', {}, { checkedDates: ['2027-01-11'] })]);
}

test('the week shows its cost, its hours and the change from last week', async () => {
  await openInsights();

  expect(screen.getByText('$160.00')).toBeOnTheScreen();
  expect(screen.getByText('4 h planned')).toBeOnTheScreen();
  expect(screen.getByText('$80.00 more than last week')).toBeOnTheScreen();
});

test.each([
  ['week', '$44.78'],
  ['month', '$74.63'],
])('the %s agrees with the calendar header to the cent', async (lastView, expectedAmount) => {
  const events = [
    buildStoredEvent({ title: 'Into the month', start: '2026-12-31T23:15', end: '2027-01-01T00:45' }),
    buildStoredEvent({ title: 'Into the week', start: '2027-01-10T23:15', end: '2027-01-11T00:45' }),
    buildStoredEvent({ title: 'Call', start: '2027-01-12T09:00', end: '2027-01-12T09:45' }),
    buildStoredEvent({
      title: 'Run',
      start: '2027-01-13T09:00',
      end: '2027-01-13T09:45',
      calendarId: 'personal',
    }),
  ];
  await renderApp({ events, settings: { lastView, hourlyValueHundredths: 1990 } });
  expect(screen.getByTestId('page-subtitle')).toHaveTextContent(expectedAmount, { exact: false });

  await press('Insights');

  expect(screen.getByText(expectedAmount)).toBeOnTheScreen();
});

test('each calendar shows its part', async () => {
  await openInsights();

  expect(screen.getByLabelText('Work, 3 h, $120.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Personal, 1 h, $40.00')).toBeOnTheScreen();
});

test('a hidden calendar adds nothing', async () => {
  await openInsights({ settings: { hiddenCalendarIds: ['personal'] } });

  expect(screen.getByText('3 h planned')).toBeOnTheScreen();
});

test('tracked time is compared with the plan up to now', async () => {
  await openInsights({ settings: { calendarRoles: { personal: 'tracked' } } });

  expect(screen.getByLabelText('Plan to date, 2 h')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tracked, 1 h')).toBeOnTheScreen();
});

test('habit completion counts the due dates that are over', async () => {
  await openInsights({ seedDatabase: seedStretchHabit });

  expect(screen.getByLabelText('Habits, 50%')).toBeOnTheScreen();
});

test('a repeating event shows its cost in the period and in the next 12 months', async () => {
  await openInsights();

  expect(
    screen.getByRole('button', { name: /^Deep work, 2 h, \$80\.00, .*\$4,160 in the next 12 months$/ }),
  ).toBeOnTheScreen();
});

test.each([
  [4, '$160 in the next 12 months'],
  [2, '1 time this week'],
])('a series of %i occurrences counts only those that remain', async (occurrenceCount, expectedText) => {
  const repeatRule = { ...WEEKLY, end: { type: 'count', occurrenceCount } };

  await openInsights({
    events: [
      buildStoredEvent({ title: 'Course', start: '2027-01-04T09:00', end: '2027-01-04T11:00', repeatRule }),
    ],
  });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('with costs off the figures are hours and no amount appears', async () => {
  await openInsights({ settings: { showCost: false } });

  expect(screen.getByText('2 h more than last week')).toBeOnTheScreen();
  expect(screen.queryByText(/\$/)).toBeNull();
  expect(screen.queryByLabelText(/\$/)).toBeNull();
});

test('the previous week has its own figures', async () => {
  await openInsights();

  await press('Previous week');

  expect(screen.getByRole('heading', { name: 'Jan 4 – 10' })).toBeOnTheScreen();
  expect(screen.getByText('Nothing was planned the week before')).toBeOnTheScreen();
});

test('the list shows the values of the chart as text', async () => {
  await openInsights();

  await press('Show as list');

  expect(screen.getByRole('button', { name: 'Thursday, Jan 14, 1 h, $40.00' })).toHaveTextContent(
    'Thu, Jan 141 h$40.00',
  );
});

test('a bar opens its day in the calendar', async () => {
  await openInsights({ settings: { lastView: 'week' } });

  await press('Thursday, Jan 14, 1 h, $40.00');

  expect(screen.getByRole('radio', { name: 'Day' })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Thu, Jan 14, go to date' })).toBeOnTheScreen();
});

test('a year shows placeholders until its months have been read', async () => {
  const { calendarStore } = await openInsights();
  const listEvents = calendarStore.listEvents.bind(calendarStore);
  calendarStore.listEvents = (calendarIds, range) =>
    new Promise((resolve) => setTimeout(() => resolve(listEvents(calendarIds, range)), 20));

  await press('Year', 'radio');
  expect(screen.getAllByLabelText('Loading')).not.toHaveLength(0);
  await advanceTime(1000);

  expect(screen.getByText('106 h planned')).toBeOnTheScreen();
});

test('an event that another app added counts on return to the foreground', async () => {
  const standIns = await openInsights();
  const { state } = standIns.calendarStore;
  state.events = [
    ...state.events,
    buildStoredEvent({ title: 'Synced', start: '2027-01-15T09:00', end: '2027-01-15T10:00' }),
  ];

  await returnToForeground(standIns);

  expect(screen.getByText('$200.00')).toBeOnTheScreen();
});

test('an empty period leads to the calendar', async () => {
  await openInsights({ events: [] });

  await press('Open the calendar');

  expect(screen.getByTestId('page-subtitle')).toHaveTextContent('Jan 11 – 17');
});

test('without calendar access the banner shows and habits still count', async () => {
  await openInsights({ calendar: { permission: 'denied' }, seedDatabase: seedStretchHabit });

  expect(screen.getByText('Calendar access is off')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Stretch, 1 of 2, 50%' })).toBeOnTheScreen();
});

test('a calendar that cannot be read is reported beside the others’ totals', async () => {
  await openInsights({ calendar: { failingCalendarIds: ['personal'] } });

  expect(screen.getByText('A calendar couldn’t be read')).toBeOnTheScreen();
  expect(screen.getByLabelText('Work, 3 h, $120.00')).toBeOnTheScreen();
});

test('Try again recovers from a failed read', async () => {
  const { calendarStore } = await renderApp({ events: buildEvents() });
  const listEvents = jest
    .spyOn(calendarStore, 'listEvents')
    .mockRejectedValue(new Error('provider unavailable'));
  await press('Insights');
  await press('Month', 'radio');
  await press('Previous month');
  listEvents.mockRestore();

  await press('Try again');

  expect(screen.getByText('Nothing planned')).toBeOnTheScreen();
});
