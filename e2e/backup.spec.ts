import { expect } from "@playwright/test";

import { hashBytes } from "../test/support/crypto";
import { MemoryDatabase } from "../test/support/memoryDatabase";
import { AppDriver } from "./support/appDriver";
import {
  chooseBackup,
  confirmRestore,
  deleteEverything,
  saveBackup,
  startBackup
} from "./support/backupSteps";
import { monitorContext, test } from "./support/fixtures";
import { createGrow } from "./support/growSteps";

async function readDiary(app: AppDriver) {
  const database = await new MemoryDatabase().deserialize(
    await app.page.evaluate(() => window.cloche.serializeDatabase())
  );
  const photoHashes = {};
  for (const name of await app.listFiles("photos"))
    photoHashes[name] = hashBytes(await app.readFile(`photos/${name}`));
  return { ...database.dumpRecords(), photoHashes };
}

test("acceptance 10: a wrong password changes nothing and the right one restores everything", async ({
  app,
  browser
}) => {
  await app.launchDemo();
  const file = await saveBackup(app);

  const freshProfile = await browser.newContext();
  const violations = await monitorContext(freshProfile);
  const otherApp = new AppDriver(await freshProfile.newPage());
  await otherApp.launch();
  await createGrow(otherApp, "To be replaced");
  const diaryBefore = await readDiary(otherApp);

  await chooseBackup(otherApp, file);
  await otherApp.fill({ Password: "growgrow2" });
  await otherApp.tap("Open backup");
  await otherApp.expectText("Wrong password or damaged file");
  expect(await readDiary(otherApp)).toEqual(diaryBefore);

  await confirmRestore(otherApp);
  await otherApp.expectText("Veg shelf");
  await otherApp.waitForNotification("2027-02-11T09:00+01:00");
  expect(await readDiary(otherApp)).toEqual(await readDiary(app));
  expect(violations).toEqual([]);
  await freshProfile.close();
});

test("a shared backup counts only once the user confirms that it arrived", async ({
  app
}) => {
  await app.launch();
  await startBackup(app);
  await app.tap("Share", "Not yet", "Close", "Back");
  await app.expectText("No backup yet");
});

test("a password that differs from the last one prompts a warning", async ({ app }) => {
  await app.launch();
  await saveBackup(app);
  await startBackup(app, "another password");
  await app.expectText("This differs from your last backup password");
});

test("Today asks for a backup 30 days after a change, until one is saved", async ({
  app
}) => {
  await app.launch();
  await createGrow(app);
  await app.tap("Back", "More", /^Today and ahead/);
  await app.expectText("Due 6 Feb");
  await app.moveClock("2027-02-06T12:00");
  await app.tap("Back", "Grows");
  await app.expectText("Back up your diary");

  await saveBackup(app);
  await app.tap("Grows");
  await app.expectNoText("Back up your diary");
});

test("Delete all data returns to an empty diary", async ({ app }) => {
  await app.launchDemo();
  await deleteEverything(app);
  expect(await app.listFiles("photos")).toEqual([]);
});
