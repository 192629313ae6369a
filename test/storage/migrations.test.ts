import { migrateDatabase } from "@/storage/migrate";

import { MemoryDatabase } from "../support/memoryDatabase";

const CREATE_TABLES = `
  CREATE TABLE parents (id TEXT PRIMARY KEY);
  CREATE TABLE children (parent_id TEXT REFERENCES parents (id) ON DELETE CASCADE);
  INSERT INTO parents VALUES ('p');
  INSERT INTO children VALUES ('p');`;

const REBUILD_PARENTS = `
  PRAGMA foreign_keys = OFF;
  CREATE TABLE new_parents (id TEXT PRIMARY KEY, name TEXT);
  INSERT INTO new_parents (id) SELECT id FROM parents;
  DROP TABLE parents;
  ALTER TABLE new_parents RENAME TO parents;
  PRAGMA foreign_keys = ON;`;

let database;
let connection;

beforeEach(async () => {
  database = new MemoryDatabase();
  connection = await database.open();
  await migrateDatabase(connection, [CREATE_TABLES]);
});

test("rebuilding a parent table keeps its children", async () => {
  await migrateDatabase(connection, [CREATE_TABLES, REBUILD_PARENTS]);
  expect(database.listRows("children")).toHaveLength(1);
});

test("a migration that breaks a foreign key is rolled back", async () => {
  await expect(
    migrateDatabase(connection, [CREATE_TABLES, "DELETE FROM parents"])
  ).rejects.toThrow("foreign key violations");
  expect(database.listRows("parents")).toHaveLength(1);
  expect(await connection.runQuery("PRAGMA user_version")).toEqual([[1]]);
});

test.each(["foreign_keys", "secure_delete"])("%s is on after opening", async (pragma) => {
  expect(await connection.runQuery(`PRAGMA ${pragma}`)).toEqual([[1]]);
});
