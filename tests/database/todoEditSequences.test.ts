import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { readBackupContents, replaceBackupContents } from '@/database/backupRepository';
import { openAppDatabase } from '@/database/database';
import { loadSettings } from '@/database/settingsRepository';
import { readTodoSnapshot } from '@/database/todoQueries';
import { parseBackup } from '@/domain/backup/parseBackup';
import { serializeBackup } from '@/domain/backup/serializeBackup';
import { addDays } from '@/domain/localDate';
import { MS_PER_DAY } from '@/domain/time';
import { RECURRENCE_TYPES } from '@/domain/todoRecurrence';
import { calculateStreak } from '@/domain/todos/streak';
import { getFormValues, getNewFormValues, todoFormSchema } from '@/domain/todos/todoForm';
import { getClockStore } from '@/state/clock';
import { getToastStore } from '@/state/toast';
import { getTodoStore } from '@/state/todos/todoStore';

import { seedDemoTodos } from '../../dev/sampleData/todos';
import { FakeClock } from '../../dev/standIns/FakeClock';
import { InMemoryDatabase } from '../../dev/standIns/inMemoryDatabase';

const TODAY = '2027-01-13';
const LOCALE = {
  languageTag: 'en-US',
  timeZone: 'America/New_York',
  uses24HourClock: false,
  firstWeekday: 'mon',
};
const PROPERTY_OPTIONS = { seed: 8, numRuns: 60 };

const dateArbitrary = fc.integer({ min: -4, max: 4 }).map((dayOffset) => addDays(TODAY, dayOffset));
const textArbitrary = fc
  .array(fc.constantFrom('a', ' ', '\n', '\t', '\0', '\uFFFD', '\uD83C', '🌱', 'שלום', '"\\'), {
    maxLength: 4,
  })
  .map((parts) => `${parts.join('')}a`);
const recurrenceFieldsArbitrary = fc.record({
  recurrenceType: fc.constantFrom(...RECURRENCE_TYPES),
  weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
});
const fieldsArbitrary = fc.oneof(
  recurrenceFieldsArbitrary,
  fc.record({ startDate: dateArbitrary }),
  fc.record({ recurrenceType: fc.constant('none'), dueDate: fc.option(dateArbitrary) }),
  fc.record({ title: textArbitrary, notes: textArbitrary }),
);

/** Each step does what one control of the app does. */
const STEPS = {
  create: ({ actions }, { fields }) =>
    actions.saveTodo(null, todoFormSchema.parse({ ...getNewFormValues({}, TODAY), title: 'New', ...fields })),
  edit: ({ actions, todo, today }, { fields }) =>
    actions.saveTodo(todo.id, todoFormSchema.parse({ ...getFormValues(todo, today), ...fields })),
  setStatus: ({ actions, todo }, { date, status }) => actions.setStatus(todo.id, date, status),
  stopRepeating: ({ actions, todo }) => actions.stopRepeating(todo.id),
  deleteTodo: ({ actions, todo }) => actions.deleteTodo(todo.id),
  deleteFolder: ({ actions, folders }, { mode }) => folders[0] && actions.deleteFolder(folders[0], mode),
  undo: ({ context }) => {
    const { toast, hideToast } = getToastStore(context).getState();
    hideToast();
    toast?.action?.onPress();
  },
  // The date also goes back, as it does on a flight across the date line.
  changeDate: ({ context }, { dayOffset }) => {
    const { clock } = context.services;
    clock.setNow(clock.getNowMs() + dayOffset * MS_PER_DAY);
    getClockStore(context).getState().refresh();
  },
};

const stepsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys(STEPS), 'edit', 'edit', 'setStatus'),
    todoId: fc.constantFrom('routine', 'stretch', 'chapter'),
    fields: fieldsArbitrary,
    date: dateArbitrary,
    status: fc.constantFrom('checked', 'unchecked', 'skipped'),
    mode: fc.constantFrom('move', 'delete'),
    dayOffset: fc.integer({ min: -1, max: 3 }),
  }),
  { maxLength: 20, size: 'max' },
);

async function createContext() {
  const database = await openAppDatabase((await InMemoryDatabase.create()).asClient());
  loadSettings(database, LOCALE);
  seedDemoTodos(database, TODAY);
  const clock = new FakeClock(Date.parse(`${TODAY}T11:20`));
  return { database, services: { clock, generateId: randomUUID, getLocale: () => LOCALE } };
}

function findTodo(context, todoId) {
  return getTodoStore(context)
    .getState()
    .todos.find(({ id }) => id === todoId);
}

function runStep(context, step) {
  const todo = findTodo(context, step.todoId);
  const { today } = getClockStore(context).getState();
  if (todo) STEPS[step.name]({ ...getTodoStore(context).getState(), context, todo, today }, step);
}

function assertAfterSteps(assertState) {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const context = await createContext();
    steps.forEach((step) => runStep(context, step));
    assertState(context);
  });
  return fc.assert(property, PROPERTY_OPTIONS);
}

function indexById(items) {
  return Object.fromEntries(items.map((item) => [item.id, item]));
}

describe('after any sequence of edits', () => {
  test('a restart shows the same todos', async () => {
    await assertAfterSteps((context) => {
      const storedTodos = readTodoSnapshot(context.database).todos;

      expect(indexById(storedTodos)).toEqual(indexById(getTodoStore(context).getState().todos));
    });
  });

  test('a backup is valid and holds every value', async () => {
    await assertAfterSteps(({ database }) => {
      const contents = readBackupContents(database);

      const { backup, error } = parseBackup(serializeBackup({ exportedMs: 0, contents }));

      expect(error).toBeUndefined();
      replaceBackupContents(database, backup.contents);
      expect(readBackupContents(database)).toEqual(contents);
    });
  });
});

test('no sequence of recurrence changes alters the streak of a checked habit', async () => {
  const property = fc.asyncProperty(fc.array(recurrenceFieldsArbitrary, { maxLength: 4 }), async (edits) => {
    const context = await createContext();

    edits.forEach((fields) => runStep(context, { name: 'edit', todoId: 'stretch', fields }));

    expect(calculateStreak(findTodo(context, 'stretch'), TODAY)).toBe(34);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});
