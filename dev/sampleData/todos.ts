import type { Database } from '@/database/database';
import { replaceTodoData } from '@/database/todoRepository';
import { addDays, addMonths, getWeekday, listDates, type LocalDate } from '@/domain/localDate';
import { DAYS_PER_WEEK, MINUTES_PER_HOUR } from '@/domain/time';
import { isDueOnDate, type RecurrenceType } from '@/domain/todoRecurrence';
import { createPeriod } from '@/domain/todos/recurrencePeriods';
import { PRIORITIES, type Folder, type Todo } from '@/domain/todos/todo';
import { createTodo } from '@/domain/todos/todoForm';

export type SampleTodo = Pick<Todo, 'id' | 'title'> & Partial<Todo>;
export type SampleFolder = Pick<Folder, 'id' | 'name'> & Partial<Folder>;

interface HabitSample {
  type: RecurrenceType;
  weekdays?: number[];
  startDate: LocalDate;
  /** Every due date up to this one is checked, except the missed and skipped ones. */
  lastDate: LocalDate;
  /** Positions among those due dates, counted back from the latest, which is 0. */
  missedIndexes?: number[];
  skippedIndexes?: number[];
}

const SAMPLE_CREATED_AT = '2020-01-01T12:00:00.000Z';
const LARGE_TODO_COUNT = 2000;
const LARGE_HABIT_COUNT = 50;
const LARGE_FOLDER_COUNT = 20;
const LARGE_HISTORY_MONTHS = 60;

/** Replaces all todos and folders. The given order becomes the manual order. */
export function seedTodos(database: Database, samples: SampleTodo[], folders: SampleFolder[] = []): void {
  const todos = samples.map((sample, sortIndex) =>
    createTodo({ sortIndex, createdAt: SAMPLE_CREATED_AT, ...sample }),
  );
  database.transaction((transaction) =>
    replaceTodoData(transaction, {
      folders: folders.map((folder, sortIndex) => ({ parentId: null, sortIndex, ...folder })),
      todos,
      checks: todos.flatMap(({ id, checkedDates }) =>
        checkedDates.map((date) => ({ todoId: id, date, checkedAt: `${date}T12:00:00.000Z` })),
      ),
      skips: todos.flatMap(({ id, skippedDates }) => skippedDates.map((date) => ({ todoId: id, date }))),
    }),
  );
}

function createHabitFields(sample: HabitSample): Partial<Todo> {
  const { type, weekdays = [], startDate, lastDate, missedIndexes = [], skippedIndexes = [] } = sample;
  const period = createPeriod({ type, weekdays, startDate });
  const dueDates = listDates({ firstDate: startDate, lastDate }).filter((date) => isDueOnDate(period, date));
  const isAmong = (indexes: number[], index: number): boolean =>
    indexes.includes(dueDates.length - 1 - index);
  return {
    recurrencePeriods: [period],
    checkedDates: dueDates.filter(
      (_, index) => !isAmong(missedIndexes, index) && !isAmong(skippedIndexes, index),
    ),
    skippedDates: dueDates.filter((_, index) => isAmong(skippedIndexes, index)),
  };
}

function listDemoHabits(today: LocalDate): SampleTodo[] {
  const dates = { startDate: addDays(today, -72), lastDate: addDays(today, -1) };
  const weekday = getWeekday(today);
  const routineStep = {
    parentId: 'routine',
    ...createHabitFields({ ...dates, type: 'daily', missedIndexes: [0, 6] }),
  };
  return [
    {
      id: 'write',
      title: 'Write 500 words',
      priority: 2,
      folderIds: ['book'],
      reminderMinute: 8 * MINUTES_PER_HOUR,
      ...createHabitFields({ ...dates, type: 'weekdays', missedIndexes: [13, 14, 36], skippedIndexes: [8] }),
    },
    {
      id: 'routine',
      title: 'Evening routine',
      folderIds: ['health'],
      ...createHabitFields({ ...dates, type: 'daily', missedIndexes: [0, 6, 11, 12, 20] }),
    },
    { ...routineStep, id: 'clothes', title: 'Lay out clothes', checkedDates: [today] },
    { ...routineStep, id: 'read', title: 'Read 10 pages' },
    { ...routineStep, id: 'lights', title: 'Lights out by 11' },
    {
      id: 'stretch',
      title: 'Stretch',
      folderIds: ['health'],
      ...createHabitFields({ ...dates, type: 'daily', lastDate: today, missedIndexes: [34] }),
    },
    {
      id: 'plants',
      title: 'Water the plants',
      ...createHabitFields({
        ...dates,
        type: 'chosenWeekdays',
        weekdays: [weekday, (weekday + 3) % DAYS_PER_WEEK].sort(),
        lastDate: today,
        missedIndexes: [6],
      }),
    },
    {
      id: 'run',
      title: 'Long run',
      folderIds: ['health'],
      ...createHabitFields({ ...dates, type: 'weekends', missedIndexes: [3] }),
    },
    {
      id: 'expenses',
      title: 'File expenses',
      folderIds: ['work'],
      ...createHabitFields({ ...dates, type: 'monthEnd' }),
    },
  ];
}

