import type { DatabaseDriver, SqlConnection } from "@/device/database";
import type { PhotoFiles } from "@/domain/photo";

import { migrateDatabase, readSchemaVersion } from "./migrate";
import { createRepositories, type Repositories } from "./repositories";

/** By table name. */
export type RowCounts = Record<string, number>;

export interface OpenDatabase {
  connection: SqlConnection;
  repositories: Repositories;
}

/** A copy of the database, with the facts that were read from it at the same moment. */
export interface Snapshot {
  bytes: Uint8Array;
  schemaVersion: number;
  counts: RowCounts;
  photos: PhotoFiles[];
}

async function countRows(connection: SqlConnection): Promise<RowCounts> {
  const counts: RowCounts = {};
  for (const [name] of await connection.runQuery(
    "SELECT name FROM sqlite_master WHERE type = 'table' ORDER BY name"
  )) {
    const [row] = await connection.runQuery(
      `SELECT count(*) FROM "${String(name).replaceAll('"', '""')}"`
    );
    counts[String(name)] = Number(row?.[0]);
  }
  return counts;
}

async function assertRowCounts(
  connection: SqlConnection,
  expectedCounts: RowCounts
): Promise<void> {
  const actualCounts = await countRows(connection);
  for (const [table, expected] of Object.entries(expectedCounts)) {
    if (actualCounts[table] !== expected)
      throw new Error(
        `Table ${table} has ${actualCounts[table]} rows, expected ${expected}`
      );
  }
}

export async function isCorrupt(connection: SqlConnection): Promise<boolean> {
  try {
    const [row] = await connection.runQuery("PRAGMA quick_check");
    return row?.[0] !== "ok";
  } catch (error) {
    // Severe damage fails the check itself with SQLITE_CORRUPT.
    if (String(error).includes("malformed")) return true;
    throw error;
  }
}

export async function takeSnapshot({
  connection,
  repositories
}: OpenDatabase): Promise<Snapshot> {
  return {
    bytes: await connection.serialize(),
    schemaVersion: await readSchemaVersion(connection),
    counts: await countRows(connection),
    photos: await repositories.photos.listFiles()
  };
}

/** Opens `bytes` in memory, apart from the live database, then checks and migrates it. */
export async function openSnapshot(
  driver: DatabaseDriver,
  bytes: Uint8Array,
  expectedCounts: RowCounts
): Promise<OpenDatabase> {
  const connection = await driver.deserialize(bytes);
  try {
    if (await isCorrupt(connection))
      throw new Error("The snapshot failed PRAGMA quick_check");
    if ((await readSchemaVersion(connection)) === 0)
      throw new Error("The snapshot has user_version 0");
    await assertRowCounts(connection, expectedCounts);
    await migrateDatabase(connection);
    return { connection, repositories: createRepositories(connection) };
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/** Overwrites `destination` with `source`, and verifies it because a failed copy may not reject. */
export async function copySnapshot(
  source: OpenDatabase,
  destination: SqlConnection
): Promise<void> {
  const expectedCounts = await countRows(source.connection);
  const { restoreId: expectedId } = await source.repositories.settings.get();
  await destination.copyFrom(source.connection);

  await assertRowCounts(destination, expectedCounts);
  // The counts alone cannot tell two diaries of the same size apart.
  const { restoreId } = await createRepositories(destination).settings.get();
  if (restoreId !== expectedId)
    throw new Error(`restoreId is ${restoreId} after the copy, expected ${expectedId}`);
}
