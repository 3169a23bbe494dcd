import { drizzle, type ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite/driver';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

import migrations from './migrations/migrations';

export type Database = ExpoSQLiteDatabase;

/** Migrates `client` to the current schema. A failure rejects and leaves the file in place. */
export async function openAppDatabase(client: SQLiteDatabase): Promise<Database> {
  const database = drizzle(createCachingClient(client), { casing: 'snake_case' });
  // With foreign keys on, a migration that recreates a table would delete its child rows.
  client.execSync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = OFF;');
  const changeCountBefore = getChangeCount(client);
  await migrate(database, migrations);
  // The check reads every child row, so it runs only after a migration.
  if (getChangeCount(client) !== changeCountBefore) {
    assertForeignKeys(client);
  }
  client.execSync('PRAGMA foreign_keys = ON;');
  return database;
}

/**
 * Drizzle's driver calls only `prepareSync` and never finalizes a statement, while expo-sqlite keeps each one until
 * the connection closes. One statement for each SQL text keeps that memory bounded.
 */
function createCachingClient(client: SQLiteDatabase): SQLiteDatabase {
  const statementsBySql = new Map<string, SQLiteStatement>();

  function prepareSync(sql: string): SQLiteStatement {
    const statement = statementsBySql.get(sql) ?? client.prepareSync(sql);
    statementsBySql.set(sql, statement);
    return statement;
  }

  return { prepareSync } as SQLiteDatabase;
}

function getChangeCount(client: SQLiteDatabase): number | undefined {
  return client.getAllSync<{ count: number }>('SELECT total_changes() AS count')[0]?.count;
}

function assertForeignKeys(client: SQLiteDatabase): void {
  const violationCount = client.getAllSync('PRAGMA foreign_key_check').length;
  if (violationCount > 0) {
    throw new Error(`foreign_key_check must report no rows after migration, received ${violationCount}`);
  }
}
