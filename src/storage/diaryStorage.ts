import type { Repositories } from "./repositories";
import type { OpenDatabase, Snapshot } from "./snapshot";

export type StorageOperation<Result> = (repositories: Repositories) => Promise<Result>;

/** The app's only access to stored records. Operations never overlap. */
export interface DiaryStorage {
  /**
   * Opens and migrates the database. A rejection leaves the file unmodified.
   * `beforeCreate` runs when there is no database yet, and can reject to prevent one.
   */
  open(beforeCreate?: () => Promise<void>): Promise<void>;
  read<Result>(operation: StorageOperation<Result>): Promise<Result>;
  /** Runs `operation` in one transaction, which is rolled back if it rejects. */
  write<Result>(operation: StorageOperation<Result>): Promise<Result>;
  isOpen(): boolean;
  isCorrupt(): Promise<boolean>;
  takeSnapshot(): Promise<Snapshot>;
  /** Replaces every record in one step. A database that is not open is quarantined first. */
  replaceWith(snapshot: OpenDatabase): Promise<void>;
  close(): Promise<void>;
}
