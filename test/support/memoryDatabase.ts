import Database from "better-sqlite3";

import type { DatabaseDriver, SqlConnection, SqlValue } from "@/device/database";

export function wrapSqlite(database: Database.Database): SqlConnection {
  return {
    async runQuery(source, parameters = []) {
      const statement = database.prepare(source);
      if (statement.reader) return statement.raw().all(parameters) as SqlValue[][];
      statement.run(parameters);
      return [];
    },
    runScript: async (script) => void database.exec(script),
    // The data must outlive the connection, as a file's would.
    close: async () => undefined
  };
}

/** Real SQLite, in memory. */
export class MemoryDatabase implements DatabaseDriver {
  constructor(public sqlite = new Database(":memory:")) {
    // better-sqlite3 enables foreign keys by default; expo-sqlite does not.
    sqlite.pragma("foreign_keys = OFF");
  }

  async open(): Promise<SqlConnection> {
    return wrapSqlite(this.sqlite);
  }

  listRows(table: string): unknown[] {
    return this.sqlite.prepare(`SELECT * FROM ${table}`).all();
  }

  /** Makes every later insert into `table` fail. */
  rejectInserts(table: string): void {
    this.sqlite.exec(
      `CREATE TRIGGER reject_${table} BEFORE INSERT ON ${table} BEGIN SELECT RAISE(ABORT, 'injected failure'); END`
    );
  }
}
