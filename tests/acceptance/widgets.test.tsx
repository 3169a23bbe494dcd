import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildStoredEvent } from '../support/buildEvents';
import { press, typeText } from '../support/interactions';
import { advanceTime, renderApp, returnToForeground } from '../support/renderApp';
import { getFrame, listTitles } from '../support/widgetSnapshots';

/** Longer than the delay with which the app coalesces changes. */
const PUBLISH_DELAY_MS = 2500;
const REVIEW = buildStoredEvent({ title: 'Review', start: '2027-01-13T13:00', end: '2027-01-13T14:00' });
const YOGA = buildStoredEvent({
  title: 'Yoga',
  start: '2027-01-13T18:00',
  end: '2027-01-13T19:00',
  calendarId: 'personal',
});

async function renderPublishedApp(options = {}) {
  const standIns = await renderApp({ events: [REVIEW, YOGA], ...options });
  await advanceTime(PUBLISH_DELAY_MS);
  return standIns;
}

async function openCalendarFilters() {
  await press('Settings', 'tab');
  await press(/^Calendars/);
}

function listWidgetTitles({ snapshot }) {
  return Object.values(snapshot).map((timeline) => listTitles(getFrame(timeline)));
}

afterEach(() => jest.restoreAllMocks());

test('acceptance 12: hiding a calendar removes its events from all three widgets', async () => {
  const { widgetPublisher } = await renderPublishedApp();
  await openCalendarFilters();

  await press('Work', 'switch');
  await advanceTime(PUBLISH_DELAY_MS);

  expect(listWidgetTitles(widgetPublisher)).toEqual([['Yoga'], ['Yoga'], ['Yoga']]);
});

test('the widgets are published after start-up, not during it', async () => {
  const { widgetPublisher } = await renderApp();
  expect(widgetPublisher.publishCount).toBe(0);

  await advanceTime(PUBLISH_DELAY_MS);

  expect(widgetPublisher.publishCount).toBe(1);
});

test('changes in quick succession publish once', async () => {
  const { widgetPublisher } = await renderPublishedApp();
  await openCalendarFilters();
  widgetPublisher.publishCount = 0;

  await press('Work', 'switch');
  await press('Personal', 'switch');
  await advanceTime(PUBLISH_DELAY_MS);

  expect(widgetPublisher.publishCount).toBe(1);
});

test('a setting that no widget shows publishes nothing', async () => {
  const { widgetPublisher } = await renderPublishedApp();
  widgetPublisher.publishCount = 0;

  await press('Week', 'radio');
  await advanceTime(PUBLISH_DELAY_MS);

  expect(widgetPublisher.publishCount).toBe(0);
});

test('leaving the app publishes a pending change at once', async () => {
  const { widgetPublisher, lifecycle } = await renderPublishedApp();
  await openCalendarFilters();
  await press('Work', 'switch');

  await act(async () => lifecycle.foreground.emit(false));
  await advanceTime(0);

  expect(listWidgetTitles(widgetPublisher)).toEqual([['Yoga'], ['Yoga'], ['Yoga']]);
});

test('a change that completes in the background publishes without a timer', async () => {
  const { widgetPublisher, lifecycle } = await renderPublishedApp();
  await openCalendarFilters();
  act(() => lifecycle.foreground.emit(false));

  await press('Work', 'switch');

  expect(listWidgetTitles(widgetPublisher)).toEqual([['Yoga'], ['Yoga'], ['Yoga']]);
});

test('an event added in another app appears after a return to the foreground', async () => {
  const standIns = await renderPublishedApp({ events: [] });
  standIns.calendarStore.state.events.push(REVIEW);

  await returnToForeground(standIns);
  await advanceTime(PUBLISH_DELAY_MS);

  expect(listWidgetTitles(standIns.widgetPublisher)).toEqual([['Review'], ['Review'], ['Review']]);
});

test('revoking calendar access clears the widgets', async () => {
  const standIns = await renderPublishedApp();
  standIns.calendarStore.state.permission = 'denied';

  await returnToForeground(standIns);
  await advanceTime(PUBLISH_DELAY_MS);

  expect(listWidgetTitles(standIns.widgetPublisher)).toEqual([[], [], []]);
});

test('midnight publishes the new day while the app is open', async () => {
  const { widgetPublisher, clock } = await renderPublishedApp();

  act(() => clock.setNow(Date.parse('2027-01-14T00:00')));
  await advanceTime(PUBLISH_DELAY_MS);

  expect(getFrame(widgetPublisher.snapshot.month).today).toBe('2027-01-14');
});

test('a saved event appears on the widgets', async () => {
  const { widgetPublisher } = await renderPublishedApp({ events: [] });
  await press('New event');
  await typeText('Title', 'Dentist');

  await press('Save');
  await advanceTime(PUBLISH_DELAY_MS);

  expect(listWidgetTitles(widgetPublisher)).toEqual([['Dentist'], ['Dentist'], ['Dentist']]);
});

test('a failed publish does not fail the change that caused it', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { widgetPublisher } = await renderPublishedApp();
  await openCalendarFilters();
  widgetPublisher.shouldFail = true;

  await press('Work', 'switch');
  await advanceTime(PUBLISH_DELAY_MS);

  expect(logError).toHaveBeenCalledWith('publishWidgets failed', expect.any(Error));
  expect(screen.getByRole('switch', { name: 'Work' })).not.toBeChecked();
});

test('publishing resumes after a failure', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const standIns = await renderPublishedApp({
    configure: ({ widgetPublisher }) => (widgetPublisher.shouldFail = true),
  });
  standIns.widgetPublisher.shouldFail = false;

  await returnToForeground(standIns);
  await advanceTime(PUBLISH_DELAY_MS);

  expect(standIns.widgetPublisher.publishCount).toBe(1);
});

describe('widget help', () => {
  async function openWidgetHelp(options = {}) {
    await renderApp(options);
    await press('Settings', 'tab');
    await press('Widgets');
  }

  test('pictures the three widgets', async () => {
    await openWidgetHelp();

    expect(screen.getAllByLabelText(/^Example of the .+ widget$/)).toHaveLength(3);
  });

  test('gives the steps of this platform', async () => {
    await openWidgetHelp();

    const expectedStep = { ios: /Tap Edit, then Add Widget/, android: /Tap Widgets and find Hourworth/ }[
      Platform.OS
    ];
    expect(screen.getByText(expectedStep)).toBeOnTheScreen();
  });

  test('shows no amount with cost display off', async () => {
    await openWidgetHelp({ settings: { showCost: false } });

    expect(screen.queryAllByText(/\$\d/)).toEqual([]);
  });
});
