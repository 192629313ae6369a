import {
  backupDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase
} from "expo-sqlite";

import type { SqlConnection, SqlValue } from "../database";

export const DATABASE_FILE_NAME = "cloche.db";

class ExpoConnection implements SqlConnection {
  constructor(private readonly database: SQLiteDatabase) {}

  async runQuery(source: string, parameters: SqlValue[] = []): Promise<SqlValue[][]> {
    const statement = await this.database.prepareAsync(source);
    try {
      const result =
        await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
      return await result.getAllAsync();
    } finally {
      // Finalizing a failed statement rejects too, which would mask the original error.
      await statement.finalizeAsync().catch(() => undefined);
    }
  }

  runScript(script: string): Promise<void> {
    return this.database.execAsync(script);
  }

  serialize(): Promise<Uint8Array> {
    return this.database.serializeAsync();
  }

  copyFrom(source: ExpoConnection): Promise<void> {
    return backupDatabaseAsync({
      sourceDatabase: source.database,
      destDatabase: this.database
    });
  }

  close(): Promise<void> {
    return this.database.closeAsync();
  }
}

export async function openConnection(directoryUri?: string): Promise<SqlConnection> {
  // A recreated Android activity opens the database again. The default connection is shared and
  // reference-counted, so it would survive `close` and keep serving a deleted file.
  return new ExpoConnection(
    await openDatabaseAsync(DATABASE_FILE_NAME, { useNewConnection: true }, directoryUri)
  );
}

export async function deserializeConnection(bytes: Uint8Array): Promise<SqlConnection> {
  return new ExpoConnection(await deserializeDatabaseAsync(bytes));
}
