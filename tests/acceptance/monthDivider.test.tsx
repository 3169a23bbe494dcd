import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import { runAccessibilityAction } from '../support/interactions';
import { dragDivider, listGridDates } from '../support/monthGrid';
import { renderApp, restartApp } from '../support/renderApp';

const CURRENT_WEEK = ['Jan 11', 'Jan 12', 'Jan 13', 'Jan 14', 'Jan 15', 'Jan 16', 'Jan 17'];
const PAST_THE_TOP = -2000;
const PAST_THE_BOTTOM = 2000;

function renderMonth(monthWeeks) {
  return renderApp({ settings: { lastView: 'month', monthWeeks } });
}

function getDivider() {
  return screen.getByRole('slider', { name: 'Weeks shown' });
}

test('acceptance 6: the divider at its minimum shows one week, also after a restart', async () => {
  const standIns = await renderMonth(6);

  await dragDivider(PAST_THE_TOP);
  expect(listGridDates()).toEqual(CURRENT_WEEK);

  await restartApp(standIns);
  expect(listGridDates()).toEqual(CURRENT_WEEK);
});

test('the divider at its maximum shows the calendar month in six rows', async () => {
  await renderMonth(1);

  await dragDivider(PAST_THE_BOTTOM);

  const dates = listGridDates();
  expect([dates[0], dates.at(-1)]).toEqual(['Dec 28', 'Feb 7']);
});

test('a cancelled drag keeps the number of weeks', async () => {
  await renderMonth(1);

  await dragDivider(PAST_THE_BOTTOM, State.CANCELLED);

  expect(listGridDates()).toEqual(CURRENT_WEEK);
});

test('a failed write keeps the number of weeks and says so', async () => {
  const standIns = await renderMonth(1);
  standIns.inMemoryDatabase.shouldFailWrites = true;

  await dragDivider(PAST_THE_BOTTOM);

  expect(listGridDates()).toEqual(CURRENT_WEEK);
  expect(screen.getByText('Couldn’t save that. Nothing was changed.')).toBeOnTheScreen();
});

test.each([
  [2, 'increment', '3 weeks'],
  [2, 'decrement', '1 week'],
  [1, 'decrement', '1 week'],
  [6, 'increment', '6 weeks'],
])('at %i weeks the accessibility action %s gives %s', async (monthWeeks, actionName, expectedText) => {
  await renderMonth(monthWeeks);

  await runAccessibilityAction(getDivider(), actionName);

  expect(getDivider()).toHaveAccessibilityValue({ text: expectedText });
});
