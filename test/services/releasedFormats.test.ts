import { readFileSync } from "node:fs";
import { crc32 } from "node:zlib";

import { getPhotoPath } from "@/services/vault/paths";

import { restoreBytes } from "../support/backups";
import { openTestServices } from "../support/testDevice";

// Made by version 1.0.0 from the demo diary. Never regenerate it: add a file per format version.
const BACKUP_V1 = readFileSync("test/fixtures/backup-v1.cloche");

let services;
let manifest;

beforeAll(async () => {
  services = await openTestServices();
  ({ manifest } = await restoreBytes(services, BACKUP_V1));
});

test("a version 1 backup restores every kind of record", async () => {
  // A restore writes this phone's own state to these two tables.
  const expectedCounts = Object.fromEntries(
    Object.entries(manifest.counts).filter(
      ([table]) => table !== "settings" && table !== "pending_deletions"
    )
  );
  expect(Object.values(expectedCounts)).not.toContain(0);
  expect((await services.storage.takeSnapshot()).counts).toMatchObject(expectedCounts);
});

test("a version 1 backup's records keep their values and relations", async () => {
  expect(await services.storage.read(({ plants }) => plants.list({}))).toContainEqual(
    expect.objectContaining({
      name: "Lemon, first run",
      projectName: "Flower tent",
      flowerStart: "2026-10-14",
      yieldG: 86,
      strain: expect.objectContaining({ name: "Lemon Drift" })
    })
  );
});

test("a version 1 backup's photos keep their bytes", async () => {
  const photos = await services.storage.read((repositories) =>
    repositories.photos.listFiles()
  );
  const checksums = photos.map(({ id }) =>
    crc32(services.device.files.contents.get(getPhotoPath(id, "full")))
  );
  expect(checksums).toEqual(photos.map(({ full }) => full.crc));
});
