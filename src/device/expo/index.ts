import { preventAutoHideAsync } from "expo-splash-screen";

import type { Device } from "..";
import { createDatabaseDriver } from "./database";
import { locator } from "./location";
import { clock, lifecycle, random } from "./system";

export function createExpoDevice(): Device {
  void preventAutoHideAsync();
  return { clock, database: createDatabaseDriver(), lifecycle, locator, random };
}
