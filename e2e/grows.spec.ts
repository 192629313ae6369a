import { expect } from "@playwright/test";

import { test } from "./support/fixtures";
import { addPlant, createGrow } from "./support/growSteps";

test("acceptance 1: a fresh install shows no grows and asks for no sign-in", async ({
  app
}) => {
  await app.launch();
  await app.expectText("No grows yet");
  await app.expectNoText(/sign in|log in|account/i);
});

test("acceptance 2: latitude 52 on 21 June has 16.5 h of daylight", async ({ app }) => {
  await app.launch("2027-06-21T12:00");
  await app.tap("Create a grow", "Outdoor");
  await app.fill({ Latitude: "52" });
  await app.expectText("16.5 h");
});

test("acceptance 6: each plant counts its own flower day", async ({ app }) => {
  await app.launch("2027-01-20T12:00");
  await createGrow(app);
  await addPlant(app, "Early", { flowerStart: "2027-01-10" });
  await addPlant(app, "Late", { flowerStart: "2027-01-18" });
  await app.tap(/^Early/);
  await app.expectText("Stage history", "Flower day 11");
  await app.tap("Back", /^Late/);
  await app.expectText("Stage history", "Flower day 3");
});

test("a device location fills in the latitude, rounded", async ({ app, context }) => {
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: -33.8688, longitude: 151.2 });
  await app.launch();
  await app.tap("New grow", "Outdoor", "Use my location once");
  await expect(app.getField("Latitude")).toHaveValue("-33.9");
});

test("records and the last tab survive a reload", async ({ app, page }) => {
  await app.launch();
  await createGrow(app);
  await addPlant(app, "Lemon", { count: 3, strain: "Lemon Drift" });
  await app.tap("More", /^Settings/, "Dark");
  await expect(app.getControl("Dark")).toBeChecked();
  await page.reload();
  await expect(app.getControl("More")).toHaveAttribute("aria-selected", "true");
  await app.tap("Grows", /^Tent/);
  await app.expectText("Lemon 1", "Lemon 3", "Lemon Drift");
});

test("the flower day advances when the clock passes midnight", async ({ app }) => {
  await app.launch("2027-01-20T12:00");
  await createGrow(app);
  await addPlant(app, "Early", { flowerStart: "2027-01-10" });
  await app.moveClock("2027-01-20T23:59:58");
  await app.expectText("Flower day 12");
});

test("a stage change applies to every plant of a grow that is not perpetual", async ({
  app
}) => {
  await app.launch();
  await createGrow(app);
  await addPlant(app, "Lemon", { count: 2 });
  await app.tap("Change stage", "Flower");
  await app.pickDate("From", "2027-01-05");
  await app.save();
  await expect(app.getText("Flower day 3")).toHaveCount(2);
});

test("a moved plant keeps its timeline", async ({ app }) => {
  await app.launchDemo();
  await app.tap(
    /^Flower tent/,
    /^Pine 4/,
    "More actions",
    "Move to another grow",
    "Veg shelf",
    "Timeline"
  );
  await app.expectText("Veg shelf", "Trichomes mostly cloudy");
});

test("a change of light hours shows on the timeline", async ({ app }) => {
  await app.launch();
  await createGrow(app);
  await app.tap("More actions", "Edit grow");
  await app.fill({ "Light hours": "12" });
  await app.save();
  await app.tap("Timeline");
  await app.expectText("Light changed to 12 h", "From 18 h");
});

test("equipment keeps only the fields of its kind", async ({ app }) => {
  await app.launch();
  await createGrow(app);
  await app.tap("Setup", "Add equipment");
  await app.fill({ Name: "Fabric", Power: "240" });
  await app.tap("Pot");
  await app.fill({ Volume: "11" });
  await app.save();
  await app.expectText(/^Pot · 11 L$/);
});

test("deleting a grow counts its contents and offers the archive", async ({ app }) => {
  await app.launch();
  await createGrow(app);
  await addPlant(app, "Lemon", { count: 2 });
  await app.tap("More actions", "Delete grow");
  await app.expectText("also deletes 2 plants");
  await app.tap("Archive instead", "Archive (1)");
  await app.expectText("Archived");
});

test("leaving a changed form asks first", async ({ app }) => {
  await app.launch();
  await app.tap("New grow");
  await app.fill({ Name: "Unsaved" });
  await app.tap("Back", "Keep editing");
  await expect(app.getField("Name")).toHaveValue("Unsaved");
  await app.tap("Back", "Discard");
  await app.expectText("No grows yet");
});

test("several plants are flipped and moved in one step", async ({ app }) => {
  await app.launchDemo();
  await app.tap(
    /^Veg shelf/,
    "Change stage",
    "Pine 5",
    "Pine 6",
    "Flower",
    /^Move to:/,
    "Flower tent"
  );
  await app.save();
  await app.tap("Back");
  await app.expectText("5 active plants");
});
