import type { Device } from "@/device";
import type { DiaryStorage } from "@/storage/diaryStorage";
import { SqliteStorage } from "@/storage/sqliteStorage";

import { AppLock } from "./lock/appLock";
import { NotificationReconciler } from "./reminders/reconciler";
import { Vault } from "./vault/vault";

/** The dependencies that endpoints and thunks receive. */
export interface Services {
  device: Device;
  storage: DiaryStorage;
  vault: Vault;
  lock: AppLock;
  reconciler: NotificationReconciler;
}

export function createServices(device: Device): Services {
  const storage = new SqliteStorage(device.database);
  return {
    device,
    storage,
    vault: new Vault(device, storage),
    lock: new AppLock(device, storage),
    reconciler: new NotificationReconciler(device, storage)
  };
}
