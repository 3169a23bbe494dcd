import type { SQLiteDatabase } from 'expo-sqlite';
import type { Database as SqlJsDatabase, SqlValue } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

const WRITE_STATEMENT_PATTERN = /^\s*(insert|update|delete)/i;

/** sql.js behind the part of expo-sqlite's interface that Drizzle's Expo driver and the app call. */
export class InMemoryDatabase {
  shouldFailWrites = false;
  onWrite: (() => void) | undefined;
  private readonly connection: SqlJsDatabase;

  private constructor(connection: SqlJsDatabase) {
    this.connection = connection;
  }

  static async create(bytes?: Uint8Array): Promise<InMemoryDatabase> {
    const { Database } = await initSqlJs();
    return new InMemoryDatabase(new Database(bytes));
  }

  asClient(): SQLiteDatabase {
    return this as unknown as SQLiteDatabase;
  }

  exportBytes(): Uint8Array {
    const bytes = this.connection.export();
    // sql.js reopens the connection to export it, which resets the pragmas.
    this.execSync('PRAGMA foreign_keys = ON');
    return bytes;
  }

  execSync(sql: string): void {
    this.connection.exec(sql);
  }

  getAllSync(sql: string, parameters: SqlValue[] = []): object[] {
    const { columns, values } = this.execute(sql, parameters);
    return values.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])));
  }

  prepareSync(sql: string): object {
    return {
      executeSync: (parameters: SqlValue[]) => {
        const rows = this.getAllSync(sql, parameters);
        return { changes: this.connection.getRowsModified(), getAllSync: () => rows };
      },
      executeForRawResultSync: (parameters: SqlValue[]) => {
        const { values } = this.execute(sql, parameters);
        return { getAllSync: () => values };
      },
    };
  }

  private execute(sql: string, parameters: SqlValue[]): { columns: string[]; values: SqlValue[][] } {
    const isWrite = WRITE_STATEMENT_PATTERN.test(sql);
    if (isWrite && this.shouldFailWrites) throw new Error('database or disk is full');
    const [result] = this.connection.exec(sql, parameters);
    if (isWrite) this.onWrite?.();
    return result ?? { columns: [], values: [] };
  }
}
