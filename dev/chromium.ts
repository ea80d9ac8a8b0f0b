import { execSync } from "node:child_process";
import type { LaunchOptions } from "@playwright/test";

/** Playwright's launch options for the system's Chromium. */
export function getChromiumOptions(): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    // Without a GPU, emulating one costs more CPU than software compositing.
    args: ["--disable-gpu"],
  };
}

function findChromium(): string {
  try {
    return execSync("command -v chromium", { encoding: "utf8" }).trim();
  } catch {
    throw new Error("chromium is not on PATH. Install it, or set CHROMIUM_PATH.");
  }
}
