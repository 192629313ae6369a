import { crc32 } from "node:zlib";

import { saveEntry } from "@/services/journal";
import { stagePhotos } from "@/services/vault/importPhotos";
import { deleteTemporaryFiles } from "@/services/vault/temporaryFiles";

import { createTaggedJpeg } from "../support/images";
import { pickImage, savePhotoEntry } from "../support/photos";
import { buildEntry } from "../support/records";
import { openSeededServices, openTestServices } from "../support/testDevice";

let services;
let device;
let vault;

beforeEach(async () => {
  services = await openSeededServices();
  ({ device, vault } = services);
});

test("a saved photo leaves its two vault files and no temporary copy", async () => {
  const id = await savePhotoEntry(services);
  expect(device.files.listPaths()).toEqual([
    `photos/${id}.jpg`,
    `photos/${id}.thumb.jpg`
  ]);
  expect(device.cache.listPaths()).toEqual([]);
});

test("a photo's row records its file's size and CRC-32", async () => {
  const id = await savePhotoEntry(services);
  const bytes = await device.files.readFile(`photos/${id}.jpg`);
  expect((await services.storage.read(({ photos }) => photos.get(id))).full).toEqual({
    size: bytes.length,
    crc: crc32(bytes)
  });
});

test("a batch skips oversized and unreadable images and stages the rest", async () => {
  const images = [
    pickImage(device, { fileName: "huge.jpg", width: 11_000, height: 10_001 }),
    pickImage(device, { fileName: "broken.jpg" }),
    pickImage(device)
  ];
  await device.cache.writeFile(images[1].uri, Buffer.from("not an image"));

  const { photoIds, failureMessages } = await stagePhotos(vault, images);
  expect(photoIds).toHaveLength(1);
  expect(failureMessages).toEqual([
    expect.stringContaining("huge.jpg is over 110 megapixels"),
    expect.stringContaining("broken.jpg couldn't be read")
  ]);
  expect(device.cache.listPaths()).toEqual([]);
});

test("a failed save leaves the photo staged and nothing in the vault", async () => {
  device.database.rejectInserts("photos");
  await expect(savePhotoEntry(services)).rejects.toThrow();
  expect(await device.files.listFiles("photos")).toEqual([]);
  expect(await device.files.listFiles("staging")).toHaveLength(2);
});

test("after a crash between the files and their row, the next launch deletes the files", async () => {
  const id = await vault.stagePhoto(pickImage(device));
  await new Promise((onCrash) =>
    vault.addFiles([id], async () => {
      await device.files.writeFile(`photos/${id}.jpg`, Buffer.from("partial"));
      await new Promise(() => onCrash());
    })
  );

  const relaunched = await openTestServices(device);
  await deleteTemporaryFiles(relaunched);
  await relaunched.vault.purgeDeletedPhotos();
  expect(device.files.listPaths()).toEqual([]);
});

test.each([
  ["entries", "entry"],
  ["plants", "lemon"],
  ["projects", "tent"]
])("deleting the owner from %s deletes the photo's files", async (repository, id) => {
  await savePhotoEntry(services, { plantIds: ["lemon"] });
  await services.storage.write((repositories) => repositories[repository].delete(id));
  await vault.purgeDeletedPhotos();
  expect(device.files.listPaths()).toEqual([]);
});

test("removing a photo from one entry leaves the photos of the others", async () => {
  const keptId = await savePhotoEntry(services, { id: "other" });
  await savePhotoEntry(services);
  await saveEntry(services, buildEntry({ note: "No photo" }));
  await vault.purgeDeletedPhotos();
  expect(await device.files.listFiles("photos")).toEqual([
    `${keptId}.jpg`,
    `${keptId}.thumb.jpg`
  ]);
});

test("a file that no row references is never deleted", async () => {
  await device.files.writeFile("photos/unreferenced.jpg", createTaggedJpeg());
  await deleteTemporaryFiles(services);
  await vault.purgeDeletedPhotos();
  expect(device.files.listPaths()).toEqual(["photos/unreferenced.jpg"]);
});

test("the picker's pending photo is saved before the cache is cleared", async () => {
  const image = pickImage(device);
  device.imagePicker.takePendingImages = async () => [image];
  await deleteTemporaryFiles(services);
  expect(device.database.listRows("photos")).toHaveLength(1);
});

test("a plant's latest photo follows the entry's time", async () => {
  const latestPhotoId = await savePhotoEntry(services, { plantIds: ["lemon"] });
  await savePhotoEntry(services, {
    id: "backdated",
    plantIds: ["lemon"],
    at: "2026-12-20T10:00:00.000Z"
  });
  expect(
    await services.storage.read(({ plants }) => plants.findSummary("lemon"))
  ).toMatchObject({ latestPhotoId });
});
