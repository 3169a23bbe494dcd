import { screen } from '@testing-library/react-native';

import { seedTodos } from '../../dev/sampleData/todos';
import { press } from '../support/interactions';
import { renderApp, restartApp } from '../support/renderApp';
import { buildHabit, buildTodo } from '../support/todoBuilders';
import { getCheckbox, getRow, openRow } from '../support/todoScreens';

const INVOICE = buildTodo('Send the invoice', { dueDate: '2027-01-13' });
const STRETCH = buildHabit('Stretch', {}, { checkedDates: ['2027-01-13'] });
const TODAY_CHIP = /todos?, Wednesday, Jan 13$/;

function renderCalendar(settings, todos = [INVOICE, STRETCH]) {
  return renderApp({ settings, seedDatabase: (database) => seedTodos(database, todos) });
}

describe('the all-day strip', () => {
  test('shows the progress of a date that has todos', async () => {
    await renderCalendar({ lastView: 'day' });

    expect(screen.getByRole('button', { name: '1 of 2 todos, Wednesday, Jan 13' })).toBeOnTheScreen();
  });

  test('shows no chip on a date without todos', async () => {
    await renderCalendar({ lastView: 'week' }, [INVOICE]);

    expect(screen.getAllByRole('button', { name: /todos?, / })).toHaveLength(1);
  });

  test('a check in the sheet is saved and updates the chip', async () => {
    const standIns = await renderCalendar({ lastView: 'day' });
    await press(TODAY_CHIP);

    await press('Send the invoice', 'checkbox');
    await restartApp(standIns);

    expect(screen.getByRole('button', { name: '2 of 2 todos, Wednesday, Jan 13' })).toBeOnTheScreen();
  });

  test('the sheet expands a todo into its sub-todos', async () => {
    await renderCalendar({ lastView: 'day' }, [INVOICE, buildTodo('Add hours', { parentId: INVOICE.id })]);
    await press(TODAY_CHIP);

    await press(/^Expand Send the invoice/);

    expect(getCheckbox('Add hours')).toBeOnTheScreen();
  });

  test('the sheet shows the rest of a long list on request', async () => {
    const todos = Array.from({ length: 17 }, (_, index) =>
      buildTodo(`Task ${index}`, { dueDate: '2027-01-13' }),
    );
    await renderCalendar({ lastView: 'day' }, todos);
    await press(TODAY_CHIP);

    await press('Show more (2 left)');

    expect(screen.getAllByRole('checkbox')).toHaveLength(17);
  });

  test('a row of the sheet opens its todo', async () => {
    await renderCalendar({ lastView: 'day' });
    await press(TODAY_CHIP);

    await press(/^Send the invoice, Due today/);

    expect(screen.getByDisplayValue('Send the invoice')).toBeOnTheScreen();
  });

  test('shows no chip when the setting is off', async () => {
    await renderCalendar({ lastView: 'day', showTodosOnCalendar: false });

    expect(screen.queryByRole('button', { name: TODAY_CHIP })).toBeNull();
  });
});

describe('the day list of the month view', () => {
  test('a check updates the progress', async () => {
    await renderCalendar({ lastView: 'month', monthWeeks: 1 });

    await press('Send the invoice', 'checkbox');

    expect(screen.getByText('2 of 2 done')).toBeOnTheScreen();
  });

  test('a habit shows the check of the selected date', async () => {
    await renderCalendar({ lastView: 'month', monthWeeks: 1 });

    await press('Tuesday, Jan 12');

    expect(getCheckbox('Stretch')).not.toBeChecked();
  });

  test('Schedule on a todo uses the selected date', async () => {
    await renderCalendar({ lastView: 'month', monthWeeks: 1 });
    await press(/^Friday, Jan 15/);
    await openRow('Stretch');

    await openRow('Schedule');

    expect(getRow('Start date')).toHaveAccessibleName('Start date, Jan 15, 2027');
  });

  test('lists no todos when the setting is off', async () => {
    await renderCalendar({ lastView: 'month', monthWeeks: 1, showTodosOnCalendar: false });

    expect(screen.queryByRole('checkbox')).toBeNull();
  });
});
