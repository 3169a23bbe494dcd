import { fireEvent, screen } from '@testing-library/react-native';

import { buildStoredEvent } from '../support/buildEvents';
import { confirmPicker, press, runAccessibilityAction, typeText } from '../support/interactions';
import { buildChain, buildFolder, buildHabit, buildTodo } from '../support/todoBuilders';
import { getCheckbox, getRow, listRowTitles, openRow, renderTodos } from '../support/todoScreens';

const TODAY = '2027-01-13';
const CALL_TODO = buildTodo('Call', { dueDate: TODAY });
const READ_HABIT = buildHabit(
  'Read',
  { startDate: '2027-01-09' },
  { checkedDates: ['2027-01-09', '2027-01-10', '2027-01-12'] },
);

async function renderNewEditor(options) {
  const standIns = await renderTodos([], options);
  await press('Add todo');
  return standIns;
}

async function renderEditor(todo, options) {
  const standIns = await renderTodos([todo], options);
  await openRow(todo.title);
  return standIns;
}

describe('saving', () => {
  test('a double tap on Save adds one todo', async () => {
    await renderNewEditor();
    await typeText('Title', 'Call');

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await press('Save');

    expect(listRowTitles()).toEqual(['Call']);
  });

  test('a todo needs a title', async () => {
    await renderNewEditor();

    await press('Save');

    expect(screen.getByText('Enter a title')).toBeOnTheScreen();
  });

  test('chosen days need at least one day', async () => {
    await renderEditor(CALL_TODO);
    await openRow('Repeat');
    await press('Chosen days', 'radio');

    await press('Wednesday', 'checkbox');
    await press('Save');

    expect(screen.getByText('Choose at least one day')).toBeOnTheScreen();
  });

  test('notes that are too long are reported in a toast', async () => {
    await renderEditor(CALL_TODO);
    await typeText('Notes', 'a'.repeat(5001));

    await press('Save');

    expect(screen.getByText('The notes are too long. Use at most 5,000 characters.')).toBeOnTheScreen();
  });

  test('a failed save keeps the editor open with its input', async () => {
    const standIns = await renderNewEditor();
    await typeText('Title', 'Call');
    standIns.inMemoryDatabase.shouldFailWrites = true;

    await press('Save');

    expect(screen.getByText('Couldn’t save that. Nothing was changed.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Call');
  });

  test('a successful save removes the message of a failed one', async () => {
    const standIns = await renderEditor(CALL_TODO);
    standIns.inMemoryDatabase.shouldFailWrites = true;
    await press('Save');
    standIns.inMemoryDatabase.shouldFailWrites = false;

    await press('Save');

    expect(screen.queryByText('Couldn’t save that. Nothing was changed.')).toBeNull();
  });

  test('leaving with unsaved changes asks first', async () => {
    await renderNewEditor();
    await typeText('Title', 'Call');

    await press('Cancel');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a todo takes a priority and several folders', async () => {
    await renderEditor(CALL_TODO, { folders: [buildFolder('Work'), buildFolder('Home', { sortIndex: 1 })] });

    await press('High', 'radio');
    await openRow('Folders');
    await press('Work', 'checkbox');
    await press('Home', 'checkbox');
    await press('Done');
    await press('Save');

    expect(getRow('Call')).toHaveAccessibleName('Call, Due today, Work, Home, High priority');
  });
});

describe('a folder that is created from the editor', () => {
  async function openFolderEditor() {
    await renderEditor({ ...CALL_TODO, folderIds: ['Work'] }, { folders: [buildFolder('Work')] });
    await openRow('Folders');
    await press('New folder');
  }

  test('is added to the folders of the todo', async () => {
    await openFolderEditor();

    await typeText('Name', 'Home');
    await press('Save');

    expect(getRow('Folders')).toHaveAccessibleName('Folders, Work, Home');
  });

  test('changes nothing when it is cancelled', async () => {
    await openFolderEditor();

    await press('Cancel');

    expect(getRow('Folders')).toHaveAccessibleName('Folders, Work');
  });
});

describe('notes with a link', () => {
  const todo = { ...CALL_TODO, notes: 'Agenda: https://example.com/agenda.' };

  test('open the link in the browser', async () => {
    const standIns = await renderEditor(todo);

    await press('https://example.com/agenda', 'link');

    expect(standIns.links.browserUrls).toEqual(['https://example.com/agenda']);
  });

  test('can be edited', async () => {
    await renderEditor(todo);

    await press('Edit notes');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Agenda: https://example.com/agenda.');
  });
});

describe('children', () => {
  test('a new child of a habit does not repeat', async () => {
    await renderEditor(READ_HABIT);

    await press('Add a sub-todo');
    await typeText('Title', 'Take notes');
    await press('Save');

    expect(getRow('Take notes')).toHaveAccessibleName('Take notes');
  });

  test('a new child can repeat like its parent', async () => {
    await renderEditor(READ_HABIT);

    await press('Add a sub-todo');
    await typeText('Title', 'Take notes');
    await press(/^Repeat like the parent/, 'switch');
    await press('Save');

    expect(getRow('Take notes')).toHaveAccessibleName('Take notes, Every day');
  });

  test('the parent picker offers no descendant and nothing too deep', async () => {
    await renderTodos([...buildChain(5), CALL_TODO, buildTodo('Dial', { parentId: 'Call' })]);
    await openRow('Call');

    await openRow('Part of');

    const options = screen.getAllByRole('radio', { name: /^(\d|Call|Dial)/ });
    expect(options.map((option) => option.props.accessibilityLabel)).toEqual([
      '1',
      '2, Part of 1',
      '3, Part of 2',
    ]);
  });
});

describe('a habit', () => {
  test.each(['Streak: 1', 'Best: 2', 'Done: 75%'])('shows the statistic "%s"', async (label) => {
    await renderEditor(READ_HABIT);

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  test('checking a missed day in the history joins the streak', async () => {
    await renderEditor(READ_HABIT);

    await press('Monday, Jan 11', 'checkbox');

    expect(screen.getByLabelText('Streak: 4')).toBeOnTheScreen();
  });

  test('skipping a missed day in the history joins the streak without extending it', async () => {
    await renderEditor(READ_HABIT);

    await runAccessibilityAction(getCheckbox('Monday, Jan 11'), 'Skip this day');

    expect(screen.getByLabelText('Streak: 3')).toBeOnTheScreen();
  });

  test('keeps its streak when its recurrence changes', async () => {
    await renderEditor(
      buildHabit(
        'Gym',
        { type: 'chosenWeekdays', weekdays: [1, 3] },
        { checkedDates: ['2027-01-06', '2027-01-11'] },
      ),
    );

    await openRow('Repeat');
    await press('Every day', 'radio');
    await press('Save');

    expect(getRow('Gym')).toHaveAccessibleName('Gym, Every day, streak of 2');
  });

  test('that is stopped keeps its history under Completed', async () => {
    await renderEditor(READ_HABIT);

    await openRow('Stop repeating');

    await openRow('All');
    await press('Show 1');
    await press('Read, No longer repeats');
    expect(getCheckbox('Tuesday, Jan 12')).toBeChecked();
  });

  test('repeats again after Undo', async () => {
    await renderEditor(READ_HABIT);
    await openRow('Stop repeating');

    await press('Undo');

    expect(listRowTitles()).toEqual(['Read']);
  });
});

describe('Schedule', () => {
  test('opens the event editor with the title and notes', async () => {
    await renderEditor({ ...CALL_TODO, notes: 'Ask about the quote' });

    await openRow('Schedule');

    expect(screen.getByText('New event')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Call');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Ask about the quote');
  });

  test('takes the next free hour of the date in view', async () => {
    await renderTodos([CALL_TODO], {
      events: [buildStoredEvent({ title: 'Review', start: '2027-01-14T09:00', end: '2027-01-14T10:30' })],
    });
    await openRow('All');
    await press('Next day');
    await openRow('Call');

    await openRow('Schedule');

    expect(getRow('Start date')).toHaveAccessibleName('Start date, Jan 14, 2027');
    expect(getRow('Start time')).toHaveAccessibleName('Start time, 11:00 AM');
  });
});

describe('a reminder', () => {
  async function setReminder(time) {
    await openRow('Reminder');
    await confirmPicker('Time', time);
  }

  test('is saved with the todo', async () => {
    await renderEditor(CALL_TODO);

    await setReminder('18:30');
    await press('Save');

    await openRow('Call');
    expect(getRow('Reminder')).toHaveAccessibleName('Reminder, 6:30 PM');
  });

  test.each([
    ['18:30', 'Due date, Today'],
    ['08:00', 'Due date, Tomorrow'],
  ])('at %s gives an undated todo "%s"', async (time, expectedName) => {
    await renderEditor(CALL_TODO);
    await press('Clear due date');

    await setReminder(time);

    expect(getRow('Due date')).toHaveAccessibleName(expectedName);
  });

  test('shows the banner when notifications are denied', async () => {
    const standIns = await renderEditor(CALL_TODO);
    standIns.notifications.permissionResponse = 'denied';

    await setReminder('18:30');

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });
});
