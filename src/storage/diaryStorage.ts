import type { Repositories } from "./repositories";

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
}
