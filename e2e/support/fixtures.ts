import { expect, test as base, type BrowserContext } from "@playwright/test";

import { AppDriver } from "./appDriver";

/** Collects console errors, uncaught exceptions and requests to any host but localhost. */
export async function monitorContext(context: BrowserContext): Promise<string[]> {
  const violations: string[] = [];
  context.on("console", (message) => {
    if (message.type() === "error") violations.push(`Console error: ${message.text()}`);
  });
  context.on("weberror", (error) => violations.push(`Uncaught: ${error.error().stack}`));
  await context.route(
    (url) => url.protocol.startsWith("http") && url.hostname !== "localhost",
    (route) => {
      violations.push(`External request: ${route.request().url()}`);
      return route.abort();
    }
  );
  return violations;
}

export const test = base.extend<{ app: AppDriver }>({
  app: async ({ context, page }, runTest) => {
    const violations = await monitorContext(context);
    await runTest(new AppDriver(page));
    expect(violations).toEqual([]);
  }
});
