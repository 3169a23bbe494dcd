import { screen } from '@testing-library/react-native';

import { confirmPicker, press, typeText } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { buildHabit } from '../support/todoBuilders';
import { getCheckbox, getRow, listRowTitles, openRow, renderTodos } from '../support/todoScreens';

test('acceptance 7: unchecking today leaves yesterday checked, with a streak of 1', async () => {
  await renderTodos([buildHabit('Stretch')]);
  await openRow('All');
  await press('Previous day');
  await press('Stretch', 'checkbox');
  await press('Next day');
  await press('Stretch', 'checkbox');

  await press('Stretch', 'checkbox');

  expect(getCheckbox('Stretch')).not.toBeChecked();
  expect(getRow('Stretch')).toHaveAccessibleName('Stretch, Every day, streak of 1');
  await press('Previous day');
  expect(getCheckbox('Stretch')).toBeChecked();
});

test('acceptance 8: a month-end todo from 2026-01-31 is due on February 28 and not on February 27', async () => {
  await renderTodos([], { now: '2026-02-27T09:00' });
  await press('Add todo');
  await typeText('Title', 'Pay rent');
  await openRow('Repeat');
  await press('Last day of the month', 'radio');
  await openRow('Starts');
  await confirmPicker('Date', '2026-01-31');
  await press('Save');

  await openRow('Today');
  expect(listRowTitles()).toEqual([]);
  await press('Next day');
  expect(listRowTitles()).toEqual(['Pay rent']);
});

test('acceptance 11: with calendar access denied, the banner shows and todos work', async () => {
  await renderApp({ calendar: { permission: 'denied' } });
  expect(screen.getByText('Calendar access is off')).toBeOnTheScreen();

  await press('Todos', 'tab');
  await press('Add todo');
  await typeText('Title', 'Buy milk');
  await press('Save');
  await press('Buy milk', 'checkbox');

  expect(getRow('Today')).toHaveAccessibleName('Today, 1 of 1 done');
});
