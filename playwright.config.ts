import { defineConfig } from "@playwright/test";

import { APP_URL } from "./e2e/support/environment";
import { CHROMIUM_ARGUMENTS, findChromium } from "./scripts/findChromium";

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

export default defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/support/globalSetup.ts",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  reporter: "list",
  use: {
    baseURL: APP_URL,
    viewport: VIEWPORTS[0],
    locale: "en-GB",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
  },
  projects: [
    { name: "e2e", testIgnore: "screenshots/**" },
    ...VIEWPORTS.flatMap((viewport) =>
      (["light", "dark"] as const).map((colorScheme) => ({
        name: `screenshots-${colorScheme}-${viewport.width}`,
        testDir: "e2e/screenshots",
        use: { viewport, colorScheme, deviceScaleFactor: 2 },
      })),
    ),
  ],
  webServer: {
    command: "npm run dev:e2e",
    url: `${APP_URL}/status`,
    env: { EXPO_OFFLINE: "1", EXPO_UNSTABLE_HEADLESS: "1" },
    reuseExistingServer: !process.env.CI,
    timeout: 300_000,
    gracefulShutdown: { signal: "SIGTERM", timeout: 30_000 },
  },
});
