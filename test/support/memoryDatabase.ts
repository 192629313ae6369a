import Database from "better-sqlite3";

import type { DatabaseDriver, SqlConnection, SqlValue } from "@/device/database";

function openSqlite(bytes?: Uint8Array): Database.Database {
  const sqlite = new Database(bytes ? Buffer.from(bytes) : ":memory:");
  // better-sqlite3 enables foreign keys by default; expo-sqlite does not.
  sqlite.pragma("foreign_keys = OFF");
  return sqlite;
}

/** Real SQLite, in memory. It is its own connection, and its data outlives `close`. */
export class MemoryDatabase implements DatabaseDriver, SqlConnection {
  quarantined: Database.Database[] = [];

  constructor(public sqlite = openSqlite()) {}

  async open(): Promise<SqlConnection> {
    return this;
  }

  async deserialize(bytes: Uint8Array): Promise<SqlConnection> {
    return new MemoryDatabase(openSqlite(bytes));
  }

  async quarantine() {
    this.quarantined.push(this.sqlite);
    this.sqlite = openSqlite();
  }

  async deleteAll() {
    this.quarantined = [];
    this.sqlite = openSqlite();
  }

  async runQuery(source: string, parameters: SqlValue[] = []) {
    const statement = this.sqlite.prepare(source);
    if (statement.reader) return statement.raw().all(parameters) as SqlValue[][];
    statement.run(parameters);
    return [];
  }

  async runScript(script: string) {
    this.sqlite.exec(script);
  }

  async serialize() {
    return this.sqlite.serialize();
  }

  async copyFrom(source: SqlConnection) {
    this.sqlite = openSqlite(await source.serialize());
    this.sqlite.pragma("foreign_keys = ON");
  }

  async close() {}

  listRows(table: string): unknown[] {
    return this.sqlite.prepare(`SELECT * FROM ${table}`).all();
  }

  /** The rows of every table, except the state that belongs to one phone. */
  dumpRecords() {
    const phoneSettings = [
      "lastTab",
      "lastBackupAt",
      "firstUnsavedChangeAt",
      "restoreId",
      "lockOn",
      "lockTimeoutMin"
    ];
    const tables = this.sqlite
      .prepare(
        "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT IN ('notifications', 'pending_deletions')"
      )
      .pluck()
      .all() as string[];
    const settings = (this.listRows("settings") as { key: string }[]).filter(
      ({ key }) => !phoneSettings.includes(key)
    );
    return {
      ...Object.fromEntries(tables.map((table) => [table, this.listRows(table)])),
      settings
    };
  }

  /** Makes every later insert into `table` fail. */
  rejectInserts(table: string): void {
    this.sqlite.exec(
      `CREATE TRIGGER reject_${table} BEFORE INSERT ON ${table} BEGIN SELECT RAISE(ABORT, 'injected failure'); END`
    );
  }
}
