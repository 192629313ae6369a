import { expect } from "@playwright/test";

import type { AppDriver } from "./support/appDriver";
import { test } from "./support/fixtures";
import { createGrow } from "./support/growSteps";

async function launchWithLock(app: AppDriver) {
  await app.launch();
  await createGrow(app, "Secret tent");
  await app.tap("More", /^Settings/, "App lock", "Pass");
  await expect(app.getControl("1 min")).toBeChecked();
  await app.tap("Grows");
}

async function leaveAndReturn(app: AppDriver, returnTime = "2027-01-07T12:03") {
  await app.setActivity("background");
  await app.moveClock(returnTime);
}

/** Checks both the rendered text and the accessibility tree. */
async function expectLocked({ page }: AppDriver) {
  await expect(page.getByRole("dialog", { name: "Biometric prompt" })).toBeVisible();
  await expect(page.locator(':has(+ [aria-label="Cloche"])')).toHaveCSS("opacity", "0");
  const diaryContent = /Secret|Grows|January|Delete/;
  expect(await page.locator("body").innerText()).not.toMatch(diaryContent);
  expect(await page.locator("body").ariaSnapshot()).not.toMatch(diaryContent);
}

test("acceptance 12: after 2 minutes away the prompt appears before any content", async ({
  app
}) => {
  await launchWithLock(app);
  await leaveAndReturn(app);
  await expectLocked(app);
  await app.tap("Pass");
  await app.expectText("Secret tent");
});

test("a refusal at launch keeps the lock up, with a retry", async ({ app, page }) => {
  await launchWithLock(app);
  await page.reload();
  await app.tap("Dismiss", "Unlock");
  await expectLocked(app);
  expect(await page.content()).not.toContain("Secret tent");
});

test("three failed attempts fall back to the device credential", async ({ app }) => {
  await launchWithLock(app);
  await leaveAndReturn(app);
  await app.tap("Fail", "Fail", "Fail");
  await app.fill({ "Device PIN": "1234" });
  await app.expectText("Secret tent");
});

test("the lock covers an open dialog", async ({ app }) => {
  await launchWithLock(app);
  await app.tap("More actions", "Delete grow");
  await app.expectText("Delete Secret tent?");
  await leaveAndReturn(app);
  await expectLocked(app);
});

test("the lock covers a date picker and keeps the form beneath it", async ({ app }) => {
  await launchWithLock(app);
  await app.tap("Add plants");
  await app.fill({ Name: "Secret plant" });
  await app.tap(/^Germinated:/);
  await leaveAndReturn(app);
  await expectLocked(app);
  await app.tap("Pass", "Close");
  await expect(app.getField("Name")).toHaveValue("Secret plant");
});

test("setting the clock back locks the app", async ({ app }) => {
  await launchWithLock(app);
  await leaveAndReturn(app, "2027-01-07T11:00");
  await expectLocked(app);
});

test("the lock holds when secure storage throws", async ({ app, page }) => {
  await launchWithLock(app);
  await app.setToggle("secretStoreFails");
  await page.reload();
  await expectLocked(app);
});

test("the lock can be turned off after biometrics are removed", async ({ app }) => {
  await launchWithLock(app);
  await app.setToggle("noBiometrics");
  await app.tap("More", "App lock", "Pass");
  await expect(app.getControl("App lock")).toBeDisabled();
  await app.expectText("Add a fingerprint or face");
});

test("without a screen lock the app opens and says it is unprotected", async ({
  app
}) => {
  await launchWithLock(app);
  await app.setToggle("noScreenLock");
  await leaveAndReturn(app);
  await app.expectText("Cloche is unprotected");
});

test("an inactive app is covered even with the lock off", async ({ app, page }) => {
  await app.launch();
  await app.setActivity("inactive");
  expect(await page.getByRole("dialog", { name: "Cloche" }).boundingBox()).toMatchObject(
    page.viewportSize()
  );
});
