import { openAppDatabase } from '@/database/database';
import { readHistoryRows, readTodoData, readTodoSnapshot } from '@/database/todoQueries';
import {
  prepareStatusWriter,
  replaceTodoData,
  writeSortIndexes,
  writeTodoChange,
} from '@/database/todoRepository';
import { planFolderDeletion } from '@/domain/todos/folderDeletion';
import { applyTodoChange } from '@/domain/todos/todoChange';
import { applyStatus } from '@/domain/todos/todoStatus';

import { seedDemoTodos, seedLargeTodos, seedTodos } from '../../dev/sampleData/todos';
import { InMemoryDatabase } from '../../dev/standIns/inMemoryDatabase';
import { buildChain, buildFolder, buildHabit, buildTodo, listIds } from '../support/todoBuilders';

const TODAY = '2027-01-13';

let client;
let database;

beforeEach(async () => {
  client = await InMemoryDatabase.create();
  database = await openAppDatabase(client.asClient());
});

function readTodo(todoId) {
  return readTodoSnapshot(database).todos.find((todo) => todo.id === todoId);
}

function writeStatus(todoId, date, status) {
  prepareStatusWriter(database)(
    applyStatus(readTodo(todoId), date, status),
    date,
    '2027-01-13T16:20:00.000Z',
  );
}

describe('saving', () => {
  test('a todo is read back with every field', () => {
    const todo = buildHabit(
      'read',
      { type: 'chosenWeekdays', weekdays: [1, 3] },
      {
        notes: 'Two\nlines',
        priority: 3,
        folderIds: ['a', 'b'],
        isStopped: true,
        reminderMinute: 0,
      },
    );

    writeTodoChange(database, { savedFolders: [buildFolder('a'), buildFolder('b')], savedTodos: [todo] });

    expect(readTodo('read')).toEqual(todo);
  });

  test.each(["'); drop table todos; --", '007', 'null', '{"a": [1]}', 'C:\\new "x" 🌱'])(
    'the title %s stays text',
    (title) => {
      writeTodoChange(database, { savedTodos: [buildTodo('todo', { title })] });

      expect(readTodo('todo').title).toBe(title);
    },
  );

  test('an edit keeps the checks and the children', () => {
    seedTodos(database, [
      buildHabit('read', {}, { checkedDates: [TODAY] }),
      buildTodo('child', { parentId: 'read' }),
    ]);

    writeTodoChange(database, { savedTodos: [buildHabit('read', {}, { title: 'Read more' })] });

    expect(readTodoSnapshot(database).todos).toMatchObject([
      { id: 'child' },
      { title: 'Read more', checkedDates: [TODAY] },
    ]);
  });

  test.each([
    ['a sixth level of todos', { savedTodos: [buildTodo('6', { parentId: '5' })] }, 'tooDeep'],
    ['a sixth level of folders', { savedFolders: [buildFolder('6', { parentId: '5' })] }, 'tooDeep'],
    [
      'a move that makes a descendant too deep',
      { savedTodos: [buildTodo('0'), buildTodo('1', { parentId: '0' })] },
      'tooDeep',
    ],
    ['a cycle of todos', { savedTodos: [buildTodo('1', { parentId: '3' })] }, 'cycle'],
    ['a cycle of folders', { savedFolders: [buildFolder('2', { parentId: '2' })] }, 'cycle'],
    ['an empty title', { savedTodos: [buildTodo('new', { title: '' })] }, 'title must have 1 to 200'],
    [
      'a long name',
      { savedFolders: [buildFolder('new', { name: 'a'.repeat(61) })] },
      'name must have 1 to 60',
    ],
    [
      'no chosen weekday',
      { savedTodos: [buildHabit('new', { type: 'chosenWeekdays' })] },
      'weekdays must not be empty',
    ],
    ['an unknown folder', { savedTodos: [buildTodo('new', { folderIds: ['unknown'] })] }, 'FOREIGN KEY'],
  ])('%s is rejected and changes nothing', (_, change, expectedMessage) => {
    seedTodos(database, buildChain(5), buildChain(5, buildFolder));
    const dataBefore = readTodoData(database);

    expect(() => writeTodoChange(database, change)).toThrow(expectedMessage);
    expect(readTodoData(database)).toEqual(dataBefore);
  });

  test('new sort indexes change the stored order', () => {
    seedTodos(
      database,
      ['a', 'b', 'c'].map((id) => ({ id, title: id })),
    );

    writeSortIndexes(
      database,
      new Map([
        ['a', 1],
        ['b', 0],
      ]),
    );

    expect(listIds(readTodoSnapshot(database).todos)).toEqual(['b', 'a', 'c']);
  });
});

