import { defineConfig } from "@playwright/test";
import { APP_DOMAIN, originOf } from "./dev/addresses";
import { getChromiumOptions } from "./dev/chromium";

export default defineConfig({
  testDir: "test/e2e",
  globalSetup: "./test/e2e/support/global-setup.ts",
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,

  reporter: "list",
  use: {
    baseURL: originOf("app", APP_DOMAIN),
    viewport: { width: 390, height: 844 },
    launchOptions: getChromiumOptions(),
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
  },
});
