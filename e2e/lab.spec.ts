import { expect } from "@playwright/test";

import type { AppDriver } from "./support/appDriver";
import { test } from "./support/fixtures";
import { createGrow } from "./support/growSteps";
import { addDose, addProduct, addWaterProfile } from "./support/labSteps";

/** 10 L of water at EC 0.3 with 2 ml/L of a product at 0.1 per ml/L. */
async function prepareMix(app: AppDriver, remainingMl = "500") {
  await app.launch();
  await createGrow(app);
  await addProduct(app, { Name: "Base", Left: remainingMl, Strength: "0.1" });
  await addWaterProfile(app, "0.3");
  await app.tap("Mixer");
  await app.fill({ Volume: "10" });
  await addDose(app, "Base", "2");
}

test("acceptance 3: the mixer shows EC 0.5 and 20 ml to add", async ({ app }) => {
  await prepareMix(app);
  await app.expectText("0.5 mS/cm", "Add 20 ml");
});

test("acceptance 4: Apply is blocked when the bottle has too little", async ({ app }) => {
  await prepareMix(app, "15");
  await app.tap("Apply");
  await app.expectText("Not enough Base", "15 ml left");
});

test("a mix in gallons and ppm 700 goes from calibration to the journal", async ({
  app
}) => {
  await app.launch();
  await createGrow(app);
  await app.tap("More", /^Settings/, "US gallons", "ppm 700");
  await addWaterProfile(app, "140");
  await app.tap("Shelf", "Add a product", "Dry");
  await app.fill({ Name: "Salt", Size: "1,000" });
  await app.tap("Work it out from a reading");
  await app.fill({ Dose: "2", Before: "140", After: "540" });
  await app.tap("Use this strength");
  await expect(app.getField("Strength")).toHaveValue("200");
  await app.save();

  await app.tap("Mixer");
  await app.fill({ Volume: "5", "Target EC": "840" });
  await addDose(app, "Salt", "1");
  await app.expectText("340 ppm (700)", "500 under target");
  await app.tap("Match target");
  await app.expectText("840 ppm (700)", "Add 17.5 g");

  await app.tap("Apply", "Log this feed");
  await app.save();
  await app.expectText("982.5 g left");
  await app.tap("Grows", "Timeline");
  await app.expectText("5 gal · EC 840 ppm (700)", "Salt 17.5 g");
});

test("the Log button links today's mix as a removable chip", async ({ app }) => {
  await prepareMix(app);
  await app.tap("Apply", "Close", "Grows", "Log", "Water/Feed");
  await expect(app.getField("EC")).toHaveValue("0.5");
  await app.tap(/^Remove the mix/);
  await expect(app.getField("EC")).toHaveValue("");
});

test("undoing a mix from the history returns its stock", async ({ app }) => {
  await prepareMix(app);
  await app.tap("Apply", "Close");
  await app.expectText("480 ml left");
  await app.tap("History", /^Own mix/, "Undo mix", "Undo mix", "Shelf");
  await app.expectText("500 ml of 1000 ml left");
});

test("top-up mode derives the volume and the target", async ({ app }) => {
  await app.launchDemo();
  await app.tap("Lab", "Top up a reservoir");
  await app.fill({
    "Volume now": "28",
    "EC now": "1,6",
    "Volume wanted": "40",
    "EC wanted": "1,4"
  });
  await app.expectTile("To add", "12 L");
  await app.expectTile("Target", "0.93");
});

test("a grow opens the mixer with this week's recipe and the last volume", async ({
  app
}) => {
  await app.launchDemo();
  await app.tap(/^Flower tent/, "Mix Bloom");
  await app.expectText("1.52 mS/cm", "Tap water", "Add 25 ml");
});

test("a schedule can be created from a plant's picker", async ({ app }) => {
  await app.launchDemo();
  await app.tap(
    /^Flower tent/,
    /^Lemon 2/,
    "More actions",
    "Feeding schedule",
    /^Schedule:/,
    "New schedule"
  );
  await app.fill({ Name: "Light feeder" });
  await app.tap(/^Recipe:/, "Ripen");
  await app.save();
  await app.save();
  await expect(app.getControl("Mix Ripen")).toBeVisible();
});

test("a duplicated recipe keeps the original", async ({ app }) => {
  await app.launchDemo();
  await app.tap("Lab", "Recipes", /^Bloom/, "Duplicate");
  await app.save();
  await app.expectText(/^Bloom$/, "Bloom copy");
});

test("a product that a recipe uses cannot be deleted", async ({ app }) => {
  await app.launchDemo();
  await app.tap(
    "Lab",
    "Shelf",
    /^Potassium/,
    "Edit or set the level",
    "Delete",
    "Delete"
  );
  await app.expectText("used by the recipe Ripen");
});

test("a recipe that a schedule uses cannot be deleted", async ({ app }) => {
  await app.launchDemo();
  await app.tap("Lab", "Recipes", /^Ripen/, "Edit", "Delete", "Delete");
  await app.expectText("used by the schedule Coco, full cycle");
});
