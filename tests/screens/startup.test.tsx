import { screen } from '@testing-library/react-native';

import { press } from '../support/interactions';
import { renderApp } from '../support/renderApp';

function failToOpenOnce(standIns) {
  standIns.openDatabase = jest.fn(standIns.openDatabase).mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });
}

test('the app starts on the Calendar tab', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Calendar' })).toBeSelected();
});

test('a database that fails to open shows an error screen', async () => {
  await renderApp({ configure: failToOpenOnce });

  expect(screen.getByText('Your data couldn’t be opened')).toBeOnTheScreen();
});

test('a restart after a failed open finds the stored data', async () => {
  await renderApp({ configure: failToOpenOnce, settings: { lastView: 'week' } });

  await press('Restart');

  expect(screen.getByRole('tab', { name: 'Calendar' })).toBeSelected();
});

describe('a runtime that started in another time zone', () => {
  async function renderInStaleRuntime(options = {}) {
    const handleRestart = jest.fn();
    await renderApp({
      ...options,
      configure: ({ lifecycle }) => {
        lifecycle.runtimeTimeZone = 'Europe/Lisbon';
        lifecycle.restarts.subscribe(handleRestart);
      },
    });
    return handleRestart;
  }

  test('restarts once when the app opens', async () => {
    const handleRestart = await renderInStaleRuntime();

    expect(handleRestart).toHaveBeenCalledTimes(1);
  });

  test('does not restart during onboarding', async () => {
    const handleRestart = await renderInStaleRuntime({ scenario: 'first-launch' });

    expect(handleRestart).not.toHaveBeenCalled();
  });
});
