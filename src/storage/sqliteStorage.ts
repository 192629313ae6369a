import type { DatabaseDriver } from "@/device/database";

import type { DiaryStorage, StorageOperation } from "./diaryStorage";
import { migrateDatabase } from "./migrate";
import { MIGRATIONS } from "./migrations";
import { createRepositories } from "./repositories";
import {
  copySnapshot,
  isCorrupt,
  takeSnapshot,
  type OpenDatabase,
  type Snapshot
} from "./snapshot";
import { TaskQueue } from "./taskQueue";
import { runTransaction } from "./transaction";

/** Reads share the write queue, because a query issued during a transaction would join it. */
export class SqliteStorage implements DiaryStorage {
  private readonly queue = new TaskQueue();
  private database: OpenDatabase | null = null;

  constructor(private readonly driver: DatabaseDriver) {}

  open(beforeCreate?: () => Promise<void>): Promise<void> {
    return this.queue.enqueue(async () => {
      if (this.database) return;
      const connection = await this.driver.open();
      try {
        await migrateDatabase(connection, MIGRATIONS, beforeCreate);
      } catch (error) {
        await connection.close();
        throw error;
      }
      this.database = { connection, repositories: createRepositories(connection) };
    });
  }

  read<Result>(operation: StorageOperation<Result>): Promise<Result> {
    return this.runExclusive(({ repositories }) => operation(repositories));
  }

  write<Result>(operation: StorageOperation<Result>): Promise<Result> {
    return this.runExclusive(({ connection, repositories }) =>
      runTransaction(connection, () => operation(repositories))
    );
  }

  isOpen(): boolean {
    return this.database !== null;
  }

  isCorrupt(): Promise<boolean> {
    return this.runExclusive(({ connection }) => isCorrupt(connection));
  }

  takeSnapshot(): Promise<Snapshot> {
    return this.runExclusive(takeSnapshot);
  }

  replaceWith(snapshot: OpenDatabase): Promise<void> {
    return this.queue.enqueue(async () => {
      if (this.database) return copySnapshot(snapshot, this.database.connection);

      await this.driver.quarantine();
      const connection = await this.driver.open();
      await copySnapshot(snapshot, connection).finally(() => connection.close());
    });
  }

  close(): Promise<void> {
    return this.queue.enqueue(async () => {
      await this.database?.connection.close();
      this.database = null;
    });
  }

  private runExclusive<Result>(
    task: (database: OpenDatabase) => Promise<Result>
  ): Promise<Result> {
    return this.queue.enqueue(() => {
      if (!this.database)
        throw new Error("SqliteStorage was used before open() resolved");
      return task(this.database);
    });
  }
}