function listDemoTasks(today: LocalDate): SampleTodo[] {
  const getDate = (dayOffset: number): LocalDate => addDays(today, dayOffset);
  return [
    { id: 'invoice', title: 'Send the invoice', priority: 3, dueDate: getDate(-1), folderIds: ['work'] },
    { id: 'dentist', title: 'Book the dentist', priority: 3, dueDate: getDate(2), folderIds: ['health'] },
    {
      id: 'plan',
      title: 'Finish the quarterly plan',
      notes: 'Outline and numbers: https://example.com/quarterly-plan',
      priority: 2,
      dueDate: getDate(6),
      folderIds: ['work'],
    },
    { id: 'numbers', title: 'Collect last quarter’s numbers', parentId: 'plan', completedDate: getDate(-2) },
    { id: 'goals', title: 'Draft three goals', parentId: 'plan' },
    {
      id: 'proposal',
      title: 'Proposal for Northwind',
      priority: 2,
      dueDate: getDate(1),
      folderIds: ['clients'],
    },
    { id: 'contract', title: 'Renew the Acme contract', dueDate: getDate(12), folderIds: ['clients'] },
    { id: 'testimonial', title: 'Ask Priya for a testimonial', priority: 1, folderIds: ['clients'] },
    { id: 'outline', title: 'Outline chapter 7', priority: 1, dueDate: getDate(4), folderIds: ['book'] },
    { id: 'readers', title: 'Find three test readers', folderIds: ['book'] },
    { id: 'photo', title: 'Get a new portrait taken', folderIds: ['book', 'work'] },
    { id: 'chapter', title: 'Revise chapter 5', completedDate: getDate(-3), folderIds: ['book'] },
    { id: 'shoes', title: 'Replace running shoes', completedDate: getDate(-5), folderIds: ['health'] },
    { id: 'passport', title: 'Renew passport', priority: 1, dueDate: getDate(20) },
    { id: 'gift', title: 'Gift for Sam' },
    { id: 'bike', title: 'Fix the bike light' },
  ];
}

export function seedDemoTodos(database: Database, today: LocalDate): void {
  seedTodos(
    database,
    [...listDemoHabits(today), ...listDemoTasks(today)],
    [
      { id: 'work', name: 'Work' },
      { id: 'clients', name: 'Clients', parentId: 'work' },
      { id: 'book', name: 'Book' },
      { id: 'health', name: 'Health' },
    ],
  );
}

/** Seeds 2,000 todos, of which 50 are daily habits with five years of checks. */
export function seedLargeTodos(database: Database, today: LocalDate): void {
  const startDate = addMonths(today, -LARGE_HISTORY_MONTHS);
  const habitFields = createHabitFields({ type: 'daily', startDate, lastDate: addDays(today, -1) });
  const folders = Array.from({ length: LARGE_FOLDER_COUNT }, (_, index) => ({
    id: `folder-${index}`,
    name: `Project ${index + 1}`,
    parentId: index % 4 === 0 ? null : `folder-${index - (index % 4)}`,
  }));
  const todos = Array.from({ length: LARGE_TODO_COUNT }, (_, index): SampleTodo => {
    const fields = {
      id: `todo-${index}`,
      priority: PRIORITIES[index % PRIORITIES.length] ?? 0,
      folderIds: index % 7 === 0 ? [] : [`folder-${index % LARGE_FOLDER_COUNT}`],
    };
    if (index < LARGE_HABIT_COUNT) return { ...fields, ...habitFields, title: `Habit ${index + 1}` };
    const dueDate = addDays(today, (index % 365) - 90);
    return {
      ...fields,
      title: `Task ${index + 1}`,
      parentId: index % 10 === 9 ? `todo-${index - 1}` : null,
      dueDate: index % 3 === 0 ? null : dueDate,
      completedDate: dueDate < addDays(today, -2) ? dueDate : null,
    };
  });
  seedTodos(database, todos, folders);
}
