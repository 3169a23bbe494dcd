import { act, screen } from '@testing-library/react-native';

import { seedDemoGoalThemes } from '../../dev/sampleData/goalThemes';
import { confirmPicker, press, typeText } from '../support/interactions';
import { advanceTime, renderApp, restartApp } from '../support/renderApp';

const LONG_TEXT = 'a'.repeat(301);

function renderWithThemes(settings = {}) {
  return renderApp({
    settings,
    seedDatabase: (database) => seedDemoGoalThemes(database, '2027-01-13', 'mon'),
  });
}

async function openThemes() {
  const standIns = await renderWithThemes();
  await press(/^Day theme:/);
  return standIns;
}

async function goToDate(date) {
  await press(/go to date$/);
  await confirmPicker('Date', date);
}

describe('the theme line', () => {
  test('is hidden when no theme is set', async () => {
    await renderApp();

    expect(screen.queryByRole('button', { name: / theme: / })).toBeNull();
  });

  test('follows the view', async () => {
    await renderWithThemes();

    await press('Month', 'radio');

    expect(screen.getByRole('button', { name: 'Month theme: Build the writing habit' })).toBeOnTheScreen();
  });

  test('follows the date', async () => {
    await renderWithThemes();

    await goToDate('2027-03-10');

    expect(screen.getByRole('button', { name: 'Year theme: Publish the book' })).toBeOnTheScreen();
  });

  test('opens Themes at the period in view', async () => {
    await renderWithThemes();
    await goToDate('2027-03-10');

    await press(/^Year theme:/);

    expect(screen.getByRole('button', { name: 'Choose week, Mar 8 – 14' })).toBeOnTheScreen();
  });

  test('falls back once its theme is cleared', async () => {
    await openThemes();

    await typeText('Day theme', '  ');
    await press('Back');

    expect(screen.getByRole('button', { name: 'Week theme: Finish the first draft' })).toBeOnTheScreen();
  });
});

describe('the Themes screen', () => {
  test.each([
    ['year', 'Year theme'],
    ['month', 'Month theme'],
    ['week', 'Week theme'],
    ['day', 'Day theme'],
  ])('keeps a separate text for each %s', async (scope, fieldLabel) => {
    await openThemes();
    await typeText(fieldLabel, 'Rest');

    await press(`Next ${scope}`);
    expect(screen.getByLabelText(fieldLabel)).toHaveDisplayValue('');

    await press(`Previous ${scope}`);
    expect(screen.getByLabelText(fieldLabel)).toHaveDisplayValue('Rest');
  });

  test('loses no text when the app closes during typing', async () => {
    const standIns = await openThemes();
    await typeText('Life theme', 'Be kind');

    await restartApp(standIns);
    await press(/^Day theme:/);

    expect(screen.getByLabelText('Life theme')).toHaveDisplayValue('Be kind');
  });

  test('stores a theme for a period chosen by date', async () => {
    await openThemes();

    await press(/^Choose week/);
    await confirmPicker('Date', '2027-01-01');
    await typeText('Week theme', 'Look back');
    await press('Back');
    await goToDate('2026-12-28');

    expect(screen.getByRole('button', { name: 'Week theme: Look back' })).toBeOnTheScreen();
  });

  test('returns to the current periods with Today', async () => {
    await openThemes();
    await press('Next month');

    await press('Today');

    expect(screen.getByLabelText('Month theme')).toHaveDisplayValue('Build the writing habit');
  });

  test('moves on to the next day at midnight', async () => {
    const { clock } = await renderWithThemes();
    await press('Settings', 'tab');
    await press('Themes');

    act(() => clock.setNow(Date.parse('2027-01-14T00:01')));
    await advanceTime();

    expect(screen.getByRole('button', { name: 'Choose day, Thu, Jan 14' })).toBeOnTheScreen();
  });

  test('keeps a text over the limit, with its message, across a period change', async () => {
    await openThemes();
    await typeText('Week theme', LONG_TEXT);

    await press('Next week');
    await press('Previous week');

    expect(screen.getByLabelText('Week theme')).toHaveDisplayValue(LONG_TEXT);
    expect(screen.getByRole('alert')).toHaveTextContent(/Remove 1 character to save it/);
  });

  test('asks before closing with a text that is not stored', async () => {
    await openThemes();
    await typeText('Week theme', LONG_TEXT);

    await press('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('keeps the input and shows a toast when the write fails', async () => {
    const { inMemoryDatabase } = await openThemes();
    inMemoryDatabase.shouldFailWrites = true;

    await typeText('Day theme', 'Rest');

    expect(screen.getByLabelText('Day theme')).toHaveDisplayValue('Rest');
    expect(screen.getByText('Couldn’t save that. Nothing was changed.')).toBeOnTheScreen();
  });
});

test('a theme pasted with a null character is whole after a restart', async () => {
  const standIns = await openThemes();
  await typeText('Day theme', 'Deep\0 work');

  await restartApp(standIns);

  expect(screen.getByRole('button', { name: 'Day theme: Deep work' })).toBeOnTheScreen();
});
