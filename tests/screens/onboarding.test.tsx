import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { buildStoredEvent } from '../support/buildEvents';
import { press, typeText } from '../support/interactions';
import { advanceTime, renderApp, restartApp, returnToForeground } from '../support/renderApp';

async function openValueStep(options = {}) {
  const standIns = await renderApp({
    scenario: 'first-launch',
    events: [buildStoredEvent({ title: 'Workshop', start: '2027-01-13T12:00', end: '2027-01-13T13:30' })],
    ...options,
  });
  await press('Get started');
  return standIns;
}

async function completeOnboarding(options = {}) {
  const standIns = await openValueStep(options);
  await typeText('Hourly value', '20');
  await press('Continue');
  await press('Continue');
  return standIns;
}

describe('the hourly value step', () => {
  test('prices the example as the user types', async () => {
    await openValueStep();

    await typeText('Hourly value', '19.90');

    expect(screen.getByText('$14.93')).toBeOnTheScreen();
  });

  test('stops at a value out of range, with a message at the field', async () => {
    await openValueStep();

    await typeText('Hourly value', '100001');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a value from 0 to 100,000.');
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('reads the value and shows costs in the device locale', async () => {
    await openValueStep({ locale: { languageTag: 'de-DE', uses24HourClock: true } });

    await press(/^Currency/);
    await press('Euro', 'radio');
    await typeText('Hourly value', '12,50');
    await press('Continue');
    await press('Continue');

    expect(screen.getByRole('button', { name: 'Workshop, 12:00 – 13:30, 18,75 €' })).toBeOnTheScreen();
  });

  test('leads to a calendar without costs when it is skipped', async () => {
    await openValueStep();
    await typeText('Hourly value', '20');

    await advanceTime(1000);
    await press('Skip for now');
    await press('Continue');

    expect(screen.getByRole('button', { name: 'Workshop, 12:00 – 1:30 PM' })).toBeOnTheScreen();
  });

  test('is not skipped by a double tap on Get started', async () => {
    await openValueStep();

    await press('Skip for now');

    expect(screen.getByLabelText('Hourly value')).toBeOnTheScreen();
  });

  test('keeps the typed value when the user goes back and returns', async () => {
    await openValueStep();
    await typeText('Hourly value', '20');

    await press('Back');
    await press('Get started');

    expect(screen.getByLabelText('Hourly value')).toHaveDisplayValue('20');
  });
});

describe('calendar access', () => {
  test('is explained before it is requested', async () => {
    const { calendarStore } = await openValueStep();

    await press('Continue');

    expect(screen.getByText(/your phone will ask/)).toBeOnTheScreen();
    expect(calendarStore.state.permission).toBe('undetermined');
  });

  test('once granted, opens the calendar with the device’s events and their costs', async () => {
    await completeOnboarding();

    expect(screen.getByRole('button', { name: 'Workshop, 12:00 – 1:30 PM, $30.00' })).toBeOnTheScreen();
  });

  test('once denied, opens an empty calendar with a banner', async () => {
    await completeOnboarding({ calendar: { permissionResponse: 'denied' } });

    expect(screen.getByText('Calendar access is off')).toBeOnTheScreen();
    expect(screen.queryByText('Workshop')).toBeNull();
  });

  test('granted later in the system settings takes effect on return', async () => {
    const standIns = await completeOnboarding({ calendar: { permissionResponse: 'denied' } });
    await press('Open Settings');
    expect(standIns.links.appSettingsOpenCount).toBe(1);

    standIns.calendarStore.state.permission = 'granted';
    await returnToForeground(standIns);

    expect(screen.queryByText('Calendar access is off')).toBeNull();
    expect(screen.getByRole('button', { name: /^Workshop/ })).toBeOnTheScreen();
  });

  test('can be requested again from the calendar when the prompt closes without an answer', async () => {
    await completeOnboarding({ calendar: { permissionResponse: 'undetermined' } });

    expect(screen.getByRole('button', { name: 'Allow access' })).toBeOnTheScreen();
  });

  test('gets a toast when the request from the banner fails', async () => {
    await completeOnboarding({
      configure: ({ calendarStore }) =>
        jest.spyOn(calendarStore, 'requestPermission').mockRejectedValue(new Error('no activity')),
    });

    await press('Allow access');

    expect(screen.getByText('Couldn’t ask for calendar access. Try again.')).toBeOnTheScreen();
  });

  test('can be requested again from the calendar when the request fails', async () => {
    await completeOnboarding({
      configure: ({ calendarStore }) =>
        jest.spyOn(calendarStore, 'requestPermission').mockRejectedValueOnce(new Error('no activity')),
    });

    await press('Allow access');

    expect(screen.getByRole('button', { name: /^Workshop/ })).toBeOnTheScreen();
  });
});

test('onboarding does not return after a restart', async () => {
  const standIns = await completeOnboarding();

  await restartApp(standIns);

  expect(screen.getByRole('tab', { name: 'Calendar' })).toBeSelected();
});

if (Platform.OS === 'android') {
  test('Android back returns to the previous step', async () => {
    await openValueStep();

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  });

  test('Android back closes the currency sheet and stays on the step', async () => {
    await openValueStep();
    await press(/^Currency/);

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.queryByText('Euro')).toBeNull();
    expect(screen.getByLabelText('Hourly value')).toBeOnTheScreen();
  });
}
