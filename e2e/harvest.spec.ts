import { expect } from "@playwright/test";
import jsQR from "jsqr";
import { PNG } from "pngjs";
import { toBuffer as renderQrCode } from "qrcode";

import type { AppDriver } from "./support/appDriver";
import { test } from "./support/fixtures";

async function launchWithJar(app: AppDriver, label = "First jar") {
  await app.launch();
  await app.tap("Harvest", "Add a jar");
  await app.fill({ Label: label, "Dry weight": "28" });
  await app.save();
}

async function scanImage(app: AppDriver, buffer: Buffer) {
  await app.tap("Scan a label");
  await app.page
    .getByLabel("Picture of a label")
    .setInputFiles({ name: "label.png", mimeType: "image/png", buffer });
}

test("acceptance 8: Burped now sets the next burp 8 hours later", async ({ app }) => {
  await launchWithJar(app);
  await app.moveClock("2027-01-07T13:30");
  await app.tap(/^First jar/, "Burped now");
  await app.expectText("Today, 21:30");
});

test("Undo restores the previous burp time", async ({ app }) => {
  await launchWithJar(app);
  await app.moveClock("2027-01-07T13:30");
  await app.tap(/^First jar/, "Burped now");
  await app.expectText("Today, 21:30");
  await app.tap("Undo");
  await app.expectText("Today, 20:00");
});

test("a humidity above the range is called too damp", async ({ app }) => {
  await launchWithJar(app);
  await app.tap(/^First jar/, "Burped now", "Add humidity");
  await app.fill({ "Humidity in the jar": "71" });
  await app.save();
  await app.expectText("Too damp");
});

test("marking a jar cured cancels its reminders", async ({ app }) => {
  await launchWithJar(app);
  await expect.poll(() => app.listNotificationTimes()).not.toEqual([]);
  await app.tap(/^First jar/, "Mark cured");
  await expect.poll(() => app.listNotificationTimes()).toEqual([]);
});

test("due jars are one row in Today, cleared with one tap", async ({ app }) => {
  await app.launchDemo();
  await app.tap("Done: Burp 2 jars", "Harvest");
  await expect(app.getText(/^Next burp/)).toHaveCount(3);
});

test("a plant is cut, dried and split into jars", async ({ app }) => {
  await app.launchDemo();
  await app.tap(/^Flower tent/, /^Pine 4/, "Harvest this plant");
  await app.save();
  await app.tap("Harvest", "Jar Pine 4");
  await app.fill({ "Dry weight": "60", Jars: "2" });
  await app.save();
  await app.expectText("Pine 4, jar 2");
  await app.tap("Grows");
  await app.expectTile("Per watt", "0.25 g");
});

test("the radar follows a rating before it is saved", async ({ app, page }) => {
  await launchWithJar(app);
  await app.tap(/^First jar/, "Rate");
  await page.getByRole("slider", { name: "Citrus" }).click();
  await expect(page.getByRole("img", { name: "Aroma: citrus 5" })).toBeVisible();
});

test("a cleared rating is saved as unrated", async ({ app, page }) => {
  await app.launchDemo();
  await app.tap("Harvest", /^Lemon Drift, jar 1/, "Rate", "Clear citrus");
  await app.save();
  await expect(page.getByRole("img", { name: /^Aroma: (?!.*citrus)/ })).toBeVisible();
});

test("a printed label decodes from its pixels and opens the jar", async ({
  app,
  page
}) => {
  const label = "Süß | <b>#1</b> 🍋";
  await launchWithJar(app, label);
  await app.tap("Print labels");
  const [labelPage] = await Promise.all([
    page.waitForEvent("popup"),
    app.tap("Print 1 label")
  ]);
  await expect(labelPage.getByRole("heading")).toHaveText(label);

  const screenshot = await labelPage.getByRole("article").screenshot();
  const { data, width, height } = PNG.sync.read(screenshot);
  expect(jsQR(data, width, height).data).toMatch(
    /^jar:[\da-f-]{36}\|Süß \| <b>#1<\/b> 🍋\|2027-01-07T11:00:\d\d\.\d{3}Z$/
  );

  await app.tap("Back");
  await scanImage(app, screenshot);
  await app.expectText("Curing · day 1", label);
});

for (const [code, expectedMessage] of [
  ["WIFI:S:Home;;", "not a Cloche jar label"],
  ["jar:gone|Old|2026", "may have been deleted"]
]) {
  test(`scanning ${code} explains why no jar opens`, async ({ app }) => {
    await app.launch();
    await app.tap("Harvest");
    await scanImage(app, await renderQrCode(code));
    await app.expectText(expectedMessage);
  });
}

test("a denied camera is explained on the scan screen", async ({ app }) => {
  await app.launch();
  await app.setToggle("cameraDenied");
  await app.tap("Harvest", "Scan a label");
  await app.expectText("isn't allowed to use the camera");
});

test("jars over four weeks old are marked cured together", async ({ app }) => {
  await app.launchDemo();
  await app.moveClock("2027-02-07T12:00");
  await app.tap("Harvest", /^Mark the 3 jars/);
  await app.expectText("Cured (4)", "No jars curing");
});
