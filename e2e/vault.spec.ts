import { expect } from "@playwright/test";
import exifr from "exifr";
import jpeg from "jpeg-js";

import { createTaggedJpeg } from "../test/support/images";
import type { AppDriver } from "./support/appDriver";
import { test } from "./support/fixtures";
import { addPlant, createGrow } from "./support/growSteps";
import { attachPhoto, toJpegFile } from "./support/photoSteps";

async function importIntoVault(app: AppDriver, files, expectedCount = files.length) {
  await app.tap("More", /^Photo vault/);
  await app.chooseFiles("Import", files);
  await expect(app.page.getByRole("button", { name: /^Photo from/ })).toHaveCount(
    expectedCount,
    { timeout: 30_000 }
  );
  return Promise.all(
    (await app.listFiles("photos")).map((name) => app.readFile(`photos/${name}`))
  );
}

test.beforeEach(({ app }) => app.launch());

test("acceptance 9: the stored photo and its thumbnail have no metadata", async ({
  app
}) => {
  const file = toJpegFile();
  expect(await exifr.gps(file.buffer)).toHaveProperty("latitude");

  const storedFiles = await importIntoVault(app, [file]);
  expect(await Promise.all(storedFiles.map((bytes) => exifr.parse(bytes, true)))).toEqual(
    [undefined, undefined]
  );
});

test("all eight orientations are stored upright", async ({ app }) => {
  const storedFiles = await importIntoVault(
    app,
    [1, 2, 3, 4, 5, 6, 7, 8].map((orientation) =>
      toJpegFile(createTaggedJpeg({ orientation }))
    )
  );
  const images = storedFiles
    .map((bytes) => jpeg.decode(bytes))
    .map(({ width, height, data }) => ({ width, height, isTopLeftRed: data[0] > 200 }));
  expect(images).toEqual(Array(16).fill({ width: 96, height: 64, isTopLeftRed: true }));
});

test("a large photo is reduced to 2560 pixels", async ({ app }) => {
  const storedFiles = await importIntoVault(app, [
    toJpegFile(createTaggedJpeg({ longEdge: 2700, orientation: 6 }))
  ]);
  expect(storedFiles.map((bytes) => jpeg.decode(bytes).width)).toEqual([2560, 480]);
});

test("an unreadable file is named and the rest of the batch is imported", async ({
  app
}) => {
  await importIntoVault(
    app,
    [toJpegFile(Buffer.from("text"), "broken.jpg"), toJpegFile()],
    1
  );
  await app.expectText("broken.jpg couldn't be read");
});

test("a denied camera leaves import available", async ({ app }) => {
  await app.setToggle("cameraDenied");
  await app.tap("More", /^Photo vault/, "Camera");
  await app.expectText("You can still import");
  await expect(app.getControl("Import")).toBeEnabled();
});

test("a discarded entry leaves no file", async ({ app }) => {
  await createGrow(app);
  await app.tap("Log");
  await attachPhoto(app);
  await app.tap("Close", "Discard");
  await expect.poll(() => app.listFiles("staging")).toEqual([]);
  expect(await app.listFiles("photos")).toEqual([]);
});

test("the viewer shows the plant's day and links to the entry", async ({ app }) => {
  await createGrow(app);
  await addPlant(app, "Lemon", { flowerStart: "2027-01-03" });
  await app.tap("Log", "Note");
  await app.fill({ Note: "First pistils" });
  await attachPhoto(app);
  await app.save();
  await app.moveClock("2027-02-01T12:00");
  await app.tap(/^Lemon/, /^Photos/, /^Photo from/);
  await app.expectText("Lemon · Flower day 5");
  await app.tap("Open entry");
  await app.expectText("First pistils");
});

test("a swipe in the viewer shows the next photo", async ({ app, page }) => {
  await importIntoVault(app, [toJpegFile(), toJpegFile()]);
  await app.tap(/^Photo from/);
  await page.locator('img:not([src*="thumb"])').last().waitFor({ state: "attached" });
  await page.mouse.move(30, 400);
  await page.mouse.down();
  await page.mouse.move(370, 400, { steps: 8 });
  await page.mouse.up();
  await app.expectText("Photo 1");
});

test("deleting a photo in the viewer deletes its files", async ({ app }) => {
  await importIntoVault(app, [toJpegFile()]);
  await app.tap(/^Photo from/, "Delete photo", "Delete");
  await app.expectText("No photos yet");
  await expect.poll(() => app.listFiles("photos")).toEqual([]);
});

test("a photo whose file is missing shows a placeholder", async ({ app, page }) => {
  await importIntoVault(app, [toJpegFile()]);
  await page.evaluate(() => window.cloche.device.files.deleteDirectory("photos"));
  await page.reload();
  await app.tap(/^Photo vault/);
  await app.expectText("Missing");
});
