import type { Device } from "@/device";
import { createDatabaseDriver } from "@/device/expo/database";
import { locator } from "@/device/expo/location";
import { random } from "@/device/expo/system";

import { AdjustableClock } from "./standIns/clock";
import { ManualLifecycle } from "./standIns/lifecycle";

export interface DevDevice extends Device {
  clock: AdjustableClock;
  lifecycle: ManualLifecycle;
}

/** Combines the real adapters that work in a browser with stand-ins for the others. */
export function createDevDevice(): DevDevice {
  return {
    clock: new AdjustableClock(localStorage),
    database: createDatabaseDriver(),
    lifecycle: new ManualLifecycle(),
    locator,
    random
  };
}
