import { act, screen } from '@testing-library/react-native';

import { seedTodos } from '../../dev/sampleData/todos';
import { buildStoredAllDayEvent, buildStoredEvent } from '../support/buildEvents';
import { press, typeText } from '../support/interactions';
import { advanceTime, renderApp } from '../support/renderApp';
import { buildTodo } from '../support/todoBuilders';

const DATE_LINK = 'hourworth://date/2027-03-05';
const LINKED_DATE_TITLE = 'Fri, Mar 5';
const TODAY_TITLE = 'Wed, Jan 13';
const EVENT_LINK = `hourworth://event/Dentist/${Date.parse('2027-03-05T14:00Z')}`;
const EVENTS = [
  buildStoredEvent({
    title: 'Dentist',
    start: '2027-03-05T09:00',
    end: '2027-03-05T10:00',
    location: 'Elm Street',
  }),
  buildStoredAllDayEvent({ title: 'Fair', firstDate: '2027-03-05', location: 'Town square' }),
];

function renderWithData(options = {}) {
  const seedDatabase = (database) => seedTodos(database, [buildTodo('Call'), buildTodo('Shop')], []);
  return renderApp({ events: EVENTS, seedDatabase, ...options });
}

function launchWithLink(url, options = {}) {
  return renderWithData({ ...options, configure: ({ links }) => (links.launchUrl = url) });
}

async function emitUrl(emitter, url) {
  act(() => emitter.emit(url));
  await advanceTime();
}

test('a date link that launches the app shows that date', async () => {
  await launchWithLink(DATE_LINK);

  expect(screen.getByText(LINKED_DATE_TITLE)).toBeOnTheScreen();
});

test('a date link leaves a settings page for the calendar', async () => {
  const { links } = await renderWithData();
  await press('Settings', 'tab');
  await press('Widgets');

  await emitUrl(links.incomingUrls, DATE_LINK);

  expect(screen.getByRole('tab', { name: 'Calendar' })).toBeSelected();
  expect(screen.getByText(LINKED_DATE_TITLE)).toBeOnTheScreen();
});

test('a link that arrives before onboarding is followed after it', async () => {
  await launchWithLink(DATE_LINK, { scenario: 'first-launch' });

  await press('Get started');
  await press('Continue');
  await press('Continue');

  expect(screen.getByText(LINKED_DATE_TITLE)).toBeOnTheScreen();
});

test('an event link that launches the app opens the event', async () => {
  await launchWithLink(EVENT_LINK);

  expect(screen.getByText('Elm Street')).toBeOnTheScreen();
});

test('a second event link replaces the open event', async () => {
  const { links } = await launchWithLink(EVENT_LINK);

  await emitUrl(links.incomingUrls, 'hourworth://event/Fair/2027-03-05');

  expect(screen.getByText('Town square')).toBeOnTheScreen();
});

test('a link to a missing event opens its date with a message', async () => {
  await launchWithLink(EVENT_LINK, { events: [] });

  expect(screen.getByText(LINKED_DATE_TITLE)).toBeOnTheScreen();
  expect(screen.getByText('That event was moved or deleted')).toBeOnTheScreen();
});

test('an event link without calendar access shows a message', async () => {
  await launchWithLink(EVENT_LINK, { calendar: { permission: 'denied' } });

  expect(screen.getByText('Couldn’t open that event')).toBeOnTheScreen();
});

test('a malformed link opens the calendar with a message', async () => {
  const { links } = await renderWithData();
  await press('Todos', 'tab');

  await emitUrl(links.incomingUrls, 'hourworth://date/2027-02-30');

  expect(screen.getByText(TODAY_TITLE)).toBeOnTheScreen();
  expect(screen.getByText('That link isn’t valid')).toBeOnTheScreen();
});

test('a bare link leaves the app where it was', async () => {
  const { links } = await renderWithData();
  await press('Todos', 'tab');

  await emitUrl(links.incomingUrls, 'hourworth://');

  expect(screen.getByRole('tab', { name: 'Todos' })).toBeSelected();
});

test('a reminder that launches the app opens its todo', async () => {
  await renderWithData({
    configure: ({ notifications }) => (notifications.launchUrl = 'hourworth://todo/Call'),
  });

  expect(screen.getByDisplayValue('Call')).toBeOnTheScreen();
});

test('a reminder of a deleted todo shows a message', async () => {
  const { notifications } = await renderWithData();

  await emitUrl(notifications.taps, 'hourworth://todo/Gone');

  expect(screen.getByText('That todo was deleted')).toBeOnTheScreen();
});

test('a date link asks before it closes an editor with unsaved input', async () => {
  const { links } = await launchWithLink('hourworth://todo/Call');
  await typeText('Title', 'Call the bank');

  await emitUrl(links.incomingUrls, DATE_LINK);
  await press('Keep editing');

  expect(screen.getByDisplayValue('Call the bank')).toBeOnTheScreen();
});

test('a reminder of another todo keeps the input of the open editor', async () => {
  const { notifications } = await launchWithLink('hourworth://todo/Call');
  await typeText('Title', 'Call the bank');

  await emitUrl(notifications.taps, 'hourworth://todo/Shop');
  await press('Cancel');

  expect(screen.getByDisplayValue('Call the bank')).toBeOnTheScreen();
});

test('a link that opens another screen closes the open sheet', async () => {
  const { links } = await launchWithLink('hourworth://todo/Call');
  await press(/^Folders/);

  await emitUrl(links.incomingUrls, EVENT_LINK);

  expect(screen.queryByText('A todo can sit in several folders.', { hidden: true })).toBeNull();
});
