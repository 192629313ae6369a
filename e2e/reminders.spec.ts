import { expect } from "@playwright/test";

import type { AppDriver } from "./support/appDriver";
import { test } from "./support/fixtures";
import { createGrow } from "./support/growSteps";

async function addTask(app: AppDriver, values: Record<string, string>, kind = "To do") {
  await app.tap("Tasks", "Add a task", kind);
  await app.fill(values);
  await app.save();
}

test.beforeEach(async ({ app }) => {
  await app.launch();
  await createGrow(app);
});

test("a soil batch comes due, notifies and clears when it is used", async ({ app }) => {
  await app.tap("Soil", "Add a batch");
  await app.fill({ Name: "Spring mix", "Curing time": "10" });
  await app.save();
  await app.expectText("10 days left");
  await app.waitForNotification("2027-01-17T09:00+01:00");

  await app.tap("Back");
  await app.moveClock("2027-01-17T09:00");
  await app.expectText("Soil ready: Spring mix");
  await app.tap("Cloche: 1 thing is due", "Tent", "Back");
  await app.expectNoText("Soil ready");
  await expect.poll(() => app.listNotificationTimes()).toEqual([]);
});

test("a repeating task clears when done and notifies at its next date", async ({
  app
}) => {
  await addTask(app, { Title: "Inspect", "Repeat every": "3" });
  await app.tap("Back", "Done: Inspect");
  await app.expectNoText("Inspect");
  await app.waitForNotification("2027-01-10T09:00+01:00");

  await app.moveClock("2027-01-10T09:00");
  await app.tap("Cloche: 1 thing is due");
  await app.expectText("Every 3 days", "Due today");
});

test("completing a task writes a journal note", async ({ app }) => {
  await addTask(app, { Title: "Inspect" });
  await app.tap("Done: Inspect", "Timeline");
  await app.expectText("Done: Inspect");
});

test("logging a watering moves the watering reminder", async ({ app }) => {
  await addTask(app, { "Repeat every": "3" }, "Watering");
  await app.tap("Log: Water Tent");
  await app.fill({ Amount: "500" });
  await app.save();
  await app.expectText("Due 10 Jan");
});

test("snoozing moves a task's date", async ({ app }) => {
  await addTask(app, { Title: "Inspect" });
  await app.tap(/^Inspect/, "1 day");
  await app.expectText("Due tomorrow");
});

test("a merged notification opens Today", async ({ app, page }) => {
  for (const title of ["A", "B", "C", "D"]) await addTask(app, { Title: title });
  await page.waitForFunction(() =>
    window.cloche.device.notifier.pending[0]?.body.startsWith("4")
  );
  await app.tap("Back");
  await app.expectText("See all 4");
  await app.moveClock("2027-01-08T09:00");
  await app.tap("Cloche: 4 things are due");
  await expect(app.getText("Overdue by 1 day")).toHaveCount(4);
});

test("a notification for a deleted task says that it is gone", async ({ app, page }) => {
  await addTask(app, { Title: "Inspect" });
  await app.waitForNotification("2027-01-08T09:00+01:00");
  const [notification] = await page.evaluate(() => window.cloche.device.notifier.pending);
  await app.tap(/^Inspect/, "More actions", "Delete task", "Delete");
  await app.expectText("No tasks");

  await page.evaluate(
    (delivered) => window.cloche.device.notifier.deliver(delivered),
    notification
  );
  await app.tap("Cloche: 1 thing is due");
  await app.expectText("This is gone");
});

test("with permission denied, Today works and shows the banner", async ({ app }) => {
  await app.setToggle("notificationsDenied");
  await addTask(app, { Title: "Inspect" });
  await app.tap("Back");
  await app.expectText("Due today", "Notifications are off");
});
