import type { SqlConnection } from "@/device/database";

import { MIGRATIONS } from "./migrations";
import { runTransaction } from "./transaction";

export class NewerSchemaError extends Error {}

/** Applies the pending `migrations` in one transaction, then sets the connection's pragmas. */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations = MIGRATIONS
): Promise<void> {
  const [versionRow] = await connection.runQuery("PRAGMA user_version");
  const version = Number(versionRow?.[0]);
  if (version > migrations.length) {
    throw new NewerSchemaError(
      `user_version ${version} exceeds the supported version ${migrations.length}`
    );
  }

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
