import type { SqlConnection } from "@/device/database";

import { MIGRATIONS } from "./migrations";
import { runTransaction } from "./transaction";

export class NewerSchemaError extends Error {}

/** Returns 0 for a database that was just created. */
export async function readSchemaVersion(connection: SqlConnection): Promise<number> {
  const [row] = await connection.runQuery("PRAGMA user_version");
  return Number(row?.[0]);
}

/** Applies the pending `migrations` in one transaction, then sets the connection's pragmas. */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations = MIGRATIONS,
  beforeCreate?: () => Promise<void>
): Promise<void> {
  const version = await readSchemaVersion(connection);
  if (version > migrations.length) {
    throw new NewerSchemaError(
      `user_version ${version} exceeds the supported version ${migrations.length}`
    );
  }

  if (version === 0) await beforeCreate?.();
  if (version < migrations.length) {
    // A table rebuild drops the old table, which cascades while foreign keys are on.
    // The pragma has no effect inside a transaction, so it must precede BEGIN.
    await connection.runScript("PRAGMA foreign_keys = OFF");
    await runTransaction(connection, async () => {
      for (const script of migrations.slice(version)) await connection.runScript(script);
      const violations = await connection.runQuery("PRAGMA foreign_key_check");
      if (violations.length > 0) {
        throw new Error(`Migration left ${violations.length} foreign key violations`);
      }
      await connection.runScript(`PRAGMA user_version = ${migrations.length}`);
    });
  }

  await connection.runScript("PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON");
}
