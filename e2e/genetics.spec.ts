import { expect } from "@playwright/test";

import type { AppDriver } from "./support/appDriver";
import { test } from "./support/fixtures";
import { addPlant, createGrow } from "./support/growSteps";

async function startPollination(app: AppDriver, pollenGrams = "0,1") {
  await app.launch();
  await createGrow(app);
  await addPlant(app, "Mother", { strain: "Lemon" });
  await addPlant(app, "Donor", { strain: "Pine" });
  await app.tap(/^Donor/, "Collect pollen");
  await app.fill({ Quantity: pollenGrams });
  await app.save();
  await app.tap(
    "Back",
    "Genetics",
    "Pollinations",
    "Add a pollination",
    /^Mother plant:/,
    "Mother Tent",
    /^Pollen:/,
    /^Pine/
  );
}

test("acceptance 7: a new pollination has 40 days left and a notification on day 40", async ({
  app
}) => {
  await startPollination(app);
  await app.save();
  await app.expectText("40 days left");
  await app.waitForNotification("2027-02-16T09:00+01:00");
});

test("acceptance 11: making a strain its parent's mother is refused", async ({ app }) => {
  await app.launchDemo();
  await app.tap(
    "Genetics",
    /^Sour Peel/,
    "More actions",
    "Edit strain",
    /^Mother:/,
    /^Lemon Drift/,
    "Save"
  );
  await app.expectText("cycle: Sour Peel → Lemon Drift → Sour Peel");
});

test("a cross is followed from pollen to the seedling's family tree", async ({ app }) => {
  await startPollination(app);
  await app.save();
  await app.waitForNotification("2027-02-16T09:00+01:00");
  await app.moveClock("2027-02-16T09:00");
  await app.tap("Dismiss notification", "Grows", "Back", "Collect Mother × Pine");
  await app.fill({ "How many": "24" });
  await app.save();

  await app.tap("Genetics", "Stash", /^Lemon × Pine/, "Sow", /^Grow:/, "Tent");
  await app.fill({ "How many": "2" });
  await app.save();
  await app.expectText("22 seeds");

  await app.tap("Grows", /^Tent/, /^Lemon × Pine 2/, /^Lemon × Pine Type/);
  await expect(app.getControl("Mother: Lemon")).toBeVisible();
  await expect(app.getControl("Father: Pine")).toBeVisible();
});

test("an empty pollen lot asks before saving", async ({ app }) => {
  await startPollination(app, "0.005");
  await app.tap("Save", "Save anyway");
  await app.expectText("40 days left");
});

test("a pollination warns when its seeds would ripen after the harvest", async ({
  app
}) => {
  await app.launchDemo();
  await app.tap(/^Flower tent/, /^Pine 4/, "Pollinate");
  await app.expectText("after Pine 4's expected harvest");
});

test("a tap in the tree opens that ancestor", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await app.launchDemo();
  await app.tap("Genetics", /^Lemon Drift/, "Mother: Highland");
  await app.expectText("Indica · 52 days of flower");
});

test("clones link back to their source", async ({ app }) => {
  await app.launchDemo();
  await app.tap(/^Veg shelf/, /^Pine 5/, "Take clones");
  await app.save();
  await app.tap("Back", /^Pine 5 clone 1/);
  await expect(app.getControl("Clone of Pine 5")).toBeVisible();
});

test("a strain in use cannot be deleted", async ({ app }) => {
  await app.launchDemo();
  await app.tap("Genetics", /^Citron/, "More actions", "Delete strain", "Delete");
  await app.expectText("used by its offspring Sour Peel");
});
