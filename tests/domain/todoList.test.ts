import { createDateRange, listDates } from '@/domain/localDate';
import { getDayTodos } from '@/domain/todos/dayTodos';
import { findDropIndex, getRowShift } from '@/domain/todos/rowReorder';
import { applyTodoChange } from '@/domain/todos/todoChange';
import { buildTodoList, countOpenTodosByListId } from '@/domain/todos/todoList';
import { listItems, listSiblingSpans, planMove } from '@/domain/todos/todoRows';
import { getProgress } from '@/domain/todos/todoStatus';
import { getTree } from '@/domain/todos/tree';

import { buildFolder, buildHabit, buildTodo, listIds } from '../support/todoBuilders';

/** A Wednesday. */
const TODAY = '2027-01-13';
const FOLDERS = [buildFolder('work'), buildFolder('clients', { parentId: 'work' })];

function buildList(todos, options = {}) {
  return buildTodoList(
    { todos, folders: FOLDERS },
    { listId: 'all', date: TODAY, today: TODAY, order: 'priority', ...options },
  );
}

describe('the todos of a day', () => {
  test.each([
    ['a todo on its due date', { dueDate: TODAY }, [TODAY]],
    ['an overdue todo on its due date and today', { dueDate: '2027-01-10' }, ['2027-01-10', TODAY]],
    [
      'a late todo on its due date and the date of its check',
      { dueDate: '2027-01-10', completedDate: '2027-01-12' },
      ['2027-01-10', '2027-01-12'],
    ],
    ['a future todo on its due date', { dueDate: '2027-01-14' }, ['2027-01-14']],
    ['no undated todo', {}, []],
  ])('include %s', (_, fields, expectedDates) => {
    const todos = [buildTodo('call', fields)];

    const dates = listDates(createDateRange('2027-01-09', 7)).filter(
      (date) => getDayTodos(todos, date, TODAY).todos.length > 0,
    );

    expect(dates).toEqual(expectedDates);
  });

  test('only the habits that are due are listed', () => {
    const todos = [buildHabit('read'), buildHabit('run', { type: 'weekends' })];

    expect(listIds(getDayTodos(todos, TODAY, TODAY).todos)).toEqual(['read']);
  });

  test('a child stands alone when its parent is not listed', () => {
    const todos = [buildTodo('trip'), buildTodo('pack', { parentId: 'trip', dueDate: TODAY })];

    expect(listIds(getDayTodos(todos, TODAY, TODAY).todos)).toEqual(['pack']);
  });

  test('progress counts top rows', () => {
    const todos = [
      buildHabit('routine'),
      buildHabit('brush', {}, { parentId: 'routine', checkedDates: [TODAY] }),
    ];

    expect(getDayTodos(todos, TODAY, TODAY).progress).toEqual({ doneCount: 0, totalCount: 1 });
  });

  test('progress leaves out habits that are skipped or not due', () => {
    const todos = [
      buildTodo('done', { completedDate: '2027-01-02' }),
      buildHabit('open'),
      buildHabit('skipped', {}, { skippedDates: [TODAY] }),
      buildHabit('weekend', { type: 'weekends' }),
    ];

    expect(getProgress(todos, TODAY)).toEqual({ doneCount: 1, totalCount: 2 });
  });
});

describe('a list', () => {
  test('is ordered by priority, due date and sort index', () => {
    const todos = [
      buildTodo('undated second', { sortIndex: 2 }),
      buildTodo('undated first', { sortIndex: 1 }),
      buildTodo('later', { dueDate: '2027-02-01' }),
      buildTodo('sooner', { dueDate: '2027-01-20' }),
      buildTodo('high', { priority: 3 }),
    ];

    expect(listIds(buildList(todos).sections.due)).toEqual([
      'high',
      'sooner',
      'later',
      'undated first',
      'undated second',
    ]);
  });

  test.each([
    ['a habit on a day off', 'notDue', buildHabit('todo', { type: 'weekends' })],
    ['a todo checked on the date in view', 'due', buildTodo('todo', { completedDate: TODAY })],
    ['a todo checked on another date', 'completed', buildTodo('todo', { completedDate: '2027-01-12' })],
    ['a stopped habit', 'completed', buildTodo('todo', { isStopped: true })],
  ])('puts %s in the section %s', (_, section, todo) => {
    expect(listIds(buildList([todo]).sections[section])).toEqual(['todo']);
  });

  const filedTodos = [
    buildTodo('loose'),
    buildTodo('report', { folderIds: ['work'] }),
    buildTodo('chart', { parentId: 'report' }),
    buildTodo('call', { folderIds: ['clients', 'work'] }),
    buildTodo('quote', { folderIds: ['clients'] }),
    buildTodo('done', { folderIds: ['work'], completedDate: '2027-01-02' }),
  ];

  test.each([
    ['inbox', ['loose']],
    ['clients', ['call', 'quote']],
    ['work', ['report', 'call', 'quote']],
    ['all', ['loose', 'report', 'call', 'quote']],
  ])('%s has the top rows %j', (listId, expectedIds) => {
    expect(listIds(buildList(filedTodos, { listId }).sections.due)).toEqual(expectedIds);
  });

  test('is counted by its unfinished top rows', () => {
    const counts = countOpenTodosByListId({ todos: filedTodos, folders: FOLDERS });

    expect(Object.fromEntries(counts)).toEqual({ inbox: 1, clients: 2, work: 3, all: 4 });
  });
});

