import type { SqlConnection } from "@/device/database";

export async function runTransaction<Result>(
  connection: SqlConnection,
  operation: () => Promise<Result>
): Promise<Result> {
  await connection.runScript("BEGIN IMMEDIATE");
  try {
    const result = await operation();
    await connection.runScript("COMMIT");
    return result;
  } catch (error) {
    // After SQLITE_FULL or an I/O error, SQLite has already rolled back and ROLLBACK rejects.
    await connection.runScript("ROLLBACK").catch(() => undefined);
    throw error;
  }
}
