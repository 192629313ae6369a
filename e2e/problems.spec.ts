import { test } from "./support/fixtures";
import { addPlant, createGrow } from "./support/growSteps";

test.beforeEach(async ({ app }) => {
  await app.launch();
  await createGrow(app);
  await addPlant(app, "Lemon");
  await app.tap("Problems", "Report a problem", "4", "Lemon");
  await app.fill({ Title: "Thrips" });
  await app.save();
});

test("an open problem is flagged on its plant and its grow", async ({ app }) => {
  await app.tap("Plants");
  await app.expectText("1 open problem");
  await app.tap("Back");
  await app.expectText("1 active plant", "1 open problem");
});

test("resolving a problem clears the flag", async ({ app }) => {
  await app.tap(/^Thrips/, "Resolve");
  await app.expectText("Resolved today");
  await app.tap("Back", "Back");
  await app.expectNoText("open problem");
});

test("a resolved problem can be reopened", async ({ app }) => {
  await app.tap(/^Thrips/, "Resolve", "Reopen");
  await app.expectText("Open since today");
});
