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

/** Reads `column` as one row per todo, since years of checks are too many rows to map at start-up. */
function readValuesByTodoId(
  database: Database,
  table: TodoDetailTable,
  column: SQLiteColumn,
): Map<string, string[]> {
  // The primary key gives this order for free, whereas an `order by` inside the aggregate sorts again.
  const sorted = database
    .select({ todoId: table.todoId, value: column })
    .from(table)
    .orderBy(table.todoId, column)
    .as('sorted');
  const rows = database
    .select({
      todoId: sorted.todoId,
      joinedValues: sql<string>`group_concat(${sorted.value}, ${VALUE_SEPARATOR})`,
    })
    .from(sorted)
    .groupBy(sorted.todoId)
    .all();
  return new Map(rows.map(({ todoId, joinedValues }) => [todoId, joinedValues.split(VALUE_SEPARATOR)]));
}

function readFolders(database: Database): Folder[] {
  return database.select().from(foldersTable).orderBy(foldersTable.sortIndex, foldersTable.id).all();
}

function readTodoRecords(database: Database): TodoRecord[] {
  const folderIdsByTodoId = readValuesByTodoId(database, todoFoldersTable, todoFoldersTable.folderId);
  const rows = database.select().from(todosTable).orderBy(todosTable.sortIndex, todosTable.id).all();
  return rows.map((row) => ({ ...row, folderIds: folderIdsByTodoId.get(row.id) ?? [] }));
}

/** Reads every todo with its history, and every folder. */
export function readTodoSnapshot(database: Database): TodoSnapshot {
  const checkedDatesByTodoId = readValuesByTodoId(database, todoChecksTable, todoChecksTable.date);
  const skippedDatesByTodoId = readValuesByTodoId(database, todoSkipsTable, todoSkipsTable.date);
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
  return {
    checks: database
      .select()
      .from(todoChecksTable)
      .where(isInList(todoChecksTable.todoId, todoIds))
      .orderBy(todoChecksTable.todoId, todoChecksTable.date)
      .all(),
    skips: database
      .select()
      .from(todoSkipsTable)
      .where(isInList(todoSkipsTable.todoId, todoIds))
      .orderBy(todoSkipsTable.todoId, todoSkipsTable.date)
      .all(),
  };
}

/** Reads every stored value. Folders and todos are ordered by `sortIndex` and id. */
export function readTodoData(database: Database): TodoData {
  const todos = readTodoRecords(database);
  const todoIds = todos.map((todo) => todo.id);
  return { folders: readFolders(database), todos, ...readHistoryRows(database, todoIds) };
}
