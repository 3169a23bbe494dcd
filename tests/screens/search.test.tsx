import { screen } from '@testing-library/react-native';

import { saveGoalTheme } from '@/database/goalThemeRepository';

import { seedTodos } from '../../dev/sampleData/todos';
import { buildStoredEvent } from '../support/buildEvents';
import { press, typeText } from '../support/interactions';
import { advanceTime, renderApp } from '../support/renderApp';

const FIELD_LABEL = 'Search events, todos and themes';
const FOUR_WEEKS = { frequency: 'weekly', interval: 1, end: { type: 'count', occurrenceCount: 4 } };
const STANDUP_ROW = 'Standup, Mon, Jan 18 · 9:00 AM · 4 times, $80.00';
const SCAN_DURATION_MS = 200;

function buildEvents() {
  return [
    buildStoredEvent({
      title: 'Standup',
      start: '2027-01-04T09:00',
      end: '2027-01-04T09:30',
      repeatRule: FOUR_WEEKS,
    }),
    buildStoredEvent({
      title: 'Café with Zoë',
      start: '2026-11-02T15:00',
      end: '2026-11-02T16:00',
      calendarId: 'personal',
    }),
    buildStoredEvent({ title: 'Wedding', start: '2025-06-07T12:00', end: '2025-06-07T18:00' }),
  ];
}

function seedDatabase(database) {
  const chapters = [1, 2, 3, 4, 5].map((number) => ({ id: `chapter-${number}`, title: `Chapter ${number}` }));
  seedTodos(database, [{ id: 'agenda', title: 'Agenda', notes: 'For the standup' }, ...chapters]);
  saveGoalTheme(database, {
    scope: 'month',
    periodKey: '2026-11',
    text: 'Shorter standups, longer chapters',
  });
}

async function searchFor(query, options = {}) {
  const standIns = await renderApp({ events: buildEvents(), seedDatabase, ...options });
  await press('Search');
  await typeText(FIELD_LABEL, query);
  await advanceTime(SCAN_DURATION_MS);
  return standIns;
}

test('results are grouped, with a series shown once', async () => {
  await searchFor('standup');

  expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
    'Upcoming events',
    'Todos',
    'Themes',
  ]);
  expect(screen.getAllByRole('button', { name: /^Standup/ })).toHaveLength(1);
});

test('the hours and cost of all matching events are added up', async () => {
  await searchFor('standup');

  expect(screen.getByText('4 matching events')).toBeOnTheScreen();
  expect(screen.getByLabelText('Planned, 2 h')).toBeOnTheScreen();
  expect(screen.getByLabelText('So far, $40')).toBeOnTheScreen();
});

test('case and accents make no difference', async () => {
  await searchFor('CAFE zoe');

  expect(
    screen.getByRole('button', { name: 'Café with Zoë, Nov 2, 2026 · 3:00 PM, $40.00' }),
  ).toBeOnTheScreen();
});

test('a wildcard character is plain text', async () => {
  await searchFor('%');

  expect(screen.getByText('No results')).toBeOnTheScreen();
});

test('a hidden calendar is not searched', async () => {
  await searchFor('cafe', { settings: { hiddenCalendarIds: ['personal'] } });

  expect(screen.getByText('No results')).toBeOnTheScreen();
});

test('with costs off the results show hours and no amount', async () => {
  await searchFor('standup', { settings: { showCost: false } });

  expect(screen.getByLabelText('So far, 1 h')).toBeOnTheScreen();
  expect(screen.queryByText(/\$/)).toBeNull();
});

test('an event from over a year ago is found after the range is extended', async () => {
  await searchFor('wedding');
  expect(screen.getByText('No results')).toBeOnTheScreen();

  await press('Search another year each way');
  await advanceTime(SCAN_DURATION_MS);

  expect(screen.getByRole('button', { name: /^Wedding, Jun 7, 2025/ })).toBeOnTheScreen();
});

test('Show all lists the rest of a long group', async () => {
  await searchFor('chapter');
  expect(screen.queryByText('Chapter 5')).toBeNull();

  await press('Show all 5');

  expect(screen.getByText('Chapter 5')).toBeOnTheScreen();
});

test('a series opens at its next occurrence', async () => {
  await searchFor('standup');

  await press(STANDUP_ROW);

  expect(screen.getByText(/Monday, Jan 18/)).toBeOnTheScreen();
});

test('a todo that is renamed from its result is listed under the new title', async () => {
  await searchFor('standup');

  await press('Agenda, Inbox, For the standup');
  await typeText('Title', 'Talking points');
  await press('Save');

  expect(screen.getByRole('button', { name: 'Talking points, Inbox, For the standup' })).toBeOnTheScreen();
});

test('a theme opens at its period', async () => {
  await searchFor('standup');

  await press('Shorter standups, longer chapters, Month theme · November 2026');

  expect(screen.getByLabelText('Month theme')).toHaveDisplayValue('Shorter standups, longer chapters');
});

test('todos are listed while the events are still being read', async () => {
  const { calendarStore } = await renderApp({ seedDatabase });
  calendarStore.listEvents = () => new Promise(() => {});
  await press('Search');

  await typeText(FIELD_LABEL, 'agenda');

  expect(screen.getByText('Searching events…')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Agenda, Inbox' })).toBeOnTheScreen();
});

test('without calendar access the banner shows and todos are still found', async () => {
  await searchFor('agenda', { calendar: { permission: 'denied' } });

  expect(screen.getByText('Calendar access is off')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Agenda, Inbox' })).toBeOnTheScreen();
});

test('Clear search empties the field and the results', async () => {
  await searchFor('standup');

  await press('Clear search');

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('');
  expect(screen.getByText('Search your planner')).toBeOnTheScreen();
});
