import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import * as todoSummaryModule from '@/components/todos/useTodoSummary';

import { press, runAccessibilityAction, typeText } from '../support/interactions';
import { advanceTime, restartApp } from '../support/renderApp';
import { buildChain, buildFolder, buildHabit, buildTodo } from '../support/todoBuilders';
import { getCheckbox, getRow, listRowTitles, openRow, renderTodos } from '../support/todoScreens';

const TODAY = '2027-01-13';
const READ_HABIT = buildHabit('Read', {}, { checkedDates: ['2027-01-11', '2027-01-12'] });
const FAMILY = [
  buildTodo('Trip'),
  buildTodo('Pack', { parentId: 'Trip' }),
  buildTodo('Book', { parentId: 'Trip' }),
];

async function renderAllList(todos, options) {
  const standIns = await renderTodos(todos, options);
  await openRow('All');
  return standIns;
}

async function reopenAllList(standIns) {
  await restartApp(standIns);
  await press('Todos', 'tab');
  await openRow('All');
}

afterEach(() => jest.restoreAllMocks());

describe('the home screen', () => {
  test('a check survives a restart', async () => {
    const standIns = await renderTodos([READ_HABIT]);
    await press('Read', 'checkbox');

    await reopenAllList(standIns);

    expect(getRow('Read')).toHaveAccessibleName('Read, Every day, streak of 3');
  });

  test('a failed check shows a toast and stays unchecked', async () => {
    const standIns = await renderTodos([READ_HABIT]);
    standIns.inMemoryDatabase.shouldFailWrites = true;

    await press('Read', 'checkbox');

    expect(screen.getByText('Couldn’t save that. Nothing was changed.')).toBeOnTheScreen();
    expect(getCheckbox('Read')).not.toBeChecked();
  });

  test('Today moves on at midnight', async () => {
    const standIns = await renderTodos([buildTodo('Call', { dueDate: '2027-01-14' })], {
      now: '2027-01-13T23:59',
    });

    act(() => standIns.clock.setNow(Date.parse('2027-01-14T00:01')));

    expect(listRowTitles()).toEqual(['Call']);
  });

  test('collapsing a folder hides its subfolders', async () => {
    await renderTodos([], { folders: [buildFolder('Work'), buildFolder('Clients', { parentId: 'Work' })] });

    await press('Collapse Work');

    expect(screen.queryByText('Clients')).toBeNull();
  });

  test('holding a habit offers to skip the day, which keeps the streak', async () => {
    await renderTodos([READ_HABIT]);
    fireEvent(getRow('Read'), 'longPress');
    await advanceTime();

    await openRow('Skip this day');

    expect(getRow('Read')).toHaveAccessibleName('Read, Skipped · Every day, streak of 2');
  });
});

describe('a list', () => {
  test('a check renders no row other than its own', async () => {
    await renderAllList([READ_HABIT, buildHabit('Run'), buildTodo('Call', { dueDate: TODAY }), ...FAMILY]);
    // Every render of a row calls this hook once.
    const useTodoSummary = jest.spyOn(todoSummaryModule, 'useTodoSummary');

    await press('Read', 'checkbox');

    // One row is in the list, and one on the home screen below it.
    expect(useTodoSummary.mock.calls.map(([todo]) => todo.title)).toEqual(['Read', 'Read']);
    expect(screen.getByText('1 of 4 done')).toBeOnTheScreen();
  });

  test('checking a child updates the count of its parent', async () => {
    await renderAllList(FAMILY);
    await press('Expand Trip');

    await press('Pack', 'checkbox');

    expect(screen.getByText('1/2')).toBeOnTheScreen();
  });

  test('a habit cannot be checked on a day off', async () => {
    await renderAllList([buildHabit('Run', { type: 'weekends' })]);

    expect(screen.getByText('Not due on this day')).toBeOnTheScreen();
    expect(getCheckbox('Run')).toBeDisabled();
  });

  test('todos completed on another day are folded away until asked for', async () => {
    await renderAllList([buildTodo('Call', { completedDate: '2027-01-10' })]);
    expect(listRowTitles()).toEqual([]);

    await press('Show 1');

    expect(listRowTitles()).toEqual(['Call']);
  });

  test('deleting a parent deletes its children', async () => {
    await renderAllList(FAMILY);

    await runAccessibilityAction(getRow('Trip'), 'Delete');

    expect(screen.getByText('3 todos deleted')).toBeOnTheScreen();
    expect(screen.getByText('No todos yet')).toBeOnTheScreen();
  });

  test('Undo restores a deleted habit with its checks', async () => {
    const standIns = await renderAllList([READ_HABIT]);
    await runAccessibilityAction(getRow('Read'), 'Delete');

    await press('Undo');

    await reopenAllList(standIns);
    expect(getRow('Read')).toHaveAccessibleName('Read, Every day, streak of 2');
  });

  test('a new todo in Today is due on the date in view', async () => {
    await renderTodos();
    await openRow('Today');
    await press('Next day');

    await press('Add todo');
    await typeText('Title', 'Call');
    await press('Save');

    expect(getRow('Call')).toHaveAccessibleName('Call, Due tomorrow');
  });
});

