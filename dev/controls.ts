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
  serializeDatabase(): Promise<Uint8Array>;
}

declare global {
  interface Window {
    cloche: DevControls;
  }
}

export function createDevControls(device: DevDevice): DevControls {
  const { clock, database, lifecycle, notifier } = device;
  return {
    device,
    moveClock(time) {
      clock.setTime(time === null ? new Date() : new Date(time));
      notifier.deliverDue(clock.getNow());
      lifecycle.emit("active");
    },
    loadDemoDiary: () => loadDemoDiary(device),
    loadDatabase: async (bytes) =>
      (await database.open()).copyFrom(await database.deserialize(bytes)),
    serializeDatabase: async () => (await database.open()).serialize()
  };
}
