import { screen, within } from '@testing-library/react-native';

import { buildStoredEvent, buildTiming } from '../support/buildEvents';
import { confirmPicker, press, typeText } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createTimelineDriver, getBlock, getBlockStyle } from '../support/timeline';

async function createTwoHourEvent() {
  await renderApp({ scenario: 'first-launch' });
  await press('Get started');
  await typeText(/hourly value/i, '20');
  await press('Continue');
  await press('Continue');
  await press('New event');
  await typeText('Title', 'Workshop');
  await press(/^End time/);
  await confirmPicker('Time', '14:00');
  await press('Save');
}

test('acceptance 1: after a fresh install at $20, a two-hour event’s block shows $40.00', async () => {
  await createTwoHourEvent();

  expect(within(getBlock('Workshop')).getByText('$40.00')).toBeOnTheScreen();
});

test('acceptance 1: the same event’s detail shows $40.00', async () => {
  await createTwoHourEvent();

  await press(/^Workshop/);

  expect(screen.getByLabelText('Cost, $40.00')).toBeOnTheScreen();
});

describe.each(['vertical', 'horizontal'])('%s', (orientation) => {
  test('acceptance 3: a drag from 09:00 to 10:30 creates that event in the device calendar', async () => {
    const { calendarStore } = await renderApp({ settings: { orientation } });

    await createTimelineDriver({ orientation }).drag({ hour: 9 }, { hour: 10.5 });
    await typeText('Title', 'Planning');
    await press('Save');

    expect(calendarStore.state.events).toMatchObject([
      { title: 'Planning', timing: buildTiming('2027-01-13T09:00', '2027-01-13T10:30') },
    ]);
  });

  test('acceptance 4: a drag moves an event from 09:00 to 14:00 and keeps its duration', async () => {
    const events = [
      buildStoredEvent({ title: 'Standup', start: '2027-01-13T09:00', end: '2027-01-13T09:45' }),
    ];
    const { calendarStore } = await renderApp({ events, settings: { orientation } });

    await createTimelineDriver({ orientation }).drag({ hour: 9.25 }, { hour: 14.25 });

    expect(calendarStore.state.events).toMatchObject([
      { timing: buildTiming('2027-01-13T14:00', '2027-01-13T14:45') },
    ]);
  });
});

test('acceptance 5: two events at 10:00 stand side by side in week view, each at half width', async () => {
  const times = { start: '2027-01-13T10:00', end: '2027-01-13T11:00' };
  const events = [
    buildStoredEvent({ title: 'Alpha', ...times }),
    buildStoredEvent({ title: 'Beta', ...times }),
  ];

  await renderApp({ events, settings: { lastView: 'week' } });

  // A week column is 48.86 points wide.
  expect(getBlockStyle('Alpha')).toMatchObject({ left: 0, width: expect.closeTo(24.43) });
  expect(getBlockStyle('Beta')).toMatchObject({ left: expect.closeTo(24.43), width: expect.closeTo(24.43) });
});
