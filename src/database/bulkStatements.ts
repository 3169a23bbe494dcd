import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

/*
 * These fragments bind a whole list as one JSON parameter. A statement then has no limit on its row count,
 * is built in constant time, and checks a table's references to itself only after its last row.
 */

/** The source of an `insert(table).select(...)`. */
export function selectRows<Table extends SQLiteTable>(
  table: Table,
  rows: readonly Table['$inferSelect'][],
): SQL {
  const keys = Object.keys(getTableColumns(table));
  const json = JSON.stringify(rows.map((row) => keys.map((key) => row[key])));
  const values = keys.map((_, index) => sql.raw(`value ->> ${index}`));
  // Without a `where`, SQLite reads the `on` of a following `on conflict` as a join condition.
  return sql`select ${sql.join(values, sql`, `)} from json_each(${json}) where true`;
}

/** The `set` of an upsert that replaces every column. */
export function getExcludedColumns(table: SQLiteTable): Record<string, SQL> {
  return Object.fromEntries(
    Object.entries(getTableColumns(table)).map(([key, column]) => [
      key,
      sql`excluded.${sql.identifier(toSnakeCase(column.name))}`,
    ]),
  );
}

export function isInList(column: SQLiteColumn, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}
