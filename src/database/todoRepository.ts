import { and, eq, sql } from 'drizzle-orm';

import type { LocalDate } from '@/domain/localDate';
import type { Folder, Todo, TodoData, TodoRecord } from '@/domain/todos/todo';
import type { TodoChange } from '@/domain/todos/todoChange';
import { assertValidFolder, assertValidTodo } from '@/domain/todos/todoLimits';
import type { SortIndexChanges } from '@/domain/todos/todoOrder';
import { getRecordedStatus, isHabitOnDate } from '@/domain/todos/todoStatus';
import { findTreeViolation, MAX_NESTING_DEPTH } from '@/domain/todos/tree';

import { getExcludedColumns, isInList, selectRows } from './bulkStatements';
import type { Database } from './database';
import { foldersTable, todoChecksTable, todoFoldersTable, todoSkipsTable, todosTable } from './schema/todos';
import type { TodoHistoryRows } from './todoQueries';

/** A database or an open transaction. */
type Writer = Pick<Database, 'select' | 'insert' | 'delete'>;

function assertValidTree(writer: Writer, table: typeof foldersTable | typeof todosTable): void {
  const violation = findTreeViolation(
    writer.select({ id: table.id, parentId: table.parentId }).from(table).all(),
  );
  if (violation) {
    throw new RangeError(
      `parentId of ${violation.id} is invalid (${violation.type}); the maximum depth is ${MAX_NESTING_DEPTH}`,
    );
  }
}

function saveFolders(writer: Writer, folders: readonly Folder[]): void {
  if (folders.length === 0) return;
  folders.forEach(assertValidFolder);
  writer
    .insert(foldersTable)
    .select(selectRows(foldersTable, folders))
    .onConflictDoUpdate({ target: foldersTable.id, set: getExcludedColumns(foldersTable) })
    .run();
  assertValidTree(writer, foldersTable);
}

function saveTodos(writer: Writer, todos: readonly TodoRecord[]): void {
  if (todos.length === 0) return;
  todos.forEach(assertValidTodo);
  writer
    .insert(todosTable)
    .select(selectRows(todosTable, todos))
    .onConflictDoUpdate({ target: todosTable.id, set: getExcludedColumns(todosTable) })
    .run();
  assertValidTree(writer, todosTable);

  const todoIds = todos.map((todo) => todo.id);
  const links = todos.flatMap((todo) => todo.folderIds.map((folderId) => ({ todoId: todo.id, folderId })));
  writer.delete(todoFoldersTable).where(isInList(todoFoldersTable.todoId, todoIds)).run();
  writer.insert(todoFoldersTable).select(selectRows(todoFoldersTable, links)).run();
}

function insertHistory(writer: Writer, { checks, skips }: TodoHistoryRows): void {
  writer.insert(todoChecksTable).select(selectRows(todoChecksTable, checks)).run();
  writer.insert(todoSkipsTable).select(selectRows(todoSkipsTable, skips)).run();
}

/** Replaces every todo and folder. It opens no transaction, so that it can be part of the caller's. */
export function replaceTodoData(writer: Writer, data: TodoData): void {
  for (const table of [todoChecksTable, todoSkipsTable, todoFoldersTable, todosTable, foldersTable]) {
    writer.delete(table).run();
  }
  saveFolders(writer, data.folders);
  saveTodos(writer, data.todos);
  insertHistory(writer, data);
}

/** Writes all of `change` and `addedHistory` or, when they break a limit or a tree, throws and writes nothing. */
export function writeTodoChange(
  database: Database,
  change: TodoChange,
  addedHistory?: TodoHistoryRows,
): void {
  const { savedFolders = [], savedTodos = [], deletedFolderIds = [], deletedTodoIds = [] } = change;
  database.transaction((transaction) => {
    // Saving comes first, because it moves the surviving children out of reach of the cascading deletes.
    saveFolders(transaction, savedFolders);
    saveTodos(transaction, savedTodos);
    if (addedHistory) insertHistory(transaction, addedHistory);
    transaction.delete(todosTable).where(isInList(todosTable.id, deletedTodoIds)).run();
    transaction.delete(foldersTable).where(isInList(foldersTable.id, deletedFolderIds)).run();
  });
}

export function writeSortIndexes(database: Database, changes: SortIndexChanges): void {
  database
    .update(todosTable)
    .set({ sortIndex: sql`changes.value` })
    .from(sql`json_each(${JSON.stringify(Object.fromEntries(changes))}) as changes`)
    .where(eq(todosTable.id, sql`changes.key`))
    .run();
}

/** Stores the status that `todo` has on `date`. `checkedAt` is an ISO instant. */
export type StatusWriter = (todo: Todo, date: LocalDate, checkedAt: string) => void;

/** Checking is the most frequent write, so its statements are prepared once. */
export function prepareStatusWriter(database: Database): StatusWriter {
  const key = { todoId: sql.placeholder('todoId'), date: sql.placeholder('date') };
  const deleteStatements = [todoChecksTable, todoSkipsTable].map((table) =>
    database
      .delete(table)
      .where(and(eq(table.todoId, key.todoId), eq(table.date, key.date)))
      .prepare(),
  );
  const insertCheck = database
    .insert(todoChecksTable)
    .values({ ...key, checkedAt: sql.placeholder('checkedAt') })
    .prepare();
  const insertSkip = database.insert(todoSkipsTable).values(key).prepare();
  const updateCompletedDate = database
    .update(todosTable)
    .set({ completedDate: sql`${key.date}` })
    .where(eq(todosTable.id, key.todoId))
    .prepare();

  return (todo, date, checkedAt) => {
    if (!isHabitOnDate(todo, date)) {
      updateCompletedDate.run({ todoId: todo.id, date: todo.completedDate });
      return;
    }
    const status = getRecordedStatus(todo, date);
    const values = { todoId: todo.id, date, checkedAt };
    database.transaction(() => {
      deleteStatements.forEach((statement) => statement.run(values));
      if (status === 'checked') insertCheck.run(values);
      if (status === 'skipped') insertSkip.run(values);
    });
  };
}
