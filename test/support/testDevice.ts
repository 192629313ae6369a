import { randomUUID } from "node:crypto";

import type { Device } from "@/device";
import type { LatitudeResult } from "@/device/location";
import { createServices } from "@/services";

import { AdjustableClock } from "../../dev/standIns/clock";
import type { KeyValueStore } from "../../dev/standIns/keyValueStore";
import { ManualLifecycle } from "../../dev/standIns/lifecycle";
import { MemoryDatabase } from "./memoryDatabase";

export function createMemoryStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
    removeItem: (key) => void values.delete(key)
  };
}

export function createTestDevice() {
  const clock = new AdjustableClock(createMemoryStore());
  clock.setTime(new Date("2027-01-07T12:00"));
  return {
    clock,
    database: new MemoryDatabase(),
    lifecycle: new ManualLifecycle(),
    locator: {
      readLatitude: async (): Promise<LatitudeResult> => ({ status: "denied" })
    },
    random: { createId: (): string => randomUUID() }
  } satisfies Device;
}

export async function openTestServices(device = createTestDevice()) {
  const services = createServices(device);
  await services.storage.open();
  return { ...services, device };
}