describe('checking', () => {
  beforeEach(() =>
    seedTodos(database, [buildHabit('read', {}, { checkedDates: ['2027-01-12', TODAY] }), buildTodo('call')]),
  );

  test('unchecking removes that date only', () => {
    writeStatus('read', TODAY, 'unchecked');

    expect(readTodo('read').checkedDates).toEqual(['2027-01-12']);
  });

  test('dates are read in ascending order', () => {
    writeStatus('read', '2027-01-02', 'checked');

    expect(readTodo('read').checkedDates).toEqual(['2027-01-02', '2027-01-12', TODAY]);
  });

  test('a skip replaces a check', () => {
    writeStatus('read', TODAY, 'skipped');

    expect(readTodo('read')).toMatchObject({ checkedDates: ['2027-01-12'], skippedDates: [TODAY] });
  });

  test('a one-time todo stores its completion date', () => {
    writeStatus('call', TODAY, 'checked');

    expect(readTodo('call')).toMatchObject({ completedDate: TODAY, checkedDates: [] });
  });
});

describe('with the demo data', () => {
  const ROUTINE_IDS = ['routine', 'clothes', 'read', 'lights'];

  beforeEach(() => seedDemoTodos(database, TODAY));

  test('deleting a todo removes its checks', () => {
    writeTodoChange(database, { deletedTodoIds: ROUTINE_IDS });

    expect(readHistoryRows(database, ROUTINE_IDS)).toEqual({ checks: [], skips: [] });
  });

  test('restoring deleted todos brings back every value', () => {
    const dataBefore = readTodoData(database);
    const history = readHistoryRows(database, ROUTINE_IDS);
    const todos = ROUTINE_IDS.map(readTodo);
    writeTodoChange(database, { deletedTodoIds: ROUTINE_IDS });

    writeTodoChange(database, { savedTodos: todos }, history);

    expect(readTodoData(database)).toEqual(dataBefore);
  });

  test.each([
    ['work', 'move'],
    ['work', 'delete'],
    ['clients', 'move'],
    ['health', 'delete'],
  ])(
    'deleting the folder %s with %s gives the same result in the database as in memory',
    (folderId, mode) => {
      const snapshot = readTodoSnapshot(database);
      const change = planFolderDeletion(
        snapshot,
        snapshot.folders.find(({ id }) => id === folderId),
        mode,
      );

      writeTodoChange(database, change);

      expect(readTodoSnapshot(database)).toEqual(applyTodoChange(snapshot, change));
    },
  );

  test('replacing accepts children that come before their parents', () => {
    const data = readTodoData(database);

    replaceTodoData(database, {
      ...data,
      todos: data.todos.toReversed(),
      folders: data.folders.toReversed(),
    });

    expect(readTodoData(database)).toEqual(data);
  });
});

test('2,000 todos with five years of checks load with five queries', () => {
  seedLargeTodos(database, TODAY);
  const prepareSync = jest.spyOn(client, 'prepareSync');

  const { todos } = readTodoSnapshot(database);

  expect(todos.flatMap((todo) => todo.checkedDates)).toHaveLength(91_300);
  expect(prepareSync).toHaveBeenCalledTimes(5);
});
