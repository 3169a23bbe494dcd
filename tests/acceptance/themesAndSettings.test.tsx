import { screen } from '@testing-library/react-native';

import { buildStoredEvent } from '../support/buildEvents';
import { press, typeText } from '../support/interactions';
import { advanceTime, renderApp } from '../support/renderApp';

const VIEW_LABELS = ['Day', '2 days', '3 days', '5 days', 'Week', 'Month'];
const AMOUNT_PATTERN = /\$\s?\d/;
const SEARCH_DELAY_MS = 1000;

const WORKSHOP = { title: 'Workshop', start: '2027-01-13T12:00', end: '2027-01-13T14:00' };
const LUNCH = { title: 'Lunch', start: '2027-01-13T14:00', end: '2027-01-13T15:00', calendarId: 'personal' };

function renderCalendar() {
  return renderApp({
    settings: { hourlyValueHundredths: 2000 },
    events: [buildStoredEvent(WORKSHOP), buildStoredEvent(LUNCH)],
  });
}

function countAmounts() {
  return screen.queryAllByText(AMOUNT_PATTERN).length + screen.queryAllByLabelText(AMOUNT_PATTERN).length;
}

async function toggleCosts() {
  await press('Settings', 'tab');
  await press('Show costs', 'switch');
  await press('Calendar', 'tab');
}

async function openEditor() {
  await press(/^Workshop/);
  await press('Edit');
}

async function searchForWorkshop() {
  await press('Search');
  await typeText('Search events, todos and themes', 'Workshop');
  await advanceTime(SEARCH_DELAY_MS);
}

test('acceptance 2: with costs off, no calendar view shows an amount', async () => {
  await renderCalendar();
  expect(screen.getByRole('button', { name: 'Workshop, 12:00 – 2:00 PM, $40.00' })).toBeOnTheScreen();

  await toggleCosts();

  for (const viewLabel of VIEW_LABELS) {
    await press(viewLabel, 'radio');
    expect(screen.getByRole('button', { name: /^Workshop, / })).toBeOnTheScreen();
    expect(countAmounts()).toBe(0);
  }
});

test.each([
  ['the event detail', () => press(/^Workshop/)],
  ['the event editor', openEditor],
  ['Insights', () => press('Insights')],
  ['Search', searchForWorkshop],
])('acceptance 2: with costs off, %s shows hours and no amount', async (_, openScreen) => {
  await renderCalendar();
  await toggleCosts();

  await openScreen();

  expect(screen.getAllByText(/\d h\b/)).not.toEqual([]);
  expect(countAmounts()).toBe(0);
});

test('acceptance 9: with no day theme, the day view and the week view show the week theme', async () => {
  await renderApp();
  await press('Settings', 'tab');
  await press('Themes');
  await typeText('Week theme', 'Finish the draft');
  await press('Back');
  await press('Calendar', 'tab');

  for (const viewLabel of ['Day', 'Week']) {
    await press(viewLabel, 'radio');
    expect(screen.getByRole('button', { name: 'Week theme: Finish the draft' })).toBeOnTheScreen();
  }
});

test('acceptance 12: the events of a hidden calendar vanish from every view', async () => {
  await renderCalendar();
  await press('Settings', 'tab');
  await press(/^Calendars/);
  await press('Work', 'switch');
  await press('Back');
  await press('Calendar', 'tab');

  for (const viewLabel of VIEW_LABELS) {
    await press(viewLabel, 'radio');
    expect(screen.getByRole('button', { name: /^Lunch, / })).toBeOnTheScreen();
    expect(screen.queryByText('Workshop')).toBeNull();
    expect(screen.getByText(/ · 1 h · \$20\.00$/)).toBeOnTheScreen();
  }
});
