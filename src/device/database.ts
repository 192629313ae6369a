export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  runQuery(statement: string, parameters?: SqlValue[]): Promise<SqlValue[][]>;
  /** Runs any number of statements that have no parameters. */
  runScript(script: string): Promise<void>;
  close(): Promise<void>;
}

export interface DatabaseDriver {
  open(): Promise<SqlConnection>;
}
