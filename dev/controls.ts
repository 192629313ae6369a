import {
  backupDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync
} from "expo-sqlite";

import { DATABASE_FILE_NAME } from "@/device/expo/database";

import { loadDemoDiary } from "./demo";
import type { DevDevice } from "./device";

export interface DevControls {
  device: DevDevice;
  /** Sets the clock to `time` (null restores the real time) and notifies the app. */
  moveClock(time: string | number | null): void;
  /** Adds the demo records. The app shows them after a reload. */
  loadDemoDiary(): Promise<void>;
  /** Replaces the database with a serialized one. The app shows it after a reload. */
  loadDatabase(bytes: Uint8Array): Promise<void>;
}

declare global {
  interface Window {
    cloche: DevControls;
  }
}

export function createDevControls(device: DevDevice): DevControls {
  return {
    device,
    moveClock(time) {
      device.clock.setTime(time === null ? new Date() : new Date(time));
      device.notifier.deliverDue(device.clock.getNow());
      device.lifecycle.emit("active");
    },
    loadDemoDiary: () => loadDemoDiary(device),
    async loadDatabase(bytes) {
      await backupDatabaseAsync({
        sourceDatabase: await deserializeDatabaseAsync(bytes),
        destDatabase: await openDatabaseAsync(DATABASE_FILE_NAME)
      });
    }
  };
}
