import type { Device } from "@/device";
import type { DiaryStorage } from "@/storage/diaryStorage";
import { SqliteStorage } from "@/storage/sqliteStorage";

/** The dependencies that endpoints and thunks receive. */
export interface Services {
  device: Device;
  storage: DiaryStorage;
}

export function createServices(device: Device): Services {
  return { device, storage: new SqliteStorage(device.database) };
}
