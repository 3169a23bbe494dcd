import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { DEMO_CALENDARS } from '../../dev/sampleData/demoCalendar';
import { buildStoredEvent } from '../support/buildEvents';
import { press, typeText } from '../support/interactions';
import { renderApp, restartApp } from '../support/renderApp';

const [WORK_CALENDAR] = DEMO_CALENDARS;

async function openSettings(options = {}) {
  const standIns = await renderApp({
    events: [buildStoredEvent({ title: 'Workshop', start: '2027-01-13T13:00', end: '2027-01-13T15:00' })],
    ...options,
  });
  await press('Settings', 'tab');
  return standIns;
}

async function changeOnSubpage(subpageName, controlName, role) {
  await press(subpageName);
  await press(controlName, role);
  await press('Back');
  await press('Calendar', 'tab');
}

function getWorkshopLabel() {
  return screen.getByRole('button', { name: /^Workshop/ }).props.accessibilityLabel;
}

describe('the hourly value', () => {
  test.each([
    ['Save is pressed', () => press('Save')],
    ['the field loses focus', () => fireEvent(screen.getByLabelText('Hourly value'), 'blur')],
    ['the user changes tabs', () => press('Calendar', 'tab')],
  ])('is stored when %s', async (_, endEditing) => {
    const standIns = await openSettings();
    await typeText('Hourly value', ' $1,250.5 ');

    await endEditing();
    await restartApp(standIns);

    expect(getWorkshopLabel()).toBe('Workshop, 1:00 – 3:00 PM, $2,501.00');
  });

  test('out of range gets a message and is not stored', async () => {
    await openSettings();
    await typeText('Hourly value', '100000.01');

    await press('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a value from 0 to 100,000.');

    await press('Calendar', 'tab');
    expect(getWorkshopLabel()).toBe('Workshop, 1:00 – 3:00 PM, $80.00');
  });

  test('has its error announced to a screen reader', async () => {
    await openSettings();

    await typeText('Hourly value', '1.2345');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Use at most 2 decimal places.',
    );
  });

  test('left empty removes the costs', async () => {
    await openSettings();

    await typeText('Hourly value', '');
    await press('Calendar', 'tab');

    expect(getWorkshopLabel()).toBe('Workshop, 1:00 – 3:00 PM');
  });

  test('stays in the field when the write fails', async () => {
    const { inMemoryDatabase } = await openSettings();
    inMemoryDatabase.shouldFailWrites = true;
    await typeText('Hourly value', '55');

    await press('Save');

    expect(screen.getByLabelText('Hourly value')).toHaveDisplayValue('55');
    expect(screen.getByText('Couldn’t save that. Nothing was changed.')).toBeOnTheScreen();
  });

  test('keeps its number when the currency changes', async () => {
    await openSettings();

    await press(/^Currency/);
    await press('Japanese yen', 'radio');
    await press('Calendar', 'tab');

    expect(getWorkshopLabel()).toBe('Workshop, 1:00 – 3:00 PM, ¥80');
  });
});

describe('the calendar applies a change of', () => {
  test('the clock', async () => {
    await openSettings();

    await changeOnSubpage(/^Date and time/, '24-hour', 'radio');

    expect(getWorkshopLabel()).toBe('Workshop, 13:00 – 15:00, $80.00');
  });

  test('the date format', async () => {
    await openSettings();

    await changeOnSubpage(/^Date and time/, '31.12.2027', 'radio');

    expect(screen.getByText('Wed, 13.01.')).toBeOnTheScreen();
  });

  test('the first weekday', async () => {
    await openSettings({ settings: { lastView: 'week' } });

    await changeOnSubpage(/^Date and time/, 'Saturday', 'radio');

    expect(screen.getByText(/^Jan 9 – 15/)).toBeOnTheScreen();
  });

  test('the week numbers switch', async () => {
    await renderApp({ settings: { lastView: 'week' } });
    expect(screen.getByText('W2')).toBeOnTheScreen();
    await press('Settings', 'tab');

    await changeOnSubpage(/^Appearance/, 'Week numbers', 'switch');

    expect(screen.queryByText('W2')).toBeNull();
  });

  test('the todos switch', async () => {
    await renderApp({ scenario: 'demo', events: [] });
    expect(screen.getByRole('button', { name: /of \d+ todos/ })).toBeOnTheScreen();
    await press('Settings', 'tab');

    await changeOnSubpage(/^Appearance/, 'Todos on the calendar', 'switch');

    expect(screen.queryByRole('button', { name: /of \d+ todos/ })).toBeNull();
  });

  test('the today highlight', async () => {
    await renderApp({ settings: { lastView: 'week' } });
    expect(screen.getByText('13')).toHaveStyle({ color: '#ffffff' });
    await press('Settings', 'tab');

    await changeOnSubpage(/^Appearance/, 'Highlight today', 'switch');

    expect(screen.getByText('13')).toHaveStyle({ color: '#18181B' });
  });

  test('the density', async () => {
    await openSettings();

    await changeOnSubpage(/^Appearance/, 'Comfortable', 'radio');

    expect(screen.getByText('Workshop')).toHaveStyle({ fontSize: 15 });
  });

  test('the dark appearance', async () => {
    await openSettings();

    await changeOnSubpage(/^Appearance/, 'Dark', 'radio');

    expect(screen.getByText('Wed, Jan 13')).toHaveStyle({ color: '#F4F4F5' });
  });

  test('the accent color', async () => {
    await openSettings();

    await changeOnSubpage(/^Appearance/, 'Rose', 'radio');

    expect(screen.getByRole('radio', { name: 'Day' })).toHaveStyle({ backgroundColor: '#BE185D' });
  });
});

