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
  await migrate(database, migrations);
  verifyMigrations(client);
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

/** The check reads every child row, so `user_version` records the number of migrations that have passed it. */
function verifyMigrations(client: SQLiteDatabase): void {
  const migrationCount = migrations.journal.entries.length;
  const [row] = client.getAllSync<{ user_version: number }>('PRAGMA user_version');
  if (row?.user_version === migrationCount) return;

  const violationCount = client.getAllSync('PRAGMA foreign_key_check').length;
  if (violationCount > 0) {
    throw new Error(`foreign_key_check must report no rows after migration, received ${violationCount}`);
  }
  client.execSync(`PRAGMA user_version = ${migrationCount}`);
}
