import { expect } from "@playwright/test";
import exifr from "exifr";
import { PNG } from "pngjs";

import { test } from "./support/fixtures";
import { createGrow } from "./support/growSteps";
import { attachPhoto } from "./support/photoSteps";

test("acceptance 9: a card made from a photo with GPS tags has no metadata", async ({
  app
}) => {
  await app.launch();
  await createGrow(app);
  await app.tap("Log", "Note");
  await attachPhoto(app);
  await app.save();
  await app.tap("Timeline", /^Note/, "Make an update card", "Square");
  const { name, buffer } = await app.download("Share PNG");

  const [storedName] = await app.listFiles("photos");
  expect(await exifr.gps(await app.readFile(`photos/${storedName}`))).toBeUndefined();
  expect(
    Object.keys(await exifr.parse(buffer, { mergeOutput: false, xmp: true, icc: true }))
  ).toEqual(["ihdr"]);

  // The photo's red corner shows that it is in the image.
  const { width, height, data } = PNG.sync.read(buffer);
  const [red, green] = data.subarray((20 * width + 20) * 4);
  expect({ name, width, height, hasPhoto: red > 200 && green < 60 }).toEqual({
    name: "update.png",
    width: 1080,
    height: 1080,
    hasPhoto: true
  });
});

test("the Markdown follows the toggles", async ({ app, context, page }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await app.launchDemo();
  await app.tap(
    /^Flower tent/,
    /^Lemon 1/,
    "More actions",
    "Make an update card",
    "Setup info",
    "Grow's name",
    "Copy as Markdown"
  );
  await app.expectText("Copied");

  const markdown = await page.evaluate(() => navigator.clipboard.readText());
  expect(markdown).toContain(
    "## Lemon Drift\n\n**Flower day 23 · week 4**\n\nFlower tent\n\n- Average"
  );
  expect(markdown).not.toContain("LED");
});

test("the journal downloads as CSV", async ({ app }) => {
  await app.launchDemo();
  await app.tap("More", /^Export studio/);
  expect(String((await app.download("Export CSV")).buffer)).toContain(
    '2027-01-06,19:10,Climate,Climate,"Lemon 1, Lemon 2, Pine 4",24,55,'
  );
});
