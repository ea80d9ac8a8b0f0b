import { execSync } from "node:child_process";
import type { LaunchOptions } from "@playwright/test";

const DISABLED_FEATURES = [
  // Each would start a renderer process for every new browser context.
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  "SpareRendererForSitePerProcess",
  // The flag replaces Playwright's own list, which these repeat.
  "AimEnabled",
  "AvoidCorsURLLoaderRestartOnRedirect",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "HttpsFirstBalancedModeAutoEnable",
  "HttpsUpgrades",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
  "SkipListAccountsWithoutGaiaCookies",
  "ThirdPartyStoragePartitioning",
];

/** Playwright's launch options for the system's Chromium. */
export function getChromiumOptions(): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    // Without a GPU, emulating one costs more CPU than software compositing.
    args: ["--disable-gpu", `--disable-features=${DISABLED_FEATURES.join()}`],
  };
}

function findChromium(): string {
  try {
    return execSync("command -v chromium", { encoding: "utf8" }).trim();
  } catch {
    throw new Error("chromium is not on PATH. Install it, or set CHROMIUM_PATH.");
  }
}
