import { deleteDatabaseAsync } from "expo-sqlite";

import type { DatabaseDriver } from "@/device/database";
import {
  DATABASE_FILE_NAME,
  deserializeConnection,
  openConnection
} from "@/device/expo/sqlite";

/** Real expo-sqlite. Its browser build cannot rename a file, so `quarantine` deletes it. */
export const browserDatabase: DatabaseDriver = {
  open: openConnection,
  deserialize: deserializeConnection,
  quarantine: () => deleteDatabaseAsync(DATABASE_FILE_NAME),
  deleteAll: () => deleteDatabaseAsync(DATABASE_FILE_NAME)
};
