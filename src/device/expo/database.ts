import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";

import type { DatabaseDriver, SqlConnection, SqlValue } from "../database";

export const DATABASE_FILE_NAME = "cloche.db";

function wrapDatabase(database: SQLiteDatabase): SqlConnection {
  return {
    async runQuery(source, parameters = []) {
      const statement = await database.prepareAsync(source);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        // Finalizing a failed statement rejects too, which would mask the original error.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
    runScript: (script) => database.execAsync(script),
    close: () => database.closeAsync()
  };
}

export function createDatabaseDriver(directory?: string): DatabaseDriver {
  return {
    open: async () =>
      wrapDatabase(await openDatabaseAsync(DATABASE_FILE_NAME, {}, directory))
  };
}
