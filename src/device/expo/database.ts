import { File, type Directory } from "expo-file-system";

import type { DatabaseDriver } from "../database";
import { DATABASE_FILE_NAME, deserializeConnection, openConnection } from "./sqlite";

/** A rollback journal must stay beside its database, or SQLite would apply it to the new one. */
const FILE_SUFFIXES = ["-journal", ""];

export function createDatabaseDriver(directory: Directory): DatabaseDriver {
  return {
    open: () => openConnection(directory.uri),
    deserialize: deserializeConnection,
    async quarantine() {
      const newName = `${DATABASE_FILE_NAME}.unreadable-${Date.now()}`;
      for (const suffix of FILE_SUFFIXES) {
        const file = new File(directory, DATABASE_FILE_NAME + suffix);
        if (file.exists) file.rename(newName + suffix);
      }
    },
    async deleteAll() {
      for (const entry of directory.list()) {
        if (entry.name.startsWith(DATABASE_FILE_NAME)) entry.delete();
      }
    }
  };
}