describe('reordering', () => {
  const todos = [
    buildTodo('low', { sortIndex: 10 }),
    buildTodo('medium', { sortIndex: 20, priority: 2 }),
    buildTodo('high', { sortIndex: 30, priority: 3 }),
    buildTodo('low child', { sortIndex: 40, parentId: 'high' }),
    buildTodo('high child', { sortIndex: 50, parentId: 'high', priority: 3 }),
  ];
  const createView = (viewTodos, order) => ({
    tree: getTree(viewTodos),
    order,
    expandedIds: new Set(['high']),
  });

  function listIdsAfterMove(initialTodos, move) {
    const changes = planMove(buildList(initialTodos), createView(initialTodos, 'priority'), move);
    const savedTodos = initialTodos.map((todo) => ({
      ...todo,
      sortIndex: changes.get(todo.id) ?? todo.sortIndex,
    }));
    const movedTodos = applyTodoChange({ todos: initialTodos, folders: [] }, { savedTodos }).todos;
    const items = listItems(
      buildList(movedTodos, { order: 'manual' }),
      createView(movedTodos, 'manual'),
      false,
    );
    return items.slice(1).map((item) => item.todo.id);
  }

  test('a move keeps every other row where it was on screen', () => {
    const ids = listIdsAfterMove(todos, { todoId: 'low', offset: -1 });

    expect(ids).toEqual(['high', 'high child', 'low child', 'low', 'medium']);
  });

  test('a move reuses the sort indexes of the list', () => {
    const changes = planMove(buildList(todos), createView(todos, 'priority'), { todoId: 'low', offset: -2 });

    expect(Object.fromEntries(changes)).toEqual({ high: 20, medium: 30, 'high child': 40, 'low child': 50 });
  });

  test('rows with equal sort indexes can be reordered', () => {
    expect(listIdsAfterMove([buildTodo('a'), buildTodo('b')], { todoId: 'a', offset: 1 })).toEqual([
      'b',
      'a',
    ]);
  });

  test('a row cannot move past the end of its siblings', () => {
    expect(
      planMove(buildList(todos), createView(todos, 'priority'), { todoId: 'low child', offset: 1 }),
    ).toBeNull();
  });

  test.each([
    [4, [1, 4, 5]],
    [3, [2, 3]],
  ])('the siblings of item %i start at the items %j', (itemIndex, expectedIndexes) => {
    const items = listItems(buildList(todos), createView(todos, 'priority'), false);

    expect(listSiblingSpans(items, itemIndex).map((span) => span.startIndex)).toEqual(expectedIndexes);
  });
});

describe('dragging the second of four 50-point rows', () => {
  const getSiblingBounds = (index) =>
    index >= 0 && index < 4 ? { top: index * 50, bottom: index * 50 + 50 } : undefined;

  test.each([
    [24, 1],
    [26, 2],
    [900, 3],
    [-24, 1],
    [-900, 0],
  ])('by %i points drops it at index %i', (distance, expectedIndex) => {
    expect(findDropIndex(1, { top: 50 + distance, bottom: 100 + distance }, getSiblingBounds)).toBe(
      expectedIndex,
    );
  });

  test.each([
    [0, [50, 0, 0, 0]],
    [1, [0, 0, 0, 0]],
    [3, [0, 0, -50, -50]],
  ])('over index %i shifts the rows by %j', (targetIndex, expectedShifts) => {
    const move = {
      source: { startIndex: 1, endIndex: 2 },
      target: { startIndex: targetIndex, endIndex: targetIndex + 1 },
      sourceHeight: 50,
    };

    expect([0, 1, 2, 3].map((index) => getRowShift(move, index))).toEqual(expectedShifts);
  });
});