test.each([
  { subpage: null, radios: ['Horizontal'], switches: ['Show costs'] },
  { subpage: 'Date and time', radios: ['24-hour', 'Sunday', '2027年12月31日'], switches: [] },
  {
    subpage: 'Appearance',
    radios: ['Dark', 'Violet', 'Compact'],
    switches: ['Highlight today', 'Week numbers', 'Todos on the calendar'],
  },
  { subpage: 'Calendars', radios: [], switches: ['Work'] },
])(
  'a restart keeps the choices $radios and the switches $switches',
  async ({ subpage, radios, switches }) => {
    const openSubpage = () => subpage && press(new RegExp(`^${subpage}`));
    const standIns = await openSettings();
    await openSubpage();
    for (const name of radios) await press(name, 'radio');
    for (const name of switches) await press(name, 'switch');

    await restartApp(standIns);
    await press('Settings', 'tab');
    await openSubpage();

    for (const name of radios) expect(screen.getByRole('radio', { name })).toBeChecked();
    for (const name of switches) expect(screen.getByRole('switch', { name })).not.toBeChecked();
  },
);

test('the calendar reopens in the last view', async () => {
  const standIns = await renderApp();
  await press('3 days', 'radio');

  await restartApp(standIns);

  expect(screen.getByRole('radio', { name: '3 days' })).toBeChecked();
});

describe('the default reminder', () => {
  test('is given to a new event, also after a restart', async () => {
    const standIns = await openSettings();
    await press(/^Default reminder/);
    await press('30 min before', 'radio');

    await restartApp(standIns);
    await press('New event');

    expect(screen.getByRole('button', { name: 'Reminders, 30 min before' })).toBeOnTheScreen();
  });

  test('shows a banner when notifications are refused', async () => {
    const { notifications } = await openSettings();
    notifications.permissionResponse = 'denied';

    await press(/^Default reminder/);
    await press('At the start', 'radio');

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });
});

describe('Calendars', () => {
  test.each([
    [/^Not counted/, 'Workshop, 1:00 – 3:00 PM'],
    [/^Tracked time/, 'Workshop, 1:00 – 3:00 PM, $80.00, tracked 2 h'],
  ])('the role %s changes how events show, also after a restart', async (roleName, expectedLabel) => {
    const standIns = await openSettings();
    await press(/^Calendars/);
    await press('Roles', 'radio');

    await press('Work, Planned');
    await press(roleName, 'radio');
    await restartApp(standIns);

    expect(getWorkshopLabel()).toBe(expectedLabel);
  });

  test('opens at the roles from Time tracking', async () => {
    await openSettings();
    await press('Time tracking');

    await press(/^Tracked calendars/);

    expect(screen.getByRole('radio', { name: 'Roles' })).toBeChecked();
  });

  test('Hide all hides the calendars of one account', async () => {
    await openSettings({ calendar: { calendars: DEMO_CALENDARS } });
    await press('Calendars, 7 of 7 shown');

    await press('Hide all');
    await press('Back');

    expect(screen.getByRole('button', { name: 'Calendars, 3 of 7 shown' })).toBeOnTheScreen();
  });

  test('a calendar that the phone does not sync has an explanation and no switch', async () => {
    await openSettings({ calendar: { calendars: [{ ...WORK_CALENDAR, isListable: false }] } });

    await press(/^Calendars/);

    expect(screen.getByText(/^Hidden or not synced on this phone/)).toBeOnTheScreen();
    expect(screen.queryByRole('switch', { name: /^Work/ })).toBeNull();
  });

  test.each([
    ['access is denied', { permission: 'denied' }, 'Calendar access is off'],
    ['the phone has none', { calendars: [], events: [] }, 'No calendars on this phone'],
  ])('the list says when %s', async (_, calendar, expectedText) => {
    await openSettings({ calendar });

    await press(/^Calendars/);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('a failed read can be tried again', async () => {
    const { calendarStore } = await openSettings({
      configure: (standIns) =>
        jest.spyOn(standIns.calendarStore, 'listCalendars').mockRejectedValue(new Error('busy')),
    });
    await press(/^Calendars/);
    calendarStore.listCalendars.mockRestore();

    await press('Try again');

    expect(screen.getByRole('switch', { name: 'Work' })).toBeChecked();
  });
});
