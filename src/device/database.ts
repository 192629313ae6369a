export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  runQuery(statement: string, parameters?: SqlValue[]): Promise<SqlValue[][]>;
  /** Runs any number of statements that have no parameters. */
  runScript(script: string): Promise<void>;
  serialize(): Promise<Uint8Array>;
  /** Overwrites this database with `source`, atomically. Android does not report every failure. */
  copyFrom(source: SqlConnection): Promise<void>;
  close(): Promise<void>;
}

export interface DatabaseDriver {
  open(): Promise<SqlConnection>;
  /** Opens a serialized database in memory. */
  deserialize(bytes: Uint8Array): Promise<SqlConnection>;
  /** Renames the closed database, so that the next `open` creates a new one. */
  quarantine(): Promise<void>;
  /** Deletes the closed database, and those that were quarantined. */
  deleteAll(): Promise<void>;
}

/** Starts the first `open` at once, so that it overlaps module evaluation and the first render. */
export function openEagerly(driver: DatabaseDriver): DatabaseDriver {
  const firstConnection = driver.open();
  // The rejection is handled later, by the caller that receives this promise.
  firstConnection.catch(() => undefined);
  const pendingConnections = [firstConnection];
  return { ...driver, open: () => pendingConnections.pop() ?? driver.open() };
}
