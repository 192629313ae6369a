import { expect } from "@playwright/test";

import type { AppDriver } from "./support/appDriver";
import { test } from "./support/fixtures";
import { createGrow } from "./support/growSteps";

const SENSOR_FILE = {
  name: "tent.csv",
  mimeType: "text/csv",
  buffer: Buffer.from(
    "Time,Temperature,Humidity\n01/05/2027 10:00,76,50\n01/05/2027 11:00,80,60\n"
  )
};

async function previewSensorFile(app: AppDriver) {
  await app.launch();
  await app.tap("More", /^Settings/, "°F", "Grows");
  await createGrow(app);
  await app.tap("Charts");
  await app.chooseFiles("Import sensor file", SENSOR_FILE);
  await app.tap("°F", "Month first");
  await app.expectTile("Mean air", "78 °F");
}

test("a sensor file reaches the chart and the export badge in °F", async ({
  app,
  page
}) => {
  await previewSensorFile(app);
  await app.tap("Import");
  await expect(
    page.getByRole("img", { name: "Temperature: from 76 °F to 80 °F" })
  ).toBeVisible();
  await app.tap("More actions", "Make a card or CSV");
  await expect(page.getByRole("figure")).toContainText("78 °F");
});

test("a cancelled import stores nothing", async ({ app }) => {
  await previewSensorFile(app);
  await app.tap("Close", "Whole grow");
  await app.expectText("Nothing to chart yet");
});

test("touching a chart shows the value", async ({ app, page }) => {
  await app.launchDemo();
  await app.tap(/^Flower tent/, "Charts");
  await page.getByRole("img", { name: /^VPD/ }).click({ position: { x: 310, y: 50 } });
  await app.expectText("Yesterday, 19:10 · 1.34 kPa");
});

test("a plant is compared with the last run of its strain", async ({ app }) => {
  await app.launchDemo();
  await app.tap(/^Flower tent/, /^Lemon 1/, "More actions", "Compare with another plant");
  await app.expectText(
    "With Lemon, first run",
    "Lemon 1 · Day 21",
    "Lemon, first run · Day 21",
    "86 g"
  );
});

test("search opens a matching note", async ({ app }) => {
  await app.launchDemo();
  await app.tap("Search");
  await app.fill({ "Search your diary": "TRÍCHOMES" });
  await app.tap(/^Trichomes/);
  await app.expectText("Pine 4");
});

test("the VPD calculator applies the leaf offset", async ({ app }) => {
  await app.launch();
  await app.tap("More", /^VPD/);
  await app.fill({ "Leaf offset": "-2" });
  await app.expectText("0.91 kPa", "Suits veg");
});
