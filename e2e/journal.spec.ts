import { expect } from "@playwright/test";

import { test } from "./support/fixtures";
import { addPlant, createGrow, logEntry } from "./support/growSteps";

test.beforeEach(async ({ app }) => {
  await app.launch();
  await createGrow(app);
  await addPlant(app, "Lemon", { count: 2 });
  await app.tap("Timeline");
});

test("acceptance 5: Climate and Save repeat the last reading in two taps", async ({
  app
}) => {
  await logEntry(app, "Climate", { Temperature: "24", Humidity: "55" });
  await app.tap("Log");
  await app.tap("Climate", "Save");
  await expect(app.getText("24 °C · 55 % · VPD 1.34 kPa")).toHaveCount(2);
});

test("Save is in view on a small phone for every entry type", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.tap("Log");
  for (const type of ["Climate", "Water/Feed", "Training", "Note"]) {
    await app.tap(type);
    await expect(app.getControl("Save")).toBeInViewport({ ratio: 1 });
  }
});

test("Undo removes the entry that was just logged", async ({ app }) => {
  await logEntry(app, "Note", { Note: "Wrong tent" });
  await app.expectText("Wrong tent");
  await app.tap("Undo");
  await app.expectNoText("Wrong tent");
});

test("an amount per plant is stored as the total", async ({ app }) => {
  await app.tap("Log", "Water/Feed", "Each");
  await app.fill({ Amount: "1.200", pH: "6,2" });
  await app.save();
  await app.expectText("2400 ml · pH 6.2");
});

test("a backdated entry is listed under its day", async ({ app }) => {
  await app.tap("Log", "Training", "Topping", "Now", /^Date:/, "Yesterday");
  await app.save();
  await app.tap(/^Topping/);
  await app.expectText(/yesterday, 12:0\d/);
});

test("the timeline filters by plant", async ({ app }) => {
  await app.tap("Log", "Note", "All 2 plants", "Lemon 2");
  await app.fill({ Note: "Only the first" });
  await app.save();
  await app.tap(/^Plant:/, "Lemon 1");
  await app.expectText("Only the first");
  await app.tap(/^Plant:/, "Lemon 2");
  await app.expectNoText("Only the first");
});

test("a type filter without matches says so", async ({ app }) => {
  await logEntry(app, "Note", { Note: "First leaves" });
  await app.tap(/^Entry type:/, "Training");
  await app.expectText("No entries match");
});

test("an entry can be edited", async ({ app }) => {
  await logEntry(app, "Climate", { Temperature: "24" });
  await app.tap(/^Climate/, "Edit", "Switch temperature between plus and minus");
  await app.tap("Save");
  await app.expectText("Enter -20 to 60 °C");
  await app.fill({ Temperature: "-2" });
  await app.save();
  await app.expectTile("Temperature", "-2 °C");
});

test("an entry can be deleted", async ({ app }) => {
  await logEntry(app, "Note", { Note: "Obsolete" });
  await app.tap(/Obsolete/, "Delete entry", "Delete");
  await app.expectText("Seedling stage began");
  await app.expectNoText("Obsolete");
});

test("values typed in °F, gallons and ppm reopen unchanged", async ({ app }) => {
  await app.tap("More", /^Settings/, "°F", "US gallons", "ppm 700", "Grows");
  await app.tap("Log", "Water/Feed", "Kind, runoff and more");
  await app.fill({ EC: "850", Amount: "0.5", "Water temperature": "78" });
  await app.save();
  await app.expectText("0.5 gal · EC 850 ppm (700) · Water temperature 78 °F");
});

test("closing after only picking a type does not ask", async ({ app, page }) => {
  await app.tap("Log", "Note", "Close");
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("closing after typing and then switching type asks first", async ({ app }) => {
  await app.tap("Log", "Note");
  await app.fill({ Note: "Unsaved" });
  await app.tap("Climate", "Close");
  await app.expectText("Discard your changes?");
});

test("a reservoir check does not repeat the last amount", async ({ app }) => {
  await logEntry(app, "Water/Feed", { Amount: "40000" });
  await app.tap("Log", "Water/Feed", "Kind, runoff and more", "Reservoir check");
  await expect(app.getField("Amount")).toHaveValue("");
});
