import { sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Folder, TodoData, TodoRecord, TodoSnapshot } from '@/domain/todos/todo';

import { isInList } from './bulkStatements';
import type { Database } from './database';
import { foldersTable, todoChecksTable, todoFoldersTable, todoSkipsTable, todosTable } from './schema/todos';

export type TodoHistoryRows = Pick<TodoData, 'checks' | 'skips'>;

type TodoDetailTable = typeof todoChecksTable | typeof todoSkipsTable | typeof todoFoldersTable;

/** The ASCII unit separator, which no date or id contains. */
const VALUE_SEPARATOR = '\u001f';
const DATE_LENGTH = 'YYYY-MM-DD'.length;

interface ValueQuery {
  table: TodoDetailTable;
  /** The second column of the table's primary key. */
  column: SQLiteColumn;
  /** A column whose text is appended to each value. */
  suffix?: SQLiteColumn;
  /** Every todo by default. */
  todoIds?: readonly string[];
}

/** Reads a column as one row per todo, in order, since years of checks are too many rows to map one by one. */
function readValuesByTodoId(
  database: Database,
  { table, column, suffix, todoIds }: ValueQuery,
): Map<string, string[]> {
  // The primary key gives this order for free, whereas an `order by` inside the aggregate sorts again.
  const sorted = database
    .select({
      todoId: table.todoId,
      value: (suffix ? sql`${column} || ${suffix}` : sql`${column}`).as('value'),
    })
    .from(table)
    .where(todoIds && isInList(table.todoId, todoIds))
    .orderBy(table.todoId, column)
    .as('sorted');
  const rows = database
    .select({
      todoId: sorted.todoId,
      joinedValues: sql<string>`group_concat(${sorted.value}, ${VALUE_SEPARATOR})`,
    })
    .from(sorted)
    .groupBy(sorted.todoId)
    .orderBy(sorted.todoId)
    .all();
  return new Map(rows.map(({ todoId, joinedValues }) => [todoId, joinedValues.split(VALUE_SEPARATOR)]));
}

function readFolders(database: Database): Folder[] {
  return database.select().from(foldersTable).orderBy(foldersTable.sortIndex, foldersTable.id).all();
}

function readTodoRecords(database: Database): TodoRecord[] {
  const folderIdsByTodoId = readValuesByTodoId(database, {
    table: todoFoldersTable,
    column: todoFoldersTable.folderId,
  });
  const rows = database.select().from(todosTable).orderBy(todosTable.sortIndex, todosTable.id).all();
  return rows.map((row) => ({ ...row, folderIds: folderIdsByTodoId.get(row.id) ?? [] }));
}

/** Reads every todo with its history, and every folder. */
export function readTodoSnapshot(database: Database): TodoSnapshot {
  const checkedDatesByTodoId = readValuesByTodoId(database, {
    table: todoChecksTable,
    column: todoChecksTable.date,
  });
  const skippedDatesByTodoId = readValuesByTodoId(database, {
    table: todoSkipsTable,
    column: todoSkipsTable.date,
  });
  return {
    folders: readFolders(database),
    todos: readTodoRecords(database).map((record) => ({
      ...record,
      checkedDates: checkedDatesByTodoId.get(record.id) ?? [],
      skippedDates: skippedDatesByTodoId.get(record.id) ?? [],
    })),
  };
}

/** Reads the checks and skips of `todoIds`, ordered by todo id and date. */
export function readHistoryRows(database: Database, todoIds: readonly string[]): TodoHistoryRows {
  const { date, checkedAt } = todoChecksTable;
  const checks = readValuesByTodoId(database, {
    table: todoChecksTable,
    column: date,
    suffix: checkedAt,
    todoIds,
  });
  const skips = readValuesByTodoId(database, { table: todoSkipsTable, column: todoSkipsTable.date, todoIds });
  return {
    checks: [...checks].flatMap(([todoId, values]) =>
      values.map((value) => ({
        todoId,
        date: value.slice(0, DATE_LENGTH),
        checkedAt: value.slice(DATE_LENGTH),
      })),
    ),
    skips: [...skips].flatMap(([todoId, dates]) =>
      dates.map((skippedDate) => ({ todoId, date: skippedDate })),
    ),
  };
}

/** Reads every stored value. Folders and todos are ordered by `sortIndex` and id. */
export function readTodoData(database: Database): TodoData {
  const todos = readTodoRecords(database);
  const todoIds = todos.map((todo) => todo.id);
  return { folders: readFolders(database), todos, ...readHistoryRows(database, todoIds) };
}
