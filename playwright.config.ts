import { defineConfig } from "@playwright/test";

import { findChromium } from "./e2e/support/chromium";

const port = Number(process.env.E2E_PORT ?? 8130);

export default defineConfig({
  testDir: "e2e",
  outputDir: "build/e2e",
  fullyParallel: true,
  workers: "75%",
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: "dot",
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    timezoneId: "Europe/Berlin",
    actionTimeout: 10_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() }
  },
  webServer: { command: `node e2e/support/server.mjs ${port}`, port }
});
