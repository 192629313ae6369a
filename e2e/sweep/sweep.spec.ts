import { expect } from "@playwright/test";
import { readFileSync } from "node:fs";

import type { AppDriver } from "../support/appDriver";
import { test } from "../support/fixtures";
import { auditScreen } from "./audit";
import { EMPTY_TOURS, FULL_TOURS, type Tour } from "./tours";

/** Longer than a sheet's or a dialog's entrance. */
const ANIMATION_MS = 350;

async function runTour(app: AppDriver, tour: Tour, screenshotPrefix: string) {
  const faults = [];
  for (const [index, [name, steps]] of Object.entries(tour).entries()) {
    for (const step of steps)
      await (typeof step === "string" || step instanceof RegExp
        ? app.tap(step)
        : app.fill(step));
    await app.page.mouse.move(0, 0);
    await app.page.waitForTimeout(ANIMATION_MS);
    await expect(app.page.getByRole("progressbar")).toHaveCount(0);

    await app.page.screenshot({
      path: `${screenshotPrefix}-${String(index).padStart(2, "0")}-${name.replaceAll(" ", "-")}.png`
    });
    faults.push(...(await auditScreen(app.page)).map((fault) => `${name}: ${fault}`));
  }
  expect(faults).toEqual([]);
}

test("the tours visit every route", () => {
  const routeNames = readFileSync("src/navigation/screens.ts", "utf8").match(
    /\w+(?=: \(\) =>)/g
  );
  const visitedNames = Object.values(FULL_TOURS).flatMap(Object.keys);
  expect(routeNames.filter((name) => !visitedNames.includes(name))).toEqual([]);
});

for (const colorScheme of ["light", "dark"] as const) {
  for (const viewport of [
    { width: 320, height: 640 },
    { width: 390, height: 844 }
  ]) {
    test.describe(`${colorScheme} at ${viewport.width}`, () => {
      const directory = `build/sweep/${colorScheme}-${viewport.width}`;
      test.use({ colorScheme, viewport });
      test.slow();

      for (const [name, tour] of Object.entries(EMPTY_TOURS)) {
        test(`sweep: empty ${name}`, async ({ app }) => {
          await app.launch();
          await runTour(app, tour, `${directory}/empty-${name}`);
        });
      }

      for (const [name, tour] of Object.entries(FULL_TOURS)) {
        test(`sweep: full ${name}`, async ({ app }) => {
          await app.launchDemo();
          await runTour(app, tour, `${directory}/full-${name}`);
        });
      }
    });
  }
}