describe('reordering', () => {
  const todos = [buildTodo('Low'), buildTodo('Medium', { priority: 2 }), buildTodo('High', { priority: 3 })];

  async function dragHandle(todoId, translationY, finalState) {
    fireGestureHandler(getByGestureTestId(`reorder-${todoId}`), [
      { state: State.BEGAN, translationY: 0 },
      { state: State.ACTIVE, translationY: 0 },
      { state: State.ACTIVE, translationY },
      { state: finalState, translationY },
    ]);
    await advanceTime();
  }

  test('a dragged row keeps its new position after a restart', async () => {
    const standIns = await renderAllList(todos);

    await dragHandle('High', 100, State.END);

    await reopenAllList(standIns);
    expect(listRowTitles()).toEqual(['Medium', 'High', 'Low']);
  });

  test('a cancelled drag changes nothing', async () => {
    await renderAllList(todos);

    await dragHandle('High', 100, State.CANCELLED);

    expect(screen.getByText('By priority')).toBeOnTheScreen();
  });

  test('the sort control returns from manual order to priority', async () => {
    const standIns = await renderAllList(todos);
    await runAccessibilityAction(getRow('Low'), 'Move up');

    await press('Manual order');

    await reopenAllList(standIns);
    expect(listRowTitles()).toEqual(['High', 'Medium', 'Low']);
  });
});

describe('folders', () => {
  const folders = [buildFolder('Work'), buildFolder('Clients', { parentId: 'Work' })];
  const todos = [
    buildTodo('Report', { folderIds: ['Work'] }),
    buildTodo('Quote', { folderIds: ['Clients'] }),
  ];

  async function editFolder(name) {
    await openRow(name);
    await press('Folder options');
    await openRow('Edit folder');
  }

  test('a new folder shows on the home screen', async () => {
    await renderTodos();

    await openRow('New folder');
    await typeText('Name', ' Garden ');
    await press('Save');

    expect(getRow('Garden')).toHaveAccessibleName('Garden, 0 todos');
  });

  test('a folder needs a name', async () => {
    await renderTodos();
    await openRow('New folder');

    await press('Save');

    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  });

  test('moving a folder to the top level takes its todos out of the former parent', async () => {
    await renderTodos(todos, { folders });
    await editFolder('Clients');

    await openRow('Inside');
    await press('Top level', 'radio');
    await press('Save');

    await press('Back');
    expect(getRow('Work')).toHaveAccessibleName('Work, 1 todo');
  });

  test('the parent picker offers no descendant and nothing too deep', async () => {
    await renderTodos([], { folders: [...buildChain(5, buildFolder), ...folders] });
    await editFolder('Work');

    await openRow('Inside');

    const optionNames = screen.getAllByRole('radio').map((option) => option.props.accessibilityLabel);
    expect(optionNames).toEqual(['Top level', '1', '2', '3']);
  });

  test.each([
    ['Keep its todos, Todos with no other folder move to Inbox', 'All, 2 todos'],
    ['Delete its todos too, Deletes 2 todos and 1 subfolder', 'All, 0 todos'],
  ])('deleting a folder with "%s" returns home with "%s"', async (choice, expectedName) => {
    await renderTodos(todos, { folders });
    await editFolder('Work');

    await press('Delete folder');
    await press(choice);

    expect(getRow('All')).toHaveAccessibleName(expectedName);
  });
});
