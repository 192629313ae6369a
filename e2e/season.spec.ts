import { expect } from "@playwright/test";
import { PNG } from "pngjs";

import type { AppDriver } from "./support/appDriver";
import {
  chooseBackup,
  confirmRestore,
  deleteEverything,
  saveBackup
} from "./support/backupSteps";
import { test } from "./support/fixtures";
import { logEntry } from "./support/growSteps";

/** Moves the clock to `localTime` and dismisses the notification that covers the header. */
async function moveClockPastReminder(app: AppDriver, localTime: string) {
  await expect.poll(() => app.listNotificationTimes()).not.toEqual([]);
  await app.moveClock(localTime);
  await app.tap("Dismiss notification");
}

test("a balcony autoflower typed with decimal commas goes from seed to a restored jar", async ({
  app,
  page
}) => {
  test.slow();
  await app.launch("2027-05-01T09:00");

  await test.step("create an outdoor grow", async () => {
    await app.tap("Create a grow", "Outdoor");
    await app.fill({ Name: "Balcony", Latitude: "52,5" });
    await app.save();
    await app.expectText("Outdoor · 14.7 h daylight");
  });

  await test.step("sow one seed from the stash", async () => {
    await app.tap("Genetics", "Add a strain", "Autoflower");
    await app.fill({ Name: "Dwarf", "Seed to harvest": "75" });
    await app.save();
    await app.tap("Genetics", "Stash", "Add seeds or pollen", /^Strain:/, /^Dwarf/);
    await app.fill({ Quantity: "3" });
    await app.save();
    await app.tap(/^Dwarf/, "Sow", /^Grow:/, "Balcony");
    await app.save();
    await app.expectText("2 seeds");
    await app.tap("Grows");
    await app.expectText("Seedling day 1");
  });

  await test.step("log the climate and a watering", async () => {
    await logEntry(app, "Climate", { Temperature: "18,5", Humidity: "62,5" });
    await logEntry(app, "Water/Feed", { Amount: "500", pH: "6,4", EC: "0,8" });
    await app.tap("Timeline");
    await app.expectText(
      "18.5 °C · 62.5 % · VPD 0.8 kPa",
      "500 ml · pH 6.4 · EC 0.8 mS/cm"
    );
  });

  await test.step("repeat the watering from its prefill", async () => {
    await app.moveClock("2027-05-04T09:30");
    await app.expectTile("Watered", "3 d ago");
    await app.tap("Log", "Water/Feed");
    await app.save();
    await expect(app.getText("500 ml · pH 6.4 · EC 0.8 mS/cm")).toHaveCount(2);
    await app.expectTile("Watered", "Today");
  });

  await test.step("start flowering", async () => {
    await app.moveClock("2027-05-29T18:00");
    await app.tap("Plants", /^Dwarf/, "Change stage", "Flower");
    await app.save();
    await app.expectText("Flower day 1", "harvest around 15 Jul");
    await app.expectTile("Age", "28 days");
  });

  await test.step("cut the plant", async () => {
    await app.moveClock("2027-07-20T18:00");
    await app.expectText("Flower day 53");
    await app.tap("Harvest this plant");
    await app.fill({ "Wet weight": "182,5" });
    await app.save();
    await app.expectText("Drying day 1", "Harvested 20 Jul on flower day 53");
    await app.expectTile("Wet weight", "182.5 g");
  });

  await test.step("jar the dried harvest", async () => {
    await app.moveClock("2027-07-30T10:00");
    await app.expectText("Drying day 11");
    await app.tap("Harvest", /^Jar Dwarf/);
    await app.fill({ "Dry weight": "41,5" });
    await app.save();
    await app.expectText("41.5 g left", "Next burp today, 18:00");
  });

  await test.step("burp the jar after its reminder", async () => {
    await moveClockPastReminder(app, "2027-07-31T07:30");
    await app.tap(/^Dwarf/, "Burped now", "Add humidity");
    await app.fill({ "Humidity in the jar": "61,5" });
    await app.save();
    await app.expectText("Today, 15:30", "Humidity in range");
  });

  await test.step("mark the jar cured", async () => {
    await moveClockPastReminder(app, "2027-08-28T10:00");
    await app.expectText("Curing · day 30");
    await app.tap("Mark cured");
    await app.expectText("No more reminders");
    await expect.poll(() => app.listNotificationTimes()).toEqual([]);
  });

  await test.step("export a card of the whole grow", async () => {
    await app.tap("Grows", "More actions", "Make an update card", "Whole grow");
    const preview = page.getByRole("figure", { name: "Card preview" });
    await expect(preview).toContainText("Ended on flower day 53");
    await expect(preview).toContainText("2 waterings · 1 L · pH 6.4 · 0.8 mS/cm");
    const { width, height } = PNG.sync.read((await app.download("Share PNG")).buffer);
    expect({ width, height }).toEqual({ width: 1080, height: 1350 });
  });

  await test.step("restore the season from a backup", async () => {
    const backupFile = await saveBackup(app);
    await deleteEverything(app);
    await chooseBackup(app, backupFile);
    await confirmRestore(app);

    await app.tap(/^Balcony/);
    await app.expectTile("Dry", "41.5 g");
    await app.tap("Timeline");
    await app.expectText("18.5 °C · 62.5 % · VPD 0.8 kPa");
    await app.tap("Genetics", "Stash");
    await app.expectText("2 seeds");
    await app.tap("Harvest", "Cured (1)", /^Dwarf/);
    await app.expectText("No more reminders", "61.5 % humidity");
  });
});
