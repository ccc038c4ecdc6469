import { defineConfig } from "@playwright/test";
import { LAUNCH_OPTIONS } from "./scripts/chromium";

export default defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/support/setUp.ts",
  fullyParallel: true,
  workers: "75%",
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: "line",
  use: {
    launchOptions: LAUNCH_OPTIONS,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-US",
    timezoneId: "America/New_York",
    actionTimeout: 10_000,
  },
});
