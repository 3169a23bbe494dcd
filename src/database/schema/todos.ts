import { index, integer, primaryKey, sqliteTable, text, type AnySQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Priority, RecurrencePeriod } from '../../domain/todos/todo';

export const foldersTable = sqliteTable('folders', {
  id: text().primaryKey(),
  name: text().notNull(),
  parentId: text().references((): AnySQLiteColumn => foldersTable.id, { onDelete: 'cascade' }),
  sortIndex: integer().notNull(),
});

export const todosTable = sqliteTable(
  'todos',
  {
    id: text().primaryKey(),
    title: text().notNull(),
    notes: text().notNull(),
    priority: integer().$type<Priority>().notNull(),
    dueDate: text(),
    parentId: text().references((): AnySQLiteColumn => todosTable.id, { onDelete: 'cascade' }),
    recurrencePeriods: text({ mode: 'json' }).$type<readonly RecurrencePeriod[]>().notNull(),
    isStopped: integer({ mode: 'boolean' }).notNull(),
    completedDate: text(),
    reminderMinute: integer(),
    sortIndex: integer().notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
  },
  (table) => [index('todos_parent_id_index').on(table.parentId)],
);

export const todoFoldersTable = sqliteTable(
  'todo_folders',
  {
    todoId: text()
      .notNull()
      .references(() => todosTable.id, { onDelete: 'cascade' }),
    folderId: text()
      .notNull()
      .references(() => foldersTable.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.todoId, table.folderId] }),
    index('todo_folders_folder_id_index').on(table.folderId),
  ],
);

export const todoChecksTable = sqliteTable(
  'todo_checks',
  {
    todoId: text()
      .notNull()
      .references(() => todosTable.id, { onDelete: 'cascade' }),
    date: text().notNull(),
    checkedAt: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.todoId, table.date] })],
);

export const todoSkipsTable = sqliteTable(
  'todo_skips',
  {
    todoId: text()
      .notNull()
      .references(() => todosTable.id, { onDelete: 'cascade' }),
    date: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.todoId, table.date] })],
);
