import { randomBytes, randomUUID } from "node:crypto";

import type { Device } from "@/device";
import type { LatitudeResult } from "@/device/location";
import { createServices } from "@/services";

import { createStandIns } from "../../dev/standIns";
import type { KeyValueStore } from "../../dev/standIns/keyValueStore";
import { MemoryDatabase } from "./memoryDatabase";
import { MemoryFiles } from "./memoryFiles";
import { buildPlant, buildProject } from "./records";

function createMemoryStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
    removeItem: (key) => void values.delete(key)
  };
}

export function createTestDevice() {
  const standIns = createStandIns(createMemoryStore());
  const cache = new MemoryFiles();
  standIns.clock.setTime(new Date("2027-01-07T12:00"));

  return {
    ...standIns,
    cache,
    database: new MemoryDatabase(),
    files: new MemoryFiles(),
    imageEncoder: {
      // Copies the file with its metadata, which is the worst case for the filter.
      async encodeImage(uri: string) {
        await cache.writeFile(`${uri}-encoded`, await cache.readFile(uri));
        return `${uri}-encoded`;
      }
    },
    imagePicker: { pickImages: async () => [], takePendingImages: async () => [] },
    locator: {
      readLatitude: async (): Promise<LatitudeResult> => ({ status: "denied" })
    },
    random: {
      createId: (): string => randomUUID(),
      createBytes: (length: number) => new Uint8Array(randomBytes(length))
    },
    documents: {
      pickDocument: async () => null,
      saveToDirectory: async () => null,
      share: async () => undefined
    },
    clipboard: { copyText: async () => undefined },
    viewCapture: { capturePng: async () => "" },
    printer: { printHtml: async () => undefined },
    scanner: { requestPermission: async () => false, Viewfinder: () => null }
  } satisfies Device;
}

export async function openTestServices(device = createTestDevice()) {
  const services = createServices(device);
  await services.storage.open();
  return { ...services, device };
}

/** Opens a diary that holds the default project and plant of records.ts. */
export async function openSeededServices() {
  const services = await openTestServices();
  await services.storage.write(async ({ projects, plants }) => {
    await projects.save(buildProject());
    await plants.save(buildPlant());
  });
  return services;
}
